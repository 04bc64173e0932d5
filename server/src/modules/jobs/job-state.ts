import type { JobEnding } from '@tradesman/contract/api/jobs';
import { canMeet } from '@tradesman/contract/rules/disagreements';
import { AN_URGENT_ENQUIRY_WAITS, isUrgentCall } from '@tradesman/contract/rules/enquiries';
import { canInvoice, MAX_INVOICES_OF_A_JOB } from '@tradesman/contract/rules/invoices';
import { isUnsettledProblem } from '@tradesman/contract/rules/problems';
import { canQuoteFrom } from '@tradesman/contract/rules/quotes';
import type { Role } from '@tradesman/contract/rules/roles';
import { openTransitions, type Transition } from '@tradesman/contract/rules/transitions';
import type { StoredBooking } from './bookings/read-bookings';
import type { LoadedJob } from './load-jobs';

// The bill and one correction. Any more would be a way to write to someone after a block.
const MAX_INVOICES_WHILE_FROZEN = 2;

export type NoInvoiceCause = 'not_agreed' | 'client_gone' | 'frozen' | 'full';

const areInContact = (job: LoadedJob): boolean => canMeet(job) && !job.contactEnded;

/** A job that was turned down or called off takes none, so that a quote is no way to pester someone. */
export function takesQuotes(job: LoadedJob, now: Date): boolean {
  if (!areInContact(job)) return false;
  if (job.enquiry?.status === 'declined' || job.enquiry?.status === 'closed') return false;
  // A last offer keeps an urgent call open beyond its hour, but only for that offer.
  if (isUrgentCall(job)) return now.getTime() < job.createdAt.getTime() + AN_URGENT_ENQUIRY_WAITS;
  return isUnsettled(job) || job.bookings.some((booking) => canQuoteFrom(booking, now));
}

export function whyNoInvoice(job: LoadedJob): NoInvoiceCause | undefined {
  const issued = job.invoices.filter(({ kind }) => kind === 'invoice');
  if (!canInvoice(job)) return 'not_agreed';
  if (job.customer.deleted) return 'client_gone';
  if (job.frozen && issued.filter(({ whileFrozen }) => whileFrozen).length >= MAX_INVOICES_WHILE_FROZEN)
    return 'frozen';
  return issued.length >= MAX_INVOICES_OF_A_JOB ? 'full' : undefined;
}

/** While a problem is unsettled, work that was agreed takes a return visit, however and whenever it ended. */
export function takesVisits(job: LoadedJob, now: Date): boolean {
  const hasProblem = job.problems.some(({ status, shared }) => shared && isUnsettledProblem(status));
  const wasAgreed =
    !job.enquiry || job.quotes.some(({ status, lookOnly }) => status === 'accepted' && !lookOnly);
  return (hasProblem && wasAgreed && areInContact(job)) || takesQuotes(job, now);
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
