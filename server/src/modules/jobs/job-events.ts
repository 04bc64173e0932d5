import type { JobEvent } from '@tradesman/contract/rules/booking-state';
import {
  expressionBuilder,
  type InsertQueryBuilder,
  type InsertResult,
  type QueryCreator,
  type RawBuilder,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Tables } from '../../db/schema';

/** The events of the query's row of `bookings`, oldest first. */
export const STATUS_HISTORY: RawBuilder<JobEvent[]> = jsonArrayFrom(
  expressionBuilder<Tables, 'bookings'>()
    .selectFrom('jobEvents')
    .select(['kind', 'jobEvents.status', 'at', 'actorId as by'])
    .whereRef('jobEvents.jobId', '=', 'bookings.jobId')
    .whereRef('bookingId', '=', 'bookings.id')
    .orderBy('jobEvents.seq'),
);

export function insertEvents(
  trx: QueryCreator<Tables>,
  bookings: { id: string; jobId: string }[],
  events: JobEvent[],
): InsertQueryBuilder<Tables, 'jobEvents', InsertResult> {
  const rows = bookings.flatMap(({ id: bookingId, jobId }) =>
    events.map(({ by, at, ...event }) => ({ ...event, jobId, bookingId, actorId: by, at: new Date(at) })),
  );
  return trx.insertInto('jobEvents').values(rows);
}
