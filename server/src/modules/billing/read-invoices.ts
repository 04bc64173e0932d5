import type { Invoice } from '@tradesman/contract/api/invoices';
import type { Language } from '@tradesman/contract/text/language';
import { expressionBuilder, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db, Tables } from '../../db/schema';
import { notFound } from '../../http/api-error';
import { INVOICE_SUMMARY_COLUMNS } from '../jobs/invoice-summaries';
import { showInvoice, type StoredInvoice, type StoredListedInvoice } from './show-invoice';

const invoice = expressionBuilder<Tables, 'invoices'>();

const PAYMENTS = invoice
  .selectFrom('payments')
  .select(['payments.id', 'amount', 'method', 'paidOn'])
  .whereRef('invoiceId', '=', 'invoices.id')
  .orderBy('paidOn')
  .orderBy('payments.seq');

const COUNTERPART = invoice
  .selectFrom('invoices as other')
  .select(['other.id', 'other.number'])
  .whereRef('other.id', '=', 'invoices.counterpartId');

const AGREED = invoice
  .selectFrom('jobs')
  .select(['agreedPrice', 'jobs.currency', 'urgentRates'])
  .whereRef('jobs.id', '=', 'invoices.jobId');

const BILLED_SO_FAR = invoice
  .selectFrom('invoices as billed')
  .select(['billed.currency', 'billed.total', 'billed.taxes'])
  .whereRef('billed.jobId', '=', 'invoices.jobId')
  .whereRef('billed.seq', '<=', 'invoices.seq')
  .where('billed.counterpartId', 'is', null);

export function selectListedInvoices(db: Db): SelectQueryBuilder<Tables, 'invoices', StoredListedInvoice> {
  return db
    .selectFrom('invoices')
    .select([...INVOICE_SUMMARY_COLUMNS, 'language', 'title', 'sellerName', 'clientName']);
}

export function selectInvoices(db: Db): SelectQueryBuilder<Tables, 'invoices', StoredInvoice> {
  return selectListedInvoices(db)
    .select(['customerId', 'tradespersonId', 'seller', 'waysToPay', 'clientAddress'])
    .select(['lines', 'note', 'workedOn', 'createdAt'])
    .select([
      jsonArrayFrom(PAYMENTS).as('payments'),
      jsonObjectFrom(COUNTERPART).as('counterpart'),
      jsonObjectFrom(AGREED).$notNull().as('agreed'),
      jsonArrayFrom(BILLED_SO_FAR).as('billedSoFar'),
    ]);
}

export function isInvoiceOf(partyId: string): Expression<SqlBool> {
  return invoice.or({ 'invoices.customerId': partyId, 'invoices.tradespersonId': partyId });
}

/** One that the viewer issued or received. Someone who has been erased is named in `language`, or else in its own. */
export async function readInvoice(
  db: Db,
  id: string,
  viewerId: string,
  now: Date,
  language?: Language,
): Promise<Invoice> {
  const stored = await selectInvoices(db)
    .where('id', '=', id)
    .where(isInvoiceOf(viewerId))
    .executeTakeFirstOrThrow(notFound);
  return showInvoice(stored, now, language);
}
