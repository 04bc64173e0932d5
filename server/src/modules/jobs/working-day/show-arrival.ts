import type { Booking } from '@tradesman/contract/api/bookings';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { isAwaited } from '@tradesman/contract/rules/working-day';
import { zoneNamed } from '../../../time/zone';
import type { StoredBooking } from '../bookings/read-bookings';

export function localExpected({ slotStart, delayMinutes, timezone }: StoredBooking): string {
  return zoneNamed(timezone).localTime(slotStart.getTime() + delayMinutes * MINUTE);
}

/** What was said of the arrival lapses once nobody is waiting for it. */
export function showArrival(
  booking: StoredBooking,
  now: Date,
): Pick<Booking, 'delayMinutes' | 'reportedDelayMinutes' | 'localExpected' | 'localSetOff'> {
  if (!isAwaited(booking, now))
    return { delayMinutes: 0, reportedDelayMinutes: 0, localExpected: null, localSetOff: null };
  const { delayMinutes, reportedDelayMinutes, setOffAt, timezone } = booking;
  return {
    delayMinutes,
    reportedDelayMinutes,
    localExpected: delayMinutes > 0 ? localExpected(booking) : null,
    localSetOff: setOffAt && zoneNamed(timezone).localTime(setOffAt.getTime()),
  };
}
