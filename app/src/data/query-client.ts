import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { Booking } from '@tradesman/contract/api/bookings';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { showToast } from '../ui/toast';
import { showInLists } from './booking-lists';
import { failedWith } from './client';
import { entryApi } from './entry-endpoints';
import type { ServerClock } from './server-clock';
import { refetchAfterChange } from './what-changed';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keptOffline?: boolean; keptPages?: number };
    mutationMeta: { endpoint?: Endpoint; showsOwnErrors?: boolean; changesNothingShown?: boolean };
  }
}

export function createQueryClient(clock: ServerClock): QueryClient {
  const client: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess(answer, { queryKey: [path] }) {
        if (path === entryApi.getBooking.path) showInLists(client, answer as Booking, clock.now());
      },
      onError(error) {
        if (failedWith(error, 'unavailable')) showToast('error', error.message);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, { meta }) {
        if (!meta?.showsOwnErrors) showToast('error', error.message);
      },
      onSettled(_answer, error, _variables, _context, { meta }) {
        if (meta?.changesNothingShown || failedWith(error, 'invalid', 'unavailable')) return;
        // A refusal often means that what we show is out of date, and does not say which part.
        refetchAfterChange(client, error ? undefined : meta?.endpoint);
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
