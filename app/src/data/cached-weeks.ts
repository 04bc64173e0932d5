import type { Query, QueryClient } from '@tanstack/react-query';
import type { Booking } from '@tradesman/contract/api/bookings';
import type { diaryApi, DiaryDay, DiaryPages } from '@tradesman/contract/api/diary';
import type { Sent } from '@tradesman/contract/api/endpoint';
import { DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import { dateOf } from '@tradesman/contract/text/local-time';
import { only, refetch } from './cached-lists';
import { isOutdatedBy } from './outdated-visits';

const PATH: typeof diaryApi.list.path = '/me/diary';

export function cachedWeeks(client: QueryClient): Query[] {
  return client.getQueryCache().findAll({ queryKey: [PATH] });
}

export function bookingsInWeek(week: Query): Booking[] {
  return pagesIn(week)?.items.flatMap((item) => (item.kind === 'booking' ? item.booking : [])) ?? [];
}

export function cachedDay(client: QueryClient, date: string): DiaryDay | undefined {
  return cachedWeeks(client)
    .flatMap((week) => pagesIn(week)?.days ?? [])
    .find((day) => day.date === date);
}

/** Replaces the booking where it stands. Only a week that it joins, leaves or moves in is fetched again. */
export function showInWeeks(client: QueryClient, booking: Booking): void {
  const { id, status, slotStart, slotEnd, localStart, localEnd } = booking;
  for (const week of cachedWeeks(client)) {
    const { from, to } = datesOf(week);
    const pages = pagesIn(week);
    const listed = bookingsInWeek(week).find((other) => other.id === id);
    const belongs = DIARY_STATUSES.includes(status) && dateOf(localStart) <= to && dateOf(localEnd) >= from;
    const isOutdated = bookingsInWeek(week).some(isOutdatedBy(booking));
    const isShown = listed ? JSON.stringify(listed) === JSON.stringify(booking) : !belongs;
    if (isShown && !isOutdated) continue;

    if (pages && listed) {
      const items = pages.items.map((item) => (item.id === id ? { ...item, booking } : item));
      client.setQueryData(week.queryKey, { ...pages, items }, { updatedAt: week.state.dataUpdatedAt });
    }
    const staysPut = belongs && listed?.slotStart === slotStart && listed.slotEnd === slotEnd;
    // An answer on its way may be older than the change.
    if (!staysPut || isOutdated || week.state.fetchStatus !== 'idle') void refetch(client, only(week));
  }
}

export function forgetWeeksBefore(client: QueryClient, date: string): void {
  for (const week of cachedWeeks(client))
    if (datesOf(week).from < date && !week.isActive()) client.removeQueries(only(week));
}

function datesOf({ queryKey }: Query): { from: string; to: string } {
  return (queryKey[1] as Sent<typeof diaryApi.list>).query;
}

function pagesIn({ state }: Query): DiaryPages | undefined {
  return state.data as DiaryPages | undefined;
}
