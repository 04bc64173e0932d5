import { bareTerm, countryTerm, prefixTerm, STORED_PREFIX_LENGTHS, withinTerm } from '../text/terms';
import { isKeyWord } from '../text/vocabulary';
import { WEIGHTS, type QueryWord } from './read-query';
import type { Respellings } from './respell';

// A probe is the text of a tsquery. Words hold only letters and digits, so nothing typed can act as an operator.
export const anyOf = (parts: readonly string[]): string => `(${parts.join('|')})`;
const allOf = (parts: readonly string[]): string => `(${parts.join('&')})`;

const MAX_LOOSE_WORDS = 6;
const IN_NAME = 0.25;
const LONGEST_STORED_PREFIX = Math.max(...STORED_PREFIX_LENGTHS);

/** The terms by which one typed word may be found in a place's name, and in its town, postcode, state or country. */
interface Reading {
  name: readonly string[];
  surroundings: readonly string[];
}

const isShortBeginning = ({ text, isOpen }: QueryWord): boolean =>
  isOpen && text.length <= LONGEST_STORED_PREFIX;

function asTyped(word: QueryWord): Reading {
  const { text, synonyms, isOpen, countryCode } = word;
  const beginning = isShortBeginning(word) ? prefixTerm(text) : `${text}:*`;
  const name = isOpen ? [...synonyms, beginning] : synonyms;
  const surroundings = (isOpen ? [text, beginning] : [text]).map(withinTerm);
  return { name, surroundings: countryCode ? [...surroundings, countryTerm(countryCode)] : surroundings };
}

function asRespelled(word: QueryWord, respellings: Respellings): Reading {
  const { name, surroundings } = asTyped(word);
  const meanings = (respellings.get(word.text) ?? [])
    .map((parts) => parts.filter(isKeyWord))
    .filter((keys) => keys.length > 0);
  // Of words run together, the first is the one that must be in the name: "rivoliparis".
  const inName = meanings.map((keys) =>
    allOf(keys.map((key, index) => (index === 0 ? key : anyOf([key, withinTerm(key)])))),
  );
  return {
    name: [...name, ...inName],
    surroundings: [...surroundings, ...meanings.map((keys) => allOf(keys.map(withinTerm)))],
  };
}

const anywhere = ({ name, surroundings }: Reading): string => anyOf([...name, ...surroundings]);

/** Tested on a place already found, not looked up, so even one letter can be a beginning. */
export function wordTest(word: QueryWord): string {
  const whole = anywhere(asTyped({ ...word, isOpen: false }));
  return word.isOpen ? anyOf([whole, `${word.text}:*`, `${withinTerm(word.text)}:*`]) : whole;
}

/** The tests that add up to a rough score, with what each is worth. A word counts for more in the name. */
export function scoredTests(
  query: QueryWord[],
  respellings?: Respellings,
): { test: string; worth: number }[] {
  return query.flatMap((word) => {
    const tests = [{ test: wordTest(word), worth: WEIGHTS[word.role] }];
    if (word.role === 'key') tests.push({ test: word.isOpen ? `${word.text}:*` : word.text, worth: IN_NAME });
    const meanings = respellings?.get(word.text)?.filter(([first]) => first !== word.text);
    if (meanings?.length) tests.push({ test: anyOf(meanings.map(allOf)), worth: WEIGHTS.key });
    return tests;
  });
}

/** Every reading is found somewhere. One is in the name, unless that is made of the query's minor words alone. */
function together(readings: Reading[], query: QueryWord[] = []): string {
  const inName = readings.flatMap(({ name }) => name);
  const minorWords = query.filter(({ role }) => role === 'common' || role === 'number');
  const inBareName =
    minorWords.length > 1 ? minorWords.flatMap(({ synonyms }) => synonyms.map(bareTerm)) : [];
  if (readings.length === 1 && inBareName.length === 0) return anyOf(inName);
  return allOf([anyOf([...inName, ...inBareName]), ...readings.map(anywhere)]);
}

/** The words to look up: those that tell names apart, or failing these the best there are ("Grande Rue", "75004"). */
function soughtWords(query: QueryWord[]): QueryWord[] {
  for (const sought of ['key', 'common', 'number']) {
    const words = query.filter(({ role, text }) => role === sought && !/^[a-z]$/.test(text));
    if (words.length > 0) return words;
  }
  return [];
}

/** Whether so little is typed that a good part of the world fits: "saint", "12 rue de ri". */
export function isBroad(query: QueryWord[]): boolean {
  return soughtWords(query).every(
    ({ role, text, isOpen }) => role === 'common' || (isOpen && text.length < 3),
  );
}

/** Listing the words that begin "jean" takes as long for a small area as for the world. Looking up "jea" does not. */
export function withStoredPrefixes(probe: string): string {
  return probe.replace(/([^(|&]+):\*/g, (_, term: string) =>
    term.startsWith(withinTerm('')) ? term : prefixTerm(term.slice(0, LONGEST_STORED_PREFIX)),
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
  const isAllThereIs = query.every((word) => word === last || word.role !== 'key');
  return isAllThereIs
    ? query.filter((word) => word === last || (word.role === 'common' && word.text.length > 1)).map(wordTest)
    : [];
}

/** For places that have every word once typos are mended, and for those with a word that was typed in two. */
export function respelledProbes(query: QueryWord[], respellings: Respellings): string[] {
  const words = soughtWords(query);
  // "ue" and "avene" need not be found if they are slips for "rue" and "avenue".
  const certain = words.filter(
    ({ text }) => respellings.get(text)?.every((parts) => parts.some(isKeyWord)) ?? true,
  );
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
    return isKnown || word.text.length <= 3
      ? asTyped({ ...word, isOpen: false })
      : asRespelled(word, respellings);
  });
  const pairs = readings.slice(1).map((_, index) => together(readings.slice(index, index + 2)));
  return [...new Set([...readings.map((reading) => together([reading], query)), ...pairs])];
}
