import { wordsOf } from '../text/words';

/** A word, with where it stands in the text. */
export interface TypedWord {
  text: string;
  from: number;
  to: number;
  /** What parts it from the word before. It is empty for the "b" of "8b". */
  joint: '' | ' ' | ',' | '-' | '/';
}

const RUN_OF_LETTERS_AND_DIGITS = /[\p{L}\p{M}\p{Cf}\d']+|[¼½¾]/gu;

function jointOf(between: string): TypedWord['joint'] {
  if (/[,;\n]/.test(between)) return ',';
  if (/[/⁄]/.test(between)) return '/';
  if (between.includes('-')) return '-';
  return between ? ' ' : '';
}

function wordsInRun(run: string, start: number, isLast: boolean): Omit<TypedWord, 'joint'>[] {
  const texts = wordsOf(isLast ? run : `${run} `);
  let cursor = 0;
  const starts = texts.map((text) => {
    // A word that was respelled, such as "straße", is not found, and starts where the search did.
    const found = run.indexOf(text, cursor);
    if (found < 0) return start + cursor;
    cursor = found + text.length;
    return start + found;
  });
  return texts.map((text, at) => ({
    text,
    from: starts[at] ?? start,
    to: starts[at + 1] ?? start + run.length,
  }));
}

/** The same words as `wordsOf` gives, except that "118½" is read as "118 1/2". */
export function typedWordsOf(plain: string): TypedWord[] {
  const words: TypedWord[] = [];
  for (const { 0: run, index } of plain.matchAll(RUN_OF_LETTERS_AND_DIGITS)) {
    const isFraction = /[¼½¾]/.test(run);
    wordsInRun(run, index, index + run.length === plain.length).forEach((word, at) => {
      const between = isFraction ? ' /'.charAt(at) : plain.slice(words.at(-1)?.to ?? 0, word.from);
      words.push({ ...word, joint: jointOf(between) });
    });
  }
  return words;
}
