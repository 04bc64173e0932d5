import type { Proposal } from '@tradesman/contract/api/bookings';
import type { Answer } from '@tradesman/contract/api/endpoint';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import { isExact, tooManyDecimals } from '@tradesman/contract/rules/money';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, invalidField } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import type { Call } from '../../../http/route';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { notifyParty } from '../bookings/notify-party';
import { readOwnBooking, type StoredProposal } from '../bookings/read-bookings';
import { checkTerms } from './check-terms';
import { proposalNotification } from './proposal-notifications';
import { showProposal } from './show-proposal';

const NOTHING_NEW: Translated = {
  en: 'Propose another time or a price.',
  fr: 'Proposez un autre créneau ou un prix.',
};

export const propose = createOnce(insertProposal, findProposal);

function insertProposal(call: Call<typeof proposalsApi.propose>): Promise<Proposal> {
  const { caller, body, now } = call;
  const { price = null } = body;

  return changeOwnBooking(call, call.params.id, async (trx, booking) => {
    if (price !== null && caller.role !== 'tradesperson') throw new ApiError('forbidden');
    if (price !== null && !isExact(price, booking.currency))
      throw invalidField('price', tooManyDecimals(booking.currency));
    const start = new Date(body.slotStart ?? booking.slotStart);
    const newStart = start.getTime() === booking.slotStart.getTime() ? null : start;
    if (!newStart && price === null) throw invalidField('slotStart', NOTHING_NEW);

    const proposal: StoredProposal = {
      id: call.newId,
      proposer: caller.role,
      slotStart: newStart && newStart.toISOString(),
      price,
      status: 'open',
      updatedAt: now.toISOString(),
      bookingStatus: booking.status,
    };
    await checkTerms(trx, booking, proposal, now);

    await trx
      .updateTable('proposals')
      .set({ status: 'replaced', updatedAt: now, bookingStatus: booking.status })
      .where('bookingId', '=', booking.id)
      .where('status', '=', 'open')
      .execute();
    await trx
      .insertInto('proposals')
      .values({ ...proposal, bookingId: booking.id, slotStart: newStart, updatedAt: now })
      .execute();
    await notifyParty(
      trx,
      booking,
      otherParty(caller.role),
      proposalNotification('proposed', proposal, booking),
      now,
    );
    return showProposal(proposal, booking);
  });
}

async function findProposal(
  call: Call<typeof proposalsApi.propose>,
): Promise<Answer<typeof proposalsApi.propose> | undefined> {
  const { db, caller, params, newId } = call;
  const made = await db.selectFrom('proposals').selectAll().where('id', '=', newId).executeTakeFirst();
  if (!made) return undefined;
  const times = { slotStart: made.slotStart?.toISOString() ?? null, updatedAt: made.updatedAt.toISOString() };
  const booking = await readOwnBooking(db, params.id, caller);
  return { ...showProposal({ ...made, ...times, status: 'open' }, booking), status: made.status };
}
