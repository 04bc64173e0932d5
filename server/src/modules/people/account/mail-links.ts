import type { mailLinksApi } from '@tradesman/contract/api/mail-links';
import { renderDeadLink } from '../../../html/dead-link';
import { noticePage, type Notice } from '../../../html/notice-page';
import { renderPage } from '../../../html/render-page';
import type { Call } from '../../../http/route';
import { notifyOfAccount } from '../../notifications/notify-of-account';
import { confirmingLink } from './confirming-link';
import type { EmailAddress } from './email-addresses';
import { DEAD_LINK, DISOWN, DISOWNED_NOTIFICATION, UNSUBSCRIBE } from './mail-link-wording';

type LinkCall = Call<typeof mailLinksApi.unsubscribePage>;

// Opening a link only asks, because mail scanners open every one.

export const showUnsubscribePage = linkHandler(isPresent, async ({ language }) => UNSUBSCRIBE[language].ask);

export const unsubscribe = linkHandler(isPresent, async ({ db, language }, { userId }) => {
  await db.updateTable('users').set({ notificationsOn: false }).where('id', '=', userId).execute();
  return UNSUBSCRIBE[language].done;
});

export const showDisownPage = linkHandler(isUnconfirmed, async (call, address) =>
  address.status === 'disowned' ? disownedPage(call, address) : DISOWN[call.language].ask,
);

export const disown = linkHandler(isUnconfirmed, async (call, address) => {
  await call.db.transaction().execute(async (trx) => {
    const changed = await trx
      .updateTable('emailAddresses')
      .set({ status: 'disowned' })
      .where((eb) => eb.and({ id: address.id, status: 'unconfirmed' }))
      .returningAll()
      .executeTakeFirst();
    if (changed && isPresent(changed))
      await notifyOfAccount(trx, address.userId, DISOWNED_NOTIFICATION, call.now);
  });
  return disownedPage(call, address);
});

/** No more mail will come, so this is the way back for an owner who pressed the button by mistake. */
function disownedPage({ language, settings }: LinkCall, address: EmailAddress): Notice {
  const { done, undo } = DISOWN[language];
  const link = { label: undo, url: confirmingLink(settings.publicUrl, address.linkKey) };
  return isPresent(address) ? { ...done, link } : done;
}

function isPresent({ leftAt }: EmailAddress): boolean {
  return leftAt === null;
}

function isUnconfirmed({ status }: EmailAddress): boolean {
  return status !== 'confirmed';
}

function linkHandler(
  worksFor: (address: EmailAddress) => boolean,
  handle: (call: LinkCall, address: EmailAddress) => Promise<Notice>,
): (call: LinkCall) => Promise<string> {
  return async (call) => {
    const { db, params, reply, language } = call;
    const address = await db
      .selectFrom('emailAddresses')
      .selectAll()
      .where('linkKey', '=', params.key)
      .executeTakeFirst();
    if (!address || !worksFor(address)) return renderDeadLink(reply, language, DEAD_LINK[language]);
    return renderPage(reply, language, noticePage(await handle(call, address)));
  };
}
