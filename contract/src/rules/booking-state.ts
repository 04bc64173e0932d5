import type { BookingStatus, JobEventKind } from './booking-status';
import { DAY, HOUR, MINUTE, shift } from './durations';

export const OVERDUE_AFTER = DAY;

// The rules read a booking as either the database or the API gives it.

export interface JobEvent {
  kind: JobEventKind;
  /** The booking's status after it. */
  status: BookingStatus;
  at: string;
  by: string | null;
}

export interface TimedBooking {
  status: BookingStatus;
  slotStart: Date | string;
  slotEnd: Date | string;
}

export interface BookingState extends TimedBooking {
  tradesperson: { id: string; deleted: boolean };
  customer: { id: string | null; deleted: boolean };
  statusHistory: JobEvent[];
  delayMinutes: number;
  frozen: boolean;
  reviewed: boolean;
  earlierReview?: EarlierReview | null;
  visitInvoiced?: boolean | null;
}

export type EarlierReview = 'replaceable' | 'hidden';

export type Condition = (booking: BookingState, now: Date) => boolean;

/** The tradesperson entered it themselves, so there is no other party to ask or to tell. */
export function isOwnJob({ customer }: { customer: { id: string | null } }): boolean {
  return customer.id === null;
}

/** Whether the job's review speaks of this visit, and not only of earlier ones. */
export function isVisitReviewed({ reviewed, earlierReview }: BookingState): boolean {
  return reviewed && !earlierReview;
}

/** A request that nobody has answered by then expires. */
export function expiresAt({ slotStart }: TimedBooking): Date {
  return new Date(slotStart);
}

/** A booking that is still open then asks both parties what happened. */
export function overdueAt({ slotEnd }: TimedBooking): Date {
  return shift(new Date(slotEnd), OVERDUE_AFTER);
}

export function isOverdue(booking: TimedBooking, now: Date): boolean {
  return (booking.status === 'confirmed' || booking.status === 'in_progress') && now >= overdueAt(booking);
}

/** Starting this long before the expected time is allowed, but is more likely a slip of the thumb. */
export function isEarlyToStart({ slotStart, delayMinutes }: BookingState, now: Date): boolean {
  return now < shift(new Date(slotStart), delayMinutes * MINUTE - HOUR);
}
