import { changeDiary, type DiaryContext } from '../../db/change-diary';
import type { Trx } from '../../db/schema';
import { notFound } from '../../http/api-error';
import { loadJob, type LoadedJob } from './load-jobs';

/**
 * Changes a job of which this user is a party, under the locks of both. The customer's lock lets only one job of an
 * enquiry be agreed. What a customer does may close the others, so their change takes in those diaries too.
 */
export async function changeJob<T>(
  context: DiaryContext,
  { jobId, partyId }: { jobId: string; partyId: string },
  change: (trx: Trx, job: LoadedJob) => Promise<T>,
): Promise<T> {
  const { customerId, tradespersonId } = await context.db
    .selectFrom('jobs')
    .select(['customerId', 'tradespersonId'])
    .where('id', '=', jobId)
    .where((is) => is.or({ customerId: partyId, tradespersonId: partyId }))
    .executeTakeFirstOrThrow(notFound);
  return changeDiary(context, customerId ?? tradespersonId, async (trx, alsoChange) => {
    await alsoChange([
      tradespersonId,
      ...(partyId === customerId ? await findEveryoneAsked(trx, jobId) : []),
    ]);
    return change(trx, await loadJob(trx, jobId, context.now));
  });
}

/** The tradespeople of this job's enquiry, if it has one. */
export async function findEveryoneAsked(trx: Trx, jobId: string): Promise<string[]> {
  const asked = await trx
    .selectFrom('enquiries')
    .select('tradespersonId')
    .where('id', '=', trx.selectFrom('enquiries').select('id').where('jobId', '=', jobId))
    .execute();
  return asked.map(({ tradespersonId }) => tradespersonId);
}
