import type { SearchSort } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import { storedDiary, type StoredDiary } from '../availability/read-diary';
import { NEVER } from './listed-starts';
import { asked, CHORD, mayMatch, NEXT_START_BOUND, type Search } from './matching';
import { rings } from './rings';
import { startBound, surelyFreeBefore } from './start-bounds';
import type { SortKey } from './sort-key';

export interface Candidate extends Position {
  rank: number;
  subrank: number;
  chord: number;
  id: string;
  displayName: string;
  photoId: string | null;
  trades: Trade[];
  ratingAvg: number;
  ratingCount: number;
  checked: boolean;
  timezone: string;
  shortestServiceId: string;
  shortestMinutes: number;
  /** The next free minute, unless the listing cannot vouch for it: then the diary comes along. */
  bound: number;
  diary: StoredDiary | null;
}

export interface Stretch {
  sort: SearchSort;
  /** Where the page begins. */
  cursor: SortKey | undefined;
  /** The last candidate already read for this page, or else the cursor. */
  after: SortKey | undefined;
  count: number;
}

// Nearest first needs only the middle of a dense town: rings are read in turn, until the page is full.
const RING_WIDTHS_KM = [0.4, 1, 2.5, 6];
// In the same way, best first tries the top ratings, which the index picks out faster than it hands rows over.
const TOP_TIER_STARS = 0.1;
// Earliest first has to look at everyone, but the neighbours set a bar that spares measuring and sorting most of them.
const NEIGHBOURS_KM = 1.5;
// Keeps PostgreSQL from copying a subquery's expressions into each place that uses them.
const RANK_EACH_ROW_ONCE = 'offset 0';

/** The next listings that may match, in order. Under "earliest", their rank is a lower bound. */
export async function readCandidates(db: Db, search: Search, stretch: Stretch): Promise<Candidate[]> {
  const { sort, cursor, after, count } = stretch;
  const cuts = sort === 'distance' ? RING_WIDTHS_KM.map((km) => km + (after?.[2] ?? 0)) : [];
  const { rows } = await sql<Candidate>`
    select rank, subrank, chord, id, display_name, photo_id, lat, lon, trades, rating_avg, rating_count,
      checked_until > ${search.now} as checked, timezone, shortest_service_id, shortest_minutes, bound,
      case when ${sql.raw(`bound < ${NEVER} and not ${surelyFreeBefore('bound + 1')}`)}
        then ${storedDiary(sql.ref('users.id'), search.now)} end as diary
    from ${asked(search, Math.floor(cursor?.[0] ?? 0))}, lateral (
      select best.* from ${rings(search, cuts)}, ${tiers(stretch)},
        lateral (${bestOfRing(search, stretch, contends(search, stretch))}) best
      limit ${count}
    ) picked
    join listings using (tradesperson_id)
    join users on id = tradesperson_id,
      lateral (select ${sql.raw(NEXT_START_BOUND)} as bound) next
    order by rank, subrank, chord, id`.execute(db);
  return rows;
}

function tiers({ sort, after }: Stretch): RawBuilder<unknown> {
  if (sort !== 'rating') return sql`(select) tier`;
  const cut = (after ? -after[0] : 5) - TOP_TIER_STARS;
  return sql`(values (${cut}::float8, 'infinity'), ('-infinity', ${cut}::float8)) as tier (at_least, under)`;
}

/** A quick test that leaves out those of an earlier ring, or those whom enough neighbours beat. */
function contends(search: Search, stretch: Stretch): RawBuilder<boolean> {
  if (stretch.sort === 'distance') return sql`${sql.raw(CHORD)} > ring.beyond`;
  if (stretch.sort === 'rating') return sql`true`;
  const neighbourhood = rings({ ...search, radiusKm: Math.min(search.radiusKm, NEIGHBOURS_KM) });
  return sql`(${rankOf(stretch)}, ${sql.raw(CHORD)}) <= (
    select coalesce(min(rank), ${sql.lit(NEVER)}), coalesce(min(chord), 'infinity') from (
      select rank, chord from ${neighbourhood}, lateral (${bestOfRing(search, stretch)}) best
      order by rank, chord offset ${stretch.count - 1}) last_of_them)`;
}

function bestOfRing(search: Search, stretch: Stretch, only?: RawBuilder<boolean>): RawBuilder<unknown> {
  const { sort, cursor, after, count } = stretch;
  // Most are free this week, so testing every listing for that only pays once a first stretch has fallen short.
  const matches = mayMatch(
    { ...search, availableThisWeek: search.availableThisWeek && after !== cursor },
    sort,
    only,
  );
  const inTier = sort === 'rating' ? sql`rating_avg >= tier.at_least and rating_avg < tier.under` : sql`true`;
  const subrank = sort === 'rating' ? sql`-rating_count` : sql`0`;
  const unread = after
    ? sql`rank <= asked.last_minute and (rank::float8, subrank, chord, tradesperson_id) > (${sql.join(after)})`
    : sql`true`;
  return sql`
    select * from (
      select ${rankOf(stretch)} as rank, ${subrank} as subrank, ${sql.raw(CHORD)} as chord, tradesperson_id
      from listings where ${inTier} and ${matches} ${sql.raw(after ? RANK_EACH_ROW_ONCE : '')}
    ) ranked
    where ${unread}
    order by rank, subrank, chord, tradesperson_id limit ${count}`;
}

function rankOf({ sort, cursor, after }: Stretch): RawBuilder<number | null> {
  if (sort === 'distance') return sql`0`;
  if (sort === 'rating') return sql`-rating_avg`;
  if (!cursor) return sql.raw(NEXT_START_BOUND);

  // Whoever is still to be shown is not free before the cursor's minute, nor at it if they would win that tie.
  const from = (minute: string): RawBuilder<number | null> => {
    const bound = startBound(`greatest(asked.first_minute, ${minute})`);
    // Weeding out those of earlier pages only pays when they crowded the first stretch.
    return sql.raw(after === cursor ? bound : `case when not ${surelyFreeBefore(minute)} then ${bound} end`);
  };
  return sql`case when (${sql.raw(CHORD)}, tradesperson_id) > (${cursor[2]}, ${cursor[3]})
    then ${from('asked.cursor_minute')} else ${from('asked.cursor_minute + 1')} end`;
}
