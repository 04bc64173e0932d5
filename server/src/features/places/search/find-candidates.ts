import type { Position } from '@tradesman/contract/rules/distance';
import { sql } from 'kysely';
import type { Db, Tables } from '../../../db/schema';
import { kmFrom } from '../nearest';
import { cellTerm, POPULATION_TIERS, populationTerm, STREET_CELLS, TOWN_CELLS } from '../text/terms';
import { hidden } from './hidden';
import { anyOf, isBroad, wholeWordsProbe, wordTest } from './probes';
import { WEIGHTS, type QueryWord } from './read-query';

export interface Search {
  query: QueryWord[];
  near: Position | undefined;
  limit: number;
}

export interface House extends Position {
  label: string;
}

export interface Candidate extends Position, Readonly<Tables['places']> {
  id: string;
  /** How likely it is to be meant, whatever was typed, in words of the query: more for large and near places. */
  prominence: number;
  /** Those of its houses whose number was typed. */
  houses: House[] | null;
}

const ENOUGH = 60;
const SHORTLIST_MARGIN = 10;

/** For each size of cell, the four that lie closest around the position. */
function ringsAround({ lat, lon }: Position, sizes: number[]): string[] {
  return sizes.map((size) => {
    const shifts = [-size / 2, size / 2];
    return anyOf(
      shifts.flatMap((north) => shifts.map((east) => cellTerm({ lat: lat + north, lon: lon + east }, size))),
    );
  });
}

/** Where to look again when a probe fits too many places. Each list is followed only until it has given enough. */
function scopesOf({ query, near }: Search): string[][] {
  const tiers = (isTown: boolean): string[] => POPULATION_TIERS.map((tier) => populationTerm(tier, isTown));
  // A number after the first word may be a postcode or part of a name.
  const numbers = query
    .filter(({ role }, index) => role === 'number' && (index > 0 || query.length === 2))
    .toReversed();
  const byNumber = numbers.map((word) => wordTest({ ...word, isOpen: false }));
  if (!near) return [byNumber, tiers(false), tiers(true)];
  const farAway = [...tiers(true).slice(0, 2), ...(isBroad(query) ? [wholeWordsProbe(query)] : [])];
  return [byNumber, ringsAround(near, STREET_CELLS), ringsAround(near, TOWN_CELLS), [anyOf(farAway)]];
}

/** A shortlist of the places that fit any probe, by a rough score. */
export async function findCandidates(db: Db, search: Search, probes: string[]): Promise<Candidate[]> {
  if (probes.length === 0) return [];
  const { query, near, limit } = search;
  const houseNumbers = query
    .filter(({ role, text }) => role === 'number' && text.length < 10)
    .map(({ text }) => text);
  const isTypedHouse = sql`kind = 'street' and street_id = id and number = any(${hidden(houseNumbers, 'integer[]')})`;
  const unscoped = hidden(near && isBroad(query) ? 0 : ENOUGH, 'integer');
  const remoteness = near ? sql`0.2 * log(1 + least(${kmFrom(near)}, 1000))` : sql`0`;

  const { rows } = await sql<Candidate>`
    with found as (
      select distinct on (id) fitting.*, 0.1 * log(population + 10) - ${remoteness}
        - case kind when 'street' then 0.35 when 'postcode' then 0.25 else 0 end::float8 as prominence
      from unnest(${hidden([...new Set(probes)], 'tsquery[]')}) as probe, lateral (
        with anywhere as materialized (select * from places where terms @@ probe limit ${unscoped})
        select * from anywhere
        union all
        select scoped.* from unnest(${hidden(scopesOf(search).map(String), 'text[]')}) as scopes, lateral (
          select within.* from string_to_table(scopes, ',') as scope,
            lateral (select * from places where terms @@ (probe && scope::tsquery) offset 0) as within
          limit ${sql.lit(ENOUGH)}
        ) as scoped
        where (select count(*) from anywhere) = ${unscoped}
      ) as fitting
    ), shortlist as (
      select * from found
      order by prominence - 0.15 * word_count + coalesce((select 0.6 from houses where ${isTypedHouse} limit 1), 0) + (
        select coalesce(sum(weight), 0)
        from unnest(${hidden(query.map(wordTest), 'tsquery[]')}, ${hidden(
          query.map(({ role }) => WEIGHTS[role]),
          'float8[]',
        )})
          as typed (word, weight)
        where terms @@ word
      ) desc, id
      limit ${hidden(limit + SHORTLIST_MARGIN * Math.min(probes.length, 3), 'integer')}
    )
    select id::text, kind, name, city, postcode, county, state, state_code, country_code, population, other_names,
      prominence, position[1] as lat, position[0] as lon,
      (select json_agg(json_build_object('label', label, 'lat', position[1], 'lon', position[0]))
       from houses where ${isTypedHouse}) as houses
    from shortlist`.execute(db);
  return rows;
}
