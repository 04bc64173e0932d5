import type { User } from '@tradesman/contract/api/account';
import type { authApi } from '@tradesman/contract/api/auth';
import type { Translated } from '@tradesman/contract/text/language';
import { enqueue } from '../../../background/queue';
import { sha256 } from '../../../http/access';
import { ApiError } from '../../../http/api-error';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { secondsUntilMailable } from '../../notifications/send-mail';
import { mailConfirmingLink } from '../account/account-mail';
import { confirmingToken } from '../account/confirming-link';
import { presentAddress } from '../account/email-addresses';
import { readUser } from '../account/read-user';

const NOT_THIS_ADDRESS: Translated = {
  en: 'This link is for another account, or the address has changed since it was sent.',
  fr: 'Ce lien concerne un autre compte, ou l’adresse a changé depuis son envoi.',
};

/** It takes both the account and the mailbox, so the stranger behind a mistyped address cannot do it. */
export function confirmEmail({ db, caller, body }: Call<typeof authApi.confirmEmail>): Promise<User> {
  return db.transaction().execute(async (trx) => {
    await lockCaller(trx, caller);
    const { id, linkKey } = await presentAddress(trx, caller.id);
    if (!sha256(body.token).equals(sha256(confirmingToken(linkKey))))
      throw new ApiError('bad_code', { message: NOT_THIS_ADDRESS });
    await trx.updateTable('emailAddresses').set({ status: 'confirmed' }).where('id', '=', id).execute();
    return readUser(trx, caller.id);
  });
}

const DISOWNED: Translated = {
  en: 'Whoever reads this address asked us to stop. Correct it to get e-mails again.',
  fr: 'La personne qui lit cette adresse ne veut plus de nos e-mails. Corrigez-la pour en recevoir de nouveau.',
};

const NO_MORE_TODAY: Translated = {
  en: 'We cannot mail this address again today. Use a link that we already sent, or try tomorrow.',
  fr: 'Nous ne pouvons plus écrire à cette adresse aujourd’hui. Utilisez un lien déjà reçu, ou réessayez demain.',
};

export async function resendConfirmingLink({
  db,
  caller,
  now,
}: Call<typeof authApi.resendConfirmingLink>): Promise<void> {
  const { id, email, status } = await presentAddress(db, caller.id);
  if (status === 'confirmed') return;
  if (status === 'disowned') throw new ApiError('wrong_status', { message: DISOWNED });
  const retryAfterSeconds = await secondsUntilMailable(db, email, now);
  if (retryAfterSeconds) throw new ApiError('rate_limited', { message: NO_MORE_TODAY, retryAfterSeconds });
  await enqueue(db, mailConfirmingLink, { addressId: id });
}
