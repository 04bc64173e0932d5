import { expressionBuilder, type Expression } from 'kysely';
import { deleteRows, emptyRows, type EraseStep } from '../../db/erase-rows';
import { inPages, rowsInPages } from '../../db/in-pages';
import type { Tables } from '../../db/schema';
import type { Feature } from '../../feature';
import { rewordAboutJobs } from '../notifications/personal-data';
import { comesAfter, hasParty, selectBookings, type StoredBooking } from './bookings/read-bookings';
import { showBooking } from './bookings/show-booking';
import { NO_WORDS } from './quotes/quote-content';
import { QUOTE_COLUMNS } from './quotes/read-quotes';
import { WORDLESS_QUOTE } from './quotes/write-quotes';
import { PARTY_COLUMN, roleIn, selectJobs } from './read-jobs';
import { showJob } from './show-job';

const NO_PLACE_OR_DESCRIPTION = {
  addressLine: null,
  flat: null,
  accessNotes: null,
  contactName: null,
  contactPhone: null,
  area: null,
  lat: null,
  lon: null,
  description: '',
  photoIds: [],
  idempotencyKey: null,
};

const NO_PLACE_OR_REASON = { nearLat: null, nearLon: null, cancelReason: null };

const NO_TITLE = { serviceName: NO_WORDS };

const BOTH_PARTIES = Object.values(PARTY_COLUMN);

const retitledFor = (userId: string): Expression<string> =>
  expressionBuilder<Tables>()
    .selectFrom('quotes')
    .select('jobId')
    .where((is) => is.or({ customerId: userId, tradespersonId: userId }))
    .where('status', '=', 'accepted')
    .where('title', 'is not', null)
    .$asScalar();

const OWN_JOBS = expressionBuilder<Tables>()
  .selectFrom('jobs')
  .select('jobs.id')
  .where('customerId', 'is', null);

const enteredBy = (userId: string): Expression<string> =>
  OWN_JOBS.where('tradespersonId', '=', userId).$asScalar();

/** The jobs that tradespeople entered themselves for a client who has this account. */
export const enteredFor = (userId: string): Expression<string> =>
  OWN_JOBS.innerJoin('clients', 'clients.id', 'clientId').where('userId', '=', userId).$asScalar();

export const ownJobsOf = (clientId: string): Expression<string> =>
  OWN_JOBS.where('clientId', '=', clientId).$asScalar();

/** Takes a client off the jobs that were entered for them. The times and amounts stay. */
function emptyingOwnJobs(jobsOf: (id: string) => Expression<string>): EraseStep[] {
  return [
    emptyRows('jobs', (id, where) => where('id', 'in', jobsOf(id)), {
      ...NO_PLACE_OR_DESCRIPTION,
      ...NO_TITLE,
    }),
    emptyRows('bookings', (id, where) => where('jobId', 'in', jobsOf(id)), NO_PLACE_OR_REASON),
    emptyRows('quotes', (id, where) => where('jobId', 'in', jobsOf(id)), WORDLESS_QUOTE),
    rewordAboutJobs(jobsOf),
  ];
}

export const forgettingAClient = [
  ...emptyingOwnJobs(ownJobsOf),
  deleteRows('jobLinks', (id, where) => where('jobId', 'in', ownJobsOf(id))),
];

export const personalData: Feature['personalData'] = {
  jobs: {
    // The street and the phone numbers are exported with the bookings that share them.
    export: (db, userId, now) =>
      rowsInPages(
        BOTH_PARTIES.map((party) => selectJobs(db).select('createdAt').where(party, '=', userId)),
        {
          show: (job) => ({
            ...showJob(job, [], roleIn(job, userId), now),
            id: job.jobId,
            createdAt: job.createdAt,
          }),
        },
      ),
    erase: [
      emptyRows('jobs', ['customerId'], NO_PLACE_OR_DESCRIPTION),
      // A quote may have given the job a title that names them.
      emptyRows('jobs', (id, where) => where('id', 'in', retitledFor(id)), NO_TITLE),
      ...emptyingOwnJobs(enteredFor),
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
    ],
  },
  enquiries: {
    export: (db, userId) =>
      rowsInPages(
        BOTH_PARTIES.map((party) =>
          db
            .selectFrom('enquiries')
            .select(['jobId', 'urgent', 'status', 'reason'])
            .where(party, '=', userId),
        ),
        { key: 'jobId' },
      ),
    erase: [emptyRows('enquiries', BOTH_PARTIES, { reason: null })],
  },
  quotes: {
    export: (db, userId) =>
      rowsInPages(
        BOTH_PARTIES.map((party) => db.selectFrom('quotes').select(QUOTE_COLUMNS).where(party, '=', userId)),
      ),
    // Their words may name either party. The amounts stay.
    erase: [emptyRows('quotes', BOTH_PARTIES, WORDLESS_QUOTE)],
  },
  jobLinks: { ownedBy: ['ownerId'], key: 'jobId', export: ['jobId', 'createdAt'] },
  // Ids, times and prices, which are part of the bare booking and exported with it.
  jobEvents: 'none',
  proposals: 'none',
};
