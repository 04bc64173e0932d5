import { ALERT_CHANNEL_ID } from '@tradesman/contract/api/notifications';
import { SECOND } from '@tradesman/contract/rules/durations';
import type { ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk';
import * as z from 'zod';
import type { Task } from '../../../background/queue';
import type { Context } from '../../../context';
import { PUSH_ALERTS, type Push } from './queue-alerts';
import { queueReceipts } from './read-receipts';
import { giveUpPush, settleRefusals } from './settle-refusals';
import { readWantedAlerts, type Alert } from './wanted-alerts';

// Unlike an outage or a 429, these would be answered the same way however often we tried.
const refusedRequest = z.object({ statusCode: z.literal([400, 401, 403]), code: z.string().optional() });

export const pushAlerts: Task<{ pushes: Push[] }> = {
  name: PUSH_ALERTS,
  lane: 'urgent',
  async run(context, { pushes }) {
    const { db, clock } = context;
    const now = clock.now();
    const notificationIds = pushes.map((push) => push.notificationId);
    const sessionIds = pushes.map((push) => push.sessionId);
    const alerts = await readWantedAlerts(db, notificationIds, now);
    const phones = await db
      .selectFrom('pushTokens')
      .select(['sessionId', 'token'])
      .where('sessionId', '=', (eb) => eb.fn.any(eb.val(sessionIds)))
      .execute();

    const messages = new Map<Push, ExpoPushMessage>();
    for (const push of pushes) {
      const alert = alerts.find(({ notificationId }) => notificationId === push.notificationId);
      if (!alert?.pushTo.includes(push.sessionId)) continue;
      const phone = phones.find(({ sessionId }) => sessionId === push.sessionId);
      if (phone) messages.set(push, toExpoMessage(alert, phone.token, now));
      else await giveUpPush(db, push);
    }
    if (messages.size > 0) await send(context, messages);
  },
};

function toExpoMessage({ message, alertUntil }: Alert, token: string, now: Date): ExpoPushMessage {
  return {
    ...message,
    to: token,
    sound: 'default',
    priority: 'high',
    channelId: ALERT_CHANNEL_ID,
    // Apple and Google would keep it for weeks for a phone that is off.
    ttl: Math.ceil((alertUntil.getTime() - now.getTime()) / SECOND),
    // If Expo's answer is lost and we send again, the second copy replaces the first.
    collapseId: message.data.alertKey ?? undefined,
    tag: message.data.alertKey ?? undefined,
  };
}

async function send(context: Context, messages: Map<Push, ExpoPushMessage>): Promise<void> {
  const tickets = await askForTickets(context, [...messages.values()]);
  const taken = [];
  const refused = [];
  for (const [index, push] of [...messages.keys()].entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') taken.push({ ...push, ticketId: ticket.id });
    else refused.push({ ...push, error: ticket?.details?.error });
  }
  await queueReceipts(context.db, taken);
  await settleRefusals(context, refused);
}

async function askForTickets(context: Context, messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]> {
  try {
    return await context.push.sendPushNotificationsAsync(messages);
  } catch (err) {
    const refusal = refusedRequest.safeParse(err).data;
    if (!refusal) throw err;
    // One token from another app makes Expo refuse everybody's in the same request.
    if (refusal.code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && messages.length > 1) {
      return (await Promise.all(messages.map((message) => askForTickets(context, [message])))).flat();
    }
    context.log.warn({ err }, 'Expo refused a whole request');
    return messages.map(() => ({ status: 'error', message: 'The request was refused.' }));
  }
}
