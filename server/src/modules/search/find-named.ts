import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { chordOfRadius, pointInSpace } from './geometry';
import { isListedWord, plainWords } from './lexicon';
import { isNotBlocked, type Asking } from './matching';
import { allBegin, indexedForm, wordsIn } from './search-words';
import { ALSO_NAMES } from './vocabulary/common-words';

const alsoNames = new Set(plainWords(ALSO_NAMES));

/** The ids of those in the search's radius whose name was typed. */
export async function findNamed(db: Db, asking: Asking, typed: string[]): Promise<string[]> {
  const [longest] = properNames(typed);
  if (!longest) return [];

  // One or two letters begin too many names, so they have to be a whole word, as in "AB Plumbing".
  const term = indexedForm(longest) + (longest.length > 2 ? ':*' : '');
  const rows = await db
    .selectFrom('listings')
    .innerJoin('users', 'users.id', 'listings.tradespersonId')
    .select(['users.id', 'users.displayName'])
    // In a subquery, so that PostgreSQL keeps one plan for every term.
    .where('nameWords', '@@', sql<string>`(select ${term}::tsquery)`)
    .where(
      sql<boolean>`place <-> ${pointInSpace(asking)}::cube <= least(reach, ${chordOfRadius(asking.radiusKm)})`,
    )
    .where(isNotBlocked(asking))
    .execute();
  return rows.filter(({ displayName }) => isNameOf(displayName, typed)).map(({ id }) => id);
}

/**
 * Each typed word must begin a word of the name, and one must be a proper name, such as "Reynolds". Otherwise a firm
 * called "Emergency Plumber" would keep that search to itself.
 */
export function isNameOf(displayName: string, typed: string[]): boolean {
  const words = wordsIn(displayName);
  return allBegin(typed, words) && properNames(typed).some((name) => allBegin([name], properNames(words)));
}

function properNames(words: string[]): string[] {
  return words.filter((word) => !isListedWord(word) || (words.length > 1 && alsoNames.has(word)));
}
