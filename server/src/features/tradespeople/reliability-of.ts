import type { Reliability } from '@tradesman/contract/api/reliability';
import { sql, type RawBuilder } from 'kysely';

const SMALLEST_SAMPLE = sql.lit(5);
// Recent conduct tells more than old, and a bounded sample costs the same after ten years as after one.
const LARGEST_SAMPLE = sql.lit(200);

/** Which bookings count, and how, is decided by the generated columns `kept` and `minutes_to_answer`. */
export function reliabilityOf(tradespersonId: string, now: Date): RawBuilder<Reliability> {
  return sql`json_build_object(
    'jobsKept', (
      select json_build_object('share', avg(kept::int), 'sampleSize', count(*))
      from (
        select kept from bookings
        where tradesperson_id = ${tradespersonId} and slot_end <= ${now} and kept is not null
        order by slot_end desc limit ${LARGEST_SAMPLE}) promised
      having count(*) >= ${SMALLEST_SAMPLE}),
    'timeToAnswer', (
      select json_build_object(
        'medianMinutes', ceil(percentile_cont(0.5) within group (order by minutes_to_answer)), 'sampleSize', count(*))
      from (
        select minutes_to_answer from bookings
        where tradesperson_id = ${tradespersonId} and minutes_to_answer is not null
        order by seq desc limit ${LARGEST_SAMPLE}) answered
      having count(*) >= ${SMALLEST_SAMPLE}))`;
}
