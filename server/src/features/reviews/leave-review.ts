import type { Answer } from '@tradesman/contract/api/endpoint';
import type { reviewsApi } from '@tradesman/contract/api/reviews';
import { whyNotReviewable } from '@tradesman/contract/rules/reviews';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError } from '../../http/api-error';
import { lockCaller } from '../../http/lock-caller';
import type { Call } from '../../http/route';
import { tellParty } from '../bookings/booking-notice';
import { changeOwnBooking } from '../bookings/change-own-booking';
import { updateBooking } from '../bookings/update-booking';
import { recountRatings } from './recount-ratings';
import { REVIEWED } from './review-news';
import { showReview } from './show-review';

type Create = typeof reviewsApi.create;

const GONE: Translated = {
  en: 'This tradesperson has deleted their account.',
  fr: 'Cet artisan a supprimé son compte.',
};

export function leaveReview({ db, caller, body, now, language }: Call<Create>): Promise<Answer<Create>> {
  return changeOwnBooking({ db, caller, params: { id: body.bookingId } }, async (trx, booking) => {
    await lockCaller(trx, caller);
    const refusal = whyNotReviewable(booking, now);
    if (refusal) throw new ApiError(refusal);
    if (booking.tradesperson.deleted) throw new ApiError('review_closed', { message: GONE });

    const job = { bookingId: booking.id, customerId: caller.id, tradespersonId: booking.tradespersonId };
    const comment = body.comment?.trim() ? body.comment : null;
    const review = await trx
      .insertInto('reviews')
      .values({ ...job, serviceName: booking.serviceName, stars: body.stars, comment, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await updateBooking(trx, booking.id, { reviewed: true }, now);
    await recountRatings(trx, [booking.tradespersonId], now);
    await tellParty(trx, booking, 'tradesperson', REVIEWED, now);
    return { ...job, ...showReview({ ...review, customerName: booking.customer.displayName }, language) };
  });
}
