import type { InvoiceSummary } from '@tradesman/contract/api/invoices';
import type { Expression, Selectable } from 'kysely';
import type { Db, Tables } from '../../db/schema';

// What a job knows of its invoices. They are written in `billing`.

// prettier-ignore
export const INVOICE_SUMMARY_COLUMNS = [
  'id', 'jobId', 'kind', 'number', 'counterpartId', 'deposit', 'whileFrozen', 'currency', 'pricesIncludeTax',
  'net', 'tax', 'total', 'taxes', 'paid', 'due', 'issuedOn', 'dueDate', 'overdueAt', 'saidPaidAt', 'updatedAt',
] as const;

export type StoredInvoiceSummary = Pick<
  Selectable<Tables['invoices']>,
  (typeof INVOICE_SUMMARY_COLUMNS)[number]
>;

export function readInvoiceSummaries(db: Db, jobIds: Expression<string>): Promise<StoredInvoiceSummary[]> {
  return db
    .selectFrom('invoices')
    .select(INVOICE_SUMMARY_COLUMNS)
    .where('jobId', '=', jobIds)
    .orderBy('seq')
    .execute();
}

export function showInvoiceSummary(invoice: StoredInvoiceSummary, now: Date): InvoiceSummary {
  const { counterpartId, whileFrozen, overdueAt, updatedAt, saidPaidAt, ...shown } = invoice;
  return { ...shown, status: statusOf(invoice, now), saidPaidAt: saidPaidAt?.toISOString() ?? null };
}

function statusOf(
  { counterpartId, due, overdueAt }: StoredInvoiceSummary,
  now: Date,
): InvoiceSummary['status'] {
  if (counterpartId) return 'credited';
  if (due === 0) return 'paid';
  return now < overdueAt ? 'unpaid' : 'overdue';
}
