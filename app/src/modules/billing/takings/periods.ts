import { addMonths, lastDayOf, monthOf } from '../../../ui/month-days';

export const PERIODS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type Period = (typeof PERIODS)[number];

const SPANS: Record<Period, { months: number; back: number }> = {
  thisMonth: { months: 1, back: 0 },
  lastMonth: { months: 1, back: 1 },
  thisQuarter: { months: 3, back: 0 },
  lastQuarter: { months: 3, back: 1 },
  thisYear: { months: 12, back: 0 },
  lastYear: { months: 12, back: 1 },
};

/** Its first and last days. Quarters and years start in January. */
export function datesOf(period: Period, today: string): { from: string; to: string } {
  const { months, back } = SPANS[period];
  const monthsIntoIt = (Number(today.slice(5, 7)) - 1) % months;
  const first = addMonths(monthOf(today), -monthsIntoIt - back * months);
  return { from: `${first}-01`, to: lastDayOf(addMonths(first, months - 1)) };
}
