import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { needsToken, type Answer, type Endpoint, type Sent } from '@tradesman/contract/api/endpoint';
import type { Page } from '@tradesman/contract/api/paging';
import { SECOND } from '@tradesman/contract/rules/durations';
import { useKeepPlaceIn } from './cached-lists';
import type { Api } from './client';
import { useSeeThrough, type RepeatOptions } from './lost-replies';
import { useSession } from './session';
import { useInFront } from './use-in-front';

/** Spread into a query's options. Only such queries are stored on the device. */
export const KEPT_OFFLINE = { meta: { keptOffline: true }, gcTime: Infinity };

/** For what the other party changes while it is watched, since the event stream can die unnoticed. */
export const POLLED = { refetchInterval: 15 * SECOND };

/** Spread into a mutation's options where a form shows the error, in place of a toast. */
export const SHOWS_OWN_ERRORS = { meta: { showsOwnErrors: true } };

/** Without `sent`, it matches every query of the endpoint. */
export function keyOf<E extends Endpoint>(endpoint: E, sent?: Sent<E>): QueryKey {
  return sent ? [endpoint.path, sent] : [endpoint.path];
}

/** A read's key and function, for where `useRead` will not do: several reads at once, or one outside a render. */
export function readOf<E extends Endpoint>(
  api: Api,
  endpoint: E,
  sent: Sent<E>,
): { queryKey: QueryKey; queryFn: () => Promise<Answer<E>> } {
  return { queryKey: keyOf(endpoint, sent), queryFn: () => api(endpoint, sent) };
}

/** A screen that guests see too leaves out the reads that need an account. */
function useOffForGuests(endpoint: Endpoint): { enabled?: false } {
  return !useSession().account && needsToken(endpoint) ? { enabled: false } : {};
}

export function useRead<E extends Endpoint>(
  endpoint: E,
  sent: Sent<E>,
  options?: Partial<UseQueryOptions<Answer<E>>>,
): UseQueryResult<Answer<E>> {
  const { api } = useSession();
  return useQuery({
    ...readOf(api, endpoint, sent),
    // Screens stay mounted behind the one in front. They rest there, and refetch on return.
    subscribed: useInFront(),
    ...options,
    ...useOffForGuests(endpoint),
  });
}

export type Pages<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

type Cursor = string | null;
type PagesOptions<Page> = UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, Cursor>;

export interface ListOptions {
  /** For a list that is only kept current, and that nobody scrolls. */
  unseen?: boolean;
}

export function usePages<E extends Endpoint>(
  endpoint: E,
  sent: Sent<E> & { query: object },
  { unseen, ...options }: ListOptions & Partial<PagesOptions<Answer<E>>> = {},
): UseInfiniteQueryResult<InfiniteData<Answer<E>>> {
  const { api } = useSession();
  const queryKey = [...keyOf(endpoint, sent), 'pages'];
  useKeepPlaceIn(unseen ? undefined : queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api(endpoint, { ...sent, query: { ...sent.query, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => (page as Page<unknown>).nextCursor,
    subscribed: useInFront(),
    ...options,
    ...useOffForGuests(endpoint),
  });
}

/** Afterwards what it altered is refetched, and a failure is shown in a toast: see `createQueryClient`. */
export type Sender<E extends Endpoint> = UseMutationResult<Answer<E>, Error, Sent<E>>;

export function useSend<E extends Endpoint>(
  endpoint: E,
  { about, findOut, ...options }: UseMutationOptions<Answer<E>, Error, Sent<E>> & RepeatOptions<E> = {},
): Sender<E> {
  return useMutation({
    mutationFn: useSeeThrough(endpoint, { about, findOut }),
    ...options,
    meta: { ...options.meta, endpoint },
  });
}
