import type { Position } from '@tradesman/contract/rules/distance';
import { sql, type RawBuilder } from 'kysely';
import { nearestHouse, nearestTown } from './nearest';

// The end of a British, Canadian, Dutch, Portuguese or ZIP+4 code narrows it to a few doors.
const LAST_PART_OF_POSTCODE = sql.lit('( .*|-[0-9]{3,4}|[0-9][A-Z][A-Z0-9]|(?<=[0-9]{4})[A-Z]{2})$');

/** "75004 Paris" where we hold streets, or else the nearest town. It never gives a street away. */
export function areaOf(position: Position): RawBuilder<string | null> {
  return sql`coalesce(
    (select concat_ws(' ', regexp_replace(postcode, ${LAST_PART_OF_POSTCODE}, ''), city)
     from ${nearestHouse(position)} as house),
    (select city from ${nearestTown(position)} as town))`;
}
