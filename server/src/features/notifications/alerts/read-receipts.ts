import { sql } from 'kysely';
import type { Task } from '../../../jobs/queue';
import { READ_RECEIPTS, type AlertIds } from './queue-alerts';
import { settleRefusals } from './settle-refusals';

/** A receipt that Expo does not have yet is asked for again in the minute job's next round. */
export const readReceipts: Task<AlertIds> = {
  name: READ_RECEIPTS,
  async run(context, { ids }) {
    const { rows } = await sql<{ id: number; ticketId: string; token: string | null }>`
      select id, ticket_id, token from alerts left join push_tokens using (session_id)
      where id = any(${ids}) and ticket_id is not null`.execute(context.db);
    if (rows.length === 0) return;
    const receipts = await context.push.getPushNotificationReceiptsAsync(
      rows.map(({ ticketId }) => ticketId),
    );

    const delivered = [];
    const refused = [];
    for (const { id, ticketId, token } of rows) {
      const receipt = receipts[ticketId];
      if (receipt?.status === 'ok') delivered.push(id);
      else if (receipt) refused.push({ id, token, error: receipt.details?.error });
    }
    await sql`
      with delivered as (delete from alerts where id = any(${delivered}) returning notification_id)
      update notifications set alerted = true where id in (select notification_id from delivered)`.execute(
      context.db,
    );
    await settleRefusals(context, refused);
  },
};
