import type { Slot } from '@tradesman/contract/api/availability';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { canMove } from '@tradesman/contract/rules/proposals';
import type { Call } from '../../http/route';
import { freeStarts } from '../availability/free-starts';
import { toDiary } from '../availability/read-diary';
import { toSlot } from '../availability/to-slot';
import { readOwnBooking } from '../bookings/read-bookings';
import { jobToFit } from '../bookings/require-free-slot';
import { diaryWithout } from './check-terms';

export async function listOtherTimes({
  db,
  caller,
  params,
  now,
}: Call<typeof proposalsApi.otherTimes>): Promise<{ slots: Slot[] }> {
  const booking = await readOwnBooking(db, params.id, caller);
  const stored = canMove(booking, now) && (await diaryWithout(db, booking, now));
  if (!stored) return { slots: [] };

  const diary = toDiary(stored);
  const slots = freeStarts(diary, jobToFit(booking, now))
    .filter((start) => start !== booking.slotStart.getTime())
    .map((start) => toSlot(diary.zone, start, start + booking.durationMinutes * MINUTE));
  return { slots };
}
