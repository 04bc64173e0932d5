/** A booking in one of these holds its slot, and is listed under Upcoming. */
export const ACTIVE_STATUSES = ['requested', 'confirmed', 'in_progress'] as const;
const CLOSED_STATUSES = ['completed', 'declined', 'cancelled', 'expired'] as const;
export const BOOKING_STATUSES = [...ACTIVE_STATUSES, ...CLOSED_STATUSES] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export function isActive(status: BookingStatus): boolean {
  return ACTIVE_STATUSES.some((active) => active === status);
}

/** When it was completed, declined, cancelled or expired. Null while it is active. */
export function closedAt({
  status,
  statusHistory,
}: {
  status: BookingStatus;
  statusHistory: { at: string }[];
}): Date | null {
  const last = statusHistory.at(-1);
  return last && !isActive(status) ? new Date(last.at) : null;
}

/** The events that end a customer's wait for an answer. */
export const ANSWERS = ['confirmed', 'declined', 'expired'] as const;
export type JobAnswer = (typeof ANSWERS)[number];

/** The events in which a party contests what the other has recorded. */
export const CONTESTS = ['was_there', 'nobody_came', 'nobody_came_yet', 'work_was_done'] as const;

const OWN_JOB_EVENTS = ['added', 'moved', 'edited'] as const;
export type OwnJobEvent = (typeof OWN_JOB_EVENTS)[number];

export const JOB_EVENT_KINDS = [
  'requested',
  ...ANSWERS,
  'confirmed_at_once',
  'proposal_accepted',
  'started',
  'completed',
  'cancelled',
  'called_off',
  'not_needed',
  'start_undone',
  'completion_undone',
  'no_show',
  'no_show_withdrawn',
  ...CONTESTS,
  ...OWN_JOB_EVENTS,
] as const;
export type JobEventKind = (typeof JOB_EVENT_KINDS)[number];

export type CancelCause = 'choice' | 'deletion' | 'block' | 'suspension' | 'no_show';
