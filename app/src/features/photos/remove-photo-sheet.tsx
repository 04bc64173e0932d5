import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface RemovePhotoSheetProps {
  removal: { isPending: boolean; error: Error | null; reset: () => void };
  onConfirm: () => void;
  onClose: () => void;
}

export function RemovePhotoSheet({ removal, onConfirm, onClose }: RemovePhotoSheetProps): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <ConfirmSheet
      visible
      danger
      title={t('removal.title')}
      message={t('removal.message')}
      confirmLabel={t('removal.confirm')}
      busy={removal.isPending}
      error={removal.error?.message}
      onConfirm={onConfirm}
      onClose={() => {
        removal.reset();
        onClose();
      }}
    />
  );
}
