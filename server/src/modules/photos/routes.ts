import { photosApi } from '@tradesman/contract/api/photos';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { removeDeletedPhotos } from './deleted-photos';
import { personalData } from './personal-data';
import { removeUnattachedPhotos } from './remove-photos';
import { servePhoto } from './serve-photo';
import { uploadPhoto } from './upload-photo';

export const photos: Feature = {
  routes: [route(photosApi.upload, uploadPhoto), route(photosApi.get, servePhoto)],
  everyMinute: [removeUnattachedPhotos, removeDeletedPhotos],
  personalData,
};
