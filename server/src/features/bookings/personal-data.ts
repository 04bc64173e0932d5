import { sql } from 'kysely';
import type { Feature } from '../../feature';
import { readBookings } from './read-bookings';
import { showBooking } from './show-booking';

export const personalData: Feature['personalData'] = {
  bookings: {
    async export(db, userId, now) {
      const bookings = await readBookings(
        db,
        sql`select * from bookings where customer_id = ${userId} or tradesperson_id = ${userId}`,
      );
      return bookings.map((booking) =>
        showBooking(booking, booking.customerId === userId ? 'customer' : 'tradesperson', now),
      );
    },

    async erase(trx, userId) {
      await sql`
      update bookings set
        address_line = null, flat = null, access_notes = null, area = null, lat = null, lon = null,
        description = '', photo_ids = '{}', cancel_reason = null, idempotency_key = null
      where customer_id = ${userId}`.execute(trx);
      // Whoever wrote a reason, it may name the person.
      await sql`
      update bookings set cancel_reason = null
      where tradesperson_id = ${userId} and cancel_reason is not null`.execute(trx);
    },
  },
};
