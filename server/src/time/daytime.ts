import type { Interval } from '@tradesman/contract/rules/working-hours';
import type { Zone } from './zone';

/** That instant or, outside these minutes of the day, when they next begin. */
export function nextDaytime(daytime: Interval, zone: Zone, from: Date): Date {
  const instant = from.getTime();
  const day = zone.dayOf(instant);
  const isEvening = instant >= zone.instantOf(day, daytime.end);
  return new Date(Math.max(instant, zone.instantOf(isEvening ? day + 1 : day, daytime.start)));
}
