import { closesStreetName, introducesPerson, opensStreetName } from '../text/vocabulary';
import { hasForeignPostcode, hasOtherType, hasPostcode, strayWords, type Explanation } from './explanation';
import type { Search } from './find-candidates';
import { isKey, isSure, isTyped, spanOf } from './match-words';
import { namesStreet, postcodeIn, type QueryWord } from './read-query';

// Some village's name is within a typo of almost any short word.
const LARGE_TOWN = 20_000;
const CITY = 100_000;
const METROPOLIS = 800_000;
const SHORTEST_MISSPELLED_VILLAGE = 5;

const lettersOf = (words: { text: string }[]): string => words.map(({ text }) => text).join('');

/** Whether the town's name is only part of a house's or a street's: "Rose Cottage, Church Lane", "5 Mill Street". */
function isPartOfStreetLine(query: QueryWord[], { name, likenesses }: Explanation): boolean {
  const [first, last] = spanOf(name);
  const isLeftOver = (word: QueryWord): boolean => !likenesses[query.indexOf(word)];
  const isType = ({ text }: QueryWord): boolean => closesStreetName(text) || opensStreetName(text);
  const before = query.slice(0, first).filter(isLeftOver);
  const after = query.slice(last + 1).filter(isLeftOver);
  if (before.some(isType)) return false;

  const type = after.find(isType);
  if (!type) {
    const endsLikeStreet = closesStreetName(query[last]?.text ?? '');
    const followsNumber = before[0]?.role === 'number' && before.every(({ role }) => role !== 'key');
    const hasMore = after.some(({ role }) => role === 'key');
    return followsNumber ? endsLikeStreet || hasMore : endsLikeStreet && hasMore;
  }
  // A town that comes before its street stands apart from it, and no other town follows the street.
  const [next = type] = after;
  const startsApart =
    before.length === 0 || query[first]?.joint === ',' || before.every(({ text }) => /^\d{4}/.test(text));
  const endsApart = next.joint === ',' || next.role === 'number' || opensStreetName(next.text);
  const afterType = after.slice(after.indexOf(type) + 1);
  const hasLaterTown = afterType.some(
    ({ role, joint }) => role === 'key' && (joint === ',' || !opensStreetName(type.text)),
  );
  return !startsApart || !endsApart || hasLaterTown;
}

/** The rest of the query may be a street that we do not hold, or a sentence with some town's name in it by chance. */
function isTownAmongOtherWords({ query, country }: Search, explanation: Explanation): boolean {
  const { name, nameKind, place, likenesses } = explanation;
  const [first, last] = spanOf(name);
  const keys = name.filter(isKey);
  // Its name must be whole: "Park Avenue, Stuart" is not the town of Stuart Park.
  const isBroken = query
    .slice(first, last)
    .some(({ role }, more) => role !== 'link' && !likenesses[first + more]);
  if (isBroken || keys.length === 0 || !keys.every(isTyped)) return false;

  const isExact = keys.every(isSure);
  const strays = strayWords(query, explanation);
  const hasStreet = query.some(({ role }, at) => (role === 'number' || role === 'common') && !likenesses[at]);
  // An address ends with its town. A small town that comes earlier must be spelled right, and not be in a sentence.
  if (place.population < CITY && strays.some((word) => query.indexOf(word) > last)) {
    if (!isExact || nameKind === 'other' || (!hasStreet && strays.length > 1)) return false;
  }
  const isLarge = place.population >= LARGE_TOWN;
  // "12 rue Victor Hugo" does not end in the village of Hugo, on another continent.
  const mayEndStreetName =
    query[first]?.joint !== ',' &&
    strays.some((word) => word === query[first - 1]) &&
    query.slice(0, first).some(({ text }) => opensStreetName(text));
  if (mayEndStreetName && !isLarge && country && country !== place.countryCode) return false;
  const standsApart = query[first]?.joint === ',' || postcodeIn(query) !== undefined;
  if (isExact) return isLarge || hasStreet || standsApart;
  const isBeingTyped = query[last]?.isOpen && lettersOf(name).startsWith(lettersOf(query.slice(first)));
  return hasStreet && (isLarge || Boolean(standsApart && isBeingTyped));
}

function isNamed(search: Search, explanation: Explanation): boolean {
  const { query } = search;
  const { name, nameKind, place, likenesses } = explanation;
  if (!name.some(isTyped)) return false;
  const [first, last] = spanOf(name);
  const isFollowedByItsRegion = likenesses[last + 1] && !query[last + 1]?.postcode;
  if (!isFollowedByItsRegion && namesStreet(query, first, last)) return false;
  if (isPartOfStreetLine(query, explanation)) return false;
  // "The Green, Brough" is not Borough Green.
  const opening = name[0]?.firstAt ?? name[0]?.match?.at ?? first;
  if (opening > first && query[opening]?.joint === ',') return false;
  // "Chez Martin" names a person, not the town of Martin. In "rue Madame, Paris" the title is the street's name.
  if (introducesPerson(query[first - 1]?.text ?? '') && !namesStreet(query, first - 1, first - 1))
    return false;

  // Other names of up to three letters are mostly airports' codes.
  const isCode = nameKind === 'other' && name.length === 1 && /^[a-z]{1,3}$/.test(lettersOf(name));
  if (isCode && place.population < METROPOLIS) return false;

  if (strayWords(query, explanation).length > 0 || hasOtherType(query, explanation))
    return isTownAmongOtherWords(search, explanation);
  const typed = lettersOf(query);
  return (
    place.population >= LARGE_TOWN ||
    typed.length >= SHORTEST_MISSPELLED_VILLAGE ||
    lettersOf(name).includes(typed)
  );
}

/** Whether someone who typed this could have meant the town or postcode. */
export function isPlausibleTown(search: Search, explanation: Explanation): boolean {
  const { query } = search;
  const { words, likenesses } = explanation;
  if (hasForeignPostcode(query, explanation)) return false;
  // The number that opens "2010 Mill Road" is a house's, though it is a postcode somewhere.
  const opensStreetLine =
    words.some(({ part, match }) => part === 'postcode' && match?.at === 0) &&
    query.some(({ text }, at) => closesStreetName(text) && !opensStreetName(text) && !likenesses[at]);
  return (hasPostcode(explanation) && !opensStreetLine) || isNamed(search, explanation);
}
