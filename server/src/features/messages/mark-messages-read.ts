import type { messagesApi } from '@tradesman/contract/api/messages';
import { sql } from 'kysely';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';

/** Once none is left unread, their notifications are read too, which stops any alert still on its way. */
export async function markMessagesRead({
  db,
  caller,
  params,
  body,
}: Call<typeof messagesApi.markRead>): Promise<void> {
  const unread = sql`booking_id = ${params.id} and recipient_id = ${caller.id} and not read`;
  const { rows } = await sql`
    with newest as (
      select seq from messages
      where id = ${body.upTo} and booking_id = ${params.id} and ${caller.id} in (sender_id, recipient_id)
    ), marked as (
      update messages set read = true from newest where ${unread} and messages.seq <= newest.seq
    ), settled as (
      update notifications set read = true from newest
      where booking_id = ${params.id} and user_id = ${caller.id} and kind = 'message' and not read
        and not exists (select from messages where ${unread} and messages.seq > newest.seq)
    )
    select seq from newest`.execute(db);
  if (rows.length === 0) throw notFound();
}
