import type { dataRightsApi } from '@tradesman/contract/api/data-rights';
import { changeDiary } from '../../db/change-diary';
import type { Call } from '../../http/route';
import { removeAllCalendars } from '../calendars/change-calendars';
import { removeFeed } from '../calendars/own-feed';
import { callOffWork } from '../jobs/call-off-work';
import { emptyUser } from '../people/account/empty-user';
import { setStanding } from '../people/account/update-account';
import { endSessions } from '../people/auth/end-sessions';
import { dropResetCodes } from '../people/auth/reset-codes';
import { eraseReviewTexts } from '../reviews/remove-content';
import { warnOfPurge } from './warn-of-purge';

/** What happens at once. The purge removes the rest. */
export function deleteAccount(call: Call<typeof dataRightsApi.deleteAccount>): Promise<void> {
  const { caller, query, now } = call;
  return changeDiary(call, caller.id, async (trx, alsoChange) => {
    await callOffWork(trx, alsoChange, { cause: 'deletion', user: caller }, now);
    await warnOfPurge(trx, caller, now);
    await setStanding(trx, caller.id, { deletionRequestedAt: now });
    await emptyUser(trx, caller.id);
    await dropResetCodes(trx, caller.id);
    await endSessions(trx, caller.id);
    await removeFeed(trx, caller.id);
    await removeAllCalendars(trx, caller.id);
    await eraseReviewTexts(trx, caller.id, { commentsToo: query.eraseReviews });
  });
}
