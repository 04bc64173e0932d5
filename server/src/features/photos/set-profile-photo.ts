import type { User } from '@tradesman/contract/api/account';
import type { photosApi } from '@tradesman/contract/api/photos';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { readUser } from '../account/read-user';
import { claimPhotos } from './claim-photos';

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
    await trx
      .deleteFrom('photos')
      .where('ownerId', '=', caller.id)
      .where('use', '=', 'profile')
      .where('id', 'is distinct from', photoId)
      .execute();
    return readUser(trx, caller.id);
  });
}
