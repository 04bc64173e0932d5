import { BOOKABLE_DAYS_AHEAD, LONGEST_VISIT_DAYS } from '@tradesman/contract/rules/booking-horizon';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { datedWindows, weeklyWindows, type Hours } from '@tradesman/contract/rules/working-hours';
import { sql, type RawBuilder } from 'kysely';
import type { IdOrColumn } from '../../db/expressions';
import type { Db } from '../../db/schema';
import { dayOfDate, zoneNamed } from '../../time/zone';
import type { Diary } from './free-starts';

// The longest visit, and then the widest gap: across a whole service area at the slowest speed.
const PAST_JOBS_MATTER_FOR = (LONGEST_VISIT_DAYS + 10) * DAY;

export interface StoredDiary extends Hours {
  timezone: string;
  slotMinutes: number;
  noticeMinutes: number;
  bufferMinutes: number;
  travelKmh: number | null;
  jobs: [start: number, end: number, lat: number | null, lon: number | null][];
  busyTimes: [start: number, end: number][];
}

interface LeftOut {
  movingBookingId?: string;
  busyFrom?: Date;
}

/**
 * A tradesperson's diary as one column, so that it can ride along in any query. It is null until they have both
 * a profile and hours. A booking that is being moved is left out, since it does not clash with itself.
 */
export function storedDiary(
  tradespersonId: IdOrColumn,
  now: Date,
  leftOut?: LeftOut,
): RawBuilder<StoredDiary | null> {
  return sql`(
    select json_build_object(
      'timezone', keeper.timezone, 'slotMinutes', hours.slot_minutes, 'rules', hours.rules,
      'extraHours', hours.extra_hours, 'noticeMinutes', hours.notice_minutes,
      'blockedDates', hours.blocked_dates, 'bufferMinutes', hours.buffer_minutes, 'travelKmh', hours.travel_kmh,
      ${takenTime(sql.ref('keeper.user_id'), now, leftOut)})
    from profiles keeper join availability hours on hours.tradesperson_id = keeper.user_id
    where keeper.user_id = ${tradespersonId})`;
}

/** A diary's jobs and busy time, as arguments of `json_build_object`. */
export function takenTime(
  tradespersonId: IdOrColumn,
  now: Date,
  { movingBookingId, busyFrom }: LeftOut = {},
): RawBuilder<unknown> {
  return sql`
    'jobs', array(
      select array[date_part('epoch', slot_start) * 1000, date_part('epoch', slot_end) * 1000, near_lat, near_lon]
      from bookings
      where bookings.tradesperson_id = ${tradespersonId} and bookings.active
        and slot_start > ${shift(now, -PAST_JOBS_MATTER_FOR)}
        and bookings.id is distinct from ${movingBookingId ?? null}),
    'busyTimes', array(
      select array[round(date_part('epoch', busy.starts_at) * 1000), round(date_part('epoch', busy.ends_at) * 1000)]
      from busy_times busy
      where busy.tradesperson_id = ${tradespersonId} and busy.ends_at > ${now}
        and busy.starts_at < ${busyFrom ?? 'infinity'})`;
}

/** The same, with only the busy time that bears on slots up to `lastDay`: an outside calendar holds a year of it. */
export function diaryForSlots(
  tradespersonId: IdOrColumn,
  now: Date,
  lastDay = Infinity,
): RawBuilder<StoredDiary | null> {
  const horizon = now.getTime() + BOOKABLE_DAYS_AHEAD * DAY;
  // Two days on, the last day has ended in every zone.
  return storedDiary(tradespersonId, now, {
    busyFrom: new Date(Math.min(horizon, lastDay * DAY) + 2 * DAY),
  });
}

export async function readDiary(
  db: Db,
  tradespersonId: string,
  now: Date,
  movingBookingId?: string,
): Promise<StoredDiary | null> {
  const column = storedDiary(tradespersonId, now, { movingBookingId }).as('diary');
  return (await db.selectNoFrom(column).executeTakeFirstOrThrow()).diary;
}

export function toDiary({
  timezone,
  rules,
  extraHours,
  blockedDates,
  jobs,
  busyTimes,
  ...pace
}: StoredDiary): Diary {
  const windows = weeklyWindows(rules);
  return {
    ...pace,
    zone: zoneNamed(timezone),
    windows,
    datedWindows: datedWindows(windows, extraHours),
    blockedDays: new Set(blockedDates.map(dayOfDate)),
    jobs: jobs.map(([start, end, lat, lon]) => ({ start, end, lat, lon })),
    busyTimes: busyTimes.map(([start, end]) => ({ start, end })),
  };
}
