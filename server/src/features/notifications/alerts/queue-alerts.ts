import { HOUR, MINUTE, shift } from '@tradesman/contract/rules/durations';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../../context';
import { inBatches } from '../../../jobs/in-batches';

export const SEND_ALERTS = 'send_alerts';
export const READ_RECEIPTS = 'read_receipts';

export interface AlertIds {
  ids: number[];
}

/** A stream can die unnoticed, so an open one only holds an alert back for this long. */
export const TIME_TO_ACKNOWLEDGE = MINUTE;

// The most that Expo takes in one request.
const ALERTS_PER_JOB = 100;
const BATCH_SIZE = 2000;
const ROUND = 5 * MINUTE;
// Expo forgets a receipt after 24 hours, and by then an alert is no longer news.
const MAX_ROUNDS = (23 * HOUR) / ROUND;

/**
 * An expression that queues `task` for the alerts whose `id`s are in `source`. Small jobs go before large ones.
 * The keys never repeat. Their mode is chosen because it alone adds a job without reading the others, which
 * would make SERIALIZABLE bookings of different tradespeople abort each other.
 */
export function queueAlerts(task: string, source: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select count(graphile_worker.add_job(
      ${task}, json_build_object('ids', ids), priority => cardinality(ids) / 10,
      job_key => gen_random_uuid()::text, job_key_mode => 'unsafe_dedupe'))
    from (
      select array_agg(id) as ids
      from (select id, (row_number() over () - 1) / ${ALERTS_PER_JOB} as job from ${source}) numbered
      group by job
    ) jobs)`;
}

/** Queues what was held back, what a long outage or a killed server left behind, and receipts that are ready. */
export function queueDueAlerts({ db }: Context, now: Date): Promise<void> {
  return inBatches(BATCH_SIZE, async () => {
    const { rows } = await sql<{ taken: number }>`
      with due as (
        select id, rounds from alerts where due_at <= ${now}
        order by due_at limit ${BATCH_SIZE} for update skip locked
      ), given_up as (
        delete from alerts where id = any(array(select id from due where rounds >= ${MAX_ROUNDS}))
      ), kept as (
        update alerts set rounds = rounds + 1, due_at = ${shift(now, ROUND)}
        where id = any(array(select id from due where rounds < ${MAX_ROUNDS}))
        returning id, ticket_id
      )
      select (select count(*) from due) as taken,
        ${queueAlerts(SEND_ALERTS, sql`kept where ticket_id is null`)} as sends,
        ${queueAlerts(READ_RECEIPTS, sql`kept where ticket_id is not null`)} as receipts`.execute(db);
    return rows[0]?.taken ?? 0;
  });
}
