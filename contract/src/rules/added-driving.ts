import { travelMinutes, type Position } from './distance';
import { positionOf, type JobPlace } from './job-position';

/** A van in town, for someone who has not said how they travel. */
export const USUAL_KMH = 20;

export interface Stop extends JobPlace {
  start: number;
}

export interface Driver {
  base: Position;
  travelKmh: number | null;
}

export interface Neighbour<Job> {
  job: Job;
  minutesAway: number;
}

export interface AddedDriving<Job> {
  minutes: number;
  /** From the job before, or else from the base. */
  minutesToReach: number;
  /** With neither, the visit is the day's only trip. */
  previous?: Neighbour<Job>;
  next?: Neighbour<Job>;
}

/**
 * How much longer a visit makes a day's round, which leaves the base, calls at each job in turn and comes back.
 * Jobs without a position are passed over, as is the visit itself. Gives nothing for a visit without a position.
 */
export function addedDriving<Job extends Stop>(
  visit: Stop,
  jobsThatDay: readonly Job[],
  { base, travelKmh }: Driver,
): AddedDriving<Job> | undefined {
  if (!positionOf(visit)) return undefined;
  const round = jobsThatDay.filter(positionOf).sort((a, b) => a.start - b.start);
  const previous = round.filter(({ start }) => start < visit.start).at(-1);
  const next = round.find(({ start }) => start > visit.start);

  const drive = (from: JobPlace = base, to: JobPlace = base): number =>
    travelMinutes(positionOf(from), positionOf(to), travelKmh ?? USUAL_KMH);
  const [there, onward] = [drive(previous, visit), drive(visit, next)];
  return {
    minutes: there + onward - drive(previous, next),
    minutesToReach: there,
    previous: previous && { job: previous, minutesAway: there },
    next: next && { job: next, minutesAway: onward },
  };
}
