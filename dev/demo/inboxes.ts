import { randomUUID } from 'node:crypto';
import type { Trx } from '@tradesman/server/db/schema';
import { bookingNotice } from '@tradesman/server/features/bookings/booking-notice';
import { readBookings } from '@tradesman/server/features/bookings/read-bookings';
import { statusNews } from '@tradesman/server/features/bookings/status-news';
import { sql } from 'kysely';

/** The latest news of each of this customer's bookings. It is old news, so nobody is alerted. */
export async function fillInboxes(trx: Trx, customerEmail: string): Promise<void> {
  const bookings = await readBookings(
    trx,
    sql`select * from bookings where customer_id = (select id from users where email = ${customerEmail})`,
  );
  for (const booking of bookings.sort((a, b) => a.updatedAt.getTime() - b.updatedAt.getTime())) {
    const { supersedes, ...notice } = bookingNotice(
      booking,
      booking.status === 'requested' ? 'tradesperson' : 'customer',
      statusNews(booking),
    );
    await trx
      .insertInto('notifications')
      .values({ ...notice, id: randomUUID(), createdAt: booking.updatedAt })
      .execute();
  }
}
