import { countryNamed } from '../text/countries';
import {
  closesStreetName,
  completesStreetName,
  opensStreetName,
  roleOf,
  synonymsOf,
  type Role,
} from '../text/vocabulary';
import { isNumber, wordsOf } from '../text/words';
import { withoutExtras } from './without-extras';

export const WEIGHTS: Record<Role, number> = { key: 1, number: 0.6, common: 0.5, link: 0.15, suffix: 0.15 };

export interface QueryWord {
  text: string;
  role: Role;
  synonyms: readonly string[];
  /** The last word, which may be half typed. */
  isOpen: boolean;
  /** Set where the word may be part of a country's name. */
  countryCode?: string;
}

const MAX_WORDS = 16;
const LONGEST_COUNTRY_NAME = 5;

const NUMBER_SUFFIX = /^(bis|ter|quater|[a-z]{1,2}\d{0,2})$/;

/** A country is named at the start or the end. */
function markCountries(words: QueryWord[]): void {
  for (let length = 1; length <= Math.min(words.length, LONGEST_COUNTRY_NAME); length++) {
    // "De", "la" and "st" are countries' codes only at the very end.
    if (length > 1 || words[0]?.role === 'key') markCountry(words.slice(0, length));
  }
  for (let length = Math.min(words.length - 1, LONGEST_COUNTRY_NAME); length > 0; length--)
    markCountry(words.slice(-length));
}

function markCountry(words: QueryWord[]): void {
  const countryCode = countryNamed(words.map(({ text }) => text));
  for (const word of words) word.countryCode ??= countryCode;
}

export function readQuery(typed: string): QueryWord[] {
  const texts = wordsOf(withoutExtras(typed)).slice(0, MAX_WORDS);
  const words = texts.map((text, index): QueryWord => {
    const role = roleOf(text);
    const isSuffix = role === 'key' && isNumber(texts[index - 1] ?? '') && NUMBER_SUFFIX.test(text);
    return {
      text,
      role: isSuffix ? 'suffix' : role,
      synonyms: synonymsOf(text),
      isOpen: index === texts.length - 1,
    };
  });

  // "12 ri" is on its way to Rivoli, and "rue de la" may be on its way to Lancry.
  const last = words.at(-1);
  if (last && (last.role === 'suffix' || last.role === 'link') && !words.some(({ role }) => role === 'key'))
    last.role = 'key';

  markCountries(words);
  return words;
}

/** Whether it may be initials or a word without its vowels: "v hugo", "jp timbaud", "sts peres". */
export function mayBeShortened({ text, role, isOpen }: QueryWord): boolean {
  return role === 'key' && !isOpen && /^([a-z]|[b-df-hj-np-tv-xz]{2,4})$/.test(text);
}

/** Whether the words from `first` to `last` follow "rue de" or precede "road", and so name a street. */
export function namesStreet(query: QueryWord[], first: number, last: number): boolean {
  const before = query.slice(0, first).findLastIndex(({ role }) => role !== 'link');
  const typeBefore = query[before]?.text ?? '';
  // In "Park Avenue, London" and "Grande Rue, Sèvres" the street already has its name.
  const isTaken = closesStreetName(typeBefore)
    ? query.slice(0, before).some(({ role }, index) => (index > 0 ? role !== 'suffix' : role !== 'number'))
    : before === first - 1 && completesStreetName(query[before - 1]?.text ?? '');
  const typeAfter = query[last + 1]?.text ?? '';
  return (
    (opensStreetName(typeBefore) && !isTaken) || (closesStreetName(typeAfter) && !opensStreetName(typeAfter))
  );
}

/** False while only a street has been typed: "12 rue de rivo". */
export function mayNameTown(query: QueryWord[]): boolean {
  const hasHouseNumber = query[0]?.role === 'number' && query.length > 1;
  return query.some(({ role, text }, at) => {
    if (role === 'key') return !namesStreet(query, at, at);
    return !hasHouseNumber || (role === 'number' && text.length > 3);
  });
}
