import { isNarrow, postalAreaOf } from '../text/postcodes';
import { isWithinTypos } from '../text/typos';
import {
  closesStreetName,
  introducesPerson,
  isCompassPoint,
  isKeyWord,
  opensStreetName,
  roleOf,
} from '../text/vocabulary';
import { isNumber } from '../text/words';
import type { Explanation } from './explain';
import type { Search } from './find-candidates';
import { isSure, spanOf, type PlaceWord } from './match-words';
import { namesStreet, postcodeIn, type QueryWord } from './read-query';

// Some village's name is within a typo of almost any short word.
const LARGE_TOWN = 20_000;
const CITY = 100_000;
const METROPOLIS = 800_000;
const SHORTEST_MISSPELLED_VILLAGE = 5;

const isKey = ({ text }: PlaceWord): boolean => isKeyWord(text);
const lettersOf = (words: { text: string }[]): string => words.map(({ text }) => text).join('');

export function hasPostcode({ words }: Explanation): boolean {
  return Boolean(words.find(({ part }) => part === 'postcode')?.match);
}

/** Whether the street's own town or postcode was typed. */
export function isPlaced(explanation: Explanation): boolean {
  return (
    hasPostcode(explanation) ||
    explanation.words.some((word) => word.part === 'city' && word.match && isKey(word))
  );
}

function hasOtherType(query: QueryWord[], { likenesses }: Explanation): boolean {
  return query.some(({ role, text }, at) => role === 'common' && text.length > 1 && !likenesses[at]);
}

/** The words of the query that matter and that the place does not account for. */
export function strayWords(query: QueryWord[], { likenesses }: Explanation): QueryWord[] {
  return query.filter(({ role }, at) => role === 'key' && !likenesses[at]);
}

const isTyped = ({ match }: PlaceWord): boolean => match !== undefined;

/** "Rue Victor Inconnu" is not Rue Victor Hugo, nor is "Chemin des Lilas, Ossun" the Chemin d'Ossun. */
function standsOutAmongStrays(query: QueryWord[], explanation: Explanation): boolean {
  const { name, likenesses } = explanation;
  const [first, last] = spanOf(name);
  if (query.some(({ role }, at) => at > first && at < last && role === 'key' && !likenesses[at]))
    return false;
  // Nor is "Lyon, 12 rue Inconnue" the Rue de Lyon.
  if (name[0]?.match && opensStreetName(name[0].text) && name[0].match.at > first) return false;
  const mayLackType = isPlaced(explanation) && !hasOtherType(query, explanation);
  const isOptional = ({ text }: PlaceWord): boolean =>
    roleOf(text) === 'link' || (mayLackType && (opensStreetName(text) || closesStreetName(text)));
  return name.every((word) => isTyped(word) || isOptional(word)) && name.some(isSure);
}

/** "E 10 St" and "W 9th St" are not slips for E 9th St, but other streets. */
function namesNearbyStreet(query: QueryWord[], { name, likenesses, door }: Explanation): boolean {
  const [first, last] = spanOf(name);
  const isInDoor = (at: number): boolean => door !== undefined && at >= door.first && at <= door.last;
  const lacksCompassPoint = name.some((word) => !isTyped(word) && isCompassPoint(word.text));
  return query.some(({ text, joint }, at) => {
    if (likenesses[at] || isInDoor(at)) return false;
    return isNumber(text)
      ? at > first && at < last
      : lacksCompassPoint && joint !== '' && isCompassPoint(text);
  });
}

/** A street of the same name in another part of the country is not the one meant. */
function liesOutsidePostcode(query: QueryWord[], explanation: Explanation): boolean {
  const { place, door, name } = explanation;
  const at = query.findIndex(({ postcode }) => postcode);
  const typed = query[at]?.postcode?.text;
  if (!typed || !place.postcode || at === door?.first || name.some(({ match }) => match?.at === at))
    return false;
  if (door?.flat?.toLowerCase() === typed || postalAreaOf(typed) === postalAreaOf(place.postcode))
    return false;
  if (!query[at]?.postcode?.countries.includes(place.countryCode ?? '')) return false;
  return (
    !hasPostcode(explanation) &&
    !(isPlaced(explanation) && isWithinTypos(typed, place.postcode.toLowerCase(), 1))
  );
}

function isPlausibleStreet(query: QueryWord[], explanation: Explanation): boolean {
  const { name, place } = explanation;
  if (namesNearbyStreet(query, explanation) || liesOutsidePostcode(query, explanation)) return false;
  if (strayWords(query, explanation).length > 0 && !standsOutAmongStrays(query, explanation)) return false;
  // One slip may be forgiven, but "Main Street" is not Rue Manin.
  if (hasOtherType(query, explanation) && !name.filter(isKey).every(isPlaced(explanation) ? isTyped : isSure))
    return false;
  if (isNarrow(place.postcode) && hasPostcode(explanation)) return true;
  if (!query.some(({ role }) => role === 'key')) return name.some(isTyped);
  // A street that shares only "rue" and its town with the query is not the one meant.
  const isTelling = (word: PlaceWord): boolean => isKey(word) || query[word.match?.at ?? -1]?.role === 'key';
  return (
    name.some((word) => isTyped(word) && isTelling(word)) ||
    name.every((word) => isTyped(word) || roleOf(word.text) === 'link')
  );
}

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

function isPlausibleTown(search: Search, explanation: Explanation): boolean {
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

/** Whether someone who typed this could have meant the place. Nonsense should find nothing. */
export function isPlausible(search: Search, explanation: Explanation): boolean {
  const { query } = search;
  // A postcode that starts with a letter rules out other countries. Half of one may be a door code after the town.
  const foreign = strayWords(query, explanation).find(({ postcode }) => postcode)?.postcode?.text;
  if (foreign && !isNumber(foreign) && (foreign.length > 4 || !isPlaced(explanation))) return false;
  if (explanation.place.kind === 'street') return isPlausibleStreet(query, explanation);
  // The number that opens "2010 Mill Road" is a house's, though it is a postcode somewhere.
  const opensStreetLine =
    explanation.words.some(({ part, match }) => part === 'postcode' && match?.at === 0) &&
    !query[0]?.postcode &&
    query.some(
      ({ text }, at) => closesStreetName(text) && !opensStreetName(text) && !explanation.likenesses[at],
    );
  return (hasPostcode(explanation) && !opensStreetLine) || isPlausibleTown(search, explanation);
}
