import type { BookingState } from './booking-state';
import { isActive } from './booking-status';
import type { Role } from './roles';
import { isOpen, TRANSITIONS } from './transitions';

export type ProposalStatus = 'open' | 'accepted' | 'declined' | 'replaced';

interface Terms {
  slotStart?: Date | string | null;
  price?: number | null;
}

/** Whether the booking can still take these terms: a time until the job starts, and a price until it ends. */
export function isOpenTo(terms: Terms, booking: BookingState, now: Date): boolean {
  return terms.slotStart ? canMove(booking, now) : isLive(booking, now);
}

export function canMove(booking: BookingState, now: Date): boolean {
  return isLive(booking, now) && booking.status !== 'in_progress';
}

export function canPrice(booking: BookingState, role: Role, now: Date): boolean {
  return role === 'tradesperson' && isLive(booking, now);
}

function isLive(booking: BookingState, now: Date): boolean {
  return isActive(booking.status) && !booking.frozen && !isOpen(TRANSITIONS.expire, booking, now);
}
