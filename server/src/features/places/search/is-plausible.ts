import { isNarrow } from '../text/postcodes';
import { roleOf, isKeyWord } from '../text/vocabulary';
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

/** The words of the query that matter and that the place does not account for. */
export function strayWords(query: QueryWord[], { likenesses }: Explanation): QueryWord[] {
  return query.filter(({ role }, at) => role === 'key' && !likenesses[at]);
}

function isPlausibleStreet(query: QueryWord[], explanation: Explanation): boolean {
  const { name, place, likenesses } = explanation;
  if (isNarrow(place.postcode) && hasPostcode(explanation) && strayWords(query, explanation).length === 0)
    return true;
  const telling = name.some(isKey) ? name.filter(isKey) : name.filter(({ text }) => roleOf(text) !== 'link');
  // "Rue Victor Inconnu" is not Rue Victor Hugo, though "Rue Victor" may be.
  if (strayWords(query, explanation).length > 0) {
    // Nor is "Chemin des Lilas, Ossun" the Chemin d'Ossun, or "London Road, Bath" a Bath Street.
    const positions = name.flatMap(({ match }) => match?.at ?? []);
    const isUnbroken = query.every(
      ({ role }, at) =>
        role !== 'key' || likenesses[at] || at < Math.min(...positions) || at > Math.max(...positions),
    );
    const hasOtherType =
      query.some(({ role }, at) => role === 'common' && !likenesses[at]) && !name.every(({ match }) => match);
    return isUnbroken && !hasOtherType && telling.every(({ match }) => match) && name.some(isSure);
  }
  const named = query.some(({ role }) => role === 'key')
    ? name.filter((word) => telling.includes(word) || query[word.match?.at ?? -1]?.role === 'key')
    : name;
  return named.some(({ match }) => match);
}

function isPlausibleTown(query: QueryWord[], explanation: Explanation): boolean {
  const { name, place, likenesses, isOtherName } = explanation;
  const positions = name.flatMap(({ match }) => match?.at ?? []);
  if (positions.length === 0) return false;
  const [first, last] = [Math.min(...positions), Math.max(...positions)];
  if (!likenesses[last + 1] && namesStreet(query, first, last)) return false;

  // Other names this short are mostly airports' codes.
  if (
    isOtherName &&
    name.length === 1 &&
    /^[a-z]{1,3}$/.test(name[0]?.text ?? '') &&
    place.population < METROPOLIS
  )
    return false;

  const isLarge = place.population >= LARGE_TOWN;
  const hasStreet = query.some(({ role }, at) => (role === 'number' || role === 'common') && !likenesses[at]);
  if (strayWords(query, explanation).length === 0) {
    const [{ text } = { text: '' }] = query;
    const isShortSlip =
      query.length === 1 &&
      text.length < SHORTEST_MISSPELLED_VILLAGE &&
      !name.some((word) => word.text.startsWith(text));
    return isLarge || !isShortSlip;
  }
  const isWhole =
    name.filter(isKey).every(({ match }) => match) && name.some((word) => word.match && isKey(word));
  return isWhole && (name.filter(isKey).every(isSure) ? isLarge || hasStreet : isLarge && hasStreet);
}

/** Whether someone who typed this could have meant the place. Nonsense should find nothing. */
export function isPlausible(query: QueryWord[], explanation: Explanation): boolean {
  if (explanation.place.kind === 'street') return isPlausibleStreet(query, explanation);
  return hasPostcode(explanation) || isPlausibleTown(query, explanation);
}
