import type { SearchSort } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema';
import { diaryForSlots, type StoredDiary } from '../diary/read-diary';
import { storedOnCall, type StoredOnCall } from '../people/tradespeople/on-call';
import type { Services } from './choose-service';
import { NEVER } from './listed-starts';
import {
  asked,
  CHORD,
  EARLIEST_POSSIBLE_START,
  mayMatch,
  servicesToChooseFrom,
  type Search,
} from './matching';
import { rings } from './rings';
import { earliestPossibleStart, FIRST_MINUTE, surelyFreeBefore } from './start-bounds';

/** Every sort ascends by the same four parts: two of its own, then the distance as a chord, then the id. */
export type SortKey = [rank: number, subrank: number, chord: number, id: string];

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
  services: Services;
  onCall: StoredOnCall | null;
  /** The next free minute, if the listing is sure of it. Otherwise the diary is read with it. */
  sureStart: number | null;
  diary: StoredDiary | null;
}

export interface Batch {
  sort: SearchSort;
  /** Where the page begins. */
  cursor: SortKey | undefined;
  /** The last candidate already read for this page, or else the cursor. */
  after: SortKey | undefined;
  count: number;
}

// Nearest first needs only the middle of a dense town: rings are read in turn, until the page is full.
// One trade has fewer people, and so wider rings.
const RING_RADII_KM = { everyone: [0.5, 1.2, 3, 8], oneTrade: [1.3, 2, 4, 8] };

/** The next listings that may match, in order. Under "earliest", a rank is the earliest that the diary could give. */
export async function readCandidates(db: Db, search: Search, batch: Batch): Promise<Candidate[]> {
  const { sort, cursor, after, count } = batch;
  const radii = RING_RADII_KM[search.trade || search.q ? 'oneTrade' : 'everyone'];
  const cuts = sort === 'distance' ? radii.map((km) => km + (after?.[2] ?? 0)) : [];
  const { rows } = await sql<Candidate>`
    select rank, subrank, chord, id, display_name, photo_id, lat, lon, trades, rating_avg, rating_count,
      checked_until > ${search.now} as checked, timezone, ${servicesToChooseFrom(search)} as services, sure_start,
      case when on_call_until > ${search.now}
        then ${storedOnCall(sql.ref('users.id'), search.callerId, search.now)} end as on_call,
      case when sure_start is null then ${diaryForSlots(sql.ref('users.id'), search.now)} end as diary
    from ${asked(search, Math.floor(cursor?.[0] ?? 0))}, lateral (
      select best.* from ${rings(search, cuts)}, lateral (${bestOfRing(search, batch)}) best limit ${count}
    ) picked
    join listings using (tradesperson_id)
    join users on id = tradesperson_id,
      lateral (select ${EARLIEST_POSSIBLE_START} as start offset 0) possible,
      lateral (select case when start = ${sql.lit(NEVER)} or ${surelyFreeBefore('start + 1', search)}
        then start end as sure_start offset 0) sure
    order by rank, subrank, chord, id`.execute(db);
  return rows;
}

// "Offset 0", here and above, keeps PostgreSQL from working a subquery's columns out again wherever they are used.
function bestOfRing(search: Search, batch: Batch): RawBuilder<unknown> {
  const { sort, after, count } = batch;
  const subrank = sort === 'rating' ? sql`-rating_count` : sql`0`;
  const isUnread = after
    ? sql`rank <= asked.last_minute and (rank::float8, subrank, chord, tradesperson_id) > (${sql.join(after)})`
    : sql`true`;
  return sql`
    select * from (
      select ${rankOf(search, batch)} as rank, ${subrank} as subrank, ${CHORD} as chord, tradesperson_id
      from listings where ${mayMatch(search)} offset 0
    ) ranked
    where chord > ring.beyond and ${isUnread}
    order by rank, subrank, chord, tradesperson_id limit ${count}`;
}

function rankOf(search: Search, { sort, cursor }: Batch): RawBuilder<number | null> {
  if (sort === 'distance') return sql`0`;
  if (sort === 'rating') return sql`-rating_avg`;
  if (!cursor) return EARLIEST_POSSIBLE_START;

  // Earlier pages showed everyone who is free before the cursor's minute, and the nearer of those who are free at it.
  // They get no rank, which leaves them out.
  const unlessFreeBefore = (minute: string): RawBuilder<number | null> => sql`
    case when not ${surelyFreeBefore(minute, search)}
      then ${earliestPossibleStart(`greatest(${FIRST_MINUTE}, ${minute})`)} end`;
  return sql`case when (${CHORD}, tradesperson_id) > (${cursor[2]}, ${cursor[3]})
    then ${unlessFreeBefore('asked.cursor_minute')} else ${unlessFreeBefore('asked.cursor_minute + 1')} end`;
}
