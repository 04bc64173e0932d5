import { photosApi } from '@tradesman/contract/api/photos';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserChange } from '../../data/account';
import { useUser } from '../../data/session';
import { SHOWS_OWN_ERRORS } from '../../data/use-endpoint';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Row } from '../../ui/row';
import { SettingsButton } from '../../ui/settings-button';
import { PersonAvatar } from './person-avatar';
import { RemovePhotoSheet } from './remove-photo-sheet';
import { UploadTile } from './upload-tile';
import { usePhotoPicker } from './use-photo-picker';
import { useUploads } from './use-uploads';

/** Saves by itself, apart from any form around it. */
export function ProfilePhotoField(): ReactNode {
  const { t } = useTranslation('photos');
  const { displayName, photoUrl } = useUser();
  const change = useUserChange(photosApi.setProfilePhoto, SHOWS_OWN_ERRORS);
  const removal = useUserChange(photosApi.setProfilePhoto, SHOWS_OWN_ERRORS);
  const { uploads, add, retry, drop } = useUploads((url) => change.mutateAsync({ body: { photoUrl: url } }));
  const [upload] = uploads;
  const picker = usePhotoPicker(1, add);
  const [removing, setRemoving] = useState(false);
  const close = (): void => setRemoving(false);

  return (
    <Field label={t('profile.label')} hideLabel error={upload?.error ?? picker.problem}>
      <Row gap={4}>
        <PersonAvatar name={displayName} photoUrl={photoUrl} size="large" />
        {upload ? (
          <UploadTile upload={upload} onRetry={retry} onDrop={drop} />
        ) : (
          <Row wrap grow>
            <Button
              small
              variant="secondary"
              icon={Camera}
              label={t(photoUrl ? 'profile.change' : 'profile.add')}
              onPress={picker.open}
            />
            {!!photoUrl && (
              <Button
                small
                variant="quietDanger"
                label={t('profile.remove')}
                spokenLabel={t('profile.removeInFull')}
                onPress={() => setRemoving(true)}
              />
            )}
          </Row>
        )}
      </Row>
      {picker.refused && <SettingsButton />}
      {picker.sheet}
      {removing && (
        <RemovePhotoSheet
          removal={removal}
          onConfirm={() => removal.mutate({ body: { photoUrl: null } }, { onSuccess: close })}
          onClose={close}
        />
      )}
    </Field>
  );
}
