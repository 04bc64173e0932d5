import { MINUTE } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import { enqueueAll } from '../../../background/queue';
import type { Context } from '../../../context';
import type { Db } from '../../../db/schema';
import { pushEntries, queueAlerts, STREAMING_SESSIONS, type Push } from './queue-alerts';

/** A push whose ticket or receipt was an error. */
interface Refusal extends Push {
  error: string | undefined;
}

const PAUSE_WHEN_TOO_FREQUENT = 5 * MINUTE;

export async function settleRefusals({ db, log }: Context, refusals: Refusal[]): Promise<void> {
  if (refusals.length === 0) return;
  log.warn({ errors: [...new Set(refusals.map(({ error }) => error))] }, 'Expo could not deliver a push');

  for (const { error, ...push } of refusals) {
    if (error === 'DeviceNotRegistered') {
      await db.deleteFrom('pushTokens').where('sessionId', '=', push.sessionId).execute();
    }
    if (error === 'MessageRateExceeded') await enqueueAll(db, pushEntries([push], PAUSE_WHEN_TOO_FREQUENT));
    else await giveUpPush(db, push);
  }
}

/** The notification is mailed instead, unless another phone has had it or may still get it. */
export function giveUpPush(db: Db, { notificationId, sessionId }: Push): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const left = await trx
      .updateTable('notifications as n')
      .set({ pushTo: sql`array_remove(push_to, ${sessionId})` })
      .where('id', '=', notificationId)
      .where((eb) => eb(eb.val(sessionId), '=', eb.fn.any('pushTo')))
      .returning(['id', 'urgent', 'pushTo', STREAMING_SESSIONS.as('streaming')])
      .executeTakeFirst();
    if (left?.pushTo.length === 0) await queueAlerts(trx, [left]);
  });
}
