import type { Booking } from '@tradesman/contract/api/bookings';
import type { Quote } from '@tradesman/contract/api/jobs';
import type { JobTimeline, problemsApi, TimelineEntry } from '@tradesman/contract/api/problems';
import { actorOf } from '@tradesman/contract/rules/disagreements';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import type { Db } from '../../db/schema';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { zoneNamed } from '../../time/zone';
import { loadJob } from '../jobs/load-jobs';
import { showWholeJob } from '../jobs/read-whole-job';
import { readProblem, selectProblems } from './read-problems';

type Moment = (instant: Date | string) => Pick<TimelineEntry, 'at' | 'localAt'>;

const NOT_REFERRED: Translated = {
  en: 'This problem is not with the operators.',
  fr: 'Ce problème n’est pas entre les mains des opérateurs.',
};

/** It holds no address, phone number, message or bank details. */
export async function readTimeline(call: Call<typeof problemsApi.timeline>): Promise<JobTimeline> {
  const { db, caller, params, now } = call;
  const { jobId, status, customerId, tradespersonId } = await readProblem(db, params.id);
  if (caller.id === customerId || caller.id === tradespersonId) throw notFound();
  if (status !== 'referred') throw new ApiError('wrong_status', { message: NOT_REFERRED });

  const job = showWholeJob(await loadJob(db, jobId, now), 'tradesperson', now);
  const moment: Moment = (instant) => {
    const at = new Date(instant);
    return { at: at.toISOString(), localAt: zoneNamed(job.timezone).localTime(at.getTime()) };
  };
  const items = [
    ...job.quotes.flatMap((quote) => quoteEntries(quote, moment)),
    ...job.bookings.flatMap(visitEntries),
    ...(await readMoneyEntries(db, jobId, moment)),
    ...(await readProblemEntries(db, jobId, moment)),
  ];
  return {
    title: job.title,
    description: job.description,
    items: items.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
  };
}

function visitEntries(booking: Booking): TimelineEntry[] {
  const { statusHistory, localStart, cancelReason } = booking;
  return statusHistory.map((event) => ({
    ...event,
    about: 'visit',
    by: actorOf(event, booking) ?? null,
    localStart,
    reason: event === statusHistory.at(-1) ? cancelReason : null,
  }));
}

function quoteEntries(quote: Quote, moment: Moment): TimelineEntry[] {
  const { title, lines, note, visits, status, total: amount, currency } = quote;
  const about = lines.length > 0 ? 'quote' : 'offer';
  const terms = { about, by: null, amount, currency, localStart: visits[0]?.localStart ?? null } as const;
  const words = [title, ...lines.map(({ description }) => description), note].flatMap((text) => text || []);
  const sent: TimelineEntry = { ...terms, ...moment(quote.createdAt), status: 'open', words };
  const endedAt = status === 'expired' ? quote.expiresAt : quote.updatedAt;
  return status === 'open' ? [sent] : [sent, { ...terms, ...moment(endedAt), status, words: [] }];
}

async function readMoneyEntries(db: Db, jobId: string, moment: Moment): Promise<TimelineEntry[]> {
  const ofJob = db.selectFrom('invoices').select(['number', 'currency']).where('jobId', '=', jobId);
  const papers = await ofJob
    .select(['kind as about', 'total as amount', 'createdAt'])
    .orderBy('seq')
    .execute();
  const payments = await ofJob
    .innerJoin('payments', 'invoiceId', 'invoices.id')
    .select([sql.lit('payment' as const).as('about'), 'amount', 'payments.createdAt'])
    .orderBy('payments.seq')
    .execute();
  return [...papers, ...payments].map(({ createdAt, ...entry }) => ({
    ...entry,
    ...moment(createdAt),
    by: 'tradesperson',
  }));
}

async function readProblemEntries(db: Db, jobId: string, moment: Moment): Promise<TimelineEntry[]> {
  const problems = await selectProblems(db).where('jobId', '=', jobId).orderBy('seq').execute();
  return problems
    .flatMap(({ steps }) => steps)
    .map((step) => ({ ...step, ...moment(step.at), about: 'problem' }));
}
