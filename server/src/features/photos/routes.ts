import { photosApi } from '@tradesman/contract/api/photos';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { addPastWork, readPastWork, removePastWork } from './past-work';
import { personalData } from './personal-data';
import { removeUnattachedPhotos } from './remove-unattached';
import { servePhoto } from './serve-photo';
import { setProfilePhoto } from './set-profile-photo';
import { uploadPhoto } from './upload-photo';

export const photos: Feature = {
  routes: [
    route(photosApi.upload, uploadPhoto),
    route(photosApi.get, servePhoto),
    route(photosApi.setProfilePhoto, setProfilePhoto),
    route(photosApi.pastWork, ({ db, params, caller }) => readPastWork(db, params.id, caller)),
    route(photosApi.addPastWork, addPastWork),
    route(photosApi.removePastWork, removePastWork),
  ],
  everyMinute: [removeUnattachedPhotos],
  personalData,
};
