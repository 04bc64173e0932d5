import type { JobAnswer } from '@tradesman/contract/rules/booking-status';
import type { Trx } from '../../db/schema';
import type { StoredJob } from './read-jobs';

export type NewJob = Omit<StoredJob, 'reviewed' | 'quoted' | 'frozen' | 'contactEnded' | 'addressLabel'>;

/** It reads nothing, so it is safe inside a SERIALIZABLE transaction. */
export async function addJob(
  trx: Trx,
  job: NewJob & { idempotencyKey?: string; answer?: JobAnswer },
  now: Date,
): Promise<StoredJob> {
  const { jobId: id, customer, tradesperson, base, ...columns } = job;
  await trx
    .insertInto('jobs')
    .values({ ...columns, id, customerId: customer.id, tradespersonId: tradesperson.id, createdAt: now })
    .execute();
  return { ...job, reviewed: false, quoted: false, frozen: false, contactEnded: false, addressLabel: null };
}
