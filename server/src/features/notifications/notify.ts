import type { NotificationKind, PushMessage } from '@tradesman/contract/api/notifications';
import { shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { LIVE_CHANNEL, type LiveEvent } from '../../live/streams';
import { queueAlerts, SEND_ALERTS, TIME_TO_ACKNOWLEDGE } from './alerts/queue-alerts';
import { PUSH_MESSAGE } from './push-message';

/** In the recipient's language. No part holds a street address. */
interface Wording {
  /** Without names or users' text, since it is also the subject of alert mail. */
  title: string;
  body: string;
  /** Only what happened and when: for alert mail, and for after the other party's deletion. */
  plainBody: string;
}

export interface Notice extends Wording {
  userId: string;
  bookingId: string | null;
  kind: NotificationKind;
  /** A later notice with the same key is dropped. */
  onceKey?: string;
}

/**
 * Writes to the inboxes and queues a push for each registered phone, or else a mail. Once the transaction commits,
 * open streams hear of it. Deleted accounts are passed over. All in one statement, since every booking waits for it.
 */
export async function notify(trx: Trx, notices: Notice[], now: Date): Promise<void> {
  if (notices.length === 0) return;
  await sql`
    with written as (
      insert into notifications (id, user_id, booking_id, kind, title, body, plain_body, once_key, created_at)
      select gen_random_uuid(), *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(notices)})
        as notice ("userId" uuid, "bookingId" uuid, kind text, title text, body text, "plainBody" text, "onceKey" text)
      where (select deletion_requested_at is null from users where id = notice."userId")
      on conflict (once_key) where once_key is not null do nothing
      returning *
    ), announced as (
      select n.id, n.user_id, u.notifications_on,
             pg_notify(${LIVE_CHANNEL}, json_build_object('userId', n.user_id, 'message', ${PUSH_MESSAGE})::text)
      from written n, lateral (select notifications_on from users where id = n.user_id limit 1) u
    ), added as (
      insert into alerts (notification_id, session_id, due_at)
      select n.id, phone, ${shift(now, TIME_TO_ACKNOWLEDGE)}::timestamptz
      from announced n left join lateral unnest(array(
        select s.id from sessions s join push_tokens t on t.session_id = s.id where s.user_id = n.user_id
      )) phone on true
      where n.notifications_on
      returning id
    )
    select ${queueAlerts(SEND_ALERTS, sql`added`)}`.execute(trx);
}

/** Brings a user's open screens up to date, with no alert and nothing added to their inbox. */
export async function hint(
  trx: Trx,
  { userId, bookingId, kind, title, body }: Omit<Notice, 'plainBody'>,
): Promise<void> {
  const message: PushMessage = {
    title,
    body,
    data: { bookingId, kind, notificationId: null, alertKey: null },
  };
  const event: LiveEvent = { userId, message };
  await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(event)})`.execute(trx);
}
