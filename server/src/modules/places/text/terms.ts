import type { Position } from '@tradesman/contract/rules/distance';

// One inverted index holds a place's words, where it lies and how large it is, so that one scan can ask for
// "begins with ri, and lies around here". A word of the name is stored as it is. Other terms start with a sign.

/** Longer prefixes match few enough words to be searched for directly. One letter matches too many to be of use. */
export const STORED_PREFIX_LENGTHS = [2, 3];

// Sizes in degrees, smallest first. Towns have cells and tiers of their own, so that streets cannot crowd them out.
export const STREET_CELLS = [0.02, 0.1, 1];
export const TOWN_CELLS = [0.5, 4];

/** Largest first. */
export const POPULATION_TIERS = [1_000_000, 100_000, 10_000];

export const prefixTerm = (letters: string): string => `^${letters}`;
/** A word of the town, postcode or state that the place lies in. */
export const withinTerm = (word: string): string => `@${word}`;
/** A word of a name that has no key word: Grande Rue, North Street, 5th Avenue. */
export const bareTerm = (word: string): string => `=${word}`;
export const countryTerm = (countryCode: string): string => `#${countryCode}`;
export const populationTerm = (tier: number, isTown: boolean): string => `${isTown ? '+' : '%'}${tier}`;

/** A street's cell terms also hold the first letters of a `word` of its name, since a city's cell has many streets. */
export function cellTerm({ lat, lon }: Position, size: number, word = ''): string {
  return `${word.slice(0, 2)}~${size}/${Math.floor(lat / size)}/${Math.floor(((lon + 360) % 360) / size)}`;
}
