import { accountApi } from '@tradesman/contract/api/account';
import { mailLinksApi } from '@tradesman/contract/api/mail-links';
import { photosApi } from '@tradesman/contract/api/photos';
import { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import type { Feature } from '../../../feature';
import { notFound } from '../../../http/api-error';
import { route } from '../../../http/route';
import { withCheck } from '../../../http/with-check';
import { mailChange, mailConfirmingLink } from './account-mail';
import { forgetFormerAddresses } from './email-addresses';
import { emptyUser } from './empty-user';
import { listAddresses } from './list-addresses';
import { disown, showDisownPage, showUnsubscribePage, unsubscribe } from './mail-links';
import { readablePhone } from './read-phone-number';
import { readUser } from './read-user';
import { addAddress, saveAddress } from './save-address';
import { setProfilePhoto } from './set-profile-photo';
import { updateAccount } from './update-account';

export const account: Feature = {
  routes: [
    route(accountApi.get, ({ db, caller }) => readUser(db, caller.id)),
    route(withCheck(accountApi.update, readablePhone), updateAccount),
    route(withCheck(accountApi.checkPhone, readablePhone), async () => {}),
    route(photosApi.setProfilePhoto, setProfilePhoto),
    route(savedAddressesApi.list, async ({ db, caller }) => ({ items: await listAddresses(db, caller.id) })),
    route(savedAddressesApi.add, addAddress),
    route(savedAddressesApi.replace, saveAddress),
    route(savedAddressesApi.remove, async ({ db, caller, params }) => {
      await db
        .deleteFrom('savedAddresses')
        .where('id', '=', params.id)
        .where('userId', '=', caller.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    }),
    route(mailLinksApi.unsubscribePage, showUnsubscribePage),
    route(mailLinksApi.unsubscribe, unsubscribe),
    route(mailLinksApi.disownPage, showDisownPage),
    route(mailLinksApi.disown, disown),
  ],
  everyMinute: [forgetFormerAddresses],
  tasks: [mailConfirmingLink, mailChange],
  personalData: {
    users: { export: readUser, erase: [emptyUser] },
    emailAddresses: { ownedBy: ['userId'], key: 'email', export: ['email', 'status', 'leftAt'] },
    savedAddresses: { ownedBy: ['userId'], export: listAddresses },
  },
};
