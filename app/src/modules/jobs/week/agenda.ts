import type { Slot } from '@tradesman/contract/api/availability';
import type { Booking } from '@tradesman/contract/api/bookings';
import type { DiaryDay, DiaryItem } from '@tradesman/contract/api/diary';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { travelMinutes } from '@tradesman/contract/rules/distance';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { positionOf } from '@tradesman/contract/rules/job-position';
import {
  mergeIntervals,
  minuteOfDay,
  MINUTES_IN_A_DAY,
  type Interval,
} from '@tradesman/contract/rules/working-hours';
import { dateOf } from '@tradesman/contract/text/local-time';

// Every interval here is in minutes of the day, as the clock at the door shows them.

const SHORTEST_GAP = 30;
const QUARTER_HOUR = 15;
const FULL_DAY_OFF = 8 * 60;

export interface Entry extends Interval {
  /** Without one, the entry is a free gap. */
  item?: DiaryItem;
  /** After a booking, the day's next one. */
  next?: Booking;
}

export interface Agenda extends DiaryDay {
  entries: Entry[];
  bookings: Booking[];
  /** How full the day is, from 0 to 1. */
  load: number;
}

export function agendaOf(day: DiaryDay, items: DiaryItem[], travelKmh: number | null, now: Date): Agenda {
  const filled = itemsOn(day.date, items);
  const visits = filled.flatMap(({ item, ...times }) =>
    item.kind === 'booking' ? { ...times, booking: item.booking } : [],
  );
  const bookings = visits.map(({ booking }) => booking);
  const taken = mergeIntervals(
    filled.filter(({ item }) => item.kind !== 'booking' || isActive(item.booking.status)),
  );

  function hasRoom({ start, end }: Interval): boolean {
    const [from, to] = [
      visits.find((visit) => visit.end === start),
      visits.find((visit) => visit.start === end),
    ];
    const travel =
      from && to ? travelMinutes(positionOf(from.booking), positionOf(to.booking), travelKmh) : 0;
    return end - start - travel >= SHORTEST_GAP;
  }

  const gaps = day.hours
    .flatMap((hours) => freeWithin(stillToCome(day.date, hours, now), taken))
    .filter(hasRoom);
  const withNext = filled.map((entry) => ({
    ...entry,
    next: entry.item.kind === 'booking' ? bookings[bookings.indexOf(entry.item.booking) + 1] : undefined,
  }));
  const workingMinutes = totalOf(day.hours.map((hours) => partOn(day.date, hours))) || FULL_DAY_OFF;
  return {
    ...day,
    entries: [...withNext, ...gaps].sort((a, b) => a.start - b.start),
    bookings,
    load: Math.min(1, totalOf(mergeIntervals(filled)) / workingMinutes),
  };
}

/** Each with the part of that day that it fills. */
export function itemsOn(date: string, items: DiaryItem[]): (Interval & { item: DiaryItem })[] {
  return items
    .map((item) => ({ item, ...partOn(date, item) }))
    .filter(({ start, end }) => start < MINUTES_IN_A_DAY && end > 0);
}

function partOn(date: string, { localStart, localEnd }: Slot): Interval {
  function minuteOf(localTime: string): number {
    if (dateOf(localTime) === date) return minuteOfDay(localTime.slice(11));
    return localTime < date ? 0 : MINUTES_IN_A_DAY;
  }
  return { start: minuteOf(localStart), end: minuteOf(localEnd) };
}

function stillToCome(date: string, hours: Slot, now: Date): Interval {
  const { start, end } = partOn(date, hours);
  const passed = minutesBetween(hours.start, now);
  return { start: passed > 0 ? Math.ceil((start + passed) / QUARTER_HOUR) * QUARTER_HOUR : start, end };
}

/** The stretches before, between and after what is taken. Some are empty. */
function freeWithin(hours: Interval, taken: Interval[]): Interval[] {
  return [hours.start, ...taken.map(({ end }) => end)].map((from, index) => ({
    start: Math.max(hours.start, from),
    end: Math.min(hours.end, taken[index]?.start ?? Infinity),
  }));
}

function totalOf(intervals: Interval[]): number {
  return intervals.reduce((sum, { start, end }) => sum + Math.max(0, end - start), 0);
}
