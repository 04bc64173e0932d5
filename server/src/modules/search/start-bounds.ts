import type { SearchFilters } from '@tradesman/contract/api/search';
import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { sql, type RawBuilder } from 'kysely';
import { LONGEST_LIST, NEVER } from './listed-starts';

// SQL that looks up a listing's stored starts. It is right however old they are, and also after the clock has gone
// back. Each `minute` is SQL of ours, never a caller's value.

const MINUTES_SURELY_COVERED = ((BOOKABLE_DAYS_AHEAD - 1) * DAY) / MINUTE;

/** The first minute that this listing's tradesperson can be booked for. */
export const FIRST_MINUTE = '(asked.first_minute + extra_notice)';

/** No free slot starts between `minute` and this. Travel, a new booking or a longer service can make it later. */
export function earliestPossibleStart(minute: string): RawBuilder<number> {
  // When the listed starts have run out and there was no later one, only days that have become bookable since can be free.
  const beyondTheList = `coalesce(later_start, case
    when asked.first_minute < refresh_from then ${NEVER}
    else listed_from - extra_notice + ${MINUTES_SURELY_COVERED} end)`;
  return sql.raw(`case when ${minute} < listed_from then ${minute}
    else coalesce(listed_from + starts[${startsBefore(minute)} + 1], greatest(${minute}, ${beyondTheList})) end`);
}

/** Whether the service on show surely has a free start before `minute`, wherever in the service area the job is. */
export function surelyFreeBefore(minute: string, { q }: SearchFilters): RawBuilder<boolean> {
  const certain = q ? 'certain_for_any_service' : 'certain';
  return sql.raw(`(
    ${FIRST_MINUTE} >= listed_from
    and bit_count(substring(substring(${certain} for ${startsBefore(minute)}) from ${startsBefore(FIRST_MINUTE)} + 1)) > 0
    and tradesperson_id not in (select tradesperson_id from newly_booked))`);
}

/** How many of the listed starts come before `minute`. `width_bucket` is PostgreSQL's binary search. */
function startsBefore(minute: string): string {
  return `width_bucket(greatest(-1, least(${minute} - 1 - listed_from, ${LONGEST_LIST}))::smallint, starts)`;
}
