import { enqueue } from '../../../background/queue';
import type { Trx } from '../../../db/schema';
import type { Hooks } from '../../../feature';
import { mailChange } from '../account/account-mail';
import { presentAddress } from '../account/email-addresses';
import { endSessions } from './end-sessions';
import { dropResetCodes } from './reset-codes';

/** Closes every way in that the old password could have opened, and tells the owner. */
export async function retireOldPassword(
  trx: Trx,
  { afterNewPassword, now }: Hooks & { now: Date },
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await dropResetCodes(trx, userId);
  await endSessions(trx, userId, keptSessionId);
  for (const step of afterNewPassword) await step(trx, userId, now);
  const address = await presentAddress(trx, userId);
  await enqueue(trx, mailChange, { addressId: address.id, changed: 'password' });
}
