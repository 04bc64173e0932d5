import { type authApi } from '@tradesman/contract/api/auth';
import type { RateLimit } from '@tradesman/contract/api/endpoint';
import { enqueue } from '../../../background/queue';
import { callerNetwork } from '../../../http/caller-network';
import { countAgainstLimit, takeUse } from '../../../http/rate-limit';
import type { Call } from '../../../http/route';
import { mailResetCode } from './mail-reset-code';
import { askerOf } from './reset-codes';

const perDay = (max: number): RateLimit => ({ max, seconds: 24 * 3600 });
const FROM_ONE_NETWORK = perDay(10);
// An address that many networks ask for gives each of them fewer mails. Never none: one may be its owner's.
const UNDER_ATTACK_PAST = perDay(50);
const FOR_AN_ATTACKED_ADDRESS = perDay(3);

/** Does the same work for any address. What differs, and takes time, is left to the queue. */
export async function requestReset(call: Call<typeof authApi.requestReset>): Promise<void> {
  const { db, settings, request, now } = call;
  const { email } = call.body;
  if (settings.limitRequestRates) {
    await countAgainstLimit(db, `resets from ${callerNetwork(request)} for ${email}`, FROM_ONE_NETWORK, now);
    if (!(await takeUse(db, `resets for ${email}`, UNDER_ATTACK_PAST, now))) {
      // Anyone can get an IPv6 /48, which is 65,536 networks.
      const site = callerNetwork(request, 48);
      await countAgainstLimit(db, `further resets from ${site} for ${email}`, FOR_AN_ATTACKED_ADDRESS, now);
    }
  }
  const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  await enqueue(db, mailResetCode, {
    userId: user?.id ?? null,
    asker: askerOf(request, email),
    askedAt: now.getTime(),
  });
}
