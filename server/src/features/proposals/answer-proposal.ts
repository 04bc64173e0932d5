import type { Booking } from '@tradesman/contract/api/bookings';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import { MINUTE, shift } from '@tradesman/contract/rules/durations';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../db/schema';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { tellParty } from '../bookings/booking-notice';
import { changeOwnBooking } from '../bookings/change-own-booking';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { updateBooking } from '../bookings/update-booking';
import { NO_CLAIM } from '../no-shows/no-show-claims';
import { firstReminderAt } from '../notifications/reminder-times';
import { refreshListings } from '../search/refresh-listings';
import { checkTerms } from './check-terms';
import { proposalNews } from './proposal-news';

const NOT_OPEN: Translated = {
  en: 'This proposal has been answered or replaced.',
  fr: 'Cette proposition a déjà reçu une réponse ou a été remplacée.',
};

export function answerProposal(call: Call<typeof proposalsApi.answer>): Promise<Booking> {
  const { caller, params, body, now } = call;

  return changeOwnBooking(call, async (trx, booking) => {
    // Any refusal below takes this back.
    await trx
      .updateTable('proposals')
      .set({ status: body.status, updatedAt: now, bookingStatus: booking.status })
      .where('id', '=', params.proposalId)
      .where('bookingId', '=', booking.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    const proposal = booking.proposals.find(
      ({ id, status }) => id === params.proposalId && status === 'open',
    );
    if (!proposal) throw new ApiError('wrong_status', { message: NOT_OPEN });
    if (proposal.proposer === caller.role) throw new ApiError('forbidden');
    if (!booking.active) throw new ApiError('wrong_status');

    const answered =
      body.status === 'accepted'
        ? await accept(trx, booking, proposal, now)
        : await updateBooking(trx, booking.id, {}, now);
    await tellParty(trx, booking, proposal.proposer, proposalNews(body.status, proposal, booking), now);
    return showBooking(answered, caller.role, now);
  });
}

async function accept(
  trx: Trx,
  booking: StoredBooking,
  proposal: StoredProposal,
  now: Date,
): Promise<StoredBooking> {
  await checkTerms(trx, booking, proposal, now);
  const agreedPrice = proposal.price ?? booking.agreedPrice;
  if (!proposal.slotStart) return updateBooking(trx, booking.id, { agreedPrice }, now);

  const slotStart = new Date(proposal.slotStart);
  const move = {
    slotStart,
    slotEnd: shift(slotStart, booking.durationMinutes * MINUTE),
    slotAgreedAt: booking.slotAgreedAt && now,
    nextReminderAt: firstReminderAt({ status: booking.status, slotStart }, now),
    delayMinutes: 0,
    setOffAt: null,
  };
  // Agreeing on a new time settles any claim about the old one.
  const moved = await updateBooking(trx, booking.id, { agreedPrice, ...move, ...NO_CLAIM }, now);
  await refreshListings(trx, [booking.tradespersonId], now);
  return moved;
}
