import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/schema';

/**
 * Work that is retried until it succeeds, and may run twice if its server dies. A run must take under a minute.
 * Payloads hold ids only, so that the queue holds no personal data.
 */
export interface Task<Payload> {
  name: string;
  run: (context: Context, payload: Payload) => Promise<void>;
}

/** Inside a transaction, the task is queued only if that commits. */
export async function enqueue<Payload>(db: Db, task: Task<Payload>, payload: Payload): Promise<void> {
  await sql`select from graphile_worker.add_job(${task.name}, ${JSON.stringify(payload)}::json)`.execute(db);
}

export async function countQueuedTasks(db: Db): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from graphile_worker.jobs where attempts < max_attempts`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Frees the tasks of a server that died, which the queue would leave for 4 hours. It keeps PostgreSQL's time. */
export async function freeAbandonedTasks({ db }: Context): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '1 minute'))`.execute(db);
}
