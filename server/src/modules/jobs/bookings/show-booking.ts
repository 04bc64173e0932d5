import type { Booking } from '@tradesman/contract/api/bookings';
import { contestDeadline, pendingReport } from '@tradesman/contract/rules/disagreements';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Translated } from '@tradesman/contract/text/language';
import { zoneNamed } from '../../../time/zone';
import { showProposals } from '../proposals/show-proposal';
import { showJob } from '../show-job';
import { unreadBy } from '../unread-messages';
import { showArrival } from '../working-day/show-arrival';
import type { StoredBooking } from './read-bookings';

/** By the party who was absent. */
const NO_SHOW_REASON: Record<Role, Translated> = {
  customer: { en: 'The customer did not turn up.', fr: 'Le client était absent.' },
  tradesperson: { en: 'The tradesperson did not turn up.', fr: 'L’artisan n’est pas venu.' },
};

export function showBooking(booking: StoredBooking, viewer: Role, now: Date): Booking {
  const zone = zoneNamed(booking.timezone);
  const { id: viewerId, language } = booking[viewer];
  const absentee = booking.cancelCause === 'no_show' && booking.cancelSide;
  return {
    // Node 20 builds this object twenty times more slowly if it opens with a spread.
    id: booking.id,
    ...showJob(booking, [booking], viewer, now),
    ...showArrival(booking, now),
    ...showProposals(booking, now),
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
    ...(viewer === 'tradesperson' &&
      booking.status === 'requested' && { earlierJobs: booking.earlierJobs ?? 0 }),
    ...showOtherVisits(booking, now),
    noShow: showNoShow(booking, now),
    disputed: booking.disputed,
    quoted: booking.quoted,
    invoiced: typeof booking.visitInvoiced === 'boolean',
    ...(booking.visitInvoiced && { visitInvoiced: true }),
    unreadMessages: unreadBy(viewerId, booking.unreadMessages),
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
  };
}

function showOtherVisits(
  booking: StoredBooking,
  now: Date,
): Pick<Booking, 'series' | 'earlierReview' | 'laterMoves'> {
  if (!booking.series) return {};
  const { followsOn, isFirstOpen, closesJob, ...series } = booking.series;
  const moves = (booking.laterMoves ?? [])
    .filter(({ slotStart }) => slotStart && now < new Date(slotStart))
    .map(({ bookingId, proposer }) => ({ bookingId, proposedBy: booking[proposer].id ?? booking.clientId }));
  const noShows = booking.reportedVisits
    ?.filter(({ at, slotEnd }) => now < contestDeadline({ at }, { slotEnd }))
    .map(({ bookingId, side }) => ({ bookingId, side }));
  return {
    series: { ...series, noShows },
    earlierReview: booking.earlierReview ?? undefined,
    ...(isFirstOpen && { laterMoves: moves }),
  };
}

function showNoShow(booking: StoredBooking, now: Date): Booking['noShow'] {
  const { noShowSide: side, disputed, status, timezone } = booking;
  if (!side) return null;
  const report = pendingReport(booking, now);
  if (report)
    return { side, localDeadline: zoneNamed(timezone).localTime(contestDeadline(report, booking).getTime()) };
  return disputed && status !== 'completed' ? { side, localDeadline: null } : null;
}
