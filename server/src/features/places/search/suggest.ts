import type { Db } from '../../../db/schema';
import { findCandidates, type Candidate, type Search } from './find-candidates';
import { exactProbes, looseProbes, respelledProbes } from './probes';
import { rank, type Suggestion } from './rank';
import { respell } from './respell';

/** Looks in three ever more lenient ways, and stops at the first whose best place accounts for what was typed. */
export async function suggest(db: Db, search: Search): Promise<Suggestion[]> {
  const { query, limit } = search;
  const candidates: Candidate[] = [];
  let suggestions: Suggestion[] = [];

  async function isSettledBy(probes: string[]): Promise<boolean> {
    candidates.push(...(await findCandidates(db, search, probes)));
    suggestions = rank(query, candidates, limit);
    const [best] = suggestions;
    return (
      best !== undefined &&
      query.every(({ role }, at) => best.likenesses[at] || (role !== 'key' && role !== 'common'))
    );
  }

  if (await isSettledBy(exactProbes(query))) return suggestions;
  const respellings = await respell(db, query);
  if (await isSettledBy(respelledProbes(query, respellings))) return suggestions;
  await isSettledBy(looseProbes(query, respellings));
  return suggestions;
}
