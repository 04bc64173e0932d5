import type { Booking, bookingsApi } from '@tradesman/contract/api/bookings';
import { openTransitions, transitionsOf } from '@tradesman/contract/rules/transitions';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { firstReminderAt } from '../notifications/reminder-times';
import { applyTransition } from './apply-transition';
import { lockOwnBooking } from './read-bookings';
import { showBooking } from './show-booking';

export function changeStatus({
  db,
  caller,
  params,
  body,
  now,
}: Call<typeof bookingsApi.changeStatus>): Promise<Booking> {
  const { status } = body;
  const reason = status === 'cancelled' || status === 'declined' ? body.reason || null : null;

  return db.transaction().execute(async (trx) => {
    const booking = await lockOwnBooking(trx, params.id, caller);
    const transition = openTransitions(booking, caller.role, now).find(({ to }) => to === status);
    if (!transition) {
      const isEverAllowed = transitionsOf(caller.role).some(({ to }) => to === status);
      throw new ApiError(isEverAllowed ? 'wrong_status' : 'forbidden');
    }
    if (!reason && transition.needsReason?.(booking, now)) throw new ApiError('reason_required');

    const cancellation =
      status === 'cancelled' ? ({ cause: 'choice', side: caller.role } as const) : undefined;
    const [changed] = await applyTransition(
      trx,
      [booking.id],
      {
        transition,
        by: caller.id,
        reason,
        cancellation,
        nextReminderAt: firstReminderAt({ ...booking, status }, now),
      },
      now,
    );
    if (!changed) throw new ApiError('wrong_status');
    return showBooking(changed, caller.role, now);
  });
}
