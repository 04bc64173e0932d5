import type { Answer } from '@tradesman/contract/api/endpoint';
import type { messagesApi } from '@tradesman/contract/api/messages';
import { sql } from 'kysely';
import * as z from 'zod';
import { notFound } from '../../http/api-error';
import { readCursor, toPage } from '../../http/paging';
import type { Call } from '../../http/route';
import { conversationIsOpen, toMessage, type MessageRow } from './conversation';

export async function listMessages({
  db,
  caller,
  params,
  query,
  now,
  language,
}: Call<typeof messagesApi.list>): Promise<Answer<typeof messagesApi.list>> {
  const before = readCursor(query.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
  // A booking with no messages gives one row, whose id is null.
  const { rows } = await sql<MessageRow & { canSend: boolean }>`
    with booking as materialized (
      select ${conversationIsOpen(now)} as can_send from bookings b
      where b.id = ${params.id} and ${caller.id} in (b.customer_id, b.tradesperson_id)
    )
    select * from booking left join (
      select id, seq, sender_id, text, read, created_at from messages
      where booking_id = ${params.id} and seq < ${before}
      order by seq desc limit ${query.limit + 1}
    ) page on true
    order by seq desc`.execute(db);
  const [first] = rows;
  if (!first) throw notFound();
  return {
    ...toPage(
      first.id ? rows : [],
      query.limit,
      (row) => row.seq,
      (row) => toMessage(row, language),
    ),
    canSend: first.canSend,
  };
}
