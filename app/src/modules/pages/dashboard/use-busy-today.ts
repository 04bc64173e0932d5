import type { Interval } from '@tradesman/contract/rules/working-hours';
import { useOwnToday, useWeek } from '../../../data/diary';
import { useNow } from '../../../data/session';
import { itemsOn } from '../../jobs/week/agenda';
import type { BusyItem } from '../../jobs/week/busy-item-sheet';

export type BusyEntry = Interval & { item: BusyItem };

/** What is left of today's busy time and outside events. */
export function useBusyToday(): BusyEntry[] {
  const now = useNow();
  const today = useOwnToday();
  const items = useWeek(today).data?.items ?? [];
  return itemsOn(today, items).flatMap(({ item, ...interval }) =>
    item.kind !== 'booking' && now < new Date(item.end) ? { ...interval, item } : [],
  );
}
