import type { Booking } from '@tradesman/contract/api/bookings';
import type { workingDayApi } from '@tradesman/contract/api/working-day';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import {
  correctionsAfterStart,
  isAwaited,
  leastDelay,
  reviseDelays,
  type Delay,
  type Pace,
} from '@tradesman/contract/rules/working-day';
import type { Trx } from '../../../db/schema';
import { ApiError, invalidField } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { readHours } from '../../diary/hours';
import { notify } from '../../notifications/notify';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { TIME_HAS_PASSED } from '../bookings/chosen-times';
import { notificationFor } from '../bookings/notify-party';
import { selectBookings, type StoredBooking } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/write-bookings';
import { delayNotification, NOT_AWAITED } from './arrival-notifications';

interface Told {
  told: Booking[];
}

export function reportDelay(call: Call<typeof workingDayApi.reportDelay>): Promise<Told> {
  const { body, now } = call;
  return changeOwnBooking(call, call.params.id, async (trx, booking) => {
    if (!isAwaited(booking, now)) throw new ApiError('wrong_status', { message: NOT_AWAITED });
    if (body.minutes < leastDelay(booking, now)) throw invalidField('minutes', TIME_HAS_PASSED);

    const late = await updateBooking(trx, booking, { reportedDelayMinutes: body.minutes }, now);
    const { later, pace } = await readRestOfDay(trx, booking, now);
    const awaited = [late, ...later.filter((job) => isAwaited(job, now))];
    return tellCustomers(trx, reviseDelays(awaited, body.minutes, pace), now);
  });
}

export function correctLaterDelays(call: Call<typeof workingDayApi.correctLaterDelays>): Promise<Told> {
  const { now } = call;
  return changeOwnBooking(call, call.params.id, async (trx, booking) => {
    if (booking.status !== 'in_progress') throw new ApiError('wrong_status');
    const { later, pace } = await readRestOfDay(trx, booking, now);
    return tellCustomers(trx, correctionsAfterStart(booking, later, pace, now), now);
  });
}

async function readRestOfDay(
  trx: Trx,
  { tradesperson, slotEnd }: StoredBooking,
  now: Date,
): Promise<{ later: StoredBooking[]; pace: Pace }> {
  const pace = await readHours(trx, tradesperson.id);
  const later = await selectBookings(trx)
    .where((is) => is.and({ 'bookings.tradespersonId': tradesperson.id, active: true }))
    .where((is) => is.between('slotStart', slotEnd, shift(now, DAY)))
    .orderBy('slotStart')
    .execute();
  return { later, pace };
}

async function tellCustomers(trx: Trx, delays: Delay<StoredBooking>[], now: Date): Promise<Told> {
  const told: StoredBooking[] = [];
  for (const { job, minutes } of delays)
    told.push(await updateBooking(trx, job, { delayMinutes: minutes }, now));
  const notifications = told.map((job) => notificationFor(job, 'customer', delayNotification(job)));
  await notify(trx, notifications, now);
  return { told: told.map((job) => showBooking(job, 'tradesperson', now)) };
}
