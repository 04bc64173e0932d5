import type { BookingStatus } from '@tradesman/contract/rules/booking-status';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Trx } from '../../db/schema';
import { inBatches } from '../../jobs/in-batches';
import { notify, type Notice } from './notify';
import { reminderNotice, type RemindedBooking } from './reminder-news';
import { dueReminder } from './reminder-times';

const BATCH_SIZE = 500;

export function sendReminders({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH_SIZE, () => db.transaction().execute((trx) => remindBatch(trx, now)));
}

// The row lock keeps other servers off these bookings, and makes a cancellation or a move wait its turn.
async function remindBatch(trx: Trx, now: Date): Promise<number> {
  const { rows } = await sql<RemindedBooking & { status: BookingStatus; notificationsOn: boolean }>`
    with due as (
      select id, status, service_name, slot_start, timezone,
             case when status = 'requested' then tradesperson_id else customer_id end as user_id
      from bookings where next_reminder_at <= ${now}
      order by next_reminder_at limit ${BATCH_SIZE} for no key update skip locked
    )
    select due.*, u.language, u.notifications_on from due join users u on u.id = due.user_id`.execute(trx);
  if (rows.length === 0) return 0;

  const notices: Notice[] = [];
  const nextTimes: (Date | null)[] = [];
  for (const booking of rows) {
    const { kind, nextAt } = dueReminder(booking, now);
    if (kind && booking.notificationsOn) notices.push(reminderNotice(booking, { kind, at: now }));
    nextTimes.push(nextAt ?? null);
  }
  await sql`
    update bookings set next_reminder_at = next.at
    from unnest(${rows.map(({ id }) => id)}::uuid[], ${nextTimes}::timestamptz[]) as next (id, at)
    where bookings.id = next.id`.execute(trx);
  await notify(trx, notices, now);
  return rows.length;
}
