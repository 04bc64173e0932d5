import { shift } from '@tradesman/contract/rules/durations';
import { isOpenTo } from '@tradesman/contract/rules/proposals';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { readDiary } from '../../diary/read-diary';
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
  if (!terms.slotStart) return;
  const diary = await readDiary(trx, booking.tradesperson.id, now, booking.id);
  requireFreeSlot(diary, { ...booking, ...movedTo(booking, terms.slotStart) }, now);
}

export function movedTo(booking: StoredBooking, start: string): { slotStart: Date; slotEnd: Date } {
  const slotStart = new Date(start);
  return { slotStart, slotEnd: shift(slotStart, booking.slotEnd.getTime() - booking.slotStart.getTime()) };
}
