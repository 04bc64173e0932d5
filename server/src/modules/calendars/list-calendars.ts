import type { OutsideCalendar, outsideCalendarsApi } from '@tradesman/contract/api/outside-calendars';
import type { Page } from '@tradesman/contract/api/paging';
import { shift } from '@tradesman/contract/rules/durations';
import { CALENDAR_PROBLEMS } from '@tradesman/contract/text/calendar-problems';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/schema';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { dateOfDay, zoneNamed } from '../../time/zone';
import { readCalendarTimes } from '../diary/calendar-times';
import { zoneNameOf } from '../people/tradespeople/zone-of';
import { WARN_OF_FILE_END, type StoredCalendar } from './take-reading';

type Listing = Call<typeof outsideCalendarsApi.list>;
export type Owner = Pick<Listing, 'db' | 'caller' | 'language' | 'now'>;
type Row = StoredCalendar & { ownZone: string; busyTimes: number; clashes: number };

export function listCalendars(call: Listing): Promise<Page<OutsideCalendar>> {
  return pageBySeq(selectCalendars(call), 'asc', call.query, (row) => showCalendar(row, call));
}

export async function findCalendar(owner: Owner, id: string): Promise<OutsideCalendar | undefined> {
  const row = await selectCalendars(owner).where('id', '=', id).executeTakeFirst();
  return row && showCalendar(row, owner);
}

/** All of an address that is ever shown. */
export function hostOf(url: string | null): string | null {
  return url && new URL(url).hostname;
}

function selectCalendars({ db, caller, now }: Owner): SelectQueryBuilder<Tables, 'calendars', Row> {
  const coming = sql`busy_times where calendar_id = calendars.id and ends_at > ${now}`;
  return db
    .selectFrom('calendars')
    .selectAll()
    .select([
      zoneNameOf(caller.id).as('ownZone'),
      sql<number>`(select count(*) from ${coming})`.as('busyTimes'),
      sql<number>`(
        select count(*) from bookings
        where tradesperson_id = ${caller.id} and active and slot_end > ${now}
          and tstzrange(slot_start, slot_end) && (select range_agg(tstzrange(starts_at, ends_at)) from ${coming})
      )`.as('clashes'),
    ])
    .where('tradespersonId', '=', caller.id);
}

function showCalendar(row: Row, { language, now }: Owner): OutsideCalendar {
  const { id, name, allDayBusy, unreadableEvents, busyTimes, clashes } = row;
  return {
    id,
    name,
    host: hostOf(row.url),
    allDayBusy,
    readAt: row.readAt.toISOString(),
    lastDate: dateOfDay(zoneNamed(row.readInZone).dayOf(row.coversUntil.getTime()) - 1),
    problem: row.problem && CALENDAR_PROBLEMS[row.problem][language],
    needsNewFile: whyNewFile(row, now),
    unreadableEvents,
    busyTimes,
    clashes,
  };
}

function whyNewFile(
  { url, coversUntil, readInZone, ownZone }: Row,
  now: Date,
): OutsideCalendar['needsNewFile'] {
  if (url) return null;
  if (shift(now, WARN_OF_FILE_END) >= coversUntil) return 'running_out';
  return readInZone === ownZone ? null : 'zone_changed';
}

export async function* exportCalendars(db: Db, userId: string): AsyncIterable<unknown> {
  const calendars = await db
    .selectFrom('calendars')
    .select(['id', 'name', 'url', 'allDayBusy', 'readAt'])
    .where('tradespersonId', '=', userId)
    .orderBy('seq')
    .execute();
  for (const { url, ...calendar } of calendars) {
    const times = await readCalendarTimes(db, calendar.id);
    yield {
      ...calendar,
      host: hostOf(url),
      times: times.map(({ start, end }) => ({ start: new Date(start), end: new Date(end) })),
    };
  }
}
