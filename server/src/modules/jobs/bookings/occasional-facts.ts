import type { EarlierReview } from '@tradesman/contract/rules/booking-state';
import type { Role } from '@tradesman/contract/rules/roles';
import { expressionBuilder, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../../db/schema';

// What only some of the query's rows of `bookings` need. For the others it is null, and nothing is looked up.

const row = expressionBuilder<Tables, 'bookings' | 'jobs'>();

function onlyIf<Value>(isNeeded: Expression<SqlBool>, value: Expression<Value>): RawBuilder<Value | null> {
  return sql`case when ${isNeeded} then ${value} end`;
}

export const EARLIER_JOBS: RawBuilder<number | null> = onlyIf(
  row('status', '=', 'requested'),
  row
    .selectFrom('jobs as earlier')
    .innerJoin('bookings as visit', 'visit.jobId', 'earlier.id')
    .select(({ fn }) => fn.count<number>('earlier.id').distinct().as('count'))
    .whereRef('earlier.clientId', '=', 'jobs.clientId')
    .whereRef('earlier.seq', '<', 'jobs.seq')
    .where('visit.status', 'in', ['confirmed', 'in_progress', 'completed'])
    .$asScalar(),
);

export const EARLIER_REVIEW: RawBuilder<EarlierReview | null> = onlyIf(
  row('series', 'is not', null),
  row
    .selectFrom('reviews')
    .select(sql<EarlierReview>`case when hidden then 'hidden' else 'replaceable' end`.as('state'))
    .whereRef('reviews.jobId', '=', 'bookings.jobId')
    .where((is) => is.not(is('bookings.id', '=', is.fn.any('visitIds'))))
    .$asScalar(),
);

/** Null too for a job that has no invoice. */
export const VISIT_INVOICED: RawBuilder<boolean | null> = onlyIf(
  row('status', '!=', 'requested'),
  sql<boolean>`(
    select bool_or(counterpart_id is null and bookings.id = any(visit_ids))
    from invoices where invoices.job_id = bookings.job_id)`,
);

export interface ReportedVisit {
  bookingId: string;
  side: Role;
  slotEnd: string;
  at: string;
}

export const REPORTED_VISITS: RawBuilder<ReportedVisit[] | null> = onlyIf(
  row('series', 'is not', null),
  sql`(
    select json_agg(json_build_object(
      'bookingId', missed.id, 'side', missed.no_show_side, 'slotEnd', missed.slot_end,
      'at', (select max(at) from job_events where job_id = missed.job_id and booking_id = missed.id)))
    from bookings missed
    where missed.job_id = bookings.job_id and missed.cancel_cause = 'no_show' and missed.no_show_side is not null)`,
);

export interface LaterMove {
  bookingId: string;
  proposer: Role;
  slotStart: string | null;
}

export const LATER_MOVES: RawBuilder<LaterMove[] | null> = onlyIf(
  sql`(series -> 'isFirstOpen')::boolean`,
  jsonArrayFrom(
    row
      .selectFrom('bookings as later')
      .innerJoin('proposals', 'bookingId', 'later.id')
      .select(['bookingId', 'proposer', 'proposals.slotStart'])
      .whereRef('later.jobId', '=', 'bookings.jobId')
      .whereRef('later.id', '!=', 'bookings.id')
      .where((is) => is.and({ 'later.status': 'confirmed', 'proposals.status': 'open', slotGone: false })),
  ),
);
