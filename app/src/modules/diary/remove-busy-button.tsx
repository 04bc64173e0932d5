import { busyTimeApi } from '@tradesman/contract/api/busy-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { RemoveButton } from '../../editing/remove-button';

interface RemoveBusyButtonProps {
  id: string;
  spokenLabel?: string;
  onRemoved?: () => void;
}

export function RemoveBusyButton({ id, spokenLabel, onRemoved }: RemoveBusyButtonProps): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'busy' });
  const removal = useSend(busyTimeApi.remove, { ...SHOWS_OWN_ERRORS, onSuccess: onRemoved });
  return (
    <RemoveButton
      spokenLabel={spokenLabel}
      question={t('removeTitle')}
      consequence={t('removeHint')}
      removal={removal}
      onConfirm={() => removal.mutate({ params: { id } })}
    />
  );
}
