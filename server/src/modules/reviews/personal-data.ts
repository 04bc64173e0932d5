import { sql } from 'kysely';
import { deleteRows } from '../../db/erase-rows';
import { inPages, rowsInPages } from '../../db/in-pages';
import type { Feature } from '../../feature';
import { firstBookingOf } from '../jobs/bookings/read-bookings';
import { REVIEWS_ON_SHOW } from './read-reviews';
import { showReview, type StoredReview } from './show-review';

export const personalData: Feature['personalData'] = {
  reviews: {
    async export(db, userId) {
      const written = db
        .selectFrom('reviews')
        .select(['id', 'tradespersonId', 'serviceName', 'stars', 'comment'])
        .select(['hidden', 'createdAt'])
        .select((eb) => firstBookingOf(eb.ref('reviews.jobId')).as('bookingId'))
        .where('customerId', '=', userId);
      const received = inPages<StoredReview & { seq: number }>(
        async (limit, after) => {
          const { rows } = await sql<StoredReview & { seq: number }>`
            ${REVIEWS_ON_SHOW} and tradesperson_id = ${userId} and seq > ${after?.seq ?? 0}
            order by seq limit ${limit}`.execute(db);
          return rows;
        },
        (review) => showReview(review, 'en'),
      );
      return { written: rowsInPages([written]), received };
    },
    // A customer's reviews stay. The replies to them went at the deletion itself.
    erase: [deleteRows('reviews', ['tradespersonId'])],
  },
  starCounts: {
    ownedBy: ['tradespersonId'],
    export: (db, userId) =>
      db.selectFrom('starCounts').select('counts').where('tradespersonId', '=', userId).executeTakeFirst(),
  },
};
