/** Weekday 0 is Sunday. Times are `HH:mm`, and `24:00` is a valid end. */
export interface AvailabilityRule {
  weekday: number;
  startTime: string;
  endTime: string;
}

/** Added to the weekly hours of one date, unless that date is blocked. */
export interface ExtraHours extends Omit<AvailabilityRule, 'weekday'> {
  date: string;
}

export interface Hours {
  rules: AvailabilityRule[];
  extraHours: ExtraHours[];
  blockedDates: string[];
}

/** Half-open: it holds `start` and not `end`. */
export interface Interval {
  start: number;
  end: number;
}

export const MINUTES_IN_A_DAY = 24 * 60;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export const SLOT_LENGTHS = [30, 60, 90, 120] as const;
export type SlotLength = (typeof SLOT_LENGTHS)[number];
export const DEFAULT_SLOT_MINUTES: SlotLength = 60;

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function timeOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

export function comingExtraHours({ extraHours, blockedDates }: Hours, today: string): ExtraHours[] {
  return extraHours.filter(({ date }) => date >= today && !blockedDates.includes(date));
}

export function hasHours(hours: Hours, today: string): boolean {
  return hours.rules.length > 0 || comingExtraHours(hours, today).length > 0;
}

/** Whether there are hours, yet none long enough for this service. */
export function fitsNoWindow(durationMinutes: number, hours: Hours, today: string): boolean {
  const weekly = weeklyWindows(hours.rules);
  const windows = [...weekly, ...datedWindows(weekly, comingExtraHours(hours, today)).values()].flat();
  return windows.length > 0 && windows.every(({ start, end }) => end - start < durationMinutes);
}

/** Each weekday's working windows, in minutes of the day. */
export function weeklyWindows(rules: readonly AvailabilityRule[]): Interval[][] {
  return WEEKDAYS.map((weekday) =>
    mergeIntervals(rules.filter((rule) => rule.weekday === weekday).map(toInterval)),
  );
}

/** All the working windows of each date that has extra hours. */
export function datedWindows(
  weekly: Interval[][],
  extraHours: readonly ExtraHours[],
): Map<string, Interval[]> {
  const windows = new Map<string, Interval[]>();
  for (const extra of extraHours) {
    const others = windows.get(extra.date) ?? weekly[new Date(extra.date).getUTCDay()] ?? [];
    windows.set(extra.date, mergeIntervals([...others, toInterval(extra)]));
  }
  return windows;
}

function toInterval({ startTime, endTime }: AvailabilityRule | ExtraHours): Interval {
  return { start: minuteOfDay(startTime), end: minuteOfDay(endTime) };
}

/** Puts intervals in order, joining those that overlap or touch. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  let open: Interval | undefined;
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    if (open && start <= open.end) {
      open.end = Math.max(open.end, end);
    } else {
      open = { start, end };
      merged.push(open);
    }
  }
  return merged;
}
