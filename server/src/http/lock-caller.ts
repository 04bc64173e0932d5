import type { Trx } from '../db/schema';
import type { Caller } from './access';
import { ApiError } from './api-error';

/**
 * Lets the caller make one change at a time, so that their limits hold. A deletion waits for the change and then
 * erases it, and a change that waited for a deletion is refused. Take it after any diary's lock.
 */
export async function lockCaller(trx: Trx, caller: Caller): Promise<void> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', caller.id)
    .where('deletionRequestedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}
