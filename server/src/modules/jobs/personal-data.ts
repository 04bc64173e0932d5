import { emptyRows } from '../../db/erase-rows';
import { inPages, rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { comesAfter, hasParty, selectBookings, type StoredBooking } from './bookings/read-bookings';
import { showBooking } from './bookings/show-booking';
import { PARTY_COLUMN, roleIn } from './read-jobs';

export const personalData: Feature['personalData'] = {
  jobs: {
    // The rest of a job is exported with each of its bookings, as the person may see it.
    export: (db, userId) =>
      rowsInPages(
        Object.values(PARTY_COLUMN).map((party) =>
          db.selectFrom('jobs').select(['id', 'serviceName', 'createdAt']).where(party, '=', userId),
        ),
      ),
    erase: [
      emptyRows('jobs', ['customerId'], {
        addressLine: null,
        flat: null,
        accessNotes: null,
        area: null,
        lat: null,
        lon: null,
        description: '',
        photoIds: [],
        idempotencyKey: null,
      }),
    ],
  },
  bookings: {
    export: (db, userId, now) =>
      inPages<StoredBooking>(
        (limit, last) =>
          selectBookings(db)
            .where(hasParty(userId))
            .where(comesAfter(last, 'asc'))
            .orderBy('slotStart')
            .orderBy('bookings.seq')
            .limit(limit)
            .execute(),
        (booking) => showBooking(booking, roleIn(booking, userId), now),
      ),
    // Whoever wrote a reason, it may name the person.
    erase: [emptyRows('bookings', ['customerId', 'tradespersonId'], { cancelReason: null })],
  },
  // Ids, times and prices, which are part of the bare booking and exported with it.
  jobEvents: 'none',
  proposals: 'none',
};
