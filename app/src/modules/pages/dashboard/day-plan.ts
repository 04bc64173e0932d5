import type { Booking } from '@tradesman/contract/api/bookings';
import { isEarlyToStart } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { nextStop } from '@tradesman/contract/rules/working-day';
import { dateOf, todayAt } from '@tradesman/contract/text/local-time';

// Every list of jobs here is in the order of their starts.

/** Today also takes a job that runs on from yesterday, and one that is about to begin after midnight. */
export function sectionOf(job: Booking, now: Date): 'earlier' | 'today' | 'later' {
  const [date, today] = [dateOf(job.localStart), todayAt(job.localStart, now)];
  if (date < today && new Date(job.slotEnd) <= now) return 'earlier';
  return date > today && isEarlyToStart(job, now) ? 'later' : 'today';
}

/** The job to go to next: one of today's, or else the first of another day. */
export function nextJobOf(jobs: Booking[], now: Date): Booking | undefined {
  const waiting = (section: string): Booking[] =>
    jobs.filter((job) => job.status === 'confirmed' && sectionOf(job, now) === section);
  return nextStop(waiting('today'), now) ?? waiting('later')[0];
}

/** The job in hand, and the next once that one should be over. */
function dueToLead(jobs: Booking[], now: Date): Booking[] {
  const next = nextJobOf(jobs, now);
  const inHand = jobs
    .filter((job) => job.status === 'in_progress' && sectionOf(job, now) !== 'earlier')
    .at(-1);
  const isUnderWay = inHand && sectionOf(inHand, now) === 'today' && now < new Date(inHand.slotEnd);
  return jobs.filter((job) => job === inHand || (job === next && !isUnderWay));
}

/**
 * The jobs at the head of the Dashboard, given those that are there already. Nothing moves under a thumb: a job that
 * was confirmed or started further down stays there, and a finished one keeps its place, with the next beneath it.
 */
export function leadingJobs(
  jobs: Booking[],
  onScreen: { leadIds: string[]; requestIds: string[] },
  now: Date,
): Booking[] {
  const shown = jobs.filter(({ id }) => onScreen.leadIds.includes(id));
  const finished = shown.filter(({ status }) => !isActive(status));
  const due = dueToLead(jobs, now).filter(({ id }) => !onScreen.requestIds.includes(id));
  const hasNewcomer = due.some(
    (job) => !shown.includes(job) && (job.status === 'confirmed' || finished.length === shown.length),
  );
  return hasNewcomer ? jobs.filter((job) => job === finished.at(-1) || due.includes(job)) : shown;
}
