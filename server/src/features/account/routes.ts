import { accountApi } from '@tradesman/contract/api/account';
import { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import type { Feature } from '../../feature';
import { notFound } from '../../http/api-error';
import { route } from '../../http/route';
import { withCheck } from '../../http/with-check';
import { emptyUser } from './empty-user';
import { listAddresses } from './list-addresses';
import { readablePhone } from './read-phone-number';
import { readUser } from './read-user';
import { saveAddress } from './save-address';
import { updateAccount } from './update-account';

export const account: Feature = {
  routes: [
    route(accountApi.get, ({ db, caller }) => readUser(db, caller.id)),
    route(withCheck(accountApi.update, readablePhone), updateAccount),
    route(savedAddressesApi.list, async ({ db, caller }) => ({ items: await listAddresses(db, caller.id) })),
    route(savedAddressesApi.add, saveAddress),
    route(savedAddressesApi.replace, (call) => saveAddress(call, call.params.id)),
    route(savedAddressesApi.remove, async ({ db, caller, params }) => {
      await db
        .deleteFrom('savedAddresses')
        .where('id', '=', params.id)
        .where('userId', '=', caller.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    }),
  ],
  personalData: {
    users: { export: readUser, erase: [emptyUser] },
    savedAddresses: { ownedBy: ['userId'], export: listAddresses },
  },
};
