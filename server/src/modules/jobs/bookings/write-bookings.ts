import { randomUUID } from 'node:crypto';
import type { JobEvent } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { blur } from '@tradesman/contract/rules/distance';
import { positionOf, type JobPlace } from '@tradesman/contract/rules/job-position';
import { sql, type QueryCreator, type RawBuilder } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Tables, Trx } from '../../../db/schema';
import { insertEvents } from '../job-events';
import type { StoredJob } from '../read-jobs';
import { firstReminderAt } from '../reminders/reminder-times';
import type { StoredBooking } from './read-bookings';
import { writeSeries } from './write-series';

// Every write to a booking is here, so that its reminders and its series always follow its status and its time.

export type Slot = Pick<StoredBooking, 'slotStart' | 'slotEnd'>;
type Changes = Partial<Pick<StoredBooking, 'status' | keyof Slot | keyof typeof NOTHING_YET>>;

export type BookingChanges = Omit<Changes, 'status'>;

/** What was said of the arrival does not hold for a new start. */
export const ARRIVAL_UNTOLD = { delayMinutes: 0, reportedDelayMinutes: 0, setOffAt: null };

const NOTHING_YET = {
  ...ARRIVAL_UNTOLD,
  slotAgreedAt: null,
  cancelReason: null,
  cancelCause: null,
  cancelSide: null,
  noShowSide: null,
  disputed: false,
};

export type Step = Omit<JobEvent, 'at'>;

/**
 * The one way to put a booking in a diary. The last of its first steps gives its status.
 * It reads nothing, so it is safe inside a SERIALIZABLE transaction. If the job may have others, `writeSeries` follows.
 */
export async function addBooking(
  trx: QueryCreator<Tables>,
  job: StoredJob,
  { id = randomUUID(), ...slot }: Slot & { id?: string; bookedAs?: 'day' | 'look' },
  firstSteps: [Step, ...Step[]],
  now: Date,
): Promise<StoredBooking> {
  const { jobId, customer, tradesperson } = job;
  const { status } = firstSteps.at(-1) ?? firstSteps[0];
  const statusHistory = firstSteps.map((step) => ({ ...step, at: now.toISOString() }));
  const visit = {
    ...slot,
    id,
    jobId,
    status,
    slotAgreedAt: status === 'confirmed' ? now : null,
    dueAt: firstReminderAt({ ...slot, status }, now),
    createdAt: now,
    updatedAt: now,
  };
  const added = await trx
    .with('history', (query) => insertEvents(query, [visit], statusHistory))
    .insertInto('bookings')
    .values({ ...visit, ...nearPosition(job), customerId: customer.id, tradespersonId: tradesperson.id })
    .returning(['seq', 'active'])
    .executeTakeFirstOrThrow();
  return {
    ...job,
    ...NOTHING_YET,
    ...visit,
    ...added,
    statusHistory,
    series: null,
    proposals: [],
    unreadMessages: [],
  };
}

/** After a job's position has changed. */
export async function followJob(trx: Trx, job: JobPlace & { jobId: string }): Promise<void> {
  await trx.updateTable('bookings').set(nearPosition(job)).where('jobId', '=', job.jobId).execute();
}

export function nearPosition(job: JobPlace): { nearLat: number | null; nearLon: number | null } {
  const position = positionOf(job);
  const near = position && blur(position);
  return { nearLat: near?.lat ?? null, nearLon: near?.lon ?? null };
}

/** For anything but the status, which only `applyTransition` changes. */
export async function updateBooking(
  trx: Trx,
  booking: StoredBooking,
  changes: BookingChanges,
  now: Date,
): Promise<StoredBooking> {
  const [changed = booking] = await updateBookings(trx, [booking], changes, now);
  return changed;
}

export async function updateBookings(
  trx: Trx,
  bookings: StoredBooking[],
  changes: Changes,
  now: Date,
): Promise<StoredBooking[]> {
  const changed = bookings.map((before) => {
    const booking = { ...before, ...changes, updatedAt: now };
    const dueAt = changes.status || changes.slotEnd ? firstReminderAt(booking, now) : booking.dueAt;
    return { ...booking, dueAt, active: isActive(booking.status) };
  });
  await trx
    .updateTable('bookings')
    .set({ ...changes, updatedAt: now, dueAt: eachDueAt(changed) })
    .where('id', '=', anyOf(idsOf(changed)))
    .execute();
  if (!changes.status && !changes.slotEnd) return changed;
  const series = await writeSeries(
    trx,
    changed.filter((booking) => booking.series),
  );
  return changed.map((booking) => ({ ...booking, series: series.get(booking.id) ?? null }));
}

/** Moves each booking on to its next reminder. That changes nothing that a party sees, so `updatedAt` stays. */
export async function saveDueTimes(trx: Trx, bookings: Pick<StoredBooking, 'id' | 'dueAt'>[]): Promise<void> {
  await trx
    .updateTable('bookings')
    .set({ dueAt: eachDueAt(bookings) })
    .where('id', '=', anyOf(idsOf(bookings)))
    .execute();
}

const idsOf = (bookings: { id: string }[]): string[] => bookings.map(({ id }) => id);

/** Lets one statement give each row a time of its own. */
function eachDueAt(bookings: Pick<StoredBooking, 'id' | 'dueAt'>[]): RawBuilder<Date | null> {
  const times = bookings.map(({ dueAt }) => dueAt);
  return sql`(${times}::timestamptz[])[array_position(${idsOf(bookings)}::uuid[], id)]`;
}
