import type { Proposal } from '@tradesman/contract/api/bookings';
import { zoneNamed } from '../../../time/zone';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';

export function showProposal(
  { proposer, slotStart, updatedAt, ...proposal }: StoredProposal,
  booking: StoredBooking,
): Proposal {
  const zone = zoneNamed(booking.timezone);
  return {
    ...proposal,
    proposedBy: booking[proposer].id,
    slotStart: slotStart && new Date(slotStart).toISOString(),
    localStart: slotStart && zone.localTime(Date.parse(slotStart)),
    at: new Date(updatedAt).toISOString(),
    localAt: zone.localTime(Date.parse(updatedAt)),
  };
}
