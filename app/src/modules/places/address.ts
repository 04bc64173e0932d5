import type { DoorContact } from '@tradesman/contract/api/fields';
import type { PlaceFeature } from '@tradesman/contract/api/places';
import { haversineKm, type Position } from '@tradesman/contract/rules/distance';
import { fold } from '../../text/fold';

/** How to get from the street to the door. */
export interface Access {
  flat?: string | null;
  accessNotes?: string | null;
}

export interface Address extends Position, Access, DoorContact {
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
  const { name, city, postcode = null, street, type, flatLabel: flat } = properties;
  return { line: name, city, postcode, lat, lon, flat, isTown: !street, exactPosition: type === 'house' };
}

/** A line that the user wrote, placed for now at the centre of its town or street. */
export function lineAt(line: string, place: PlaceFeature): Address {
  const { city, lat, lon } = addressOf(place);
  return { line, city, postcode: null, lat, lon, isTown: false, exactPosition: false };
}

const SAME_TOWN_KM = 40;

export function areInSameTown(one: Position, other: Position): boolean {
  return haversineKm(one, other) < SAME_TOWN_KM;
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

export function hasContact(door: DoorContact | undefined): boolean {
  return !!(door?.contactName || door?.contactPhone);
}

/** As a form holds it. */
export function contactOf(door: DoorContact | undefined): Record<keyof DoorContact, string> {
  return { contactName: door?.contactName ?? '', contactPhone: door?.contactPhone ?? '' };
}

/** Someone who came with the earlier address goes with it. Someone whom the user added stays. */
export function contactAfterChange(
  fields: DoorContact,
  earlier: DoorContact | undefined,
  picked: DoorContact,
): DoorContact {
  return contactOf(hasContact(picked) || hasContact(earlier) ? picked : fields);
}

const wordsIn = (text: string): string =>
  text
    .split(/[\s'’-]+/)
    .map(fold)
    .filter(Boolean)
    .join(' ');

/** True for "3 Mill Lane, Bath, UK" and "3 mill lane bath BA1 1AA", but not for "3 Bath Road" or "3 rue de Bath". */
function namesTown(line: string, city: string): boolean {
  return line.split(',').some((part) => {
    const pieces = ` ${wordsIn(part)} `.split(` ${wordsIn(city)} `);
    const [before, after = ''] = pieces.slice(-2);
    // Only a postcode and a state's code may follow.
    const endsThere = /^(\S*\d\S* |(?!(rd|st|ln|dr|av|ave|way|row|end|sq|pl) )[a-z]{2,3} )*$/.test(after);
    return pieces.length > 1 && endsThere && !/ (de|du|d|rue)$/.test(before ?? '');
  });
}

/** "12 Rue Exemple, 75004 Paris". A typed line may already hold its town or its postcode. */
export function addressText({ line, city, postcode }: Pick<Address, 'line' | 'city' | 'postcode'>): string {
  if (line === city) return [postcode, city].filter(Boolean).join(' ');
  const hasPostcode = fold(line).includes(fold(postcode ?? ''));
  const locality = [!hasPostcode && postcode, !namesTown(line, city) && city].filter(Boolean).join(' ');
  return locality ? `${line}, ${locality}` : line;
}
