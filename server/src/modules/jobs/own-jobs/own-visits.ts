import type { Booking } from '@tradesman/contract/api/bookings';
import type { ownJobsApi, Visit } from '@tradesman/contract/api/own-jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import type { Call } from '../../../http/route';
import { bookVisits } from '../book-visits';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { requireChosenTime, slotOf } from '../bookings/chosen-times';
import { readOwnBooking, selectBookings } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { ARRIVAL_UNTOLD } from '../bookings/write-bookings';
import type { StoredJob } from '../read-jobs';
import { changeOwnJob, reviseBooking } from './change-own-job';

type Api = typeof ownJobsApi;

const NEEDS_AGREEMENT: Translated = {
  en: 'A customer booked this visit. Propose the new time to them.',
  fr: 'Un client a réservé ce rendez-vous. Proposez-lui le nouveau créneau.',
};

export async function addOwnVisits(
  trx: Trx,
  job: StoredJob,
  visits: (Visit & { id?: string })[],
  now: Date,
): Promise<void> {
  await bookVisits(trx, job, { visits, kind: 'added', by: job.tradesperson.id }, now);
}

export const addVisit = createOnce(insertVisit, findVisit);

function insertVisit(call: Call<Api['addVisit']>): Promise<Booking> {
  const { caller, params, body, newId: id, now } = call;
  return changeOwnJob(call, params.id, async (trx, job) => {
    await addOwnVisits(trx, job, [{ ...body, id }], now);
    return showBooking(await readOwnBooking(trx, id, caller), caller.role, now);
  });
}

async function findVisit({ db, caller, newId, now }: Call<Api['addVisit']>): Promise<Booking | undefined> {
  const added = await selectBookings(db).where('bookings.id', '=', newId).executeTakeFirst();
  return added && showBooking(added, caller.role, now);
}

export function moveVisit(call: Call<Api['moveVisit']>): Promise<Booking> {
  const { caller, params, body, now } = call;
  return changeOwnBooking(call, params.id, async (trx, booking) => {
    if (!isOwnJob(booking)) throw new ApiError('wrong_status', { message: NEEDS_AGREEMENT });
    if (!booking.active) throw new ApiError('wrong_status');
    const { slotStart, slotEnd } = slotOf(body);
    const keepsStart = slotStart.getTime() === booking.slotStart.getTime();
    if (keepsStart && slotEnd.getTime() === booking.slotEnd.getTime())
      return showBooking(booking, caller.role, now);

    await requireChosenTime(trx, { ...booking, slotStart, slotEnd }, now);
    const changes = keepsStart ? { slotEnd } : { slotStart, slotEnd, slotAgreedAt: now, ...ARRIVAL_UNTOLD };
    return showBooking(await reviseBooking(trx, booking, 'moved', changes, now), caller.role, now);
  });
}
