import { randomUUID } from 'node:crypto';
import type { Proposal } from '@tradesman/contract/api/bookings';
import type { Answer } from '@tradesman/contract/api/endpoint';
import type { proposalsApi } from '@tradesman/contract/api/proposals';
import { isExact, tooManyDecimals } from '@tradesman/contract/rules/money';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError, invalidField } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import type { Call } from '../../../http/route';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { notifyParty } from '../bookings/notify-party';
import {
  readOwnBooking,
  selectBookings,
  type StoredBooking,
  type StoredProposal,
} from '../bookings/read-bookings';
import { replaceOpenQuotes } from '../quotes/write-quotes';
import { checkTerms } from './check-terms';
import { proposalNotification, topicOf } from './proposal-notifications';
import { proposalsOnOffer, showProposal } from './show-proposal';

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
    if (caller.role === 'tradesperson') start.setUTCSeconds(0, 0);
    const newStart = start.getTime() === booking.slotStart.getTime() ? null : start;
    if (!newStart && price === null) throw invalidField('slotStart', NOTHING_NEW);

    const proposal: StoredProposal = {
      id: call.newId,
      proposer: caller.role,
      slotStart: newStart && newStart.toISOString(),
      price,
      status: 'open',
      slotGone: false,
      updatedAt: now.toISOString(),
      bookingStatus: booking.status,
    };
    await checkTerms(trx, booking, proposal, now);

    const replaced = await replaceOpenTerms(trx, booking, proposal, now);
    if (price !== null) await replaceOtherPrices(trx, booking, price, now);
    await addProposal(trx, booking, proposal);
    const news = {
      ...proposalNotification('proposed', proposal, booking),
      supersedes: replaced.map(topicOf),
    };
    await notifyParty(trx, booking, otherParty(caller.role), news, now);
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

/** A job has one open price, whether it was quoted or proposed at another of its visits. */
async function replaceOtherPrices(
  trx: Trx,
  { id, jobId, series }: StoredBooking,
  price: number,
  now: Date,
): Promise<void> {
  await replaceOpenQuotes(trx, jobId, { price: true, visits: false }, now);
  if (!series) return;
  const others = await selectBookings(trx)
    .where('jobs.id', '=', jobId)
    .where('bookings.id', '!=', id)
    .execute();
  for (const other of others) await replaceOpenTerms(trx, other, { price, slotStart: null }, now);
}

/** A time replaces the open time, and a price the open price. Of a proposal that held both, the other half stays open. */
export async function replaceOpenTerms(
  trx: Trx,
  booking: StoredBooking,
  proposal: Pick<StoredProposal, 'slotStart' | 'price'>,
  now: Date,
): Promise<StoredProposal[]> {
  const newTerms = (['slotStart', 'price'] as const).filter((term) => proposal[term] !== null);
  const replaced = booking.proposals.filter(
    (old) => old.status === 'open' && newTerms.some((term) => old[term] !== null),
  );
  for (const old of replaced) {
    await trx
      .updateTable('proposals')
      .set({ status: 'replaced', updatedAt: now, bookingStatus: booking.status })
      .where('id', '=', old.id)
      .execute();

    // It takes a new id, so that whoever accepts the old one does not get half of what they saw.
    const rest = { ...old, id: randomUUID() };
    for (const term of newTerms) rest[term] = null;
    const hasTerms = rest.slotStart !== null || rest.price !== null;
    if (hasTerms && proposalsOnOffer(booking, now).includes(old)) await addProposal(trx, booking, rest);
  }
  return replaced;
}

async function addProposal(trx: Trx, booking: StoredBooking, proposal: StoredProposal): Promise<void> {
  const slotStart = proposal.slotStart ? new Date(proposal.slotStart) : null;
  await trx
    .insertInto('proposals')
    .values({ ...proposal, bookingId: booking.id, slotStart, updatedAt: new Date(proposal.updatedAt) })
    .execute();
}
