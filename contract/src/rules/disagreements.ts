import { isOwnJob, isVisitReviewed, type BookingState, type Condition, type JobEvent } from './booking-state';
import { CONTESTS, type BookingStatus, type JobEventKind } from './booking-status';
import { DAY, HOUR, MINUTE, shift } from './durations';
import type { Role } from './roles';

// When a slip can be undone, and when what one party records can be contested by the other.

const TIME_TO_CONTEST = 48 * HOUR;
const TIME_TO_UNDO_COMPLETION = DAY;
// A withdrawn report can be made again, but not endlessly.
const MAX_REPORTS = 2;

export const REPORTS: JobEventKind[] = ['no_show', 'nobody_came'];
const CLAIMS_OF_WORK: JobEventKind[] = ['started', 'completed', 'completion_undone', 'work_was_done'];

export function actorOf({ by }: JobEvent, { tradesperson }: BookingState): Role | null {
  if (by === null) return null;
  return by === tradesperson.id ? 'tradesperson' : 'customer';
}

export function contestDeadline(
  record: Pick<JobEvent, 'at'>,
  { slotEnd }: Pick<BookingState, 'slotEnd'>,
): Date {
  return new Date(Math.max(Date.parse(record.at), new Date(slotEnd).getTime()) + TIME_TO_CONTEST);
}

/** The no-show report that cancelled the booking, for as long as it can be disputed. */
export function pendingReport(
  booking: Pick<BookingState, 'slotEnd' | 'statusHistory'>,
  now: Date,
): JobEvent | undefined {
  const last = booking.statusHistory.at(-1);
  return last && REPORTS.includes(last.kind) && now < contestDeadline(last, booking) ? last : undefined;
}

/** Until when this party can contest the booking's present status or, if it comes from their own report, withdraw that. */
export function deadlineToAnswer(booking: BookingState, party: Role): Date | undefined {
  const record = booking.status === 'cancelled' ? booking.statusHistory.at(-1) : lastClaimOfWork(booking);
  if (!record) return undefined;
  return actorOf(record, booking) === party ? withdrawalDeadline(record) : contestDeadline(record, booking);
}

/** Each undo alerts the customer, so after a block it must not be possible without end. */
export function hasUndoLeft(booking: BookingState, kind: 'start_undone' | 'completion_undone'): boolean {
  return !booking.frozen || countEvents(booking, 'tradesperson', [kind]) === 0;
}

export const canUndoCompletion: Condition = (booking, now) => {
  const last = booking.statusHistory.at(-1);
  if (last?.kind !== 'completed' || actorOf(last, booking) !== 'tradesperson') return false;
  return (
    bothRemain(booking) &&
    !isVisitReviewed(booking) &&
    !booking.visitInvoiced &&
    hasUndoLeft(booking, 'completion_undone') &&
    now < shift(new Date(last.at), TIME_TO_UNDO_COMPLETION)
  );
};

export function reportableFrom({ slotEnd, delayMinutes }: BookingState): Date {
  return shift(new Date(slotEnd), delayMinutes * MINUTE);
}

export const canReportNoShow =
  (reporter: Role): Condition =>
  (booking, now) =>
    !isOwnJob(booking) && hasReportLeft(booking, reporter) && now >= reportableFrom(booking);

/** Withdrawing a report gives the earlier status back. */
export const canWithdrawReport =
  (reporter: Role, backTo: BookingStatus): Condition =>
  (booking, now) => {
    const report = pendingReport(booking, now);
    if (!report || actorOf(report, booking) !== reporter) return false;
    return canGoBackTo(backTo, booking) && now < withdrawalDeadline(report);
  };

export const canDisputeReport =
  (absentee: Role): Condition =>
  (booking, now) =>
    canContest(pendingReport(booking, now), absentee, booking, now);

/** Disputing "Nobody came" gives back the Start or Complete that it contested. */
export const canDisputeBackTo =
  (status: BookingStatus): Condition =>
  (booking, now) =>
    pendingReport(booking, now)?.kind === 'nobody_came' &&
    canDisputeReport('tradesperson')(booking, now) &&
    canGoBackTo(status, booking);

export const canSayNobodyCame: Condition = (booking, now) =>
  hasReportLeft(booking, 'customer') && canContest(lastClaimOfWork(booking), 'customer', booking, now);

export const canSayWorkWasDone: Condition = (booking, now) => {
  const last = booking.statusHistory.at(-1);
  if (last?.kind !== 'cancelled' && last?.kind !== 'no_show') return false;
  return new Date(last.at) >= new Date(booking.slotStart) && canContest(last, 'customer', booking, now);
};

/** A party contests only the other's record, in time, and once for each booking. */
function canContest(record: JobEvent | undefined, party: Role, booking: BookingState, now: Date): boolean {
  if (!record || actorOf(record, booking) === party) return false;
  return now < contestDeadline(record, booking) && countEvents(booking, party, CONTESTS) === 0;
}

/** A dispute settles who was there for good, since the party who made it could not answer another report. */
function hasReportLeft(booking: BookingState, reporter: Role): boolean {
  const wasDisputed = booking.statusHistory.some(({ kind }) => kind === 'was_there');
  return !wasDisputed && countEvents(booking, reporter, REPORTS) < MAX_REPORTS;
}

function lastClaimOfWork({ statusHistory }: BookingState): JobEvent | undefined {
  return statusHistory.findLast(({ kind }) => CLAIMS_OF_WORK.includes(kind));
}

function withdrawalDeadline(report: JobEvent): Date {
  return shift(new Date(report.at), TIME_TO_CONTEST);
}

function countEvents(booking: BookingState, party: Role, kinds: readonly JobEventKind[]): number {
  return booking.statusHistory.filter(
    (event) => kinds.includes(event.kind) && actorOf(event, booking) === party,
  ).length;
}

function canGoBackTo(status: BookingStatus, booking: BookingState): boolean {
  return bothRemain(booking) && booking.statusHistory.at(-2)?.status === status;
}

function bothRemain({ customer, tradesperson }: Pick<BookingState, Role>): boolean {
  return !customer.deleted && !tradesperson.deleted;
}

/** Whether a visit that is still to come may go ahead. */
export function canMeet(booking: Pick<BookingState, Role | 'frozen'>): boolean {
  return bothRemain(booking) && !booking.frozen;
}
