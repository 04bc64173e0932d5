import type { Job, Quote } from '@tradesman/contract/api/jobs';
import { isActive } from '@tradesman/contract/rules/booking-status';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { addMinutes } from '@tradesman/contract/text/local-time';

/** Where a job stands, apart from its bookings. */
export type Stage =
  | 'waiting'
  | 'visitOffered'
  | 'looking'
  | 'quoted'
  | 'newDates'
  | 'turnedDown'
  | 'awaitsDates'
  | 'agreed'
  | 'declined'
  | 'closed'
  | 'lapsed';

/** One without a price offers visits alone. */
export function hasPrice(quote: Quote): boolean {
  return quote.lines.length > 0;
}

export function localExpiryOf({ localUpdatedAt, expiresAt }: Quote): string {
  return addMinutes(localUpdatedAt, minutesBetween(localUpdatedAt, expiresAt));
}

/** A price and an offer of visits can both be open. The price comes first. */
export function openQuotesOf({ quotes }: Job): Quote[] {
  return quotes.filter(({ status }) => status === 'open').sort((a, b) => b.lines.length - a.lines.length);
}

export function stageOf(job: Job): Stage {
  const [open] = openQuotesOf(job);
  if (open?.newDatesAsked) return 'newDates';
  if (open) return hasPrice(open) && !open.lookOnly ? 'quoted' : 'visitOffered';
  if (job.awaitsDates) return 'awaitsDates';
  if (job.enquiry?.status !== 'open') return job.enquiry?.status ?? 'agreed';
  if (job.bookings.some(({ status }) => isActive(status))) return 'looking';
  return job.quotes.at(-1)?.status === 'declined' ? 'turnedDown' : 'waiting';
}

/** What visits would be for, if they were offered now without a price. */
export function visitsWantedBy({ enquiry, awaitsDates }: Job): 'look' | 'dates' | 'visit' {
  if (enquiry?.status === 'open') return 'look';
  return awaitsDates ? 'dates' : 'visit';
}

/** An enquiry goes by the customer's own words until a quote names it. */
export function headlineOf(job: Job): string {
  const named = job.quotes.filter(
    ({ title, status }) => title && (status === 'open' || status === 'accepted'),
  );
  return named.at(-1)?.title ?? ((job.enquiry && job.description.trim().replace(/\s+/g, ' ')) || job.title);
}
