import type { Booking, bookingsApi } from '@tradesman/contract/api/bookings';
import { openTransitions, takesReason, transitionsOf } from '@tradesman/contract/rules/transitions';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { applyTransition, type Change } from './apply-transition';
import { changeOwnBooking } from './change-own-booking';
import { showBooking } from './show-booking';

export function changeStatus(call: Call<typeof bookingsApi.changeStatus>): Promise<Booking> {
  const { caller, params, now } = call;
  const { status, reason } = call.body;

  return changeOwnBooking(call, params.id, async (trx, booking) => {
    const transition = openTransitions(booking, caller.role, now).find(({ to }) => to === status);
    if (!transition) {
      const isEverAllowed = transitionsOf(caller.role).some(({ to }) => to === status);
      throw new ApiError(isEverAllowed ? 'wrong_status' : 'forbidden');
    }
    if (!reason && transition.needsReason?.(booking, now)) throw new ApiError('reason_required');

    const change: Change = {
      transition,
      by: caller.id,
      reason: reason && takesReason(status) ? reason : null,
      cancellation: status === 'cancelled' ? { cause: 'choice', side: caller.role } : undefined,
    };
    const [changed = booking] = await applyTransition(trx, [booking], change, now);
    return showBooking(changed, caller.role, now);
  });
}
