import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { bookingsApi } from '@tradesman/contract/api/bookings';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { jobsApi, type Job } from '@tradesman/contract/api/jobs';
import { keyOf, SHOWS_OWN_ERRORS, useRead, useSend, type Sender } from './use-endpoint';

export function useJob(id: string, enabled = true): UseQueryResult<Job> {
  return useRead(jobsApi.get, { params: { id } }, { enabled });
}

/** For a form whose change answers with the whole job. Its bookings show as they now are, at once. */
export function useJobChange<E extends Endpoint & Pick<typeof jobsApi.get, 'response'>>(
  endpoint: E,
): Sender<E> {
  const client = useQueryClient();
  return useSend(endpoint, {
    ...SHOWS_OWN_ERRORS,
    onSuccess(job) {
      for (const booking of (job as Job).bookings)
        client.setQueryData(keyOf(bookingsApi.get, { params: { id: booking.id } }), booking);
    },
  });
}
