import type { Slot } from '@tradesman/contract/api/availability';
import type { Zone } from '../../time/zone';

export function toSlot(zone: Zone, start: number, end: number): Slot {
  return {
    start: new Date(start).toISOString(),
    end: new Date(end).toISOString(),
    localStart: zone.localTime(start),
    localEnd: zone.localTime(end),
  };
}
