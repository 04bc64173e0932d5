import type { Booking, Proposal } from '@tradesman/contract/api/bookings';
import { isOpenTo } from '@tradesman/contract/rules/proposals';
import { zoneNamed } from '../../../time/zone';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';

export function showProposals(
  booking: StoredBooking,
  now: Date,
): Pick<Booking, 'openProposal' | 'openProposals' | 'lapsedProposal' | 'acceptedProposals'> {
  const show = (proposal: StoredProposal): Proposal => showProposal(proposal, booking);
  const openProposals = proposalsOnOffer(booking, now).map(show);
  const lapsed = unanswered(booking, now).find((proposal) => hasLapsed(proposal, now));
  return {
    openProposal: openProposals.at(-1) ?? null,
    openProposals,
    lapsedProposal: lapsed ? { ...show(lapsed), cause: lapsed.slotGone ? 'slot_gone' : 'passed' } : null,
    acceptedProposals: booking.proposals.filter(({ status }) => status === 'accepted').map(show),
  };
}

export function proposalsOnOffer(booking: StoredBooking, now: Date): StoredProposal[] {
  return unanswered(booking, now).filter((proposal) => !hasLapsed(proposal, now));
}

function unanswered(booking: StoredBooking, now: Date): StoredProposal[] {
  return booking.proposals.filter(
    (proposal) => proposal.status === 'open' && isOpenTo(proposal, booking, now),
  );
}

function hasLapsed({ slotStart, slotGone }: StoredProposal, now: Date): boolean {
  return slotGone || (slotStart !== null && new Date(slotStart) <= now);
}

export function showProposal(
  { proposer, slotStart, slotGone, updatedAt, ...proposal }: StoredProposal,
  booking: StoredBooking,
): Proposal {
  const zone = zoneNamed(booking.timezone);
  return {
    ...proposal,
    proposedBy: booking[proposer].id ?? booking.clientId,
    slotStart: slotStart && new Date(slotStart).toISOString(),
    localStart: slotStart && zone.localTime(Date.parse(slotStart)),
    at: new Date(updatedAt).toISOString(),
    localAt: zone.localTime(Date.parse(updatedAt)),
  };
}
