import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SCROLLER_TAB_INDEX } from './browser-keys';
import { ErrorState } from './error-state';
import { Loaded, type QueryState } from './loaded';
import { Skeleton } from './skeleton';
import { Stack } from './stack';
import { space } from './tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Pages<Item> {
  // TypeScript may give up inferring through an array inside another of the same kind.
  pages: readonly { items: Item[] }[];
}

/** What is needed of a TanStack infinite query's result. */
export interface PagedQueryState<Item> extends QueryState<Pages<Item>> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
  isFetchingNextPage: boolean;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement | null;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  gap?: number;
  /** In place of refetching the list alone. */
  onRefresh?: () => unknown;
}

/** Fills a `<Screen scroll={false}>` with a list that pages as it scrolls. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactNode {
  const { query, renderItem, empty, header, footer, skeleton, gap = 3, onRefresh } = props;
  const { data, error, isPaused, refetch, hasNextPage, isFetchNextPageError, isFetchingNextPage } = query;
  const items = useMemo(() => itemsOf(data), [data]);
  const refreshControl = usePullToRefresh(onRefresh ?? refetch);
  const firstPages = { data, isPaused, refetch, error: isFetchNextPageError ? null : error };
  const hasTop = !!header || items.length === 0 || !!firstPages.error;
  const fetchMore = (): Promise<unknown> => query.fetchNextPage({ cancelRefetch: !isFetchingNextPage });
  return (
    <FlatList
      data={items}
      tabIndex={SCROLLER_TAB_INDEX}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <Entry {...{ item, index, items, renderItem, gap }} />}
      ListHeaderComponent={
        <Stack style={hasTop && styles.top}>
          {header}
          <Loaded query={firstPages} skeleton={skeleton}>
            {() => items.length === 0 && empty}
          </Loaded>
        </Stack>
      }
      ListFooterComponent={
        <Stack>
          {isFetchingNextPage && <Skeleton count={1} />}
          {isFetchNextPageError && <ErrorState compact error={error} onRetry={fetchMore} />}
          {footer}
        </Stack>
      }
      onEndReached={() => hasNextPage && !isFetchNextPageError && void fetchMore()}
      onEndReachedThreshold={2}
      // The defaults draw ten cards before any shows, and keep 21 screens of them.
      initialNumToRender={5}
      maxToRenderPerBatch={4}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

type EntryProps<Item> = Pick<PagedListProps<Item>, 'renderItem'> & {
  item: Item;
  index: number;
  items: Item[];
  gap: number;
};

// A list renders all of its entries again each time that it adds a few.
const Entry = memo(function Entry({ item, index, items, renderItem, gap }: EntryProps<unknown>): ReactNode {
  return <Stack style={{ paddingBottom: space(gap) }}>{renderItem(item, index, items)}</Stack>;
}) as <Item>(props: EntryProps<Item>) => ReactNode;

/** An item that moved between two fetches can be on two pages. It is shown once. */
export function itemsOf<Item extends { id: string }>(data: Pages<Item> | undefined): Item[] {
  const all = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(all.map((item) => [item.id, item])).values()];
}

/** The same query, showing these items in place of its own. */
export function withItems<Item>(query: PagedQueryState<unknown>, items: Item[]): PagedQueryState<Item> {
  return { ...pagingOf(query), data: query.data && { pages: [{ items }] } };
}

/** Spreading the query itself would read `isFetching`, and so render its screen twice more at each refresh. */
export function pagingOf(query: PagedQueryState<unknown>): Omit<PagedQueryState<unknown>, 'data'> {
  const { error, isPaused, refetch, hasNextPage, isFetchNextPageError, isFetchingNextPage, fetchNextPage } =
    query;
  return { error, isPaused, refetch, hasNextPage, isFetchNextPageError, isFetchingNextPage, fetchNextPage };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space(4), paddingTop: space(2), paddingBottom: space(6) },
  top: { paddingBottom: space(3) },
});
