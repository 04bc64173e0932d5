import type { Received } from '@tradesman/contract/api/endpoint';
import type { Quote } from '@tradesman/contract/api/jobs';
import type { Visit } from '@tradesman/contract/api/own-jobs';
import type { quotesApi } from '@tradesman/contract/api/quotes';
import { CHOOSABLE_DAYS_AHEAD } from '@tradesman/contract/rules/booking-horizon';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { shift } from '@tradesman/contract/rules/durations';
import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { AN_URGENT_QUOTE_STANDS, DAYS_A_QUOTE_STANDS } from '@tradesman/contract/rules/quotes';
import { sumOf, totalsOf } from '@tradesman/contract/rules/totals';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError, invalidField } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { dayOfDate, zoneNamed } from '../../../time/zone';
import { refusalsOfChosenTimes, slotOf } from '../bookings/chosen-times';
import { notifyParty } from '../bookings/notify-party';
import { changeJob } from '../change-job';
import { setLapse } from '../enquiries/write-enquiries';
import { takesQuotes, takesVisits } from '../job-state';
import type { LoadedJob } from '../load-jobs';
import { replaceOpenTerms } from '../proposals/propose';
import { recordAnswer } from '../record-answer';
import { showJob } from '../show-job';
import { newQuoteNotification } from './quote-notifications';
import type { StoredQuote } from './read-quotes';
import { requireRoomForQuote } from './room-for-quotes';
import { showQuote } from './show-quote';
import { addQuote } from './write-quotes';

type Api = typeof quotesApi;
type Terms = Received<Api['send']>['body'] | Received<Api['offerVisits']>['body'];
type Price = Pick<StoredQuote, 'currency' | 'pricesIncludeTax' | 'lines' | 'adds' | 'agreedTotal'>;

const MAX_QUOTES_OF_A_JOB = 100;

const TAKES_NO_QUOTE: Translated = {
  en: 'This job is closed, so nothing more can be offered for it.',
  fr: 'Cette intervention est close : plus rien ne peut être proposé.',
};
const TOO_MANY: Translated = {
  en: `A job takes ${MAX_QUOTES_OF_A_JOB} quotes at most.`,
  fr: `Une intervention compte ${MAX_QUOTES_OF_A_JOB} devis au plus.`,
};
const OTHER_CURRENCY: Translated = {
  en: 'To add to the agreed price, use the same currency.',
  fr: 'Pour compléter le prix convenu, utilisez la même devise.',
};
const OVERLAPS: Translated = {
  en: 'Two of these visits overlap.',
  fr: 'Deux de ces rendez-vous se chevauchent.',
};
const NOT_WITHIN_A_YEAR: Translated = {
  en: 'Choose a day from today to a year ahead.',
  fr: 'Choisissez un jour entre aujourd’hui et dans un an.',
};

export function sendQuote(call: Call<Api['send']> | Call<Api['offerVisits']>): Promise<Quote> {
  const { caller, params, body, newId: id, now } = call;
  return changeJob(call, { jobId: params.id, partyId: caller.id }, async (trx, job) => {
    const sentBefore = job.quotes.find((quote) => quote.id === id);
    if (sentBefore) return showQuote(sentBefore, job, now);
    const takesIt = 'lines' in body ? takesQuotes : takesVisits;
    if (!takesIt(job, now)) throw new ApiError('wrong_status', { message: TAKES_NO_QUOTE });
    if (job.quotes.length >= MAX_QUOTES_OF_A_JOB) throw new ApiError('wrong_status', { message: TOO_MANY });

    const quote: StoredQuote = {
      ...priceOf(body, job),
      id,
      jobId: job.jobId,
      title: body.title || null,
      note: body.note?.trim() ? body.note : null,
      visits: await checkVisits(trx, job, body.visits ?? [], now),
      lookOnly: body.lookOnly ?? false,
      status: 'open',
      overlaps: false,
      newDatesAsked: false,
      awaitsDates: false,
      streetShared: isOwnJob(job) || !!showJob(job, job.bookings, 'tradesperson', now).addressLine,
      expiresAt: expiryOf(body, job, now),
      createdAt: now,
      updatedAt: now,
    };
    await putOnOffer(trx, job, quote, now);
    if (job.enquiry) await recordAnswer(trx, [job.jobId], null, now);
    if (job.enquiry && job.enquiry.lapsesAt < quote.expiresAt) await setLapse(trx, job, quote.expiresAt, now);
    await notifyParty(trx, job, 'customer', newQuoteNotification(quote, job), now);
    return showQuote(quote, job, now);
  });
}

function priceOf(terms: Terms, { agreedPrice, currency }: LoadedJob): Price {
  if (!('lines' in terms))
    return { currency, pricesIncludeTax: true, lines: [], adds: false, agreedTotal: null };
  const adds = agreedPrice !== null && (terms.adds ?? terms.currency === currency);
  if (adds && terms.currency !== currency) throw invalidField('currency', OTHER_CURRENCY);
  const agreedTotal = sumOf([totalsOf(terms).total, adds ? agreedPrice : 0]);
  return {
    currency: terms.currency,
    pricesIncludeTax: terms.pricesIncludeTax,
    lines: terms.lines,
    adds,
    agreedTotal,
  };
}

/** Gives them in order, to the minute. */
async function checkVisits(trx: Trx, job: LoadedJob, visits: Visit[], now: Date): Promise<Visit[]> {
  const slots = visits.map(slotOf).sort((a, b) => a.slotStart.getTime() - b.slotStart.getTime());
  const refusals = await refusalsOfChosenTimes(trx, job, slots, now);
  for (const [index, slot] of slots.entries()) {
    if (refusals[index]) throw refusals[index];
    const next = slots[index + 1];
    if (next && next.slotStart < slot.slotEnd) throw invalidField('visits', OVERLAPS);
  }
  return slots.map(({ slotStart, slotEnd }) => ({
    start: slotStart.toISOString(),
    end: slotEnd.toISOString(),
  }));
}

function expiryOf({ validUntil }: Terms, job: LoadedJob, now: Date): Date {
  if (isUrgentCall(job)) return shift(now, AN_URGENT_QUOTE_STANDS);
  const zone = zoneNamed(job.timezone);
  const today = zone.dayOf(now.getTime());
  const lastDay = validUntil ? dayOfDate(validUntil) : today + DAYS_A_QUOTE_STANDS;
  if (lastDay < today || lastDay > today + CHOOSABLE_DAYS_AHEAD)
    throw invalidField('validUntil', NOT_WITHIN_A_YEAR);
  return new Date(zone.startOf(lastDay + 1));
}

async function putOnOffer(trx: Trx, job: LoadedJob, quote: StoredQuote, now: Date): Promise<void> {
  await requireRoomForQuote(trx, job, quote);
  for (const booking of job.bookings)
    await replaceOpenTerms(trx, booking, { price: quote.agreedTotal, slotStart: null }, now);
  await addQuote(trx, job, quote, now);
}
