import type { Position } from '@tradesman/contract/rules/distance';
import { sql, type RawBuilder } from 'kysely';
import { nearestHouse, nearestTown } from './nearest';
import { NARROW_ENDING } from './text/postcodes';

/** "75004 Paris" where we hold streets, or else the nearest town. It never gives a street away. */
export function areaOf(position: Position): RawBuilder<string | null> {
  return sql`coalesce(
    (select concat_ws(' ', regexp_replace(postcode, ${sql.lit(NARROW_ENDING.source)}, ''), city)
     from ${nearestHouse(position)} as house),
    (select city from ${nearestTown(position)} as town))`;
}
