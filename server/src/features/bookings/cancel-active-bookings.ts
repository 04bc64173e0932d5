import { TRANSITIONS } from '@tradesman/contract/rules/transitions';
import { sql } from 'kysely';
import type { Trx } from '../../db/schema';
import { lockDiaries } from '../availability/diary-lock';
import { applyTransition, BOOKINGS_PER_STATEMENT } from './apply-transition';

type Occasion =
  | { cause: 'deletion' | 'suspension'; userId: string; otherId?: never }
  /** `userId` blocked `otherId`. */
  | { cause: 'block'; userId: string; otherId: string };

/**
 * Cancels a user's bookings with notice. It takes the locks itself, so it comes first in its transaction.
 * A block or suspension spares the jobs that have begun: cancelling those would prevent their reviews.
 */
export async function cancelActiveBookings(
  trx: Trx,
  { cause, userId, otherId }: Occasion,
  now: Date,
): Promise<void> {
  const { role } = await trx
    .selectFrom('users')
    .select('role')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const [own, others] =
    role === 'customer'
      ? (['customerId', 'tradespersonId'] as const)
      : (['tradespersonId', 'customerId'] as const);

  // Every request holds the locks of both its parties, so none can slip in after this.
  await lockDiaries(trx, [userId]);
  let query = trx
    .selectFrom('bookings')
    .select(['id', 'tradespersonId'])
    .where(own, '=', userId)
    .where('active', '=', true);
  if (otherId) query = query.where(others, '=', otherId);
  // Asked again below, since a job may be started before its diary is locked.
  const unspared = sql<boolean>`(${cause === 'deletion'} or slot_start > ${now} and status <> 'in_progress')`;
  const bookings = await query.where(unspared).execute();
  await lockDiaries(
    trx,
    bookings.map((booking) => booking.tradespersonId),
  );

  const change = {
    transition: TRANSITIONS.callOff,
    by: cause === 'suspension' ? null : userId,
    cancellation: { cause, side: role },
  };
  const ids = bookings.map((booking) => booking.id);
  while (ids.length > 0) {
    const batch = ids.splice(0, BOOKINGS_PER_STATEMENT);
    await applyTransition(trx, sql`id = any(${batch}) and ${unspared}`, change, now);
  }
}
