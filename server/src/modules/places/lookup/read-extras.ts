import { fold } from '../text/words';

export interface Extras {
  /** Such as "12" and "Flat 12". */
  flat: { id: string; label: string } | undefined;
  /** What was typed, with spaces in place of the flat. */
  withoutFlat: string;
  /** The same in lower case without accents, and with spaces in place of all else that no map knows. */
  plain: string;
}

const ID = String.raw`(?:[a-z]-?)?\d{1,4}(?:-?[a-z])?|[a-z](?!')`;
// "Flat 2/1, 14 Mill Road" has a number in two parts. In "Unit 4/52 Mill Road" the second part is the house's.
const SECOND_PART = String.raw`[-/.]\d{1,3}(?= *(?:,|$| \d))`;
const numberAfter = (words: string): RegExp =>
  new RegExp(String.raw`(?:${words})(?![a-z])[ .:#]*(?<id>(?:${ID})(?:${SECOND_PART})?)\b`, 'g');

const FLAT_NUMBERS = [
  String.raw`\b(?:flat|apt|apartment|unit|suite|studio|room|rm|app|appt|appart|appartement|logement|whg|wohnung|zimmer)`,
  // In other positions, these words may be part of a street's name.
  String.raw`(?<=^ *|, *)(?:door|porte|tur|shop)(?= *\d)`,
  String.raw`(?<=\d[a-z]?,? +)(?:bte|boite|bus)`,
  String.raw`\bste(?=[ .]*\d)|^u(?=\d+/)`,
  // With no other number, "#12" is the house.
  String.raw`(?<=\d.*)#|#(?= *\w+[-/, ]+\d)`,
].map(numberAfter);

const SIDE = '(?:,? (?:porte )?(?:left|right|gauche|droite|face|links|rechts))?';
const OTHER_FLAT_PARTS = [
  /\b(?:(?:ground|first|second|third|top|\d(?:st|nd|rd|th))[ -]floor|basement|garden|top) flat\b/g,
  new RegExp(
    String.raw`\b(?:(?:\d{1,2}(?:st|nd|rd|th|er|e|eme|\.)|ground|first|second|third|top) ?(?:floor|etage|og|stock)|rdc|rez.de.chaussee)${SIDE}\b`,
    'g',
  ),
  numberAfter(String.raw`\b(?:floor|bldg|bat|batiment|esc|escalier|etage)`),
  numberAfter(String.raw`(?<=^ *|, *)(?:level|block|building)`),
];

const NUMBER_SIGN = /\b(n°|no\.?|nr\.?) ?(?=\d)/g;
const NOT_ON_A_MAP = [
  /\b(digicode|bp|cs)\b\.? *[a-z]?\d{1,5}[a-z]?\b/g,
  /\bc\/o +[a-z]+/g,
  /\bcedex( \d\d?\b)?|\barr(ondissement|dt)?\b/g,
  // The country in "F-75004".
  /\b([a-z]|ch|nl)-(?=\d{4,5}\b)/g,
];

const asSpaces = (text: string): string => ' '.repeat(text.length);

export function blankOut(text: string, from: number, to: number): string {
  return text.slice(0, from) + asSpaces(text.slice(from, to)) + text.slice(to);
}

/** Keeps every character in its place, so that what is found in the result can be cut from the text as typed. */
function foldInPlace(text: string): string {
  return text.replace(/[A-Z]|[^ -~]/gu, (character) => {
    const folded = /\p{Pd}/u.test(character) ? '-' : fold(character);
    return folded.length === character.length ? folded : character;
  });
}

/** Sets apart the flat, the floor and the like, whose numbers would be taken for the house's. */
export function readExtras(typed: string): Extras {
  const text = typed.normalize();
  let withoutFlat = text;
  let plain = foldInPlace(text).replace(NUMBER_SIGN, asSpaces);
  const parts: { from: number; label: string; id: string | undefined }[] = [];
  for (const pattern of [...OTHER_FLAT_PARTS, ...FLAT_NUMBERS]) {
    for (const { 0: found, index: from, groups } of plain.matchAll(pattern)) {
      const to = from + found.length;
      const id = FLAT_NUMBERS.includes(pattern) ? groups?.id?.toUpperCase() : undefined;
      parts.push({ from, id, label: text.slice(from, to).replace(/(?<=^\p{L}{2,})(?=\d)/u, ' ') });
      plain = blankOut(plain, from, to);
      withoutFlat = blankOut(withoutFlat, from, to);
    }
  }
  for (const pattern of NOT_ON_A_MAP) plain = plain.replace(pattern, asSpaces);

  const label = parts
    .sort((a, b) => a.from - b.from)
    .map((part) => part.label)
    .join(', ')
    .replace(/^./u, (initial) => initial.toUpperCase());
  const id = (parts.length === 1 && parts[0]?.id) || label;
  return { flat: label ? { id, label } : undefined, withoutFlat, plain };
}
