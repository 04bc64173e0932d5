import { addDays, dateOf } from '@tradesman/contract/text/local-time';
import { useNow } from '../../../data/session';
import { onDeviceClock } from '../../../text/device-clock';

const DAYS_AHEAD = 2 * 365;

/** From today, for a month grid. */
export function usePlannableDates(): { min: string; max: string } {
  const today = dateOf(onDeviceClock(useNow()));
  return { min: today, max: addDays(today, DAYS_AHEAD) };
}
