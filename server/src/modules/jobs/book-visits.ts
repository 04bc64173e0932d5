import type { Visit } from '@tradesman/contract/api/own-jobs';
import type { Trx } from '../../db/schema';
import type { ApiError } from '../../http/api-error';
import { refusalOfChosenTime, requireRoomForVisits, slotOf } from './bookings/chosen-times';
import { addBooking, type Step } from './bookings/write-bookings';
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
  // One by one, so that each is also checked against those before it.
  for (const visit of visits) {
    const slot = { ...slotOf(visit), id: visit.id };
    const fault = await refusalOfChosenTime(trx, { ...job, ...slot }, now);
    if (fault) throw refusal ?? fault;
    await addBooking(trx, job, { ...slot, bookedAs }, [{ kind, by, status: 'confirmed' }], now);
  }
  await writeSeries(trx, [job]);
  await stopAwaitingDates(trx, job.jobId);
}
