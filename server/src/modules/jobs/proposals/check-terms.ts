import { shift } from '@tradesman/contract/rules/durations';
import { isOpenTo } from '@tradesman/contract/rules/proposals';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { readDiary } from '../../diary/read-diary';
import { refusalOfChosenTime, TIME_HAS_PASSED } from '../bookings/chosen-times';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';
import { refusalOfSlot } from '../bookings/require-free-slot';

const FROZEN: Translated = {
  en: 'This booking can no longer be changed.',
  fr: 'Cette réservation ne peut plus être modifiée.',
};

/** Asked when terms are proposed and again when they are accepted, since a proposal holds no slot. */
export async function checkTerms(
  trx: Trx,
  booking: StoredBooking,
  proposal: StoredProposal,
  now: Date,
): Promise<void> {
  if (booking.frozen) throw new ApiError('wrong_status', { message: FROZEN });
  if (!isOpenTo(proposal, booking, now)) throw new ApiError('wrong_status');
  const refusal = await refusalOfTime(trx, booking, proposal, now);
  if (refusal) throw refusal;
}

/** A customer picks from the calendar, and a tradesperson chooses freely. */
export async function refusalOfTime(
  trx: Trx,
  booking: StoredBooking,
  { proposer, slotStart, slotGone, updatedAt }: StoredProposal,
  now: Date,
): Promise<ApiError | undefined> {
  if (!slotStart) return undefined;
  if (slotGone) return new ApiError('slot_taken');
  const moved = { ...booking, ...movedTo(booking, slotStart) };
  if (proposer === 'tradesperson') return refusalOfChosenTime(trx, moved, now);

  if (moved.slotStart <= now) return new ApiError('slot_not_offered', { message: TIME_HAS_PASSED });
  const diary = await readDiary(trx, booking.tradesperson.id, now, booking.id);
  // Notice counts from when it was proposed. It protects the tradesperson, who is the one to accept.
  return refusalOfSlot(diary, moved, new Date(updatedAt));
}

export function movedTo(booking: StoredBooking, start: string | number): { slotStart: Date; slotEnd: Date } {
  const slotStart = new Date(start);
  return { slotStart, slotEnd: shift(slotStart, booking.slotEnd.getTime() - booking.slotStart.getTime()) };
}
