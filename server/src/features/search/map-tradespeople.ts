import type { MapCells } from '@tradesman/contract/api/search';
import { cellDegreesFor } from '@tradesman/contract/rules/map-grid';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { storedDiary, type StoredDiary } from '../availability/read-diary';
import { asked, lastMinute, mayMatch, nextFreeMinute, type Search } from './matching';
import { boxOf, rings } from './rings';
import { surelyFreeBefore } from './start-bounds';

export async function mapTradespeople(db: Db, search: Search): Promise<MapCells> {
  const cellDegrees = cellDegreesFor(boxOf(search));
  const leftOut = search.availableThisWeek ? await notFreeAfterAll(db, search) : [];
  const { rows } = await sql<MapCells['cells'][number]>`
    select sum(lat) / count(*) as lat, sum(lon) / count(*) as lon, count(*),
      min(lat) = max(lat) and min(lon) = max(lon) as same_place
    from ${asked(search)}, ${rings(search)}, lateral (
      select lat, lon from listings
      where ${mayMatch(search)} and tradesperson_id not in (select unnest(${leftOut}::uuid[])) offset 0) matches
    group by (floor(lat / ${cellDegrees})::bigint << 32) + floor(lon / ${cellDegrees})::bigint`.execute(db);
  return { cellDegrees, cells: rows };
}

/** Those whose listing lets them through "available this week", and whose diary does not. */
async function notFreeAfterAll(db: Db, search: Search): Promise<string[]> {
  const last = lastMinute(search);
  const { rows } = await sql<{ id: string; shortestMinutes: number; diary: StoredDiary | null }>`
    select tradesperson_id as id,
      (select shortest_minutes from listings where tradesperson_id = doubtful.tradesperson_id),
      ${storedDiary(sql.ref('doubtful.tradesperson_id'), search.now)} as diary
    from ${asked(search)}, ${rings(search)}, lateral (
      select tradesperson_id from listings
      where ${mayMatch(search)} and not ${sql.raw(surelyFreeBefore('asked.last_minute + 1'))} offset 0
    ) doubtful`.execute(db);
  return rows
    .filter(({ diary, shortestMinutes }) => nextFreeMinute(search, diary, shortestMinutes) > last)
    .map(({ id }) => id);
}
