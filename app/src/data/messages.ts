import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Answer } from '@tradesman/contract/api/endpoint';
import { messagesApi, type Message } from '@tradesman/contract/api/messages';
import { editLists, pagesOf, refetch } from './cached-lists';
import type { Api } from './client';
import { showAsRead } from './notifications';
import { showUnreadMessages } from './unread-messages';
import { KEPT_OFFLINE, POLLED, SHOWS_OWN_ERRORS, usePages, useSend, type Sender } from './use-endpoint';

export type MessagePages = UseInfiniteQueryResult<InfiniteData<Answer<typeof messagesApi.list>>>;

export function useMessages(jobId: string): MessagePages {
  return usePages(
    messagesApi.list,
    { params: { id: jobId }, query: { limit: 50 } },
    { ...KEPT_OFFLINE, ...POLLED },
  );
}

/** Asks for the last few only, and puts them in place of the list's own. If the two do not meet, it reads every page again. */
export async function readNewMessages(client: QueryClient, api: Api, id: string): Promise<void> {
  const params = { id };
  const conversation = { queryKey: [messagesApi.list.path, { params }] };
  const latest = await api(messagesApi.list, { params, query: { limit: 3 } }).catch(() => undefined);
  if (!latest) return refetch(client);
  showUnreadMessages(client, id, latest.unreadMessages);

  const isLatest = (message: Message): boolean => latest.items.some((item) => item.id === message.id);
  const [shown] = client
    .getQueryCache()
    .findAll(conversation)
    .flatMap(pagesOf<Message>);
  const leavesNoGap = shown?.items[0] ? isLatest(shown.items[0]) : !latest.nextCursor;
  if (!leavesNoGap) return refetch(client, conversation);
  editLists<Message>(client, conversation, (items, pageIndex) =>
    pageIndex > 0 ? items : [...latest.items, ...items.filter((item) => !isLatest(item))],
  );
}

/** The server then marks their notifications as read too. */
export function useMarkMessagesRead(): Sender<typeof messagesApi.markRead> {
  const client = useQueryClient();
  return useSend(messagesApi.markRead, {
    ...SHOWS_OWN_ERRORS,
    onSuccess({ unreadMessages }, { params }) {
      showUnreadMessages(client, params.id, unreadMessages);
      showAsRead(client, ({ kind, jobId }) => kind === 'message' && jobId === params.id);
    },
  });
}
