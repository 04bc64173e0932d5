import type { Reliability } from '@tradesman/contract/api/tradespeople';
import type { JobEventKind } from '@tradesman/contract/rules/booking-status';
import { pendingReport } from '@tradesman/contract/rules/disagreements';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { NotNull } from 'kysely';
import type { Db } from '../../db/schema';
import type { StoredBooking } from './bookings/read-bookings';

const SMALLEST_SAMPLE = 5;
// Recent conduct says more than old, and a bounded sample costs the same after ten years as after one.
const LARGEST_SAMPLE = 200;

export async function readReliability(db: Db, tradespersonId: string, now: Date): Promise<Reliability> {
  return {
    jobsKept: await readJobsKept(db, tradespersonId, now),
    timeToAnswer: await readTimeToAnswer(db, tradespersonId),
  };
}

interface Visit extends Pick<
  StoredBooking,
  'jobId' | 'clientId' | 'status' | 'slotStart' | 'slotEnd' | 'cancelCause' | 'cancelSide' | 'disputed'
> {
  /** Of its completion, or else of its last event. */
  kind: JobEventKind;
  at: Date;
}

/** Of the confirmed visits whose time has passed, apart from those that fell through on the customer's side. */
async function readJobsKept(db: Db, tradespersonId: string, now: Date): Promise<Reliability['jobsKept']> {
  const jobs = db
    .selectFrom('jobs')
    .select(['id', 'seq', 'clientId'])
    .where((is) => is.and({ tradespersonId, answer: 'confirmed' }))
    .orderBy('seq', 'desc');
  // With a plain join, a plan that was made for a few jobs would read every visit of thousands before it sorts them.
  const promised = await db
    .selectFrom(jobs.as('jobs'))
    .crossJoinLateral((job) =>
      job
        .selectFrom('bookings')
        .selectAll()
        .whereRef('jobId', '=', 'jobs.id')
        .orderBy('bookings.seq')
        .as('bookings'),
    )
    .crossJoinLateral((visit) =>
      visit
        .selectFrom('jobEvents')
        .select(['kind', 'at'])
        .whereRef('jobEvents.jobId', '=', 'jobs.id')
        .whereRef('bookingId', '=', 'bookings.id')
        .where((is) => is('kind', '=', 'completed').or('bookings.status', '!=', 'completed'))
        .orderBy('jobEvents.seq', 'desc')
        .limit(1)
        .as('outcome'),
    )
    .select(['jobId', 'clientId', 'status', 'slotStart', 'slotEnd', 'cancelCause', 'cancelSide', 'disputed'])
    .select(['kind', 'at'])
    .where('slotEnd', '<=', now)
    .where('cancelSide', 'is distinct from', 'customer')
    .orderBy('jobs.seq', 'desc')
    .limit(LARGEST_SAMPLE)
    .execute();

  const counted = promised.filter((visit) => hasClearOutcome(visit, now));
  const attended = new Set(counted.filter(({ status }) => status !== 'cancelled').map(countsAs));
  // Dropping one day of a job that went ahead breaks no promise, but not turning up for it does.
  const breaksPromise = (visit: Visit): boolean =>
    visit.cancelCause === 'no_show' || !attended.has(countsAs(visit));
  const sampleSize = new Set(counted.map(countsAs)).size;
  const broken = new Set(counted.filter(breaksPromise).map(countsAs)).size;
  return sampleSize < SMALLEST_SAMPLE ? null : { share: (sampleSize - broken) / sampleSize, sampleSize };
}

function hasClearOutcome(
  { status, kind, at, slotStart, slotEnd, cancelSide, disputed }: Visit,
  now: Date,
): boolean {
  if (status !== 'cancelled') return !disputed && !(status === 'completed' && at < slotStart);
  const statusHistory = [{ kind, status, at: at.toISOString(), by: null }];
  return cancelSide === 'tradesperson' && !pendingReport({ slotEnd, statusHistory }, now);
}

/** A job counts once however many visits it has, and so does all that one block cancelled. */
function countsAs({ cancelCause, clientId, at, jobId }: Visit): string {
  return cancelCause === 'block' ? `${clientId} ${at.getTime()}` : jobId;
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
