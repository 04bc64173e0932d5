import { ANSWERS, type CancelCause } from '@tradesman/contract/rules/booking-status';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Transition } from '@tradesman/contract/rules/transitions';
import { anyOf } from '../../../db/expressions';
import type { Trx } from '../../../db/schema';
import { notify } from '../../notifications/notify';
import { recordEvent, type JobEvent } from '../job-events';
import { notificationFor } from './notify-party';
import type { StoredBooking } from './read-bookings';
import { statusNotification } from './status-notifications';
import { updateBookings } from './write-bookings';

export interface Change {
  transition: Transition;
  by: string | null;
  reason?: string | null;
  cancellation?: { cause: CancelCause; side: Role };
}

/**
 * The only way that a status changes: its event and its notifications are written with it.
 * The bookings must have been read inside the same `changeDiary`.
 */
export async function applyTransition(
  trx: Trx,
  bookings: StoredBooking[],
  { transition, by, reason, cancellation }: Change,
  now: Date,
): Promise<StoredBooking[]> {
  if (bookings.length === 0) return [];
  const event: JobEvent = { kind: transition.event, status: transition.to, at: now.toISOString(), by };
  await recordEvent(trx, bookings, event);
  await recordAnswer(trx, bookings, event);

  const changed = await updateBookings(
    trx,
    bookings.map((booking) => ({ ...booking, statusHistory: [...booking.statusHistory, event] })),
    {
      status: event.status,
      cancelReason: reason ?? null,
      cancelCause: cancellation?.cause ?? null,
      cancelSide: cancellation?.side ?? null,
      ...(event.kind === 'confirmed' && { slotAgreedAt: now }),
    },
    now,
  );
  const notifications = changed.flatMap((booking) =>
    transition.told
      .filter((role) => booking[role].id !== by)
      .map((role) => notificationFor(booking, role, statusNotification(booking))),
  );
  await notify(trx, notifications, now);
  return changed;
}

/** The time to answer and the operators' charts count each job's first answer. */
async function recordAnswer(trx: Trx, bookings: StoredBooking[], { kind, at }: JobEvent): Promise<void> {
  const answer = ANSWERS.find((each) => each === kind);
  if (!answer) return;
  await trx
    .updateTable('jobs')
    .set({ answer, answeredAt: new Date(at) })
    .where('id', '=', anyOf(bookings.map(({ jobId }) => jobId)))
    .where('answer', 'is', null)
    .execute();
}
