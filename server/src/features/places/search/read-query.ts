import { countryNamed } from '../text/countries';
import { closesStreetName, opensStreetName, roleOf, synonymsOf, type Role } from '../text/vocabulary';
import { fold, isNumber, wordsOf } from '../text/words';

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

const FLAT =
  /(\b(flat|apt|apartment|unit|suite|floor|room|app|appt|appart|appartement|bat|batiment|esc|escalier|etage|whg|wohnung|bp|cs)\b\.?|#) ?([a-z]?\d{1,5}[a-z]?|[a-z])\b/g;
const FLOOR = /\b(\d{1,2}(st|nd|rd|th|er|e|eme|\.)|ground|first|second|third|top) ?(floor|etage|og|stock)\b/g;
const POSTAL_JARGON = /\bcedex( \d\d?\b)?|\barr(ondissement|dt)?\b|\b(n°|no\.?|nr\.?) ?(?=\d)/g;
const NUMBER_SUFFIX = /^(bis|ter|quater|[a-z]{1,2}\d{0,2})$/;

export function readQuery(typed: string): QueryWord[] {
  const texts = wordsOf(fold(typed).replace(FLOOR, ' ').replace(FLAT, ' ').replace(POSTAL_JARGON, ' ')).slice(
    0,
    MAX_WORDS,
  );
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

  for (let from = 0; from < words.length; from++) {
    for (let to = from + 1; to <= Math.min(words.length, from + LONGEST_COUNTRY_NAME); to++) {
      const countryCode = from === 0 || to === words.length ? countryNamed(texts.slice(from, to)) : undefined;
      // "De", "la" and "st" are countries' codes only at the very end.
      const isPlainWord = to === 1 && words[0]?.role !== 'key';
      if (countryCode && !isPlainWord)
        for (const word of words.slice(from, to)) word.countryCode ??= countryCode;
    }
  }
  return words;
}

/** Whether the words from `first` to `last` follow "rue de" or precede "road", and so name a street. */
export function namesStreet(query: QueryWord[], first: number, last: number): boolean {
  const before = query.slice(0, first).findLastIndex(({ role }) => role !== 'link');
  const typeBefore = query[before]?.text ?? '';
  // In "Park Avenue, London" the avenue already has its name.
  const isTaken =
    closesStreetName(typeBefore) &&
    query.slice(0, before).some(({ role }, index) => (index > 0 ? role !== 'suffix' : role !== 'number'));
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
