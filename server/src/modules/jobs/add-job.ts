import type { JobAnswer } from '@tradesman/contract/rules/booking-status';
import type { InsertQueryBuilder, InsertResult } from 'kysely';
import type { Tables, Trx } from '../../db/schema';
import type { StoredJob } from './read-jobs';

export type NewJob = Omit<
  StoredJob,
  'reviewed' | 'quoted' | 'problems' | 'frozen' | 'contactEnded' | 'addressLabel'
>;

export type JobToAdd = NewJob & { idempotencyKey?: string; answer?: JobAnswer };

export async function addJob(trx: Trx, job: JobToAdd, now: Date): Promise<StoredJob> {
  await insertJob(trx, job, now).execute();
  return asStored(job);
}

/** It reads nothing, so it is safe inside a SERIALIZABLE transaction. */
export function insertJob(
  trx: Trx,
  job: JobToAdd,
  now: Date,
): InsertQueryBuilder<Tables, 'jobs', InsertResult> {
  const { jobId: id, customer, tradesperson, base, ...columns } = job;
  return trx
    .insertInto('jobs')
    .values({ ...columns, id, customerId: customer.id, tradespersonId: tradesperson.id, createdAt: now });
}

export function asStored(job: NewJob): StoredJob {
  return {
    ...job,
    reviewed: false,
    quoted: false,
    problems: [],
    frozen: false,
    contactEnded: false,
    addressLabel: null,
  };
}
