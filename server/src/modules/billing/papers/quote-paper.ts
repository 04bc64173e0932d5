import type { Seller } from '@tradesman/contract/api/business';
import type { Quote } from '@tradesman/contract/api/jobs';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Formats } from '@tradesman/contract/text/formats';
import type { Language } from '@tradesman/contract/text/language';
import { sayRates } from '@tradesman/contract/text/rates';
import type { Db } from '../../../db/schema';
import { saySpan } from '../../../time/say-span';
import { zoneNamed } from '../../../time/zone';
import type { LoadedJob } from '../../jobs/load-jobs';
import type { StoredQuote } from '../../jobs/quotes/read-quotes';
import { allQuotesOf, showQuote } from '../../jobs/quotes/show-quote';
import { showJob } from '../../jobs/show-job';
import { addressOnPaper } from '../issue-invoice';
import { NO_DETAILS, readBusiness } from '../read-business';
import { customsOf, type Paper } from './paper';
import { PAPER_WORDING } from './wording';

/**
 * Unlike an invoice, a quote keeps no copy of its parties, so it shows no more of them than its job still does.
 * An offer of dates alone has no paper.
 */
export async function quotePaper(
  { db, now, language }: { db: Db; now: Date; language: Language },
  job: LoadedJob,
  quoteId: string,
  viewer: Role,
): Promise<Paper | undefined> {
  const quotes = allQuotesOf(job, now);
  const stored = quotes.find(({ id }) => id === quoteId);
  if (!stored?.lines.length) return undefined;
  const quote = showQuote(stored, job, now);
  const { status, createdAt, urgentRates } = quote;
  const shown = showJob(job, job.bookings, viewer, now);
  const words = PAPER_WORDING[language];
  const { formats, size } = customsOf(quote.currency, language);
  const terms = [
    quote.lookOnly && words.lookOnly,
    urgentRates && sayRates(urgentRates, formats),
    effectOnPrice(quote, quotes, formats),
  ];
  return {
    formats,
    size,
    kind: words.quote,
    number: quote.id.slice(-8).toUpperCase(),
    createdAt,
    seller: await readSeller(db, shown.tradesperson),
    client: {
      name: shown.customer.displayName,
      address: stored.streetShared ? addressOnPaper(shown) : shown.area,
    },
    dates: [
      { label: words.issued, date: zoneNamed(job.timezone).localTime(Date.parse(createdAt)) },
      { label: words.validUntil, date: quote.validUntil },
    ],
    title: quote.title ?? job.serviceName,
    terms: terms.flatMap((sentence) => sentence || []),
    price: quote,
    visits: quote.visits.map((visit) => `${formats.longDate(visit.localStart)}, ${saySpan(visit, formats)}`),
    note: quote.note,
    payment: null,
    outcome:
      status === 'open'
        ? null
        : { tone: status === 'accepted' ? 'good' : 'muted', text: words.outcome[status] },
  };
}

/** What it does to a price that was agreed before, if any was. */
export function effectOnPrice(
  { id, adds, agreedTotal, currency }: Quote,
  quotesOfJob: StoredQuote[],
  formats: Formats,
): string | false {
  const words = PAPER_WORDING[formats.language];
  if (adds) return agreedTotal !== null && words.addsUpTo(formats.exactMoney(agreedTotal, currency));
  const first = quotesOfJob.find(
    (quote) => quote.id === id || (quote.status === 'accepted' && quote.agreedTotal !== null),
  );
  return first?.id !== id && words.replacesPrice;
}

async function readSeller(
  db: Db,
  { id, displayName, deleted }: { id: string; displayName: string; deleted: boolean },
): Promise<Seller> {
  const business = deleted ? undefined : await readBusiness(db, id);
  return { ...NO_DETAILS, ...business, legalName: business?.legalName ?? displayName };
}
