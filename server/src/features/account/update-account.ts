import type { accountApi, User } from '@tradesman/contract/api/account';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { changeDiary } from '../availability/change-diary';
import { readPhoneNumber } from './read-phone-number';
import { readUser } from './read-user';
import { renameAccount } from './rename-account';

const SUSPENDED: Translated = {
  en: 'You cannot change your name while your account is suspended.',
  fr: 'Vous ne pouvez pas changer de nom tant que votre compte est suspendu.',
};

export function updateAccount({ db, caller, body, now }: Call<typeof accountApi.update>): Promise<User> {
  const { region, displayName, ...changes } = body;
  if ('phone' in changes) changes.phone = readPhoneNumber({ phone: changes.phone, region });

  async function save(trx: Trx): Promise<User> {
    await lockCaller(trx, caller);
    const user = await readUser(trx, caller.id);
    if (displayName && displayName !== user.displayName) {
      if (user.suspensionReason)
        throw new ApiError('forbidden', { message: SUSPENDED, fields: { displayName: SUSPENDED } });
      await renameAccount(trx, user, displayName, now);
    }
    if (Object.keys(changes).length > 0)
      await trx.updateTable('users').set(changes).where('id', '=', caller.id).execute();
    return readUser(trx, caller.id);
  }
  const showsInSearch = caller.role === 'tradesperson' && displayName;
  return showsInSearch ? changeDiary(db, caller.id, now, save) : db.transaction().execute(save);
}
