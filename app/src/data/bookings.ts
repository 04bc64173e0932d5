import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  bookingsApi,
  type Booking,
  type BookingTab,
  type UsedTradesperson,
} from '@tradesman/contract/api/bookings';
import type { Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import type { Page } from '@tradesman/contract/api/paging';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useRef } from 'react';
import { useSession } from './session';
import {
  KEPT_OFFLINE,
  keyOf,
  POLLED,
  SHOWS_OWN_ERRORS,
  usePages,
  useRead,
  useSend,
  type Pages,
  type Sender,
} from './use-endpoint';

export function useBookings(tab: BookingTab): Pages<Booking> {
  return usePages(bookingsApi.list, { query: { tab } }, KEPT_OFFLINE);
}

/** Until the server answers, and offline, it shows those that the whole list holds. */
export function useBookingsOfTrade(tab: BookingTab, trade?: Trade): Pages<Booking> {
  const all = useBookings(tab).data;
  const items = all?.pages
    .flatMap((page) => page.items)
    .filter(({ trades }) => !trade || trades.includes(trade));
  const placeholderData = items && { pages: [{ items, nextCursor: null }], pageParams: [null] };
  return usePages(bookingsApi.list, { query: { tab, trade } }, { ...KEPT_OFFLINE, placeholderData });
}

export function useUsedTradespeople(trade?: Trade): Pages<UsedTradesperson> {
  return usePages(bookingsApi.usedTradespeople, { query: { trade, limit: 3 } }, KEPT_OFFLINE);
}

/** A booking that a list holds opens at once, and offline. */
export function useBooking(
  id = '',
): Pick<UseQueryResult<Booking>, 'data' | 'error' | 'isPaused' | 'refetch'> {
  const { data, dataUpdatedAt, error, isPaused, refetch } = useRead(
    bookingsApi.get,
    { params: { id } },
    { ...KEPT_OFFLINE, ...POLLED, enabled: id !== '' },
  );
  return { data: listedSince(useQueryClient(), id, dataUpdatedAt) ?? data, error, isPaused, refetch };
}

function listedSince(client: QueryClient, id: string, since: number): Booking | undefined {
  return client
    .getQueryCache()
    .findAll({ queryKey: keyOf(bookingsApi.list), predicate: ({ state }) => state.dataUpdatedAt > since })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Partial<InfiniteData<Page<Booking>>>).pages ?? [])
    .flatMap((page) => page.items)
    .find((booking) => booking.id === id);
}

function useShowAtOnce(): (booking: Booking) => void {
  const client = useQueryClient();
  return (booking) => client.setQueryData(keyOf(bookingsApi.get, { params: { id: booking.id } }), booking);
}

/** For every change that answers with its booking. */
export function useBookingChange<E extends Endpoint & Pick<typeof bookingsApi.get, 'response'>>(
  endpoint: E,
  options?: typeof SHOWS_OWN_ERRORS,
): Sender<E> {
  const show = useShowAtOnce();
  return useSend(endpoint, { ...options, onSuccess: (booking) => show(booking as Booking) });
}

export type BookingRequest = Sent<typeof bookingsApi.request>['body'];

/** The same request, sent again after a lost reply, carries the same key and so makes no second booking. */
export function useRequestBooking(): UseMutationResult<Booking, Error, BookingRequest> {
  const { api } = useSession();
  const last = useRef({ content: '', key: '' });
  return useMutation({
    ...SHOWS_OWN_ERRORS,
    onSuccess: useShowAtOnce(),
    mutationFn(body) {
      const content = JSON.stringify(body);
      if (content !== last.current.content) last.current = { content, key: `${Date.now()}-${Math.random()}` };
      return api(bookingsApi.request, { body, headers: { 'idempotency-key': last.current.key } });
    },
  });
}
