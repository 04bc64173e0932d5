import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tradesman/contract/api/paging';
import { qualificationsApi, type Qualification } from '@tradesman/contract/api/qualifications';
import {
  tradespeopleApi,
  type Profile,
  type Service,
  type Tradesperson,
} from '@tradesman/contract/api/tradespeople';
import { failedWith } from './client';
import { useSession } from './session';
import { KEPT_OFFLINE, keyOf, useRead } from './use-endpoint';

export function useTradesperson(id: string): UseQueryResult<Tradesperson> {
  return useRead(tradespeopleApi.get, { params: { id } }, KEPT_OFFLINE);
}

/** Null until one has been saved. */
export function useOwnProfile(): UseQueryResult<Profile | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: keyOf(tradespeopleApi.getProfile),
    queryFn: () =>
      api(tradespeopleApi.getProfile, {}).catch((error: unknown) => {
        if (failedWith(error, 'not_found')) return null;
        throw error;
      }),
    ...KEPT_OFFLINE,
  });
}

export function useOwnServices(): UseQueryResult<Page<Service>> {
  return useRead(tradespeopleApi.listServices, {}, KEPT_OFFLINE);
}

export function useTimezones(): UseQueryResult<{ names: string[] }> {
  return useRead(tradespeopleApi.timezones, {}, { staleTime: 'static' });
}

export function useOwnQualifications(): UseQueryResult<{ items: Qualification[] }> {
  return useRead(qualificationsApi.list, {}, KEPT_OFFLINE);
}
