import type { TimedBooking } from './booking-state';
import { ACTIVE_STATUSES, type BookingStatus } from './booking-status';

/** Visits that are to come or have taken place. The others leave no mark in a diary. */
export const DIARY_STATUSES: readonly BookingStatus[] = [...ACTIVE_STATUSES, 'completed'];

/** For "day 2 of 3", given the date of each of a job's visits. */
export function dayOfJob(date: string, dates: string[]): { day: number; days: number } {
  const days = [...new Set(dates)];
  return { day: days.filter((other) => other <= date).length, days: days.length };
}

/** A visit that is over may have been done without Start. */
export function isStillToDo({ status, slotEnd }: TimedBooking, now: Date): boolean {
  return status === 'confirmed' && new Date(slotEnd) > now;
}
