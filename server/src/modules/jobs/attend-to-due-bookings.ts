import { isOpen, TRANSITIONS } from '@tradesman/contract/rules/transitions';
import type { Context } from '../../context';
import { applyTransition } from './bookings/apply-transition';
import { changeAllBookings } from './bookings/change-all-bookings';
import { sendReminders } from './reminders/send-reminders';

/** Each booking's `dueAt` says only when to look at it. The rules then say what is due. */
export function attendToDueBookings(context: Context, now: Date): Promise<void> {
  return changeAllBookings(
    { ...context, now },
    (is) => is('dueAt', '<=', now),
    async (trx, due) => {
      const expired = due.filter((booking) => isOpen(TRANSITIONS.expire, booking, now));
      const others = due.filter((booking) => !expired.includes(booking));
      await applyTransition(trx, expired, { transition: TRANSITIONS.expire, by: null }, now);
      await sendReminders(trx, others, now);
    },
  );
}
