import { expiresAt, isOverdue, isOwnJob, type BookingState, type Condition } from './booking-state';
import { ACTIVE_STATUSES, type BookingStatus, type JobEventKind, type OwnJobEvent } from './booking-status';
import {
  canDisputeBackTo,
  canDisputeReport,
  canMeet,
  canReportNoShow,
  canSayNobodyCame,
  canSayWorkWasDone,
  canUndoCompletion,
  canWithdrawReport,
  hasUndoLeft,
} from './disagreements';
import { DAY, shift } from './durations';
import type { Role } from './roles';

/**
 * The endpoint that asks for a transition: a new status, an accepted proposal, a job's early end, an undo, or one of the
 * three about no-shows.
 */
export type Ask = 'status' | 'accept' | 'finish' | 'undo' | 'report' | 'withdraw' | 'dispute';

export interface Transition {
  ask: Ask;
  actor: Role | 'system';
  from: readonly BookingStatus[];
  to: BookingStatus;
  event: Exclude<JobEventKind, OwnJobEvent>;
  /** The party whom a cancellation is put down to. */
  blames?: Role;
  when?: Condition;
  needsReason?: Condition;
}

const inTime: Condition = (booking, now) => now < expiresAt(booking);
const outOfTime: Condition = (booking, now) => !inTime(booking, now);
const owesReason: Condition = (booking, now) =>
  !booking.frozen && !isOwnJob(booking) && now > shift(new Date(booking.slotStart), -DAY);
const hasBegun: Condition = ({ slotStart }, now) => now >= new Date(slotStart);
const needsNoStart: Condition = (booking, now) =>
  isOwnJob(booking) ? hasBegun(booking, now) : isOverdue(booking, now);
const nobodyCame: Condition = (booking, now) => canSayNobodyCame(booking, now) && hasBegun(booking, now);
const nobodyCameYet: Condition = (booking, now) => canSayNobodyCame(booking, now) && !hasBegun(booking, now);
const canStillCome: Condition = (booking, now) => nobodyCameYet(booking, now) && canMeet(booking);
/** A block or a suspension would have cancelled this visit, had it not been started early. */
const wasSparedBySlip: Condition = (booking, now) => booking.frozen && !hasBegun(booking, now);
const canUndoStart: Condition = (booking, now) =>
  !wasSparedBySlip(booking, now) && hasUndoLeft(booking, 'start_undone');

const AGREED = ['confirmed', 'in_progress'] as const;
const WORKED = ['in_progress', 'completed'] as const;

/**
 * Every way that a booking's status changes. The server's checks and the app's buttons both read it.
 * Where two rows answer one request, the first applies, unless it needs a slot that has gone to someone else.
 */
