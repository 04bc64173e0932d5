import { keepPreviousData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { JobFacts } from '@tradesman/contract/api/bookings';
import { clientsApi, type Client, type ClientRecord } from '@tradesman/contract/api/clients';
import type { Job } from '@tradesman/contract/api/jobs';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import {
  keyOf,
  usePages,
  useRead,
  useSend,
  type Pages,
  type Sender,
  type SHOWS_OWN_ERRORS,
} from './use-endpoint';

export function useClients(q: string): Pages<Client> {
  return usePages(clientsApi.list, { query: { q } }, { placeholderData: keepPreviousData });
}

export function useClientCount(): number | undefined {
  return useRead(clientsApi.list, { query: { limit: 1 } }).data?.total;
}

export function useClient(id: string): UseQueryResult<ClientRecord> {
  return useRead(clientsApi.get, { params: { id } });
}

/** An own job holds only a number that was noted. Its client may have shared theirs by booking through the app. */
export function useWithClientPhone<Facts extends JobFacts>(job: Facts): Facts {
  const enabled = isOwnJob(job) && !job.customer.phone;
  const phone = useRead(clientsApi.get, { params: { id: job.clientId } }, { enabled }).data?.sharedPhone;
  return enabled && phone ? { ...job, customer: { ...job.customer, phone } } : job;
}

export function useClientJobs(id: string): Pages<Job> {
  return usePages(clientsApi.jobs, { params: { id }, query: { limit: 10 } });
}

/** The record shows the change at once. */
export function useEditClient(options?: typeof SHOWS_OWN_ERRORS): Sender<typeof clientsApi.edit> {
  const queries = useQueryClient();
  return useSend(clientsApi.edit, {
    ...options,
    onSuccess: (client, { params }) =>
      queries.setQueryData<ClientRecord>(
        keyOf(clientsApi.get, { params }),
        (record) => record && { ...record, ...client },
      ),
  });
}
