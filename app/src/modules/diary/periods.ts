import {
  minuteOfDay,
  MINUTES_IN_A_DAY,
  timeOfDay,
  weeklyWindows,
  type AvailabilityRule,
} from '@tradesman/contract/rules/working-hours';
import type { Formats } from '../../text/formats';

/** One stretch of a day's hours. */
export type Period = Omit<AvailabilityRule, 'weekday'>;

export const USUAL_DAY: Period = { startTime: '09:00', endTime: '17:00' };

const NOON = 12 * 60;
const BREAK_MINUTES = 60;

export function periodsOn(weekday: number, rules: readonly AvailabilityRule[]): Period[] {
  const windows = weeklyWindows(rules)[weekday] ?? [];
  return windows.map(({ start, end }) => ({ startTime: timeOfDay(start), endTime: timeOfDay(end) }));
}

export function withPeriodsOn(
  weekdays: number[],
  periods: Period[],
  rules: readonly AvailabilityRule[],
): AvailabilityRule[] {
  return [
    ...rules.filter((rule) => !weekdays.includes(rule.weekday)),
    ...weekdays.flatMap((weekday) => periods.map((period) => ({ weekday, ...period }))),
  ].sort((a, b) => a.weekday - b.weekday);
}

/** Takes an hour out of the longest period, at noon if it can. Gives nothing when no period has room. */
export function withBreak(periods: Period[]): Period[] | undefined {
  const [longest] = periods
    .map((period) => ({ period, start: minuteOfDay(period.startTime), end: minuteOfDay(period.endTime) }))
    .filter(({ start, end }) => end - start >= 2 * BREAK_MINUTES)
    .sort((a, b) => b.end - b.start - (a.end - a.start));
  if (!longest) return undefined;

  const { start, end } = longest;
  const middle = Math.round((start + end - BREAK_MINUTES) / 2 / 30) * 30;
  const breakStart = start < NOON && NOON + BREAK_MINUTES < end ? NOON : middle;
  return periods.flatMap((period) =>
    period === longest.period
      ? [
          { ...period, endTime: timeOfDay(breakStart) },
          { ...period, startTime: timeOfDay(breakStart + BREAK_MINUTES) },
        ]
      : period,
  );
}

/** A start that is moved past the end pushes it along, to an hour later. */
export function endAfter(startTime: string, endTime: string): string {
  return endTime > startTime ? endTime : timeOfDay(Math.min(minuteOfDay(startTime) + 60, MINUTES_IN_A_DAY));
}

export function sayPeriod({ startTime, endTime }: Period, formats: Formats): string {
  return `${formats.time(startTime)}–${formats.time(endTime)}`;
}

/** The weekdays in the order of the device's calendar. */
export function weekOf({ firstWeekday }: Formats): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}
