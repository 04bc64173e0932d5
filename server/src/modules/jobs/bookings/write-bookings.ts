import type { JobEvent } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Trx } from '../../../db/schema';
import { recordEvent } from '../job-events';
import type { StoredJob } from '../read-jobs';
import { firstReminderAt } from '../reminders/reminder-times';
import type { StoredBooking } from './read-bookings';

// Every write to a booking is here, so that its reminders always follow its status and its time.

type Slot = Pick<StoredBooking, 'slotStart' | 'slotEnd'>;
type Changes = Partial<Pick<StoredBooking, 'status' | keyof Slot | keyof typeof NOTHING_YET>>;

const NOTHING_YET = {
  slotAgreedAt: null,
  delayMinutes: 0,
  reportedDelayMinutes: 0,
  setOffAt: null,
  cancelReason: null,
  cancelCause: null,
  cancelSide: null,
  noShowSide: null,
  disputed: false,
};

/** Puts a customer's request in the diary. It reads nothing, so it is safe inside a SERIALIZABLE transaction. */
export async function addBooking(trx: Trx, job: StoredJob, slot: Slot, now: Date): Promise<StoredBooking> {
  const { jobId, customer, tradesperson } = job;
  const status = 'requested';
  const visit = {
    ...slot,
    jobId,
    dueAt: firstReminderAt({ ...slot, status }, now),
    createdAt: now,
    updatedAt: now,
  };
  const added = await trx
    .insertInto('bookings')
    .values({ ...visit, status, customerId: customer.id, tradespersonId: tradesperson.id })
    .returning(['id', 'seq', 'status', 'active'])
    .executeTakeFirstOrThrow();

  const event: JobEvent = { kind: 'requested', status, at: now.toISOString(), by: customer.id };
  await recordEvent(trx, [{ id: added.id, jobId }], event);
  return {
    ...job,
    ...visit,
    ...added,
    ...NOTHING_YET,
    statusHistory: [event],
    proposals: [],
    unreadMessages: [],
  };
}

/** For anything but the status, which only `applyTransition` changes. */
export async function updateBooking(
  trx: Trx,
  booking: StoredBooking,
  changes: Omit<Changes, 'status'>,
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
    const dueAt = changes.status || changes.slotStart ? firstReminderAt(booking, now) : booking.dueAt;
    return { ...booking, dueAt, active: isActive(booking.status) };
  });
  await trx
    .updateTable('bookings')
    .set({ ...changes, updatedAt: now, dueAt: eachDueAt(changed) })
    .where('id', '=', anyOf(idsOf(changed)))
    .execute();
  return changed;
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
