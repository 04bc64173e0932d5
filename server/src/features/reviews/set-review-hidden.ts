import type { Trx } from '../../db/schema';
import { notFound } from '../../http/api-error';
import { lockDiaries } from '../availability/diary-lock';
import { recountRatings } from './recount-ratings';

/** Hides a review or shows it again, and the rating follows. It takes a diary lock, so call it before any row lock. */
export async function setReviewHidden(trx: Trx, reviewId: string, hidden: boolean, now: Date): Promise<void> {
  const { tradespersonId } = await trx
    .selectFrom('reviews')
    .select('tradespersonId')
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow(notFound);
  await lockDiaries(trx, [tradespersonId]);
  await trx.updateTable('reviews').set({ hidden }).where('id', '=', reviewId).execute();
  await recountRatings(trx, [tradespersonId], now);
}
