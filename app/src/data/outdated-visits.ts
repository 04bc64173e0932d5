import type { Booking } from '@tradesman/contract/api/bookings';

const stateOfJob = ({ series, reviewed, unreadMessages }: Booking): string =>
  [series?.revision, reviewed, unreadMessages].join();

/** Each visit of a job tells of the others, so a change to one outdates the stored copies of them all. */
export function isOutdatedBy(booking: Booking): (stored: Booking) => boolean {
  const { id, jobId, series, openProposals } = booking;
  const mover = openProposals.find(({ slotStart }) => slotStart)?.proposedBy;
  return (stored) => {
    if (!series || stored.jobId !== jobId) return false;
    if (stateOfJob(stored) !== stateOfJob(booking)) return true;
    if (!stored.laterMoves || stored.id === id) return false;
    return stored.laterMoves.find(({ bookingId }) => bookingId === id)?.proposedBy !== mover;
  };
}
