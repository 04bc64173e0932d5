import type { Slot } from '@tradesman/contract/api/availability';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import { MIN_NOTICE_MINUTES } from '@tradesman/contract/rules/booking-horizon';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { canMove } from '@tradesman/contract/rules/proposals';
import type { Call } from '../../../http/route';
import { freeStarts } from '../../diary/free-starts';
import { readDiary, toDiary } from '../../diary/read-diary';
import { toSlot } from '../../diary/to-slot';
import { readOwnBooking } from '../bookings/read-bookings';
import { jobToFit } from '../bookings/require-free-slot';

export async function listOtherTimes({
  db,
  caller,
  params,
  now,
}: Call<typeof proposalsApi.otherTimes>): Promise<{ slots: Slot[] }> {
  const booking = await readOwnBooking(db, params.id, caller);
  const stored = canMove(booking, now) && (await readDiary(db, booking.tradesperson.id, now, booking.id));
  if (!stored) return { slots: [] };

  // A longer notice protects the tradesperson, and does not bind them.
  const noticeMinutes = caller.role === 'tradesperson' ? MIN_NOTICE_MINUTES : stored.noticeMinutes;
  const diary = toDiary({ ...stored, noticeMinutes });
  const job = jobToFit(booking, now);
  const slots = freeStarts(diary, job)
    .filter((start) => start !== booking.slotStart.getTime())
    .map((start) => toSlot(diary.zone, start, start + job.durationMinutes * MINUTE));
  return { slots };
}
