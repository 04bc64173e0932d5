import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '@tradesman/server/db/schema';
import { sql } from 'kysely';

type Server = { db: Db };

async function tasksWhere({ db }: Server, condition) {
  const { rows } = await sql<any>`
    select id, task_identifier, run_at from graphile_worker.jobs where ${condition}`.execute(db);
  return rows;
}

/** Waits until no task is running or ready to. */
export async function queueRunsDry(server: Server) {
  while ((await tasksWhere(server, sql`run_at <= now()`)).length > 0) await sleep(20);
}

export const failedTasks = (server: Server) => tasksWhere(server, sql`last_error is not null`);

/** Drops the tasks that wait, and lets those under way finish. */
export async function emptyQueue(server: Server) {
  while ((await tasksWhere(server, sql`true`)).length > 0) {
    await sql`select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs`.execute(
      server.db,
    );
    await sleep(10);
  }
}

/** The queue keeps PostgreSQL's time, not the server's clock. This brings each waiting task forward. */
export async function passQueueTime({ db }: Server, milliseconds: number) {
  await sql`
    select graphile_worker.reschedule_jobs(array[id], run_at - ${milliseconds} * interval '1 ms')
    from graphile_worker.jobs`.execute(db);
  // Spares the workers' two seconds between polls.
  await sql`notify "jobs:insert"`.execute(db);
}
