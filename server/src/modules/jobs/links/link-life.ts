import { DAYS_A_LINK_LASTS } from '@tradesman/contract/api/job-links';
import { DAY, shift } from '@tradesman/contract/rules/durations';
import type { LoadedJob } from '../load-jobs';
import { roleIn } from '../read-jobs';

const LINK_LASTS = DAYS_A_LINK_LASTS * DAY;

/** A visit that is to come, a quote that is open and the time to pay count as activity until they are over. */
function linksEndAt({ createdAt, enquiry, bookings, quotes, invoices }: LoadedJob): Date {
  const activity = [
    enquiry?.updatedAt ?? createdAt,
    ...bookings.flatMap(({ active, updatedAt, slotEnd }) => (active ? [updatedAt, slotEnd] : updatedAt)),
    ...quotes.map(({ status, updatedAt, expiresAt }) => (status === 'open' ? expiresAt : updatedAt)),
    ...invoices.flatMap(({ due, updatedAt, overdueAt }) => (due > 0 ? [updatedAt, overdueAt] : updatedAt)),
  ];
  return shift(new Date(Math.max(...activity.map(Number))), LINK_LASTS);
}

/** It outlasts a block and the other party's suspension, so that whoever waits at the door reads "Cancelled". */
export function linkWorks(job: LoadedJob, ownerId: string, now: Date): boolean {
  const owner = job[roleIn(job, ownerId)];
  return !owner.suspended && !owner.deleted && !job.customer.deleted && now < linksEndAt(job);
}

/** The soonest that it could end, were all that is to come cancelled now. */
export function nextCheck(job: LoadedJob, now: Date): Date {
  return new Date(Math.min(linksEndAt(job).getTime(), now.getTime() + LINK_LASTS));
}
