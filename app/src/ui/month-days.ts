import { addDays } from '@tradesman/contract/text/local-time';

// Calendar dates are 'YYYY-MM-DD' and months 'YYYY-MM'. They belong to no zone, so the sums are done in UTC.

export function monthOf(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function lastDayOf(month: string): string {
  return addDays(`${addMonths(month, 1)}-01`, -1);
}

/** Weekdays count from 0 for Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

export function startOfWeek(date: string, firstWeekday: number): string {
  return addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

/** The whole weeks that cover a month. */
export function weeksOf(month: string, firstWeekday: number): string[][] {
  const weeks = [];
  let start = startOfWeek(`${month}-01`, firstWeekday);
  for (; monthOf(start) <= month; start = addDays(start, 7)) {
    const weekStart = start;
    weeks.push(Array.from({ length: 7 }, (_, day) => addDays(weekStart, day)));
  }
  return weeks;
}
