import { countryOfStateCode } from '../text/countries';
import { countryTerm, prefixTerm, STORED_PREFIX_LENGTHS, withinTerm } from '../text/terms';
import { isKeyWord } from '../text/vocabulary';
import { mayBeShortened, WEIGHTS, type QueryWord } from './read-query';
import type { Respellings } from './respell';

// These build the text of a tsquery. Words hold only letters and digits, so nothing typed can act as an operator.
export const anyOf = (parts: readonly string[]): string => `(${parts.join('|')})`;
export const allOf = (parts: readonly string[]): string => `(${parts.join('&')})`;

const IN_NAME = 0.25;
const SAME_INITIAL = 0.5;
const LONGEST_STORED_PREFIX = Math.max(...STORED_PREFIX_LENGTHS);

/** The terms by which one typed word may be found in a place's name, and in its town, postcode, state or country. */
export interface Reading {
  name: readonly string[];
  surroundings: readonly string[];
}

export const isShortBeginning = ({ text, isOpen }: QueryWord): boolean =>
  isOpen && text.length <= LONGEST_STORED_PREFIX;

export function asTyped(word: QueryWord): Reading {
  const { text, synonyms, isOpen, countryCode } = word;
  const beginning = isShortBeginning(word) ? prefixTerm(text) : `${text}:*`;
  const name = isOpen ? [...synonyms, beginning] : synonyms;
  const surroundings = (isOpen ? [text, beginning] : [text]).map(withinTerm);
  const countries = [countryCode, countryOfStateCode(text)].flatMap((code) =>
    code ? countryTerm(code) : [],
  );
  return { name, surroundings: [...surroundings, ...countries] };
}

export function asRespelled(word: QueryWord, respellings: Respellings): Reading {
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

export const anywhere = ({ name, surroundings }: Reading): string => anyOf([...name, ...surroundings]);

/** A test for places that were already found. It needs no index, so a prefix of one letter will do. */
export function wordTest(word: QueryWord): string {
  const whole = anywhere(asTyped({ ...word, isOpen: false }));
  return word.isOpen ? anyOf([whole, `${word.text}:*`, `${withinTerm(word.text)}:*`]) : whole;
}

export interface ScoredTest {
  test: string;
  worth: number;
}

/** The tests that add up to a rough score, with what each is worth. A word counts for more in the name. */
export function scoredTests(query: QueryWord[], respellings?: Respellings): ScoredTest[] {
  return query.flatMap((word) => {
    const tests = [{ test: wordTest(word), worth: WEIGHTS[word.role] }];
    if (word.role === 'key') tests.push({ test: word.isOpen ? `${word.text}:*` : word.text, worth: IN_NAME });
    if (mayBeShortened(word)) tests.push({ test: `${word.text[0]}:*`, worth: SAME_INITIAL });
    const meanings = respellings?.get(word.text)?.map(allOf) ?? [];
    // A word counts once, even for a town that is called both Newcastle and New Castle.
    if (meanings.length > 0)
      tests.push({ test: allOf([`!${wordTest(word)}`, anyOf(meanings)]), worth: WEIGHTS.key });
    return tests;
  });
}

/** Swaps "jean:*" for the stored prefix "jea". To search by prefix, the index reads that word for the whole world. */
export function withStoredPrefixes(probe: string): string {
  return probe.replace(/([^(|&]+):\*/g, (_, term: string) =>
    term.startsWith(withinTerm('')) ? term : prefixTerm(term.slice(0, LONGEST_STORED_PREFIX)),
  );
}
