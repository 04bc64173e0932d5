import { fold } from './words';

/** One spelling for each house number: "8b" for "8 bis", and "118½" for "118 1/2". */
export function plainNumber(written: string): string {
  if (/^[1-9]\d*$/.test(written)) return written;
  return fold(written.replace('½', ' 1/2'))
    .replace(/ *([-/]) */g, '$1')
    .replace(/(?<=\d)[ -]+1\/2\b/, '½')
    .replace(/ (?=[a-z])|\b0+(?=\d)/g, '')
    .replace(/(?<=\d)(bis|ter|quater)\b/g, (suffix) => suffix.charAt(0));
}

interface Whereabouts {
  countryCode: string | null;
  stateCode: string | null;
}

// Two numbers mean different things in different countries. These lists go by what is written between them.
const FLAT_THEN_HOUSE: Record<string, string> = {
  '/': 'AU CA NZ',
  '-': 'AU CA NZ',
  ' ': 'AU CA GB IE NZ',
};
const HOUSE_THEN_FLAT: Record<string, string> = { '/': 'AT BE PL', '-': 'EE LT LV NL' };
const WITHOUT_RANGES = 'CA CO EE JP KR LT LV NL';
const STATES_WITH_TWO_PART_NUMBERS = 'HI NJ NY';
const LONGEST_RANGE = 10;

const isAmong = (codes: string | undefined, code: string | null): boolean =>
  code !== null && Boolean(codes?.split(' ').includes(code));

/** Where "37-18" is one number, which people also write as 3718. */
export function hasTwoPartNumbers({ countryCode, stateCode }: Whereabouts): boolean {
  return countryCode === 'US' && isAmong(STATES_WITH_TWO_PART_NUMBERS, stateCode);
}

/** The numbers that a range covers on its side of the street: 16, 18 and 20 for "16-20". None if it is no range. */
export function numbersInRange(plain: string, where: Whereabouts): string[] {
  const [, first, between, last] = /^(\d+)([-/ ])(\d+)$/.exec(plain) ?? [];
  if (!first || hasTwoPartNumbers(where) || isAmong(WITHOUT_RANGES, where.countryCode)) return [];
  const length = Number(last) - Number(first);
  if (between !== '-' && where.countryCode !== 'FR') return [];
  if (length < 1 || length > LONGEST_RANGE || (length > 1 && length % 2 === 1)) return [];
  const step = Math.min(length, 2);
  return Array.from({ length: length / step + 1 }, (_, index) => String(Number(first) + index * step));
}

/** The first parts of the hyphenated numbers that may stand for this one: 16 for 18, and 37 for 3718. */
export function firstPartsFor(number: number): number[] {
  const rangeStarts = Array.from({ length: LONGEST_RANGE }, (_, index) => number - index - 1);
  return [...rangeStarts, Math.floor(number / 100)].filter((start) => start > 0);
}

/** "4/52" is flat 4 at number 52 in Australia, and flat 52 at number 4 in Poland. */
export function splitOffFlat(
  plain: string,
  { countryCode }: Whereabouts,
): { house: string; flat: string } | undefined {
  const [, first, between = '', rest] = /^([^-/ ]+)([-/ ])(.+)$/.exec(plain) ?? [];
  if (!first || !rest) return undefined;
  if (/^[a-z]/.test(first) || isAmong(FLAT_THEN_HOUSE[between], countryCode))
    return { house: rest, flat: first };
  return isAmong(HOUSE_THEN_FLAT[between], countryCode) ? { house: first, flat: rest } : undefined;
}

/** There, a house number may have five digits, and a flat's may follow the street with no word before it. */
export const isNorthAmerican = ({ countryCode }: Whereabouts): boolean => isAmong('CA US', countryCode);
