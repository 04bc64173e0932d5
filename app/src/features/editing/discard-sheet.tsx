import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface DiscardSheetProps {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactNode {
  const { t } = useTranslation('tradespeople', { keyPrefix: 'discard' });
  return (
    <ConfirmSheet
      danger
      title={t('title')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      {...props}
    />
  );
}
