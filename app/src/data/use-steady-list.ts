import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { itemsOf, type PagedQueryState } from '../ui/paged-list';
import { useInFront } from './use-in-front';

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
  const inFront = useInFront();
  const [shown, setShown] = useState<{ from: typeof data; items: Item[] }>();
  const steady = useMemo(() => {
    // A list that was cut to its first page has not lost the rest.
    const isCut = (data?.pages.length ?? 0) < (shown?.from?.pages.length ?? 0);
    const earlier = shown && !isCut ? [shown] : [];
    return data && { pages: [{ items: itemsOf({ pages: [...earlier, ...data.pages] }) }] };
  }, [data, shown]);
  if (shown?.from !== data) setShown({ from: data, items: itemsOf(steady) });

  useEffect(() => {
    if (!inFront) return undefined;
    const appStates = AppState.addEventListener('change', () => setShown(undefined));
    return () => {
      appStates.remove();
      setShown(undefined);
    };
  }, [inFront]);

  const tidy = (): void => setShown(undefined);
  const listed = new Set(itemsOf(data).map(({ id }) => id));
  return {
    ...query,
    data: steady,
    refetch: () => query.refetch().then(tidy),
    tidy,
    hasLeft: ({ id }) => !listed.has(id),
  };
}
