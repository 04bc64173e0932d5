import type { notificationsApi } from '@tradesman/contract/api/notifications';
import { sql } from 'kysely';
import { notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';

/** The user's other phones still get their push. */
export async function acknowledge({
  db,
  caller,
  params,
}: Call<typeof notificationsApi.acknowledge>): Promise<void> {
  const { rows } = await sql`
    with own as (
      update notifications set alerted = true where id = ${params.id} and user_id = ${caller.id} returning id
    ), needless as (
      delete from alerts
      where notification_id = (select id from own) and ticket_id is null
        and (session_id is null or session_id = ${caller.sessionId})
    )
    select id from own`.execute(db);
  if (rows.length === 0) throw notFound();
}
