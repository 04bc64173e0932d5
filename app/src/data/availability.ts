import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { availabilityApi, type Availability, type FreeSlots } from '@tradesman/contract/api/availability';
import type { Sent } from '@tradesman/contract/api/endpoint';
import { KEPT_OFFLINE, useRead } from './use-endpoint';

export function useSlots(
  id: string,
  query: Sent<typeof availabilityApi.slots>['query'],
  options?: Partial<UseQueryOptions<FreeSlots>>,
): UseQueryResult<FreeSlots> {
  return useRead(availabilityApi.slots, { params: { id }, query }, options);
}

export function useOwnAvailability(): UseQueryResult<Availability> {
  return useRead(availabilityApi.get, {}, KEPT_OFFLINE);
}
