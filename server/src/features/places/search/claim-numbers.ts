import { wordsOf } from '../text/words';
import type { House } from './find-candidates';
import type { PlaceWord } from './match-words';
import type { QueryWord } from './read-query';

// Both of these look among the words that are left over, and mark in `likenesses` those that they account for.

const DOOR_SUFFIX = /^(bis|ter|quater|[a-z])$/;

/** "Paris 11e" stands for 75011. */
export function claimDistrict(query: QueryWord[], likenesses: number[], words: PlaceWord[]): void {
  const index = words.findIndex(({ part }) => part === 'postcode');
  const [town, postcode] = [words[index - 1], words[index]];
  if (!town?.match || !postcode || postcode.match) return;
  const at = town.match.at + 1;
  if (likenesses[at] || query[at]?.text.padStart(3, '0') !== postcode.text.slice(2)) return;
  // A number that a street follows is that of a house.
  if (query.slice(at + 1).some(({ text, countryCode }) => text !== 'e' && !countryCode)) return;
  postcode.match = { at, likeness: 1 };
  likenesses.fill(1, at);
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
      if (next && !next.isOpen && next.role !== 'common' && DOOR_SUFFIX.test(next.text)) return undefined;
      likenesses.fill(1, at, end);
      return found.house;
    }
    // The first short number is the house's, unless it opens a range such as 2-4.
    if (text.length < 4 && query[at + 1]?.role !== 'number') return undefined;
  }
  return undefined;
}
