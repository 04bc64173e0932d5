import { MINUTE, SECOND } from '@tradesman/contract/rules/durations';
import { runMinuteJob, type MinuteStep } from '@tradesman/server/background/minute-job';
import type { Server } from '@tradesman/server/server';
import { answerJobs, findLiveJobs, type LiveJob } from './answers/answer-jobs';
import { loadDemo } from './load-demo';

const PAUSE = 3 * SECOND;

/** Keeps the demo current and answering until the server closes. Call what it returns once the clock has moved. */
export function runDemo({ http, context }: Server): () => Promise<void> {
  let lastRun = Promise.resolve();
  const inTurn = (step: MinuteStep): Promise<void> =>
    (lastRun = lastRun.then(() => runMinuteJob(context, [step])));

  // A job is answered a round after it is found, so that its customer first sees it waiting.
  let found: LiveJob[] = [];
  const answerForDemo: MinuteStep = async ({ db }, now) => {
    const waiting = found;
    found = await findLiveJobs(db);
    await answerJobs(db, waiting, now);
  };
  const refreshDemo: MinuteStep = async ({ settings }, now) => {
    await loadDemo(settings.databaseUrl, now);
  };

  const timers = [
    setInterval(() => void inTurn(answerForDemo), PAUSE),
    setInterval(() => void inTurn(refreshDemo), MINUTE),
  ];
  http.addHook('preClose', async () => {
    timers.forEach(clearInterval);
    await lastRun;
  });
  return () => inTurn(refreshDemo);
}
