import { haversineKm } from '@tradesman/contract/rules/distance';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { roleOf, synonymsOf } from './text/vocabulary';
import { isNumber, wordsOf } from './text/words';

export interface Door {
  addressLine: string;
  flat: string | null;
  lat: number | null;
  lon: number | null;
}

/** A door with its words, which are slow to work out. */
export interface ReadDoor extends Door {
  /** Up to the end of the street's name, since the town and the postcode come and go. */
  street: string[];
  unit: string;
}

// One of the two may only have been placed at the centre of its town.
const SAME_TOWN_KM = 5;
const WORDS_FOR_A_FLAT = new Set([
  'flat',
  'apartment',
  'apt',
  'appartement',
  'appart',
  'appt',
  'app',
  'no',
  'n',
]);

export function readDoor<Given extends Door>(door: Given): Given & ReadDoor {
  const parts = door.addressLine.split(',').map((part) => wordsOf(part));
  const namesAStreet = (word: string): boolean =>
    word.length > 1 && !isNumber(word) && roleOf(word) !== 'suffix' && !WORDS_FOR_A_FLAT.has(word);
  const end = parts.findIndex((words) => words.some(namesAStreet)) + 1 || parts.length;
  const unit = wordsOf(door.flat ?? '').filter((word) => !WORDS_FOR_A_FLAT.has(word));
  return { ...door, street: parts.slice(0, end).flat(), unit: unit.join(' ') };
}

/** Whatever their case, accents, punctuation and abbreviations. A flat that was left out matches any. */
export function isSameDoor(a: ReadDoor, b: ReadDoor): boolean {
  if (a.street.length !== b.street.length || (a.unit && b.unit && a.unit !== b.unit)) return false;
  if (!a.street.every((word, index) => meanTheSame(word, b.street[index] ?? ''))) return false;
  const [here, there] = [positionOf(a), positionOf(b)];
  return a.addressLine === b.addressLine || !here || !there || haversineKm(here, there) <= SAME_TOWN_KM;
}

const meanTheSame = (a: string, b: string): boolean => a === b || synonymsOf(a).includes(b);
