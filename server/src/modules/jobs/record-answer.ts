import type { JobAnswer } from '@tradesman/contract/rules/booking-status';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';

/**
 * The time to answer counts each job's first reply, and the operators' charts how the customer's wait ended.
 * A question or a quote is a reply that does not end it yet.
 */
export async function recordAnswer(
  trx: Trx,
  jobIds: string[],
  answer: JobAnswer | null,
  at: Date,
): Promise<void> {
  await trx
    .updateTable('jobs')
    .set((eb) => ({ answer, answeredAt: eb.fn.coalesce('answeredAt', eb.val(at)) }))
    .where('id', '=', anyOf(jobIds))
    .where('answer', 'is', null)
    .where('customerId', 'is not', null)
    .execute();
}

/** A message answers an open enquiry. A request for a slot still waits to be confirmed or declined. */
export async function recordReplyToEnquiry(trx: Trx, jobId: string, now: Date): Promise<void> {
  const unanswered = await trx
    .selectFrom('enquiries')
    .innerJoin('jobs', 'jobs.id', 'jobId')
    .select('jobId')
    .where((is) => is.and({ jobId, status: 'open', answeredAt: null }))
    .where('lapsesAt', '>', now)
    .executeTakeFirst();
  if (unanswered) await recordAnswer(trx, [jobId], null, now);
}
