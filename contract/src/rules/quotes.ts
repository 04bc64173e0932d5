import type { BookingState } from './booking-state';
import { closedAt } from './booking-status';
import { canMeet } from './disagreements';
import { DAY, MINUTE, shift } from './durations';

export const QUOTE_STATUSES = [
  'open',
  'accepted',
  'declined',
  'withdrawn',
  'replaced',
  'expired',
  'closed',
] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const DAYS_A_QUOTE_STANDS = 30;
export const AN_URGENT_QUOTE_STANDS = 15 * MINUTE;

// Long enough to wait for a part.
const QUOTABLE_AFTER_A_VISIT = 90 * DAY;

/** Whether this visit keeps its job open to quotes: it is to come, under way, or lately completed. */
export function canQuoteFrom(booking: BookingState, now: Date): boolean {
  const closed = closedAt(booking);
  if (!canMeet(booking)) return false;
  return !closed || (booking.status === 'completed' && now < shift(closed, QUOTABLE_AFTER_A_VISIT));
}
