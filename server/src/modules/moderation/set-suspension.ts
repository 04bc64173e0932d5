import type { moderationApi } from '@tradesman/contract/api/moderation';
import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary } from '../../db/change-diary';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { callOffWork } from '../jobs/call-off-work';
import { setStanding } from '../people/account/update-account';
import { recordAction } from './action-log';
import { tellDecision } from './decision-notifications';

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
  const { params, now } = call;
  const { reason } = call.body;
  const suspensionReason = action === 'account_suspended' ? reason : null;
  return changeDiary(call, params.id, async (trx, alsoChange) => {
    const user = await trx
      .selectFrom('users')
      .select(['id', 'role', 'isOperator', 'suspensionReason'])
      .where('id', '=', params.id)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow(notFound);
    if (user.suspensionReason === suspensionReason) return;
    if (suspensionReason) {
      if (user.isOperator) throw new ApiError('forbidden', { message: IS_OPERATOR });
      await callOffWork(trx, alsoChange, { cause: 'suspension', user }, now);
    }
    await setStanding(trx, user.id, { suspensionReason });

    await recordAction(trx, call, { action, subjectId: user.id, detail: reason });
    await tellDecision(trx, user.id, { action, reason }, now);
  });
}
