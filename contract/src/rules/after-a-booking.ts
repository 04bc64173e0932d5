import type { Booking } from '../api/bookings';
import { isActive } from './booking-status';
import { REPORTS } from './disagreements';
import { whyNotReviewable } from './reviews';

// What the customer can do with a booking that has closed.

/** One day of a job that goes on is too soon to ask. A visit that awaits a return is not. */
export function canReview(booking: Booking, now: Date): boolean {
  const { series, tradesperson } = booking;
  const isTooSoon = !!series?.open && series.place?.unit !== 'visit';
  return !isTooSoon && !tradesperson.deleted && !whyNotReviewable(booking, now);
}

export function canBookAgain({ status, series, tradesperson }: Booking): boolean {
  return !tradesperson.deleted && !isActive(status) && !series?.open;
}

/** The job still wants doing, and it was not the customer who dropped it. */
export function canSendElsewhere(booking: Booking): boolean {
  const { status, cancelSide } = booking;
  if (wentOnWithout(booking)) return false;
  return (
    status === 'declined' || status === 'expired' || (status === 'cancelled' && cancelSide !== 'customer')
  );
}

/** Whether the job went ahead without this visit. Missing its last one leaves it unfinished. */
function wentOnWithout({ series, statusHistory }: Booking): boolean {
  const ending = statusHistory.at(-1)?.kind;
  if (!series || !ending) return false;
  const wasMissed = series.isLast && REPORTS.includes(ending);
  return ending === 'not_needed' || series.open > 0 || (series.completed > 0 && !wasMissed);
}
