import type { Understood } from '@tradesman/contract/api/search';
import { hazardIn, type Hazard } from '@tradesman/contract/rules/hazards';
import type { Trade } from '@tradesman/contract/rules/trades';
import { isWithinTypos } from '../places/text/typos';
import { LEXICONS, plainWords, type Entry, type Lexicon } from './lexicon';

/** The second trade is listed too when it scores this share of the first. */
const CLOSE_SHARE = 0.75;
const CAP_FOR_A_GUESS = 2.5;
/** "Plum" may be the start of "plumber", but any other clue outweighs that. */
const CAP_FOR_A_REAL_WORD = 0.25;
const WORDS_IN_A_SETTING = 2;
/** What follows "drip" in "drippi" or "drippin". */
const HALF_AN_ENDING = /^.?in?$/;

const HAZARD_CLUES: Record<Hazard, Clue> = {
  gas: { trade: 'plumber', topic: 'plumber gas', weight: 6 },
  carbon_monoxide: { trade: 'plumber', topic: 'plumber gas', weight: 6 },
  electrical: { trade: 'electrician', topic: 'electrician faults', weight: 4 },
};

export type Clue = Pick<Entry, 'trade' | 'topic' | 'weight'>;

interface Word {
  text: string;
  stem: string;
  /** The most that it can count for, if it is a guess. */
  cap: number;
}

export interface Description extends Understood {
  clues: Clue[];
}

/** Which trades a text asks for, in English or French. Of two that tie, the one mentioned first wins. */
export function readDescription(text: string): Description {
  const hazard = hazardIn(text);
  const clues = [...cluesIn(plainWords(text), { guess: true }), ...(hazard ? [HAZARD_CLUES[hazard]] : [])];
  const scores = new Map<Trade, number>();
  for (const { trade, weight } of clues) scores.set(trade, (scores.get(trade) ?? 0) + weight);

  const best = Math.max(...scores.values());
  const trades = [...scores]
    .filter(([, score]) => score >= best * CLOSE_SHARE)
    .sort(([, a], [, b]) => b - a)
    .slice(0, 2)
    .map(([trade]) => trade);
  return { trades, hazard, clues };
}

/**
 * The words are read in the language that knows more of them, since "four" and "store" are French for an oven and a
 * blind. If that finds nothing, the other language gets the words that are left: "I need a plombier".
 */
export function cluesIn(typed: string[], { guess }: { guess: boolean }): Clue[] {
  const read = (words: string[], lexicon: Lexicon): Clue[] =>
    matchEntries(toWords(words, lexicon, guess), lexicon);
  const [first, second] = LEXICONS.map((lexicon) => {
    const clues = read(typed, lexicon);
    const unknown = typed.filter((word) => !lexicon.knows(word) && !lexicon.dictionary.has(word));
    return { lexicon, clues, unknown, weight: clues.reduce((sum, { weight }) => sum + weight, 0) };
  }).sort((a, b) => a.unknown.length - b.unknown.length || b.weight - a.weight);
  if (!first || !second) return [];
  return first.weight > 0 ? first.clues : read(first.unknown, second.lexicon);
}

function toWords(typed: string[], lexicon: Lexicon, guess: boolean): Word[] {
  const words = typed.filter((text) => !lexicon.articles.has(text));
  return words.map((text, at) => {
    const meant = guess ? guessAt(text, lexicon, at === words.length - 1) : undefined;
    if (!meant) return { text, stem: lexicon.stem(text), cap: Infinity };
    return {
      text: meant,
      stem: lexicon.stem(meant),
      cap: isRealWord(text) ? CAP_FOR_A_REAL_WORD : CAP_FOR_A_GUESS,
    };
  });
}

/** The vocabulary's word for one that is half typed or misspelt. People seldom get the first letter wrong. */
function guessAt(typed: string, { guesses }: Lexicon, isLast: boolean): string | undefined {
  if (typed.length < 3 || /\d/.test(typed) || LEXICONS.some(({ knows }) => knows(typed))) return undefined;

  const alike = guesses.filter((word) => word[0] === typed[0]);
  const completed = isLast ? alike.find((word) => word.startsWith(typed)) : undefined;
  if (isRealWord(typed)) return completed;

  const within = (typos: number, shortest: number): string | undefined =>
    typed.length >= shortest ? alike.find((word) => isWithinTypos(typed, word, typos)) : undefined;
  const withHalfAnEnding = alike.find(
    (word) => typed.startsWith(word) && HALF_AN_ENDING.test(typed.slice(word.length)),
  );
  return completed ?? within(1, 5) ?? withHalfAnEnding ?? within(2, 9);
}

function isRealWord(word: string): boolean {
  return LEXICONS.some(({ dictionary }) => dictionary.has(word));
}

function matchEntries(words: Word[], lexicon: Lexicon): Clue[] {
  // By entry, so that a word counts once however often it is repeated.
  const clues = new Map<Entry, Clue>();
  for (let at = 0; at < words.length;) {
    const entries = entriesAt(words, at, lexicon);
    const end = at + (entries[0]?.words.length ?? 1);
    const caps = words.slice(at, end).map(({ cap }) => cap);
    const isSetting = words
      .slice(Math.max(0, at - WORDS_IN_A_SETTING), at)
      .some(({ text }) => lexicon.settings.has(text));
    for (const entry of entries.filter((found) => !clues.has(found))) {
      const weight = Math.min(entry.weight, ...caps);
      clues.set(entry, { trade: entry.trade, topic: entry.topic, weight: isSetting ? weight / 2 : weight });
    }
    at = end;
  }
  return [...clues.values()];
}

/** The longest phrase that starts at a word, with an entry for each trade that it points to. */
function entriesAt(words: Word[], at: number, { entries }: Lexicon): Entry[] {
  const matches = (entry: Entry): boolean =>
    entry.exactOnly
      ? entry.words.every((word, offset) => [word, `${word}s`].includes(words[at + offset]?.text ?? ''))
      : entry.stems.every((stem, offset) => stem === words[at + offset]?.stem);
  const found = (entries.get(words[at]?.stem ?? '') ?? [])
    .filter(matches)
    .sort(
      (a, b) =>
        b.words.length - a.words.length || Number(b.exactOnly) - Number(a.exactOnly) || b.weight - a.weight,
    );
  return found.filter(
    (entry) =>
      entry.words.length === found[0]?.words.length &&
      entry.exactOnly === found[0].exactOnly &&
      entry === found.find(({ trade }) => trade === entry.trade),
  );
}
