import type { SearchSort } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import { storedDiary, type StoredDiary } from '../availability/read-diary';
import { NEVER, startBound, surelyFreeBetween } from './listed-starts';
import { chordTo, firstMinute, mayMatch, type Search } from './matching';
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

/** The next `count` or more listings that may match, in order. Under "earliest", their rank is a lower bound. */
export async function readCandidates(db: Db, search: Search, stretch: Stretch): Promise<Candidate[]> {
  const { now } = search;
  const { after, count } = stretch;
  const { rank, subrank, order, stillToCome } = ranking(search, stretch);
  const first = firstMinute(search);
  const isAfter = after
    ? sql`(${rank}, ${subrank}, ${chordTo(search)}, tradesperson_id) > (${after[0]}::float8, ${after[1]}, ${after[2]}, ${after[3]})`
    : sql`true`;
  const { rows } = await sql<Candidate>`
    select rank, subrank, chord, id, display_name, photo_id, lat, lon, trades, rating_avg, rating_count,
      checked_until > ${now} as checked, timezone, shortest_service_id, shortest_minutes, bound,
      case when bound < ${sql.lit(NEVER)} and not ${surelyFreeBetween(first, sql`bound`)}
        then ${storedDiary(sql.ref('users.id'), now)} end as diary
    from (
      select ${rank} as rank, ${subrank} as subrank, ${chordTo(search)} as chord, tradesperson_id
      from listings
      where ${mayMatch(search)} and ${stillToCome} and ${isAfter}
      order by ${order} fetch first (${count}::int) rows with ties
    ) picked
    join listings using (tradesperson_id)
    join users on id = tradesperson_id,
      lateral (select ${startBound(first, now)} as bound) next
    order by rank, subrank, chord, id`.execute(db);
  return rows;
}

type Ranking = Record<'rank' | 'subrank' | 'order' | 'stillToCome', RawBuilder<unknown>>;

function ranking(search: Search, { sort, cursor }: Stretch): Ranking {
  const plain = { rank: sql`0`, subrank: sql`0`, order: sql`chord`, stillToCome: sql`true` };
  if (sort === 'distance') return plain;
  const order = sql`rank, subrank, chord, tradesperson_id`;
  if (sort === 'rating') return { ...plain, order, rank: sql`-rating_avg`, subrank: sql`-rating_count` };

  const first = firstMinute(search);
  if (!cursor) return { ...plain, order, rank: startBound(first, search.now) };
  // Whoever has not been shown yet is not free before this minute.
  const [minute, , chord, id] = cursor;
  const resumed = sql<number>`greatest(${first},
    ${Math.floor(minute)}::int + ((${chordTo(search)}, tradesperson_id) <= (${chord}, ${id}))::int)`;
  return {
    ...plain,
    order,
    rank: startBound(resumed, search.now),
    stillToCome: sql`${resumed} <= ${sql.lit(NEVER)} and not ${surelyFreeBetween(first, sql`${resumed} - 1`)}`,
  };
}
