import { putsNumberAfterStreet } from '../text/countries';
import {
  hasTwoPartNumbers,
  isNorthAmerican,
  numbersInRange,
  plainNumber,
  splitOffFlat,
} from '../text/house-numbers';
import { isNumber } from '../text/words';
import type { Candidate, House } from './find-candidates';
import { spanOf, type PlaceWord } from './match-words';
import type { QueryWord } from './read-query';

/** Words of the query that belong together as a number: "8 bis", "118 1/2", "4/52". */
interface TypedNumber {
  first: number;
  last: number;
  text: string;
}

export interface Door extends TypedNumber {
  /** Missing when the street has no such number. */
  house?: House;
  flat?: string;
}

const SUFFIX = /^(bis|ter|quater|[a-z])$/;
const FLAT_WITH_LETTER = /^[a-z]\d+$/;

function typedNumbers(query: QueryWord[], likenesses: number[], place: Candidate): TypedNumber[] {
  const numbers: TypedNumber[] = [];
  query.forEach(({ text, role, joint, postcode, isOrdinal }, at) => {
    if (likenesses[at] || isOrdinal) return;
    const isTooLong = role === 'number' && text.length > (isNorthAmerican(place) ? 6 : 4);
    if (isTooLong || (postcode && postcode.text.length > 4)) return;

    const current = numbers.at(-1);
    // The "E" of "12E Main Street" is a suffix, but not that of "12 E Main Street".
    const isSuffix =
      joint === '' ||
      (SUFFIX.test(text) && role !== 'common') ||
      (current?.last === at - 1 && houseNumbered(`${current.text} ${text}`, place));
    // A comma ends a number, except at the start of "3, 14 Mill Road".
    const isJoined = joint !== ',' || (at === 1 && role === 'number');
    if (current?.last === at - 1 && isJoined && !postcode && (role === 'number' || isSuffix)) {
      current.last = at;
      current.text += joint.replace(',', ' ') + text;
    } else if (role === 'number' || FLAT_WITH_LETTER.test(text)) numbers.push({ first: at, last: at, text });
  });
  return numbers;
}

/** The house of that number, or the one whose range or two-part number stands for it. */
function houseNumbered(typed: string, place: Candidate): House | undefined {
  const houses = place.houses ?? [];
  const plain = plainNumber(typed);
  const same = houses.filter(({ label }) => plainNumber(label) === plain);
  // A street may have both "8B" and "8 bis".
  const isSpelledOut = (number: string): boolean => /[a-z]{3}/.test(number);
  if (same.length > 0)
    return same.find(({ label }) => isSpelledOut(label) === isSpelledOut(typed)) ?? same[0];
  return houses.find(({ label }) =>
    hasTwoPartNumbers(place)
      ? label.replace('-', '') === typed.replace(/(?<=^\d+)[- ](?=\d{2,}$)/, '')
      : numbersInRange(plainNumber(label), place).includes(plain),
  );
}

function doorNumbered(typed: string, place: Candidate): Pick<Door, 'house' | 'flat'> {
  const house = houseNumbered(typed, place);
  if (house) return { house };
  const plain = plainNumber(typed);
  const range = numbersInRange(plain, place);
  if (range.length > 0) return { house: range.map((number) => houseNumbered(number, place)).find(Boolean) };
  const parts = splitOffFlat(plain, place);
  const rest = parts && doorNumbered(parts.house, place);
  return rest?.house && !rest.flat ? { house: rest.house, flat: parts?.flat.toUpperCase() } : {};
}

/**
 * Finds the house number among the words that are left over, and marks it in `likenesses` if the street has it.
 * Only one number is tried, the one beside the street's name: any other would give a neighbour's house.
 */
export function claimDoor(
  query: QueryWord[],
  likenesses: number[],
  name: PlaceWord[],
  place: Candidate,
): Door | undefined {
  const numbers = typedNumbers(query, likenesses, place);
  const [start, end] = spanOf(name);
  const mayBeHouse = numbers.filter(
    ({ first, text }) => !FLAT_WITH_LETTER.test(text) && (!query[first]?.postcode || first === end + 1),
  );
  const before = mayBeHouse.findLast(({ last }) => last < start);
  // The 10 of "9 E 10 St" is not a house in E 9th St.
  const hasNumberInName = name.some(({ text }) => isNumber(text));
  const after = mayBeHouse.find(({ first }) => first > (hasNumberInName ? end : start));
  const typed =
    putsNumberAfterStreet(place.countryCode) && after?.first === end + 1 ? after : (before ?? after);
  if (!typed) return undefined;

  const door: Door = { ...typed, ...doorNumbered(typed.text, place) };
  if (!door.house) return door;
  likenesses.fill(1, typed.first, typed.last + 1);
  const flat = isNorthAmerican(place) && numbers.find((other) => other !== typed && other.first === end + 1);
  if (flat) {
    door.flat ??= flat.text.toUpperCase();
    likenesses.fill(1, flat.first, flat.last + 1);
  }
  return door;
}
