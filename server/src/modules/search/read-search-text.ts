import type { SearchPage } from '@tradesman/contract/api/search';
import type { Db } from '../../db/schema';
import { serviceChooser, serviceMatcher } from './choose-service';
import { findNamed } from './find-named';
import type { Asking, Search } from './matching';
import { readDescription, type Clue } from './read-description';
import { typedWords } from './search-words';

/** Completes a search with what its text asks for. */
export async function readSearchText<Query extends Asking>(db: Db, query: Query): Promise<Query & Search> {
  const { q = '' } = query;
  const { clues, ...understood } = readDescription(q);
  const words = typedWords(q);
  // Text that points to no trade finds only those whose own words match, so it needs no look-up of names.
  const namedIds = understood.trades.length > 0 ? await findNamed(db, query, words) : [];
  const readAs = namedIds.length > 0 ? 'name' : kindOf(clues);
  return {
    ...query,
    understood,
    readAs,
    words,
    namedIds,
    chooseService: serviceChooser(q, clues),
    isAskedFor: serviceMatcher(q, clues),
  };
}

function kindOf(clues: Clue[]): SearchPage['readAs'] {
  if (clues.length === 0) return null;
  return clues.some(({ topic }) => topic) ? 'job' : 'trade';
}
