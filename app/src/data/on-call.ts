import type { UseQueryResult } from '@tanstack/react-query';
import { onCallApi, type Arrivals, type OnCall, type OwnOnCall } from '@tradesman/contract/api/on-call';
import {
  searchApi,
  WIDEST_RADIUS_KM,
  type SearchFilters,
  type SearchPage,
} from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useNow } from './session';
import { KEPT_OFFLINE, POLLED, useRead } from './use-endpoint';

const NEAREST_SHOWN = 8;
const EARLIEST_SHOWN = 3;

/** Without a position it is no search, and must not be sent. */
export function allAround(near: Position | undefined): SearchFilters {
  return { lat: near?.lat ?? NaN, lon: near?.lon ?? NaN, radiusKm: WIDEST_RADIUS_KM };
}

export function useOnCallNear(
  near: Position | undefined,
  trade: Trade | undefined,
): UseQueryResult<SearchPage> {
  const query = { ...allAround(near), trade, onCall: true, limit: NEAREST_SHOWN };
  return useRead(searchApi.list, { query }, { ...POLLED, enabled: !!near });
}

export function useEarliestNear(near: Position, trade: Trade | undefined): UseQueryResult<SearchPage> {
  return useRead(searchApi.list, {
    query: { ...allAround(near), trade, sort: 'earliest', limit: EARLIEST_SHOWN },
  });
}

export function useOwnOnCall(): UseQueryResult<OwnOnCall> {
  return useRead(onCallApi.get, {}, KEPT_OFFLINE);
}

/** Times that were read earlier may have passed, so none are kept. */
export function useArrivals(jobId: string): UseQueryResult<Arrivals> {
  return useRead(onCallApi.arrivals, { params: { id: jobId } }, { ...POLLED, gcTime: 0 });
}

/** What was read earlier, unless it has run out since. */
export function useWhileOnCall(onCall: OnCall | null | undefined): OnCall | undefined {
  const now = useNow();
  return onCall && new Date(onCall.until) > now ? onCall : undefined;
}
