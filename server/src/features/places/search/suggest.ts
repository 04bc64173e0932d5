import type { Db } from '../../../db/schema';
import { isKeyWord } from '../text/vocabulary';
import { findCandidates, type Candidate, type Search } from './find-candidates';
import { isSure } from './match-words';
import { exactFilters, exactProbes, isBroad, looseProbes, respelledProbes } from './probes';
import { rank, type Suggestion } from './rank';
import type { QueryWord } from './read-query';
import { respell } from './respell';

function accountsFor(query: QueryWord[], { likenesses, name, place }: Suggestion): boolean {
  const isStillTyping = name.some(({ match }) => match?.at === query.length - 1);
  const typedInPart =
    name.some(({ match }) => match) && name.some(({ text, match }) => !match && isKeyWord(text));
  if (typedInPart && !isStillTyping) return false;
  // A number that a street lacks casts doubt on it only if its name was not typed exactly.
  const forgivesNumbers = place.kind === 'street' && (isStillTyping || name.every(isSure));
  return query.every(
    ({ role }, at) =>
      likenesses[at] || role === 'link' || role === 'suffix' || (role === 'number' && forgivesNumbers),
  );
}

/** Looks in three ever more lenient ways, and stops at the first whose best place accounts for what was typed. */
export async function suggest(db: Db, search: Search): Promise<Suggestion[]> {
  const { query, limit } = search;
  const candidates = new Map<string, Candidate>();

  let suggestions: Suggestion[] = [];

  async function isSettledBy(finding: Promise<Candidate[]>): Promise<boolean> {
    for (const found of await finding) candidates.set(found.id, found);
    suggestions = rank(query, [...candidates.values()], limit);
    return suggestions[0] !== undefined && accountsFor(query, suggestions[0]);
  }

  if (query.length === 0) return [];
  if (await isSettledBy(findCandidates(db, search, exactProbes(query), exactFilters(query))))
    return suggestions;
  if (isBroad(query) && suggestions.length > 0) return suggestions;

  const respellings = await respell(db, query);
  for (const probesOf of [respelledProbes, looseProbes]) {
    if (await isSettledBy(findCandidates(db, { ...search, respellings }, probesOf(query, respellings))))
      break;
  }
  return suggestions;
}
