import { haversineKm } from '@tradesman/contract/rules/distance';
import { countryName, stateCodeOf } from '../text/countries';
import { regionInFrench } from '../text/french-names';
import { districtOf } from '../text/postcodes';
import { shortNameOf } from '../text/short-name';
import { isKeyWord, roleOf, withOrdinalsInDigits } from '../text/vocabulary';
import { wordsOf } from '../text/words';
import { claimDoor } from './claim-door';
import type { Explanation, NameKind } from './explanation';
import type { Candidate } from './find-candidates';
import { matchWords, spanOf, type PlaceWord } from './match-words';
import { namesStreet, type QueryWord } from './read-query';

const SMALLEST_WITH_DISTRICTS = 400_000;
const MOST_DISTRICTS = 24;
const SAME_TOWN_KM = 50;

// Likenesses, for words that fit a place without being its own.
const ANY_DISTRICT = 0.5;
const TOWN_BY_OTHER_WORDS = 0.9;
export const POSTCODE_OF_ITS_COUNTRY = 0.1;

function surroundingsOf(place: Candidate): PlaceWord[] {
  const { kind, postcode, city, state, county, countryCode } = place;
  const stateCode = place.stateCode ?? stateCodeOf(state, countryCode);
  const frenchState = kind !== 'street' && state && regionInFrench(state, countryCode);
  const states = frenchState && frenchState !== state ? [state, frenchState] : [state];
  const region = [stateCode, ...states, county, countryName(countryCode, 'en')].join(' ');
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

/** "Victoria Road, Burnley" does not name the state of Victoria. */
function releaseRegionInStreetName(query: QueryWord[], likenesses: number[], words: PlaceWord[]): void {
  for (const word of words) {
    const at = word.part === 'region' ? word.match?.at : undefined;
    if (at === undefined || likenesses[at - 1] || !namesStreet(query, at, at)) continue;
    word.match = undefined;
    likenesses[at] = 0;
  }
}

/** "Paris 11e" stands for 75011. Where we hold no such postcode, it is still Paris, not 11 Rue de Paris. */
function claimDistrict(query: QueryWord[], likenesses: number[], words: PlaceWord[], place: Candidate): void {
  const town = words.findLast(({ part }) => part === (place.kind === 'street' ? 'city' : 'name'));
  if (!town?.match || namesStreet(query, town.match.at, town.match.at)) return;
  const at = town.match.at + 1;
  const district = Number(query[at]?.text);
  if (likenesses[at] || !(district <= MOST_DISTRICTS)) return;
  // A number that a street follows is that of a house.
  if (query.slice(at + 1).some(({ text, countryCode }) => text !== 'e' && !countryCode)) return;

  const postcode = words.find(({ part }) => part === 'postcode');
  if (!postcode) {
    if (place.kind === 'town' && place.population >= SMALLEST_WITH_DISTRICTS)
      likenesses.fill(ANY_DISTRICT, at);
  } else if (!postcode.match && districtOf(postcode.text) === district) {
    postcode.match = { at, likeness: 1 };
    likenesses.fill(1, at);
  }
}

/** A street's row holds its town's population, but not the town's other names: "NYC", "Londres". */
function claimTown(likenesses: number[], words: PlaceWord[], street: Candidate, town: Explanation): void {
  const { population, countryCode } = town.place;
  if (street.population !== population || street.countryCode !== countryCode) return;
  if (haversineKm(street, town.place) > SAME_TOWN_KM) return;
  const [at] = spanOf(town.name);
  if (words.some(({ part, match }) => part === 'name' && match?.at === at)) return;
  town.likenesses.forEach((likeness, index) => (likenesses[index] ||= TOWN_BY_OTHER_WORDS * likeness));
  for (const word of words) if (word.part === 'city') word.match ??= { at, likeness: TOWN_BY_OTHER_WORDS };
}

/** The place's own name, its short one, and each of its other names that the query may hold. */
function namesOf(place: Candidate, query: QueryWord[]): { nameKind: NameKind; texts: string[] }[] {
  const beginnings = new Set(query.flatMap(({ synonyms }) => synonyms.map((text) => text.slice(0, 2))));
  const others = place.otherNames.split(',').filter((name) => beginnings.has(name.slice(0, 2)));
  const short = place.kind === 'street' ? undefined : shortNameOf(place.name);
  return [
    { nameKind: 'own', texts: wordsOf(withOrdinalsInDigits(place.name)) },
    ...(short ? [{ nameKind: 'short' as const, texts: short }] : []),
    ...others.map((name) => ({ nameKind: 'other' as const, texts: name.split(' ') })),
  ];
}

/** One explanation for each of the place's names. `town` is one that the query is known to name. */
export function explain(query: QueryWord[], place: Candidate, town?: Explanation): Explanation[] {
  const surroundings = surroundingsOf(place);
  return namesOf(place, query).map(({ nameKind, texts }) => {
    const name = texts.map((text): PlaceWord => ({ text, part: 'name' }));
    const words = [...name, ...surroundings.map((word) => ({ ...word }))];
    const likenesses = matchWords(query, words, place.kind !== 'street');
    releaseTownInStreetName(query, likenesses, words);
    releaseRegionInStreetName(query, likenesses, words);
    query.forEach(({ countryCode }, at) => {
      if (countryCode === place.countryCode) likenesses[at] = 1;
    });
    claimDistrict(query, likenesses, words, place);
    const door = place.kind === 'street' ? claimDoor(query, likenesses, name, place) : undefined;
    if (town && place.kind === 'street') claimTown(likenesses, words, place, town);
    query.forEach(({ postcode }, at) => {
      if (postcode?.countries.includes(place.countryCode ?? '')) likenesses[at] ||= POSTCODE_OF_ITS_COUNTRY;
    });
    return { place, nameKind, words, name, likenesses, door };
  });
}
