import type { Door } from './claim-door';
import type { Candidate } from './find-candidates';
import { isKey, type PlaceWord } from './match-words';
import type { QueryWord } from './read-query';

export type NameKind = 'own' | 'short' | 'other';

/** How one place, under one of its names, accounts for the words of a query. */
export interface Explanation {
  place: Candidate;
  nameKind: NameKind;
  /** Those of its name, town, postcode and region. */
  words: PlaceWord[];
  name: PlaceWord[];
  /** For each word of the query, from 0 to 1. */
  likenesses: number[];
  door: Door | undefined;
}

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

/** Whether a type of street or a title was typed that the place lacks. */
export function hasOtherType(query: QueryWord[], { likenesses }: Explanation): boolean {
  return query.some(({ role, text }, at) => role === 'common' && text.length > 1 && !likenesses[at]);
}

/** The words of the query that matter and that the place does not account for. */
export function strayWords(query: QueryWord[], { likenesses }: Explanation): QueryWord[] {
  return query.filter(({ role }, at) => role === 'key' && !likenesses[at]);
}

/** A postcode that starts with a letter rules out other countries. Half of one may be a door code after the town. */
export function hasForeignPostcode(query: QueryWord[], explanation: Explanation): boolean {
  const typed = strayWords(query, explanation).find(({ postcode }) => postcode)?.postcode?.text ?? '';
  return /^[a-z]/.test(typed) && (typed.length > 4 || !isPlaced(explanation));
}
