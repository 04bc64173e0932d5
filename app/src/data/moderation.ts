import type { UseQueryResult } from '@tanstack/react-query';
import { blocksApi, type BlockedPerson } from '@tradesman/contract/api/blocks';
import { usePages, useRead, type Pages } from './use-endpoint';

export function useBlockedPeople(): Pages<BlockedPerson> {
  return usePages(blocksApi.list, { query: {} });
}

export function useHasBlocked(userId: string): UseQueryResult<{ blocked: boolean }> {
  return useRead(blocksApi.get, { params: { userId } }, { gcTime: 0 });
}
