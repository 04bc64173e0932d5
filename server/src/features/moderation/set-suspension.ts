import type { moderationApi } from '@tradesman/contract/api/moderation';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { lockDiaries } from '../availability/diary-lock';
import { cancelActiveBookings } from '../bookings/cancel-active-bookings';
import { refreshListings } from '../search/refresh-listings';
import { recordAction } from './action-log';
import { tellDecision } from './decision-news';

// Otherwise one operator could lock out all the others.
const IS_OPERATOR: Translated = {
  en: 'An operator cannot be suspended. Have their role revoked first.',
  fr: 'Un opérateur ne peut pas être suspendu. Faites d’abord retirer son rôle.',
};

/** A repeat changes nothing. */
export function setSuspension(
  call: Call<typeof moderationApi.suspend>,
  action: 'account_suspended' | 'account_restored',
): Promise<void> {
  const { db, params, now } = call;
  const { reason } = call.body;
  const suspensionReason = action === 'account_suspended' ? reason : null;
  return db.transaction().execute(async (trx) => {
    await lockDiaries(trx, [params.id]);
    const user = await trx
      .selectFrom('users')
      .select(['id', 'role', 'isOperator', 'suspensionReason'])
      .where('id', '=', params.id)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow(notFound);
    if (user.suspensionReason === suspensionReason) return;
    if (suspensionReason) {
      if (user.isOperator) throw new ApiError('forbidden', { message: IS_OPERATOR });
      await cancelActiveBookings(trx, { cause: 'suspension', userId: user.id }, now);
    }
    await trx.updateTable('users').set({ suspensionReason }).where('id', '=', user.id).execute();
    if (user.role === 'tradesperson') await refreshListings(trx, [user.id], now);

    await recordAction(trx, call, { action, subjectId: user.id, detail: reason });
    await tellDecision(trx, user.id, { action, reason }, now);
  });
}
