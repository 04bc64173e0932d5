import type { Answer } from '@tradesman/contract/api/endpoint';
import type { messagesApi } from '@tradesman/contract/api/messages';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { readOwnBooking } from '../jobs/bookings/read-bookings';
import { conversationIsOpen, toMessage } from './conversation';

export async function listMessages({
  db,
  caller,
  params,
  query,
  now,
  language,
}: Call<typeof messagesApi.list>): Promise<Answer<typeof messagesApi.list>> {
  const booking = await readOwnBooking(db, params.id, caller);
  const messages = db
    .selectFrom('messages')
    .select(['id', 'seq', 'senderId', 'text', 'read', 'createdAt'])
    .where('jobId', '=', booking.jobId);
  const page = await pageBySeq(messages, 'desc', query, (row) => toMessage(row, language));
  return { ...page, canSend: conversationIsOpen(booking, now) };
}
