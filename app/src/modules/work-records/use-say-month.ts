import { DAY } from '@tradesman/contract/rules/durations';
import { useNow } from '../../data/session';
import { useFormats } from '../../text/formats';

const HALF_A_YEAR = 182 * DAY;

/** "March", or "March 2028" where the year could be mistaken. */
export function useSayMonth(date: string): string {
  const month = useFormats().monthName(date);
  return Math.abs(Date.parse(date) - useNow().getTime()) < HALF_A_YEAR
    ? month
    : `${month} ${date.slice(0, 4)}`;
}
