import type { PlaceFeature } from '@tradesman/contract/api/places';
import type { Position } from '@tradesman/contract/rules/distance';

export interface Address extends Position {
  /** The number and street, or whatever the user typed. For a bare town, its name. */
  line: string;
  city: string;
  postcode?: string | null;
  /** Enough to search around, too little to send someone to. */
  isTown?: boolean;
  /** These two come only with a saved address. */
  flat?: string | null;
  accessNotes?: string | null;
}

export function addressOf({ geometry, properties }: PlaceFeature): Address {
  const [lon, lat] = geometry.coordinates;
  const { name, city, postcode = null, street } = properties;
  return { line: name, city, postcode, lat, lon, isTown: !street };
}

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s,.'’-]/g, '');

/** "12 Rue Exemple, 75004 Paris". A typed line may already end with its town or hold its postcode. */
export function addressText({ line, city, postcode }: Pick<Address, 'line' | 'city' | 'postcode'>): string {
  if (line === city) return [postcode, city].filter(Boolean).join(' ');
  const [, ...afterStreet] = line.split(',');
  const typedTown =
    plain(afterStreet.join()).includes(plain(city)) || (!postcode && plain(line).endsWith(plain(city)));
  const typedPostcode = plain(line).includes(plain(postcode ?? ''));
  const locality = [!typedPostcode && postcode, !typedTown && city].filter(Boolean).join(' ');
  return locality ? `${line}, ${locality}` : line;
}

const HOUSE_NUMBER = /^\d{1,5}(?: ?(?:bis|ter|quater)|[a-z])?\b|\b\d{1,3}(?: ?(?:bis|ter|quater)|[a-z])?\b/gi;

/** The line to offer for a suggestion that is less exact than what was typed, so that nothing typed is lost. */
export function lineToKeep(typed: string, { properties }: PlaceFeature): string {
  const { street, label } = properties;
  if (street) {
    const houseNumber = typed.match(HOUSE_NUMBER)?.find((number) => !street.split(' ').includes(number));
    if (!houseNumber) return street;
    return typed.startsWith(houseNumber) ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
  }
  const isOnlyTheTown = typed.split(/[\s,]+/).every((word) => plain(label).includes(plain(word)));
  return isOnlyTheTown ? '' : typed;
}
