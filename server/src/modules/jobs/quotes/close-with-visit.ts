import { DIARY_STATUSES } from '@tradesman/contract/rules/job-days';
import type { Trx } from '../../../db/schema';
import { dropSupersededAlerts } from '../../notifications/notify';
import { notificationFor } from '../bookings/notify-party';
import { CLOSED } from '../enquiries/enquiry-notifications';
import { awaitsDates } from '../job-state';
import { loadJob, type LoadedJob } from '../load-jobs';
import { closeQuotes } from './write-quotes';

/** For when a visit is cancelled or declined. If that calls the whole job off, its price is no longer on offer. */
export async function closeQuotesWithVisit(trx: Trx, jobId: string, now: Date): Promise<void> {
  const job = await loadJob(trx, jobId, now);
  if (goesOn(job)) return;
  await closeQuotes(trx, jobId, now);
  // The visit's own notification says enough.
  await dropSupersededAlerts(trx, [notificationFor(job, 'customer', CLOSED)]);
}

/** Dates that are on offer may be the very reason why the visit was dropped. */
function goesOn(job: LoadedJob): boolean {
  return (
    job.bookings.some(({ status }) => DIARY_STATUSES.includes(status)) ||
    job.quotes.some(({ status, visits }) => status === 'open' && visits.length > 0) ||
    job.enquiry?.status === 'open' ||
    awaitsDates(job)
  );
}
