import type { BookingState, TimedBooking } from './booking-state';
import { travelMinutes } from './distance';
import { DAY, MINUTE, minutesBetween } from './durations';
import { positionOf, type JobPlace } from './job-position';

export const MAX_DELAY_MINUTES = 720;
const DELAY_STEPS = [10, 15, 20, 30, 45, 60, 90, 120];

/** As the database or the API gives it. */
interface Stop extends JobPlace, Pick<TimedBooking, 'slotStart' | 'slotEnd'> {
  delayMinutes: number;
  reportedDelayMinutes: number;
}

export interface Pace {
  bufferMinutes: number;
  travelKmh: number | null;
}

export interface Delay<Job> {
  job: Job;
  minutes: number;
}

/** Whether the customer is looking out for the tradesperson, and so wants to know when they will arrive. */
export function isAwaited(job: BookingState, now: Date): boolean {
  const isNear = Math.abs(minutesBetween(now, job.slotStart)) * MINUTE < DAY;
  return job.status === 'confirmed' && !job.frozen && isNear;
}

/** Nobody can arrive in the past. */
export function leastDelay({ slotStart }: Pick<Stop, 'slotStart'>, now: Date): number {
  return Math.max(0, Math.floor(minutesBetween(slotStart, now)));
}

/** The job most likely meant by "I'm running late": one that should be over was probably done without Start. */
export function nextStop<Job extends Stop>(awaited: Job[], now: Date): Job | undefined {
  return awaited.find((job) => minutesBetween(job.slotEnd, now) < job.delayMinutes) ?? awaited.at(-1);
}

/** The delays to pick from: counted from the start, or from now once that has passed. 0 takes a delay back. */
export function delayChoices(job: Stop, now: Date): number[] {
  const least = Math.ceil(leastDelay(job, now) / 5) * 5;
  return [...(least === 0 ? [0] : []), ...DELAY_STEPS.map((step) => least + step)].filter(
    (minutes) => minutes !== job.delayMinutes && minutes <= MAX_DELAY_MINUTES,
  );
}

/**
 * The jobs whose expected time changes when the first of `jobs` is reached `minutes` late.
 * This replaces the first job's earlier delay with all that it caused, but never one reported for a later job.
 */
export function reviseDelays<Job extends Stop>(jobs: Job[], minutes: number, pace: Pace): Delay<Job>[] {
  const revised: Delay<Job>[] = [];
  let carried = minutes;
  for (const [index, job] of jobs.entries()) {
    const delay = index === 0 ? minutes : Math.max(carried, job.reportedDelayMinutes);
    if (delay !== job.delayMinutes) revised.push({ job, minutes: delay });
    carried = delay - slackBetween(job, jobs[index + 1], pace);
  }
  return revised;
}

/** The later jobs of the day that will be reached sooner than their customers were told, given when this one started. */
export function correctionsAfterStart<Job extends Stop & BookingState>(
  started: Job,
  day: Job[],
  pace: Pace,
  now: Date,
): Delay<Job>[] {
  const start = started.statusHistory.filter(({ kind }) => kind === 'started').at(-1);
  const later = day.filter((job) => minutesBetween(started.slotStart, job.slotStart) > 0);
  if (!start || later.some(({ status }) => status === 'in_progress')) return [];

  // A job that is still going after its end is at least that late.
  const lateness = Math.max(
    leastDelay(started, new Date(start.at)),
    Math.ceil(minutesBetween(started.slotEnd, now)),
  );
  const jobs = [started, ...later.filter((job) => isAwaited(job, now))];
  return reviseDelays(jobs, lateness, pace).filter(
    ({ job, minutes }) => job !== started && minutes < job.delayMinutes,
  );
}

/** Never negative: jobs booked before the buffer was raised pass a delay on, but do not add to it. */
function slackBetween(job: Stop, next: Stop | undefined, { bufferMinutes, travelKmh }: Pace): number {
  if (!next) return 0;
  const travel = travelMinutes(positionOf(job), positionOf(next), travelKmh);
  return Math.max(0, minutesBetween(job.slotEnd, next.slotStart) - bufferMinutes - travel);
}
