import type { Series } from '../api/series';
import type { TimedBooking } from './booking-state';
import { ACTIVE_STATUSES, type BookingStatus } from './booking-status';

/** Visits that are to come or have taken place. The others leave no mark in a diary. */
export const DIARY_STATUSES: readonly BookingStatus[] = [...ACTIVE_STATUSES, 'completed'];

/** How many of its job's other visits have yet to start. */
export function otherVisitsToCome({
  status,
  series,
}: {
  status: BookingStatus;
  series?: Series | null;
}): number {
  return series ? series.toCome - Number(isToCome(status)) : 0;
}

export function isToCome(status: BookingStatus): boolean {
  return status === 'requested' || status === 'confirmed';
}

/** A visit that is over may have been done without Start. */
export function isStillToDo({ status, slotEnd }: TimedBooking, now: Date): boolean {
  return status === 'confirmed' && new Date(slotEnd) > now;
}
