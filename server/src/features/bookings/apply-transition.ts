import { isActive } from '@tradesman/contract/rules/booking-status';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Transition } from '@tradesman/contract/rules/transitions';
import { sql, type RawBuilder } from 'kysely';
import type { Trx } from '../../db/schema';
import type { CancelCause } from '../../db/tables/bookings';
import { notify } from '../notifications/notify';
import { refreshListings } from '../search/refresh-listings';
import { bookingNotice } from './booking-notice';
import { readBookings, type StoredBooking } from './read-bookings';
import { statusNews } from './status-news';

// Few enough to stay well inside the time allowed to one query.
export const BOOKINGS_PER_STATEMENT = 250;

export interface Change {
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
  which: RawBuilder<boolean>,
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
      where ${which} and status = any(${from})
      returning *`,
  );
  if (closes && changed.length > 0) {
    await refreshListings(trx, [...new Set(changed.map((booking) => booking.tradespersonId))], now);
  }
  const notices = changed.flatMap((booking) =>
    told
      .filter((role) => booking[role].id !== by)
      .map((role) => bookingNotice(booking, role, statusNews(booking))),
  );
  await notify(trx, notices, now);
  return changed;
}
