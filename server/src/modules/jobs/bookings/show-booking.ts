import type { Booking } from '@tradesman/contract/api/bookings';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { isOpenTo } from '@tradesman/contract/rules/proposals';
import type { Role } from '@tradesman/contract/rules/roles';
import { zoneNamed } from '../../../time/zone';
import { NO_SHOW_REASON } from '../no-shows/no-show-notifications';
import { showProposal } from '../proposals/show-proposal';
import { showJob } from '../show-job';
import { showArrival } from '../working-day/show-arrival';
import type { StoredBooking } from './read-bookings';

export function showBooking(booking: StoredBooking, viewer: Role, now: Date): Booking {
  const zone = zoneNamed(booking.timezone);
  const { id: viewerId, language } = booking[viewer];
  const absentee = booking.cancelCause === 'no_show' && booking.cancelSide;
  const proposals = booking.proposals.map((proposal) => showProposal(proposal, booking));
  return {
    ...showJob(booking, [booking], viewer, now),
    ...showArrival(booking, now),
    id: booking.id,
    jobId: booking.jobId,
    durationMinutes: minutesBetween(booking.slotStart, booking.slotEnd),
    slotStart: booking.slotStart.toISOString(),
    slotEnd: booking.slotEnd.toISOString(),
    localStart: zone.localTime(booking.slotStart.getTime()),
    localEnd: zone.localTime(booking.slotEnd.getTime()),
    slotAgreedAt: booking.slotAgreedAt?.toISOString() ?? null,
    status: booking.status,
    statusHistory: booking.statusHistory.map(({ at, ...event }) => ({
      ...event,
      at: new Date(at).toISOString(),
      localAt: zone.localTime(Date.parse(at)),
    })),
    cancelReason: absentee ? NO_SHOW_REASON[absentee][language] : booking.cancelReason,
    cancelSide: booking.cancelSide,
    openProposal:
      proposals.find((proposal) => proposal.status === 'open' && isOpenTo(proposal, booking, now)) ?? null,
    acceptedProposals: proposals.filter((proposal) => proposal.status === 'accepted'),
    noShow: showNoShow(booking),
    unreadMessages: booking.unreadMessages.find(({ recipientId }) => recipientId === viewerId)?.count ?? 0,
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
  };
}

function showNoShow({ active, noShowSide, noShowDeadline, timezone }: StoredBooking): Booking['noShow'] {
  if (!active || !noShowSide) return null;
  return {
    side: noShowSide,
    localDeadline: noShowDeadline && zoneNamed(timezone).localTime(noShowDeadline.getTime()),
  };
}
