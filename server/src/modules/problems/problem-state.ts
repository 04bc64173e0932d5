import type { Problem, ProblemChange } from '@tradesman/contract/api/problems';
import { closedAt } from '@tradesman/contract/rules/booking-status';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import { DAYS_OF_WARNING, DAYS_TO_TALK_FIRST } from '@tradesman/contract/rules/problems';
import type { Role } from '@tradesman/contract/rules/roles';
import { takesVisits } from '../jobs/job-state';
import type { LoadedJob } from '../jobs/load-jobs';
import { hasLostItsDates } from '../jobs/quotes/show-quote';
import type { StoredProblem } from './read-problems';

// Enough to mend a slip, and too little to pester with.
const REOPENABLE_FOR = 7 * DAY;
const MAX_REOPENINGS = 2;

export function returnVisitOf(problem: StoredProblem, job: LoadedJob, now: Date): Problem['returnVisit'] {
  if (!problem.unsettled || !problem.shared) return null;
  const offers = job.quotes.filter(({ status, lines }) => status === 'open' && lines.length === 0);
  if (offers.some((offer) => !hasLostItsDates(offer, job, now))) return 'offered';
  if (job.bookings.some(({ active, slotEnd }) => active && now < slotEnd)) return 'booked';
  if (hasVisitedSince(job, problem.createdAt)) return 'done';
  return takesVisits(job, now) ? 'possible' : null;
}

function hasVisitedSince({ bookings }: LoadedJob, since: Date): boolean {
  return bookings.some((booking) => {
    const completion = booking.status === 'completed' && closedAt(booking);
    return completion && completion > since;
  });
}

export function referableAt({ createdAt }: StoredProblem): Date {
  return shift(createdAt, DAYS_TO_TALK_FIRST * DAY);
}

/** A warning no longer counts once a return visit has put its day off, or may have put things right. */
export function isWarned({ steps, updatedAt, dueAt }: StoredProblem, job: LoadedJob): boolean {
  if (steps.at(-1)?.kind !== 'warned' || !dueAt) return false;
  return dueAt <= shift(updatedAt, DAYS_OF_WARNING * DAY) && !hasVisitedSince(job, updatedAt);
}

/** When it will go to the operators by itself, if nothing else happens. */
export function referralAt(problem: StoredProblem, job: LoadedJob, now: Date): Date | null {
  const returnVisit = returnVisitOf(problem, job, now);
  if (!problem.dueAt || returnVisit === 'offered' || returnVisit === 'booked') return null;
  return isWarned(problem, job) ? problem.dueAt : shift(problem.dueAt, DAYS_OF_WARNING * DAY);
}

export function changesOpenTo(
  role: Role,
  problem: StoredProblem,
  job: LoadedJob,
  now: Date,
): ProblemChange[] {
  if (job[role].suspended || job.customer.deleted) return [];
  const changes: ProblemChange[] = [];
  if (role === 'customer' && problem.unsettled) changes.push('settled');
  if (role === 'customer' && canReopen(problem, job, now)) changes.push('open');
  if (problem.status === 'open' && now >= referableAt(problem)) changes.push('referred');
  return changes;
}

function canReopen({ id, status, steps, updatedAt }: StoredProblem, job: LoadedJob, now: Date): boolean {
  return (
    status === 'settled' &&
    job.problems.at(-1)?.id === id &&
    now < shift(updatedAt, REOPENABLE_FOR) &&
    steps.filter(({ kind }) => kind === 'reopened').length < MAX_REOPENINGS
  );
}
