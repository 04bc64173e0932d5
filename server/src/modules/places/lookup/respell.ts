import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import { earlyTyposOf, isWithinTypos, SHORTEST_WITH_TWO_TYPOS } from '../text/typos';
import { isKeyWord } from '../text/vocabulary';
import { hidden } from './hidden';
import type { QueryWord } from './read-query';

/** What each typed word may have been meant as: another word, or several that were run together. */
export type Respellings = Map<string, string[][]>;

// Within the first three letters, every possible typo is tried. For later ones, we read the words that start alike.
const HEAD = 3;
const MAX_RESPELLED_WORDS = 6;
const MAX_CORRECTIONS = 60;
const MAX_PARTS = 5;
const MAX_SPLITS = 4;

function piecesOf(word: string): string[] {
  const pieces: string[] = [];
  for (let from = 0; from < word.length; from++) {
    for (let to = from + 2; to <= word.length; to++) pieces.push(word.slice(from, to));
  }
  return pieces;
}

/** The ways to cut a word into the fewest known ones. */
function splitsOf(word: string, known: Set<string>): string[][] {
  const isWord = (piece: string): boolean => known.has(piece) || !isKeyWord(piece);
  const cost = (parts: string[]): number =>
    parts.reduce((sum, part) => sum + (isKeyWord(part) ? 2 + 1 / part.length : 1), 0);
  const splitsUpTo: string[][][] = [[[]]];
  for (let to = 1; to <= word.length; to++) {
    const splits = splitsUpTo.flatMap((heads, from) => {
      const piece = word.slice(from, to);
      return isWord(piece) ? heads.map((head) => [...head, piece]) : [];
    });
    splitsUpTo.push(splits.sort((a, b) => cost(a) - cost(b)).slice(0, MAX_SPLITS));
  }
  return (splitsUpTo.at(-1) ?? []).filter((parts) => parts.length > 1 && parts.length <= MAX_PARTS);
}

function correctionsOf(word: string, known: string[]): string[] {
  const close = known.filter((other) => isWithinTypos(word, other, 1));
  if (close.length > 0 || word.length < SHORTEST_WITH_TWO_TYPOS) {
    // A dropped letter is the commonest slip, so longer words come first.
    return close.sort((a, b) => b.length - a.length).slice(0, MAX_CORRECTIONS);
  }
  return known.filter((other) => isWithinTypos(word, other, 2));
}

export async function respell(db: Db, query: QueryWord[]): Promise<Respellings> {
  const words = query
    .filter(({ role, text }) => role === 'key' && /^[a-z]{2,40}$/.test(text))
    .map(({ text }) => text)
    .slice(0, MAX_RESPELLED_WORDS);
  const guesses = new Set(words.flatMap((word) => [...earlyTyposOf(word, HEAD), ...piecesOf(word)]));
  const { rows } = await sql<{ word: string }>`
    select word from place_words where word = any(${hidden(`{${[...guesses].filter(Boolean).join()}}`, 'text[]')})
    union all
    select word from unnest(${hidden(
      words.filter((word) => word.length >= HEAD),
      'text[]',
    )}) as typed, lateral (
      select word from place_words
      where word between left(typed, ${sql.lit(HEAD)}) and left(typed, ${sql.lit(HEAD)}) || '~'
        and abs(length(word) - length(typed)) <= 1 + (length(typed) >= ${sql.lit(SHORTEST_WITH_TWO_TYPOS)})::integer
        and length(translate(word, typed, '')) <= 2
      offset 0
    ) as alike`.execute(db);
  const known = new Set(rows.map(({ word }) => word));
  return new Map(
    words.map((word) => [
      word,
      [...correctionsOf(word, [...known]).map((other) => [other]), ...splitsOf(word, known)],
    ]),
  );
}
