import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { LONGEST_LIST, NEVER } from './listed-starts';

// SQL for what a listing's stored starts prove, however long ago or ahead they were written. It only looks them
// up: the slot rules stay in the slot function. Arguments are SQL of ours too, never a caller's values.

const MINUTES_SURELY_COVERED = ((BOOKABLE_DAYS_AHEAD - 1) * DAY) / MINUTE;

/** A lower bound on the first free start at or after `minute`. */
export function startBound(minute: string): string {
  return `case when ${minute} < listed_from then ${minute} else coalesce(
    listed_from + starts[${countBefore(minute)} + 1],
    greatest(${minute}, coalesce(later_start, case
      when asked.first_minute < refresh_from then ${NEVER} else listed_from + ${MINUTES_SURELY_COVERED} end))) end`;
}

/** Whether there is surely a free start before `minute`, wherever in the service area the job is. */
export function surelyFreeBefore(minute: string): string {
  return `(
    asked.first_minute >= listed_from
    and bit_count(substring(substring(certain for ${countBefore(minute)}) from ${countBefore('asked.first_minute')} + 1)) > 0
    and tradesperson_id not in (select tradesperson_id from newly_booked))`;
}

// A binary search.
function countBefore(minute: string): string {
  return `width_bucket(greatest(-1, least(${minute} - 1 - listed_from, ${LONGEST_LIST}))::smallint, starts)`;
}
