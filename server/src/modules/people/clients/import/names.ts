import { fold } from '../../../places/text/words';

// prettier-ignore
const TITLES = new Map(Object.entries({
  mr: 'mr', m: 'mr', monsieur: 'mr', sir: 'mr',
  mrs: 'mrs', ms: 'mrs', mme: 'mrs', madame: 'mrs',
  miss: 'miss', mlle: 'miss', mademoiselle: 'miss',
  mx: 'mx', dr: 'dr', docteur: 'dr', prof: 'prof', rev: 'rev',
}));

export function wordsOfName(name: string): string[] {
  return (
    fold(name)
      .replaceAll("'", '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function isTitle(word: string): boolean {
  return TITLES.has(word);
}

/** "COLE, Ann" and "Mrs Ann Cole" have one key. */
export function readName(name: string): { key: string; title: string | undefined } {
  const words = wordsOfName(name);
  const title = TITLES.get(words[0] ?? '');
  return {
    key:
      words
        .slice(title ? 1 : 0)
        .sort()
        .join(' ') || name,
    title,
  };
}
