import { countriesUsing } from '../text/postcodes';
import { closesStreetName } from '../text/vocabulary';
import type { TypedWord } from './typed-words';

export interface TypedPostcode {
  text: string;
  from: number;
  to: number;
  /** Those whose postcodes have its shape. */
  countries: string[];
}

/** The surest first. */
const SHAPES = [
  // British and Canadian, then Irish.
  /\b[a-z]{1,2}\d[a-z\d]? ?\d(?!(?:st|nd|rd|th) (?:st|av))[a-z][a-z\d]\b/g,
  /\b[a-z]\d[\dw] ?[ac-fhknprtv-y][\dac-fhknprtv-y]{3}\b/g,
  // Dutch, unless its letters begin a town's name: "2300 La Chaux-de-Fonds".
  /(?<=[a-z].*)\b\d{4} ?(?!(?:de|el|la|le|st)\b|(?:at|au|be|ch|dk|lu|no|nz) *$)[a-z]{2}\b/g,
  // Digits, unless they are the year of "rue du 8 Mai 1945".
  /(?<=[a-z].*)(?<!(?:mars|avril|mai|juin|juillet|aout|bre) |[-/\d])(?:\d{2,5}-\d{3,4}|\d{3} \d\d|\d{4,6})\b/g,
  // A British, Canadian or Irish one that is still being typed.
  /(?<=[a-z].*)\b(?<firstHalf>[a-z]{1,2}\d[a-z\d]?)(?: \d[a-z]?)?(?=[ ,.]*$)/g,
];
const SECOND_HALVES = ['1aa', '1a1', 'a111'];

/** A number that comes before "Road" with no comma between them is a house's. */
function isInStreetLine(words: TypedWord[], end: number): boolean {
  const later = words.filter(({ from }) => from >= end);
  const next = later.find(({ text, joint }) => joint === ',' || closesStreetName(text) || /^\d/.test(text));
  return next !== undefined && next.joint !== ',' && closesStreetName(next.text);
}

/** The part of the text that looks most like a postcode. */
export function findPostcode(plain: string, words: TypedWord[]): TypedPostcode | undefined {
  for (const shape of SHAPES) {
    const found = [...plain.matchAll(shape)].at(-1);
    if (!found) continue;
    const { 0: text, index: from, groups } = found;
    const to = from + text.length;
    if (/^\d/.test(text) && isInStreetLine(words, to)) continue;
    const wholes = groups ? SECOND_HALVES.map((half) => `${groups.firstHalf} ${half}`) : [text];
    const countries = wholes.flatMap(countriesUsing);
    if (countries.length > 0) return { text, from, to, countries };
  }
  return undefined;
}
