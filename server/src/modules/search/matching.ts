import type { SearchFilters, SearchPage, ShownService } from '@tradesman/contract/api/search';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import type { Box } from '@tradesman/contract/rules/map-grid';
import { TRADES } from '@tradesman/contract/rules/trades';
import { sql, type RawBuilder } from 'kysely';
import { freeStarts } from '../diary/free-starts';
import { toDiary, type StoredDiary } from '../diary/read-diary';
import { keptApartFrom } from '../people/blocks/blocks';
import type { Services } from './choose-service';
import { pointInSpace } from './geometry';
import { firstBookableMinute, NEVER } from './listed-starts';
import { boxOf } from './rings';
import { likePatterns } from './search-words';
import { earliestPossibleStart, FIRST_MINUTE } from './start-bounds';

/** Who asks for what, and when. */
export interface Asking extends SearchFilters {
  callerId: string | undefined;
  now: Date;
}

/** The same, once its text has been read. */
export interface Search extends Asking, Pick<SearchPage, 'understood' | 'readAs'> {
  words: string[];
  /** Those whose name the text is. */
  namedIds: string[];
  chooseService: (services: Services) => ShownService;
  isAskedFor: (service: ShownService) => boolean;
}

export const MOST_DIARIES_A_QUERY = 1000;

export const CHORD = sql<number>`(place <-> asked.point)`;
export const EARLIEST_POSSIBLE_START = earliestPossibleStart(FIRST_MINUTE);

// The index holds `short_words`, which is null for the few listings whose words would not fit in it.
const OWN_WORDS = sql`coalesce(short_words,
  (select words from listings whole where whole.tradesperson_id = listings.tradesperson_id))`;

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

/** Every filter, on the listings of a `ring`. All are exact but "available this week", which may need the diary. */
export function mayMatch(search: Search): RawBuilder<boolean> {
  const hasBox = (search.west ?? search.south ?? search.east ?? search.north) !== undefined;
  const conditions = [
    sql`band = any(array(select generate_series(ring.first_band, ring.last_band)))
      and lon between ring.west and ring.east`,
    hasTradeAndStanding(search),
    search.onCall && sql`on_call_until > ${search.now}`,
    matchesText(search),
    sql`${CHORD} <= least(reach, ring.up_to)`,
    hasBox && inside(boxOf(search)),
    search.availableThisWeek && sql`${EARLIEST_POSSIBLE_START} <= asked.last_minute`,
    isNotBlocked(search),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

// All three or none, to keep the number of prepared statements down.
function hasTradeAndStanding({
  trade,
  minRating,
  checkedOnly,
  now,
}: Search): RawBuilder<boolean> | undefined {
  if (!trade && minRating === undefined && !checkedOnly) return undefined;
  // The rating is rounded as it is shown. Without reviews it is 0, which fails any minimum.
  return sql`
    trades && ${trade ? [trade] : TRADES}
    and floor(rating_avg * 10 + 0.5) / 10 >= ${minRating === undefined ? 0 : Math.max(1, minRating)}
    and checked_until > ${checkedOnly ? now : '-infinity'}`;
}

function matchesText({ understood, words, namedIds, trade }: Search): RawBuilder<boolean> | undefined {
  if (words.length === 0) return undefined;
  if (namedIds.length > 0) return sql`tradesperson_id = any(${namedIds})`;
  // The first test only saves time: it is quicker than the second, and leaves few listings for it.
  const hasEveryWord = sql<boolean>`
    strpos(${OWN_WORDS}, ${` ${words[0]}`}) > 0 and ${OWN_WORDS} like all(${likePatterns(words)})`;
  if (understood.trades.length === 0) return hasEveryWord;
  // A trade that was chosen takes the place of those that were understood.
  return trade ? undefined : sql`(trades && ${understood.trades} or ${hasEveryWord})`;
}

export function isNotBlocked({ callerId }: Asking): RawBuilder<boolean> {
  return callerId ? sql`tradesperson_id <> all(array(${keptApartFrom(callerId)}))` : sql`true`;
}

function inside({ west, south, east, north }: Box): RawBuilder<boolean> {
  const laps = [0, -360, 360].map((lap) => sql`lon >= ${west + lap} and lon < ${east + lap}`);
  return sql`lat >= ${south} and lat < ${north} and (${sql.join(laps, sql` or `)})`;
}

/** The services of a listing that a search may show: all of them, or without text only the shortest. */
export function servicesToChooseFrom({ q }: Search): RawBuilder<Services> {
  return sql`(select json_agg(service) from (
    select id, name, price_from as "priceFrom", currency, duration_minutes as "durationMinutes"
    from services where services.tradesperson_id = listings.tradesperson_id
    order by duration_minutes, seq limit ${sql.lit(q ? null : 1)}) service)`;
}

/** The exact next free slot for a job at the search point, from the diary itself. */
export function nextFreeMinute(
  search: Search,
  diary: StoredDiary | null,
  { durationMinutes }: ShownService,
): number {
  const job = { now: search.now.getTime(), durationMinutes, position: search };
  const [start] = diary ? freeStarts(toDiary(diary), job, { limit: 1 }) : [];
  return start === undefined ? NEVER : start / MINUTE;
}
