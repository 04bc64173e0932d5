import type { UseQueryResult } from '@tanstack/react-query';
import { serviceInfoApi, type PublicSettings } from '@tradesman/contract/api/service-info';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { KEPT_OFFLINE, useRead } from './use-endpoint';

export function useSettings(): UseQueryResult<PublicSettings> {
  return useRead(serviceInfoApi.settings, {}, { ...KEPT_OFFLINE, staleTime: MINUTE });
}
