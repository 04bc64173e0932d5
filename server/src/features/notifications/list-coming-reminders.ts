import type { ComingReminder, notificationsApi } from '@tradesman/contract/api/notifications';
import { sql } from 'kysely';
import type { Call } from '../../http/route';
import { reminderNotice, type RemindedBooking } from './reminder-news';
import { remindersBefore } from './reminder-times';

// iOS keeps only this many scheduled notifications.
const MAX_ON_DEVICE = 64;

/** Worded and keyed as the server's own will be. A phone registered for push gets none, or it would alert twice. */
export async function listComingReminders({
  db,
  caller,
  now,
}: Call<typeof notificationsApi.comingReminders>): Promise<{ items: ComingReminder[] }> {
  const { rows } = await sql<RemindedBooking>`
    select b.id, b.service_name, b.slot_start, b.timezone, u.id as user_id, u.language
    from users u join bookings b on b.customer_id = u.id
    where u.id = ${caller.id} and u.notifications_on
      and b.active and b.status = 'confirmed' and b.next_reminder_at is not null
      and not exists (select from push_tokens where session_id = ${caller.sessionId})
    order by b.slot_start limit ${MAX_ON_DEVICE}`.execute(db);

  const items = rows.flatMap((booking) =>
    remindersBefore(booking.slotStart)
      .filter(({ at }) => at > now)
      .map((reminder): ComingReminder => {
        const { title, body, bookingId, kind, onceKey } = reminderNotice(booking, reminder);
        const data = { bookingId, kind, notificationId: null, alertKey: onceKey };
        return { at: reminder.at.toISOString(), message: { title, body, data } };
      }),
  );
  return { items: items.sort((one, other) => one.at.localeCompare(other.at)).slice(0, MAX_ON_DEVICE) };
}
