import type { Booking } from '@tradesman/contract/api/bookings';
import { isEarlyToStart, isOverdue, isVisitReviewed } from '@tradesman/contract/rules/booking-state';
import { actorOf, pendingReport } from '@tradesman/contract/rules/disagreements';
import type { Role } from '@tradesman/contract/rules/roles';
import { openTransitions, type Transition } from '@tradesman/contract/rules/transitions';

const ASKS = ['dispute', 'status', 'report', 'withdraw', 'undo'] as const;

export type OfferedEvent = Exclude<
  Transition['event'],
  'requested' | 'expired' | 'called_off' | 'not_needed' | 'confirmed_at_once' | 'proposal_accepted'
>;

/** A row of the transition table that has a button. */
export interface Offer extends Transition {
  ask: (typeof ASKS)[number];
  actor: Role;
  event: OfferedEvent;
}

export function offersFor(booking: Booking, role: Role, now: Date): Offer[] {
  return ASKS.flatMap((ask) => {
    const open = openTransitions(booking, role, now, ask) as Offer[];
    // Only a new status says which row is meant. For the rest, the server takes the first.
    return ask === 'status' ? open : open.slice(0, 1);
  });
}

/** What a booking that has gone wrong puts to the user. */
export interface Prompt {
  about: 'reportedByThem' | 'reportedByYou' | 'cancelledLate' | 'overdue' | 'notStarted' | 'early';
  answers: OfferedEvent[];
}

/** An ordinary booking has none. */
export function promptFor(booking: Booking, role: Role, now: Date): Prompt | undefined {
  const answers = offersFor(booking, role, now).map(({ event }) => event);
  const report = pendingReport(booking, now);
  if (report && actorOf(report, booking) === role) return { about: 'reportedByYou', answers };
  if (answers.includes('was_there')) return { about: 'reportedByThem', answers };
  if (answers.includes('work_was_done')) return { about: 'cancelledLate', answers };
  if (isOverdue(booking, now)) return { about: 'overdue', answers: WHAT_HAPPENED };
  if (answers.includes('no_show') && booking.status === 'confirmed')
    return { about: 'notStarted', answers: ['no_show'] };
  if (answers.includes('nobody_came_yet') && isEarlyToStart(booking, now) && !isVisitReviewed(booking))
    return { about: 'early', answers: ['nobody_came_yet'] };
  return undefined;
}

/** At most three of these are open at once. */
export const WHAT_HAPPENED: OfferedEvent[] = [
  'completed',
  'no_show',
  'nobody_came',
  'cancelled',
  'start_undone',
];
