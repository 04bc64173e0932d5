import { districtOf, isNarrow } from '../text/postcodes';
import {
  bareTerm,
  cellTerm,
  countryTerm,
  POPULATION_TIERS,
  populationTerm,
  prefixTerm,
  STORED_PREFIX_LENGTHS,
  STREET_CELLS,
  TOWN_CELLS,
  withinTerm,
} from '../text/terms';
import { isKeyWord, roleOf } from '../text/vocabulary';
import { wordsOf } from '../text/words';
import type { NewPlace } from './rows';

function prefixesOf(words: string[]): string[] {
  const terms: string[] = [];
  for (const word of words) {
    if (word !== words[0] && roleOf(word) === 'link') continue;
    for (const length of STORED_PREFIX_LENGTHS) terms.push(prefixTerm(word.slice(0, length)));
  }
  return terms;
}

/** Every term by which a place can be found. Some may come twice. */
export function termsOf(place: NewPlace, nameWords: string[], otherWords: string[]): string[] {
  const { kind, city, postcode, state, stateCode, countryCode, population } = place;
  const postcodeWords = postcode ? wordsOf(postcode) : [];
  const ownWords = kind === 'postcode' || isNarrow(postcode) ? nameWords.concat(postcodeWords) : nameWords;
  const terms = ownWords.concat(otherWords, postcodeWords.map(withinTerm));

  terms.push(...prefixesOf(ownWords));
  if (!nameWords.some(isKeyWord)) terms.push(...nameWords.map(bareTerm));
  if (kind === 'street') {
    const telling = ownWords.filter((word) => roleOf(word) !== 'link');
    for (const size of STREET_CELLS) terms.push(...telling.map((word) => cellTerm(place, size, word)));
    const townWords = wordsOf(city);
    terms.push(...townWords.concat(prefixesOf(townWords)).map(withinTerm));
  }
  const district = kind === 'postcode' && districtOf(postcode ?? '');
  if (district) terms.push(withinTerm(String(district)));
  if (stateCode) terms.push(...wordsOf(`${stateCode} ${state ?? ''}`).map(withinTerm));
  if (countryCode) terms.push(countryTerm(countryCode));
  if (kind !== 'street') terms.push(...TOWN_CELLS.map((size) => cellTerm(place, size)));
  const tier = POPULATION_TIERS.find((least) => population >= least);
  if (tier) terms.push(populationTerm(tier, kind === 'town'));
  return terms;
}
