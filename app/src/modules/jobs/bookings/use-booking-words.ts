import type { Booking, Party } from '@tradesman/contract/api/bookings';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { addMinutes } from '@tradesman/contract/text/local-time';
import { useNow, useUser } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { onDeviceClock } from '../../../text/device-clock';

interface BookingWords {
  other: Party;
  /** Mon 11 Jan, 10:00, or 11 Jan 2026, 10:00 for an earlier year. */
  start: string;
  zoneNote: string | undefined;
  /** The start with its zone note. */
  when: string;
  /** An instant within days of the booking, as the time at the door. */
  deadline: (instant: Date | undefined) => string;
  /** A button's label with its job, for screen readers. */
  spokenInList: (label: string) => string;
}

export function useBookingWords(booking: Booking): BookingWords {
  const formats = useFormats();
  const { localStart, timezone } = booking;
  const isOld = Number(localStart.slice(0, 4)) < useNow().getFullYear();
  const start = isOld
    ? `${formats.dateWithYear(localStart)}, ${formats.time(localStart)}`
    : formats.dateAndTime(localStart);
  const zoneNote = formats.zoneNote(localStart, timezone);
  const when = dotted(start, zoneNote);
  // The device's clock follows a change to summer time, which the booking's offset cannot.
  const atTheDoor = (instant: Date): string =>
    zoneNote ? addMinutes(localStart, minutesBetween(localStart, instant)) : onDeviceClock(instant);
  return {
    other: booking[otherParty(useUser().role)],
    start,
    zoneNote,
    when,
    deadline: (instant) => dotted(instant && formats.dateAndTime(atTheDoor(instant)), zoneNote),
    spokenInList: (label) => `${label}, ${booking.serviceName}, ${when}`,
  };
}
