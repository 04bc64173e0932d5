import type { enquiriesApi } from '@tradesman/contract/api/enquiries';
import { changeDiary } from '../../../db/change-diary';
import type { Trx } from '../../../db/schema';
import { notFound } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { findEveryoneAsked } from '../change-job';
import { cancelJob } from '../end-job';
import { takesQuotes } from '../job-state';
import { loadJobs } from '../load-jobs';
import { findJobIds } from './read-enquiry';

export function closeEnquiry(call: Call<typeof enquiriesApi.close>): Promise<void> {
  const { caller, params, now } = call;
  return changeDiary(call, caller.id, async (trx, alsoChange) => {
    const jobIds = await findJobIds(trx, params.id, caller.id);
    if (!jobIds[0]) throw notFound();
    await alsoChange(await findEveryoneAsked(trx, jobIds[0]));
    await closeOpenJobs(trx, jobIds, now);
  });
}

/** For the customer, under the locks of all who were asked. A visit to look that is still to come is cancelled too. */
export async function closeOpenJobs(trx: Trx, jobIds: string[], now: Date): Promise<void> {
  for (const job of await loadJobs(trx, jobIds, now)) {
    const status = job.enquiry?.status;
    // Someone who came to look can still quote after their enquiry has lapsed.
    if (status === 'open' || (status === 'lapsed' && takesQuotes(job, now)))
      await cancelJob(trx, job, { by: 'customer', reason: null }, now);
  }
}
