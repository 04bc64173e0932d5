import { keepPreviousData } from '@tanstack/react-query';
import { clientsApi, type Client } from '@tradesman/contract/api/clients';
import { usePages, type Pages } from './use-endpoint';

export function useClients(q: string): Pages<Client> {
  return usePages(clientsApi.list, { query: { q } }, { placeholderData: keepPreviousData });
}
