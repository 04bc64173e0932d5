import type { Notification, notificationsApi } from '@tradesman/contract/api/notifications';
import type { Page } from '@tradesman/contract/api/paging';
import { sql } from 'kysely';
import * as z from 'zod';
import { notFound } from '../../http/api-error';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';

type Row = Omit<Notification, 'createdAt'> & { seq: number; createdAt: Date };

export async function listNotifications({
  db,
  caller,
  query,
}: Call<typeof notificationsApi.list>): Promise<Page<Notification>> {
  const before = readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const { rows } = await sql<Row>`
    select id, seq, user_id, booking_id, kind, title, body, read, created_at from notifications
    where user_id = ${caller.id} and seq < ${before}
    order by seq desc limit ${query.limit + 1}`.execute(db);
  return toPage(
    rows,
    query.limit,
    (row) => row.seq,
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  );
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
