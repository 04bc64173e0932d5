import type { MapCells } from '@tradesman/contract/api/search';
import { cellDegreesFor } from '@tradesman/contract/rules/map-grid';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { storedDiary, type StoredDiary } from '../diary/read-diary';
import type { Services } from './choose-service';
import {
  asked,
  lastMinute,
  mayMatch,
  MOST_DIARIES_A_QUERY,
  nextFreeMinute,
  servicesToChooseFrom,
  type Search,
} from './matching';
import { boxOf, rings } from './rings';
import { surelyFreeBefore } from './start-bounds';

export async function mapTradespeople(db: Db, search: Search): Promise<MapCells> {
  const cellDegrees = cellDegreesFor(boxOf(search));
  const leftOut = search.availableThisWeek ? await notFreeAfterAll(db, search) : [];
  const isKept =
    leftOut.length > 0 ? sql`tradesperson_id not in (select unnest(${leftOut}::uuid[]))` : sql`true`;
  const { rows } = await sql<MapCells['cells'][number]>`
    select cells.* from ${asked(search)}, ${rings(search)}, lateral (
      select sum(lat) / count(*) as lat, sum(lon) / count(*) as lon, count(*),
        min(lat) = max(lat) and min(lon) = max(lon) as same_place
      from listings where ${mayMatch(search)} and ${isKept}
      group by (floor(lat / ${cellDegrees})::bigint << 32) + floor(lon / ${cellDegrees})::bigint
    ) cells`.execute(db);
  return { cellDegrees, cells: rows };
}

/** Those who may be free this week by their listing, but are not by their diary. */
async function notFreeAfterAll(db: Db, search: Search): Promise<string[]> {
  const last = lastMinute(search);
  const { rows: doubtful } = await sql<{ id: string }>`
    select tradesperson_id as id from ${asked(search)}, ${rings(search)}, lateral (
      select tradesperson_id from listings
      where ${mayMatch(search)} and not ${surelyFreeBefore('asked.last_minute + 1', search)} offset 0
    ) doubtful`.execute(db);

  const notFree: string[] = [];
  // After weeks without the minute job every diary has to be read, and one query for them all would time out.
  while (doubtful.length > 0) {
    const ids = doubtful.splice(0, MOST_DIARIES_A_QUERY).map(({ id }) => id);
    const { rows } = await sql<{ id: string; services: Services; diary: StoredDiary | null }>`
      select tradesperson_id as id, ${servicesToChooseFrom(search)} as services,
        ${storedDiary(sql.ref('listings.tradesperson_id'), search.now)} as diary
      from listings where tradesperson_id = any(${ids})`.execute(db);
    for (const { id, diary, services } of rows)
      if (nextFreeMinute(search, diary, search.chooseService(services)) > last) notFree.push(id);
  }
  return notFree;
}
