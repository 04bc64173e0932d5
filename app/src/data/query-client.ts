import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '../ui/toast';
import { failedWith } from './client';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keptOffline?: boolean; keptPages?: number };
    mutationMeta: { showsOwnErrors?: boolean; changesNothingShown?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  const client: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (failedWith(error, 'unavailable')) showToast('error', error.message);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, { meta }) {
        if (!meta?.showsOwnErrors) showToast('error', error.message);
      },
      // Only the screen in front refetches at once, so this is cheap, and no list can miss a change.
      // A refusal counts too, since it often means that what we show is out of date.
      onSettled(_answer, error, _variables, _context, { meta }) {
        if (meta?.changesNothingShown || failedWith(error, 'invalid', 'unavailable')) return;
        void client.invalidateQueries();
      },
    }),
    defaultOptions: {
      queries: { retry: (failures, error) => failures < 1 && failedWith(error, 'unreachable') },
      // By default a change made offline is sent later, when the user no longer expects it.
      mutations: { networkMode: 'always' },
    },
  });
  return client;
}
