import { timeOfDay, weeklyWindows, type AvailabilityRule } from '../rules/working-hours';
import type { Formats } from './formats';

/** One stretch of a day's hours. */
export type Period = Omit<AvailabilityRule, 'weekday'>;

export function periodsOn(weekday: number, rules: readonly AvailabilityRule[]): Period[] {
  const windows = weeklyWindows(rules)[weekday] ?? [];
  return windows.map(({ start, end }) => ({ startTime: timeOfDay(start), endTime: timeOfDay(end) }));
}

export function sayPeriod({ startTime, endTime }: Period, formats: Formats): string {
  return `${formats.time(startTime)}–${formats.time(endTime)}`;
}

/** The weekdays in the order of the device's calendar. */
export function weekOf({ firstWeekday }: Formats): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** The working days, such as Mon–Fri, with a line for each period. Neighbours with the same hours share an entry. */
export function sayWeek(
  rules: readonly AvailabilityRule[],
  formats: Formats,
): { days: string; times: string }[] {
  const runs: { first: number; last: number; times: string }[] = [];
  for (const weekday of weekOf(formats)) {
    const times = periodsOn(weekday, rules)
      .map((period) => sayPeriod(period, formats))
      .join('\n');
    const run = runs.at(-1);
    if (run?.times === times) run.last = weekday;
    else runs.push({ first: weekday, last: weekday, times });
  }
  return runs
    .filter(({ times }) => times)
    .map(({ first, last, times }) => ({
      days:
        first === last
          ? formats.weekdayName(first, 'long')
          : `${formats.weekdayName(first, 'short')}–${formats.weekdayName(last, 'short')}`,
      times,
    }));
}
