import type { Position } from '@tradesman/contract/rules/distance';
import { sql } from 'kysely';
import type { Db, Tables } from '../../../db/schema';
import { kmFrom } from '../nearest';

import { hidden } from './hidden';
import { isBroad } from './probes';
import { mayNameTown, type QueryWord } from './read-query';
import { scoredTests, withStoredPrefixes } from './readings';
import type { Respellings } from './respell';
import { scopesOf } from './scopes';

export interface Search {
  query: QueryWord[];
  near: Position | undefined;
  limit: number;
  respellings?: Respellings;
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
const SHORTLIST_MARGIN = 8;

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
  const { query, near, limit, respellings } = search;
  const unscoped = hidden(near && isBroad(query) ? 0 : ENOUGH, 'integer');
  const passes = sql`terms @@ probe and terms @@ all(${hidden(filters, 'tsquery[]')})`;
  const remoteness = near ? sql`0.2 * log(1 + least(${kmFrom(near)}, 1000))` : sql`0`;
  const numbers = query
    .filter(({ role, text }) => role === 'number' && text.length < 10)
    .map(({ text }) => text);
  const isTypedHouse = sql`kind = 'street' and street_id = id and number = any(${hidden(numbers, 'integer[]')})`;
  const wantsTowns = respellings !== undefined || mayNameTown(query);
  const tests = scoredTests(query, respellings);

  const { rows } = await sql<Candidate>`
    with found as (
      select turn, fitting.*, 0.1 * log(population + 10) - ${remoteness}
        - case kind when 'street' then 0.35 when 'postcode' then 0.25 else 0 end::float8 as prominence
      from unnest(${hidden(probes, 'tsquery[]')}, ${hidden(probes.map(withStoredPrefixes), 'tsquery[]')})
        with ordinality as probes (probe, quick_probe, turn),
      lateral (
        with anywhere as materialized (select * from places where ${passes} limit ${unscoped})
        select distinct on (id) * from (
          select * from anywhere
          union all
          select scoped.* from unnest(${hidden(scopesOf(query, near, wantsTowns).map(String), 'text[]')}) as scopes, lateral (
            select within.* from string_to_table(scopes, ',') as scope,
              lateral (select * from places where terms @@ (quick_probe && scope::tsquery) offset 0) as within
            where ${passes} limit ${sql.lit(ENOUGH)}
          ) as scoped
          where (select count(*) from anywhere) = ${unscoped}
        ) as either
      ) as fitting
      where kind = 'street' or ${hidden(wantsTowns, 'boolean')}
    ), ranked as (
      select *, row_number() over (
        partition by turn, kind = 'street'
        order by prominence - 0.15 * word_count + coalesce((select 0.6 from houses where ${isTypedHouse} limit 1), 0) + (
          select coalesce(sum(worth), 0)
          from unnest(${hidden(
            tests.map(({ test }) => test),
            'tsquery[]',
          )}, ${hidden(
            tests.map(({ worth }) => worth),
            'float8[]',
          )}) as tests (test, worth)
          where terms @@ test
        ) desc, id
      ) from found
    )
    select id::text, kind, name, city, postcode, county, state, state_code, country_code, population, other_names,
      prominence, position[1] as lat, position[0] as lon,
      (select json_agg(json_build_object('label', label, 'lat', position[1], 'lon', position[0]))
       from houses where ${isTypedHouse}) as houses
    from ranked where row_number <= ${hidden(limit + Math.floor(SHORTLIST_MARGIN / probes.length), 'integer')}`.execute(
    db,
  );
  return rows;
}
