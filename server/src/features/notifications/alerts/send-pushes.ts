import { ALERT_CHANNEL_ID } from '@tradesman/contract/api/notifications';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { ExpoPushMessage, ExpoPushTicket } from 'expo-server-sdk';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../../context';
import type { Alert } from './claim-alerts';
import { mailInstead, settleRefusals } from './settle-refusals';

const RECEIPT_READY_AFTER = 15 * MINUTE;

// Unlike an outage or a 429, these would be answered the same way however often we tried.
const refusedRequest = z.object({ statusCode: z.literal([400, 401, 403]), code: z.string().optional() });

export async function sendPushes(context: Context, alerts: Alert[]): Promise<void> {
  const signedOut = alerts.filter(({ token }) => !token);
  await mailInstead(context, signedOut);
  const pushes = alerts.flatMap(({ id, token, message }) => (token ? [{ id, token, message }] : []));
  if (pushes.length === 0) return;

  const tickets = await askForTickets(
    context,
    pushes.map(({ token, message }) => ({
      ...message,
      to: token,
      sound: 'default',
      priority: 'high',
      channelId: ALERT_CHANNEL_ID,
      // If Expo's answer is lost and we send again, the second copy replaces the first.
      collapseId: message.data.alertKey ?? undefined,
      tag: message.data.alertKey ?? undefined,
    })),
  );

  const taken = [];
  const refused = [];
  for (const [index, { id, token }] of pushes.entries()) {
    const ticket = tickets[index];
    if (ticket?.status === 'ok') taken.push({ id, ticket: ticket.id });
    else refused.push({ id, token, error: ticket?.details?.error });
  }
  await sql`
    update alerts set ticket_id = taken.ticket, claimed_until = null,
      due_at = ${shift(context.clock.now(), RECEIPT_READY_AFTER)}
    from json_to_recordset(${JSON.stringify(taken)}) as taken (id bigint, ticket text)
    where alerts.id = taken.id`.execute(context.db);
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
