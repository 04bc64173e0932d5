import type { BookingState, TimedBooking } from './booking-state';
import { travelMinutes } from './distance';
import { DAY, MINUTE, minutesBetween } from './durations';
import { positionOf, type JobPlace } from './job-position';

export const MAX_DELAY_MINUTES = 720;
const DELAY_STEPS = [10, 15, 20, 30, 45, 60, 90, 120];

/** As the database or the API gives it. */
interface Stop extends JobPlace, Pick<TimedBooking, 'slotStart' | 'slotEnd'> {
  delayMinutes: number;
}

export interface Pace {
  bufferMinutes: number;
  travelKmh: number | null;
}

interface Delay<Job> {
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
 * This replaces the first job's earlier delay with all that it caused, but not a longer one reported for a later job.
 */
export function reviseDelays<Job extends Stop>(jobs: Job[], minutes: number, pace: Pace): Delay<Job>[] {
  const revised: Delay<Job>[] = [];
  let carried = minutes;
  let replaced = Infinity;
  for (const [index, job] of jobs.entries()) {
    const ownDelay = job.delayMinutes > replaced ? job.delayMinutes : 0;
    const delay = Math.max(carried, ownDelay);
    if (delay !== job.delayMinutes) revised.push({ job, minutes: delay });

    const slack = slackBetween(job, jobs[index + 1], pace);
    carried = delay - slack;
    replaced = job.delayMinutes - slack;
  }
  return revised;
}

/** Never negative: jobs booked before the buffer was raised pass a delay on, but do not add to it. */
function slackBetween(job: Stop, next: Stop | undefined, { bufferMinutes, travelKmh }: Pace): number {
  if (!next) return 0;
  const travel = travelMinutes(positionOf(job), positionOf(next), travelKmh);
  return Math.max(0, minutesBetween(job.slotEnd, next.slotStart) - bufferMinutes - travel);
}
