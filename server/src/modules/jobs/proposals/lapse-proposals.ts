import { ROLES } from '@tradesman/contract/rules/roles';
import { sql, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Db, Tables, Trx } from '../../../db/schema';
import { notify } from '../../notifications/notify';
import { notificationFor } from '../bookings/notify-party';
import { selectBookings } from '../bookings/read-bookings';
import { refusalOfTime } from './check-terms';
import { slotGoneNotification } from './proposal-notifications';
import { proposalsOnOffer } from './show-proposal';

/** The bookings in these diaries that have a proposal to move them. */
export function selectProposedMoves(
  db: Db,
  tradespersonIds: string[],
  now: Date,
): SelectQueryBuilder<Tables, 'bookings' | 'proposals', { bookingId: string }> {
  return db
    .selectFrom('bookings')
    .innerJoin('proposals', 'bookingId', 'bookings.id')
    .select('bookingId')
    .where('bookings.tradespersonId', '=', anyOf(tradespersonIds))
    .where((is) => is.and([is.ref('bookings.active'), is.not(is.ref('slotGone'))]))
    .where('proposals.status', '=', sql.lit('open'))
    .where('proposals.slotStart', '>', now);
}

/** After a change to these diaries, takes each proposal whose time is no longer free off offer, and tells both parties. */
export async function lapseProposals(trx: Trx, tradespersonIds: string[], now: Date): Promise<void> {
  const ids = (await selectProposedMoves(trx, tradespersonIds, now).execute()).map(
    ({ bookingId }) => bookingId,
  );
  if (ids.length === 0) return;

  for (const booking of await selectBookings(trx).where('bookings.id', '=', anyOf(ids)).execute()) {
    const proposal = proposalsOnOffer(booking, now).find(({ slotStart }) => slotStart);
    if (!proposal || !(await refusalOfTime(trx, booking, proposal, now))) continue;
    await trx.updateTable('proposals').set({ slotGone: true }).where('id', '=', proposal.id).execute();
    const news = slotGoneNotification(proposal);
    await notify(
      trx,
      ROLES.map((role) => notificationFor(booking, role, news)),
      now,
    );
  }
}
