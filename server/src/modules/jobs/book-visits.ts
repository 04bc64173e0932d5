import type { Visit } from '@tradesman/contract/api/own-jobs';
import type { Trx } from '../../db/schema';
import type { ApiError } from '../../http/api-error';
import { refusalsOfChosenTimes, requireRoomForVisits, slotOf } from './bookings/chosen-times';
import { insertBookings, type NewSlot, type Step } from './bookings/write-bookings';
import { writeSeries } from './bookings/write-series';
import type { LoadedJob } from './load-jobs';
import { stopAwaitingDates } from './quotes/write-quotes';
import type { StoredJob } from './read-jobs';

interface Agreement extends Omit<Step, 'status'> {
  visits: (Visit & { id?: string })[];
  lookOnly?: boolean;
  /** In place of the usual refusal of a time. */
  refusal?: ApiError;
}

/** Puts times that the tradesperson chose in their diary, confirmed. */
export async function bookVisits(
  trx: Trx,
  job: StoredJob | LoadedJob,
  { visits, lookOnly, kind, by, refusal }: Agreement,
  now: Date,
): Promise<void> {
  await requireRoomForVisits(trx, job, visits.length);
  const bookedAs = lookOnly ? 'look' : visits.length > 1 ? 'day' : undefined;
  const slots = visits.map((visit): NewSlot => ({ id: visit.id, bookedAs, ...slotOf(visit) }));
  const fault = (await refusalsOfChosenTimes(trx, job, slots, now)).find(Boolean);
  if (fault) throw refusal ?? fault;
  if (slots.length > 0)
    await insertBookings(trx, job, slots, [{ kind, by, status: 'confirmed' }], now).execute();
  await writeSeries(trx, [job]);
  await stopAwaitingDates(trx, job.jobId);
}
