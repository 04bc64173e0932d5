import { DAYS_A_QUOTE_STANDS } from '@tradesman/contract/rules/quotes';
import type { Trx } from '../../../db/schema';
import { zoneNamed } from '../../../time/zone';
import type { StoredBooking, StoredProposal } from '../bookings/read-bookings';
import { proposalsOnOffer } from '../proposals/show-proposal';
import type { StoredQuote } from './read-quotes';
import { addQuote } from './write-quotes';

/** A price proposed alone is listed among the job's quotes. One proposed with a new time is answered on its booking. */
export function proposedPrices(booking: StoredBooking, now: Date): StoredQuote[] {
  const accepted = booking.proposals.filter(({ status }) => status === 'accepted');
  return [...accepted, ...proposalsOnOffer(booking, now)]
    .filter(({ slotStart }) => !slotStart)
    .flatMap((proposal) => priceAsQuote(proposal, booking) ?? []);
}

/** A quote of one line that replaces the agreed price. */
export function priceAsQuote(
  { id, price, status, bookingStatus, updatedAt }: StoredProposal,
  booking: StoredBooking,
): StoredQuote | undefined {
  if (price === null) return undefined;
  const zone = zoneNamed(booking.timezone);
  const standsFrom = zone.dayOf(Math.max(booking.slotEnd.getTime(), Date.parse(updatedAt)));
  return {
    id,
    status,
    jobId: booking.jobId,
    title: null,
    note: null,
    currency: booking.currency,
    pricesIncludeTax: true,
    lines: [{ description: booking.serviceName, quantity: 1, unitPrice: price, taxRate: 0 }],
    agreedTotal: price,
    visits: [],
    adds: false,
    lookOnly: false,
    overlaps: false,
    proposed: true,
    newDatesAsked: false,
    awaitsDates: false,
    streetShared: bookingStatus !== 'requested' && !booking.contactEnded,
    expiresAt: new Date(zone.startOf(standsFrom + DAYS_A_QUOTE_STANDS + 1)),
    createdAt: new Date(updatedAt),
    updatedAt: new Date(updatedAt),
  };
}

/** A proposal ends with its visit and a quote does not, so an unanswered price goes on as a quote with the same id. */
export async function keepProposedPrice(trx: Trx, booking: StoredBooking, now: Date): Promise<void> {
  const quote = proposedPrices(booking, now).find(({ status }) => status === 'open');
  if (!quote) return;
  await trx.updateTable('proposals').set({ status: 'replaced' }).where('id', '=', quote.id).execute();
  await addQuote(trx, booking, quote, now);
}
