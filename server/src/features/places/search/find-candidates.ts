import type { Position } from '@tradesman/contract/rules/distance';
import { sql } from 'kysely';
import type { Db, Tables } from '../../../db/schema';
import { kmFrom } from '../nearest';
import { CELL_SIZES, cellTerm, POPULATION_TIERS, populationTerm } from '../text/terms';
import { anyOf, wordProbe } from './probes';
import { WEIGHTS, type QueryWord } from './read-query';

export interface House extends Position {
  label: string;
}

export interface Candidate extends Position, Readonly<Tables['places']> {
  /** How likely it is to be meant, whatever was typed: more for large places and near ones. */
  prominence: number;
  /** Those of its houses whose number was typed. */
  houses: House[] | null;
}

const FEW = sql.lit(60);
const SHORTLIST_MARGIN = 12;

/** For each size of cell, the four that lie closest around the position. */
function ringsAround({ lat, lon }: Position): string[] {
  return CELL_SIZES.map((size) => {
    const shifts = [-size / 2, size / 2];
    return anyOf(
      shifts.flatMap((north) => shifts.map((east) => cellTerm({ lat: lat + north, lon: lon + east }, size))),
    );
  });
}

export interface Search {
  query: QueryWord[];
  near: Position | undefined;
  limit: number;
}

/**
 * A shortlist of the places that fit any probe. A probe that fits many is tried again in narrower scopes: with the
 * minor words too, around the position, and among large towns. Each list of scopes widens only until it has enough.
 */
export async function findCandidates(
  db: Db,
  { query, near, limit }: Search,
  probes: string[],
): Promise<Candidate[]> {
  if (probes.length === 0) return [];
  const numbers = query.filter(({ role, text }) => role === 'number' && text.length < 10);
  const minorWords = query.filter(({ role }) => role === 'number' || role === 'suffix').toReversed();
  const within = (scopes: string[]): unknown => sql`(
    select scoped.* from unnest(${scopes}::tsquery[]) as scope,
      lateral (select * from places where terms @@ (probe && scope) offset 0) as scoped
    where (select count(*) from anywhere) = ${FEW} limit ${FEW})`;
  const remoteness = near ? sql`0.2 * log(1 + least(${kmFrom(near)}, 1000))` : sql`0`;

  const { rows } = await sql<Candidate>`
    select kind, name, city, postcode, county, state, state_code, country_code, population, other_names, prominence,
      position[1] as lat, position[0] as lon,
      (select json_agg(json_build_object('label', label, 'lat', position[1], 'lon', position[0])) from houses
       where kind = 'street' and street_id = id and number = any(${numbers.map(({ text }) => text)}::integer[])) as houses
    from (
      select * from (
        select distinct on (id) found.*, 0.1 * log(population + 10) - ${remoteness} as prominence
        from unnest(${[...new Set(probes)]}::tsquery[]) as probe, lateral (
          with anywhere as materialized (select * from (select * from places where terms @@ probe offset 0) as fitting limit ${FEW})
          select * from anywhere
          union all ${within(minorWords.map((word) => wordProbe({ ...word, isOpen: false })))}
          union all ${within(near ? ringsAround(near) : [])}
          union all ${within(POPULATION_TIERS.map(populationTerm))}
        ) as found
      ) as found
      order by prominence - 0.15 * word_count + (
        select coalesce(sum(weight), 0)
        from unnest(${query.map(wordProbe)}::tsquery[], ${query.map(({ role }) => WEIGHTS[role])}::float8[]) as typed (word, weight)
        where terms @@ word
      ) desc, id
      limit ${limit + SHORTLIST_MARGIN * Math.min(probes.length, 3)}
    ) as shortlist`.execute(db);
  return rows;
}
