import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Answer } from '@tradesman/contract/api/endpoint';
import { messagesApi } from '@tradesman/contract/api/messages';
import { SECOND } from '@tradesman/contract/rules/durations';
import { KEPT_OFFLINE, SHOWS_OWN_ERRORS, usePages, useSend, type Sender } from './use-endpoint';

export type MessagePages = UseInfiniteQueryResult<InfiniteData<Answer<typeof messagesApi.list>>>;

export function useMessages(bookingId: string): MessagePages {
  // The poll covers for a stream that has died unnoticed.
  const options = { ...KEPT_OFFLINE, refetchInterval: 15 * SECOND };
  return usePages(messagesApi.list, { params: { id: bookingId }, query: { limit: 50 } }, options);
}

export function useSendMessage(): Sender<typeof messagesApi.send> {
  return useSend(messagesApi.send, SHOWS_OWN_ERRORS);
}

export function useMarkMessagesRead(): Sender<typeof messagesApi.markRead> {
  return useSend(messagesApi.markRead, SHOWS_OWN_ERRORS);
}
