import { haversineKm } from '@tradesman/contract/rules/distance';
import { closesStreetName, opensStreetName } from '../text/vocabulary';
import { fold } from '../text/words';
import { explain } from './explain';
import { hasPostcode, isPlaced, strayWords, type Explanation, type NameKind } from './explanation';
import type { Candidate, Search } from './find-candidates';
import { isSure, weightOf } from './match-words';
import { isPlausibleStreet } from './plausible-street';
import { isPlausibleTown } from './plausible-town';
import { postcodeIn, WEIGHTS, type QueryWord } from './read-query';
import { COUNTRY_OF_POSTCODE, NAMESAKE_IN_OWN_COUNTRY } from './scopes';

export interface Suggestion extends Explanation {
  score: number;
}

// Scores count words: a key word typed exactly is worth 1.
const PER_OMITTED_WORD = 0.4;
const PER_WORD_STILL_TO_TYPE = 0.2;
const PER_WORD_OUT_OF_ORDER = 0.08;
const PER_REGION_WORD = 0.2;
const NAME_HANDICAPS: Record<NameKind, number> = { own: 0, short: 0.03, other: 0.17 };
const TOWN_BEFORE_STRAY_WORDS = 0.8;
const POSTCODE = 0.25;
const OWN_COUNTRY = 0.1;
const HOPELESSLY_BEHIND = 1.5;
const SAME_TOWN_KM = 25;

/** The postcode's shape counts for more than the device's country, and that for more than a town's size. */
function countryScoreOf({ query, country }: Search, explanation: Explanation): number {
  const { place, name, nameKind } = explanation;
  const countries = postcodeIn(query)?.countries;
  const fits = countries && (countries.includes(place.countryCode ?? '') || hasPostcode(explanation));
  const byPostcode = fits ? COUNTRY_OF_POSTCODE : 0;
  if (place.countryCode !== country) return byPostcode;
  return byPostcode + (nameKind !== 'other' && name.every(isSure) ? NAMESAKE_IN_OWN_COUNTRY : OWN_COUNTRY);
}

function scoreOf(query: QueryWord[], explanation: Explanation): number {
  const { place, name, words, likenesses, nameKind } = explanation;
  let score = place.prominence - NAME_HANDICAPS[nameKind];
  query.forEach(({ role }, at) => (score += WEIGHTS[role] * (likenesses[at] ?? 0)));

  const typingAt = name.findIndex(({ match }) => match?.at === query.length - 1);
  let previousAt: number | undefined;
  name.forEach((word, index) => {
    if (word.match) {
      const step = word.match.at - (previousAt ?? word.match.at);
      if (step < 0 || step > 1) score -= PER_WORD_OUT_OF_ORDER;
      previousAt = word.match.at;
    } else {
      score -=
        weightOf(word) * (typingAt >= 0 && index > typingAt ? PER_WORD_STILL_TO_TYPE : PER_OMITTED_WORD);
    }
  });
  if (hasPostcode(explanation)) score += POSTCODE;
  // A region is typed less often than a town of the same name.
  for (const word of words)
    if (word.part === 'region' && word.match) score -= PER_REGION_WORD * weightOf(word);

  // In "5th Avenue New York" the avenue ends a street that we do not hold. It does not open Avenue de New York.
  const before = query[(name[0]?.match?.at ?? 0) - 1]?.text ?? '';
  if (place.kind !== 'street' && closesStreetName(before) && opensStreetName(before)) score += WEIGHTS.common;

  // An address ends with its town, so one that comes earlier is more likely part of the street's name.
  const lastStray = strayWords(query, explanation).at(-1);
  if (
    place.kind !== 'street' &&
    lastStray &&
    !words.some(({ part, match }) => part !== 'region' && match && match.at > query.indexOf(lastStray))
  ) {
    score -= TOWN_BEFORE_STRAY_WORDS * Math.max(1, name.filter(isSure).length);
  }
  return score;
}

/** The likeliest town whose whole name was typed. */
export function namedTown(suggestions: Suggestion[]): Suggestion | undefined {
  return suggestions.find(({ place, name }) => place.kind !== 'street' && name.every(isSure));
}

/** "5 rue Victor Hugo 93500" means Pantin, even if the only Rue Victor Hugo that we hold is in the next town. */
function putTownOfPostcodeFirst(suggestions: Suggestion[]): void {
  const town = suggestions.find((other) => other.place.kind === 'postcode' && hasPostcode(other));
  if (!town) return;
  for (const street of suggestions) {
    if (
      street.place.kind === 'street' &&
      !isPlaced(street) &&
      fold(street.place.city) !== fold(town.place.city)
    )
      street.score = Math.min(street.score, town.score - 0.01);
  }
}

/** "5 rue Victor Hugo, Lyon" means Lyon, even if the only Rue Victor Hugo that we hold is in Paris. */
function putNamedTownFirst(query: QueryWord[], suggestions: Suggestion[]): void {
  const town = namedTown(suggestions);
  if (!town) return;
  for (const street of suggestions) {
    if (street.place.kind !== 'street' || isPlaced(street) || street.score < town.score) continue;
    // The town comes before or after the whole street line.
    const lineEnd = Math.max(...street.name.map(({ match }) => match?.at ?? 0));
    const isOutsideLine = (at: number): boolean => (at === 0 || at > lineEnd) && !street.likenesses[at];
    if (town.name.some(({ match }) => match && isOutsideLine(match.at))) street.score = town.score - 0.01;
  }
}

function repeats(later: Suggestion, earlier: Suggestion): boolean {
  const [one, other] = [later.place, earlier.place];
  if ((one.kind === 'street') !== (other.kind === 'street') || fold(one.name) !== fold(other.name))
    return false;
  if (haversineKm(one, other) > SAME_TOWN_KM) return false;
  if (one.kind === 'town' && other.kind === 'town')
    return one.county === other.county && one.state === other.state;
  if (one.kind === 'street') return one.postcode === other.postcode && one.city === other.city;
  // A town's postcodes are listed only for someone who is typing one.
  return !hasPostcode(later) || one.postcode === other.postcode;
}

function isPlausible(search: Search, explanation: Explanation): boolean {
  return (explanation.place.kind === 'street' ? isPlausibleStreet : isPlausibleTown)(search, explanation);
}

const bestFirst = (a: Suggestion, b: Suggestion): number => b.score - a.score;

export function rank(search: Search, candidates: Candidate[], town?: Explanation): Suggestion[] {
  const { query, limit } = search;
  const suggestions = candidates
    .flatMap((candidate) =>
      explain(query, candidate, town)
        .filter((explanation) => isPlausible(search, explanation))
        .map((explanation) => ({
          ...explanation,
          score: scoreOf(query, explanation) + countryScoreOf(search, explanation),
        }))
        .sort(bestFirst)
        .slice(0, 1),
    )
    .sort(bestFirst);
  putNamedTownFirst(query, suggestions);
  if (postcodeIn(query)) putTownOfPostcodeFirst(suggestions);

  const distinct: Suggestion[] = [];
  for (const suggestion of suggestions.sort(bestFirst)) {
    if (distinct.length === limit || suggestion.score < (distinct[0]?.score ?? -Infinity) - HOPELESSLY_BEHIND)
      break;
    if (!distinct.some((earlier) => repeats(suggestion, earlier))) distinct.push(suggestion);
  }
  return distinct;
}
