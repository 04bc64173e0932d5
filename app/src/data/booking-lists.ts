import type { Query, QueryClient } from '@tanstack/react-query';
import type { Booking, BookingTab } from '@tradesman/contract/api/bookings';
import type { Received } from '@tradesman/contract/api/endpoint';
import { overdueAt } from '@tradesman/contract/rules/booking-state';
import { isActive, type BookingStatus } from '@tradesman/contract/rules/booking-status';
import { editLists, only, pagesOf, refetch } from './cached-lists';
import { entryApi } from './entry-endpoints';
import { bookingsInWeek, cachedWeeks, showInWeeks } from './cached-weeks';

const IS_ON_TAB: Record<BookingTab, (status: BookingStatus) => boolean> = {
  upcoming: isActive,
  requests: (status) => status === 'requested',
  jobs: (status) => isActive(status) && status !== 'requested',
  history: (status) => !isActive(status),
};

/** The newest copy of a booking among the lists and weeks that were read after `since`. */
export function listedSince(client: QueryClient, id: string, since: number): Booking | undefined {
  const weeks = cachedWeeks(client);
  return [...cachedLists(client), ...weeks]
    .filter(({ state }) => state.dataUpdatedAt > since)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => (weeks.includes(query) ? bookingsInWeek(query) : bookingsIn(query)))
    .find((booking) => booking.id === id);
}

/** A booking in progress other than this one, as far as the lists know. */
export function listedInProgress(client: QueryClient, exceptId: string): Booking | undefined {
  return cachedLists(client)
    .flatMap(bookingsIn)
    .filter(({ id, status }) => id !== exceptId && status === 'in_progress')
    .find(({ id }) => listedSince(client, id, 0)?.status === 'in_progress');
}

/** Replaces the booking's card where it stands. Only a list that it joins, leaves or moves in is fetched again. */
export function showInLists(client: QueryClient, booking: Booking, now: Date): void {
  showInWeeks(client, booking);
  for (const list of cachedLists(client)) {
    const listed = bookingsIn(list).find(({ id }) => id === booking.id);
    const belongs = belongsIn(list, booking, now);
    const hasMoved = listed ? !belongs || listed.slotStart !== booking.slotStart : belongs;
    if (listed && JSON.stringify(listed) !== JSON.stringify(booking)) {
      editLists<Booking>(client, only(list), (items) =>
        items.map((item) => (item.id === booking.id ? booking : item)),
      );
    }
    if (hasMoved) void refetch(client, only(list));
  }
}

/** Whether the server would put it on one of the pages that have been read. */
function belongsIn(list: Query, booking: Booking, now: Date): boolean {
  const { status, trades, slotStart } = booking;
  const { tab, trade, overdue } = (list.queryKey[1] as Received<typeof entryApi.listBookings>).query;
  if (!IS_ON_TAB[tab](status) || (trade && !trades.includes(trade))) return false;
  if (overdue !== undefined && overdue !== now >= overdueAt(booking)) return false;
  const readUpTo = pagesOf(list).at(-1)?.nextCursor && bookingsIn(list).at(-1)?.slotStart;
  return !readUpTo || (tab === 'history' ? slotStart >= readUpTo : slotStart <= readUpTo);
}

function cachedLists(client: QueryClient): Query[] {
  return client.getQueryCache().findAll({ queryKey: [entryApi.listBookings.path] });
}

function bookingsIn(list: Query): Booking[] {
  return pagesOf<Booking>(list).flatMap((page) => page.items);
}
