import { bareTerm } from '../text/terms';
import { isKeyWord } from '../text/vocabulary';
import { mayBeShortened, type QueryWord } from './read-query';
import {
  allOf,
  anyOf,
  anywhere,
  asRespelled,
  asTyped,
  isShortBeginning,
  wordTest,
  type Reading,
} from './readings';
import type { Respellings } from './respell';

// A probe is one tsquery to look up in the index of terms.

const MAX_LOOSE_WORDS = 6;

/** A place must have every word, and one of them in its name. Names such as "North Street" use bare terms. */
function together(readings: Reading[], query: QueryWord[] = []): string {
  const inName = readings.flatMap(({ name }) => name);
  const minorWords = query.filter(({ role }) => role === 'common' || role === 'number');
  const inBareName =
    minorWords.length > 1 ? minorWords.flatMap(({ synonyms }) => synonyms.map(bareTerm)) : [];
  if (readings.length === 1 && inBareName.length === 0) return anyOf(inName);
  return allOf([anyOf([...inName, ...inBareName]), ...readings.map(anywhere)]);
}

/** The words to look up: the key words, or else the common ones ("Grande Rue"), or else the numbers ("75004"). */
export function soughtWords(query: QueryWord[]): QueryWord[] {
  for (const sought of ['key', 'common', 'number']) {
    const words = query.filter(({ role, text }) => role === sought && !/^[a-z]$/.test(text));
    if (words.length > 0) return words;
  }
  return [];
}

/** Whether so little is typed that very many places fit: "saint", "12 rue de ri". */
export function isBroad(query: QueryWord[]): boolean {
  return soughtWords(query).every(
    ({ role, text, isOpen }) => role === 'common' || (isOpen && text.length < 3),
  );
}

/** For places that have every word as it was typed. */
export function exactProbes(query: QueryWord[]): string[] {
  const words = soughtWords(query);
  return words.length > 0 ? [together(words.map(asTyped), query)] : [];
}

/** What else the places must have: in "boulevard a", both the boulevard and the letter. */
export function exactFilters(query: QueryWord[]): string[] {
  const last = query.at(-1);
  if (!last || last.role === 'number' || !isShortBeginning(last)) return [];
  // A lone letter may be the suffix of a house number.
  const isSpelledOut = ({ role, text }: QueryWord): boolean =>
    (role === 'common' || role === 'link') && text.length > 1;
  const isAllThereIs = query.every((word) => word === last || word.role !== 'key');
  return isAllThereIs ? query.filter((word) => word === last || isSpelledOut(word)).map(wordTest) : [];
}

/** For "mlk", that a place has words that begin with m, l and k. */
export function initialFilters(query: QueryWord[]): string[] {
  return query.filter(mayBeShortened).flatMap(({ text }) => text.split('').map((letter) => `${letter}:*`));
}

/** For places that have every word once typos are mended, and for those with a word that was typed in two. */
export function respelledProbes(query: QueryWord[], respellings: Respellings): string[] {
  const words = soughtWords(query);
  // Initials need not be found, nor "ue" and "avene" if they are slips for "rue" and "avenue".
  const mayBeMinor = ({ text }: QueryWord): boolean =>
    (respellings.get(text) ?? []).some((parts) => !parts.some(isKeyWord));
  const certain = words.filter((word) => !mayBeShortened(word) && !mayBeMinor(word));
  const groups = [words, certain].filter((group) => group.length > 0);
  const joined = query.slice(1).flatMap((word, index) => {
    const join = (text: string): string => `${query[index]?.text}${text}`;
    return asTyped({ ...word, text: join(word.text), synonyms: word.synonyms.map(join) }).name.filter(
      isKeyWord,
    );
  });
  const probes = groups.map((group) =>
    together(
      group.map((word) => asRespelled(word, respellings)),
      query,
    ),
  );
  // The last word may be a region, or half of a country.
  if (words.length > 1) probes.push(together(words.slice(0, -1).map(asTyped), query));
  if (joined.length > 0) probes.push(anyOf(joined));
  return [...new Set(probes)];
}

/** For places that have one or two of the words: the rest may be a person's name, or a street that we do not hold. */
export function looseProbes(query: QueryWord[], respellings: Respellings): string[] {
  const words = query
    .filter(({ role, text }) => role === 'key' || (role === 'number' && text.length > 3))
    .slice(-MAX_LOOSE_WORDS);
  const readings = words.map((word) => {
    const isKnown = respellings.get(word.text)?.some(([first]) => first === word.text);
    // After a comma, even a short or a known word may be the start of a town's name.
    return isKnown || word.text.length <= 3
      ? asTyped({ ...word, isOpen: word.isOpen && word.joint === ',' && word.text.length > 2 })
      : asRespelled(word, respellings);
  });
  const pairs = readings.slice(1).map((_, index) => together(readings.slice(index, index + 2)));
  return [...new Set([...readings.map((reading) => together([reading], query)), ...pairs])];
}
