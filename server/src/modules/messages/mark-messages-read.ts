import type { Answer } from '@tradesman/contract/api/endpoint';
import type { messagesApi } from '@tradesman/contract/api/messages';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { markKindRead } from '../notifications/inbox';
import { jobIdOf, type Via } from './conversation';

/** Once none is left unread, their notifications are read too. */
export async function markMessagesRead(
  { db, caller, body }: Call<typeof messagesApi.markRead>,
  via: Via,
): Promise<Answer<typeof messagesApi.markRead>> {
  const { jobId, seq } = await db
    .selectFrom('messages')
    .select(['jobId', 'seq'])
    .where('id', '=', body.upTo)
    .where('jobId', '=', jobIdOf(via))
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
    .select(({ fn }) => fn.countAll<number>().as('unreadMessages'))
    .where((is) => is.and(unread))
    .executeTakeFirstOrThrow();
  if (left.unreadMessages === 0) await markKindRead(db, { userId: caller.id, jobId, kind: 'message' });
  return left;
}
