import { Temporal } from 'temporal-polyfill';
import { nextDaytime } from '../../time/daytime';
import { dayOfDate, type Zone } from '../../time/zone';

const DAYS_AHEAD = 14;
const DAYTIME = { start: 10 * 60, end: 19 * 60 };

/** A month after 31 January is the last day of February. */
export function dueDateAfter(visitStart: Date, months: number, zone: Zone): string {
  return Temporal.PlainDate.from(zone.dateAt(visitStart)).add({ months }).toString();
}

/** None for a date that has passed. */
export function reminderTimeFor(dueOn: string, zone: Zone, now: Date): Date | null {
  const dueDay = dayOfDate(dueOn);
  if (dueDay < zone.dayOf(now.getTime())) return null;
  const onTime = zone.startOf(dueDay - DAYS_AHEAD);
  return nextDaytime(DAYTIME, zone, new Date(Math.max(onTime, now.getTime())));
}
