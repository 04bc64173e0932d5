import { type authApi } from '@tradesman/contract/api/auth';
import type { RateLimit } from '@tradesman/contract/api/endpoint';
import { callerNetwork } from '../../http/caller-network';
import { countAgainstLimit } from '../../http/rate-limit';
import type { Call } from '../../http/route';
import { enqueue } from '../../jobs/queue';
import { mailResetCode } from './mail-reset-code';

// The first is the lower, so that one stranger cannot use up the owner's mails.
const FROM_ONE_NETWORK: RateLimit = { max: 10, seconds: 24 * 3600 };
const FROM_ANYWHERE: RateLimit = { max: 50, seconds: 24 * 3600 };

/** Does the same work for any address. What differs, and takes time, is left to the queue. */
export async function requestReset(call: Call<typeof authApi.requestReset>): Promise<void> {
  const { db, settings, request, body, now } = call;
  if (settings.limitRequestRates) {
    await countAgainstLimit(
      db,
      `resets from ${callerNetwork(request)} for ${body.email}`,
      FROM_ONE_NETWORK,
      now,
    );
    await countAgainstLimit(db, `resets for ${body.email}`, FROM_ANYWHERE, now);
  }
  const user = await db.selectFrom('users').select('id').where('email', '=', body.email).executeTakeFirst();
  await enqueue(db, mailResetCode, { userId: user?.id ?? null });
}
