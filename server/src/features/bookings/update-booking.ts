import { sql, type Updateable } from 'kysely';
import type { Tables, Trx } from '../../db/schema';
import { readBooking, type StoredBooking } from './read-bookings';

/** For anything but the status, which only `applyTransition` changes. */
export async function updateBooking(
  trx: Trx,
  bookingId: string,
  changes: Omit<Updateable<Tables['bookings']>, 'status'>,
  now: Date,
): Promise<StoredBooking> {
  await trx
    .updateTable('bookings')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', bookingId)
    .execute();
  return readBooking(trx, sql`select * from bookings where id = ${bookingId}`);
}
