import type { PushMessage } from '@tradesman/contract/api/notifications';
import type { BookingStatus } from '@tradesman/contract/rules/booking-status';
import type { Language } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { Db } from '../../../db/schema';
import { PUSH_MESSAGE } from '../push-message';
import { isOvertakenReminder } from '../reminder-times';

export interface Alert {
  id: number;
  notificationId: string;
  /** False if the notification is read or overtaken, alerts are off, or the account has no address (deleted or demo). */
  wanted: boolean;
  byMail: boolean;
  /** Null for mail, and for a phone that has signed out since. */
  token: string | null;
  email: string;
  language: Language;
  message: PushMessage;
  plainBody: string;
}

/**
 * Takes those of the alerts that no other worker is sending and no open stream is holding back.
 * The claim lapses by the database's time, like the queue's own locks: a moved clock must not send anything twice.
 */
export async function claimAlerts(db: Db, ids: number[], now: Date): Promise<Alert[]> {
  const { rows } = await sql<Alert & { status: BookingStatus; slotStart: Date }>`
    update alerts a set claimed_until = clock_timestamp() + interval '2 minutes'
    from notifications n join users u on u.id = n.user_id left join bookings b on b.id = n.booking_id
    where a.id = any(${ids}) and n.id = a.notification_id and a.ticket_id is null
      and (a.claimed_until is null or a.claimed_until < clock_timestamp())
      and (a.rounds > 0 or not exists (
        select from sessions s join channels c on c.session_id = s.id
        where s.user_id = n.user_id and (a.session_id is null or a.session_id = s.id)))
    returning a.id, a.notification_id, a.session_id is null as by_mail, u.email, u.language, n.plain_body,
      not n.read and u.notifications_on and u.email is not null as wanted,
      (select token from push_tokens where session_id = a.session_id),
      b.status, b.slot_start, ${PUSH_MESSAGE} as message`.execute(db);
  return rows.map((row) => ({
    ...row,
    wanted: row.wanted && !isOvertakenReminder(row.message.data, row, now),
  }));
}

export async function releaseAlerts(db: Db, alerts: { id: number }[]): Promise<void> {
  await sql`update alerts set claimed_until = null where id = any(${idsOf(alerts)})`.execute(db);
}

export async function removeAlerts(db: Db, alerts: { id: number }[]): Promise<void> {
  if (alerts.length > 0) await sql`delete from alerts where id = any(${idsOf(alerts)})`.execute(db);
}

export function idsOf(alerts: { id: number }[]): number[] {
  return alerts.map(({ id }) => id);
}
