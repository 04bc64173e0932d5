import type { Position } from '@tradesman/contract/rules/distance';

// One inverted index holds a place's words, where it lies and how large it is, so that one scan can ask for
// "begins with ri, and lies around here". A word of the name is its own term; a mark sets each other sort apart.

/** One letter tells too little, and four fit few enough words for the index to list them when asked. */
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

/** A city's cells hold too many streets to read through, so a street's are parted by how its `word`s begin. */
export function cellTerm({ lat, lon }: Position, size: number, word = ''): string {
  return `${word.slice(0, 2)}~${size}/${Math.floor(lat / size)}/${Math.floor(((lon + 360) % 360) / size)}`;
}
