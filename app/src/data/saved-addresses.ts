import type { UseQueryResult } from '@tanstack/react-query';
import { savedAddressesApi, type SavedAddress } from '@tradesman/contract/api/saved-addresses';
import { useUser } from './session';
import { KEPT_OFFLINE, useRead } from './use-endpoint';

/** The default comes first. Only customers have any. */
export function useSavedAddresses(): UseQueryResult<{ items: SavedAddress[] }> {
  return useRead(savedAddressesApi.list, {}, { ...KEPT_OFFLINE, enabled: useUser().role === 'customer' });
}
