import type { Invoice, invoicesApi } from '@tradesman/contract/api/invoices';
import { HOUR, shift } from '@tradesman/contract/rules/durations';
import { isExact, sayMoney, tooManyDecimals } from '@tradesman/contract/rules/money';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, invalidField } from '../../http/api-error';
import type { Call } from '../../http/route';
import { readToday, readZone } from '../people/tradespeople/zone-of';
import { changeInvoice } from './change-invoice';
import { paymentNotification, paymentRemovedNotification } from './invoice-notifications';
import { nextTimeToRemind } from './remind-of-overdue';
import { tellSparingly } from './tell-party';

type Api = typeof invoicesApi;

export const MAX_PAYMENTS = 100;
// A payment is often removed only to be entered again, and no reminder should come in between.
const TIME_TO_CORRECT = HOUR;

export const NOTHING_DUE: Translated = {
  en: 'Nothing is due on this invoice.',
  fr: 'Il ne reste rien à régler sur cette facture.',
};
const TOO_MANY: Translated = {
  en: `An invoice takes ${MAX_PAYMENTS} payments at most, so this one must be for all that is due.`,
  fr: `Une facture compte ${MAX_PAYMENTS} paiements au plus : celui-ci doit la solder.`,
};
const IN_THE_FUTURE: Translated = {
  en: 'Choose today or an earlier day.',
  fr: 'Choisissez aujourd’hui ou un jour passé.',
};
const moreThan = (due: Translated): Translated => ({
  en: `This is more than the ${due.en} that is due.`,
  fr: `Ce montant dépasse le solde de ${due.fr}.`,
});

export function recordPayment(call: Call<Api['recordPayment']>): Promise<Invoice> {
  const { caller, body, newId: id, now } = call;
  const { amount, method } = body;
  return changeInvoice(call, async (trx, invoice) => {
    if (invoice.payments.some((payment) => payment.id === id)) return;
    requirePayable(invoice, amount);
    const today = await readToday(trx, caller.id, now);
    const paidOn = body.paidOn ?? today;
    if (paidOn > today) throw invalidField('paidOn', IN_THE_FUTURE);

    await trx
      .insertInto('payments')
      .values({
        id,
        invoiceId: invoice.id,
        tradespersonId: caller.id,
        amount,
        method,
        paidOn,
        createdAt: now,
      })
      .execute();
    await trx
      .updateTable('invoices')
      .set((eb) => ({ paid: eb('paid', '+', amount), saidPaidAt: null, updatedAt: now }))
      .where('id', '=', invoice.id)
      .execute();
    await tellSparingly(trx, 'customer', invoice, paymentNotification(invoice, amount), now);
  });
}

function requirePayable({ currency, due, payments }: Invoice, amount: number): void {
  if (due === 0) throw new ApiError('wrong_status', { message: NOTHING_DUE });
  if (!isExact(amount, currency)) throw invalidField('amount', tooManyDecimals(currency));
  if (amount > due) throw invalidField('amount', moreThan(sayMoney(due, currency)));
  if (amount < due && payments.length >= MAX_PAYMENTS - 1) throw invalidField('amount', TOO_MANY);
}

export function removePayment(call: Call<Api['removePayment']>): Promise<Invoice> {
  const { caller, params, now } = call;
  return changeInvoice(call, async (trx, invoice) => {
    const payment = invoice.payments.find(({ id }) => id === params.paymentId);
    if (!payment) return;
    await trx.deleteFrom('payments').where('id', '=', payment.id).execute();
    const update = trx.updateTable('invoices').where('id', '=', invoice.id);
    await update.set((eb) => ({ paid: eb('paid', '-', payment.amount), updatedAt: now })).execute();
    if (invoice.counterpart) return;

    const remindAt = nextTimeToRemind(await readZone(trx, caller.id), shift(now, TIME_TO_CORRECT));
    await update.set({ remindAt }).where('remindAt', '<', remindAt).execute();
    await tellSparingly(trx, 'customer', invoice, paymentRemovedNotification(invoice, payment.amount), now);
  });
}
