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
import type { Answer, Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import { logbookApi } from '@tradesman/contract/api/logbook';
import { isActive } from '@tradesman/contract/rules/booking-status';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useTranslation } from 'react-i18next';
import { showToast } from '../ui/toast';
import { listedSince, showInLists } from './booking-lists';
import { refetch } from './cached-lists';
import type { Api } from './client';
import { useSeeThrough } from './lost-replies';
import { useSession } from './session';
import {
  KEPT_OFFLINE,
  keyOf,
  POLLED,
  readOf,
  SHOWS_OWN_ERRORS,
  usePages,
  useRead,
  useSend,
  type ListOptions,
  type Pages,
  type Sender,
} from './use-endpoint';

// Overdue bookings have a list of their own.
const onTab = (tab: BookingTab): Sent<typeof bookingsApi.list>['query'] =>
  tab === 'upcoming' || tab === 'jobs' ? { tab, overdue: false } : { tab };

export function useBookings(tab: BookingTab, options?: ListOptions & { enabled?: boolean }): Pages<Booking> {
  return usePages(bookingsApi.list, { query: onTab(tab) }, { ...KEPT_OFFLINE, ...options });
}

const UPCOMING_JOBS = { ...onTab('upcoming'), perJob: true };

/** One booking for each job, as the Bookings tab lists them. */
export function useUpcomingJobs(options?: ListOptions): Pages<Booking> {
  return usePages(bookingsApi.list, { query: UPCOMING_JOBS }, { ...KEPT_OFFLINE, ...options });
}

/** Until the server answers, and offline, it shows those that the whole list holds. */
export function useUpcomingJobsOfTrade(trade?: Trade): Pages<Booking> {
  const all = useUpcomingJobs().data;
  const items = all?.pages
    .flatMap((page) => page.items)
    .filter(({ trades }) => !trade || trades.includes(trade));
  const placeholderData = items && { pages: [{ items, nextCursor: null }], pageParams: [null] };
  return usePages(
    bookingsApi.list,
    { query: { ...UPCOMING_JOBS, trade } },
    { ...KEPT_OFFLINE, placeholderData },
  );
}

export function useUsedTradespeople(trade?: Trade): Pages<UsedTradesperson> {
  return usePages(bookingsApi.usedTradespeople, { query: { trade } }, KEPT_OFFLINE);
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
  const { queryKey, queryFn } = readOf(api, bookingsApi.get, { params: { id } });
  // A read that is under way may have started before the change.
  await client.cancelQueries({ queryKey });
  await client.prefetchQuery({ ...KEPT_OFFLINE, queryKey, queryFn });
  if (!client.getQueryState(queryKey)?.error) return;
  await Promise.all(
    [bookingsApi.list, logbookApi.list].map((list) => refetch(client, { queryKey: keyOf(list) })),
  );
}

function useShowAtOnce(): (booking: Booking) => void {
  const client = useQueryClient();
  const { clock } = useSession();
  return (booking) => {
    const queryKey = keyOf(bookingsApi.get, { params: { id: booking.id } });
    client.setQueryData(queryKey, booking);
    showInLists(client, booking, clock.now());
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
  const { api } = useSession();
  return useSend(endpoint, {
    ...options,
    onSuccess: (booking) => show(booking as Booking),
    async findOut(refusal, sent) {
      if (refusal.code !== 'wrong_status') throw refusal;
      const { params, body } = sent as unknown as Sent<typeof bookingsApi.changeStatus>;
      const booking = await api(bookingsApi.get, { params });
      // The other party was quicker.
      if (endpoint.path === bookingsApi.changeStatus.path && booking.status !== body.status) throw refusal;
      return booking as Answer<E>;
    },
  });
}

export type BookingRequest = Sent<typeof bookingsApi.request>['body'];

/** While a request's fate is unknown, asking for the same job at another time makes no second booking. */
export function useRequestBooking(): UseMutationResult<Booking, Error, BookingRequest> {
  const { t } = useTranslation();
  const request = useSeeThrough(bookingsApi.request, {
    about: ({ body }) => [body.serviceId, body.addressLine],
  });
  return useMutation({
    meta: { ...SHOWS_OWN_ERRORS.meta, endpoint: bookingsApi.request },
    onSuccess: useShowAtOnce(),
    async mutationFn(body) {
      const booking = await request({ body, headers: {} });
      if (Date.parse(booking.slotStart) === Date.parse(body.slotStart)) return booking;
      // It is the earlier request's. If that has since been cancelled or declined, this one is wanted after all.
      if (!isActive(booking.status)) return request({ body, headers: {} });
      showToast('info', t('alreadyRequested'));
      return booking;
    },
  });
}
