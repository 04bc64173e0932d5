import type { JobEvent } from '@tradesman/contract/rules/booking-state';
import { expressionBuilder, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Tables, Trx } from '../../db/schema';

/** The events of the query's row of `bookings`, oldest first. */
export const STATUS_HISTORY: RawBuilder<JobEvent[]> = jsonArrayFrom(
  expressionBuilder<Tables, 'bookings'>()
    .selectFrom('jobEvents')
    .select(['kind', 'jobEvents.status', 'at', 'actorId as by'])
    .whereRef('jobEvents.jobId', '=', 'bookings.jobId')
    .whereRef('bookingId', '=', 'bookings.id')
    .orderBy('jobEvents.seq'),
);

export async function recordEvent(
  trx: Trx,
  bookings: { id: string; jobId: string }[],
  { by, at, ...event }: JobEvent,
): Promise<void> {
  const rows = bookings.map(({ id, jobId }) => ({
    ...event,
    jobId,
    bookingId: id,
    actorId: by,
    at: new Date(at),
  }));
  await trx.insertInto('jobEvents').values(rows).execute();
}
