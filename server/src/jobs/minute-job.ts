import type { Context } from '../context';

/** Timed work. Every server runs every step, so each must claim its rows and work in bounded batches. */
export type MinuteStep = (context: Context, now: Date) => Promise<void>;

export async function runMinuteJob(context: Context, steps: MinuteStep[]): Promise<void> {
  for (const step of steps) {
    try {
      await step(context, context.clock.now());
    } catch (err) {
      // The next run picks its work up again, and the other steps need not wait for that.
      context.log.error({ err, step: step.name }, 'minute job step failed');
    }
  }
}
