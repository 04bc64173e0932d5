import { keepPreviousData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { clientsApi, type Client, type ClientRecord } from '@tradesman/contract/api/clients';
import type { Job } from '@tradesman/contract/api/jobs';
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
