import { reportsApi } from '@tradesman/contract/api/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useSend } from '../../data/use-endpoint';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useSayDone } from '../people/reporting/use-say-done';

export function DismissSheet({ reportId, onClose }: { reportId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('moderation');
  const online = useOnline();
  const settle = useSend(reportsApi.settle, { onSuccess: useSayDone('report_dismissed') });
  return (
    <ConfirmSheet
      title={t('reports.dismiss.question')}
      message={t('reports.dismiss.consequence')}
      confirmLabel={t('reports.dismiss.action')}
      busy={settle.isPending}
      disabled={!online}
      onConfirm={() =>
        settle.mutate({ params: { id: reportId }, body: { outcome: 'dismissed' } }, { onSettled: onClose })
      }
      onClose={onClose}
    />
  );
}
