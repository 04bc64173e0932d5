import { addedDriving, USUAL_KMH, type AddedDriving } from '@tradesman/contract/rules/added-driving';
import { MIN_NOTICE_MINUTES } from '@tradesman/contract/rules/booking-horizon';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { MINUTES_IN_A_DAY, weeklyWindows, type Interval } from '@tradesman/contract/rules/working-hours';
import { freeStarts, type JobToFit, type Visit } from './free-starts';
import type { OwnDiary } from './read-own-diary';

const TIMES_OFFERED = 3;
const DAYS_COMPARED = 5;
const STEP_MINUTES = 15;

// The benchmark's simulation measures what these two do.
/** Later jobs share the trip that opens a day. Counted in full, no day would be opened until the others were full. */
const SHARE_OF_A_FIRST_TRIP = 1 / 3;
const MINUTES_WORTH_A_DAYS_WAIT = 2;

const USUAL_HOURS = weeklyWindows(
  [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startTime: '09:00', endTime: '17:00' })),
);

export interface RankedTime extends Interval {
  soonest: boolean;
  driving: AddedDriving<Visit> | undefined;
}

/** The best time of each of the best days, then the soonest if it is not among them. */
export function rankTimes(ownDiary: OwnDiary, job: JobToFit): RankedTime[] {
  const days = freeTimesByDay(asItsKeeperPlans(ownDiary, job), job);
  const best = days
    .flatMap((times, wait) =>
      times
        .toSorted((a, b) => drivingCost(a) - drivingCost(b) || idleTime(a) - idleTime(b))
        .slice(0, 1)
        .map((time) => ({ time, cost: drivingCost(time) + wait * MINUTES_WORTH_A_DAYS_WAIT })),
    )
    .sort((a, b) => a.cost - b.cost)
    .slice(0, TIMES_OFFERED)
    .map(({ time }) => time);
  const soonest = days[0]?.[0];
  return !soonest || best.includes(soonest) ? best : [...best.slice(0, TIMES_OFFERED - 1), soonest];
}

/** The slot length and the notice are for customers. Time to travel is needed even by someone who has set none. */
function asItsKeeperPlans(diary: OwnDiary, { durationMinutes }: JobToFit): OwnDiary {
  const weekly = diary.hasHours ? diary.windows : USUAL_HOURS;
  const fits = weekly.flat().some(({ start, end }) => end - start >= durationMinutes);
  return {
    ...diary,
    windows: fits ? weekly : weekly.map((day) => workedThrough(day, durationMinutes)),
    slotMinutes: STEP_MINUTES,
    noticeMinutes: MIN_NOTICE_MINUTES,
    travelKmh: diary.travelKmh ?? USUAL_KMH,
  };
}

/** A job that fits no window runs through the day's breaks, and past its close if it must. */
function workedThrough(day: Interval[], durationMinutes: number): Interval[] {
  const close = day.at(-1)?.end ?? 0;
  return day.slice(0, 1).map(({ start }) => ({
    start,
    end: Math.min(Math.max(close, start + durationMinutes), MINUTES_IN_A_DAY),
  }));
}

/** Of the first few days that have room. */
function freeTimesByDay(diary: OwnDiary, job: JobToFit): RankedTime[][] {
  const { zone, base, travelKmh } = diary;
  const { position, durationMinutes } = job;
  const days: RankedTime[][] = [];
  let [first] = freeStarts(diary, job, { limit: 1 });
  const soonest = first;
  while (first !== undefined && days.length < DAYS_COMPARED) {
    const day = zone.dayOf(first);
    const jobsThatDay = diary.jobs.filter(({ start }) => zone.dayOf(start) === day);
    days.push(
      freeStarts(diary, job, { fromDay: day, toDay: day }).map((start) => ({
        start,
        end: start + durationMinutes * MINUTE,
        soonest: start === soonest,
        driving:
          base && position
            ? addedDriving({ start, ...position }, jobsThatDay, { base, travelKmh })
            : undefined,
      })),
    );
    [first] = freeStarts(diary, job, { fromDay: day + 1, limit: 1 });
  }
  return days;
}

function drivingCost({ driving }: RankedTime): number {
  if (!driving) return 0;
  return driving.previous || driving.next ? driving.minutes : driving.minutes * SHARE_OF_A_FIRST_TRIP;
}

function idleTime({ start, end, driving }: RankedTime): number {
  const { previous, next } = driving ?? {};
  if (previous) return start - previous.job.end;
  return next ? next.job.start - end : 0;
}
