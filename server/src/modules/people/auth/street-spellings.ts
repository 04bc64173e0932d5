import { readExtras } from '../../places/lookup/read-extras';

const WORDS_WITH_DIGITS = /\S*\d\S*/g;

const countWords = (text: string): number => text.trim().split(/\s+/).length;

/** The shorter ways in which someone would give this address: without its flat, and its postcode or town or both. */
export function streetSpellings(addressLine: string): string[] {
  const parts = readExtras(addressLine).withoutFlat.split(',');
  const beginnings = parts.map((_, index) => parts.slice(0, index + 1).join(' '));
  // The street ends once it has a number and a name. With no number, it must be more than a "Church Lane".
  const end = beginnings.findIndex((text, index) =>
    /\d/.test(text) ? countWords(text) >= 2 : index === parts.length - 2 && countWords(text) >= 3,
  );
  const street = beginnings[end];
  if (!street) return [];
  return beginnings
    .slice(end)
    .flatMap((text) => [text, street + text.slice(street.length).replace(WORDS_WITH_DIGITS, '')]);
}
