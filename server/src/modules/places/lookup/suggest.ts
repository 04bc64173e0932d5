import type { Db } from '../../../db/schema';
import { isKeyWord } from '../text/vocabulary';
import { POSTCODE_OF_ITS_COUNTRY } from './explain';
import { findCandidates, type Candidate, type Search } from './find-candidates';
import { isSure } from './match-words';
import { exactFilters, exactProbes, initialFilters, isBroad, looseProbes, respelledProbes } from './probes';
import { namedTown, rank, type Suggestion } from './rank';
import { mayBeShortened, type QueryWord } from './read-query';
import { respell } from './respell';

function accountsFor(query: QueryWord[], { likenesses, name, place }: Suggestion): boolean {
  const isStillTyping = name.some(({ match }) => match?.at === query.length - 1);
  const typedInPart =
    name.some(({ match }) => match) && name.some(({ text, match }) => !match && isKeyWord(text));
  if (typedInPart && !isStillTyping) return false;
  // A street that lacks the typed number is still the one meant, unless its name was misspelled too.
  const forgivesNumbers = place.kind === 'street' && (isStillTyping || name.every(isSure));
  return query.every(({ role }, at) => {
    if (likenesses[at] === POSTCODE_OF_ITS_COUNTRY) return name.every(isSure);
    return likenesses[at] || role === 'link' || role === 'suffix' || (role === 'number' && forgivesNumbers);
  });
}

/** Looks in ever more lenient ways, and stops at the first whose best place accounts for what was typed. */
export async function suggest(db: Db, search: Search): Promise<Suggestion[]> {
  const { query } = search;
  const candidates = new Map<string, Candidate>();

  let suggestions: Suggestion[] = [];

  async function isSettledBy(finding: Promise<Candidate[]>, town?: Suggestion): Promise<boolean> {
    for (const found of await finding) candidates.set(found.id, found);
    suggestions = rank(search, [...candidates.values()], town);
    return suggestions[0] !== undefined && accountsFor(query, suggestions[0]);
  }

  if (query.length === 0) return [];
  if (await isSettledBy(findCandidates(db, search, exactProbes(query), exactFilters(query))))
    return suggestions;
  if (isBroad(query) && suggestions.length > 0) return suggestions;

  const respellings = await respell(db, query);
  for (const probesOf of [respelledProbes, looseProbes]) {
    if (await isSettledBy(findCandidates(db, { ...search, respellings }, probesOf(query, respellings))))
      return suggestions;
  }

  // The index knows a street by neither its initials nor its town's other names, so these are left out.
  const town = namedTown(suggestions);
  const street = query.filter((word, at) => !town?.likenesses[at] && !mayBeShortened(word));
  const near = town?.place ?? search.near;
  if (
    near &&
    street.length < query.length &&
    street.some(({ role }) => role === 'key' || role === 'common')
  ) {
    const filters = isBroad(street) ? initialFilters(query.filter((_, at) => !town?.likenesses[at])) : [];
    await isSettledBy(
      findCandidates(db, { ...search, query: street, near }, exactProbes(street), filters),
      town,
    );
  }
  return suggestions;
}
