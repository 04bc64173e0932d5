import {
  keepPreviousData,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  MAX_SEARCH_TEXT,
  searchApi,
  type MapCells,
  type SearchFilters,
  type SearchPage,
  type SearchResult,
  type SearchSort,
} from '@tradesman/contract/api/search';
import { SECOND } from '@tradesman/contract/rules/durations';
import type { Box } from '@tradesman/contract/rules/map-grid';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useDebounced } from '../ui/use-debounced';
import { useOnline } from './connection';
import { useCountUsage } from './use-count-usage';
import { useSession } from './session';
import { KEPT_OFFLINE, keyOf, usePages, useRead, type Pages } from './use-endpoint';

// Every stored page is fetched again, one after another, each time the app opens.
const START_KEPT_OFFLINE = { ...KEPT_OFFLINE, meta: { ...KEPT_OFFLINE.meta, keptPages: 3 } };

/** Longer than a pause between two words: "wall" points to a mason, and "wall socket" to an electrician. */
export const SEARCH_SETTLES_AFTER = 2 * SECOND;

const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

export function searchablePart(text: string): string {
  return text.slice(0, MAX_SEARCH_TEXT).replace(HALF_AN_EMOJI, '');
}

export type SearchPages = UseInfiniteQueryResult<InfiniteData<SearchPage>>;

export function useSearch(
  query: SearchFilters & { sort?: SearchSort },
  { enabled = true } = {},
): SearchPages {
  const online = useOnline();
  const results = usePages(
    searchApi.list,
    { query },
    {
      enabled,
      // Each half-typed word would crowd the bookings out of the device's store.
      ...(!query.q && START_KEPT_OFFLINE),
      // Offline, the last search's results would stand for this one's for good.
      ...(online && { placeholderData: keepPreviousData }),
    },
  );
  const answered = results.isSuccess && results.fetchStatus === 'idle' && results.isFetchedAfterMount;
  const outcome = results.data?.pages[0]?.items.length ? 'search_with_results' : 'search_without_result';
  const text = query.q ?? '';
  const hasSettled = useDebounced(text, SEARCH_SETTLES_AFTER) === text;
  useCountUsage(answered && hasSettled ? outcome : undefined, JSON.stringify({ ...query, sort: undefined }));
  return results;
}

export interface JobReading {
  text?: string;
  trades: Trade[];
}

/** The first of a job's texts that search can tell a trade from. Searching for any other would find nobody. */
export function useJobReading(texts: string[], area: SearchFilters): UseQueryResult<JobReading> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...keyOf(searchApi.list), 'reading', texts, area],
    staleTime: 'static',
    async queryFn(): Promise<JobReading> {
      for (const whole of texts.filter(Boolean)) {
        const q = searchablePart(whole);
        const { understood, readAs } = await api(searchApi.list, { query: { ...area, q, limit: 1 } });
        if (readAs === 'job' || readAs === 'trade') return { text: q, trades: understood.trades };
      }
      return { trades: [] };
    },
  });
}

export function useMatchesIn(box: Box, filters: SearchFilters): Pages<SearchResult> {
  return usePages(searchApi.list, { query: { ...filters, ...box } });
}

export function useMapCells(filters: SearchFilters, box: Box | undefined): UseQueryResult<MapCells> {
  return useRead(
    searchApi.map,
    { query: { ...filters, ...box } },
    { enabled: !!box, placeholderData: keepPreviousData },
  );
}
