import { deleteRows } from '../../db/erase-rows';
import { rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { photoUrl } from './photo-url';

// PostgreSQL keeps a photo in hundreds of pieces, and deletes each.
const PHOTOS_PER_BATCH = 20;

export const personalData: Feature['personalData'] = {
  photos: {
    export(db, userId) {
      const photos = db
        .selectFrom('photos')
        .select(['id', 'use', 'createdAt'])
        .where((is) => is.and({ ownerId: userId, deleted: false }));
      return rowsInPages([photos], { show: ({ id, ...photo }) => ({ url: photoUrl(id), ...photo }) });
    },
    erase: [deleteRows('photos', ['ownerId'], PHOTOS_PER_BATCH)],
  },
};
