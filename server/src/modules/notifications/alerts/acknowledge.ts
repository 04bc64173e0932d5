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
  await db
    .updateTable('notifications')
    .set({ alerted: true, pushTo: sql`array_remove(push_to, ${caller.sessionId})` })
    .where('id', '=', params.id)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
