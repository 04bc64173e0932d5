import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { DAY, MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Interval } from '@tradesman/contract/rules/working-hours';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { inTurn } from '../../db/in-turn';
import type { Tables } from '../../db/schema';
import { KEPT_AFTER_ITS_END } from '../diary/busy-time';
import { readZone } from '../people/tradespeople/zone-of';
import { readInThread } from './reader/read-in-thread';

const READ_EVERY = 10 * MINUTE;
/** A week before customers could book a day that the file does not cover. */
export const WARN_OF_FILE_END = (BOOKABLE_DAYS_AHEAD + 7) * DAY;
const DAYS_AHEAD = 366;

export type StoredCalendar = Selectable<Tables['calendars']>;

export interface TakenReading {
  name: string;
  times: Interval[];
  /** What the calendar's row says once these times are stored. */
  state: Omit<StoredCalendar, 'id' | 'seq' | 'tradespersonId' | 'name' | 'url'>;
}

/** On the minute, or it would just miss the minute job and wait for the next. */
export function nextReadAfter(now: Date): Date {
  return shift(now, READ_EVERY - (now.getTime() % MINUTE));
}

/** Reads an address or a file, and stores nothing. It fails with `UnreadableCalendar`. */
export async function takeReading(
  { db, fetchCalendar, calendarThread }: Context,
  { tradespersonId, allDayBusy }: Pick<StoredCalendar, 'tradespersonId' | 'allDayBusy'>,
  source: string | Uint8Array,
  now: Date,
): Promise<TakenReading> {
  const isAddress = typeof source === 'string';
  const bytes = isAddress ? await fetchCalendar(source) : source;
  const zone = await readZone(db, tradespersonId);
  // Whole days, so that a calendar that has not changed gives the same times all day.
  const window = {
    start: zone.startOf(zone.dayOf(now.getTime() - KEPT_AFTER_ITS_END) + 1),
    end: zone.startOf(zone.dayOf(now.getTime()) + DAYS_AHEAD + 1),
  };
  const bookings = await db
    .selectFrom('bookings')
    .select('id')
    .where('tradespersonId', '=', tradespersonId)
    .where('slotEnd', '>', new Date(window.start))
    .execute();
  const ownBookingIds = new Set(bookings.map(({ id }) => id));

  // One account never has more than one thread.
  const { unreadableEvents, ...read } = await inTurn(`calendar thread ${tradespersonId}`, () =>
    readInThread(calendarThread, { bytes, timezone: zone.name, window, allDayBusy, ownBookingIds }),
  );
  const coversUntil = new Date(window.end);
  const dueAt = isAddress ? nextReadAfter(now) : shift(coversUntil, -WARN_OF_FILE_END);
  return {
    ...read,
    state: {
      allDayBusy,
      readAt: now,
      readInZone: zone.name,
      coversUntil,
      unreadableEvents,
      triedAt: now,
      problem: null,
      dueAt,
    },
  };
}
