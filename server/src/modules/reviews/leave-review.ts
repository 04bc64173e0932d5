import type { Answer } from '@tradesman/contract/api/endpoint';
import type { reviewsApi } from '@tradesman/contract/api/reviews';
import { whyNotReviewable } from '@tradesman/contract/rules/reviews';
import type { Translated } from '@tradesman/contract/text/language';
import { sql } from 'kysely';
import { ApiError } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { changeOwnBooking } from '../jobs/bookings/change-own-booking';
import { notifyParty } from '../jobs/bookings/notify-party';
import { publicNameOf } from './public-name';
import { recountRatings } from './recount-ratings';
import { REPLACED, REVIEWED } from './review-notifications';
import { showReview } from './show-review';

type Create = typeof reviewsApi.create;

const GONE: Translated = {
  en: 'This tradesperson has deleted their account.',
  fr: 'Cet artisan a supprimé son compte.',
};

export const leaveReview = createOnce(insertReview, findReview);

function insertReview(call: Call<Create>): Promise<Answer<Create>> {
  const { caller, body, newId: id, now, language } = call;
  return changeOwnBooking(call, body.bookingId, async (trx, booking) => {
    await lockCaller(trx, caller);
    const refusal = whyNotReviewable(booking, now);
    if (refusal) throw new ApiError(refusal);
    if (booking.tradesperson.deleted) throw new ApiError('review_closed', { message: GONE });

    const job = { jobId: booking.jobId, customerId: caller.id, tradespersonId: booking.tradesperson.id };
    const opinion = {
      stars: body.stars,
      comment: body.comment?.trim() ? body.comment : null,
      visitIds: sql<
        string[]
      >`array(select id from bookings where job_id = ${job.jobId} and status = 'completed')`,
      createdAt: now,
    };
    // A replacement keeps the review's id, so that an open report follows it. The reply answered other words.
    const replacement = { ...opinion, replacementId: id, reply: null, firstRepliedAt: null };
    const review = await trx
      .insertInto('reviews')
      .values({ ...job, ...opinion, id, serviceName: await publicNameOf(trx, booking) })
      .onConflict((conflict) =>
        conflict
          .column('jobId')
          .doUpdateSet(replacement)
          .where('reviews.id', '!=', id)
          .where('reviews.replacementId', 'is distinct from', id),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('already_reviewed'));
    await recountRatings(trx, [job.tradespersonId]);
    await notifyParty(trx, booking, 'tradesperson', booking.reviewed ? REPLACED : REVIEWED, now);
    return {
      ...job,
      bookingId: booking.id,
      ...showReview({ ...review, customerName: booking.customer.displayName }, language),
    };
  });
}

/** A review that an operator has hidden is not shown to its author either. */
async function findReview({
  db,
  caller,
  body,
  newId,
  language,
}: Call<Create>): Promise<Answer<Create> | undefined> {
  const review = await db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'customerId')
    .selectAll('reviews')
    .select('displayName as customerName')
    .where((where) => where.and({ customerId: caller.id, hidden: false }))
    .where((where) => where.or({ 'reviews.id': newId, replacementId: newId }))
    .executeTakeFirst();
  return review && { ...review, ...showReview(review, language), bookingId: body.bookingId };
}
