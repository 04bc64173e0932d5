import type { Booking } from '@tradesman/contract/api/bookings';
import type { workingDayApi } from '@tradesman/contract/api/working-day';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { isAwaited, leastDelay, reviseDelays } from '@tradesman/contract/rules/working-day';
import { sql } from 'kysely';
import { ApiError, invalidField } from '../../http/api-error';
import type { Call } from '../../http/route';
import { bookingNotice } from '../bookings/booking-notice';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { readBookings, type StoredBooking } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/update-booking';
import { notify } from '../notifications/notify';
import { delayNews, NOT_AWAITED, TIME_HAS_PASSED } from './arrival-news';

export function reportDelay(call: Call<typeof workingDayApi.reportDelay>): Promise<{ told: Booking[] }> {
  const { caller, body, now } = call;
  return changeOwnBooking(call, async (trx, booking) => {
    if (!isAwaited(booking, now)) throw new ApiError('wrong_status', { message: NOT_AWAITED });
    if (body.minutes < leastDelay(booking, now)) throw invalidField('minutes', TIME_HAS_PASSED);

    const pace = await trx
      .selectFrom('availability')
      .select(['bufferMinutes', 'travelKmh'])
      .where('tradespersonId', '=', caller.id)
      .executeTakeFirstOrThrow();
    const fromThisOne = await readBookings(
      trx,
      sql`
        select * from bookings
        where tradesperson_id = ${caller.id} and active
          and slot_start between ${booking.slotStart} and ${shift(now, DAY)}`,
    );
    const awaited = fromThisOne.filter((job) => isAwaited(job, now));

    const told: StoredBooking[] = [];
    for (const { job, minutes } of reviseDelays(awaited, body.minutes, pace)) {
      told.push(await updateBooking(trx, job.id, { delayMinutes: minutes }, now));
    }
    const notices = told.map((job) => bookingNotice(job, 'customer', delayNews(job)));
    await notify(trx, notices, now);
    return { told: told.map((job) => showBooking(job, caller.role, now)) };
  });
}
