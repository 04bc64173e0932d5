import { randomUUID } from 'node:crypto';
import type { JobEvent } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { blur } from '@tradesman/contract/rules/distance';
import { positionOf, type JobPlace } from '@tradesman/contract/rules/job-position';
import { sql, type InsertQueryBuilder, type InsertResult, type QueryCreator, type RawBuilder } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Tables, Trx } from '../../../db/schema';
import { insertEvents } from '../job-events';
import type { StoredJob } from '../read-jobs';
import { firstReminderAt } from '../reminders/reminder-times';
import { BOOKING_COLUMNS, type StoredBooking } from './read-bookings';
import { writeSeries } from './write-series';

// Every write to a booking is here, so that its reminders and its series always follow its status and its time.

export type Slot = Pick<StoredBooking, 'slotStart' | 'slotEnd'>;
type Ending = 'cancelReason' | 'cancelCause' | 'cancelSide' | 'noShowSide' | 'disputed';
type Changes = Partial<
  Pick<StoredBooking, 'status' | keyof Slot | 'slotAgreedAt' | keyof typeof ARRIVAL_UNTOLD | Ending>
>;

export type BookingChanges = Omit<Changes, 'status'>;

/** What was said of the arrival does not hold for a new start. */
export const ARRIVAL_UNTOLD = { delayMinutes: 0, reportedDelayMinutes: 0, setOffAt: null };

export type Step = Omit<JobEvent, 'at'>;
export type NewSlot = Slot & { id?: string; bookedAs?: 'day' | 'look' };

/**
 * The one way to put bookings in a diary. The last of their first steps gives their status.
 * It reads nothing, so it is safe inside a SERIALIZABLE transaction. If the job may have several, `writeSeries` follows.
 */
export function insertBookings(
  trx: QueryCreator<Tables>,
  job: StoredJob,
  slots: NewSlot[],
  firstSteps: [Step, ...Step[]],
  now: Date,
): InsertQueryBuilder<Tables, 'bookings', InsertResult> {
  const { status } = firstSteps.at(-1) ?? firstSteps[0];
  const visits = slots.map(({ id = randomUUID(), ...slot }) => ({
    id,
    ...slot,
    ...nearPosition(job),
    jobId: job.jobId,
    customerId: job.customer.id,
    tradespersonId: job.tradesperson.id,
    status,
    slotAgreedAt: status === 'confirmed' ? now : null,
    dueAt: firstReminderAt({ status, ...slot }, now),
    createdAt: now,
    updatedAt: now,
  }));
  return trx
    .with('history', (query) => insertEvents(query, visits, takenAt(firstSteps, now)))
    .insertInto('bookings')
    .values(visits);
}

/** The same for a new job's only booking, which it gives as stored. */
export async function addBooking(
  trx: QueryCreator<Tables>,
  job: StoredJob,
  slot: Slot,
  firstSteps: [Step, ...Step[]],
  now: Date,
): Promise<StoredBooking> {
  const added = await insertBookings(trx, job, [slot], firstSteps, now)
    .returning(BOOKING_COLUMNS)
    .executeTakeFirstOrThrow();
  return { statusHistory: takenAt(firstSteps, now), proposals: [], unreadMessages: [], ...job, ...added };
}

const takenAt = (steps: Step[], now: Date): JobEvent[] =>
  steps.map((step) => ({ ...step, at: now.toISOString() }));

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
