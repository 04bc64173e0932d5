import { expressionBuilder, type Expression } from 'kysely';
import { deleteRows, emptyRows } from '../../db/erase-rows';
import { inPages, rowsInPages } from '../../db/in-pages';
import type { Tables } from '../../db/schema';
import type { Feature } from '../../feature';
import { comesAfter, hasParty, selectBookings, type StoredBooking } from './bookings/read-bookings';
import { showBooking } from './bookings/show-booking';
import { PARTY_COLUMN, roleIn } from './read-jobs';

const NO_PLACE_OR_DESCRIPTION = {
  addressLine: null,
  flat: null,
  accessNotes: null,
  area: null,
  lat: null,
  lon: null,
  description: '',
  photoIds: [],
  idempotencyKey: null,
};

const NO_PLACE_OR_REASON = { nearLat: null, nearLon: null, cancelReason: null };

const OWN_JOBS = expressionBuilder<Tables>()
  .selectFrom('jobs')
  .select('jobs.id')
  .where('customerId', 'is', null);

const enteredBy = (userId: string): Expression<string> =>
  OWN_JOBS.where('tradespersonId', '=', userId).$asScalar();

/** The jobs that tradespeople entered themselves for a client who has this account. */
const enteredFor = (userId: string): Expression<string> =>
  OWN_JOBS.innerJoin('clients', 'clients.id', 'clientId').where('userId', '=', userId).$asScalar();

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
      emptyRows('jobs', ['customerId'], NO_PLACE_OR_DESCRIPTION),
      emptyRows('jobs', (id, where) => where('id', 'in', enteredFor(id)), {
        ...NO_PLACE_OR_DESCRIPTION,
        serviceName: '—',
      }),
      // Own jobs have no other party to keep them. They go last, since their other rows are found through them.
      deleteRows('jobEvents', (id, where) => where('jobId', 'in', enteredBy(id))),
      deleteRows('bookings', (id, where) => where('jobId', 'in', enteredBy(id))),
      deleteRows('jobs', (id, where) => where('id', 'in', enteredBy(id))),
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
    erase: [
      // Whoever wrote a reason, it may name the person.
      emptyRows('bookings', ['tradespersonId'], { cancelReason: null }),
      emptyRows('bookings', ['customerId'], NO_PLACE_OR_REASON),
      emptyRows('bookings', (id, where) => where('jobId', 'in', enteredFor(id)), NO_PLACE_OR_REASON),
    ],
  },
  // Ids, times and prices, which are part of the bare booking and exported with it.
  jobEvents: 'none',
  proposals: 'none',
};
