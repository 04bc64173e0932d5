import { isDeepStrictEqual } from 'node:util';
import type { Business, businessApi, Seller, WaysToPay } from '@tradesman/contract/api/business';
import type { Translated } from '@tradesman/contract/text/language';
import { enqueue } from '../../background/queue';
import type { Trx } from '../../db/schema';
import type { Call } from '../../http/route';
import { notifyOfAccount } from '../notifications/notify-of-account';
import { mailChange } from '../people/account/account-mail';
import { presentAddress } from '../people/account/email-addresses';
import { requireCurrentPassword, wrongCurrentPassword } from '../people/auth/check-password';
import { changeBooks } from './change-books';
import { hasAnyWayToPay, readBusiness } from './read-business';
import { rewriteInvoices } from './rewrite-invoices';
import { readWaysToPay } from './typed-ways-to-pay';

const WAYS_TO_PAY_CHANGED: Translated<[title: string, body: string]> = {
  en: ['Your payment details were changed', 'If this was not you, change your password and correct them.'],
  fr: [
    'Vos coordonnées de paiement ont changé',
    'Si ce n’est pas vous, changez votre mot de passe et corrigez-les.',
  ],
};

export async function saveBusiness(call: Call<typeof businessApi.save>): Promise<Business> {
  const { db, caller, body, now } = call;
  const typed = readWaysToPay(body);
  const waysToPay = hasAnyWayToPay(typed) ? typed : null;
  const seller: Seller = {
    legalName: body.legalName,
    address: body.address.trim(),
    taxId: body.taxId || null,
    legalNotes: body.legalNotes?.trim() || null,
  };
  const credentials = await requireCurrentPassword(call, body.currentPassword);

  return changeBooks(db, { tradespersonId: caller.id }, async (trx) => {
    await trx
      .selectFrom('users')
      .select('id')
      .where((is) => is.and(credentials))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(wrongCurrentPassword);
    const before = await readBusiness(trx, caller.id);
    await trx
      .insertInto('businesses')
      .values({ userId: caller.id, seller, waysToPay })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ seller, waysToPay }))
      .execute();
    await completeInvoices(trx, caller.id, seller, waysToPay);
    if (!isDeepStrictEqual(before, { ...before, ...typed })) await tellOfChange(trx, caller.id, now);
    return { ...before, ...seller, ...typed };
  });
}

/** An invoice can be issued before anyone has asked for these details, and takes the first that are given. */
async function completeInvoices(
  trx: Trx,
  tradespersonId: string,
  seller: Seller,
  waysToPay: WaysToPay | null,
): Promise<void> {
  await rewriteInvoices(trx, { tradespersonId, seller: null }, { seller, sellerName: seller.legalName });
  if (waysToPay)
    await rewriteInvoices(trx, { tradespersonId, kind: 'invoice', waysToPay: null }, { waysToPay });
}

/** The mail goes out even when alerts are off, since an intruder could have turned them off. */
async function tellOfChange(trx: Trx, userId: string, now: Date): Promise<void> {
  await notifyOfAccount(trx, userId, WAYS_TO_PAY_CHANGED, now, { alertUntil: now });
  await enqueue(trx, mailChange, { addressId: (await presentAddress(trx, userId)).id, changed: 'waysToPay' });
}
