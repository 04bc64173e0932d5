import { isNarrow } from '../text/postcodes';
import { closesStreetName, isKeyWord, opensStreetName, roleOf } from '../text/vocabulary';
import type { Explanation } from './explain';
import { isSure, type PlaceWord } from './match-words';
import { namesStreet, type QueryWord } from './read-query';

// Some village's name is within a typo of almost any short word.
const LARGE_TOWN = 20_000;
const METROPOLIS = 800_000;
const SHORTEST_MISSPELLED_VILLAGE = 5;

const isKey = ({ text }: PlaceWord): boolean => isKeyWord(text);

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

/** The first and the last word of the query that are part of the name. */
function spanOf(name: PlaceWord[]): [number, number] {
  const positions = name.flatMap(({ match }) => match?.at ?? []);
  return [Math.min(...positions), Math.max(...positions)];
}

/** "Rue Victor Inconnu" is not Rue Victor Hugo, nor is "Chemin des Lilas, Ossun" the Chemin d'Ossun. */
function standsOutAmongStrays(query: QueryWord[], explanation: Explanation): boolean {
  const { name, likenesses } = explanation;
  const [first, last] = spanOf(name);
  if (query.some(({ role }, at) => at > first && at < last && role === 'key' && !likenesses[at]))
    return false;
  const mayLackType = isPlaced(explanation) && !hasOtherType(query, explanation);
  const isOptional = ({ text }: PlaceWord): boolean =>
    roleOf(text) === 'link' || (mayLackType && (opensStreetName(text) || closesStreetName(text)));
  return name.every((word) => isTyped(word) || isOptional(word)) && name.some(isSure);
}

function isPlausibleStreet(query: QueryWord[], explanation: Explanation): boolean {
  const { name, place } = explanation;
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

function isPlausibleTown(query: QueryWord[], explanation: Explanation): boolean {
  const { name, place, likenesses, isOtherName } = explanation;
  if (!name.some(isTyped)) return false;
  const [first, last] = spanOf(name);
  if (!likenesses[last + 1] && namesStreet(query, first, last)) return false;

  // Other names of up to three letters are mostly airports' codes.
  const isCode = isOtherName && /^[a-z]{1,3}$/.test(name.map(({ text }) => text).join());
  if (isCode && place.population < METROPOLIS) return false;

  const isLarge = place.population >= LARGE_TOWN;
  const hasStreet = query.some(({ role }, at) => (role === 'number' || role === 'common') && !likenesses[at]);
  if (strayWords(query, explanation).length === 0 && !hasOtherType(query, explanation)) {
    const typed = query.map(({ text }) => text).join('');
    return (
      isLarge ||
      typed.length >= SHORTEST_MISSPELLED_VILLAGE ||
      name
        .map(({ text }) => text)
        .join('')
        .includes(typed)
    );
  }
  const keys = name.filter(isKey);
  // Among other words, a town's name must be whole: "Park Avenue, Stuart" is not the town of Stuart Park.
  const isBroken = query
    .slice(first, last)
    .some(({ role }, more) => role !== 'link' && !likenesses[first + more]);
  if (isBroken || keys.length === 0 || !keys.every(isTyped)) return false;
  return keys.every(isSure) ? isLarge || hasStreet : isLarge && hasStreet;
}

/** Whether someone who typed this could have meant the place. Nonsense should find nothing. */
export function isPlausible(query: QueryWord[], explanation: Explanation): boolean {
  if (explanation.place.kind === 'street') return isPlausibleStreet(query, explanation);
  return hasPostcode(explanation) || isPlausibleTown(query, explanation);
}
