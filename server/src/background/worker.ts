import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tradesman/contract/rules/durations';
import { Logger, run, type TaskList } from 'graphile-worker';
import type { Context } from '../context';
import { BACKGROUND_TIMEOUTS, createPool } from '../db/pool';
import type { Task } from './queue';
import { HEARTBEAT_EVERY, recordHeartbeat } from './queue-upkeep';

interface Lane {
  tasks: Task<never>[];
  concurrency: number;
}

/** Works through the queue until the returned function is called. That waits for the tasks under way. */
export function startWorkers(context: Context, tasks: Task<never>[]): () => Promise<unknown> {
  const stop = new AbortController();
  const inLane = (name?: Task<never>['lane']): Task<never>[] => tasks.filter(({ lane }) => lane === name);
  const lanes: Lane[] = [
    { tasks: inLane('urgent'), concurrency: 4 },
    { tasks: inLane(), concurrency: 4 },
    { tasks: inLane('slow'), concurrency: 10 },
  ];
  const stopped = Promise.all(lanes.map((lane) => keepWorking(context, lane, stop.signal)));
  return () => {
    stop.abort();
    return stopped;
  };
}

// graphile-worker reuses a stalled connection and ends itself after some failures, so each fault gets a new one.
async function keepWorking(context: Context, lane: Lane, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await workUntilFault(context, lane, signal).catch((err: unknown) => {
      if (!signal.aborted) context.log.warn({ err }, 'the queue’s worker lost the database');
    });
    await sleep(SECOND, undefined, { signal }).catch(() => {});
  }
}

async function workUntilFault(
  context: Context,
  { tasks, concurrency }: Lane,
  signal: AbortSignal,
): Promise<void> {
  const pgPool = createPool(context.settings.databaseUrl, 2, BACKGROUND_TIMEOUTS);
  const underWay = new Set<Promise<void>>();
  try {
    const runner = await run({
      pgPool,
      taskList: toTaskList(context, tasks, underWay),
      concurrency,
      noHandleSignals: true,
      parsedCronItems: [],
      logger: new Logger(() => () => {}),
      // Unbatched, a failure to record a task's outcome is an unhandled rejection, which ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const fault = once(runner.events, 'worker:getJob:error', { signal }).then(async ([{ error }]) => {
      // Its other workers meet the same fault, and would each print a trace if that came while stopping.
      await sleep(SECOND / 2);
      throw error;
    });
    await Promise.race([fault, once(runner.events, 'pool:gracefulShutdown')]).finally(async () => {
      const stopped = runner.stop().catch(() => {});
      await Promise.allSettled(underWay);
      // Stopping records those tasks' outcomes. After a fault, it may never finish.
      await Promise.race([stopped, sleep(5 * SECOND, undefined, { ref: false })]);
    });
  } finally {
    void pgPool.end();
  }
}

function toTaskList(context: Context, tasks: Task<never>[], underWay: Set<Promise<void>>): TaskList {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = async (payload, { job }): Promise<void> => {
      const work = task.run(context, payload as never);
      underWay.add(work);
      // It tells the other servers that this task is slow, not abandoned.
      const heartbeat = setInterval(
        () => void recordHeartbeat(context.db, String(job.locked_by)).catch(() => {}),
        HEARTBEAT_EVERY,
      );
      try {
        await work;
      } catch (err) {
        context.log.warn({ err, task: task.name }, 'task failed');
        // The queue stores the message, and a mail server's can quote an address.
        throw new Error('See the server log.');
      } finally {
        clearInterval(heartbeat);
        underWay.delete(work);
      }
    };
  }
  return taskList;
}
