import { reportsApi } from '@tradesman/contract/api/reports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { useSend } from '../../data/use-endpoint';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useSayDone } from './use-say-done';

interface SettleButtonProps {
  reportId: string;
  outcome: 'upheld' | 'dismissed';
}

export function SettleButton({ reportId, outcome }: SettleButtonProps): ReactNode {
  const { t } = useTranslation('moderation');
  const online = useOnline();
  const settle = useSend(reportsApi.settle, { onSuccess: useSayDone(`report_${outcome}`) });
  const [asking, setAsking] = useState(false);
  const label = t(`reports.${outcome}.action`);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button
        small
        grow
        variant={outcome === 'upheld' ? 'primary' : 'secondary'}
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('reports.close')}
          message={t(`reports.${outcome}.consequence`)}
          confirmLabel={label}
          busy={settle.isPending}
          disabled={!online}
          onConfirm={() =>
            settle.mutate({ params: { id: reportId }, body: { outcome } }, { onSettled: close })
          }
          onClose={close}
        />
      )}
    </>
  );
}
