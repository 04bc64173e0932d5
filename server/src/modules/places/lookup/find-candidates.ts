import type { Position } from '@tradesman/contract/rules/distance';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/schema';
import type { PlaceFacts } from '../import/rows';
import { kmFrom } from '../nearest';
import { firstPartsFor } from '../text/house-numbers';
import { hidden } from './hidden';
import { isBroad } from './probes';
import { mayNameTown, WEIGHTS, type QueryWord } from './read-query';
import { scoredTests, withStoredPrefixes } from './readings';
import type { Respellings } from './respell';
import { countryTests, scopesOf } from './scopes';

export interface Search {
  query: QueryWord[];
  near: Position | undefined;
  /** The device's, as a code. */
  country: string | undefined;
  limit: number;
  respellings?: Respellings;
}

export interface House extends Position {
  label: string;
}

export interface Candidate extends Position, Readonly<PlaceFacts> {
  id: string;
  /** The part of its score that does not depend on what was typed: more for large and near places. */
  prominence: number;
  /** Those of its houses that a typed number may stand for. */
  houses: House[] | null;
}

const ENOUGH = 50;
const MOST_READ_IN_A_SCOPE = 400;
const SHORTLIST_MARGIN = 8;

/** A town ten times as large ranks the same from three times as far. Distance stops counting at 1,000 km. */
function prominenceFrom(near: Position | undefined): RawBuilder<number> {
  const remoteness = near ? sql`0.2 * log(1 + least(${kmFrom(near)}, 1000))` : sql`0`;
  const handicap = sql`case kind when 'street' then 0.35 when 'postcode' then 0.25 else 0::float8 end`;
  return sql`0.1 * log(population + 10) - ${remoteness} - ${handicap}`;
}

/** The places that fit `probe`: all of them if they are few, or else also the most prominent in each scope. */
function fittingPlaces(
  { query, near, country, respellings }: Search,
  filters: string[],
): RawBuilder<unknown> {
  const wantsTowns = respellings !== undefined || mayNameTown(query);
  const scopeLists = scopesOf(query, near, wantsTowns).map((scopes) => scopes.join());
  // A small town in the likely country must not be crowded out by larger namesakes.
  const mayBeTownAlone = wantsTowns && !isBroad(query) && query[0]?.role !== 'number';
  if (respellings || mayBeTownAlone) scopeLists.push(...countryTests(query, country).map(({ test }) => test));
  const unscoped = hidden(near && isBroad(query) ? 0 : ENOUGH, 'integer');
  const fits = sql`(kind = 'street' or ${hidden(wantsTowns, 'boolean')})
    and terms @@ probe and terms @@ all(${hidden(filters, 'tsquery[]')})`;
  const columns = sql`*, ${prominenceFrom(near)} as prominence`;
  return sql`(
    with anywhere as materialized (select ${columns} from places where ${fits} limit ${unscoped})
    select distinct on (id) * from (
      select * from anywhere
      union all
      select scoped.* from unnest(${hidden(scopeLists, 'text[]')}) as scopes, lateral (
        select best.* from string_to_table(scopes, ',') as scope, lateral (
          select ${columns} from (
            select * from places where terms @@ (quick_probe && scope::tsquery)
            limit ${hidden(MOST_READ_IN_A_SCOPE, 'integer')}
          ) as within
          where ${fits} order by prominence desc
        ) as best
        limit ${hidden(isBroad(query) ? ENOUGH : ENOUGH / 2, 'integer')}
      ) as scoped
      where (select count(*) from anywhere) = ${unscoped}
    ) as either)`;
}

/** Each number that was typed, and "37-18" also as 3718. */
function numbersIn(query: QueryWord[]): number[] {
  return query
    .flatMap(({ role, text, joint }, at) => {
      if (role !== 'number') return [];
      const before = query[at - 1];
      return joint === '-' && before?.role === 'number' ? [text, before.text + text] : [text];
    })
    .filter((digits) => digits.length < 10)
    .map(Number);
}

/**
 * For each probe, the best few streets and the best few other places that fit it, by a rough score. They must also
 * fit `filters`, which are too common to be worth looking up.
 */
export async function findCandidates(
  db: Db,
  search: Search,
  probes: string[],
  filters: string[] = [],
): Promise<Candidate[]> {
  if (probes.length === 0) return [];
  const { query, country, limit, respellings } = search;
  const numbers = numbersIn(query);
  const isTypedHouse = sql`kind = 'street' and street_id = id and number = any(${hidden(numbers, 'integer[]')})`;
  const mayStandForIt = sql`kind = 'street' and street_id = id and label like '%-%'
    and number = any(${hidden(numbers.flatMap(firstPartsFor), 'integer[]')})`;
  const scored = [...scoredTests(query, respellings), ...countryTests(query, country)];
  const [tests, worths] = [scored.map(({ test }) => test), scored.map(({ worth }) => worth)];

  const { rows } = await sql<Candidate>`
    with ranked as (
      select fitting.*, row_number() over (
        partition by turn, kind = 'street'
        order by prominence - 0.15 * word_count
          + coalesce((select ${sql.lit(WEIGHTS.number)} from houses where ${isTypedHouse} limit 1), 0)
          + (select coalesce(sum(worth), 0)
             from unnest(${hidden(tests, 'tsquery[]')}, ${hidden(worths, 'float8[]')}) as tests (test, worth)
             where terms @@ test) desc,
          id
      )
      from unnest(${hidden(probes, 'tsquery[]')}, ${hidden(probes.map(withStoredPrefixes), 'tsquery[]')})
        with ordinality as probes (probe, quick_probe, turn),
      lateral ${fittingPlaces(search, filters)} as fitting
    )
    select id::text, kind, name, city, postcode, county, state, state_code, country_code, population, other_names,
      prominence, position[1] as lat, position[0] as lon,
      (select json_agg(json_build_object('label', label, 'lat', position[1], 'lon', position[0]))
       from (select label, position from houses where ${isTypedHouse}
             union all select label, position from houses where ${mayStandForIt}) as either) as houses
    from ranked where row_number <= ${hidden(limit + Math.floor(SHORTLIST_MARGIN / probes.length), 'integer')}`.execute(
    db,
  );
  return rows;
}
