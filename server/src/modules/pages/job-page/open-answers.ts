import type { LinkAnswer } from '@tradesman/contract/api/job-links';
import type { Quote } from '@tradesman/contract/api/jobs';
import type { OpenLink } from '../../jobs/links/open-link';
import { showQuote } from '../../jobs/quotes/show-quote';

/** A customer with an account answers in the app, and the prices are no business of whoever opens their door. */
export function quotesBehind({ job, isForClient }: OpenLink, now: Date): Quote[] {
  return isForClient ? job.quotes.map((quote) => showQuote(quote, job, now)) : [];
}

/** The tradesperson may record a visit that has begun, but a client cannot book one. */
export function haveDatesGone({ datesTaken, visits }: Quote, now: Date): boolean {
  return datesTaken || visits.some(({ start }) => new Date(start) <= now);
}

export function answersTo(quote: Quote, now: Date): LinkAnswer[] {
  if (quote.status !== 'open') return [];
  const answers: LinkAnswer[] = haveDatesGone(quote, now) ? [] : ['accept'];
  if (quote.visits.length > 0 && !quote.newDatesAsked) answers.push('other-dates');
  return [...answers, 'decline'];
}
