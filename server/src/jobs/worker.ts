import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tradesman/contract/rules/durations';
import { Logger, run, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { createPool } from '../db/database';
import type { Task } from './queue';

/** Works through the queue until the returned function is called. */
export function startWorker(context: Context, tasks: Task<never>[]): () => Promise<void> {
  const taskList = toTaskList(context, tasks);
  const stop = new AbortController();
  const stopped = (async (): Promise<void> => {
    while (!stop.signal.aborted) {
      await workUntilFault(context.settings.databaseUrl, taskList, stop.signal).catch((err: unknown) => {
        if (!stop.signal.aborted) context.log.warn({ err }, 'the queue’s worker lost the database');
      });
      await sleep(SECOND, undefined, { signal: stop.signal }).catch(() => {});
    }
  })();
  return () => {
    stop.abort();
    return stopped;
  };
}

// graphile-worker reuses a stalled connection and ends itself after some failures, so each fault gets a new one.
async function workUntilFault(
  connectionString: string,
  taskList: TaskList,
  signal: AbortSignal,
): Promise<void> {
  const pgPool = createPool({
    connectionString,
    max: 2,
    connectionTimeoutMillis: 5 * SECOND,
    query_timeout: 5 * SECOND,
  });
  try {
    const runner = await run({
      pgPool,
      taskList,
      concurrency: 4,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new Logger(() => () => {}),
      // Unbatched, a failure to record a task's outcome is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const fault = once(runner.events, 'worker:getJob:error', { signal }).then(([{ error }]) =>
      Promise.reject(error),
    );
    // After a fault, stopping may never finish. A task that this cuts short is freed and run again.
    await Promise.race([fault, once(runner.events, 'pool:gracefulShutdown')]).finally(() =>
      Promise.race([runner.stop().catch(() => {}), sleep(5 * SECOND, undefined, { ref: false })]),
    );
  } finally {
    void pgPool.end();
  }
}

function toTaskList(context: Context, tasks: Task<never>[]): TaskList {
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
  return taskList;
}
