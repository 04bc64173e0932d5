import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { enqueueAll, type Task } from '../../../background/queue';
import type { Db } from '../../../db/schema';
import type { Push } from './queue-alerts';
import { settleRefusals } from './settle-refusals';

/** A push that Expo has taken. */
export interface TakenPush extends Push {
  ticketId: string;
}

const READY_AFTER = 15 * MINUTE;
// Expo forgets a receipt after a day.
const MAX_ASKS = DAY / READY_AFTER;

export const readReceipts: Task<{ pushes: TakenPush[]; timesAsked?: number }> = {
  name: 'read_push_receipts',
  async run(context, { pushes, timesAsked = 0 }) {
    const receipts = await context.push.getPushNotificationReceiptsAsync(
      pushes.map(({ ticketId }) => ticketId),
    );
    const refused = [];
    const notReady = [];
    for (const push of pushes) {
      const receipt = receipts[push.ticketId];
      if (!receipt) notReady.push(push);
      else if (receipt.status === 'error') refused.push({ ...push, error: receipt.details?.error });
    }
    await settleRefusals(context, refused);
    await queueReceipts(context.db, notReady, timesAsked + 1);
  },
};

export async function queueReceipts(db: Db, pushes: TakenPush[], timesAsked = 0): Promise<void> {
  if (pushes.length === 0 || timesAsked >= MAX_ASKS) return;
  await enqueueAll(db, [{ task: readReceipts.name, payload: { pushes, timesAsked }, delayMs: READY_AFTER }]);
}
