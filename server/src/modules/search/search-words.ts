import { fold } from '../places/text/words';

// Names, skills and services match by the beginnings of their words.

const WORD = /[\p{L}\p{N}][\p{L}\p{N}%_]*/gu;
const SIGN = /[^\p{L}\p{N}\s]/gu;

/** What a listing is found by. A space before each word lets a plain text search match only beginnings. */
export function listedWords(texts: string[]): string {
  const text = fold(texts.join(' '));
  return ` ${[...new Set([...wordsIn(text), ...(text.match(SIGN) ?? [])])].join(' ')}`;
}

/** "O'Hare" is found by "hare" and by "ohare". */
export function wordsIn(text: string): string[] {
  const folded = fold(text);
  return [folded, folded.replaceAll(/['-]/g, '')].flatMap((form) => form.match(WORD) ?? []);
}

/** The words of a search, longest first, or its signs if it has no words. */
export function typedWords(typed: string): string[] {
  const text = fold(typed);
  return [...new Set(text.match(WORD) ?? text.match(SIGN))].sort((a, b) => b.length - a.length);
}

/** For `like all(…)` on `listedWords`. */
export function likePatterns(beginnings: string[]): string[] {
  return beginnings.map((beginning) => `% ${beginning.replaceAll(/[%_\\]/g, '\\$&')}%`);
}

export function allBegin(beginnings: string[], words: string[]): boolean {
  return beginnings.every((beginning) => words.some((word) => word.startsWith(beginning)));
}

/** As the index of names holds a word. PostgreSQL refuses very long ones. */
export function indexedForm(word: string): string {
  return Array.from(word).slice(0, 20).join('');
}
