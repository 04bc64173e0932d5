import type { Enquiry } from '@tradesman/contract/api/enquiries';
import { sql } from 'kysely';
import { anyOf } from '../../../db/expressions';
import type { Db } from '../../../db/schema';
import { notFound } from '../../../http/api-error';
import { onCallFor, showOnCall } from '../../people/tradespeople/on-call';
import { MEAN_RATING } from '../../people/tradespeople/ratings';
import { loadJobs } from '../load-jobs';
import { showWholeJob } from '../read-whole-job';

export async function findJobIds(db: Db, enquiryId: string, customerId: string): Promise<string[]> {
  const asked = await db
    .selectFrom('enquiries')
    .select('jobId')
    .where((is) => is.and({ id: enquiryId, customerId }))
    .execute();
  return asked.map(({ jobId }) => jobId);
}

export async function readEnquiry(db: Db, id: string, customerId: string, now: Date): Promise<Enquiry> {
  const jobs = await loadJobs(db, await findJobIds(db, id, customerId), now);
  if (jobs.length === 0) throw notFound();
  const profiles = await db
    .selectFrom('profiles')
    .select(['userId', MEAN_RATING.as('ratingAvg'), 'ratingCount', 'checkedUntil'])
    .select(onCallFor(sql.ref('profiles.user_id'), customerId, now).as('onCall'))
    .where('userId', '=', anyOf(jobs.map(({ tradesperson }) => tradesperson.id)))
    .execute();

  return {
    id,
    jobs: jobs.map((job) => {
      const {
        ratingAvg = null,
        ratingCount = 0,
        checkedUntil,
        onCall,
      } = profiles.find(({ userId }) => userId === job.tradesperson.id) ?? {};
      const checked = !!checkedUntil && checkedUntil > now;
      return {
        ...showWholeJob(job, 'customer', now),
        standing: { ratingAvg, ratingCount, checked },
        onCall: showOnCall(onCall),
      };
    }),
  };
}
