import type { accountApi, User } from '@tradesman/contract/api/account';
import type { Call } from '../../http/route';
import { lockDiaries } from '../availability/diary-lock';
import { refreshListings } from '../search/refresh-listings';
import { readPhoneNumber } from './read-phone-number';
import { readUser } from './read-user';

export async function updateAccount({
  db,
  caller,
  body,
  now,
}: Call<typeof accountApi.update>): Promise<User> {
  const { region, ...changes } = body;
  if (Object.keys(changes).length === 0) return readUser(db, caller.id);
  if ('phone' in changes) changes.phone = readPhoneNumber({ phone: changes.phone, region });
  const showsInSearch = caller.role === 'tradesperson' && 'displayName' in changes;

  return db.transaction().execute(async (trx) => {
    if (showsInSearch) await lockDiaries(trx, [caller.id]);
    await trx
      .updateTable('users')
      .set(changes)
      .where('id', '=', caller.id)
      .where('deletionRequestedAt', 'is', null)
      .execute();
    if (showsInSearch) await refreshListings(trx, [caller.id], now);
    return readUser(trx, caller.id);
  });
}
