import { USUAL_KMH } from '@tradesman/contract/rules/added-driving';
import { travelMinutes, type Position } from '@tradesman/contract/rules/distance';
import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { LATEST_ARRIVAL, TIME_TO_ACCEPT } from '@tradesman/contract/rules/enquiries';
import { positionOf } from '@tradesman/contract/rules/job-position';
import type { Pace } from '@tradesman/contract/rules/working-day';
import type { Interval } from '@tradesman/contract/rules/working-hours';
import type { Visit } from './free-starts';

const STEP = 5 * MINUTE;
const USUAL_VISIT = HOUR;
const SHORTEST_VISIT = 30 * MINUTE;
const LATER_BY = [15 * MINUTE, 30 * MINUTE, 60 * MINUTE];
const CHOICES = 4;

export interface Round extends Pace {
  base: Position | undefined;
  /** Those that are under way or to come. */
  jobs: Visit[];
}

export interface Arrival extends Interval {
  travelMinutes: number;
  /** The job that the journey starts from, unless it starts from the base. */
  after: Visit | undefined;
}

/**
 * A few times to offer for an urgent call, soonest first. One allows for only half the journey, since we know neither
 * where the van is nor how empty the roads are.
 */
export function planArrivals(
  round: Round,
  door: Position | undefined,
  now: number,
): { choices: Arrival[]; suggested: Arrival | undefined } {
  const kmh = round.travelKmh ?? USUAL_KMH;

  function firstFrom(earliest: number, travelKmh: number): Arrival | undefined {
    for (let start = Math.ceil(earliest / STEP) * STEP; start <= now + LATEST_ARRIVAL; start += STEP) {
      const arrival = arriveAt(start, { ...round, travelKmh }, door, now);
      if (arrival) return arrival;
    }
    return undefined;
  }

  const suggested = firstFrom(now, kmh);
  if (!suggested) return { choices: [], suggested };
  const found = [
    firstFrom(now, 2 * kmh),
    suggested,
    ...LATER_BY.map((wait) => firstFrom(suggested.start + wait, kmh)),
  ];
  const byStart = new Map(found.flatMap((arrival) => (arrival ? [[arrival.start, arrival]] : [])));
  return { choices: [...byStart.values()].slice(0, CHOICES), suggested };
}

/** The visit is cut short where the next job needs that. */
function arriveAt(start: number, round: Round, door: Position | undefined, now: number): Arrival | undefined {
  const { jobs, base, bufferMinutes, travelKmh } = round;
  const minutesTo = (job?: Visit): number => travelMinutes((job && positionOf(job)) ?? base, door, travelKmh);
  const [after] = jobs.filter((job) => job.start < start).sort((a, b) => b.end - a.end);
  const leaves = Math.max(now + TIME_TO_ACCEPT, after ? after.end + bufferMinutes * MINUTE : now);
  if (leaves + minutesTo(after) * MINUTE > start) return undefined;

  const departures = jobs
    .filter((job) => job.start >= start)
    .map((job) => job.start - (bufferMinutes + minutesTo(job)) * MINUTE);
  const end = Math.min(start + USUAL_VISIT, ...departures);
  return end - start < SHORTEST_VISIT ? undefined : { start, end, after, travelMinutes: minutesTo(after) };
}
