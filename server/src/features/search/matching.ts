import type { SearchFilters, SearchSort } from '@tradesman/contract/api/search';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import type { Box } from '@tradesman/contract/rules/map-grid';
import { TRADES } from '@tradesman/contract/rules/trades';
import type { Language } from '@tradesman/contract/text/language';
import { sql, type RawBuilder } from 'kysely';
import { freeStarts } from '../availability/free-starts';
import { toDiary, type StoredDiary } from '../availability/read-diary';
import { pointInSpace } from './geometry';
import { firstBookableMinute, NEVER } from './listed-starts';
import { boxOf } from './rings';
import { wantedWords } from './search-words';
import { startBound } from './start-bounds';
import { tradeBits } from './trade-bits';

/** Who asks for what, and when. */
export interface Search extends SearchFilters {
  callerId: string;
  language: Language;
  now: Date;
}

export const MOST_DIARIES_A_QUERY = 1000;

export const CHORD = '(place <-> asked.point)';
export const NEXT_START_BOUND = startBound('asked.first_minute');

/** The latest that a match's next free slot may be. */
export function lastMinute({ availableThisWeek, now }: Search): number {
  return availableThisWeek ? Math.floor((now.getTime() + 7 * DAY) / MINUTE) : NEVER;
}

/** The one-row table `asked`, with the values that a query needs many times. */
export function asked(search: Search, cursorMinute = 0): RawBuilder<unknown> {
  return sql`(
    select ${pointInSpace(search)}::cube as point, ${cursorMinute}::int as cursor_minute,
      ${firstBookableMinute(search.now)}::int as first_minute, ${lastMinute(search)}::int as last_minute) asked`;
}

/** Every filter, on the listings of a `ring`. All are exact but "available this week", which diaries have to settle. */
export function mayMatch(
  search: Search,
  sort?: SearchSort,
  contends = sql<boolean>`true`,
): RawBuilder<boolean> {
  const { callerId } = search;
  const hasBox = (search.west ?? search.south ?? search.east ?? search.north) !== undefined;
  // "Is true" keeps the tests in our order, with those that drop most rows first. The planner's is cheapest first.
  return sql`
    band = any(array(select generate_series(ring.first_band, ring.last_band)))
    and lon between ring.west and ring.east and ${indexCondition(search, sort)}
    and (
      ${hasTradeAndStanding(search)}
      and ${hasEveryWord(search)}
      and ${contends}
      and ${sql.raw(CHORD)} <= least(reach, ring.up_to)
      and ${hasBox ? inside(boxOf(search)) : sql`true`}
      and ${sql.raw(search.availableThisWeek ? `${NEXT_START_BOUND} <= asked.last_minute` : 'true')}
      and tradesperson_id <> all(array(
        select blocked_id from blocks where blocker_id = ${callerId}
        union all select blocker_id from blocks where blocked_id = ${callerId}))
    ) is true`;
}

/** Always true. It picks the narrowest index that holds what the query reads: see the table's migration. */
function indexCondition({ availableThisWeek, q }: Search, sort?: SearchSort): RawBuilder<boolean> {
  if (availableThisWeek || sort === 'earliest') return sql`listed_from >= 0`;
  return q ? sql`words <> ''` : sql`true`;
}

// All three or none, to keep the number of prepared statements down.
function hasTradeAndStanding({ trade, minRating, checkedOnly, now }: Search): RawBuilder<boolean> {
  if (!trade && minRating === undefined && !checkedOnly) return sql`true`;
  return sql`
    trade_bits & ${tradeBits(trade ? [trade] : TRADES)} <> 0
    and rating_avg >= ${minRating === undefined ? 0 : Math.max(1, minRating)}
    and checked_until > ${checkedOnly ? now : '-infinity'}`;
}

function inside({ west, south, east, north }: Box): RawBuilder<boolean> {
  const laps = [0, -360, 360].map((lap) => sql`lon >= ${west + lap} and lon < ${east + lap}`);
  return sql`lat >= ${south} and lat < ${north} and (${sql.join(laps, sql` or `)})`;
}

function hasEveryWord({ q = '', language }: Search): RawBuilder<boolean> {
  const [rarest, ...others] = wantedWords(q, language);
  if (!rarest) return sql`true`;
  // The first word is tested in line, which is several times faster, and leaves few rows for the others.
  const hasRarest = hasWord(rarest.beginning, tradeBits(rarest.trades));
  if (others.length === 0) return hasRarest;
  return sql`${hasRarest} and not exists (
    select from unnest(
      ${others.map(({ beginning }) => beginning)}::text[], ${others.map(({ trades }) => tradeBits(trades))}::int[]
    ) as other (beginning, bits)
    where not ${hasWord(sql`other.beginning`, sql`other.bits`)})`;
}

function hasWord(beginning: unknown, bits: unknown): RawBuilder<boolean> {
  return sql`(trade_bits & ${bits} <> 0 or 0 < strpos(
    coalesce(short_words, (select words from listings whole where whole.tradesperson_id = listings.tradesperson_id)),
    ${beginning}))`;
}

/** The exact next free slot for a job at the search point, from the diary itself. */
export function nextFreeMinute(search: Search, diary: StoredDiary | null, durationMinutes: number): number {
  const job = { now: search.now.getTime(), durationMinutes, position: search };
  const [start] = diary ? freeStarts(toDiary(diary), job, { limit: 1 }) : [];
  return start === undefined ? NEVER : start / MINUTE;
}
