import type { Trx } from '../../db/schema';

/** The stars stay, so no rating changes. The replies go too, since they may quote what was erased. */
export async function eraseReviewTexts(trx: Trx, customerId: string): Promise<void> {
  await trx
    .updateTable('reviews')
    .set({ comment: null, reply: null })
    .where('customerId', '=', customerId)
    .execute();
}
