import type { Trx } from '../../db/schema';
import { ApiError } from '../../http/api-error';

/** Lets one change to a person's photos run at a time, so that their limits hold, and none follow their deletion. */
export async function lockOwner(trx: Trx, ownerId: string): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', ownerId)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}
