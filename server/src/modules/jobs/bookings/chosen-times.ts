import { CHOOSABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import type { Translated } from '@tradesman/contract/text/language';
import type { Db } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { zoneNamed } from '../../../time/zone';
import type { StoredBooking } from './read-bookings';

export const TIME_HAS_PASSED: Translated = {
  en: 'That time has passed. Choose a later one.',
  fr: 'Cette heure est passée. Choisissez-en une plus tardive.',
};
const TOO_FAR_AHEAD: Translated = {
  en: 'Choose a time within the next year.',
  fr: 'Choisissez une date dans les douze prochains mois.',
};
const OVERLAPS: Translated = {
  en: 'Another booking takes up part of that time.',
  fr: 'Une autre réservation occupe une partie de ce créneau.',
};

/** A booking that is being moved has an id, so that it does not clash with itself. */
type Visit = Pick<StoredBooking, 'tradesperson' | 'timezone' | 'slotStart' | 'slotEnd'> & { id?: string };

/** A time that the tradesperson chooses may lie anywhere in the next year, but never over an active booking. */
export async function refusalOfChosenTime(db: Db, visit: Visit, now: Date): Promise<ApiError | undefined> {
  const zone = zoneNamed(visit.timezone);
  if (visit.slotStart <= now) return new ApiError('slot_not_offered', { message: TIME_HAS_PASSED });
  if (zone.dayOf(visit.slotStart.getTime()) > zone.dayOf(now.getTime()) + CHOOSABLE_DAYS_AHEAD)
    return new ApiError('slot_not_offered', { message: TOO_FAR_AHEAD });
  return (await overlapsAnother(db, visit)) ? new ApiError('slot_taken', { message: OVERLAPS }) : undefined;
}

export async function overlapsAnother(
  db: Db,
  { id, tradesperson, slotStart, slotEnd }: Visit,
): Promise<boolean> {
  const other = await db
    .selectFrom('bookings')
    .select('id')
    .where((is) => is.and({ tradespersonId: tradesperson.id, active: true }))
    .where('id', 'is distinct from', id ?? null)
    .where('slotStart', '<', slotEnd)
    .where('slotEnd', '>', slotStart)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}
