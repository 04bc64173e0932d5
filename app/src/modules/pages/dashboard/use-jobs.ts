import type { Booking } from '@tradesman/contract/api/bookings';
import { useEffect } from 'react';
import { useBookings } from '../../../data/bookings';
import { useNow } from '../../../data/session';
import type { Pages } from '../../../data/use-endpoint';
import { sectionOf } from './day-plan';

/** Reads on past the end of today without waiting for a scroll, so that the whole day is there offline. */
export function useJobs(): Pages<Booking> {
  const now = useNow();
  const jobs = useBookings('jobs');
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = jobs;
  const last = data?.pages.at(-1)?.items.at(-1);
  const readsOn =
    hasNextPage && fetchStatus === 'idle' && !isError && !!last && sectionOf(last, now) !== 'later';
  useEffect(() => {
    if (readsOn) void fetchNextPage();
  }, [readsOn, last, fetchNextPage]);
  return jobs;
}
