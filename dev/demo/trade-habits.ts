import { diaryApi } from '@tradesman/contract/api/diary';
import { invoicesApi, type InvoiceSummary } from '@tradesman/contract/api/invoices';
import type { Visit } from '@tradesman/contract/api/own-jobs';
import { HOUR, shift } from '@tradesman/contract/rules/durations';
import type { PricedLines } from '@tradesman/contract/rules/totals';
import { dateOfDay } from '@tradesman/server/time/zone';
import type { Actor } from './actor';

export const TAX_RATE = 20;

export type Item = [description: string, unitPrice: number, quantity?: number];

export function priced(currency: string, items: Item[]): PricedLines {
  return {
    currency,
    pricesIncludeTax: true,
    lines: items.map(([description, unitPrice, quantity = 1]) => ({
      description,
      unitPrice,
      quantity,
      taxRate: TAX_RATE,
    })),
  };
}

export function visitFrom(start: Date, hours: number): Visit {
  return { start: start.toISOString(), end: shift(start, hours * HOUR).toISOString() };
}

/** A visit at the start of each of the tradesperson's next working days that hold nothing yet. */
export async function freeVisits(
  tradesperson: Actor,
  { fromDay, days, hours }: { fromDay: number; days: number; hours: number },
): Promise<Visit[]> {
  const query = { from: dateOfDay(fromDay), to: dateOfDay(fromDay + 30) };
  const diary = await tradesperson.send(diaryApi.list, { query });
  return diary.days
    .filter(({ date, blocked }) => !blocked && !diary.items.some((item) => item.localStart.startsWith(date)))
    .flatMap((day) => day.hours.slice(0, 1))
    .slice(0, days)
    .map(({ start }) => visitFrom(new Date(start), hours));
}

export async function recordPayment(
  tradesperson: Actor,
  invoice: InvoiceSummary,
  amount = invoice.due,
): Promise<void> {
  await tradesperson.send(invoicesApi.recordPayment, {
    params: invoice,
    body: { amount, method: 'transfer' },
  });
}
