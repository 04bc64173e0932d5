import { date } from '@tradesman/contract/api/fields';
import type { invoicesApi, ListedInvoice } from '@tradesman/contract/api/invoices';
import type { Page } from '@tradesman/contract/api/paging';
import * as z from 'zod';
import { notFound } from '../../http/api-error';
import { pageBySeq } from '../../http/page-by-seq';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { PARTY_COLUMN } from '../jobs/read-jobs';
import { selectListedInvoices } from './read-invoices';
import { showListedInvoice, type StoredListedInvoice } from './show-invoice';

const BY_DUE_DATE = z.tuple([date, z.int()]);

export async function listInvoices(call: Call<typeof invoicesApi.list>): Promise<Page<ListedInvoice>> {
  const { db, caller, query, language, now } = call;
  const { clientId, cursor, limit } = query;
  if (clientId)
    await db
      .selectFrom('clients')
      .select('id')
      .where((is) => is.and({ id: clientId, tradespersonId: caller.id }))
      .executeTakeFirstOrThrow(notFound);

  const show = (invoice: StoredListedInvoice): ListedInvoice => showListedInvoice(invoice, now, language);
  const invoices = selectListedInvoices(db)
    .select('seq')
    .where((is) => is.and({ [PARTY_COLUMN[caller.role]]: caller.id, clientId }));
  if (!query.unpaid) return pageBySeq(invoices, 'desc', query, show);

  const last = readCursor(cursor, BY_DUE_DATE);
  const rows = await invoices
    .where((is) => is('due', '>', is.lit(0)))
    .where((is) => (last ? is(is.refTuple('dueDate', 'seq'), '>', is.tuple(...last)) : is.lit(true)))
    .orderBy('dueDate')
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ dueDate, seq }) => [dueDate, seq], show);
}
