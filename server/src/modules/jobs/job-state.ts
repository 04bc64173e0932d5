import type { JobEnding } from '@tradesman/contract/api/jobs';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import { AN_URGENT_ENQUIRY_WAITS, isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { canQuoteFrom } from '@tradesman/contract/rules/quotes';
import type { Role } from '@tradesman/contract/rules/roles';
import { openTransitions, type Transition } from '@tradesman/contract/rules/transitions';
import type { StoredBooking } from './bookings/read-bookings';
import type { LoadedJob } from './load-jobs';

/** A job that was turned down or called off takes none, so that a quote is no way to pester someone. */
export function takesQuotes(job: LoadedJob, now: Date): boolean {
  if (!canMeet(job) || job.contactEnded) return false;
  if (job.enquiry?.status === 'declined' || job.enquiry?.status === 'closed') return false;
  // A last offer keeps an urgent call open beyond its hour, but only for that offer.
  if (isUrgentCall(job)) return now.getTime() < job.createdAt.getTime() + AN_URGENT_ENQUIRY_WAITS;
  return isUnsettled(job) || job.bookings.some((booking) => canQuoteFrom(booking, now));
}

export function awaitsDates({ quotes }: LoadedJob): boolean {
  return quotes.some((quote) => quote.awaitsDates);
}

/** Whether something other than a booking waits for one of the parties. */
export function isUnsettled(job: LoadedJob): boolean {
  return (
    job.enquiry?.status === 'open' || awaitsDates(job) || job.quotes.some(({ status }) => status === 'open')
  );
}

export function cancellationOf(booking: StoredBooking, role: Role, now: Date): Transition | undefined {
  return openTransitions(booking, role, now).find(({ to }) => to === 'cancelled');
}

export function endingsOpenTo(role: Role, job: LoadedJob, now: Date): JobEnding[] {
  const has = (...statuses: StoredBooking['status'][]): boolean =>
    job.bookings.some(({ status }) => statuses.includes(status));
  if (role === 'tradesperson' && job.enquiry?.status === 'open') return ['declined'];
  const endings: JobEnding[] = [];
  if (isUnsettled(job) || job.bookings.some((booking) => cancellationOf(booking, role, now)))
    endings.push('cancelled');
  if (role === 'tradesperson' && has('in_progress', 'completed') && (has('confirmed') || awaitsDates(job)))
    endings.push('completed');
  return endings;
}
