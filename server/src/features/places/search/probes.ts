import { countryTerm, LONGEST_STORED_PREFIX, prefixTerm, withinTerm } from '../text/terms';
import { roleOf, type QueryWord } from './read-query';
import type { Respellings } from './respell';

// A probe is the text of a tsquery. Words hold only letters and digits, so nothing typed can act as an operator.
export const anyOf = (parts: string[]): string => `(${parts.join('|')})`;
const allOf = (parts: string[]): string => `(${parts.join('&')})`;

const MAX_LOOSE_WORDS = 6;

function asName({ text, synonyms, isOpen }: QueryWord): string[] {
  if (!isOpen) return synonyms;
  return [...synonyms, text.length > LONGEST_STORED_PREFIX ? `${text}:*` : prefixTerm(text)];
}

function asSurroundings({ text, isOpen, countryCode }: QueryWord): string[] {
  const term = withinTerm(isOpen && text.length > LONGEST_STORED_PREFIX ? `${text}:*` : text);
  return countryCode ? [term, countryTerm(countryCode)] : [term];
}

/** Fits a place that has this word in its name, town, postcode, state or country. */
export function wordProbe(word: QueryWord): string {
  return anyOf([...asName(word), ...asSurroundings(word)]);
}

/** The words to look up: those that tell names apart, or failing these the best there are ("Grande Rue", "75004"). */
function soughtWords(query: QueryWord[]): QueryWord[] {
  for (const sought of ['key', 'common', 'number']) {
    const words = query.filter(({ role }) => role === sought);
    if (words.length > 0) return words;
  }
  return [];
}

interface Reading {
  name: string[];
  surroundings: string[];
}

/** Every reading is found somewhere, and at least one in the name. */
function together(readings: Reading[]): string {
  const inName = anyOf(readings.flatMap(({ name }) => name));
  if (readings.length === 1) return inName;
  return allOf([inName, ...readings.map(({ name, surroundings }) => anyOf([...name, ...surroundings]))]);
}

const asTyped = (word: QueryWord): Reading => ({ name: asName(word), surroundings: asSurroundings(word) });

function asRespelled(word: QueryWord, respellings: Respellings): Reading {
  const { name, surroundings } = asTyped(word);
  for (const parts of respellings.get(word.text) ?? []) {
    const keys = parts.filter((part) => roleOf(part) === 'key');
    if (keys.length === 0) continue;
    name.push(together(keys.map((key) => ({ name: [key], surroundings: [withinTerm(key)] }))));
    surroundings.push(allOf(keys.map(withinTerm)));
  }
  return { name, surroundings };
}

/** For places that have every word as it was typed. */
export function exactProbes(query: QueryWord[]): string[] {
  const words = soughtWords(query);
  const last = words.at(-1);
  if (!last) return [];
  const probes = [together(words.map(asTyped))];
  // The index has short beginnings only of names, and this may be that of a town.
  if (words.length > 1 && last.isOpen && last.text.length <= LONGEST_STORED_PREFIX) {
    probes.push(together(words.slice(0, -1).map(asTyped)));
  }
  return probes;
}

/** For places that have every word once typos are mended, and for those with a word that was typed in two. */
export function respelledProbes(query: QueryWord[], respellings: Respellings): string[] {
  const plainMeaning = (word: QueryWord): string[] | undefined =>
    respellings.get(word.text)?.find((parts) => parts.every((part) => roleOf(part) !== 'key'));
  const words = soughtWords(query);
  // "ue" and "avene" need not be found if they are slips for "rue" and "avenue".
  const certain = words.filter((word) => !plainMeaning(word));
  const joined = query.slice(1).flatMap((word, index) => {
    const text = `${query[index]?.text}${word.text}`;
    return anyOf(
      asName({ ...word, text, synonyms: word.synonyms.map((synonym) => `${query[index]?.text}${synonym}`) }),
    );
  });
  const wholes = [words, certain].filter((group) => group.length > 0);
  return [...wholes.map((group) => together(group.map((word) => asRespelled(word, respellings)))), ...joined];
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
  return [...readings.map((reading) => together([reading])), ...pairs];
}
