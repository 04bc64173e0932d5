import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { logbookApi, type DueJob, type LogbookPage, type PastJob } from '@tradesman/contract/api/logbook';
import { keyWordsOf } from '@tradesman/contract/rules/logbook-search';
import type { Trade } from '@tradesman/contract/rules/trades';
import { otherParty } from '@tradesman/contract/rules/transitions';
import { fold } from '../text/fold';
import { itemsOf } from '../ui/paged-list';
import { useOnline } from './connection';
import { useUser } from './session';
import { KEPT_OFFLINE, usePages, type ListOptions, type Pages } from './use-endpoint';

export interface LogbookFilters {
  q?: string;
  trade?: Trade;
  addressId?: string;
}

type Logbook = UseInfiniteQueryResult<InfiniteData<LogbookPage>>;

export function useWholeLogbook(options?: ListOptions): Logbook {
  return usePages(logbookApi.list, { query: {} }, { ...KEPT_OFFLINE, ...options });
}

/** Until the server answers, and offline, it shows the matches among those that have been read, without totals. */
export function useLogbook(filters: LogbookFilters): Logbook {
  const { q = '', trade, addressId } = filters;
  const whole = useWholeLogbook().data;
  const other = otherParty(useUser().role);
  const online = useOnline();
  const sought = wordsIn(keyWordsOf(q));

  function matches({ entry, ...job }: PastJob): boolean {
    if ((trade && !job.trades.includes(trade)) || (addressId && entry.addressId !== addressId)) return false;
    const words = wordsIn([job.serviceName, job.description, entry.note, job[other].displayName].join(' '));
    return sought.every((beginning) => words.some((word) => word.startsWith(beginning)));
  }
  function placeholderData(): InfiniteData<LogbookPage, null> | undefined {
    const items = itemsOf(whole).filter(matches);
    if (!whole || (online && items.length === 0)) return undefined;
    return { pages: [{ items, nextCursor: null, years: [], addresses: [] }], pageParams: [null] };
  }
  return usePages(logbookApi.list, { query: filters }, { ...(!q && KEPT_OFFLINE), placeholderData });
}

const wordsIn = (text: string): string[] => text.split(/[\s'’(/-]+/).map(fold);

export function useDueAgain({ trade, addressId }: LogbookFilters): Pages<DueJob> {
  return usePages(logbookApi.dueAgain, { query: { trade, addressId, limit: 2 } }, KEPT_OFFLINE);
}
