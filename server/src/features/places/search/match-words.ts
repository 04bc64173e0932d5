import { isWithinTypos, SHORTEST_WITH_TWO_TYPOS } from '../text/typos';
import { roleOf } from '../text/vocabulary';
import { mayBeShortened, WEIGHTS, type QueryWord } from './read-query';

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
}

/** How far `text` may be what was meant by a word that is not the same. */
function roughLikeness({ text: typed, isOpen, role }: QueryWord, { text, part }: PlaceWord): number {
  const hasDigits = /\d/.test(typed + text);
  if (part === 'region' && role === 'suffix') return 0;
  if (isOpen && text.startsWith(typed)) {
    // A short number at the end is more often a house's than the start of a postcode.
    if (hasDigits) return part === 'postcode' && typed.length > 2 ? 0.7 : 0;
    return 0.7 + (0.15 * typed.length) / text.length;
  }
  if (hasDigits || (part === 'region' && typed.length < 4) || (part === 'city' && role !== 'key')) return 0;
  // One letter changed in two makes another word, unless it spoils a mere "de".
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
    if (!part) return 0;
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
export function matchWords(query: QueryWord[], words: PlaceWord[]): number[] {
  const likenesses = query.map(() => 0);
  function pair(word: PlaceWord, at: number, likeness: number): void {
    word.match = { at, likeness };
    likenesses[at] = likeness;
  }
  function pairBest(likenessOf: (typed: QueryWord, word: PlaceWord) => number): void {
    words.forEach((word, index) => {
      if (word.match) return;
      const expectedAt = (words[index - 1]?.match?.at ?? NaN) + 1;
      let best = { at: 0, likeness: 0, worth: 0 };
      query.forEach((typed, at) => {
        const likeness = likenesses[at] ? 0 : likenessOf(typed, word);
        const worth = likeness && likeness + (at === expectedAt ? 0.1 : 0);
        if (worth > best.worth) best = { at, likeness, worth };
      });
      if (best.likeness > 0) pair(word, best.at, best.likeness);
    });
  }

  pairBest((typed, { text }) => Number(typed.text === text));
  words.forEach((word, index) => {
    query.forEach((typed, at) => {
      if (word.match || likenesses[at] || word.text[0] !== typed.text[0]) return;
      for (const part of words.slice(index, index + countRunTogether(typed, words, index)))
        pair(part, at, REGROUPED);
      for (let more = 0; more < countRunTogether(word, query, at); more++) pair(word, at + more, REGROUPED);
    });
  });
  // An 8 may be the "Huit" of a street's name, but a 2 is a house, not the département of Deux-Sèvres.
  pairBest(({ synonyms, role }, { text, part }) =>
    synonyms.includes(text) && (part === 'name' || role !== 'number') ? ABBREVIATED : 0,
  );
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

export function isSure({ match }: PlaceWord): boolean {
  return (match?.likeness ?? 0) >= REGROUPED;
}

export function weightOf({ text }: PlaceWord): number {
  return WEIGHTS[roleOf(text)];
}
