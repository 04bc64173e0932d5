import { accountApi } from '@tradesman/contract/api/account';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { readUser } from './read-user';

export const account: Feature = {
  routes: [route(accountApi.get, ({ db, caller }) => readUser(db, caller.id))],
};
