import type { Booking } from '@tradesman/contract/api/bookings';
import type { workingDayApi } from '@tradesman/contract/api/working-day';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { isAwaited, leastDelay, reviseDelays } from '@tradesman/contract/rules/working-day';
import { ApiError, invalidField } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { notify } from '../../notifications/notify';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { notificationFor } from '../bookings/notify-party';
import { selectBookings, type StoredBooking } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/write-bookings';
import { delayNotification, NOT_AWAITED, TIME_HAS_PASSED } from './arrival-notifications';

export function reportDelay(call: Call<typeof workingDayApi.reportDelay>): Promise<{ told: Booking[] }> {
  const { caller, body, now } = call;
  return changeOwnBooking(call, call.params.id, async (trx, booking) => {
    if (!isAwaited(booking, now)) throw new ApiError('wrong_status', { message: NOT_AWAITED });
    if (body.minutes < leastDelay(booking, now)) throw invalidField('minutes', TIME_HAS_PASSED);

    const pace = await trx
      .selectFrom('availability')
      .select(['bufferMinutes', 'travelKmh'])
      .where('tradespersonId', '=', caller.id)
      .executeTakeFirstOrThrow();
    const fromThisOne = await selectBookings(trx)
      .where((is) => is.and({ 'bookings.tradespersonId': caller.id, active: true }))
      .where((is) => is.between('slotStart', booking.slotStart, shift(now, DAY)))
      .orderBy('slotStart')
      .execute();
    const awaited = fromThisOne.filter((job) => isAwaited(job, now));

    const told: StoredBooking[] = [];
    for (const { job, minutes } of reviseDelays(awaited, body.minutes, pace)) {
      told.push(await updateBooking(trx, job, { delayMinutes: minutes }, now));
    }
    const notifications = told.map((job) => notificationFor(job, 'customer', delayNotification(job)));
    await notify(trx, notifications, now);
    return { told: told.map((job) => showBooking(job, caller.role, now)) };
  });
}
