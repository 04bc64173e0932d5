import { isWithinTypos, SHORTEST_WITH_TWO_TYPOS } from '../text/typos';
import { isKeyWord, roleOf } from '../text/vocabulary';
import { isNumber } from '../text/words';
import { mayBeShortened, namesStreet, WEIGHTS, type QueryWord } from './read-query';

const ABBREVIATED = 0.97;
const REGROUPED = 0.9;
const LETTER_DROPPED = 0.65;
const ONE_TYPO = 0.6;
const SHORTENED = 0.55;
const TWO_TYPOS = 0.45;

/** One word of what is known about a place. */
export interface PlaceWord {
  text: string;
  part: 'name' | 'postcode' | 'city' | 'region';
  /** Which word of the query it accounts for, and how surely, from 0 to 1. */
  match?: { at: number; likeness: number };
  /** Where it starts in the query, if it was typed as several words. */
  firstAt?: number;
}

/** How likely a half-typed or misspelled word is to mean the place's word. */
function roughLikeness({ text: typed, isOpen, role }: QueryWord, { text, part }: PlaceWord): number {
  const hasDigits = /\d/.test(typed + text);
  if (part === 'region' && role === 'suffix') return 0;
  if (isOpen && text.startsWith(typed)) {
    // A short number at the end is more often a house's than the start of a postcode.
    if (hasDigits) return part === 'postcode' && typed.length > 2 ? 0.7 : 0;
    return 0.7 + (0.15 * typed.length) / text.length;
  }
  if (hasDigits || (part === 'region' && typed.length < 4) || (part === 'city' && role !== 'key')) return 0;
  // A two-letter word with one letter changed is another word. Only a linking word such as "de" is forgiven.
  const isLongEnough =
    text.length > 2 ||
    typed.length !== text.length ||
    (roleOf(text) === 'link' && role === 'key' && text.length === 2);
  if (isLongEnough && isWithinTypos(typed, text, 1)) {
    return typed.length < text.length ? LETTER_DROPPED : ONE_TYPO;
  }
  return typed.length >= SHORTEST_WITH_TWO_TYPOS && isWithinTypos(typed, text, 2) ? TWO_TYPOS : 0;
}

type Spelling = Pick<QueryWord, 'text'> & Partial<QueryWord>;

/** How many of `parts`, from `from` on, spell `whole` when run together. 0 if they do not. */
function countRunTogether(whole: Spelling, parts: Spelling[], from: number): number {
  let rest = whole.text;
  for (let count = 1; ; count++) {
    const part = parts[from + count - 1];
    if (!part || part.isOrdinal) return 0;
    const isBeingTyped = whole.isOpen && rest.length > 2 && part.text.startsWith(rest);
    if (count > 1 && (rest === part.text || isBeingTyped || part.synonyms?.includes(rest))) return count;
    if (!rest.startsWith(part.text)) return 0;
    rest = rest.slice(part.text.length);
  }
}

/** The unpaired words of a name that `letters` stand for: "jp" for Jean-Pierre, or "sts" for Saints. */
function wordsShortenedTo(letters: string, name: PlaceWord[]): PlaceWord[] {
  const initials = name.map(({ text, match }) => (match ? ' ' : text[0])).join('');
  const from = initials.indexOf(letters);
  if (from >= 0) return name.slice(from, from + letters.length);
  const inOrder = new RegExp(`^${letters.split('').join('.*')}`);
  return name.filter(({ text, match }) => !match && inOrder.test(text)).slice(0, 1);
}

/**
 * Pairs a place's words with the query's, surest pairs first, and sets each one's `match`.
 * Gives the likeness found for each word of the query, with 0 for those that the place does not account for.
 */
