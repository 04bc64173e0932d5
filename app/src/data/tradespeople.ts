import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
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
import {
  KEPT_OFFLINE,
  keyOf,
  readOf,
  useRead,
  useSend,
  type Sender,
  type SHOWS_OWN_ERRORS,
} from './use-endpoint';

export function useTradesperson(id: string): UseQueryResult<Tradesperson> {
  return useRead(tradespeopleApi.get, { params: { id } }, KEPT_OFFLINE);
}

export function useTradespeople(ids: string[]): UseQueryResult<Tradesperson>[] {
  const { api } = useSession();
  return useQueries({
    queries: ids.map((id) => ({
      ...KEPT_OFFLINE,
      ...readOf(api, tradespeopleApi.get, { params: { id } }),
    })),
  });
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

export function usePageChange(options?: typeof SHOWS_OWN_ERRORS): Sender<typeof tradespeopleApi.updatePage> {
  const client = useQueryClient();
  return useSend(tradespeopleApi.updatePage, {
    // Quick taps reach the server one after another, so the last one wins.
    scope: { id: 'page' },
    onSuccess: (profile) => client.setQueryData(keyOf(tradespeopleApi.getProfile), profile),
    ...options,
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
