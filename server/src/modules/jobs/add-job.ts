import type { Trx } from '../../db/schema';
import { addClient } from '../people/clients/clients';
import type { JobDetails, StoredJob } from './read-jobs';

export interface Parties extends Pick<StoredJob, 'customer' | 'tradesperson' | 'base'> {
  /** Null at their first job together. */
  clientId: string | null;
}

/** It reads nothing, so it is safe inside a SERIALIZABLE transaction. */
export async function addJob(
  trx: Trx,
  { clientId, customer, tradesperson, base }: Parties,
  details: JobDetails & { idempotencyKey?: string },
  now: Date,
): Promise<StoredJob> {
  const between = { customerId: customer.id, tradespersonId: tradesperson.id };
  const { id } = await trx
    .insertInto('jobs')
    .values({
      ...between,
      ...details,
      clientId: clientId ?? (await addClient(trx, between, now)),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...details, jobId: id, customer, tradesperson, base, reviewed: false, frozen: false };
}
