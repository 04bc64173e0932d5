import type { Slot } from '@tradesman/contract/api/availability';
import { clockReading, type Zone } from '../../time/zone';

export function toSlot(zone: Zone, start: number, end: number): Slot {
  return {
    start: `${clockReading(start)}:00.000Z`,
    end: `${clockReading(end)}:00.000Z`,
    localStart: zone.localTime(start),
    localEnd: zone.localTime(end),
  };
}
