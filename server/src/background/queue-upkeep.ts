import { SECOND } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/schema';

// Like the queue itself, all of this keeps PostgreSQL's time.

export const HEARTBEAT_EVERY = 20 * SECOND;

export async function recordHeartbeat(db: Db, workerId: string): Promise<void> {
  await db
    .insertInto('workerHeartbeats')
    .values({ workerId, at: sql`now()` })
    .onConflict((conflict) => conflict.column('workerId').doUpdateSet({ at: sql`now()` }))
    .execute();
}

/** Frees the tasks of a worker that has gone silent, which the queue would leave locked for 4 hours. */
export async function freeAbandonedTasks({ db }: Context): Promise<void> {
  const longAgo = sql<Date>`now() - interval '2 minutes'`;
  await db.deleteFrom('workerHeartbeats').where('at', '<', longAgo).execute();
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < ${longAgo}
      except select worker_id from worker_heartbeats))`.execute(db);
}

/** The queue's pauses grow to 6 hours, and an alert should not wait that long once an outage is over. */
export async function hastenRetries({ db }: Context): Promise<void> {
  const latest = sql`now() + interval '5 minutes'`;
  await sql`
    select count(*) from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where attempts > 0 and run_at > ${latest} limit 10000),
      run_at => ${latest})`.execute(db);
}
