import type { papersApi } from '@tradesman/contract/api/papers';
import { notFound } from '../../../http/api-error';
import { asDownload } from '../../../http/download';
import type { Call } from '../../../http/route';
import { loadJobOf } from '../../jobs/load-jobs';
import { readInvoice } from '../read-invoices';
import { invoicePaper } from './invoice-paper';
import { print } from './print';
import { quotePaper } from './quote-paper';

export async function serveInvoice(call: Call<typeof papersApi.invoice>): Promise<Buffer> {
  const { db, caller, params, reply, now } = call;
  const invoice = await readInvoice(db, params.id, caller.id, now);
  return asDownload(reply, await print(invoicePaper(invoice), caller.id));
}

export async function serveQuote(call: Call<typeof papersApi.quote>): Promise<Buffer> {
  const { db, caller, params, reply, now } = call;
  const proposedPrice = db
    .selectFrom('proposals')
    .innerJoin('bookings', 'bookings.id', 'bookingId')
    .select('jobId')
    .where('proposals.id', '=', params.id);
  const { jobId } = await db
    .selectFrom('quotes')
    .select('jobId')
    .where('id', '=', params.id)
    .unionAll(proposedPrice)
    .executeTakeFirstOrThrow(notFound);

  const job = await loadJobOf(db, jobId, caller, now);
  const paper = await quotePaper(call, job, params.id, caller.role);
  if (!paper) throw notFound();
  return asDownload(reply, await print(paper, caller.id));
}
