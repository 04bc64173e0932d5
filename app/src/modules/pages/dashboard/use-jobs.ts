import type { Booking } from '@tradesman/contract/api/bookings';
import { useBookings } from '../../../data/bookings';
import { useNow } from '../../../data/session';
import type { Pages } from '../../../data/use-endpoint';
import { useReadOn } from '../../../data/use-read-on';
import { sectionOf } from './day-plan';

/** Reads on past the end of today without waiting for a scroll, so that the whole day is there offline. */
export function useJobs(): Pages<Booking> {
  const now = useNow();
  const jobs = useBookings('jobs');
  const last = jobs.data?.pages.at(-1)?.items.at(-1);
  useReadOn(jobs, !!last && sectionOf(last, now) !== 'later');
  return jobs;
}
