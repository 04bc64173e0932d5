import { isNarrow, postalAreaOf } from '../text/postcodes';
import { isWithinTypos } from '../text/typos';
import { closesStreetName, isCompassPoint, opensStreetName, roleOf } from '../text/vocabulary';
import { isNumber } from '../text/words';
import {
  hasForeignPostcode,
  hasOtherType,
  hasPostcode,
  isPlaced,
  strayWords,
  type Explanation,
} from './explanation';
import type { Search } from './find-candidates';
import { isKey, isSure, isTyped, spanOf, type PlaceWord } from './match-words';
import type { QueryWord } from './read-query';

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

/** Whether someone who typed this could have meant the street. Nonsense should find nothing. */
export function isPlausibleStreet({ query }: Search, explanation: Explanation): boolean {
  const { name, place } = explanation;
  if (hasForeignPostcode(query, explanation)) return false;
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
