import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Position } from '@tradesman/contract/rules/distance';
import { sql, type RawBuilder } from 'kysely';
import { NARROW_ENDING } from './text/postcodes';

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

const HOUSE_REACH_KM = 0.15;

/** The distance to a row's `position`, as if the Earth were flat: exact enough to tell what is nearer. */
export function kmFrom({ lat, lon }: Position): RawBuilder<number> {
  const narrowing = Math.cos(lat * RADIANS_PER_DEGREE);
  return sql`(${sql.lit(KM_PER_DEGREE)} * (point(0, 0) <->
    point((180 - abs(180 - abs(position[0] - ${lon}))) * ${narrowing}, position[1] - ${lat})))`;
}

// The index orders by degrees, which are shorter from east to west, so its first few rows are sorted again by km.
function nearest(rows: RawBuilder<unknown>, to: Position): RawBuilder<unknown> {
  return sql`(
    select *, ${kmFrom(to)} as km
    from (${rows} order by position <-> point(${to.lon}, ${to.lat}) limit 6) as few
    order by km limit 1)`;
}

/** A subquery of at most one row. */
export function nearestTown(to: Position): RawBuilder<unknown> {
  return nearest(sql`select * from places where kind = 'town'`, to);
}

/** A subquery of one house with its street's details, or of none when no house is close. */
export function nearestHouse(to: Position): RawBuilder<unknown> {
  // Without the box, the index would search far and wide where we hold no streets.
  const reach = HOUSE_REACH_KM / KM_PER_DEGREE / Math.cos(to.lat * RADIANS_PER_DEGREE);
  const around = sql`box(point(${to.lon - reach}, ${to.lat - reach}), point(${to.lon + reach}, ${to.lat + reach}))`;
  return sql`(
    select label, house.position, kind, name, city, postcode, county, state, country_code, population
    from ${nearest(sql`select * from houses where position <@ ${around}`, to)} as house join places on places.id = house.street_id
    where km < ${sql.lit(HOUSE_REACH_KM)})`;
}

/** "75004 Paris" where we hold streets, or else the nearest town. It never gives a street away. */
export function areaOf(position: Position): RawBuilder<string | null> {
  return sql`coalesce(
    (select concat_ws(' ', regexp_replace(postcode, ${sql.lit(NARROW_ENDING.source)}, ''),
       case when city = upper(city) then initcap(city) else city end)
     from ${nearestHouse(position)} as house),
    (select city from ${nearestTown(position)} as town))`;
}
