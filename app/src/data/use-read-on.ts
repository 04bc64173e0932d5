import { useEffect } from 'react';
import type { Pages } from './use-endpoint';

/** Reads a list's next pages for as long as more is wanted, without waiting for a scroll. True if one is due. */
export function useReadOn<Item>(list: Pages<Item>, wantsMore: boolean): boolean {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = list;
  const readsOn = wantsMore && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (readsOn) void fetchNextPage();
  }, [readsOn, data, fetchNextPage]);
  return readsOn;
}
