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

/** The whole weeks that cover a month. Weekdays count from 0 for Sunday. */
export function weeksOf(month: string, firstWeekday: number): string[][] {
  const first = `${month}-01`;
  const weeks = [];
  let start = addDays(first, -((new Date(first).getUTCDay() - firstWeekday + 7) % 7));
  for (; monthOf(start) <= month; start = addDays(start, 7)) {
    const weekStart = start;
    weeks.push(Array.from({ length: 7 }, (_, day) => addDays(weekStart, day)));
  }
  return weeks;
}
