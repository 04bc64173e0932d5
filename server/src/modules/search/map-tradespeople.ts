import type { MapCells } from '@tradesman/contract/api/search';
import { haversineKm } from '@tradesman/contract/rules/distance';
import { cellDegreesFor } from '@tradesman/contract/rules/map-grid';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { diaryForSlots, type StoredDiary } from '../diary/read-diary';
import type { Services } from './choose-service';
import { ROUNDING_KM } from './geometry';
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

type Cell = MapCells['cells'][number];

export async function mapTradespeople(db: Db, search: Search): Promise<MapCells> {
  const cellDegrees = cellDegreesFor(boxOf(search));
  const isSure = search.availableThisWeek ? surelyFreeBefore('asked.last_minute + 1', search) : sql`true`;
  // Someone whose diary has to be read gets a row of their own, which joins their cell if they turn out to be free.
  const { rows } = await sql<Cell & { key: string; unsureId: string | null }>`
    select cells.* from ${asked(search)}, ${rings(search)}, lateral (
      select sum(lat) / count(*) as lat, sum(lon) / count(*) as lon, count(*),
        min(lat) = max(lat) and min(lon) = max(lon) as same_place, cell::text as key, unsure_id
      from (
        select lat, lon, case when not ${isSure} then tradesperson_id end as unsure_id,
          (floor(lat / ${cellDegrees})::bigint << 32) + floor(lon / ${cellDegrees})::bigint as cell
        from listings where ${mayMatch(search)}
      ) matches
      group by cell, unsure_id
    ) cells`.execute(db);

  const free = await freeThisWeek(
    db,
    search,
    rows.flatMap(({ unsureId }) => unsureId ?? []),
  );
  const cells = new Map<string, Cell>();
  for (const { key, unsureId, ...part } of rows) {
    const cell = cells.get(key);
    if (!unsureId || free.has(unsureId)) cells.set(key, cell ? joined(cell, part) : part);
  }
  return { cellDegrees, cells: [...cells.values()] };
}

function joined(a: Cell, b: Cell): Cell {
  const count = a.count + b.count;
  return {
    lat: (a.lat * a.count + b.lat * b.count) / count,
    lon: (a.lon * a.count + b.lon * b.count) / count,
    count,
    samePlace: a.samePlace && b.samePlace && haversineKm(a, b) < ROUNDING_KM,
  };
}

async function freeThisWeek(db: Db, search: Search, ids: string[]): Promise<Set<string>> {
  const free = new Set<string>();
  // After weeks without the minute job every diary has to be read, and one query for them all would time out.
  for (let from = 0; from < ids.length; from += MOST_DIARIES_A_QUERY) {
    const { rows } = await sql<{ id: string; services: Services; diary: StoredDiary | null }>`
      select tradesperson_id as id, ${servicesToChooseFrom(search)} as services,
        ${diaryForSlots(sql.ref('listings.tradesperson_id'), search.now)} as diary
      from listings where tradesperson_id = any(${ids.slice(from, from + MOST_DIARIES_A_QUERY)})`.execute(db);
    for (const { id, diary, services } of rows)
      if (nextFreeMinute(search, diary, search.chooseService(services)) <= lastMinute(search)) free.add(id);
  }
  return free;
}
