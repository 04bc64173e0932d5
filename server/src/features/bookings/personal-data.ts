import { sql } from 'kysely';
import { emptyRows } from '../../db/erase-rows';
import { inPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { readBookings, type StoredBooking } from './read-bookings';
import { showBooking } from './show-booking';

export const personalData: Feature['personalData'] = {
  bookings: {
    export: (db, userId, now) =>
      inPages<StoredBooking>(
        (limit, after) =>
          readBookings(
            db,
            sql`
              select * from bookings
              where (customer_id = ${userId} or tradesperson_id = ${userId})
                and ${after ? sql`(slot_start, seq) > (${after.slotStart}, ${after.seq})` : sql`true`}
              order by slot_start, seq limit ${limit}`,
          ),
        (booking) => showBooking(booking, booking.customerId === userId ? 'customer' : 'tradesperson', now),
      ),
    erase: [
      emptyRows('bookings', ['customerId'], {
        addressLine: null,
        flat: null,
        accessNotes: null,
        area: null,
        lat: null,
        lon: null,
        description: '',
        photoIds: [],
        cancelReason: null,
        idempotencyKey: null,
      }),
      // Whoever wrote a reason, it may name the person.
      emptyRows('bookings', ['tradespersonId'], { cancelReason: null }),
    ],
  },
};
