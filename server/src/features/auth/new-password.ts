import type { Trx } from '../../db/schema';
import { enqueue } from '../../jobs/queue';
import { presentAddress } from '../account/email-addresses';
import { mailChange } from '../account/mail-account-news';
import { endFeedForNewPassword } from '../calendars/own-feed';
import { endSessions } from './end-sessions';
import { dropResetCodes } from './reset-codes';

/** Closes every way in that the old password could have opened, and tells the owner. */
export async function afterNewPassword(
  trx: Trx,
  userId: string,
  now: Date,
  keptSessionId?: string,
): Promise<void> {
  await dropResetCodes(trx, userId);
  await endSessions(trx, userId, keptSessionId);
  await endFeedForNewPassword(trx, userId, now);
  const address = await presentAddress(trx, userId);
  await enqueue(trx, mailChange, { addressId: address.id, changed: 'password' });
}
