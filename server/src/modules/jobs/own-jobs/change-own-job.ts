import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary, type DiaryContext } from '../../../db/change-diary';
import type { Trx } from '../../../db/schema';
import type { Caller } from '../../../http/access';
import { ApiError, notFound } from '../../../http/api-error';
import { lockCaller } from '../../../http/lock-caller';
import type { StoredBooking } from '../bookings/read-bookings';
import { updateBooking, type BookingChanges } from '../bookings/write-bookings';
import { insertEvents } from '../job-events';
import { selectJobs, type StoredJob } from '../read-jobs';

const MAX_STEPS = 200;

const CHANGED_TOO_OFTEN: Translated = {
  en: `This visit has been changed ${MAX_STEPS} times. Cancel it and add a new one.`,
  fr: `Ce rendez-vous a été modifié ${MAX_STEPS} fois. Annulez-le et ajoutez-en un autre.`,
};

export function changeOwnJob<T>(
  call: DiaryContext & { caller: Caller },
  jobId: string,
  change: (trx: Trx, job: StoredJob) => Promise<T>,
): Promise<T> {
  const { caller } = call;
  return changeDiary(call, caller.id, async (trx) => {
    await lockCaller(trx, caller);
    const job = await selectJobs(trx)
      .where((is) => is.and({ id: jobId, tradespersonId: caller.id, customerId: null }))
      .executeTakeFirstOrThrow(notFound);
    return change(trx, job);
  });
}

/** The step goes on the timeline, which is also how a subscribed calendar learns that the event has changed. */
export async function reviseBooking(
  trx: Trx,
  booking: StoredBooking,
  kind: 'moved' | 'edited',
  changes: BookingChanges,
  now: Date,
): Promise<StoredBooking> {
  if (booking.statusHistory.length > MAX_STEPS)
    throw new ApiError('wrong_status', { message: CHANGED_TOO_OFTEN });
  const event = { kind, status: booking.status, at: now.toISOString(), by: booking.tradesperson.id };
  await insertEvents(trx, [booking], [event]).execute();
  return updateBooking(trx, { ...booking, statusHistory: [...booking.statusHistory, event] }, changes, now);
}
