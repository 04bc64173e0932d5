import type { JobEvent } from '@tradesman/contract/rules/booking-state';
import { ANSWERS, CONTESTS, type CancelCause } from '@tradesman/contract/rules/booking-status';
import { REPORTS } from '@tradesman/contract/rules/disagreements';
import { ROLES, type Role } from '@tradesman/contract/rules/roles';
import type { Transition } from '@tradesman/contract/rules/transitions';
import type { Trx } from '../../../db/schema';
import { dropSupersededAlerts, notify } from '../../notifications/notify';
import { insertEvents } from '../job-events';
import { keepProposedPrice } from '../quotes/proposed-prices';
import { recordAnswer } from '../record-answer';
import { notificationFor } from './notify-party';
import type { StoredBooking } from './read-bookings';
import { statusNotification } from './status-notifications';
import { updateBookings } from './write-bookings';

export interface Change {
  transition: Transition;
  by: string | null;
  reason?: string | null;
  /** For a booking that is called off: why, and because of which party. */
  cancellation?: { cause: CancelCause; side: Role };
  /** For the notification, where there is only one. */
  onceKey?: string;
}

/**
 * The only way that a status changes: its event and its notifications are written with it.
 * The bookings must have been read inside the same `changeDiary`. Of several of one job, the first tells of them all.
 */
export async function applyTransition(
  trx: Trx,
  bookings: StoredBooking[],
  change: Change,
  now: Date,
): Promise<StoredBooking[]> {
  if (bookings.length === 0) return [];
  const { transition, by, onceKey } = change;
  const event: JobEvent = { kind: transition.event, status: transition.to, at: now.toISOString(), by };
  await insertEvents(trx, bookings, [event]).execute();
  const answer = ANSWERS.find((each) => each === event.kind);
  if (answer)
    await recordAnswer(
      trx,
      bookings.map(({ jobId }) => jobId),
      answer,
      now,
    );
  if (transition.to === 'completed')
    for (const booking of bookings) await keepProposedPrice(trx, booking, now);

  const changed = await updateBookings(
    trx,
    bookings.map((booking) => ({ ...booking, statusHistory: [...booking.statusHistory, event] })),
    effectsOf(change, now),
    now,
  );
  const notifications = changed.flatMap((booking) => {
    const ofJob = changed.filter(({ jobId }) => jobId === booking.jobId);
    return ROLES.filter((role) => booking[role].id !== by).map((role) => ({
      ...notificationFor(
        booking,
        role,
        statusNotification(booking, transition.event, role, ofJob.length - 1),
      ),
      onceKey,
      speaksForJob: booking === ofJob[0],
    }));
  });
  await dropSupersededAlerts(
    trx,
    notifications.filter(({ speaksForJob }) => !speaksForJob),
  );
  await notify(
    trx,
    notifications.filter(({ speaksForJob }) => speaksForJob),
    now,
  );
  return changed;
}

function effectsOf({ transition, reason, cancellation }: Change, now: Date): Partial<StoredBooking> {
  const { to, event, blames } = transition;
  const isReport = REPORTS.includes(event);
  return {
    status: to,
    cancelReason: reason ?? null,
    cancelCause: cancellation?.cause ?? (blames ? (isReport ? 'no_show' : 'choice') : null),
    cancelSide: cancellation?.side ?? blames ?? null,
    ...((event === 'confirmed' || event === 'proposal_accepted') && { slotAgreedAt: now }),
    ...(isReport && { noShowSide: blames }),
    ...(event === 'no_show_withdrawn' && { noShowSide: null }),
    // A report is not yet a disagreement: it may be withdrawn, or left to stand.
    ...(!isReport && CONTESTS.some((contest) => contest === event) && { disputed: true }),
  };
}
