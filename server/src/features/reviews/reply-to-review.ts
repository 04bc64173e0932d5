import type { reviewsApi } from '@tradesman/contract/api/reviews';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { tellParty } from '../bookings/booking-notice';
import { readOwnBooking } from '../bookings/read-bookings';
import { REPLIED } from './review-news';

export function replyToReview({
  db,
  caller,
  params,
  body,
  now,
}: Call<typeof reviewsApi.reply>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const review = trx.updateTable('reviews').where('id', '=', params.id);
    const { bookingId, firstRepliedAt } = await review
      .set({ reply: body.text })
      .where('tradespersonId', '=', caller.id)
      .where('hidden', '=', false)
      .returning(['bookingId', 'firstRepliedAt'])
      .executeTakeFirstOrThrow(notFound);
    // The customer is told once, so that rewording is no way to pester them.
    if (firstRepliedAt || body.text === null) return;

    await review.set({ firstRepliedAt: now }).execute();
    const booking = await readOwnBooking(trx, bookingId, caller);
    if (!booking.blocked) await tellParty(trx, booking, 'customer', REPLIED, now);
  });
}
