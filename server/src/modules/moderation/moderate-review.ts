import type { moderationApi } from '@tradesman/contract/api/moderation';
import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary } from '../../db/change-diary';
import type { Trx } from '../../db/schema';
import type { Caller } from '../../http/access';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { firstBookingOf } from '../jobs/bookings/read-bookings';
import { removeReply, setReviewsHidden } from '../reviews/remove-content';
import { recordAction } from './action-log';
import { tellDecision } from './decision-notifications';

const ONES_OWN: Translated = {
  en: 'Another operator must judge a review that you wrote or received.',
  fr: 'Un avis que vous avez écrit ou reçu doit être jugé par un autre opérateur.',
};

/** Refuses an operator who is the author, has reviewed them or has been reviewed by them. */
export async function requireImpartial(trx: Trx, operator: Caller, authorId: string): Promise<void> {
  const both = [operator.id, authorId];
  const between = await trx
    .selectFrom('reviews')
    .select('id')
    .where('customerId', 'in', both)
    .where('tradespersonId', 'in', both)
    .limit(1)
    .executeTakeFirst();
  if (between || operator.id === authorId) throw new ApiError('forbidden', { message: ONES_OWN });
}

/** Whoever wrote the text is told. A repeat changes nothing. */
export async function moderateReview(
  call: Call<typeof moderationApi.restoreReview>,
  action: 'review_hidden' | 'review_restored' | 'reply_removed',
  reason?: string,
): Promise<void> {
  const { db, caller, params, now } = call;
  const { id, bookingId, customerId, tradespersonId } = await db
    .selectFrom('reviews')
    .select(['id', 'customerId', 'tradespersonId'])
    .select((eb) => firstBookingOf(eb.ref('reviews.jobId')).as('bookingId'))
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow(notFound);
  return changeDiary(call, tradespersonId, async (trx, alsoChange) => {
    const ofReply = action === 'reply_removed';
    const [subjectId, otherPartyId] = ofReply ? [tradespersonId, customerId] : [customerId, tradespersonId];
    await requireImpartial(trx, caller, subjectId);

    const changed = ofReply
      ? await removeReply(trx, { id })
      : await setReviewsHidden(trx, { id }, action === 'review_hidden', alsoChange);
    if (!changed) return;
    await recordAction(trx, call, { action, subjectId, otherPartyId, targetId: id, detail: reason });
    await tellDecision(trx, subjectId, { action, reason, bookingId }, now);
  });
}

export function hideAllReviews(call: Call<typeof moderationApi.hideAllReviews>): Promise<void> {
  const { caller, params, now } = call;
  const { reason } = call.body;
  return changeDiary(call, params.id, async (trx, alsoChange) => {
    const { id } = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(notFound);
    await requireImpartial(trx, caller, id);
    if (!(await setReviewsHidden(trx, { customerId: id }, true, alsoChange))) return;
    await recordAction(trx, call, { action: 'all_reviews_hidden', subjectId: id, detail: reason });
    await tellDecision(trx, id, { action: 'all_reviews_hidden', reason }, now);
  });
}
