import type { Invoice, invoicesApi } from '@tradesman/contract/api/invoices';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { readToday } from '../people/tradespeople/zone-of';
import { changeInvoice } from './change-invoice';
import { creditedNotification } from './invoice-notifications';
import { takeNumber } from './numbering';
import { tell } from './tell-party';

// prettier-ignore
const SAME_AS_ITS_INVOICE = [
  'jobId', 'clientId', 'customerId', 'tradespersonId', 'deposit', 'language', 'title', 'seller', 'sellerName', 'clientName',
  'clientAddress', 'currency', 'pricesIncludeTax', 'lines', 'net', 'tax', 'total', 'taxes',
] as const;

const ALREADY_CREDITED: Translated = {
  en: 'A credit note has already cancelled this invoice.',
  fr: 'Un avoir a déjà annulé cette facture.',
};
const IS_CREDIT_NOTE: Translated = {
  en: 'A credit note cannot be cancelled. Issue a new invoice instead.',
  fr: 'Un avoir ne peut pas être annulé. Émettez plutôt une nouvelle facture.',
};

export function creditInvoice(call: Call<typeof invoicesApi.credit>): Promise<Invoice> {
  const { newId, now } = call;
  return changeInvoice(call, async (trx, invoice) => {
    if (invoice.kind === 'credit_note') throw new ApiError('wrong_status', { message: IS_CREDIT_NOTE });
    if (invoice.counterpart?.id === newId) return newId;
    if (invoice.counterpart) throw new ApiError('wrong_status', { message: ALREADY_CREDITED });
    await addCreditNote(trx, { id: newId, counterpartId: invoice.id }, now);
    await tell(trx, 'customer', invoice, creditedNotification(invoice), now);
    return newId;
  });
}

async function addCreditNote(trx: Trx, ids: { id: string; counterpartId: string }, now: Date): Promise<void> {
  const { lines, taxes, ...copied } = await trx
    .updateTable('invoices')
    .set({ counterpartId: ids.id, saidPaidAt: null, updatedAt: now })
    .where('id', '=', ids.counterpartId)
    .returning(SAME_AS_ITS_INVOICE)
    .executeTakeFirstOrThrow();
  const today = await readToday(trx, copied.tradespersonId, now);
  await trx
    .insertInto('invoices')
    .values({
      ...copied,
      ...ids,
      kind: 'credit_note',
      number: await takeNumber(trx, copied.tradespersonId, 'credit_note'),
      lines: JSON.stringify(lines),
      taxes: JSON.stringify(taxes),
      issuedOn: today,
      dueDate: today,
      overdueAt: now,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
}
