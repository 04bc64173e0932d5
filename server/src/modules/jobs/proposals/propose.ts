import { randomUUID } from 'node:crypto';
import type { Proposal } from '@tradesman/contract/api/bookings';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import { isExact, tooManyDecimals } from '@tradesman/contract/rules/money';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, invalidField } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { notifyParty } from '../bookings/notify-party';
import type { StoredProposal } from '../bookings/read-bookings';
import { checkTerms } from './check-terms';
import { proposalNotification } from './proposal-notifications';
import { showProposal } from './show-proposal';

const NOTHING_NEW: Translated = {
  en: 'Propose another time or a price.',
  fr: 'Proposez un autre créneau ou un prix.',
};

export function propose(call: Call<typeof proposalsApi.propose>): Promise<Proposal> {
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
      id: randomUUID(),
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
