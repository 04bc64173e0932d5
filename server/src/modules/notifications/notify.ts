import type {
  NotificationKind,
  NotificationSubkind,
  PushMessage,
} from '@tradesman/contract/api/notifications';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import { LIVE_CHANNEL, type LiveEvent } from '../../live/streams';
import { queueAlerts, STREAMING_SESSIONS, type Destinations } from './alerts/queue-alerts';
import { PUSH_MESSAGE } from './push-message';

/** In the recipient's language. No part holds a street address. */
interface Wording {
  title: string;
  body: string;
  /** Only what happened and when: for an unconfirmed address, and for after the other party's deletion. */
  plainBody: string;
  /** The same for the title, if that holds a name or a user's text. */
  plainTitle?: string;
}

/** How long a notification is worth a push or a mail. It stays in the inbox in any case. */
export interface AlertTerms {
  /** A week from now at the latest, which is also the default. */
  alertUntil?: Date | null;
  /** What it tells of, such as `status`. Each booking has its own topics, and so has each job and each user. */
  topic?: string;
  /** The topics whose earlier alerts it makes untrue, whichever party they were for. */
  supersedes?: string[];
  /** It waits for no open stream, and goes ahead of every other alert. */
  urgent?: boolean;
}

export interface NewNotification extends Wording, AlertTerms {
  /** Null for a client without an account. */
  userId: string | null;
  bookingId: string | null;
  /** For what concerns a whole job. */
  jobId?: string;
  /** The notification then opens that invoice. Give its `jobId` too, by which a purge finds it. */
  invoiceId?: string;
  kind: NotificationKind;
  subkind?: NotificationSubkind;
  /** A later notification with the same key is dropped. */
  onceKey?: string;
}

const LONGEST_ALERT = 7 * DAY;

/**
 * Writes to the inboxes and queues the alerts. Once the transaction commits, open streams hear of it.
 * Deleted accounts, and people who have none, are passed over.
 */
export async function notify(trx: Trx, notifications: NewNotification[], now: Date): Promise<void> {
  if (notifications.length === 0) return;
  await dropSupersededAlerts(trx, notifications);

  const records = notifications.map((notification) => ({
    ...notification,
    topic: notification.topic && fullTopic(notification, notification.topic),
  }));
  const { rows } = await sql<Destinations & { notificationsOn: boolean }>`
    with written as (
      insert into notifications (
        id, user_id, booking_id, job_id, invoice_id, kind, subkind,
        title, body, plain_title, plain_body, once_key, topic,
        created_at, alert_until, urgent,
        push_to)
      select gen_random_uuid(), "userId", "bookingId", "jobId", "invoiceId", kind, subkind,
        title, body, "plainTitle", "plainBody", "onceKey", topic,
        ${now}::timestamptz, least("alertUntil", ${shift(now, LONGEST_ALERT)}), urgent is true,
        array(select s.id from sessions s join push_tokens t on t.session_id = s.id where s.user_id = "userId")
      from json_to_recordset(${JSON.stringify(records)}) as notification (
        "userId" uuid, "bookingId" uuid, "jobId" uuid, "invoiceId" uuid, kind text, subkind text,
        title text, body text, "plainTitle" text, "plainBody" text,
        "onceKey" text, topic text, "alertUntil" timestamptz, urgent boolean)
      where (select deletion_requested_at is null from users where id = "userId")
      on conflict (once_key) where once_key is not null do nothing
      returning *
    )
    select n.id, n.urgent, n.push_to, ${STREAMING_SESSIONS} as streaming, u.notifications_on,
      pg_notify(${LIVE_CHANNEL}, json_build_object('userId', n.user_id, 'message', ${PUSH_MESSAGE})::text)
    from written n, lateral (select notifications_on from users where id = n.user_id limit 1) u`.execute(trx);
  const wanted = rows.filter(({ notificationsOn }) => notificationsOn);
  await queueAlerts(trx, wanted);
}

export async function wasNotified(trx: Trx, onceKey: string): Promise<boolean> {
  return !!(await trx
    .selectFrom('notifications')
    .select('id')
    .where('onceKey', '=', onceKey)
    .executeTakeFirst());
}

function fullTopic({ bookingId, jobId, userId }: NewNotification, topic: string): string {
  return `${bookingId ?? jobId ?? userId}:${topic}`;
}

export async function dropSupersededAlerts(trx: Trx, notifications: NewNotification[]): Promise<void> {
  const topics = notifications.flatMap(
    (notification) => notification.supersedes?.map((topic) => fullTopic(notification, topic)) ?? [],
  );
  // A new request supersedes nothing. Reading this table would make SERIALIZABLE bookings abort each other.
  if (topics.length === 0) return;
  await trx
    .updateTable('notifications')
    .set({ alertUntil: null, topic: null })
    .where('topic', '=', anyOf(topics))
    .execute();
}

/** Brings a user's open screens up to date, with no alert and nothing added to their inbox. */
export async function sendStreamEvent(
  trx: Trx,
  { userId, bookingId, jobId, invoiceId, kind, title, body }: Omit<NewNotification, 'plainBody'>,
): Promise<void> {
  if (!userId) return;
  const message: PushMessage = {
    title,
    body,
    data: { bookingId, jobId, invoiceId, kind, notificationId: null, alertKey: null },
  };
  const event: LiveEvent = { userId, message };
  await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(event)})`.execute(trx);
}
