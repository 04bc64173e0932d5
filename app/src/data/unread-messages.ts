import type { QueryClient } from '@tanstack/react-query';
import { bookingsApi } from '@tradesman/contract/api/bookings';
import { diaryApi } from '@tradesman/contract/api/diary';
import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import { jobsApi } from '@tradesman/contract/api/jobs';
import { logbookApi } from '@tradesman/contract/api/logbook';
import { only, refetch } from './cached-lists';

const HOLDING_A_COUNT = [
  bookingsApi.get,
  bookingsApi.list,
  diaryApi.list,
  enquiriesApi.get,
  jobsApi.get,
  jobsApi.list,
  logbookApi.list,
];

type JobOrBooking = { id?: string; jobId?: string; unreadMessages?: number };

/** Puts a job's count on every cached copy of it and of its bookings, which spares reading them all again. */
export function showUnreadMessages(client: QueryClient, jobId: string, unreadMessages: number): void {
  const withCount = (_name: string, part: JobOrBooking | null): unknown =>
    part?.unreadMessages !== undefined && (part.jobId ?? part.id) === jobId
      ? { ...part, unreadMessages }
      : part;

  for (const query of HOLDING_A_COUNT.flatMap(({ path }) =>
    client.getQueryCache().findAll({ queryKey: [path] }),
  )) {
    const { data = null, dataUpdatedAt: updatedAt, fetchStatus } = query.state;
    const answer = JSON.stringify(data);
    if (!answer.includes(jobId)) continue;
    client.setQueryData(query.queryKey, JSON.parse(answer, withCount), { updatedAt });
    // An answer on its way may be older than the count.
    if (fetchStatus !== 'idle') void refetch(client, only(query));
  }
}
