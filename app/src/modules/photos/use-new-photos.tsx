import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadTile } from './upload-tile';
import { usePhotoPicker, type PhotoPicker } from './use-photo-picker';
import { useUploads } from './use-uploads';

interface NewPhotos {
  picker: PhotoPicker;
  /** How many more can be chosen. */
  room: number;
  /** True while a chosen photo has yet to be handed over, a failed one included. */
  busy: boolean;
  problem: string | undefined;
  /** One for each of those photos, to put in a `PhotoStrip`. */
  tiles: ReactNode;
}

/** Takes up to `vacancies` photos from the device's picker to the server. */
export function useNewPhotos(vacancies: number, onUploaded: (url: string) => unknown): NewPhotos {
  const { t } = useTranslation('photos');
  const { uploads, add, retry, drop } = useUploads(onUploaded);
  const room = vacancies - uploads.length;
  const picker = usePhotoPicker(room, add);
  const failure = uploads.find((upload) => upload.error)?.error;
  return {
    picker,
    room,
    busy: picker.picking || uploads.length > 0,
    problem: failure ? t('notSent', { cause: failure }) : picker.problem,
    tiles:
      uploads.length > 0 &&
      uploads.map((upload) => <UploadTile key={upload.key} upload={upload} onRetry={retry} onDrop={drop} />),
  };
}
