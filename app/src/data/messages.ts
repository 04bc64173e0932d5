import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Answer } from '@tradesman/contract/api/endpoint';
import { messagesApi } from '@tradesman/contract/api/messages';
import { KEPT_OFFLINE, POLLED, usePages } from './use-endpoint';

export type MessagePages = UseInfiniteQueryResult<InfiniteData<Answer<typeof messagesApi.list>>>;

export function useMessages(bookingId: string): MessagePages {
  return usePages(
    messagesApi.list,
    { params: { id: bookingId }, query: { limit: 50 } },
    { ...KEPT_OFFLINE, ...POLLED },
  );
}
