import { useNow } from '../../../data/session';
import { dateOf, addDays, onDeviceClock } from '../../../text/local-time';

const DAYS_AHEAD = 2 * 365;

/** From today, for a month grid. */
export function usePlannableDates(): { min: string; max: string } {
  const today = dateOf(onDeviceClock(useNow()));
  return { min: today, max: addDays(today, DAYS_AHEAD) };
}
