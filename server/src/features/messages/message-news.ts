import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Trx } from '../../db/schema';
import { bookingNotice, type News } from '../bookings/booking-notice';
import type { StoredBooking } from '../bookings/read-bookings';
import { hint, notify } from '../notifications/notify';

const ONE_ALERT_EVERY = 10 * MINUTE;

// The message's text is left out, since it often holds an address or a door code.
const NEW_MESSAGE: News = {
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
  const notice = bookingNotice(booking, recipient, NEW_MESSAGE);
  const justAlerted = await trx
    .selectFrom('notifications')
    .select('id')
    .where((where) =>
      where.and({ bookingId: booking.id, userId: notice.userId, kind: notice.kind, read: false }),
    )
    .where('createdAt', '>', shift(now, -ONE_ALERT_EVERY))
    .executeTakeFirst();
  await (justAlerted ? hint(trx, notice) : notify(trx, [notice], now));
}
