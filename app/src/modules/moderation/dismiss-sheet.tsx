import { reportsApi } from '@tradesman/contract/api/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useSend } from '../../data/use-endpoint';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface DismissSheetProps {
  reportId: string;
  onDone: () => void;
  onClose: () => void;
}

export function DismissSheet({ reportId, onDone, onClose }: DismissSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const online = useOnline();
  const settle = useSend(reportsApi.settle, { onSuccess: onDone });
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
