import { isOwnJob, type BookingState } from './booking-state';
import { closedAt } from './booking-status';
import { DAY, shift } from './durations';

/** `referred` is with the operators, who uphold or dismiss it. It has `lapsed` if a deletion ended it first. */
export const PROBLEM_STATUSES = ['open', 'referred', 'settled', 'upheld', 'dismissed', 'lapsed'] as const;
export type ProblemStatus = (typeof PROBLEM_STATUSES)[number];

// prettier-ignore
export const PROBLEM_STEPS = [
  'raised', 'warned', 'reopened', 'referred', 'settled', 'upheld', 'dismissed', 'lapsed',
] as const;
export type ProblemStepKind = (typeof PROBLEM_STEPS)[number];

export const MAX_PROBLEMS_OF_A_JOB = 3;
export const DAYS_TO_TALK_FIRST = 3;
export const DAYS_TO_SETTLE = 14;
export const DAYS_OF_WARNING = 3;

// A whole year, also when it is a leap year.
const OPEN_AFTER_COMPLETION = 366 * DAY;

export function isUnsettledProblem(status: ProblemStatus | undefined): boolean {
  return status === 'open' || status === 'referred';
}

export function canRaiseProblemFrom(booking: BookingState, now: Date): boolean {
  const completion = booking.status === 'completed' && closedAt(booking);
  return !!completion && !isOwnJob(booking) && now < shift(completion, OPEN_AFTER_COMPLETION);
}