export function matchWords(query: QueryWord[], words: PlaceWord[], isTown: boolean): number[] {
  const likenesses = query.map(() => 0);
  function pair(word: PlaceWord, at: number, likeness: number): void {
    word.match = { at, likeness };
    likenesses[at] = likeness;
  }
  function pairBest(likenessOf: (typed: QueryWord, word: PlaceWord) => number): void {
    words.forEach((word, index) => {
      if (word.match) return;
      const expectedAt = (words[index - 1]?.match?.at ?? NaN) + 1;
      const next = words[index + 1];
      // The 9 of "LS6 9ZZ" counts only in its place. Anywhere else it is a house's number.
      const mustFollow = word.part === 'postcode' && words[index - 1]?.part === 'postcode';
      let best = { at: 0, likeness: 0, worth: 0 };
      query.forEach((typed, at) => {
        const likeness = likenesses[at] || (mustFollow && at !== expectedAt) ? 0 : likenessOf(typed, word);
        if (!likeness) return;
        // A word may be typed twice: "High St, St Albans". Its neighbours decide which one is meant.
        const isExpected = at === expectedAt || (word.part === 'postcode' && typed.postcode);
        const leadsOn = word.part === next?.part && query[at + 1]?.synonyms.includes(next.text);
        const isMisplaced = isTown && namesStreet(query, at, at);
        const worth = likeness + (isExpected ? 0.1 : 0) + (leadsOn ? 0.05 : 0) - (isMisplaced ? 0.02 : 0);
        if (worth > best.worth) best = { at, likeness, worth };
      });
      if (best.likeness > 0) pair(word, best.at, best.likeness);
    });
  }

  // In "9 Ninth Avenue" and "9 9th Avenue", the plain 9 is left for the house.
  const isAlsoKeyWord = (number: string): boolean =>
    query.some(({ role, synonyms }) => role === 'key' && synonyms.includes(number));
  pairBest((typed, { text }) =>
    Number(typed.text === text && !(typed.role === 'number' && isAlsoKeyWord(text))),
  );
  words.forEach((word, index) => {
    query.forEach((typed, at) => {
      if (word.match || likenesses[at] || word.text[0] !== typed.text[0]) return;
      // "1 1st Street" is not 11th Street.
      if (word.part === 'name' && isNumber(word.text)) return;
      for (const part of words.slice(index, index + countRunTogether(typed, words, index)))
        pair(part, at, REGROUPED);
      for (let more = 0; more < countRunTogether(word, query, at); more++) {
        word.firstAt = at;
        pair(word, at + more, REGROUPED);
      }
    });
  });
  // An 8 may be the "Huit" of a street's name, but a 2 is a house, not the département of Deux-Sèvres.
  pairBest((typed, { text, part }) => {
    if (!typed.synonyms.includes(text)) return 0;
    return typed.role !== 'number' || (part === 'name' && !isAlsoKeyWord(typed.text)) ? ABBREVIATED : 0;
  });
  pairBest(roughLikeness);
  query.forEach((typed, at) => {
    if (likenesses[at] || !mayBeShortened(typed)) return;
    const name = words.filter(({ part }) => part === 'name');
    // Only the words before a surname are shortened.
    if (!name.some(({ match }) => match && match.at > at)) return;
    for (const word of wordsShortenedTo(typed.text, name)) pair(word, at, SHORTENED);
  });
  return likenesses;
}

export const isKey = ({ text }: PlaceWord): boolean => isKeyWord(text);
export const isTyped = ({ match }: PlaceWord): boolean => match !== undefined;

export function isSure({ match }: PlaceWord): boolean {
  return (match?.likeness ?? 0) >= REGROUPED;
}

export function weightOf({ text }: PlaceWord): number {
  return WEIGHTS[roleOf(text)];
}

/** The first and the last word of the query that are part of the name. */
export function spanOf(name: PlaceWord[]): [number, number] {
  let [first, last] = [Infinity, -Infinity];
  for (const { match, firstAt } of name) {
    if (!match) continue;
    first = Math.min(first, firstAt ?? match.at);
    last = Math.max(last, match.at);
  }
  return [first, last];
}
