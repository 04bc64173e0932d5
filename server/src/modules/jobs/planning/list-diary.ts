import type { Slot } from '@tradesman/contract/api/availability';
import type { diaryApi, DiaryItem, DiaryPages } from '@tradesman/contract/api/diary';
import { LONGEST_VISIT_DAYS } from '@tradesman/contract/rules/booking-horizon';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import type { Translated } from '@tradesman/contract/text/language';
import { anyOf } from '../../../db/expressions';
import { inTurn } from '../../../db/in-turn';
import type { Db } from '../../../db/schema';
import { invalidField } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { dateOfDay, dayOfDate, type Zone } from '../../../time/zone';
import { windowsOn } from '../../diary/free-starts';
import { readOwnDiary } from '../../diary/read-own-diary';
import { toSlot } from '../../diary/to-slot';
import {
  BOOKINGS_PER_STATEMENT,
  comesAfter,
  selectBookings,
  type StoredBooking,
} from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';

const MAX_VISITS = 5000;

const TOO_FULL: Translated = {
  en: `Those dates hold over ${MAX_VISITS} visits. Ask for fewer days.`,
  fr: `Ces dates comptent plus de ${MAX_VISITS} rendez-vous. Demandez moins de jours.`,
};

interface Span {
  tradespersonId: string;
  zone: Zone;
  from: Date;
  to: Date;
}

/** One account's reads take turns, so that even the fullest diary holds one connection. */
export function listDiary(call: Call<typeof diaryApi.list>): Promise<DiaryPages> {
  return inTurn(`diary pages ${call.caller.id}`, () => readPages(call));
}

async function readPages({ db, caller, query, now }: Call<typeof diaryApi.list>): Promise<DiaryPages> {
  const diary = await readOwnDiary(db, caller.id, now);
  const { zone } = diary;
  const [firstDay, lastDay] = [dayOfDate(query.from), dayOfDate(query.to)];
  const [from, to] = [new Date(zone.startOf(firstDay)), new Date(zone.startOf(lastDay + 1))];
  const span = { tradespersonId: caller.id, zone, from, to };

  const items = [...(await listVisits(db, span, now)), ...(await listBusyTime(db, span))];
  const days = Array.from({ length: lastDay - firstDay + 1 }, (_, nth) => firstDay + nth);
  return {
    timezone: zone.name,
    items: items.sort((a, b) => Date.parse(a.start) - Date.parse(b.start)),
    days: days.map((day) => ({
      date: dateOfDay(day),
      localStart: zone.localTime(zone.startOf(day)),
      hours: windowsOn(diary, day).map(({ start, end }) => toSlot(zone, start, end)),
      blocked: diary.blockedDays.has(day),
    })),
  };
}

async function listVisits(db: Db, span: Span, now: Date): Promise<DiaryItem[]> {
  const { zone } = span;
  const bookings = await readBookings(db, span);
  return bookings.map((booking) => ({
    kind: 'booking',
    id: booking.id,
    ...timesOf(zone, booking.slotStart, booking.slotEnd),
    booking: showBooking(booking, 'tradesperson', now),
  }));
}

async function readBookings(db: Db, span: Span, earlier: StoredBooking[] = []): Promise<StoredBooking[]> {
  const bookings = await selectBookings(db)
    .where('bookings.tradespersonId', '=', span.tradespersonId)
    // These two let the index lead straight to the dates, past years of history.
    .where('active', 'in', [true, false])
    .where('slotStart', '>', shift(span.from, -LONGEST_VISIT_DAYS * DAY))
    .where('slotStart', '<', span.to)
    .where('slotEnd', '>', span.from)
    .where('status', '=', anyOf(DIARY_STATUSES))
    .where(comesAfter(earlier.at(-1), 'asc'))
    .orderBy('slotStart')
    .orderBy('bookings.seq')
    .limit(BOOKINGS_PER_STATEMENT)
    .execute();
  const all = [...earlier, ...bookings];
  if (all.length > MAX_VISITS) throw invalidField('to', TOO_FULL);
  return bookings.length < BOOKINGS_PER_STATEMENT ? all : readBookings(db, span, all);
}

async function listBusyTime(db: Db, { tradespersonId, zone, from, to }: Span): Promise<DiaryItem[]> {
  const rows = await db
    .selectFrom('busyTimes')
    .leftJoin('calendars', 'calendars.id', 'calendarId')
    .select(['busyTimes.id', 'startsAt', 'endsAt', 'note', 'calendarId', 'name', 'readAt'])
    .where('busyTimes.tradespersonId', '=', tradespersonId)
    .where('startsAt', '<', to)
    .where('endsAt', '>', from)
    .orderBy('startsAt')
    .orderBy('busyTimes.id')
    .execute();
  return rows.map(({ id, startsAt, endsAt, note, calendarId, name, readAt }) => {
    const entry = { id, ...timesOf(zone, startsAt, endsAt) };
    if (calendarId === null || name === null || readAt === null) return { ...entry, kind: 'busy', note };
    return { ...entry, kind: 'calendar', calendar: { id: calendarId, name, readAt: readAt.toISOString() } };
  });
}

/** Unlike a slot, busy time may have seconds. */
function timesOf(zone: Zone, start: Date, end: Date): Slot {
  return {
    ...toSlot(zone, start.getTime(), end.getTime()),
    start: start.toISOString(),
    end: end.toISOString(),
  };
}
