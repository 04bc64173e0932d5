import {
  minuteOfDay,
  MINUTES_IN_A_DAY,
  timeOfDay,
  type AvailabilityRule,
  type ExtraHours,
} from '@tradesman/contract/rules/working-hours';
import { periodsByDate, type Period } from '@tradesman/contract/text/working-week';

export const USUAL_DAY: Period = { startTime: '09:00', endTime: '17:00' };

const NOON = 12 * 60;
const BREAK_MINUTES = 60;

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

/** Those that overlap or touch are joined, so adding the same hours twice adds them once. */
export function inOrder(extraHours: ExtraHours[]): ExtraHours[] {
  return periodsByDate(extraHours, []).flatMap(({ date, periods }) =>
    periods.map((period) => ({ date, ...period })),
  );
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
