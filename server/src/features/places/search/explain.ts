import { countryName } from '../text/countries';
import { shortNameOf } from '../text/short-name';
import { isKeyWord, roleOf } from '../text/vocabulary';
import { wordsOf } from '../text/words';
import { claimDistrict, claimHouse } from './claim-numbers';
import type { Candidate, House } from './find-candidates';
import { matchWords, type PlaceWord } from './match-words';
import { namesStreet, type QueryWord } from './read-query';

export type NameKind = 'own' | 'short' | 'other';

/** How one place, under one of its names, accounts for the words of a query. */
export interface Explanation {
  place: Candidate;
  nameKind: NameKind;
  /** Those of its name, town, postcode and region. */
  words: PlaceWord[];
  name: PlaceWord[];
  /** For each word of the query, from 0 to 1. */
  likenesses: number[];
  house: House | undefined;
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
  const region = [stateCode, state, county, countryName(countryCode, 'en')].join(' ');
  return [
    ...wordsOf(kind === 'street' ? city : '').map((text) => ({ text, part: 'city' as const })),
    ...wordsOf(postcode ?? '').map((text) => ({ text, part: 'postcode' as const })),
    ...wordsOf(region)
      .filter((text) => text === stateCode?.toLowerCase() || roleOf(text) !== 'link')
      .map((text) => ({ text, part: 'region' as const })),
  ];
}

/** "Rue de Paris, Lyon" is not the Rue de Lyon in Paris, nor "Bath Road, London" the London Road in Bath. */
function releaseTownInStreetName(query: QueryWord[], likenesses: number[], words: PlaceWord[]): void {
  const town = words.find(({ part, match }) => part === 'city' && match);
  if (!town?.match) return;
  const { at } = town.match;
  const keys = words.filter(({ part, text }) => part === 'name' && isKeyWord(text));
  const comesFirst = keys.length > 0 && keys.every(({ match }) => !match || match.at > at);
  if (comesFirst && namesStreet(query, at, at) && query[at - 1]?.role !== 'common') {
    town.match = undefined;
    likenesses[at] = 0;
  }
}

/** The place's own name, its short one, and each of its other names that the query may hold. */
function namesOf(place: Candidate, query: QueryWord[]): { nameKind: NameKind; texts: string[] }[] {
  const beginnings = new Set(query.flatMap(({ synonyms }) => synonyms.map((text) => text.slice(0, 2))));
  const others = place.otherNames.split(',').filter((name) => beginnings.has(name.slice(0, 2)));
  const short = place.kind === 'street' ? undefined : shortNameOf(place.name);
  return [
    { nameKind: 'own', texts: wordsOf(place.name) },
    ...(short ? [{ nameKind: 'short' as const, texts: short }] : []),
    ...others.map((name) => ({ nameKind: 'other' as const, texts: name.split(' ') })),
  ];
}

/** One explanation for each of the place's names. */
export function explain(query: QueryWord[], place: Candidate): Explanation[] {
  const surroundings = surroundingsOf(place);
  return namesOf(place, query).map(({ nameKind, texts }) => {
    const name = texts.map((text): PlaceWord => ({ text, part: 'name' }));
    const words = [...name, ...surroundings.map((word) => ({ ...word }))];
    const likenesses = matchWords(query, words);
    releaseTownInStreetName(query, likenesses, words);
    query.forEach(({ countryCode }, at) => {
      if (countryCode === place.countryCode) likenesses[at] = 1;
    });
    claimDistrict(query, likenesses, words, place);
    const house = claimHouse(query, likenesses, place.houses ?? []);
    return { place, nameKind, words, name, likenesses, house };
  });
}
