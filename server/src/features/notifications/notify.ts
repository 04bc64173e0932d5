import { randomUUID } from 'node:crypto';
import type { NotificationKind } from '@tradesman/contract/api/notifications';
import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { LIVE_CHANNEL } from '../../live/streams';

/** In the recipient's language. No part holds a street address. */
export interface Wording {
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
}

/** Writes to the inboxes and, once the transaction commits, reaches the recipients' devices. */
export async function notify(trx: Trx, notices: Notice[], now: Date): Promise<void> {
  if (notices.length === 0) return;
  const rows = notices.map((notice) => ({ id: randomUUID(), ...notice }));
  await sql`
    with written as (
      insert into notifications (id, user_id, booking_id, kind, title, body, plain_body, created_at)
      select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(rows)})
        as notice (id uuid, "userId" uuid, "bookingId" uuid, kind text, title text, body text, "plainBody" text)
      returning *
    )
    select pg_notify(${LIVE_CHANNEL}, json_build_object('userId', user_id, 'message', json_build_object(
      'title', title, 'body', body,
      'data', json_build_object('bookingId', booking_id, 'notificationId', id, 'kind', kind)))::text)
    from written`.execute(trx);
}
