import {
  datedWindows,
  timeOfDay,
  weeklyWindows,
  type AvailabilityRule,
  type ExtraHours,
  type Interval,
} from '../rules/working-hours';
import type { Formats } from './formats';

/** One stretch of a day's hours. */
export type Period = Omit<AvailabilityRule, 'weekday'>;

const EXTRA_DATES_SHOWN = 5;

export function periodsOn(weekday: number, rules: readonly AvailabilityRule[]): Period[] {
  return weeklyWindows(rules)[weekday]?.map(toPeriod) ?? [];
}

/** The dates that have extra hours, in order, each with those hours joined to the weekly ones. */
export function periodsByDate(
  extraHours: readonly ExtraHours[],
  rules: readonly AvailabilityRule[],
): { date: string; periods: Period[] }[] {
  return [...datedWindows(weeklyWindows(rules), extraHours)]
    .map(([date, windows]) => ({ date, periods: windows.map(toPeriod) }))
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

function toPeriod({ start, end }: Interval): Period {
  return { startTime: timeOfDay(start), endTime: timeOfDay(end) };
}

export function sayPeriod({ startTime, endTime }: Period, formats: Formats): string {
  return `${formats.time(startTime)}–${formats.time(endTime)}`;
}

/** The weekdays in the order of the device's calendar. */
export function weekOf({ firstWeekday }: Formats): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}

/** The usual week, and then the next few dates with extra hours, each with all of its hours. */
export function sayHours(
  { hours, extraHours }: { hours: AvailabilityRule[]; extraHours: ExtraHours[] },
  formats: Formats,
): { days: string; times: string }[] {
  const dates = periodsByDate(extraHours, hours)
    .slice(0, EXTRA_DATES_SHOWN)
    .map(({ date, periods }) => ({
      days: formats.longDate(date),
      times: periods.map((period) => sayPeriod(period, formats)).join('\n'),
    }));
  return [...sayWeek(hours, formats), ...dates];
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
