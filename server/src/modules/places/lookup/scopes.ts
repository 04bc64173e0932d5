import type { Position } from '@tradesman/contract/rules/distance';
import {
  bareTerm,
  cellTerm,
  countryTerm,
  POPULATION_TIERS,
  populationTerm,
  STREET_CELLS,
  TOWN_CELLS,
  withinTerm,
} from '../text/terms';
import { isBroad, soughtWords } from './probes';
import type { QueryWord } from './read-query';
import { allOf, anyOf, wordTest, type ScoredTest } from './readings';

const TOWN_TIERS = POPULATION_TIERS.map((tier) => populationTerm(tier, true));
const STREET_TIERS = POPULATION_TIERS.map((tier) => populationTerm(tier, false));
const CITIES = anyOf(TOWN_TIERS.slice(0, 2));

/** For each size of cell, the four that lie closest around the position. */
function ringsAround({ lat, lon }: Position, sizes: number[], words = ['']): string[] {
  return sizes.map((size) => {
    const shifts = [-size / 2, size / 2];
    const corners = shifts.flatMap((north) => shifts.map((east) => ({ lat: lat + north, lon: lon + east })));
    return anyOf([
      ...new Set(words.flatMap((word) => corners.map((corner) => cellTerm(corner, size, word)))),
    ]);
  });
}

/** Where to look again when a probe fits too many places. Each list is followed only until it has given enough. */
export function scopesOf(query: QueryWord[], near: Position | undefined, wantsTowns: boolean): string[][] {
  // A number may be a postcode, or part of a name.
  const numbers = query.filter(({ role, text }, at) => role === 'number' && (at > 0 || text.length > 3));
  const words = soughtWords(query).flatMap(({ synonyms }) => synonyms);
  const scopes = [
    numbers
      .slice(-2)
      .toReversed()
      .map((word) => wordTest({ ...word, isOpen: false })),
    near && words.length > 0 ? ringsAround(near, STREET_CELLS, words) : STREET_TIERS,
  ];
  // Common words or two letters may be a whole name: Grande Rue, or the town of Eu.
  const bareTerms = query
    .filter(({ role }) => role === 'common')
    .map(({ synonyms }) => anyOf(synonyms.map(bareTerm)));
  if (bareTerms.length > 0) scopes.push([allOf(bareTerms)]);
  else if (query.length === 1 && isBroad(query)) scopes.push(words);

  if (wantsTowns) scopes.push(...(near ? [ringsAround(near, TOWN_CELLS), [CITIES]] : [TOWN_TIERS]));
  return scopes;
}

// What each adds to a score, in which a key word is worth 1.
export const COUNTRY_OF_POSTCODE = 1.2;
/** With this, a namesake abroad comes first only if it is some 600 times as large. */
export const NAMESAKE_IN_OWN_COUNTRY = 0.28;

/** Tests for the device's country, and for the countries that use the typed postcode. */
export function countryTests(query: QueryWord[], country: string | undefined): ScoredTest[] {
  const tests = country ? [{ test: countryTerm(country), worth: NAMESAKE_IN_OWN_COUNTRY }] : [];
  const word = query.find(({ postcode }) => postcode);
  if (!word?.postcode) return tests;
  // A street far from any town has no country, but it has its postcode.
  const test = anyOf([...word.postcode.countries.map(countryTerm), withinTerm(word.text)]);
  return [...tests, { test, worth: COUNTRY_OF_POSTCODE }];
}
