import { randomUUID } from 'node:crypto';
import type { Invoice } from '@tradesman/contract/api/invoices';
import { sumOf } from '@tradesman/contract/rules/totals';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import { MAX_PAYMENTS } from './payments';

/**
 * Moves to a new invoice what was paid on its job's cancelled ones, oldest first and with the same dates.
 * What its total has no room for stays where it was.
 */
export async function takeOverPayments(
  trx: Trx,
  { id, jobId, currency, total }: Pick<Invoice, 'id' | 'jobId' | 'currency' | 'total'>,
): Promise<void> {
  const payments = await trx
    .selectFrom('payments')
    .innerJoin('invoices', 'invoices.id', 'invoiceId')
    .selectAll('payments')
    .where((is) => is.and({ jobId, currency }))
    .where('counterpartId', 'is not', null)
    .orderBy('paidOn')
    .orderBy('payments.seq')
    .limit(MAX_PAYMENTS)
    .execute();

  let room = total;
  for (const payment of payments) {
    if (room === 0) break;
    const moved = Math.min(payment.amount, room);
    await trx
      .updateTable('payments')
      .set({ invoiceId: id, amount: moved })
      .where('id', '=', payment.id)
      .execute();
    room = sumOf([room, -moved]);

    if (moved < payment.amount) {
      const rest = { ...payment, id: randomUUID(), seq: undefined, amount: sumOf([payment.amount, -moved]) };
      await trx.insertInto('payments').values(rest).execute();
    }
  }
  await recountPaid(trx, [id, ...payments.map(({ invoiceId }) => invoiceId)]);
}

async function recountPaid(trx: Trx, invoiceIds: string[]): Promise<void> {
  await trx
    .updateTable('invoices')
    .set('paid', (invoice) =>
      invoice
        .selectFrom('payments')
        .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('amount'), eb.lit(0)).as('paid'))
        .whereRef('invoiceId', '=', 'invoices.id'),
    )
    .where('id', '=', anyOf(invoiceIds))
    .execute();
}
