import type { Quote } from '@tradesman/contract/api/jobs';
import { amountOf, totalsOf } from '@tradesman/contract/rules/totals';
import { dateOfDay, zoneNamed } from '../../../time/zone';
import { toSlot } from '../../diary/to-slot';
import { hasPassed, slotOf } from '../bookings/chosen-times';
import type { LoadedJob } from '../load-jobs';
import { proposedPrices } from './proposed-prices';
import type { StoredQuote } from './read-quotes';

export function showQuotes(job: LoadedJob, now: Date): Quote[] {
  return allQuotesOf(job, now).map((quote) => showQuote(quote, job, now));
}

/** Oldest first, with the prices proposed on its bookings. */
export function allQuotesOf(job: LoadedJob, now: Date): StoredQuote[] {
  return [...job.bookings.flatMap((booking) => proposedPrices(booking, now)), ...job.quotes].sort(
    (a, b) => a.createdAt.getTime() - b.createdAt.getTime(),
  );
}

export function showQuote(quote: StoredQuote, job: LoadedJob, now: Date): Quote {
  const { lines, visits, status, expiresAt, createdAt, updatedAt } = quote;
  const zone = zoneNamed(job.timezone);
  return {
    ...quote,
    ...totalsOf(quote),
    lines: lines.map((line) => ({ ...line, amount: amountOf(line, quote.currency) })),
    visits: visits.map(({ start, end }) => toSlot(zone, Date.parse(start), Date.parse(end))),
    proposed: quote.proposed ?? false,
    urgentRates: job.urgentRates,
    datesTaken: status === 'open' && hasLostItsDates(quote, job, now),
    validUntil: dateOfDay(zone.dayOf(expiresAt.getTime() - 1)),
    expiresAt: expiresAt.toISOString(),
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
    localUpdatedAt: zone.localTime(updatedAt.getTime()),
  };
}

/** Whether one of its visits has passed or been taken, so that it cannot be accepted. */
export function hasLostItsDates({ overlaps, visits }: StoredQuote, job: LoadedJob, now: Date): boolean {
  return overlaps || visits.some((visit) => hasPassed({ ...job, ...slotOf(visit) }, now));
}
