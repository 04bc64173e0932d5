import type { Trx } from '../../db/schema';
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
}
