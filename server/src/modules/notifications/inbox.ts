import type { Notification, notificationsApi } from '@tradesman/contract/api/notifications';
import type { Page } from '@tradesman/contract/api/paging';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { notFound } from '../../http/api-error';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';

export async function listNotifications({
  db,
  caller,
  query,
}: Call<typeof notificationsApi.list>): Promise<Page<Notification>> {
  const own = db
    .selectFrom('notifications')
    .select(['id', 'seq', 'userId', 'bookingId', 'jobId', 'invoiceId'])
    .select(['kind', 'subkind', 'title', 'body', 'read', 'createdAt'])
    .where('userId', '=', caller.id);
  return pageBySeq(own, 'desc', query, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function countUnread({
  db,
  caller,
}: Call<typeof notificationsApi.countUnread>): Promise<{ count: number }> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (select from notifications where user_id = ${caller.id} and not read limit 100) unread`.execute(
    db,
  );
  return { count: rows[0]?.count ?? 0 };
}

/** Stops at the newest one that the caller has seen, so that one arriving meanwhile stays unread. */
export async function markNotificationsRead({
  db,
  caller,
  body,
}: Call<typeof notificationsApi.markRead>): Promise<void> {
  const { rows } = await sql`
    with newest as (
      select seq from notifications where id = ${body.upTo} and user_id = ${caller.id}
    ), marked as (
      update notifications set read = true
      where user_id = ${caller.id} and not read and seq <= (select seq from newest)
    )
    select seq from newest`.execute(db);
  if (rows.length === 0) throw notFound();
}

/** For when the user has seen what they are about. It also stops any of their alerts that is still on its way. */
export async function markKindRead(
  db: Db,
  which: Pick<Notification, 'userId' | 'jobId' | 'kind'>,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where((is) => is.and({ ...which, read: false }))
    .execute();
}
