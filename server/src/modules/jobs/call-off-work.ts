import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { otherParty, TRANSITIONS } from '@tradesman/contract/rules/transitions';
import type { AlsoChange } from '../../db/change-diary';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import type { Caller } from '../../http/access';
import { PARTY_COLUMN } from './read-jobs';
import { applyTransition } from './bookings/apply-transition';
import { BOOKINGS_PER_STATEMENT, selectBookings, type StoredBooking } from './bookings/read-bookings';
import { closeJob } from './end-job';
import { selectUnsettled } from './list-jobs';
import { loadJob } from './load-jobs';

type Occasion = { user: Pick<Caller, 'id' | 'role'> } & (
  | { cause: 'deletion' | 'suspension'; otherId?: never }
  /** `user` blocked `otherId`. */
  | { cause: 'block'; otherId: string }
);

/**
 * Ends a user's bookings, enquiries and quotes with notice. It takes more locks, so it comes first in a `changeDiary`
 * of that user. Whatever adds one holds the locks of both its parties, so nothing new can slip past it.
 */
export async function callOffWork(
  trx: Trx,
  alsoChange: AlsoChange,
  occasion: Occasion,
  now: Date,
): Promise<void> {
  await cancelActiveBookings(trx, alsoChange, occasion, now);

  const { user, otherId } = occasion;
  const tell = otherParty(user.role);
  const unsettled = await trx
    .selectFrom('jobs')
    .select('id')
    .where('id', 'in', selectUnsettled(trx, user, now))
    .where((is) => is.and({ [PARTY_COLUMN[tell]]: otherId }))
    // The other party may be closing the same jobs, under a lock of their own.
    .orderBy('seq')
    .execute();
  for (const { id } of unsettled)
    await closeJob(trx, await loadJob(trx, id, now), { status: 'closed', reason: null, tell }, now);
}

async function cancelActiveBookings(
  trx: Trx,
  alsoChange: AlsoChange,
  { cause, user, otherId }: Occasion,
  now: Date,
): Promise<void> {
  const parties = { [PARTY_COLUMN[user.role]]: user.id, [PARTY_COLUMN[otherParty(user.role)]]: otherId };
  const active = await trx
    .selectFrom('bookings')
    .select(['id', 'tradespersonId'])
    .where((is) => is.and({ ...parties, active: true }))
    .execute();
  await alsoChange(active.map((booking) => booking.tradespersonId));

  // A block or a suspension spares own jobs, and those that have begun: cancelling them would prevent their reviews.
  const isSpared = (booking: StoredBooking): boolean =>
    isOwnJob(booking) || booking.slotStart <= now || booking.status === 'in_progress';
  const isCancelled = (booking: StoredBooking): boolean =>
    booking.active && (cause === 'deletion' || !isSpared(booking));
  const change = {
    transition: TRANSITIONS.callOff,
    by: cause === 'suspension' ? null : user.id,
    cancellation: { cause, side: user.role },
  };
  while (active.length > 0) {
    const ids = active.splice(0, BOOKINGS_PER_STATEMENT).map(({ id }) => id);
    const batch = await selectBookings(trx)
      .where('bookings.id', '=', anyOf(ids))
      .orderBy('slotStart')
      .execute();
    await applyTransition(trx, batch.filter(isCancelled), change, now);
  }
}
