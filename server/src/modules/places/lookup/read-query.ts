import { countryNamed } from '../text/countries';
import {
  closesStreetName,
  completesStreetName,
  firstWordOfOrdinal,
  opensStreetName,
  roleOf,
  synonymsOf,
  withOrdinalsInDigits,
  type Role,
} from '../text/vocabulary';
import { isNumber } from '../text/words';
import { findPostcode, type TypedPostcode } from './find-postcode';
import { typedWordsOf, type TypedWord } from './typed-words';

export const WEIGHTS: Record<Role, number> = { key: 1, number: 0.6, common: 0.5, link: 0.15, suffix: 0.15 };

export interface QueryWord extends TypedWord {
  role: Role;
  synonyms: readonly string[];
  /** The last word, which may be half typed. */
  isOpen: boolean;
  /** Set where the word may be part of a country's name. */
  countryCode?: string;
  /** Set where the word may be part of a postcode. */
  postcode?: TypedPostcode;
  /** "9th" or "11ème", which is never a house's number. */
  isOrdinal: boolean;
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

/** Takes the `plain` text that `readExtras` gives. */
export function readQuery(plain: string): QueryWord[] {
  const inDigits = withOrdinalsInDigits(plain);
  const typed = typedWordsOf(inDigits).slice(0, MAX_WORDS);
  const words = typed.map((word, index): QueryWord => {
    const { text, from, to } = word;
    const role = roleOf(text);
    const ending = role === 'number' ? inDigits.slice(from + text.length, to) : '';
    // The number of "9th Street" is what tells it from other streets.
    if (/^(st|nd|rd|th)$/.test(ending)) {
      const spelledOut = firstWordOfOrdinal(Number(text)) ?? [];
      return { ...word, role: 'key', synonyms: [text].concat(spelledOut), isOpen: false, isOrdinal: true };
    }
    const isSuffix = role === 'key' && isNumber(typed[index - 1]?.text ?? '') && NUMBER_SUFFIX.test(text);
    const isOpen = index === typed.length - 1;
    return {
      ...word,
      role: isSuffix ? 'suffix' : role,
      synonyms: synonymsOf(text),
      isOpen,
      isOrdinal: /[a-z]/.test(ending),
    };
  });

  // A short last word may be the start of a name: Rivoli in "12 ri", or Lancry in "rue de la".
  const last = words.at(-1);
  if (last && (last.role === 'suffix' || last.role === 'link') && !words.some(({ role }) => role === 'key'))
    last.role = 'key';

  // After a comma, it is a state or the start of a town: "London, ON".
  if (last?.role === 'link' && last.joint === ',' && last.text.length === 2) last.role = 'key';

  markCountries(words);
  const postcode = findPostcode(inDigits, words);
  for (const word of words)
    if (postcode && word.from >= postcode.from && word.from < postcode.to) word.postcode = postcode;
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

export function postcodeIn(query: QueryWord[]): TypedPostcode | undefined {
  return query.find(({ postcode }) => postcode)?.postcode;
}
