import type { BookingStatus } from './booking-status';
import { decimalsOf } from './money';
import type { QuoteStatus } from './quotes';
import { sumOf, type Totals } from './totals';

export const DAYS_TO_PAY = 14;
export const MOST_DAYS_TO_PAY = 365;
export const MAX_INVOICES_OF_A_JOB = 50;

interface AgreedWork {
  bookings: { statusHistory: { status: BookingStatus }[] }[];
  quotes: { status: QuoteStatus }[];
}

export interface AgreedPrice {
  agreedPrice: number | null;
  currency: string;
  urgentRates?: object | null;
}

export type Billed = Pick<Totals, 'total' | 'taxes'> & { currency: string };

/** Work that was agreed and then cancelled may still have cost something. */
export function canInvoice({ bookings, quotes }: AgreedWork): boolean {
  return (
    bookings.some(({ statusHistory }) => statusHistory.some(({ status }) => status === 'confirmed')) ||
    quotes.some(({ status }) => status === 'accepted')
  );
}

/** It is neither a credit note nor cancelled by one. */
export function stands({ status }: { status: string }): boolean {
  return status !== 'credited';
}

/**
 * Both totals, if these invoices come to more than was agreed.
 * For an urgent job only the call-out fee was agreed, and its hours come on top.
 */
export function overAgreed(
  { agreedPrice: agreed, currency, urgentRates }: AgreedPrice,
  invoices: Billed[],
): { agreed: number; invoiced: number } | null {
  if (agreed === null || urgentRates) return null;
  const parts = invoices.filter((invoice) => invoice.currency === currency);
  const invoiced = sumOf(parts.map(({ total }) => total));
  // Once a price is split, each tax rate of each part is rounded by itself.
  const roundings = parts.length > 1 ? parts.flatMap(({ taxes }) => taxes).length : 0;
  const centsOver = Math.round(sumOf([invoiced, -agreed]) * 10 ** decimalsOf(currency));
  return centsOver > roundings ? { agreed, invoiced } : null;
}
