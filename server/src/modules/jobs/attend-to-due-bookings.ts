import { isOpen, TRANSITIONS } from '@tradesman/contract/rules/transitions';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { changeDiary, lockDiaries } from '../../db/change-diary';
import { anyOf } from '../../db/expressions';
import type { Db } from '../../db/schema';
import { applyTransition } from './bookings/apply-transition';
import { BOOKINGS_PER_STATEMENT, selectBookings } from './bookings/read-bookings';
import { sendReminders } from './reminders/send-reminders';

type Due = { id: string; tradespersonId: string };

const FOUND_AT_ONCE = 20_000;
// Enough that neither this server nor the database waits for the other, and few enough to leave requests the pool.
const BATCHES_AT_ONCE = 3;

/**
 * A booking's `dueAt` says only when to look at it, and the rules then say what is due. Each batch holds its diaries
 * briefly. Servers that pick the same one queue for its locks, and the later ones find it done.
 */
export async function attendToDueBookings(context: Context, now: Date): Promise<void> {
  for (;;) {
    const due = await findDue(context.db, now);
    if (due.length === 0) return;
    const batches: Due[][] = [];
    while (due.length > 0) batches.push(due.splice(0, BOOKINGS_PER_STATEMENT));
    const limit = pLimit(BATCHES_AT_ONCE);
    await limit.map(batches, (batch) => attendTo(context, batch, now)).finally(limit.clearQueue);
  }
}

/** By tradesperson, so that each one's diary is changed once and not for every booking. */
function findDue(db: Db, now: Date): Promise<Due[]> {
  const due = db.selectFrom('bookings').select(['id', 'tradespersonId']).where('dueAt', '<=', now);
  return db
    .with(
      (name) => name('due').materialized(),
      () => due,
    )
    .selectFrom('due')
    .selectAll()
    .orderBy('tradespersonId')
    .limit(FOUND_AT_ONCE)
    .execute();
}

function attendTo(context: Context, batch: Due[], now: Date): Promise<void> {
  // A reminder only needs its diary to keep still. An expiry changes it.
  return changeDiary({ ...context, now }, [], async (trx, alsoChange) => {
    await lockDiaries(
      trx,
      batch.map(({ tradespersonId }) => tradespersonId),
    );
    const stillDue = await selectBookings(trx)
      .where('bookings.id', '=', anyOf(batch.map(({ id }) => id)))
      .where('dueAt', '<=', now)
      .execute();
    const expired = stillDue.filter((booking) => isOpen(TRANSITIONS.expire, booking, now));
    await alsoChange(expired.map(({ tradesperson }) => tradesperson.id));
    await applyTransition(trx, expired, { transition: TRANSITIONS.expire, by: null }, now);
    await sendReminders(
      trx,
      stillDue.filter((booking) => !expired.includes(booking)),
      now,
    );
  });
}
