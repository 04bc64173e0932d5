import { countryName } from '../text/countries';
import { roleOf } from '../text/vocabulary';
import { wordsOf } from '../text/words';
import type { Candidate, House } from './find-candidates';
import { matchWords, type PlaceWord } from './match-words';
import type { QueryWord } from './read-query';

/** How one place, under one of its names, accounts for the words of a query. */
export interface Explanation {
  place: Candidate;
  isOtherName: boolean;
  words: PlaceWord[];
  name: PlaceWord[];
  /** For each word of the query, from 0 to 1. */
  likenesses: number[];
  house: House | undefined;
}

const SPELLED_SUFFIX = /^(bis|ter|quater)$/;

/** The house whose whole number is among the words left over, which it then accounts for. */
function claimHouse(query: QueryWord[], likenesses: number[], houses: House[]): House | undefined {
  const longestFirst = houses
    .map((house) => ({ house, parts: wordsOf(house.label) }))
    .sort((a, b) => b.parts.length - a.parts.length);
  for (let at = 0; at < query.length; at++) {
    const fitting = longestFirst.filter(({ parts }) =>
      parts.every((part, more) => !likenesses[at + more] && query[at + more]?.synonyms.includes(part)),
    );
    const found = fitting.find(({ parts }) => parts[1] === query[at + 1]?.text) ?? fitting[0];
    if (!found || query[at]?.role !== 'number') continue;
    const end = at + found.parts.length;
    const next = likenesses[end] ? undefined : query[end];
    // 8 ter is another door than 8.
    if (next?.role === 'suffix' && (next.text.length === 1 || SPELLED_SUFFIX.test(next.text)))
      return undefined;
    likenesses.fill(1, at, end);
    return found.house;
  }
  return undefined;
}

function surroundingsOf({
  kind,
  postcode,
  city,
  stateCode,
  state,
  county,
  countryCode,
}: Candidate): PlaceWord[] {
  const region = [stateCode, state, county, countryCode && countryName(countryCode, 'en')].join(' ');
  return [
    ...wordsOf(kind === 'street' ? city : '').map((text) => ({ text, part: 'city' as const })),
    ...wordsOf(postcode ?? '').map((text) => ({ text, part: 'postcode' as const })),
    ...wordsOf(region)
      .filter((text) => text === stateCode?.toLowerCase() || roleOf(text) !== 'link')
      .map((text) => ({ text, part: 'region' as const })),
  ];
}

/** One explanation for the place's own name, and one for each of its other names that the query may hold. */
export function explain(query: QueryWord[], place: Candidate): Explanation[] {
  const beginnings = new Set(query.flatMap(({ synonyms }) => synonyms.map((text) => text.slice(0, 2))));
  const otherNames = place.otherNames.split(',').filter((name) => beginnings.has(name.slice(0, 2)));
  const surroundings = surroundingsOf(place);

  return [wordsOf(place.name), ...otherNames.map((name) => name.split(' '))].map((texts, index) => {
    const name = texts.map((text): PlaceWord => ({ text, part: 'name' }));
    const words = [...name, ...surroundings.map((word) => ({ ...word }))];
    const likenesses = matchWords(query, words);
    query.forEach(({ countryCode }, at) => {
      if (countryCode === place.countryCode) likenesses[at] = 1;
    });
    const house = place.houses ? claimHouse(query, likenesses, place.houses) : undefined;
    return { place, isOtherName: index > 0, words, name, likenesses, house };
  });
}
