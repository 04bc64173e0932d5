import type { Query, QueryClient } from '@tanstack/react-query';
import type { Booking, BookingTab } from '@tradesman/contract/api/bookings';
import type { Received } from '@tradesman/contract/api/endpoint';
import type { Job, jobsApi } from '@tradesman/contract/api/jobs';
import type { PastJob } from '@tradesman/contract/api/logbook';
import { overdueAt } from '@tradesman/contract/rules/booking-state';
import { isActive, type BookingStatus } from '@tradesman/contract/rules/booking-status';
import { editLists, only, pagesOf, refetch } from './cached-lists';
import { entryApi } from './entry-endpoints';
import { isOutdatedBy } from './outdated-visits';
import { bookingsInWeek, cachedWeeks, showInWeeks } from './cached-weeks';

const IS_ON_TAB: Record<BookingTab, (status: BookingStatus) => boolean> = {
  upcoming: isActive,
  requests: (status) => status === 'requested',
  jobs: (status) => isActive(status) && status !== 'requested',
  history: (status) => !isActive(status),
};

const JOB_PATH: typeof jobsApi.get.path = '/jobs/:id';

/** The newest copy of a booking among the lists, weeks and whole jobs that were read after `since`. */
export function listedSince(client: QueryClient, id: string, since: number): Booking | undefined {
  const weeks = cachedWeeks(client);
  const jobs = client.getQueryCache().findAll({ queryKey: [JOB_PATH] });
  function held(query: Query): Booking[] {
    if (jobs.includes(query)) return (query.state.data as Job).bookings;
    return weeks.includes(query) ? bookingsInWeek(query) : bookingsIn(query);
  }
  return [...cachedLists(client), ...weeks, ...jobs]
    .filter(({ state }) => state.dataUpdatedAt > since)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(held)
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
    const ofJob = bookingsIn(list).filter(({ jobId }) => jobId === booking.jobId);
    const listed = ofJob.find(({ id }) => id === booking.id);
    const belongs = belongsIn(list, booking, now);
    const isMissing = belongs && !(queryOf(list).perJob && ofJob.length > 0);
    const hasMoved = listed ? !belongs || listed.slotStart !== booking.slotStart : isMissing;
    const card = { ...booking, entry: (listed as PastJob | undefined)?.entry };
    if (listed && JSON.stringify(listed) !== JSON.stringify(card)) {
      editLists<Booking>(client, only(list), (items) =>
        items.map((item) => (item.id === booking.id ? card : item)),
      );
    }
    if (hasMoved || ofJob.some(isOutdatedBy(booking))) void refetch(client, only(list));
  }
}

/** Whether the server would put it on one of the pages that have been read. */
function belongsIn(list: Query, booking: Booking, now: Date): boolean {
  const { status, trades, slotStart, series } = booking;
  const { tab, trade, overdue, perJob } = queryOf(list);
  if (trade && !trades.includes(trade)) return false;
  // Any of the job's visits may stand for it, on any page.
  if (perJob && series) return tab === 'history' ? series.open === 0 : series.open > 0;
  if (!IS_ON_TAB[tab](status)) return false;
  if (overdue !== undefined && overdue !== now >= overdueAt(booking)) return false;
  const readUpTo = pagesOf(list).at(-1)?.nextCursor && bookingsIn(list).at(-1)?.slotStart;
  return !readUpTo || (tab === 'history' ? slotStart >= readUpTo : slotStart <= readUpTo);
}

function queryOf(list: Query): Received<typeof entryApi.listBookings>['query'] {
  const { query } = list.queryKey[1] as Received<typeof entryApi.listBookings>;
  return list.queryKey[0] === entryApi.listPastJobs.path ? { ...query, tab: 'history', perJob: true } : query;
}

function cachedLists(client: QueryClient): Query[] {
  return [entryApi.listBookings, entryApi.listPastJobs].flatMap(({ path }) =>
    client.getQueryCache().findAll({ queryKey: [path] }),
  );
}

function bookingsIn(list: Query): Booking[] {
  return pagesOf<Booking>(list).flatMap((page) => page.items);
}
