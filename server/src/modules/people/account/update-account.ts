import type { accountApi, User } from '@tradesman/contract/api/account';
import type { Translated } from '@tradesman/contract/text/language';
import type { Selectable } from 'kysely';
import { changeDiary } from '../../../db/change-diary';
import type { Tables, Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { clearChecks } from '../qualifications/clear-checks';
import { readPhoneNumber } from './read-phone-number';
import { readUser } from './read-user';

const SUSPENDED: Translated = {
  en: 'You cannot change your name while your account is suspended.',
  fr: 'Vous ne pouvez pas changer de nom tant que votre compte est suspendu.',
};

export function updateAccount(call: Call<typeof accountApi.update>): Promise<User> {
  const { db, caller, body, now } = call;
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
  return showsInSearch ? changeDiary(call, caller.id, save) : db.transaction().execute(save);
}

type Standing = Partial<
  Pick<Selectable<Tables['users']>, 'isOperator' | 'suspensionReason' | 'deletionRequestedAt' | 'purgedAt'>
>;

/** For moderation and deletion, which do the rest. */
export async function setStanding(trx: Trx, userId: string, standing: Standing): Promise<void> {
  await trx.updateTable('users').set(standing).where('id', '=', userId).execute();
}

/** A check was of a document in the earlier name, so it holds only through a change of case or accents. */
export async function renameAccount(trx: Trx, user: User, displayName: string, now: Date): Promise<void> {
  await trx.updateTable('users').set({ displayName }).where('id', '=', user.id).execute();
  const isSameName = user.displayName.localeCompare(displayName, 'en', { sensitivity: 'base' }) === 0;
  if (!isSameName) await clearChecks(trx, user, now);
}
