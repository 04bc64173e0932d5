import type { UsageEvent } from '@tradesman/contract/api/monitoring';
import { useEffect, useRef } from 'react';
import { entryApi } from './entry-endpoints';
import { useSession } from './session';

/** Counts one event for each `occasion`, as soon as there is one to count. The occasion stays on the device. */
export function useCountUsage(event: UsageEvent | undefined, occasion = ''): void {
  const { api } = useSession();
  const counted = useRef<string>(undefined);
  useEffect(() => {
    if (!event || counted.current === occasion) return;
    counted.current = occasion;
    api(entryApi.countUsage, { body: { event } }).catch(() => {});
  }, [api, event, occasion]);
}
