import type { Booking } from '@tradesman/contract/api/bookings';
import type { workingDayApi } from '@tradesman/contract/api/working-day';
import { HOUR, shift } from '@tradesman/contract/rules/durations';
import { isAwaited } from '@tradesman/contract/rules/working-day';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { notifyParty } from '../bookings/notify-party';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/write-bookings';
import { NOT_AWAITED, ON_MY_WAY } from './arrival-notifications';

export function setOff(call: Call<typeof workingDayApi.setOff>): Promise<Booking> {
  const { caller, now } = call;
  return changeOwnBooking(call, call.params.id, async (trx, booking) => {
    if (!isAwaited(booking, now)) throw new ApiError('wrong_status', { message: NOT_AWAITED });
    if (booking.setOffAt) return showBooking(booking, caller.role, now);

    const changed = await updateBooking(trx, booking, { setOffAt: now }, now);
    await notifyParty(trx, changed, 'customer', { ...ON_MY_WAY, alertUntil: shift(now, HOUR) }, now);
    return showBooking(changed, caller.role, now);
  });
}
