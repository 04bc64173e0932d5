import { ROLES } from '@tradesman/contract/rules/roles';
import type { Trx } from '../../../db/schema';
import { notify } from '../../notifications/notify';
import type { StoredBooking } from '../bookings/read-bookings';
import { saveDueTimes } from '../bookings/write-bookings';
import { askWhatHappened, reminderFor } from './reminder-notifications';
import { dueReminder, isWanted } from './reminder-times';

/** For bookings whose `dueAt` has come. */
export async function sendReminders(trx: Trx, bookings: StoredBooking[], now: Date): Promise<void> {
  const due = bookings.map((booking) => ({ booking, ...dueReminder(booking, now) }));
  const reminders = due.flatMap(({ booking, kind }) => {
    if (kind === 'overdue') return ROLES.map((role) => askWhatHappened(booking, role));
    const recipient = kind === 'request_reminder' ? 'tradesperson' : 'customer';
    return kind && isWanted(kind, booking) && booking[recipient].notificationsOn
      ? reminderFor(booking, recipient, { kind, at: now })
      : [];
  });
  await notify(trx, reminders, now);
  await saveDueTimes(
    trx,
    due.map(({ booking, nextAt }) => ({ id: booking.id, dueAt: nextAt ?? null })),
  );
}
