import type { Reliability } from '@tradesman/contract/api/tradespeople';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { NotNull } from 'kysely';
import type { Db } from '../../db/schema';

const SMALLEST_SAMPLE = 5;
// Recent conduct says more than old, and a bounded sample costs the same after ten years as after one.
const LARGEST_SAMPLE = 200;

export async function readReliability(db: Db, tradespersonId: string, now: Date): Promise<Reliability> {
  return {
    jobsKept: await readJobsKept(db, tradespersonId, now),
    timeToAnswer: await readTimeToAnswer(db, tradespersonId),
  };
}

/** Of the confirmed jobs whose time has passed, unless the customer dropped them or a no-show is disputed. */
async function readJobsKept(db: Db, tradespersonId: string, now: Date): Promise<Reliability['jobsKept']> {
  const promised = await db
    .selectFrom('jobs')
    .innerJoin('bookings', 'jobId', 'jobs.id')
    .select('status')
    .where('jobs.tradespersonId', '=', tradespersonId)
    .where('answer', '=', 'confirmed')
    .where('slotEnd', '<=', now)
    .where('cancelSide', 'is distinct from', 'customer')
    .where((is) => is('noShowSide', 'is', null).or('noShowDeadline', 'is not', null))
    .orderBy('jobs.seq', 'desc')
    .limit(LARGEST_SAMPLE)
    .execute();
  if (promised.length < SMALLEST_SAMPLE) return null;
  const kept = promised.filter(({ status }) => status !== 'cancelled');
  return { share: kept.length / promised.length, sampleSize: promised.length };
}

/** A request left to expire counts for as long as it waited, so ignoring requests does not improve the figure. */
async function readTimeToAnswer(db: Db, tradespersonId: string): Promise<Reliability['timeToAnswer']> {
  const answered = await db
    .selectFrom('jobs')
    .select(['createdAt', 'answeredAt'])
    .where('tradespersonId', '=', tradespersonId)
    .where('answeredAt', 'is not', null)
    .$narrowType<{ answeredAt: NotNull }>()
    .orderBy('seq', 'desc')
    .limit(LARGEST_SAMPLE)
    .execute();
  if (answered.length < SMALLEST_SAMPLE) return null;
  const waits = answered.map(({ createdAt, answeredAt }) =>
    Math.max(0, answeredAt.getTime() - createdAt.getTime()),
  );
  return { medianMinutes: Math.ceil(median(waits) / MINUTE), sampleSize: waits.length };
}

function median(values: number[]): number {
  const middle = (values.length - 1) / 2;
  const [lower = 0, upper = lower] = values
    .toSorted((a, b) => a - b)
    .slice(Math.floor(middle), Math.ceil(middle) + 1);
  return (lower + upper) / 2;
}
