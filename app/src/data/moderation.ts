import type { UseQueryResult } from '@tanstack/react-query';
import { blocksApi, type BlockedPerson } from '@tradesman/contract/api/blocks';
import { reportsApi } from '@tradesman/contract/api/reports';
import { SHOWS_OWN_ERRORS, usePages, useRead, useSend, type Pages, type Sender } from './use-endpoint';

export function useBlockedPeople(): Pages<BlockedPerson> {
  return usePages(blocksApi.list, { query: {} });
}

export function useHasBlocked(userId: string): UseQueryResult<{ blocked: boolean }> {
  return useRead(blocksApi.get, { params: { userId } }, { gcTime: 0 });
}

export function useBlock(): Sender<typeof blocksApi.block> {
  return useSend(blocksApi.block, SHOWS_OWN_ERRORS);
}

export function useUnblock(): Sender<typeof blocksApi.unblock> {
  return useSend(blocksApi.unblock);
}

export function useReport(): Sender<typeof reportsApi.create> {
  return useSend(reportsApi.create, SHOWS_OWN_ERRORS);
}
