import type { moderationApi } from '@tradesman/contract/api/moderation';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { lockDiaries } from '../availability/diary-lock';
import { recountRatings } from '../reviews/recount-ratings';
import { recordAction } from './action-log';
import { tellDecision } from './decision-news';

const ONES_OWN: Translated = {
  en: 'Another operator must judge a review that you wrote or received.',
  fr: 'Un avis que vous avez écrit ou reçu doit être jugé par un autre opérateur.',
};

/** Whoever wrote the text is told. A repeat changes nothing. */
export function moderateReview(
  call: Call<typeof moderationApi.restoreReview>,
  action: 'review_hidden' | 'review_restored' | 'reply_removed',
  reason?: string,
): Promise<void> {
  const { db, caller, params, now } = call;
  return db.transaction().execute(async (trx) => {
    const review = trx.selectFrom('reviews').selectAll().where('id', '=', params.id);
    const { id, bookingId, customerId, tradespersonId } = await review.executeTakeFirstOrThrow(notFound);
    if ([customerId, tradespersonId].includes(caller.id))
      throw new ApiError('forbidden', { message: ONES_OWN });

    await lockDiaries(trx, [tradespersonId]);
    const { hidden, reply } = await review.executeTakeFirstOrThrow(notFound);
    const doneAlready = { review_hidden: hidden, review_restored: !hidden, reply_removed: !reply };
    if (doneAlready[action]) return;

    const ofReply = action === 'reply_removed';
    const change = ofReply ? { reply: null } : { hidden: !hidden };
    await trx.updateTable('reviews').set(change).where('id', '=', id).execute();
    if (!ofReply) await recountRatings(trx, [tradespersonId], now);

    const [subjectId, otherPartyId] = ofReply ? [tradespersonId, customerId] : [customerId, tradespersonId];
    await recordAction(trx, call, { action, subjectId, otherPartyId, targetId: id, detail: reason });
    await tellDecision(trx, subjectId, { action, reason, bookingId }, now);
  });
}
