import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoveSheet, type RemoveSheetProps } from '../../editing/remove-sheet';

export function RemovePhotoSheet(
  props: Pick<RemoveSheetProps, 'removal' | 'onConfirm' | 'onClose'>,
): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <RemoveSheet
      title={t('removal.title')}
      message={t('removal.message')}
      confirmLabel={t('removal.confirm')}
      {...props}
    />
  );
}
