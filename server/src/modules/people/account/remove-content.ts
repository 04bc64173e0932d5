import { UNNAMED } from '@tradesman/contract/text/account-names';
import type { RemoveItem } from '../../../user-content';
import { readUser } from './read-user';
import { renameAccount } from './update-account';

export const removeName: RemoveItem = async (trx, { author }, now) =>
  renameAccount(trx, await readUser(trx, author.id), UNNAMED[author.role][author.language], now);

export const unsetProfilePhoto: RemoveItem = (trx, { id, author }) =>
  trx
    .updateTable('users')
    .set({ photoId: null })
    .where((where) => where.and({ id: author.id, photoId: id }))
    .execute();
