import { BOOKABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { travelMinutes, type Position } from '@tradesman/contract/rules/distance';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { positionOf, type JobPlace } from '@tradesman/contract/rules/job-position';
import { mergeIntervals, type Interval } from '@tradesman/contract/rules/working-hours';
import { dateOfDay, weekdayOf, type Zone } from '../../time/zone';

export type Visit = Interval & JobPlace;

/** All that decides when one tradesperson is free. */
export interface Diary {
  zone: Zone;
  slotMinutes: number;
  /** For each weekday, in minutes of the day. */
  windows: Interval[][];
  /** In their place, for each date that has extra hours. */
  datedWindows: ReadonlyMap<string, Interval[]>;
  blockedDays: ReadonlySet<number>;
  noticeMinutes: number;
  bufferMinutes: number;
  travelKmh: number | null;
  /** The active bookings. */
  jobs: Visit[];
  busyTimes: Interval[];
}

export interface JobToFit {
  now: number;
  durationMinutes: number;
  /** Without it, no travel time is allowed for. */
  position?: Position;
}

interface SlotRange {
  fromDay?: number;
  toDay?: number;
  limit?: number;
}

/** The one slot function: the calendar, search and booking all ask it. Gives the free starts, in order. */
export function freeStarts(diary: Diary, job: JobToFit, range: SlotRange = {}): number[] {
  const { fromDay = -Infinity, toDay = Infinity, limit = Infinity } = range;
  const today = diary.zone.dayOf(job.now);
  const lastDay = Math.min(toDay, today + BOOKABLE_DAYS_AHEAD);
  const step = diary.slotMinutes * MINUTE;
  const duration = job.durationMinutes * MINUTE;
  const taken = takenTimes(diary, job.position);

  const starts: number[] = [];
  const earliest = job.now + diary.noticeMinutes * MINUTE;
  let nextTaken = 0;
  for (let day = Math.max(fromDay, today); day <= lastDay; day++) {
    for (const window of windowsOn(diary, day)) {
      for (let start = window.start; start + duration <= window.end; start += step) {
        if (start < earliest) continue;
        while ((taken[nextTaken]?.end ?? Infinity) <= start) nextTaken++;
        if ((taken[nextTaken]?.start ?? Infinity) < start + duration) continue;
        if (starts.push(start) >= limit) return starts;
      }
    }
  }
  return starts;
}

/** Why a start cannot be booked, or nothing if it can. */
export function whyNotFree(
  diary: Diary,
  job: JobToFit,
  start: number,
): 'slot_taken' | 'slot_not_offered' | undefined {
  const day = diary.zone.dayOf(start);
  const isFreeIn = (tried: Diary): boolean =>
    freeStarts(tried, job, { fromDay: day, toDay: day }).includes(start);
  if (isFreeIn(diary)) return undefined;
  return isFreeIn({ ...diary, jobs: [], busyTimes: [] }) ? 'slot_taken' : 'slot_not_offered';
}

/** A day's working windows, as instants. */
export function windowsOn({ zone, windows, datedWindows, blockedDays }: Diary, day: number): Interval[] {
  const hours = blockedDays.has(day)
    ? []
    : (datedWindows.get(dateOfDay(day)) ?? windows[weekdayOf(day)] ?? []);
  const dayStart = zone.startOf(day);
  const midnight = zone.startOf(day + 1);
  if (midnight - dayStart === DAY) {
    return hours.map(({ start, end }) => ({
      start: dayStart + start * MINUTE,
      end: dayStart + end * MINUTE,
    }));
  }
  // The clocks change. A skipped hour can push a closing time past midnight, or bring two windows together.
  return mergeIntervals(
    hours.map(({ start, end }) => ({
      start: zone.instantOf(day, start),
      end: Math.min(zone.instantOf(day, end), midnight),
    })),
  );
}

/** The milliseconds needed between a job and one at `position`, to pack up and travel. */
export function gapBeside(diary: Diary, job: JobPlace, position: Position | undefined): number {
  return (diary.bufferMinutes + travelMinutes(positionOf(job), position, diary.travelKmh)) * MINUTE;
}

/** Busy time, and each job widened by its gap. */
function takenTimes(diary: Diary, position: Position | undefined): Interval[] {
  const withGaps = diary.jobs.map((job) => {
    const gap = gapBeside(diary, job, position);
    return { start: job.start - gap, end: job.end + gap };
  });
  return mergeIntervals([...withGaps, ...diary.busyTimes]);
}
