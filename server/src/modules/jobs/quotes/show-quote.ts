import type { Quote } from '@tradesman/contract/api/jobs';
import { amountOf, totalsOf } from '@tradesman/contract/rules/totals';
import { dateOfDay, zoneNamed } from '../../../time/zone';
import { toSlot } from '../../diary/to-slot';
import { hasPassed, slotOf } from '../bookings/chosen-times';
import type { StoredBooking } from '../bookings/read-bookings';
import type { LoadedJob } from '../load-jobs';
import { proposalsOnOffer } from '../proposals/show-proposal';
import type { StoredQuote } from './read-quotes';

export function showQuotes(job: LoadedJob, now: Date): Quote[] {
  return [...job.bookings.flatMap((booking) => proposedPrices(booking, now)), ...job.quotes]
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime())
    .map((quote) => showQuote(quote, job, now));
}

export function showQuote(quote: StoredQuote, job: LoadedJob, now: Date): Quote {
  const { lines, visits, status, expiresAt, createdAt, updatedAt } = quote;
  const zone = zoneNamed(job.timezone);
  return {
    ...quote,
    ...totalsOf(quote),
    lines: lines.map((line) => ({ ...line, amount: amountOf(line, quote.currency) })),
    visits: visits.map(({ start, end }) => toSlot(zone, Date.parse(start), Date.parse(end))),
    urgentRates: job.urgentRates,
    datesTaken:
      status === 'open' &&
      (quote.overlaps || visits.some((visit) => hasPassed({ ...job, ...slotOf(visit) }, now))),
    validUntil: dateOfDay(zone.dayOf(expiresAt.getTime() - 1)),
    expiresAt: expiresAt.toISOString(),
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
    localUpdatedAt: zone.localTime(updatedAt.getTime()),
  };
}

/** A price proposed alone reads as a quote of one line. One proposed with a new time is answered on its booking. */
function proposedPrices(booking: StoredBooking, now: Date): StoredQuote[] {
  const shown = [
    ...booking.proposals.filter(({ status }) => status === 'accepted'),
    ...proposalsOnOffer(booking, now),
  ];
  return shown.flatMap(({ id, price, slotStart, status, updatedAt }) => {
    if (price === null || slotStart) return [];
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
      newDatesAsked: false,
      awaitsDates: false,
      expiresAt: booking.slotEnd,
      createdAt: new Date(updatedAt),
      updatedAt: new Date(updatedAt),
    };
  });
}
