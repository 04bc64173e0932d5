import type { Booking } from '../api/bookings';
import { isActive } from './booking-status';
import { whyNotReviewable } from './reviews';

// What the customer can do with a booking that has closed.

export function canReview(booking: Booking, now: Date): boolean {
  return !booking.tradesperson.deleted && !whyNotReviewable(booking, now);
}

export function canBookAgain({ status, tradesperson }: Booking): boolean {
  return !tradesperson.deleted && !isActive(status);
}

/** The job still wants doing, and it was not the customer who dropped it. */
export function canSendElsewhere({ status, cancelSide }: Booking): boolean {
  return (
    status === 'declined' || status === 'expired' || (status === 'cancelled' && cancelSide !== 'customer')
  );
}
