import type { User } from '@tradesman/contract/api/account';
import type { photosApi } from '@tradesman/contract/api/photos';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { claimPhotos } from '../../photos/claim-photos';
import { removePhotosExcept } from '../../photos/remove-photos';
import { readUser } from './read-user';

export function setProfilePhoto({
  db,
  caller,
  body,
  now,
}: Call<typeof photosApi.setProfilePhoto>): Promise<User> {
  return db.transaction().execute(async (trx) => {
    await lockCaller(trx, caller);
    const urls = body.photoUrl ? [body.photoUrl] : [];
    const [photoId = null] = await claimPhotos(
      trx,
      { ownerId: caller.id, urls, use: 'profile', field: 'photoUrl' },
      now,
    );
    await trx.updateTable('users').set({ photoId }).where('id', '=', caller.id).execute();
    await removePhotosExcept(trx, { ownerId: caller.id, use: 'profile' }, photoId ? [photoId] : []);
    return readUser(trx, caller.id);
  });
}
