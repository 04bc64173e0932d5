import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import type { Translated } from '@tradesman/contract/text/language';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import { bookVisits } from '../book-visits';
import { closeOpenJobs } from '../enquiries/close-enquiry';
import { findJobIds } from '../enquiries/read-enquiry';
import { settleEnquiry } from '../enquiries/write-enquiries';
import type { LoadedJob } from '../load-jobs';
import { recordAnswer } from '../record-answer';
import type { StoredQuote } from './read-quotes';

const DATES_TAKEN: Translated = {
  en: 'These dates are no longer free, so nothing was booked. Ask for new ones.',
  fr: 'Ces dates ne sont plus libres : rien n’a été réservé. Demandez-en d’autres.',
};

/** Whether the work would have no visit once this quote is accepted. */
export function leavesDatesToAgree({ enquiry, bookings }: LoadedJob, quote: StoredQuote): boolean {
  // While an enquiry is open, its visits are only to look.
  const hasVisitForIt =
    (enquiry?.status !== 'open' || quote.lookOnly) && bookings.some(({ active }) => active);
  return quote.visits.length === 0 && !hasVisitForIt;
}

/** A refusal takes the whole transaction back, so every visit is booked or none. */
export async function acceptQuote(trx: Trx, job: LoadedJob, quote: StoredQuote, now: Date): Promise<void> {
  const { jobId, enquiry, customer } = job;
  await agreeTerms(trx, job, quote);
  if (quote.visits.length > 0) await bookQuotedVisits(trx, job, quote, now);
  if (leavesDatesToAgree(job, quote))
    await trx.updateTable('quotes').set({ awaitsDates: true }).where('id', '=', quote.id).execute();

  if (!enquiry || !customer.id) return;
  await recordAnswer(trx, [jobId], 'confirmed', now);
  if (quote.lookOnly) return;
  await settleEnquiry(trx, jobId, { status: 'agreed' }, now);
  await closeOpenJobs(trx, await findJobIds(trx, enquiry.id, customer.id), now);
}

async function agreeTerms(
  trx: Trx,
  job: LoadedJob,
  { title, agreedTotal, currency }: StoredQuote,
): Promise<void> {
  // The service's price would be wrong in another currency.
  const price = {
    agreedPrice: agreedTotal,
    currency,
    priceFrom: currency === job.currency ? job.priceFrom : null,
  };
  await trx
    .updateTable('jobs')
    .set({ serviceName: title ?? job.serviceName, ...(agreedTotal !== null && price) })
    .where('id', '=', job.jobId)
    .execute();
}

function bookQuotedVisits(
  trx: Trx,
  job: LoadedJob,
  { visits, lookOnly }: StoredQuote,
  now: Date,
): Promise<void> {
  const kind = isOwnJob(job) ? 'added' : 'proposal_accepted';
  const refusal = new ApiError('slot_taken', { message: DATES_TAKEN });
  return bookVisits(trx, job, { visits, lookOnly, kind, by: job.customer.id, refusal }, now);
}
