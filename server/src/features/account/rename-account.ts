import type { User } from '@tradesman/contract/api/account';
import type { Trx } from '../../db/schema';
import { clearChecks } from '../qualifications/clear-checks';

/** A check was of a document in the earlier name, so it holds only through a change of case or accents. */
export async function renameAccount(trx: Trx, user: User, displayName: string, now: Date): Promise<void> {
  await trx.updateTable('users').set({ displayName }).where('id', '=', user.id).execute();
  const isSameName = user.displayName.localeCompare(displayName, 'en', { sensitivity: 'base' }) === 0;
  if (!isSameName) await clearChecks(trx, user, now);
}
