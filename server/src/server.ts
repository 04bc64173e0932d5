import type { FastifyInstance } from 'fastify';
import { features } from './all-features';
import { everyMinute, runMinuteJob } from './background/minute-job';
import { startWorkers } from './background/worker';
import type { Context, Dependencies } from './context';
import { openDatabase } from './db/database';
import { createHttp } from './http/create-http';
import { Streams } from './live/streams';

export interface Server {
  /** Not yet listening. Closing it stops everything else too. */
  http: FastifyInstance;
  context: Context;
  runMinuteJob: () => Promise<void>;
  /** Runs the minute job from now until the server closes. */
  startMinuteTimer: () => void;
}

/** Builds the server over a migrated database. */
export async function createServer(dependencies: Dependencies): Promise<Server> {
  const { settings, log } = dependencies;
  const db = openDatabase(settings.databaseUrl, settings.poolSize);
  const streams = new Streams();
  const context: Context = {
    ...dependencies,
    db,
    streams,
    afterClientMerge: features.flatMap((feature) => feature.afterClientMerge ?? []),
    afterDiaryChange: features.flatMap((feature) => feature.afterDiaryChange ?? []),
    afterNewPassword: features.flatMap((feature) => feature.afterNewPassword ?? []),
    afterProblemStep: features.flatMap((feature) => feature.afterProblemStep ?? []),
    forgettingAClient: features.flatMap((feature) => feature.forgettingAClient ?? []),
  };

  const routes = features.flatMap((feature) => feature.routes);
  const tasks = features.flatMap((feature) => feature.tasks ?? []);
  const minuteSteps = features.flatMap((feature) => feature.everyMinute ?? []);

  const http = createHttp(context, routes);
  await streams.start(settings.databaseUrl, log);
  const stopWorkers = startWorkers(context, tasks);
  // One run at a time: a second would skip the rows that the first holds, and end before their work is done.
  let lastRun = Promise.resolve();
  const minuteJob = (): Promise<void> => (lastRun = lastRun.then(() => runMinuteJob(context, minuteSteps)));
  let stopMinuteTimer: (() => Promise<void>) | undefined;

  // Streams never finish by themselves, so they end before the wait for open requests.
  http.addHook('preClose', async () => streams.stop());
  http.addHook('onClose', async () => {
    await Promise.all([stopMinuteTimer?.(), stopWorkers()]);
    await db.destroy();
  });
  return {
    http,
    context,
    runMinuteJob: minuteJob,
    startMinuteTimer() {
      stopMinuteTimer = everyMinute(minuteJob);
    },
  };
}
