import type { SearchFilters } from '@tradesman/contract/api/search';
import { boxAround, type Box } from '@tradesman/contract/rules/map-grid';
import { sql, type RawBuilder } from 'kysely';
import { bandOf, chordOfRadius } from './geometry';

const MARGIN_KM = 0.001;

/** The part of the map that the search keeps to. An edge that was not given is that of the search's circle. */
export function boxOf(search: SearchFilters): Box {
  const whole = boxAround(search, search.radiusKm + MARGIN_KM);
  const { west = whole.west, south = whole.south, east = whole.east, north = whole.north } = search;
  return { west, south, east, north };
}

/** The table `ring`: the search's circle, cut at these radii, from the middle outwards, with the index ranges of each. */
export function rings(search: SearchFilters, cutsKm: number[] = []): RawBuilder<unknown> {
  const radii = [...cutsKm.filter((km) => km < search.radiusKm / 2), search.radiusKm];
  const kept = boxOf(search);
  const rows = radii.map((km, index) => {
    const around = boxAround(search, km + MARGIN_KM);
    // A box that crosses the 180th meridian is not one range of longitudes, so it sets no limit on them.
    const narrowing = [around, kept].filter(({ west, east }) => west > -180 && east < 180);
    return {
      beyond: chordOfRadius(radii[index - 1] ?? -1),
      up_to: chordOfRadius(km),
      first_band: bandOf(Math.max(around.south, kept.south)),
      last_band: bandOf(Math.min(around.north, kept.north)),
      west: Math.max(-180, ...narrowing.map(({ west }) => west)),
      east: Math.min(180, ...narrowing.map(({ east }) => east)),
    };
  });
  return sql`json_to_recordset(${JSON.stringify(rows)})
    as ring (beyond float8, up_to float8, first_band int, last_band int, west float8, east float8)`;
}
