import { useMemo } from 'react';
import { itemsOf, pagingOf, type PagedQueryState } from '../ui/paged-list';
import { useWhileInSight } from './use-while-in-sight';

export interface SteadyList<Item> extends PagedQueryState<Item> {
  /** Whether it is only shown because it was there a moment ago. */
  hasLeft: (item: Item) => boolean;
  tidy: () => void;
}

/**
 * For a list whose cards are answered where they stand. A card that leaves it keeps its place, and a new one goes last,
 * so that nothing moves under a thumb. The list is tidied when it is pulled to refresh, or goes out of sight.
 */
export function useSteadyList<Item extends { id: string }>(query: PagedQueryState<Item>): SteadyList<Item> {
  const { data } = query;
  const [shown, setShown] = useWhileInSight<{ from: typeof data; items: Item[] }>();
  const steady = useMemo(() => {
    // A list that was cut to its first page has not lost the rest.
    const isCut = (data?.pages.length ?? 0) < (shown?.from?.pages.length ?? 0);
    const earlier = shown && !isCut ? [shown] : [];
    return data && { pages: [{ items: itemsOf({ pages: [...earlier, ...data.pages] }) }] };
  }, [data, shown]);
  if (shown?.from !== data) setShown({ from: data, items: itemsOf(steady) });

  const tidy = (): void => setShown(undefined);
  const listed = new Set(itemsOf(data).map(({ id }) => id));
  return {
    ...pagingOf(query),
    data: steady,
    refetch: () => query.refetch().then(tidy),
    tidy,
    hasLeft: ({ id }) => !listed.has(id),
  };
}
