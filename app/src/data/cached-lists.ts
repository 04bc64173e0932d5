import {
  hashKey,
  onlineManager,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '@tradesman/contract/api/paging';
import { useLayoutEffect } from 'react';

// A list is refetched page by page, so it is first cut to one, unless a screen may be scrolled further down it.
const listsOnScreens = new Set<{ hash: string }>();
const isOnAScreen = ({ queryHash }: Query): boolean =>
  [...listsOnScreens].some(({ hash }) => hash === queryHash);

/** Keeps every page of a list for as long as its screen is mounted, behind other screens too. */
export function useKeepPlaceIn(queryKey: QueryKey | undefined): void {
  const client = useQueryClient();
  const hash = queryKey && hashKey(queryKey);
  // Before the query subscribes, which refetches it.
  useLayoutEffect(() => {
    if (!hash) return undefined;
    const list = client.getQueryCache().get(hash);
    if (list && !isOnAScreen(list)) cutToFirstPage(client, list);
    const place = { hash };
    listsOnScreens.add(place);
    return () => void listsOnScreens.delete(place);
  }, [client, hash]);
}

/** Only the screen in front and what is kept ready for offline are fetched at once. The rest is when it next shows. */
export function refetch(client: QueryClient, filters?: QueryFilters): Promise<void> {
  for (const query of client.getQueryCache().findAll({ ...filters, type: 'active' })) {
    if (!isOnAScreen(query)) cutToFirstPage(client, query);
  }
  return client.invalidateQueries(filters);
}

/** For pull to refresh, which only happens at the top of a list. */
export function useRefetchFromTop(queryKey: QueryKey): () => Promise<void> {
  const client = useQueryClient();
  return () => {
    for (const list of client.getQueryCache().findAll({ queryKey })) cutToFirstPage(client, list);
    return client.invalidateQueries({ queryKey });
  };
}

/** Shows a change that is already known, without asking the server for the list. */
export function editLists<Item>(
  client: QueryClient,
  filters: QueryFilters,
  edit: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const list of client.getQueryCache().findAll(filters)) {
    const { fetchStatus, status } = list.state;
    const pages = pagesOf<Item>(list).map((page, index) => ({ ...page, items: edit(page.items, index) }));
    if (pages.length > 0) replace(client, list, (data) => ({ ...data, pages }));
    // An answer on its way may be older than the change, and a list that failed may lack other changes.
    if (fetchStatus !== 'idle' || status === 'error') void refetch(client, only(list));
  }
}

export function only({ queryKey }: Query): QueryFilters {
  return { queryKey, exact: true };
}

/** None for a query that is no list, or has yet to be answered. */
export function pagesOf<Item>({ state }: Query): Page<Item>[] {
  return (state.data as Partial<InfiniteData<Page<Item>>> | null | undefined)?.pages ?? [];
}

export function firstPages(
  { pages, pageParams }: InfiniteData<unknown>,
  count: number,
): InfiniteData<unknown> {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

function cutToFirstPage(client: QueryClient, list: Query): void {
  if (pagesOf(list).length > 1 && onlineManager.isOnline())
    replace(client, list, (data) => firstPages(data, 1));
}

/** The list keeps its age, by which a booking's screen tells whether the list's copy is the newer one. */
function replace(
  client: QueryClient,
  { queryKey, state }: Query,
  change: (data: InfiniteData<unknown>) => InfiniteData<unknown>,
): void {
  client.setQueryData(queryKey, change(state.data as InfiniteData<unknown>), {
    updatedAt: state.dataUpdatedAt,
  });
}
