import type { invoicesApi, Takings } from '@tradesman/contract/api/invoices';
import { sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import type { Call } from '../../http/route';
import { readToday } from '../people/tradespeople/zone-of';

const MONTHS_SHOWN = 12;

/** What was paid on a credited invoice is left out: it is refunded, or moves to the invoice that replaces it. */
export async function readTakings({
  db,
  caller,
  now,
}: Call<typeof invoicesApi.takings>): Promise<{ items: Takings[] }> {
  const first = Temporal.PlainYearMonth.from(await readToday(db, caller.id, now)).subtract({
    months: MONTHS_SHOWN - 1,
  });
  const months = Array.from({ length: MONTHS_SHOWN }, (_, later) => first.add({ months: later }).toString());
  const standing = db
    .selectFrom('invoices')
    .where((is) => is.and({ 'invoices.tradespersonId': caller.id, counterpartId: null }))
    .select('currency')
    .groupBy('currency');

  const owed = await standing
    .select(({ fn }) => {
      const unpaid = fn.countAll<number>().filterWhere('due', '>', 0);
      return [
        fn.sum<number>('due').as('owed'),
        unpaid.as('unpaidInvoices'),
        unpaid.filterWhere('overdueAt', '<=', now).as('overdueInvoices'),
      ];
    })
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('currency')
    .execute();
  const received = await standing
    .innerJoin('payments', 'invoiceId', 'invoices.id')
    .select(({ fn }) => [
      sql<string>`to_char(paid_on, 'YYYY-MM')`.as('month'),
      fn.sum<number>('amount').as('sum'),
    ])
    .where('payments.tradespersonId', '=', caller.id)
    .where('paidOn', '>=', `${first.toString()}-01`)
    .groupBy('month')
    .execute();

  const paidIn = (month: string, currency: string): number =>
    received.find((row) => row.month === month && row.currency === currency)?.sum ?? 0;
  return {
    items: owed.map((row) => ({
      ...row,
      months: months.map((month) => ({ month, paid: paidIn(month, row.currency) })),
    })),
  };
}
