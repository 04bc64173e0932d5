import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { Context } from '../context';
import { DatabaseUnavailable } from '../db/unavailable';

/** Timed work. Every server runs every step, so each must claim its rows and work in bounded batches. */
export type MinuteStep = (context: Context, now: Date) => Promise<void>;

export async function runMinuteJob(context: Context, steps: MinuteStep[]): Promise<void> {
  for (const step of steps) {
    try {
      await step(context, context.clock.now());
    } catch (err) {
      // The next run picks its work up again, and the other steps need not wait for that.
      const level = err instanceof DatabaseUnavailable ? 'warn' : 'error';
      context.log[level]({ err, step: step.name }, 'minute job step failed');
    }
  }
}

/** Runs the job now and at the top of each minute, never twice at once, until the returned function is called. */
export function everyMinute(job: () => Promise<void>): () => Promise<void> {
  const stop = new AbortController();
  const stopped = (async (): Promise<void> => {
    while (!stop.signal.aborted) {
      await job();
      await sleep(MINUTE - (Date.now() % MINUTE), undefined, { signal: stop.signal }).catch(() => {});
    }
  })();
  return () => {
    stop.abort();
    return stopped;
  };
}
