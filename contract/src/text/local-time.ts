import { DAY, MINUTE } from '../rules/durations';

// The server writes the time at the door as `2030-01-31T09:00+01:00`, so the app needs no time zone rules.

export function dateOf(localTime: string): string {
  return localTime.slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return dateOf(new Date(Date.parse(date) + days * DAY).toISOString());
}

/** What the same clock shows that much later, as `2030-01-31T09:30`. */
export function addMinutes(localTime: string, minutes: number): string {
  return new Date(Date.parse(localTime) + offsetOf(localTime) + minutes * MINUTE).toISOString().slice(0, 16);
}

/** Today's date at the place whose time this is. */
export function todayAt(localTime: string, now: Date): string {
  return dateOf(new Date(now.getTime() + offsetOf(localTime)).toISOString());
}

function offsetOf(localTime: string): number {
  return Date.parse(`${localTime.slice(0, 16)}Z`) - Date.parse(localTime);
}
