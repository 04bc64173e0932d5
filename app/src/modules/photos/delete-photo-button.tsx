import { dataRightsApi } from '@tradesman/contract/api/data-rights';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { RemoveSheet } from '../../editing/remove-sheet';
import { IconButton } from '../../ui/icon-button';

/** For one's own photo of a job, a message or a problem, while it is open full screen. */
export function DeletePhotoButton({ url, onDeleted }: { url: string; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation('photos', { keyPrefix: 'deletion' });
  const online = useOnline();
  const removal = useSend(dataRightsApi.deletePhoto, { ...SHOWS_OWN_ERRORS, onSuccess: onDeleted });
  const [askedId, setAskedId] = useState<string>();
  return (
    <>
      <IconButton
        icon={Trash}
        variant="onPhoto"
        label={t('action')}
        disabled={!online}
        onPress={() => setAskedId(url.split('/').pop())}
      />
      {!!askedId && (
        <RemoveSheet
          title={t('title')}
          message={t('message')}
          confirmLabel={t('action')}
          removal={removal}
          onConfirm={() => removal.mutate({ params: { id: askedId } })}
          onClose={() => setAskedId(undefined)}
        />
      )}
    </>
  );
}
