import type { PersonalData } from '../../feature';
import { photoUrl } from './photo-url';

export const personalPhotos: PersonalData = {
  async export(db, userId) {
    const photos = await db
      .selectFrom('photos')
      .select(['id', 'use', 'createdAt'])
      .where('ownerId', '=', userId)
      .orderBy('seq')
      .execute();
    return photos.map(({ id, ...photo }) => ({ url: photoUrl(id), ...photo }));
  },

  erase: (trx, userId) => trx.deleteFrom('photos').where('ownerId', '=', userId).execute(),
};
