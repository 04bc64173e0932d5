import { districtOf } from '../text/postcodes';
import { wordsOf } from '../text/words';
import type { Candidate, House } from './find-candidates';
import type { PlaceWord } from './match-words';
import { namesStreet, type QueryWord } from './read-query';

// Both of these look among the words that are left over, and mark in `likenesses` those that they account for.

const DOOR_SUFFIX = /^(bis|ter|quater|[a-z])$/;
const SMALLEST_WITH_DISTRICTS = 400_000;
const MOST_DISTRICTS = 24;
const ANY_DISTRICT = 0.5;

/** "Paris 11e" stands for 75011. Where we hold no such postcode, it is still Paris, not 11 Rue de Paris. */
export function claimDistrict(
  query: QueryWord[],
  likenesses: number[],
  words: PlaceWord[],
  place: Candidate,
): void {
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

/** The house whose whole number, with its suffix, was typed. */
export function claimHouse(query: QueryWord[], likenesses: number[], houses: House[]): House | undefined {
  const longestFirst = houses
    .map((house) => ({ house, parts: wordsOf(house.label) }))
    .sort((a, b) => b.parts.length - a.parts.length);
  for (const [at, { role, text }] of query.entries()) {
    if (role !== 'number' || likenesses[at]) continue;
    const fitting = longestFirst.filter(({ parts }) =>
      parts.every((part, more) => !likenesses[at + more] && query[at + more]?.synonyms.includes(part)),
    );
    const found = fitting.find(({ parts }) => parts[1] === query[at + 1]?.text) ?? fitting[0];
    if (found) {
      const end = at + found.parts.length;
      const next = likenesses[end] ? undefined : query[end];
      // 8 ter is another door than 8.
      if (next && next.role !== 'common' && DOOR_SUFFIX.test(next.text)) return undefined;
      likenesses.fill(1, at, end);
      return found.house;
    }
    // The first short number is the house's, unless it opens a range such as 2-4.
    if (text.length < 4 && query[at + 1]?.role !== 'number') return undefined;
  }
  return undefined;
}
