import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Role } from '@tradesman/contract/rules/roles';
import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { notificationFor, type PartyNotification } from '../jobs/bookings/notify-party';
import type { StoredJob } from '../jobs/read-jobs';
import { sendStreamEvent, notify } from '../notifications/notify';

const ONE_ALERT_EVERY = 10 * MINUTE;

// The message's text is left out, since it often holds an address or a door code.
const NEW_MESSAGE: PartyNotification = {
  kind: 'message',
  wording: {
    en: [({ who }) => `${who} sent you a message`, ({ job }) => `It is about ${job}. Open it to reply.`],
    fr: [
      ({ who }) => `${who} vous a écrit`,
      ({ job }) => `Son message concerne ${job}. Ouvrez-le pour répondre.`,
    ],
  },
};

interface Delivery {
  job: StoredJob;
  recipient: Role;
  /** The booking through which the message was sent. */
  bookingId: string | undefined;
}

/** A quick run of unread messages alerts once. */
export async function announceMessage(trx: Trx, delivery: Delivery, now: Date): Promise<void> {
  const { job, recipient } = delivery;
  const about = { ...job, ...(await findVisitToName(trx, delivery)) };
  const notification = { ...notificationFor(about, recipient, NEW_MESSAGE), jobId: job.jobId };
  const justAlerted = await trx
    .selectFrom('notifications')
    .select('id')
    .where((where) => where.and({ jobId: job.jobId, kind: notification.kind, read: false }))
    .where('userId', '=', notification.userId)
    .where('createdAt', '>', shift(now, -ONE_ALERT_EVERY))
    .executeTakeFirst();
  await (justAlerted ? sendStreamEvent(trx, notification) : notify(trx, [notification], now));
}

/** The sender's choice, or else the job's next visit, or else its last. */
function findVisitToName(
  trx: Trx,
  { job, bookingId }: Delivery,
): Promise<{ id: string; slotStart: Date } | undefined> {
  return trx
    .selectFrom('bookings')
    .select(['id', 'slotStart'])
    .where((is) => is.and({ jobId: job.jobId, id: bookingId }))
    .orderBy(sql`case when active then slot_start end`)
    .orderBy('slotStart', 'desc')
    .limit(1)
    .executeTakeFirst();
}
