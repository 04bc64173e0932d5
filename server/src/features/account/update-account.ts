import type { accountApi, User } from '@tradesman/contract/api/account';
import type { Db } from '../../db/schema';
import type { Call } from '../../http/route';
import { changeDiary } from '../availability/change-diary';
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

  const save = (on: Db): Promise<unknown> =>
    on
      .updateTable('users')
      .set(changes)
      .where('id', '=', caller.id)
      .where('deletionRequestedAt', 'is', null)
      .execute();
  await (showsInSearch ? changeDiary(db, caller.id, now, save) : save(db));
  return readUser(db, caller.id);
}
