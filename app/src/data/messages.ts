import { useQueryClient, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Answer } from '@tradesman/contract/api/endpoint';
import { messagesApi } from '@tradesman/contract/api/messages';
import { showAsRead } from './notifications';
import { KEPT_OFFLINE, POLLED, SHOWS_OWN_ERRORS, usePages, useSend, type Sender } from './use-endpoint';

export type MessagePages = UseInfiniteQueryResult<InfiniteData<Answer<typeof messagesApi.list>>>;

export function useMessages(bookingId: string): MessagePages {
  return usePages(
    messagesApi.list,
    { params: { id: bookingId }, query: { limit: 50 } },
    { ...KEPT_OFFLINE, ...POLLED },
  );
}

/** The server then marks their notifications as read too. */
export function useMarkMessagesRead(): Sender<typeof messagesApi.markRead> {
  const client = useQueryClient();
  return useSend(messagesApi.markRead, {
    ...SHOWS_OWN_ERRORS,
    onSuccess: (_answer, { params }) =>
      showAsRead(client, ({ kind, bookingId }) => kind === 'message' && bookingId === params.id),
  });
}
