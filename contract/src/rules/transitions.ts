import type { BookingStatus, JobEventKind } from './booking-status';
import { DAY, HOUR } from './durations';
import type { Role } from './roles';

/** As the database or the API gives it. */
export interface TimedBooking {
  status: BookingStatus;
  slotStart: Date | string;
  slotEnd: Date | string;
}

export interface BookingState extends TimedBooking {
  frozen: boolean;
}

type Condition = (booking: TimedBooking, now: Date) => boolean;

export interface Transition {
  event: JobEventKind;
  from: readonly BookingStatus[];
  to: BookingStatus;
  actor: Role | 'system';
  told: readonly Role[];
  when?: Condition;
  needsReason?: Condition;
}

const since = (instant: Date | string, now: Date): number => now.getTime() - new Date(instant).getTime();

/** A request that nobody has answered by then expires. */
export const expiresAt = ({ slotStart }: Pick<TimedBooking, 'slotStart'>): Date => new Date(slotStart);

const inTime: Condition = (booking, now) => now < expiresAt(booking);
const outOfTime: Condition = (booking, now) => !inTime(booking, now);
const inLastDay: Condition = ({ slotStart }, now) => since(slotStart, now) > -DAY;
const dayAfterEnd: Condition = ({ slotEnd }, now) => since(slotEnd, now) >= DAY;

/** Every way that a booking's status changes. The server's checks and the app's buttons both read it. */
// prettier-ignore
export const TRANSITIONS = {
  confirm:          { event: 'confirmed', from: ['requested'], to: 'confirmed', actor: 'tradesperson', told: ['customer'], when: inTime },
  decline:          { event: 'declined', from: ['requested'], to: 'declined', actor: 'tradesperson', told: ['customer'], when: inTime },
  withdraw:         { event: 'cancelled', from: ['requested'], to: 'cancelled', actor: 'customer', told: ['tradesperson'], when: inTime },
  expire:           { event: 'expired', from: ['requested'], to: 'expired', actor: 'system', told: ['customer', 'tradesperson'], when: outOfTime },
  customerCancel:   { event: 'cancelled', from: ['confirmed'], to: 'cancelled', actor: 'customer', told: ['tradesperson'], needsReason: inLastDay },
  proCancel:        { event: 'cancelled', from: ['confirmed'], to: 'cancelled', actor: 'tradesperson', told: ['customer'], needsReason: inLastDay },
  start:            { event: 'started', from: ['confirmed'], to: 'in_progress', actor: 'tradesperson', told: ['customer'] },
  complete:         { event: 'completed', from: ['in_progress'], to: 'completed', actor: 'tradesperson', told: ['customer'] },
  // Otherwise never tapping Complete would dodge a review.
  customerComplete: { event: 'completed', from: ['confirmed', 'in_progress'], to: 'completed', actor: 'customer', told: ['tradesperson'], when: dayAfterEnd },
  // After a deletion, a block, a suspension or an undisputed no-show.
  callOff:          { event: 'called_off', from: ['requested', 'confirmed', 'in_progress'], to: 'cancelled', actor: 'system', told: ['customer', 'tradesperson'] },
} as const satisfies Record<string, Transition>;

/** What this role can ever do. */
export function transitionsOf(role: Role): Transition[] {
  return Object.values<Transition>(TRANSITIONS).filter(({ actor }) => actor === role);
}

export function isOpen({ from, when }: Transition, booking: TimedBooking, now: Date): boolean {
  return from.includes(booking.status) && (when?.(booking, now) ?? true);
}

/** What this role can do to this booking now. */
export function openTransitions(booking: TimedBooking, role: Role, now: Date): Transition[] {
  return transitionsOf(role).filter((transition) => isOpen(transition, booking, now));
}

export function takesReason(status: BookingStatus): boolean {
  return status === 'cancelled' || status === 'declined';
}

/** Starting this early is allowed, but is more likely a slip of the thumb. */
export function isEarlyToStart({ slotStart }: TimedBooking, now: Date): boolean {
  return since(slotStart, now) < -HOUR;
}

export function otherParty(role: Role): Role {
  return role === 'customer' ? 'tradesperson' : 'customer';
}
