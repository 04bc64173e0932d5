import {
  useMutation,
  useQueryClient,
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
import type { Trade } from '@tradesman/contract/rules/trades';
import { useRef } from 'react';
import { listedSince, showInLists } from './booking-lists';
import { refetch } from './cached-lists';
import type { Api } from './client';
import { useSession } from './session';
import {
  KEPT_OFFLINE,
  keyOf,
  POLLED,
  SHOWS_OWN_ERRORS,
  usePages,
  useRead,
  useSend,
  type ListOptions,
  type Pages,
  type Sender,
} from './use-endpoint';

export function useBookings(tab: BookingTab, options?: ListOptions): Pages<Booking> {
  return usePages(bookingsApi.list, { query: { tab } }, { ...KEPT_OFFLINE, ...options });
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

/** Whether or not its screen is open, since the lists show it too. */
export async function readBookingAgain(client: QueryClient, api: Api, id: string): Promise<void> {
  const sent = { params: { id } };
  const queryKey = keyOf(bookingsApi.get, sent);
  // A read that is under way may have started before the change.
  await client.cancelQueries({ queryKey });
  await client.prefetchQuery({ ...KEPT_OFFLINE, queryKey, queryFn: () => api(bookingsApi.get, sent) });
  if (client.getQueryState(queryKey)?.error) await refetch(client, { queryKey: keyOf(bookingsApi.list) });
}

function useShowAtOnce(): (booking: Booking) => void {
  const client = useQueryClient();
  return (booking) => {
    const queryKey = keyOf(bookingsApi.get, { params: { id: booking.id } });
    client.setQueryData(queryKey, booking);
    showInLists(client, booking);
    // A read that is under way may be older or newer than this answer, so it starts again.
    void client.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  };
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
    meta: { ...SHOWS_OWN_ERRORS.meta, endpoint: bookingsApi.request },
    onSuccess: useShowAtOnce(),
    mutationFn(body) {
      const content = JSON.stringify(body);
      if (content !== last.current.content) last.current = { content, key: `${Date.now()}-${Math.random()}` };
      return api(bookingsApi.request, { body, headers: { 'idempotency-key': last.current.key } });
    },
  });
}
