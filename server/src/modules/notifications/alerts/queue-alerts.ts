import { MINUTE } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import { enqueueAll, type QueueEntry } from '../../../background/queue';
import type { Db } from '../../../db/schema';

export const MAIL_ALERT = 'mail_alert';
export const PUSH_ALERTS = 'push_alerts';

/** One notification for one phone. */
export interface Push {
  notificationId: string;
  sessionId: string;
}

/** A notification, with its user's sessions that take pushes and those that have a stream open. */
export interface Destinations {
  id: string;
  urgent: boolean;
  pushTo: string[];
  streaming: string[];
}

/** `streaming`, for notification `n`. */
export const STREAMING_SESSIONS = sql<string[]>`array(
  select s.id from sessions s join channels c on c.session_id = s.id where s.user_id = n.user_id)`;

// A stream can die unnoticed, so an open one only holds an alert back for this long.
const TIME_TO_ACKNOWLEDGE = MINUTE;
// The most that Expo takes in one request.
const PUSHES_PER_TASK = 100;
const AHEAD_OF_ALL = -1;

/** Queues a push to each phone, or else a mail. A few alerts go ahead of a crowd, such as a morning's reminders. */
export async function queueAlerts(db: Db, notifications: Destinations[]): Promise<void> {
  const urgent = notifications.filter((each) => each.urgent).map((each) => ({ ...each, streaming: [] }));
  const usual = notifications.filter((each) => !each.urgent);
  await enqueueAll(db, entriesFor(urgent), AHEAD_OF_ALL);
  await enqueueAll(db, entriesFor(usual), Math.floor(usual.length / 10));
}

function entriesFor(notifications: Destinations[]): QueueEntry[] {
  const mails: QueueEntry[] = [];
  const atOnce: Push[] = [];
  const heldBack: Push[] = [];
  for (const { id: notificationId, pushTo, streaming } of notifications) {
    for (const sessionId of pushTo) {
      (streaming.includes(sessionId) ? heldBack : atOnce).push({ notificationId, sessionId });
    }
    if (pushTo.length === 0) {
      const delayMs = streaming.length > 0 ? TIME_TO_ACKNOWLEDGE : 0;
      mails.push({ task: MAIL_ALERT, payload: { notificationId }, delayMs });
    }
  }
  return [...mails, ...pushEntries(atOnce, 0), ...pushEntries(heldBack, TIME_TO_ACKNOWLEDGE)];
}

export function pushEntries(pushes: Push[], delayMs: number): QueueEntry[] {
  const entries: QueueEntry[] = [];
  for (let from = 0; from < pushes.length; from += PUSHES_PER_TASK) {
    entries.push({
      task: PUSH_ALERTS,
      payload: { pushes: pushes.slice(from, from + PUSHES_PER_TASK) },
      delayMs,
    });
  }
  return entries;
}
