import type { messagesApi } from '@tradesman/contract/api/messages';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { markKindRead } from '../notifications/inbox';

/** Once none is left unread, their notifications are read too. */
export async function markMessagesRead({
  db,
  caller,
  params,
  body,
}: Call<typeof messagesApi.markRead>): Promise<void> {
  const { jobId, seq } = await db
    .selectFrom('messages')
    .select(['jobId', 'seq'])
    .where('id', '=', body.upTo)
    .where('jobId', '=', db.selectFrom('bookings').select('jobId').where('id', '=', params.id))
    .where((is) => is.or({ senderId: caller.id, recipientId: caller.id }))
    .executeTakeFirstOrThrow(notFound);

  const unread = { jobId, recipientId: caller.id, read: false };
  await db
    .updateTable('messages')
    .set({ read: true })
    .where((is) => is.and(unread))
    .where('seq', '<=', seq)
    .execute();
  const left = await db
    .selectFrom('messages')
    .select('id')
    .where((is) => is.and(unread))
    .limit(1)
    .execute();
  if (left.length === 0) await markKindRead(db, { userId: caller.id, bookingId: params.id, kind: 'message' });
}
