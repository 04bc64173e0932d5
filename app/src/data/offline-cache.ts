import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { firstPages } from './cached-lists';
import type { StoredAccount } from './stored-account';

type StoredQuery = PersistedClient['clientState']['queries'][number];

// Raise this when a stored answer changes shape, so that no screen is handed an old one.
const FORMAT = 5;

// Android cannot read back a stored value of over 2 MB.
const MAX_CHARACTERS = 900_000;

export function offlineCacheOf({
  storage,
  user,
}: StoredAccount): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: skippingRepeats(
      createAsyncStoragePersister({ storage, key: `cache.${user.id}`, throttleTime: 250, serialize }),
    ),
    buster: String(FORMAT),
    // The defaults drop everything after a day, and what no screen shows after five minutes.
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      // The default also drops data whose last refresh failed, just when it is needed.
      shouldDehydrateQuery: ({ meta, state }) => meta?.keptOffline === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** The whole cache is offered whenever any fetch starts, which is just when a screen is opening. */
function skippingRepeats(persister: Persister): Persister {
  let stored: string | undefined;
  return {
    ...persister,
    async persistClient(client) {
      const answers = client.clientState.queries
        .map(({ queryHash, state }) => queryHash + state.dataUpdateCount)
        .join();
      if (answers === stored) return;
      stored = answers;
      await persister.persistClient(client);
    },
  };
}

/** Keeps the most recently fetched answers that fit. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let room = MAX_CHARACTERS;
  for (const query of clientState.queries
    .map(toStore)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    room -= size;
    queries.push(query);
  }
  return JSON.stringify({ ...stamp, clientState: { ...clientState, queries } });
}

function toStore({ state, ...query }: StoredQuery): StoredQuery {
  const keptPages = query.meta?.keptPages;
  const data = keptPages ? firstPages(state.data as InfiniteData<unknown>, keptPages) : state.data;
  return { ...query, state: { ...state, data, status: 'success', error: null, fetchFailureReason: null } };
}
