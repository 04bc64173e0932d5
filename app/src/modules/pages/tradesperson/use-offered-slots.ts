import { useQueryClient } from '@tanstack/react-query';
import { tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import { useEffect } from 'react';
import { useFreeSlots } from '../../../data/availability';
import { failedWith } from '../../../data/client';
import { keyOf } from '../../../data/use-endpoint';

/** Slots that are not found mean that the service or its tradesperson has gone. The profile is read again to tell which. */
export const useOfferedSlots: typeof useFreeSlots = (id, ...asked) => {
  const client = useQueryClient();
  const free = useFreeSlots(id, ...asked);
  const hasGone = failedWith(free.error, 'not_found');
  useEffect(() => {
    if (hasGone) void client.invalidateQueries({ queryKey: keyOf(tradespeopleApi.get, { params: { id } }) });
  }, [hasGone, client, id]);
  return free;
};
