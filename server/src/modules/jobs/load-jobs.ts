import type { Role } from '@tradesman/contract/rules/roles';
import type { Selectable } from 'kysely';
import { anyOfFew } from '../../db/expressions';
import type { Db, Tables } from '../../db/schema';
import { notFound } from '../../http/api-error';
import { VISIT_FACTS, type StoredBooking } from './bookings/read-bookings';
import { readInvoiceSummaries, type StoredInvoiceSummary } from './invoice-summaries';
import { readQuotes, type StoredQuote } from './quotes/read-quotes';
import { selectJobs, type StoredJob } from './read-jobs';
import { UNREAD_MESSAGES, type UnreadCounts } from './unread-messages';

const ENQUIRY_COLUMNS = [
  'jobId',
  'id',
  'urgent',
  'status',
  'reason',
  'reasonBy',
  'lapsesAt',
  'dueAt',
  'updatedAt',
] as const;

export type StoredEnquiry = Pick<Selectable<Tables['enquiries']>, (typeof ENQUIRY_COLUMNS)[number]>;

/** A job with all that hangs from it. What has lapsed or expired says so, whether or not the minute job has run. */
export interface LoadedJob extends StoredJob {
  answeredAt: Date | null;
  createdAt: Date;
  enquiry: StoredEnquiry | undefined;
  /** Soonest first. */
  bookings: StoredBooking[];
  /** Oldest first. */
  quotes: StoredQuote[];
  /** With its credit notes, oldest first. */
  invoices: StoredInvoiceSummary[];
  unreadMessages: UnreadCounts;
}

/** Oldest first. */
export async function loadJobs(db: Db, jobIds: string[], now: Date): Promise<LoadedJob[]> {
  if (jobIds.length === 0) return [];
  const ids = anyOfFew(jobIds);
  const jobs = await selectJobs(db)
    .select(['answeredAt', 'createdAt', UNREAD_MESSAGES.as('unreadMessages')])
    .where('id', '=', ids)
    .orderBy('seq')
    .execute();
  const enquiries = await db
    .selectFrom('enquiries')
    .select(ENQUIRY_COLUMNS)
    .where('jobId', '=', ids)
    .execute();
  const visits = await db
    .selectFrom('jobs')
    .innerJoin('bookings', 'bookings.jobId', 'jobs.id')
    .select([...VISIT_FACTS, 'jobId'])
    .where('jobs.id', '=', ids)
    .orderBy('slotStart')
    .execute();
  const quotes = await readQuotes(db, ids, now);
  const invoices = await readInvoiceSummaries(db, ids);
  for (const enquiry of enquiries)
    if (enquiry.status === 'open' && enquiry.lapsesAt <= now) enquiry.status = 'lapsed';

  return jobs.map(({ answeredAt, unreadMessages, ...job }) => {
    const isOfJob = ({ jobId }: { jobId: string }): boolean => jobId === job.jobId;
    return {
      answeredAt,
      unreadMessages,
      ...job,
      enquiry: enquiries.find(isOfJob),
      bookings: visits.filter(isOfJob).map((visit) => ({ unreadMessages, ...job, ...visit })),
      quotes: quotes.filter(isOfJob),
      invoices: invoices.filter(isOfJob),
    };
  });
}

export async function loadJob(db: Db, jobId: string, now: Date): Promise<LoadedJob> {
  const [job] = await loadJobs(db, [jobId], now);
  if (!job) throw notFound();
  return job;
}

/** Not found, unless the caller is one of its parties. */
export async function loadJobOf(
  db: Db,
  jobId: string,
  caller: { id: string; role: Role },
  now: Date,
): Promise<LoadedJob> {
  const job = await loadJob(db, jobId, now);
  if (job[caller.role].id !== caller.id) throw notFound();
  return job;
}

export async function jobIdOfBooking(db: Db, bookingId: string): Promise<string> {
  const { jobId } = await db
    .selectFrom('bookings')
    .select('jobId')
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow(notFound);
  return jobId;
}
