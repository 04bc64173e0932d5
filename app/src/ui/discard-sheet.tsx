import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './confirm-sheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  /** Called on either answer. */
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation('ui');
  return (
    <ConfirmSheet
      danger
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
      onClose={onClose}
    />
  );
}
