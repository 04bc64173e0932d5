import type { Booking } from '@tradesman/contract/api/bookings';
import type { workingDayApi } from '@tradesman/contract/api/working-day';
import { HOUR, shift } from '@tradesman/contract/rules/durations';
import { isAwaited } from '@tradesman/contract/rules/working-day';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { tellParty } from '../bookings/booking-notice';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/update-booking';
import { NOT_AWAITED, ON_MY_WAY } from './arrival-news';

export function setOff(call: Call<typeof workingDayApi.setOff>): Promise<Booking> {
  const { caller, now } = call;
  return changeOwnBooking(call, async (trx, booking) => {
    if (!isAwaited(booking, now)) throw new ApiError('wrong_status', { message: NOT_AWAITED });
    if (booking.setOffAt) return showBooking(booking, caller.role, now);

    const changed = await updateBooking(trx, booking.id, { setOffAt: now }, now);
    await tellParty(trx, changed, 'customer', { ...ON_MY_WAY, alertUntil: shift(now, HOUR) }, now);
    return showBooking(changed, caller.role, now);
  });
}
