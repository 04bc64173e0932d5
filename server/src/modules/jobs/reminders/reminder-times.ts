import { expiresAt, isOverdue, overdueAt, type TimedBooking } from '@tradesman/contract/rules/booking-state';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { HOUR, MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { StoredSeries } from '../../../db/stored-series';

export type ReminderKind = 'reminder_24h' | 'reminder_2h' | 'request_reminder';

export interface Reminder {
  kind: ReminderKind;
  at: Date;
}

interface Booking extends TimedBooking {
  slotStart: Date;
  series?: Pick<StoredSeries, 'followsOn'> | null;
}

const UNANSWERED_FOR = 3 * HOUR;

/** Names one reminder for one start. In minutes, to fit the 64 bytes that Apple allows a push's collapse id. */
export function reminderKey(kind: ReminderKind | 'overdue', bookingId: string, slotStart: Date): string {
  return `${kind}:${bookingId}:${Math.floor(slotStart.getTime() / MINUTE)}`;
}

/** What the customer of a confirmed booking is reminded of, soonest first. */
export function remindersBefore(slotStart: Date): Reminder[] {
  return [
    { kind: 'reminder_24h', at: shift(slotStart, -24 * HOUR) },
    { kind: 'reminder_2h', at: shift(slotStart, -2 * HOUR) },
  ];
}

/** Consecutive days share the first one's 24-hour reminder. Asked when it is due, as the day before may yet be dropped. */
export function isWanted(kind: ReminderKind, { series }: Booking): boolean {
  return !(kind === 'reminder_24h' && series?.followsOn);
}

/** A booking's `dueAt`, from when its status or start changes. Times already past are skipped. */
export function firstReminderAt(booking: Booking, now: Date): Date | null {
  if (!isActive(booking.status)) return null;
  if (booking.status !== 'requested')
    return remindersOfVisit(booking, now).find(({ at }) => at >= now)?.at ?? overdueAt(booking);
  const halfwayToStart = (booking.slotStart.getTime() - now.getTime()) / 2;
  return shift(now, Math.min(UNANSWERED_FOR, halfwayToStart));
}

/** Once `dueAt` has come: what to send, and its next value. After downtime, only the latest goes out. */
export function dueReminder(booking: Booking, now: Date): { kind?: ReminderKind | 'overdue'; nextAt?: Date } {
  if (!isActive(booking.status)) return {};
  if (booking.status === 'requested') return { kind: 'request_reminder', nextAt: expiresAt(booking) };
  if (isOverdue(booking, now)) return { kind: 'overdue' };
  const reminders = remindersOfVisit(booking, now);
  return {
    kind: reminders.findLast(({ at }) => at <= now)?.kind,
    nextAt: reminders.find(({ at }) => at > now)?.at ?? overdueAt(booking),
  };
}

function remindersOfVisit({ status, slotStart }: Booking, now: Date): Reminder[] {
  return status === 'confirmed' && now < slotStart ? remindersBefore(slotStart) : [];
}
