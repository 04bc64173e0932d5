import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Trx } from '../../db/schema';
import { notificationFor, type BookingNotification } from '../jobs/bookings/notify-party';
import type { StoredBooking } from '../jobs/bookings/read-bookings';
import { sendStreamEvent, notify } from '../notifications/notify';

const ONE_ALERT_EVERY = 10 * MINUTE;

// The message's text is left out, since it often holds an address or a door code.
const NEW_MESSAGE: BookingNotification = {
  kind: 'message',
  wording: {
    en: ['New message', ({ who, job, when }) => `${who} wrote to you about ${job} ${when}.`],
    fr: ['Nouveau message', ({ who, job, when }) => `${who} vous a écrit au sujet de ${job} prévue ${when}.`],
  },
};

/** A quick run of unread messages alerts once. */
export async function announceMessage(
  trx: Trx,
  booking: StoredBooking,
  recipient: Role,
  now: Date,
): Promise<void> {
  const notification = notificationFor(booking, recipient, NEW_MESSAGE);
  const justAlerted = await trx
    .selectFrom('notifications')
    .select('id')
    .where((where) => where.and({ bookingId: booking.id, kind: notification.kind, read: false }))
    .where('userId', '=', notification.userId)
    .where('createdAt', '>', shift(now, -ONE_ALERT_EVERY))
    .executeTakeFirst();
  await (justAlerted ? sendStreamEvent(trx, notification) : notify(trx, [notification], now));
}
