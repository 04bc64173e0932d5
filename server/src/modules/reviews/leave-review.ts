import type { Answer } from '@tradesman/contract/api/endpoint';
import type { reviewsApi } from '@tradesman/contract/api/reviews';
import { whyNotReviewable } from '@tradesman/contract/rules/reviews';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError } from '../../http/api-error';
import { createOnce } from '../../http/create-once';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { changeOwnBooking } from '../jobs/bookings/change-own-booking';
import { notifyParty } from '../jobs/bookings/notify-party';
import { firstBookingOf } from '../jobs/bookings/read-bookings';
import { recountRatings } from './recount-ratings';
import { REVIEWED } from './review-notifications';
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
    const comment = body.comment?.trim() ? body.comment : null;
    const review = await trx
      .insertInto('reviews')
      .values({ ...job, id, serviceName: booking.serviceName, stars: body.stars, comment, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recountRatings(trx, [job.tradespersonId]);
    await notifyParty(trx, booking, 'tradesperson', REVIEWED, now);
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
  newId,
  language,
}: Call<Create>): Promise<Answer<Create> | undefined> {
  const review = await db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'customerId')
    .selectAll('reviews')
    .select((eb) => ['displayName as customerName', firstBookingOf(eb.ref('reviews.jobId')).as('bookingId')])
    .where((where) => where.and({ 'reviews.id': newId, hidden: false }))
    .executeTakeFirst();
  return review && { ...review, ...showReview(review, language), customerId: caller.id };
}
