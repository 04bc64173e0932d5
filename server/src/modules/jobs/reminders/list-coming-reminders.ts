import type { ComingReminder, notificationsApi } from '@tradesman/contract/api/notifications';
import type { Call } from '../../../http/route';
import { selectBookings } from '../bookings/read-bookings';
import { reminderFor } from './reminder-notifications';
import { isWanted, remindersBefore } from './reminder-times';

// iOS keeps only this many scheduled notifications.
const MAX_ON_DEVICE = 64;

/** Worded and keyed as the server's own will be. A phone registered for push gets none, or it would alert twice. */
export async function listComingReminders({
  db,
  caller,
  now,
}: Call<typeof notificationsApi.comingReminders>): Promise<{ items: ComingReminder[] }> {
  const pushToken = db.selectFrom('pushTokens').select('token').where('sessionId', '=', caller.sessionId);
  const coming = await selectBookings(db)
    .where('bookings.customerId', '=', caller.id)
    .where((is) => is.and([is.ref('active'), is('status', '=', 'confirmed'), is('slotStart', '>', now)]))
    .where((is) => is.not(is.exists(pushToken)))
    .orderBy('slotStart')
    .limit(MAX_ON_DEVICE)
    .execute();

  const items = coming.flatMap((booking) =>
    remindersBefore(booking.slotStart)
      .filter(({ kind, at }) => at > now && isWanted(kind, booking) && booking.customer.notificationsOn)
      .map((reminder): ComingReminder => {
        const { title, body, bookingId, kind, onceKey } = reminderFor(booking, 'customer', reminder);
        const data = { bookingId, kind, notificationId: null, alertKey: onceKey };
        return { at: reminder.at.toISOString(), message: { title, body, data } };
      }),
  );
  return { items: items.sort((one, other) => one.at.localeCompare(other.at)).slice(0, MAX_ON_DEVICE) };
}
