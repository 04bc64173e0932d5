import type { Proposal } from '@tradesman/contract/api/bookings';
import type { EarlierReview, JobEvent } from '@tradesman/contract/rules/booking-state';
import type { Role } from '@tradesman/contract/rules/roles';
import {
  expressionBuilder,
  type AliasableExpression,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db, Tables } from '../../../db/schema';
import { notFound } from '../../../http/api-error';
import { STATUS_HISTORY } from '../job-events';
import { selectJobs, type StoredJob } from '../read-jobs';
import { UNREAD_MESSAGES, type UnreadCounts } from '../unread-messages';
import {
  EARLIER_JOBS,
  EARLIER_REVIEW,
  LATER_MOVES,
  REPORTED_VISITS,
  VISIT_INVOICED,
  type LaterMove,
  type ReportedVisit,
} from './occasional-facts';

// Few enough to stay well inside the time allowed to one query.
export const BOOKINGS_PER_STATEMENT = 250;

export interface StoredProposal extends Pick<
  Proposal,
  'id' | 'slotStart' | 'price' | 'status' | 'bookingStatus'
> {
  proposer: Role;
  slotGone: boolean;
  updatedAt: string;
}

type Visit = Omit<
  Selectable<Tables['bookings']>,
  'customerId' | 'tradespersonId' | 'nearLat' | 'nearLon' | 'bookedAs'
>;

/** One visit, with all that is known of its job. */
export interface StoredBooking extends Visit, StoredJob {
  bookedAs?: Tables['bookings']['bookedAs'];
  statusHistory: JobEvent[];
  /** The accepted ones and the open ones, oldest first. */
  proposals: StoredProposal[];
  earlierReview?: EarlierReview | null;
  laterMoves?: LaterMove[] | null;
  reportedVisits?: ReportedVisit[] | null;
  earlierJobs?: number | null;
  /** Not set until its job has an invoice. */
  visitInvoiced?: boolean | null;
  unreadMessages: UnreadCounts;
}

const booking = expressionBuilder<Tables, 'bookings'>();

const PROPOSALS = booking
  .selectFrom('proposals')
  .select([
    'id',
    'proposer',
    'proposals.slotStart',
    'slotGone',
    'price',
    'proposals.status',
    'updatedAt',
    'bookingStatus',
  ])
  .whereRef('bookingId', '=', 'bookings.id')
  .where('proposals.status', 'in', ['open', 'accepted'])
  .$narrowType<{ status: Proposal['status'] }>()
  .orderBy('proposals.seq');

// prettier-ignore
export const BOOKING_COLUMNS = [
  'bookings.id', 'bookings.seq', 'bookings.createdAt', 'updatedAt', 'dueAt', 'status', 'active', 'slotStart', 'slotEnd',
  'slotAgreedAt', 'delayMinutes', 'reportedDelayMinutes', 'setOffAt', 'cancelReason', 'cancelCause', 'cancelSide',
  'noShowSide', 'disputed', 'series', 'bookedAs',
] as const;

/** What a booking does not share with its job's others, for a query of `bookings` and `jobs`. */
export const VISIT_FACTS = [
  ...BOOKING_COLUMNS,
  STATUS_HISTORY.as('statusHistory'),
  EARLIER_JOBS.as('earlierJobs'),
  EARLIER_REVIEW.as('earlierReview'),
  LATER_MOVES.as('laterMoves'),
  REPORTED_VISITS.as('reportedVisits'),
  VISIT_INVOICED.as('visitInvoiced'),
  jsonArrayFrom(PROPOSALS).as('proposals'),
] as const;

export function selectBookings(db: Db): SelectQueryBuilder<Tables, 'jobs' | 'bookings', StoredBooking> {
  return selectJobs(db)
    .innerJoin('bookings', 'bookings.jobId', 'jobs.id')
    .select([...VISIT_FACTS, UNREAD_MESSAGES.as('unreadMessages')]);
}

export function readOwnBooking(db: Db, bookingId: string, caller: { id: string }): Promise<StoredBooking> {
  return selectBookings(db)
    .where('bookings.id', '=', bookingId)
    .where(hasParty(caller.id))
    .executeTakeFirstOrThrow(notFound);
}

export function hasParty(userId: string): Expression<SqlBool> {
  return booking.or({ 'bookings.customerId': userId, 'bookings.tradespersonId': userId });
}

/** For paging through bookings in the order of their start, then their `seq`. */
export function comesAfter(
  last: Pick<Visit, 'slotStart' | 'seq'> | undefined,
  order: 'asc' | 'desc',
): Expression<SqlBool> {
  if (!last) return booking.lit(true);
  const key = booking.refTuple('slotStart', 'bookings.seq');
  return booking(key, order === 'asc' ? '>' : '<', booking.tuple(last.slotStart, last.seq));
}

/** Where the API names a booking for something that belongs to a whole job. */
export function firstBookingOf(jobId: Expression<string>): AliasableExpression<string> {
  return booking
    .selectFrom('bookings')
    .select('bookings.id')
    .where('bookings.jobId', '=', jobId)
    .orderBy('bookings.seq')
    .limit(1)
    .$asScalar();
}
