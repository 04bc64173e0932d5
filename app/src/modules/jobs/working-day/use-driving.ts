import type { Booking } from '@tradesman/contract/api/bookings';
import { addedDriving, type AddedDriving } from '@tradesman/contract/rules/added-driving';
import { baseOf } from '@tradesman/contract/rules/service-area';
import { dateOf } from '@tradesman/contract/text/local-time';
import { useOwnAvailability } from '../../../data/availability';
import { useWeek } from '../../../data/diary';
import { useOwnProfile } from '../../../data/tradespeople';

const asStop = (job: Booking): Booking & { start: number } => ({ ...job, start: Date.parse(job.slotStart) });

/** Where a booking lies in its tradesperson's round that day. Other requests are left out, as they may be declined. */
export function useDriving(booking: Booking): AddedDriving<Booking> | undefined {
  const date = dateOf(booking.localStart);
  const week = useWeek(date).data;
  const profile = useOwnProfile().data;
  const travelKmh = useOwnAvailability().data?.travelKmh ?? null;
  if (!week || !profile) return undefined;

  const round = week.items
    .flatMap((item) => (item.kind === 'booking' && dateOf(item.localStart) === date ? item.booking : []))
    .filter(({ id, status }) => id !== booking.id && status !== 'requested');
  const base = baseOf(profile);
  return addedDriving(asStop(booking), round.map(asStop), { base, travelKmh });
}
