import type { ClashCause } from '@tradesman/contract/api/availability';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { mergeIntervals } from '@tradesman/contract/rules/working-hours';
import { gapBeside, windowsOn, type Diary, type Visit } from './free-starts';

const QUARTER_HOUR = 15 * MINUTE;

/**
 * What a tradesperson should know before agreeing to a visit, which may lie at any minute and across midnight.
 * A job that it overlaps is taken for the visit itself, since active bookings never overlap. For a booking's new time,
 * read the diary without that booking.
 */
export function causeOfClash(diary: Diary, visit: Visit): ClashCause | undefined {
  const { start, end } = visit;
  const firstDay = diary.zone.dayOf(start);
  const days = Array.from({ length: diary.zone.dayOf(end - 1) - firstDay + 1 }, (_, nth) => firstDay + nth);
  if (days.some((day) => diary.blockedDays.has(day))) return 'blocked_date';
  if (diary.busyTimes.some((busy) => busy.start < end && start < busy.end)) return 'busy_time';
  if (diary.jobs.some((job) => isTooClose(diary, job, visit))) return 'unreachable';
  const windows = mergeIntervals(days.flatMap((day) => windowsOn(diary, day)));
  return windows.some((window) => window.start <= start && end <= window.end) ? undefined : 'outside_hours';
}

/** For a visit that follows another job too closely: the first quarter-hour that can be reached, if it fits then. */
export function firstReachable(diary: Diary, visit: Visit): number | undefined {
  const arrivals = diary.jobs
    .filter((job) => job.end <= visit.start)
    .map((job) => job.end + gapBeside(diary, job, positionOf(visit)));
  const start = Math.ceil(Math.max(visit.start, ...arrivals) / QUARTER_HOUR) * QUARTER_HOUR;
  const later = { ...visit, start, end: start + visit.end - visit.start };
  if (diary.jobs.some((job) => job.start < later.end && start < job.end)) return undefined;
  return causeOfClash(diary, later) ? undefined : start;
}

function isTooClose(diary: Diary, job: Visit, visit: Visit): boolean {
  const between = Math.max(job.start - visit.end, visit.start - job.end);
  // A day is enough for any journey, which spares measuring one to every job in the diary.
  return between >= 0 && between < DAY && between < gapBeside(diary, job, positionOf(visit));
}
