import { Temporal } from 'temporal-polyfill';
import { dateOfDay, dayOfDate, type Zone } from '../../time/zone';

const DAYS_AHEAD = 14;
const DAYTIME = { from: 10 * 60, to: 19 * 60 };

/** A month after 31 January is the last day of February. */
export function dueDateAfter(visitStart: Date, months: number, zone: Zone): string {
  const visitDate = dateOfDay(zone.dayOf(visitStart.getTime()));
  return Temporal.PlainDate.from(visitDate).add({ months }).toString();
}

/** None for a date that has passed. */
export function reminderTimeFor(dueOn: string, zone: Zone, now: Date): Date | null {
  const dueDay = dayOfDate(dueOn);
  if (dueDay < zone.dayOf(now.getTime())) return null;
  return new Date(zone.instantOf(dueDay - DAYS_AHEAD, DAYTIME.from));
}

/** Null in the daytime. */
export function endOfNight(zone: Zone, now: Date): Date | null {
  const today = zone.dayOf(now.getTime());
  const day = now.getTime() < zone.instantOf(today, DAYTIME.to) ? today : today + 1;
  const morning = new Date(zone.instantOf(day, DAYTIME.from));
  return now < morning ? morning : null;
}
