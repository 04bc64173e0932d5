import type { dataRightsApi } from '@tradesman/contract/api/data-rights';
import type { Call } from '../../http/route';
import { emptyUser } from '../account/empty-user';
import { endSessions } from '../auth/end-sessions';
import { dropResetCodes } from '../auth/reset-codes';
import { cancelActiveBookings } from '../bookings/cancel-active-bookings';
import { removeFeed } from '../calendars/own-feed';
import { eraseReviewTexts } from '../reviews/erase-review-texts';
import { refreshListings } from '../search/refresh-listings';

/** What happens at once. The purge removes the rest. */
export function deleteAccount({
  db,
  caller,
  query,
  now,
}: Call<typeof dataRightsApi.deleteAccount>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await cancelActiveBookings(trx, { cause: 'deletion', userId: caller.id }, now);
    await trx.updateTable('users').set({ deletionRequestedAt: now }).where('id', '=', caller.id).execute();
    await emptyUser(trx, caller.id);
    await dropResetCodes(trx, caller.id);
    await endSessions(trx, caller.id);
    await removeFeed(trx, caller.id);
    await eraseReviewTexts(trx, caller.id, { commentsToo: query.eraseReviews });
    if (caller.role === 'tradesperson') await refreshListings(trx, [caller.id], now);
  });
}
