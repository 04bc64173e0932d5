import { isActive } from '@tradesman/contract/rules/booking-status';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Transition } from '@tradesman/contract/rules/transitions';
import { sql, type RawBuilder } from 'kysely';
import type { Db, Trx } from '../../db/schema';
import type { CancelCause } from '../../db/tables/bookings';
import { lockDiaries } from '../availability/diary-lock';
import { notify } from '../notifications/notify';
import { refreshListings } from '../search/refresh-listings';
import { bookingNotice } from './booking-notice';
import { readBookings, type StoredBooking } from './read-bookings';
import { statusNews } from './status-news';

interface Change {
  transition: Transition;
  by: string | null;
  reason?: string | null;
  nextReminderAt?: Date | null;
  cancellation?: { cause: CancelCause; side: Role };
}

/**
 * The only writer of a status after the first: history, search listing and notifications go with it.
 * The caller holds the diaries' locks. Bookings that have meanwhile left the transition's `from` are passed over.
 */
export async function applyTransition(
  trx: Trx,
  bookingIds: string[],
  { transition: { from, to, told }, by, reason, nextReminderAt, cancellation }: Change,
  now: Date,
): Promise<StoredBooking[]> {
  const closes = !isActive(to);
  const changed = await readBookings(
    trx,
    sql`
      update bookings set
        status = ${to},
        status_history = status_history || ${JSON.stringify([{ status: to, at: now, by }])}::jsonb,
        slot_agreed_at = coalesce(${to === 'confirmed' ? now : null}, slot_agreed_at),
        next_reminder_at = ${nextReminderAt ?? null},
        cancel_reason = ${reason ?? null},
        cancel_cause = ${cancellation?.cause ?? null},
        cancel_side = ${cancellation?.side ?? null},
        closed_at = ${closes ? now : null},
        updated_at = ${now}
      where id = any(${bookingIds}) and status = any(${from})
      returning *`,
  );
  if (closes && changed.length > 0) {
    await refreshListings(trx, [...new Set(changed.map((booking) => booking.tradespersonId))], now);
  }
  const notices = changed.flatMap((booking) =>
    told
      .filter((role) => booking[role].id !== by && !booking[role].deleted)
      .map((role) => bookingNotice(booking, role, statusNews(booking))),
  );
  await notify(trx, notices, now);
  return changed;
}

const BATCH_SIZE = 250;

/**
 * For the minute job: `due` selects the `id` and `tradesperson_id` of the bookings that await the change.
 * Servers that pick the same batch queue for its locks, and the later ones find nothing left to change.
 */
export async function applyToAllDue(
  db: Db,
  due: RawBuilder<unknown>,
  change: Change,
  now: Date,
): Promise<void> {
  for (;;) {
    const { rows } = await sql<{
      id: string;
      tradespersonId: string;
    }>`${due} limit ${sql.lit(BATCH_SIZE)}`.execute(db);
    if (rows.length === 0) return;
    await db.transaction().execute(async (trx) => {
      await lockDiaries(
        trx,
        rows.map((row) => row.tradespersonId),
      );
      // Asked again, since one may have been moved or answered during the wait.
      const stillDue = await sql<{ id: string }>`
        select id from (${due}) due where id = any(${rows.map((row) => row.id)})`.execute(trx);
      await applyTransition(
        trx,
        stillDue.rows.map((row) => row.id),
        change,
        now,
      );
    });
  }
}
