import type { PlaceFeature } from '@tradesman/contract/api/places';
import type { Position } from '@tradesman/contract/rules/distance';
import { fold } from '../../text/fold';

/** How to get from the street to the door. */
export interface Access {
  flat?: string | null;
  accessNotes?: string | null;
}

export interface Address extends Position, Access {
  /** The number and street, or whatever the user typed. For a bare town, its name. */
  line: string;
  city: string;
  postcode?: string | null;
  /** Enough to search around, too little to send someone to. */
  isTown?: boolean;
  /** True if the position is the door itself, and not just its street or town. */
  exactPosition?: boolean;
  /** These two come only with a saved address. */
  id?: string;
  label?: string;
}

export function addressOf({ geometry, properties }: PlaceFeature): Address {
  const [lon, lat] = geometry.coordinates;
  const { name, city, postcode = null, street, type } = properties;
  return { line: name, city, postcode, lat, lon, isTown: !street, exactPosition: type === 'house' };
}

/**
 * What a form's flat and access notes become when its address changes. What the user typed in those fields stays.
 * What came with the earlier address goes, and its notes even if edited, so that its code is not sent for another door.
 */
export function accessAfterChange(
  fields: Access,
  earlier: Access | null | undefined,
  picked: Access,
): Record<keyof Access, string> {
  const typedFlat = fields.flat !== earlier?.flat && fields.flat;
  const typedNotes = !earlier?.accessNotes && fields.accessNotes;
  return { flat: picked.flat || typedFlat || '', accessNotes: picked.accessNotes || typedNotes || '' };
}

/** "12 Rue Exemple, 75004 Paris". A typed line may already end with its town or hold its postcode. */
export function addressText({ line, city, postcode }: Pick<Address, 'line' | 'city' | 'postcode'>): string {
  if (line === city) return [postcode, city].filter(Boolean).join(' ');
  const [, ...afterStreet] = line.split(',');
  const typedPostcode = fold(line).includes(fold(postcode ?? ''));
  const typedTown =
    fold(afterStreet.join()).includes(fold(city)) || (typedPostcode && fold(line).endsWith(fold(city)));
  const locality = [!typedPostcode && postcode, !typedTown && city].filter(Boolean).join(' ');
  return locality ? `${line}, ${locality}` : line;
}

const HOUSE_NUMBER = '\\d{1,5}(?: ?(?:bis|ter|quater)|[a-z])?\\b';
// With whatever comes before a comma, as in "Flat 2, 8".
const LEADING_NUMBER = new RegExp(`^(?:[^,\\d]{1,12}\\d*[a-z]?, *)?${HOUSE_NUMBER}`, 'i');
const ANY_NUMBER = new RegExp(`\\b${HOUSE_NUMBER}`, 'gi');

/** The line to offer for a suggestion that is less exact than what was typed, so that nothing typed is lost. */
export function lineToKeep(typed: string, { properties }: PlaceFeature): string {
  const { street, postcode, label } = properties;
  if (!street) {
    const words = typed.split(/[\s,]+/);
    const isOnlyTheTown = words.length === 1 || words.every((word) => fold(label).includes(fold(word)));
    return isOnlyTheTown ? '' : typed;
  }
  const [leading] = LEADING_NUMBER.exec(typed) ?? [];
  if (leading && leading !== postcode) return `${leading} ${street}`;
  const trailing = typed
    .match(ANY_NUMBER)
    ?.find((number) => number !== postcode && !street.split(' ').includes(number));
  return trailing ? `${street} ${trailing}` : street;
}
