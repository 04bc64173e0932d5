import type { Position } from '@tradesman/contract/rules/distance';
import {
  bareTerm,
  cellTerm,
  POPULATION_TIERS,
  populationTerm,
  STREET_CELLS,
  TOWN_CELLS,
} from '../text/terms';
import { isBroad } from './probes';
import type { QueryWord } from './read-query';
import { anyOf, wordTest } from './readings';

const TOWN_TIERS = POPULATION_TIERS.map((tier) => populationTerm(tier, true));
const STREET_TIERS = POPULATION_TIERS.map((tier) => populationTerm(tier, false));
const CITIES = anyOf(TOWN_TIERS.slice(0, 2));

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
export function scopesOf(query: QueryWord[], near: Position | undefined, wantsTowns: boolean): string[][] {
  // A number may be a postcode, or part of a name.
  const numbers = query.filter(({ role, text }, at) => role === 'number' && (at > 0 || text.length > 3));
  const scopes = [
    numbers
      .slice(-2)
      .toReversed()
      .map((word) => wordTest({ ...word, isOpen: false })),
    near ? ringsAround(near, STREET_CELLS) : STREET_TIERS,
  ];
  // Even a broad query may be a whole name: Grande Rue, or the town of Eu.
  if (isBroad(query))
    scopes.push(
      query.map(({ text, role }) => (query.length === 1 && role === 'key' ? text : bareTerm(text))),
    );

  if (wantsTowns) scopes.push(...(near ? [ringsAround(near, TOWN_CELLS), [CITIES]] : [TOWN_TIERS]));
  return scopes;
}
