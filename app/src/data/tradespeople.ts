import type { UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@tradesman/contract/api/paging';
import { tradespeopleApi, type Service, type Tradesperson } from '@tradesman/contract/api/tradespeople';
import { KEPT_OFFLINE, useRead } from './use-endpoint';

export function useTradesperson(id: string): UseQueryResult<Tradesperson> {
  return useRead(tradespeopleApi.get, { params: { id } }, KEPT_OFFLINE);
}

export function useOwnServices(): UseQueryResult<Page<Service>> {
  return useRead(tradespeopleApi.listServices, {}, KEPT_OFFLINE);
}
