import { sql } from 'kysely';
import type { Feature } from '../../feature';
import { REVIEWS_ON_SHOW } from './read-reviews';
import { showReview, type StoredReview } from './show-review';

export const personalData: Feature['personalData'] = {
  reviews: {
    async export(db, userId) {
      const written = await db
        .selectFrom('reviews')
        .select([
          'id',
          'bookingId',
          'tradespersonId',
          'serviceName',
          'stars',
          'comment',
          'hidden',
          'createdAt',
        ])
        .where('customerId', '=', userId)
        .orderBy('seq')
        .execute();
      const received =
        await sql<StoredReview>`${REVIEWS_ON_SHOW} and tradesperson_id = ${userId} order by seq`.execute(db);
      return { written, received: received.rows.map((review) => showReview(review, 'en')) };
    },

    async erase(trx, userId) {
      await trx.deleteFrom('reviews').where('tradespersonId', '=', userId).execute();
      // A customer's reviews stay, but a reply often greets them by name.
      await trx.updateTable('reviews').set({ reply: null }).where('customerId', '=', userId).execute();
    },
  },
  starCounts: {
    export: (db, userId) =>
      db.selectFrom('starCounts').select('counts').where('tradespersonId', '=', userId).executeTakeFirst(),
    erase: (trx, userId) => trx.deleteFrom('starCounts').where('tradespersonId', '=', userId).execute(),
  },
};
