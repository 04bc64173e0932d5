import { Logger, run, type TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Context } from '../context';
import { createPool } from '../db/database';
import type { Db } from '../db/schema';

/** Work that is retried until it succeeds. Payloads hold ids only, so that the queue holds no personal data. */
export interface Task<Payload> {
  name: string;
  run: (context: Context, payload: Payload) => Promise<void>;
}

/** Inside a transaction, the task is queued only if that commits. */
export async function enqueue<Payload>(db: Db, task: Task<Payload>, payload: Payload): Promise<void> {
  await sql`select from graphile_worker.add_job(${task.name}, ${JSON.stringify(payload)}::json)`.execute(db);
}

/** Works through the queue until the returned function is called. */
export async function startWorker(context: Context, tasks: Task<never>[]): Promise<() => Promise<void>> {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = async (payload): Promise<void> => {
      try {
        await task.run(context, payload as never);
      } catch (err) {
        context.log.warn({ err, task: task.name }, 'task failed');
        // The queue stores the message, and a mail server's can quote an address.
        throw new Error('See the server log.');
      }
    };
  }
  if (tasks.length === 0) return async () => {};
  const pgPool = createPool({ connectionString: context.settings.databaseUrl, max: 3 });
  const runner = await run({
    pgPool,
    taskList,
    concurrency: 3,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => () => {}),
  });
  return async () => {
    await runner.stop();
    await pgPool.end();
  };
}
