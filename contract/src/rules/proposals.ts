import { isOwnJob, type BookingState } from './booking-state';
import { isActive } from './booking-status';
import { isOpen, TRANSITIONS } from './transitions';

export type ProposalStatus = 'open' | 'accepted' | 'declined' | 'withdrawn' | 'replaced';

export const LAPSE_CAUSES = ['slot_gone', 'passed'] as const;
export type LapseCause = (typeof LAPSE_CAUSES)[number];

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

/** The tradesperson has already agreed to a time that they propose, so accepting it needs no Confirm from them. */
export function confirmsRequest(proposal: Terms & { proposedBy: string }, booking: BookingState): boolean {
  return (
    booking.status === 'requested' && !!proposal.slotStart && proposal.proposedBy === booking.tradesperson.id
  );
}

function isLive(booking: BookingState, now: Date): boolean {
  if (booking.frozen || isOwnJob(booking)) return false;
  return isActive(booking.status) && !isOpen(TRANSITIONS.expire, booking, now);
}