// prettier-ignore
export const TRANSITIONS = {
  confirm:           { ask: 'status',   actor: 'tradesperson', from: ['requested'],   to: 'confirmed',   event: 'confirmed', when: inTime },
  acceptProposal:    { ask: 'accept',   actor: 'customer',     from: ['requested'],   to: 'confirmed',   event: 'proposal_accepted', when: inTime },
  decline:           { ask: 'status',   actor: 'tradesperson', from: ['requested'],   to: 'declined',    event: 'declined', when: inTime },
  withdraw:          { ask: 'status',   actor: 'customer',     from: ['requested'],   to: 'cancelled',   event: 'cancelled', blames: 'customer', when: inTime },
  expire:            { ask: 'status',   actor: 'system',       from: ['requested'],   to: 'expired',     event: 'expired', when: outOfTime },
  customerCancel:    { ask: 'status',   actor: 'customer',     from: ['confirmed'],   to: 'cancelled',   event: 'cancelled', blames: 'customer', needsReason: owesReason },
  proCancel:         { ask: 'status',   actor: 'tradesperson', from: ['confirmed'],   to: 'cancelled',   event: 'cancelled', blames: 'tradesperson', needsReason: owesReason },
  start:             { ask: 'status',   actor: 'tradesperson', from: ['confirmed'],   to: 'in_progress', event: 'started' },
  complete:          { ask: 'status',   actor: 'tradesperson', from: ['in_progress'], to: 'completed',   event: 'completed' },
  // Otherwise never tapping Complete would dodge a review.
  customerComplete:  { ask: 'status',   actor: 'customer',     from: AGREED,          to: 'completed',   event: 'completed', when: isOverdue },
  // The job was finished before this visit.
  notNeeded:         { ask: 'finish',   actor: 'tradesperson', from: ['confirmed'],   to: 'cancelled',   event: 'not_needed' },
  // The work was done, but nobody tapped Start.
  completeUnstarted: { ask: 'status',   actor: 'tradesperson', from: ['confirmed'],   to: 'completed',   event: 'completed', when: needsNoStart },
  // After a deletion, a block or a suspension.
  callOff:           { ask: 'status',   actor: 'system',       from: ACTIVE_STATUSES, to: 'cancelled',   event: 'called_off' },

  // Slips.
  undoStart:         { ask: 'undo',     actor: 'tradesperson', from: ['in_progress'], to: 'confirmed',   event: 'start_undone', when: canUndoStart },
  undoAndCancel:     { ask: 'undo',     actor: 'tradesperson', from: ['in_progress'], to: 'cancelled',   event: 'cancelled', blames: 'tradesperson', when: wasSparedBySlip },
  undoComplete:      { ask: 'undo',     actor: 'tradesperson', from: ['completed'],   to: 'in_progress', event: 'completion_undone', when: canUndoCompletion },

  // "Nobody came" contests a Start or a Complete. Otherwise a report is a plain no-show.
  nobodyCame:        { ask: 'report',   actor: 'customer',     from: WORKED,          to: 'cancelled',   event: 'nobody_came', blames: 'tradesperson', when: nobodyCame },
  confirmAgain:      { ask: 'report',   actor: 'customer',     from: WORKED,          to: 'confirmed',   event: 'nobody_came_yet', when: canStillCome },
  slotLost:          { ask: 'report',   actor: 'customer',     from: WORKED,          to: 'cancelled',   event: 'nobody_came_yet', blames: 'tradesperson', when: nobodyCameYet },
  proAbsent:         { ask: 'report',   actor: 'customer',     from: AGREED,          to: 'cancelled',   event: 'no_show', blames: 'tradesperson', when: canReportNoShow('customer') },
  customerAbsent:    { ask: 'report',   actor: 'tradesperson', from: AGREED,          to: 'cancelled',   event: 'no_show', blames: 'customer', when: canReportNoShow('tradesperson') },

  // "I was there", and "The work was done".
  didStart:          { ask: 'dispute',  actor: 'tradesperson', from: ['cancelled'],   to: 'in_progress', event: 'was_there', when: canDisputeBackTo('in_progress') },
  didComplete:       { ask: 'dispute',  actor: 'tradesperson', from: ['cancelled'],   to: 'completed',   event: 'was_there', when: canDisputeBackTo('completed') },
  proWasThere:       { ask: 'dispute',  actor: 'tradesperson', from: ['cancelled'],   to: 'cancelled',   event: 'was_there', when: canDisputeReport('tradesperson') },
  customerWasThere:  { ask: 'dispute',  actor: 'customer',     from: ['cancelled'],   to: 'cancelled',   event: 'was_there', when: canDisputeReport('customer') },
  workWasDone:       { ask: 'status',   actor: 'customer',     from: ['cancelled'],   to: 'completed',   event: 'work_was_done', when: canSayWorkWasDone },
} as const satisfies Record<string, Transition>;

/** Withdrawing a report leads back to whichever status it was made from. */
const withdrawals = (actor: Role, statuses: readonly BookingStatus[]): Transition[] =>
  statuses.map((to) => ({
    ask: 'withdraw',
    actor,
    from: ['cancelled'],
    to,
    event: 'no_show_withdrawn',
    when: canWithdrawReport(actor, to),
  }));

const ALL_TRANSITIONS: Transition[] = [
  ...Object.values(TRANSITIONS),
  ...withdrawals('customer', [...AGREED, 'completed']),
  ...withdrawals('tradesperson', AGREED),
];

/** What this role can ever do. */
export function transitionsOf(role: Role, ask: Ask = 'status'): Transition[] {
  return ALL_TRANSITIONS.filter((transition) => transition.actor === role && transition.ask === ask);
}

export function isOpen({ from, when }: Transition, booking: BookingState, now: Date): boolean {
  return from.includes(booking.status) && (when?.(booking, now) ?? true);
}

/** What this role can do to this booking now. */
export function openTransitions(booking: BookingState, role: Role, now: Date, ask?: Ask): Transition[] {
  return transitionsOf(role, ask).filter((transition) => isOpen(transition, booking, now));
}

export function takesReason(status: BookingStatus): boolean {
  return status === 'cancelled' || status === 'declined';
}

export function otherParty(role: Role): Role {
  return role === 'customer' ? 'tradesperson' : 'customer';
}
