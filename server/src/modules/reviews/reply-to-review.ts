import type { reviewsApi } from '@tradesman/contract/api/reviews';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { notifyParty } from '../jobs/bookings/notify-party';
import { firstBookingOf, readOwnBooking } from '../jobs/bookings/read-bookings';
import { hasBlocked } from '../people/blocks/blocks';
import { REPLIED } from './review-notifications';

const AUTHOR_GONE: Translated = {
  en: 'This customer has deleted their account, so their review takes no reply.',
  fr: 'Ce client a supprimé son compte : il n’est plus possible de répondre à son avis.',
};

// The same for a block as for a removal, so that it does not reveal the block.
const CLOSED: Translated = {
  en: 'You can no longer reply to this review.',
  fr: 'Vous ne pouvez plus répondre à cet avis.',
};

export function replyToReview({
  db,
  caller,
  params,
  body,
  now,
}: Call<typeof reviewsApi.reply>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const review = trx.updateTable('reviews').where('id', '=', params.id);
    const { bookingId, customerId, firstRepliedAt, replyRemoved } = await review
      .set({ reply: body.text })
      .where('tradespersonId', '=', caller.id)
      .where('hidden', '=', false)
      .returning(['customerId', 'firstRepliedAt', 'replyRemoved'])
      .returning((eb) => firstBookingOf(eb.ref('reviews.jobId')).as('bookingId'))
      .executeTakeFirstOrThrow(notFound);
    // Read with the review locked: a deletion has either ended by now, or will erase this reply.
    const booking = await readOwnBooking(trx, bookingId, caller);
    if (booking.customer.deleted && body.text) throw new ApiError('review_closed', { message: AUTHOR_GONE });
    if (body.text && (replyRemoved || (await hasBlocked(trx, customerId, caller.id))))
      throw new ApiError('review_closed', { message: CLOSED });
    // The customer is told once, so that rewording is no way to pester them.
    if (firstRepliedAt || body.text === null) return;

    await review.set({ firstRepliedAt: now }).execute();
    if (await hasBlocked(trx, caller.id, customerId)) return;
    await notifyParty(trx, booking, 'customer', REPLIED, now);
  });
}
