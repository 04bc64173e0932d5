import { isOpenTo } from '@tradesman/contract/rules/proposals';
import type { Translated } from '@tradesman/contract/text/language';
import type { Db, Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';
import { storedDiary, type StoredDiary } from '../availability/read-diary';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';
import { requireFreeSlot } from '../bookings/require-free-slot';

const FROZEN: Translated = {
  en: 'This booking can no longer be changed.',
  fr: 'Cette réservation ne peut plus être modifiée.',
};

/** Asked when terms are proposed and again when they are accepted, since a proposal holds no slot. */
export async function checkTerms(
  trx: Trx,
  booking: StoredBooking,
  terms: Pick<StoredProposal, 'slotStart' | 'price'>,
  now: Date,
): Promise<void> {
  if (booking.frozen) throw new ApiError('wrong_status', { message: FROZEN });
  if (!isOpenTo(terms, booking, now)) throw new ApiError('wrong_status');
  const { slotStart } = terms;
  if (slotStart) requireFreeSlot(await diaryWithout(trx, booking, now), { ...booking, slotStart }, now);
}

export async function diaryWithout(db: Db, booking: StoredBooking, now: Date): Promise<StoredDiary | null> {
  const column = storedDiary(booking.tradespersonId, now, booking.id).as('diary');
  return (await db.selectNoFrom(column).executeTakeFirstOrThrow()).diary;
}
