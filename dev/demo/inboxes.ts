import { randomUUID } from 'node:crypto';
import type { Trx } from '@tradesman/server/db/schema';
import { notificationFor } from '@tradesman/server/modules/jobs/bookings/notify-party';
import { selectBookings } from '@tradesman/server/modules/jobs/bookings/read-bookings';
import { statusNotification } from '@tradesman/server/modules/jobs/bookings/status-notifications';

/** The latest notification of each of this customer's bookings. They are old, so nobody is alerted. */
export async function fillInboxes(trx: Trx, customerEmail: string): Promise<void> {
  const bookings = await selectBookings(trx)
    .where(
      'bookings.customerId',
      '=',
      trx.selectFrom('users').select('id').where('email', '=', customerEmail),
    )
    .execute();
  for (const booking of bookings.sort((a, b) => a.updatedAt.getTime() - b.updatedAt.getTime())) {
    const { status } = booking;
    const recipient = status === 'requested' ? 'tradesperson' : 'customer';
    const { supersedes, userId, ...notification } = notificationFor(
      booking,
      recipient,
      statusNotification(booking, status === 'in_progress' ? 'started' : status, recipient),
    );
    if (!userId) continue;
    await trx
      .insertInto('notifications')
      .values({ ...notification, userId, id: randomUUID(), createdAt: booking.updatedAt })
      .execute();
  }
}
