import { addDays } from '@tradesman/contract/text/local-time';
import { useOwnToday } from '../../../data/diary';

const DAYS_AHEAD = 2 * 365;

/** From today, for a month grid. */
export function usePlannableDates(): { min: string; max: string } {
  const today = useOwnToday();
  return { min: today, max: addDays(today, DAYS_AHEAD) };
}
