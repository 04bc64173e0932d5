import type { Answer } from '@tradesman/contract/api/endpoint';
import type { messagesApi } from '@tradesman/contract/api/messages';
import { pageBySeq } from '../../http/page-by-seq';
import type { Call } from '../../http/route';
import { readConversation, type Via } from './conversation';
import { MESSAGE_COLUMNS, showMessage } from './show-message';

export async function listMessages(
  { db, caller, query, now, language }: Call<typeof messagesApi.list>,
  via: Via,
): Promise<Answer<typeof messagesApi.list>> {
  const { job, isOpen, unreadMessages } = await readConversation(db, via, caller, now);
  const messages = db
    .selectFrom('messages')
    .select([...MESSAGE_COLUMNS, 'seq'])
    .where('jobId', '=', job.jobId);
  const page = await pageBySeq(messages, 'desc', query, (row) => showMessage(row, language));
  return { ...page, canSend: isOpen, unreadMessages };
}
