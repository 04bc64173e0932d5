import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { diaryApi, type BestTimes, type PlannedVisit, type TimeCheck } from '@tradesman/contract/api/diary';
import type { Sent } from '@tradesman/contract/api/endpoint';
import { ownJobsApi, type ClientPlaces } from '@tradesman/contract/api/own-jobs';
import { useSession } from './session';
import { readOf, useRead } from './use-endpoint';

/** What stands in the way of each time that the tradesperson has picked. */
export function useTimeChecks(
  picked: Sent<typeof diaryApi.checkTime>['query'][],
): UseQueryResult<TimeCheck>[] {
  const { api } = useSession();
  return useQueries({
    queries: picked.map((query) => ({
      ...readOf(api, diaryApi.checkTime, { query }),
      gcTime: 0,
    })),
  });
}

export function useBestTimes(query: PlannedVisit, enabled = true): UseQueryResult<BestTimes> {
  // They may just have been read out to a client, so they hold still when the user comes back from the call.
  return useRead(diaryApi.bestTimes, { query }, { enabled, gcTime: 0, staleTime: Infinity });
}

export function useClientPlaces(id = ''): UseQueryResult<ClientPlaces> {
  return useRead(ownJobsApi.clientPlaces, { params: { id } }, { enabled: id !== '', gcTime: 0 });
}
