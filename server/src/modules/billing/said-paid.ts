import type { Invoice, invoicesApi } from '@tradesman/contract/api/invoices';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { changeInvoice } from './change-invoice';
import {
  notArrivedNotification,
  notPaidYetNotification,
  saidPaidNotification,
} from './invoice-notifications';
import { NOTHING_DUE } from './payments';
import { tellSparingly } from './tell-party';

type Api = typeof invoicesApi;

/** It changes no amount: only the tradesperson can see that the money has come. */
export function sayPaid(call: Call<Api['sayPaid']>): Promise<Invoice> {
  return changeInvoice(call, async (trx, invoice) => {
    if (invoice.counterpart) throw new ApiError('wrong_status', { message: NOTHING_DUE });
    if (invoice.saidPaidAt || invoice.due === 0) return;
    await setSaidPaid(trx, invoice.id, call.now);
    await tellSparingly(trx, 'tradesperson', invoice, saidPaidNotification(invoice), call.now);
  });
}

export function unsayPaid(call: Call<Api['unsayPaid']>): Promise<Invoice> {
  const { caller, now } = call;
  return changeInvoice(call, async (trx, invoice) => {
    if (!invoice.saidPaidAt) return;
    await setSaidPaid(trx, invoice.id, null);
    const word = caller.role === 'customer' ? notPaidYetNotification : notArrivedNotification;
    await tellSparingly(trx, otherParty(caller.role), invoice, word(invoice), now);
  });
}

async function setSaidPaid(trx: Trx, id: string, saidPaidAt: Date | null): Promise<void> {
  await trx.updateTable('invoices').set({ saidPaidAt }).where('id', '=', id).execute();
}
