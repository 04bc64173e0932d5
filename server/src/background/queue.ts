import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/schema';

/**
 * Work that is retried until it succeeds. It may run twice only if its server dies or loses the database.
 * Payloads hold ids only, so that the queue holds no personal data.
 */
export interface Task<Payload> {
  name: string;
  /** Each lane has its own workers, so that pushes never wait behind mail, nor mail behind strangers' servers. */
  lane?: 'urgent' | 'slow';
  run: (context: Context, payload: Payload) => Promise<void>;
}

export interface QueueEntry {
  task: string;
  payload: unknown;
  delayMs?: number;
}

// With `hastenRetries`, these last about three days.
const MAX_ATTEMPTS = 1000;

/** Inside a transaction, the task is queued only if that commits. */
export function enqueue<Payload>(db: Db, task: Task<Payload>, payload: Payload): Promise<void> {
  return enqueueAll(db, [{ task: task.name, payload }]);
}

/**
 * A higher `priority` runs later. The keys never repeat: their mode is chosen because it alone adds a job without
 * reading the others, which would make SERIALIZABLE bookings of different tradespeople abort each other.
 */
export async function enqueueAll(db: Db, entries: QueueEntry[], priority = 0): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    select count(graphile_worker.add_job(
      task, payload, run_at => now() + "delayMs" * interval '1 ms',
      priority => ${priority}, max_attempts => ${MAX_ATTEMPTS},
      job_key => gen_random_uuid()::text, job_key_mode => 'unsafe_dedupe'))
    from json_to_recordset(${JSON.stringify(entries)})
      as entry (task text, payload json, "delayMs" bigint)`.execute(db);
}

export async function countQueuedTasks(db: Db): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from graphile_worker.jobs where attempts < max_attempts`.execute(db);
  return rows[0]?.count ?? 0;
}
