import { isNarrow } from '../text/postcodes';
import { closesStreetName, introducesPerson, isKeyWord, opensStreetName, roleOf } from '../text/vocabulary';
import type { Explanation } from './explain';
import { isSure, type PlaceWord } from './match-words';
import { namesStreet, type QueryWord } from './read-query';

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
  // Nor is "Lyon, 12 rue Inconnue" the Rue de Lyon.
  if (name[0]?.match && opensStreetName(name[0].text) && name[0].match.at > first) return false;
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

/** The rest of the query may be a street that we do not hold, or a sentence with some town's name in it by chance. */
function isTownAmongOtherWords(query: QueryWord[], explanation: Explanation): boolean {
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
  // An address ends with its town. Earlier on, a lesser one needs its own name, and few other words or a street.
  if (place.population < CITY && strays.some((word) => query.indexOf(word) > last)) {
    if (!isExact || nameKind === 'other' || (!hasStreet && strays.length > 1)) return false;
  }
  const isLarge = place.population >= LARGE_TOWN;
  return isExact ? isLarge || hasStreet : isLarge && hasStreet;
}

function isPlausibleTown(query: QueryWord[], explanation: Explanation): boolean {
  const { name, nameKind, place, likenesses } = explanation;
  if (!name.some(isTyped)) return false;
  const [first, last] = spanOf(name);
  if (!likenesses[last + 1] && namesStreet(query, first, last)) return false;
  // In "rue Madame, Paris" the title is a street's name, but "chez Martin" is not in Slovakia.
  if (introducesPerson(query[first - 1]?.text ?? '') && !namesStreet(query, first - 1, first - 1))
    return false;

  // Other names of up to three letters are mostly airports' codes.
  const isCode = nameKind === 'other' && name.length === 1 && /^[a-z]{1,3}$/.test(lettersOf(name));
  if (isCode && place.population < METROPOLIS) return false;

  if (strayWords(query, explanation).length > 0 || hasOtherType(query, explanation))
    return isTownAmongOtherWords(query, explanation);
  const typed = lettersOf(query);
  return (
    place.population >= LARGE_TOWN ||
    typed.length >= SHORTEST_MISSPELLED_VILLAGE ||
    lettersOf(name).includes(typed)
  );
}

/** Whether someone who typed this could have meant the place. Nonsense should find nothing. */
export function isPlausible(query: QueryWord[], explanation: Explanation): boolean {
  if (explanation.place.kind === 'street') return isPlausibleStreet(query, explanation);
  return hasPostcode(explanation) || isPlausibleTown(query, explanation);
}
