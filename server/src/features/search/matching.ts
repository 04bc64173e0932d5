import type { SearchFilters } from '@tradesman/contract/api/search';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { boxAround, type Box } from '@tradesman/contract/rules/map-grid';
import type { Language } from '@tradesman/contract/text/language';
import { sql, type RawBuilder } from 'kysely';
import { freeStarts } from '../availability/free-starts';
import { toDiary, type StoredDiary } from '../availability/read-diary';
import { blockedBetween } from '../blocks/blocked-between';
import { chordOfRadius, pointInSpace } from './chords';
import { firstBookableMinute, NEVER, startBound } from './listed-starts';
import { wantedWords } from './search-words';
import { tradeBits } from './trade-bits';

/** Who asks for what, and when. */
export interface Search extends SearchFilters {
  callerId: string;
  language: Language;
  now: Date;
}

export function chordTo(search: Search): RawBuilder<number> {
  return sql`(place <-> ${pointInSpace(search)}::cube)`;
}

export function firstMinute({ now }: Search): RawBuilder<number> {
  return sql`${firstBookableMinute(now)}::int`;
}

/** The latest that a match's next free slot may be. */
export function lastMinute({ availableThisWeek, now }: Search): number {
  return availableThisWeek ? Math.floor((now.getTime() + 7 * DAY) / MINUTE) : NEVER;
}

/** The part of the map that the search keeps to. An edge that it leaves out cuts nothing off. */
export function boxOf(search: Search): Box {
  const whole = boxAround(search, search.radiusKm * 1.01);
  const { west = whole.west, south = whole.south, east = whole.east, north = whole.north } = search;
  return { west, south, east, north };
}

/** Every filter, on a listing. All are exact but "available this week", which `nextFreeMinute` has to settle. */
export function mayMatch(search: Search): RawBuilder<boolean> {
  const { trade, minRating, now } = search;
  const chord = chordOfRadius(search.radiusKm);
  const words = search.q && wantedWords(search.q, search.language);
  const hasBox = (search.west ?? search.south ?? search.east ?? search.north) !== undefined;
  const conditions = [
    sql`place <@ cube_enlarge(${pointInSpace(search)}::cube, ${chord}, 3)`,
    trade && sql`trade_bits & ${tradeBits([trade])} <> 0`,
    minRating !== undefined && sql`rating_count > 0 and rating_avg >= ${minRating}`,
    search.checkedOnly && sql`checked_until > ${now}`,
    hasBox && inside(boxOf(search)),
    sql`${chordTo(search)} <= least(reach, ${chord})`,
    words && sql`words @@ ${words}::tsquery`,
    search.availableThisWeek && sql`${startBound(firstMinute(search), now)} <= ${lastMinute(search)}`,
    sql`not ${blockedBetween(search.callerId, sql.ref('tradesperson_id'))}`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

function inside({ west, south, east, north }: Box): RawBuilder<boolean> {
  const laps = [0, -360, 360].map((lap) => sql`lon >= ${west + lap} and lon < ${east + lap}`);
  return sql`lat >= ${south} and lat < ${north} and (${sql.join(laps, sql` or `)})`;
}

/** The exact next free slot for a job at the search point, from the diary itself. */
export function nextFreeMinute(search: Search, diary: StoredDiary | null, durationMinutes: number): number {
  const job = { now: search.now.getTime(), durationMinutes, position: search };
  const [start] = diary ? freeStarts(toDiary(diary), job, { limit: 1 }) : [];
  return start === undefined ? NEVER : start / MINUTE;
}
