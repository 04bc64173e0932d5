import type { Job } from '@tradesman/contract/api/jobs';
import type { Role } from '@tradesman/contract/rules/roles';
import type { Db } from '../../db/schema';
import type { Caller } from '../../http/access';
import { notFound } from '../../http/api-error';
import { zoneNamed } from '../../time/zone';
import { showBooking } from './bookings/show-booking';
import { showInvoiceSummary } from './invoice-summaries';
import { awaitsDates, endingsOpenTo, takesQuotes, takesVisits, whyNoInvoice } from './job-state';
import { loadJobs, type LoadedJob } from './load-jobs';
import { showQuotes } from './quotes/show-quote';
import { showJob } from './show-job';
import { unreadBy } from './unread-messages';

/** One of the caller's jobs with all that hangs from it, as they may see it. */
export async function findWholeJob(
  db: Db,
  jobId: string,
  caller: Caller,
  now: Date,
): Promise<Job | undefined> {
  const [job] = await loadJobs(db, [jobId], now);
  return job?.[caller.role].id === caller.id ? showWholeJob(job, caller.role, now) : undefined;
}

export async function readWholeJob(db: Db, jobId: string, caller: Caller, now: Date): Promise<Job> {
  const job = await findWholeJob(db, jobId, caller, now);
  if (!job) throw notFound();
  return job;
}

export function showWholeJob(job: LoadedJob, viewer: Role, now: Date): Job {
  const { bookings, createdAt, enquiry } = job;
  const zone = zoneNamed(job.timezone);
  return {
    ...showJob(job, bookings, viewer, now),
    id: job.jobId,
    title: job.serviceName,
    enquiry: enquiry
      ? {
          ...enquiry,
          id: viewer === 'customer' ? enquiry.id : null,
          answered: job.answeredAt !== null && job.answeredAt < enquiry.lapsesAt,
          lapsesAt: enquiry.lapsesAt.toISOString(),
          localLapsesAt: zone.localTime(enquiry.lapsesAt.getTime()),
        }
      : null,
    bookings: bookings.map((booking) => showBooking(booking, viewer, now)),
    quotes: showQuotes(job, now),
    invoices: job.invoices.map((invoice) => showInvoiceSummary(invoice, now)),
    awaitsDates: awaitsDates(job),
    takesQuotes: takesQuotes(job, now),
    takesVisits: takesVisits(job, now),
    takesInvoices: !whyNoInvoice(job),
    unreadMessages: unreadBy(job[viewer].id, job.unreadMessages),
    endings: endingsOpenTo(viewer, job, now),
    createdAt: createdAt.toISOString(),
    localCreatedAt: zone.localTime(createdAt.getTime()),
  };
}
