import type { Invoice, invoicesApi } from '@tradesman/contract/api/invoices';
import type { Trx } from '../../db/schema';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { changeBooks } from './change-books';
import { isInvoiceOf, readInvoice } from './read-invoices';

/** Changes one of the caller's invoices. Answers with it as it then stands, or with the paper whose id `change` gives. */
export async function changeInvoice(
  { db, caller, params, language, now }: Call<typeof invoicesApi.get>,
  change: (trx: Trx, invoice: Invoice) => Promise<string | void>,
): Promise<Invoice> {
  const parties = await db
    .selectFrom('invoices')
    .leftJoin('clients', 'clients.id', 'clientId')
    .select(['invoices.tradespersonId', 'userId'])
    .where('invoices.id', '=', params.id)
    .where(isInvoiceOf(caller.id))
    .executeTakeFirstOrThrow(notFound);
  return changeBooks(db, parties, async (trx) => {
    const read = (id: string): Promise<Invoice> => readInvoice(trx, id, caller.id, now, language);
    return read((await change(trx, await read(params.id))) ?? params.id);
  });
}
