import type { Job } from '@tradesman/contract/api/jobs';
import type { quotesApi } from '@tradesman/contract/api/quotes';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { isUrgentCall } from '@tradesman/contract/rules/enquiries';
import type { Translated } from '@tradesman/contract/text/language';
import type { Db, Trx } from '../../../db/schema';
import { ApiError, notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { notifyParty } from '../bookings/notify-party';
import { changeJob } from '../change-job';
import { restartWait } from '../enquiries/write-enquiries';
import { loadJob, type LoadedJob } from '../load-jobs';
import { answerProposal } from '../proposals/answer-proposal';
import { readWholeJob } from '../read-whole-job';
import { acceptQuote } from './accept-quote';
import { answerNotification, NEW_DATES_ASKED, type QuoteAnswer } from './quote-notifications';
import type { StoredQuote } from './read-quotes';

type Api = typeof quotesApi;

const NOT_OPEN: Translated = {
  en: 'This quote is no longer open.',
  fr: 'Ce devis n’est plus valable.',
};

const REPLACED: Translated = {
  en: 'A newer quote has replaced this one. Look at that one first.',
  fr: 'Un nouveau devis a remplacé celui-ci. Consultez-le d’abord.',
};

export async function answerQuote(call: Call<Api['answer']>): Promise<Job> {
  const { db, caller, params, body, now } = call;
  const jobId = await findJobOfQuote(db, params.id);
  if (!jobId) return answerProposedPrice(call);

  return changeJob(call, { jobId, partyId: caller.id }, async (trx, job) => {
    // An own client may give their answer by word of mouth, for the tradesperson to record.
    const answerer = body.status === 'withdrawn' || isOwnJob(job) ? 'tradesperson' : 'customer';
    if (caller.role !== answerer) throw new ApiError('forbidden');
    await (isOwnJob(job) ? recordQuoteAnswer : settleQuote)(trx, job, params.id, body.status, now);
    return readWholeJob(trx, jobId, caller, now);
  });
}

/** Answers a quote and tells the other party. For a job that was read inside the same `changeJob`. */
export async function settleQuote(
  trx: Trx,
  job: LoadedJob,
  quoteId: string,
  status: QuoteAnswer,
  now: Date,
): Promise<void> {
  const quote = await recordQuoteAnswer(trx, job, quoteId, status, now);
  const recipient = status === 'withdrawn' ? 'customer' : 'tradesperson';
  await notifyParty(trx, job, recipient, answerNotification(status, quote, job), now);
}

async function recordQuoteAnswer(
  trx: Trx,
  job: LoadedJob,
  quoteId: string,
  status: QuoteAnswer,
  now: Date,
): Promise<StoredQuote> {
  const quote = requireOpen(job, quoteId);
  await trx.updateTable('quotes').set({ status, updatedAt: now }).where('id', '=', quoteId).execute();
  if (status === 'accepted') await acceptQuote(trx, job, quote, now);
  const leavesEnquiryOpen = job.enquiry?.status === 'open' && (status !== 'accepted' || quote.lookOnly);
  if (leavesEnquiryOpen) await restartWait(trx, await loadJob(trx, job.jobId, now), now);
  return quote;
}

export async function askForNewDates(call: Call<Api['askForNewDates']>): Promise<Job> {
  const { db, caller, params, now } = call;
  const jobId = await findJobOfQuote(db, params.id);
  if (!jobId) throw notFound();
  return changeJob(call, { jobId, partyId: caller.id }, async (trx, job) => {
    await wantNewDates(trx, job, params.id, now);
    return readWholeJob(trx, jobId, caller, now);
  });
}

export async function wantNewDates(trx: Trx, job: LoadedJob, quoteId: string, now: Date): Promise<void> {
  if (requireOpen(job, quoteId).newDatesAsked) return;
  await trx.updateTable('quotes').set({ newDatesAsked: true }).where('id', '=', quoteId).execute();
  await notifyParty(trx, job, 'tradesperson', { ...NEW_DATES_ASKED, urgent: isUrgentCall(job) }, now);
}

async function answerProposedPrice(call: Call<Api['answer']>): Promise<Job> {
  const { db, caller, params, now } = call;
  const { bookingId } = await db
    .selectFrom('proposals')
    .select('bookingId')
    .where((is) => is.and({ id: params.id, slotStart: null }))
    .executeTakeFirstOrThrow(notFound);
  const { jobId } = await answerProposal({ ...call, params: { id: bookingId, proposalId: params.id } });
  return readWholeJob(db, jobId, caller, now);
}

async function findJobOfQuote(db: Db, quoteId: string): Promise<string | undefined> {
  return (await db.selectFrom('quotes').select('jobId').where('id', '=', quoteId).executeTakeFirst())?.jobId;
}

function requireOpen({ quotes }: LoadedJob, quoteId: string): StoredQuote {
  const quote = quotes.find(({ id }) => id === quoteId);
  if (quote?.status === 'open') return quote;
  throw new ApiError('wrong_status', { message: quote?.status === 'replaced' ? REPLACED : NOT_OPEN });
}
