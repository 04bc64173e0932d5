import type { Booking } from '@tradesman/contract/api/bookings';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import { confirmsRequest } from '@tradesman/contract/rules/proposals';
import { otherParty, TRANSITIONS } from '@tradesman/contract/rules/transitions';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError, notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { applyTransition } from '../bookings/apply-transition';
import { notifyParty } from '../bookings/notify-party';
import { readOwnBooking, type StoredBooking, type StoredProposal } from '../bookings/read-bookings';
import { showBooking } from '../bookings/show-booking';
import { ARRIVAL_UNTOLD, updateBooking } from '../bookings/write-bookings';
import { changeJob } from '../change-job';
import { jobIdOfBooking, type LoadedJob } from '../load-jobs';
import { acceptQuote } from '../quotes/accept-quote';
import { priceAsQuote } from '../quotes/proposed-prices';
import { recordAnswer } from '../record-answer';
import { checkTerms, movedTo } from './check-terms';
import { proposalNotification } from './proposal-notifications';
import { proposalsOnOffer, showProposal } from './show-proposal';

const NOT_OPEN: Translated = {
  en: 'This proposal has been answered, withdrawn or replaced.',
  fr: 'Cette proposition a déjà reçu une réponse, ou a été retirée ou remplacée.',
};

export async function answerProposal(call: Call<typeof proposalsApi.answer>): Promise<Booking> {
  const { db, caller, params, body, now } = call;
  const jobId = await jobIdOfBooking(db, params.id);

  return changeJob(call, { jobId, partyId: caller.id }, async (trx, job) => {
    const booking = job.bookings.find(({ id }) => id === params.id);
    if (!booking) throw notFound();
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
    const answerer = body.status === 'withdrawn' ? proposal.proposer : otherParty(proposal.proposer);
    if (caller.role !== answerer) throw new ApiError('forbidden');
    if (!booking.active) throw new ApiError('wrong_status');

    const isAccepted = body.status === 'accepted';
    const changed = await updateBooking(
      trx,
      booking,
      isAccepted ? await accept(trx, job, booking, proposal, now) : {},
      now,
    );
    if (isAccepted && confirmsRequest(showProposal(proposal, booking), booking)) {
      await confirmRequest(trx, changed, proposal, now);
    } else if (proposalsOnOffer(booking, now).includes(proposal)) {
      const news = proposalNotification(body.status, proposal, booking);
      await notifyParty(trx, booking, otherParty(caller.role), news, now);
    }
    return showBooking(await readOwnBooking(trx, booking.id, caller), caller.role, now);
  });
}

/** Agrees a price, and gives the changes that a new time makes to the booking. */
async function accept(
  trx: Trx,
  job: LoadedJob,
  booking: StoredBooking,
  proposal: StoredProposal,
  now: Date,
): Promise<Partial<StoredBooking>> {
  await checkTerms(trx, booking, proposal, now);
  const quote = priceAsQuote(proposal, booking);
  if (quote) await acceptQuote(trx, job, quote, now);
  if (!proposal.slotStart) return {};
  return {
    ...movedTo(booking, proposal.slotStart),
    ...ARRIVAL_UNTOLD,
    slotAgreedAt: booking.slotAgreedAt && now,
  };
}

async function confirmRequest(
  trx: Trx,
  booking: StoredBooking,
  proposal: StoredProposal,
  now: Date,
): Promise<void> {
  // The tradesperson answered when they proposed, however long the customer then took.
  await recordAnswer(trx, [booking.jobId], 'confirmed', new Date(proposal.updatedAt));
  await applyTransition(
    trx,
    [booking],
    { transition: TRANSITIONS.acceptProposal, by: booking.customer.id },
    now,
  );
}
