import { MIN_NOTICE_MINUTES } from '@tradesman/contract/rules/booking-horizon';
import type { Position } from '@tradesman/contract/rules/distance';
import { MINUTE } from '@tradesman/contract/rules/durations';
import type { Insertable } from 'kysely';
import type { Listings } from '../../db/tables';
import { freeStarts, type Diary } from '../diary/free-starts';

// A listing stores the next free starts of the shortest service, so that a search seldom has to read a diary. A longer
// service can only start at some of the same times. Times are whole minutes since 1970.

/** Stands for "no free slot", and sorts last. */
export const NEVER = 2 ** 30;

const MOST_STARTS = 160;
// A smallint of minutes: nearly 23 days.
export const LONGEST_LIST = 32_767;
// Blurring moves each end of a journey by less than 800 m.
const BLUR_KM = 1.6;

/** At the minimum notice. Each listing adds its own `extraNotice`. */
export function firstBookableMinute(now: Date): number {
  return Math.ceil(now.getTime() / MINUTE) + MIN_NOTICE_MINUTES;
}

interface Offer extends Position {
  serviceRadiusKm: number;
  shortestMinutes: number;
  longestMinutes: number;
}

export function listStarts(
  diary: Diary | null,
  offer: Offer,
  now: Date,
): Pick<
  Insertable<Listings>,
  'extraNotice' | 'listedFrom' | 'starts' | 'certain' | 'certainForAnyService' | 'laterStart' | 'refreshFrom'
> {
  if (!diary) {
    return {
      listedFrom: 0,
      starts: [],
      certain: '',
      certainForAnyService: '',
      laterStart: null,
      refreshFrom: NEVER,
    };
  }
  const extraNotice = diary.noticeMinutes - MIN_NOTICE_MINUTES;
  const listedFrom = firstBookableMinute(now) + extraNotice;
  const job = { now: now.getTime(), durationMinutes: offer.shortestMinutes };
  const free = freeStarts(diary, job, { limit: MOST_STARTS + 1 });
  const listed = free.slice(0, MOST_STARTS).filter((start) => start / MINUTE - listedFrom <= LONGEST_LIST);
  const later = free[listed.length];
  const markCertain = (durationMinutes: number): string => {
    const farJob = { ...job, durationMinutes, position: offer };
    const certain = new Set(freeStarts(withLongestJourneys(diary, offer), farJob, { limit: MOST_STARTS }));
    return listed.map((start) => Number(certain.has(start))).join('');
  };
  // With no later start, the next may come with the day that becomes bookable at midnight.
  const midnight = diary.zone.instantOf(diary.zone.dayOf(job.now) + 1, 0);
  const middle = listed[listed.length >> 1];
  const halfUsed = middle ? middle - extraNotice * MINUTE : job.now + (LONGEST_LIST / 2) * MINUTE;
  return {
    extraNotice,
    listedFrom,
    starts: listed.map((start) => start / MINUTE - listedFrom),
    certain: markCertain(offer.shortestMinutes),
    certainForAnyService: markCertain(offer.longestMinutes),
    laterStart: later === undefined ? null : later / MINUTE,
    refreshFrom: firstBookableMinute(new Date(later === undefined ? midnight : halfUsed)),
  };
}

/** No journey from a job to anywhere in the service area is longer than one to the base and on to the area's edge. */
function withLongestJourneys(diary: Diary, { serviceRadiusKm }: Offer): Diary {
  const toEdge = diary.travelKmh ? Math.ceil(((serviceRadiusKm + BLUR_KM) / diary.travelKmh) * 60) : 0;
  return { ...diary, bufferMinutes: diary.bufferMinutes + toEdge };
}
