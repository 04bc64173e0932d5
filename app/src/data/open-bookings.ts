import { useQueries } from '@tanstack/react-query';
import { bookingsApi, type Booking } from '@tradesman/contract/api/bookings';
import { isOverdue } from '@tradesman/contract/rules/booking-state';
import { SECOND } from '@tradesman/contract/rules/durations';
import { useMemo } from 'react';
import { itemsOf, withItems, type PagedQueryState } from '../ui/paged-list';
import { useUpcomingJobs } from './bookings';
import { useNow, useSession } from './session';
import { KEPT_OFFLINE, readOf, usePages, type ListOptions } from './use-endpoint';
import { useSteadyList, type SteadyList } from './use-steady-list';

/** Those still open a day after their end. It adds those that have become so since the lists were read, as offline. */
export function useOverdueBookings(options?: ListOptions): PagedQueryState<Booking> {
  const now = useNow();
  const upcoming = useUpcomingJobs({ unseen: true }).data;
  const overdue = usePages(
    bookingsApi.list,
    { query: { tab: 'jobs', overdue: true } },
    { ...KEPT_OFFLINE, ...options },
  );
  const pages = overdue.data?.pages;
  const data = useMemo(
    () => pages && { pages: [...pages, { items: itemsOf(upcoming).filter((job) => isOverdue(job, now)) }] },
    [pages, upcoming, now],
  );
  return { ...overdue, data };
}

/** A steady list, in which a booking that has left is shown as it now stands. */
export function useSteadyBookings(query: PagedQueryState<Booking>): SteadyList<Booking> {
  const { api } = useSession();
  const list = useSteadyList(query);
  const shown = itemsOf(list.data);
  const reads = useQueries({
    queries: shown.filter(list.hasLeft).map(({ id }) => ({
      ...KEPT_OFFLINE,
      ...readOf(api, bookingsApi.get, { params: { id } }),
      // Most leave because of an answer that has just come.
      staleTime: 5 * SECOND,
    })),
  });
  const latest = (booking: Booking): Booking =>
    reads.find(({ data }) => data?.id === booking.id)?.data ?? booking;
  return { ...list, ...withItems(list, shown.map(latest)) };
}
