import type { Trx } from '../../db/schema';

/** The replies always go, since they often greet the customer by name. The stars stay, so no rating changes. */
export async function eraseReviewTexts(
  trx: Trx,
  customerId: string,
  { commentsToo }: { commentsToo: boolean },
): Promise<void> {
  await trx
    .updateTable('reviews')
    .set({ reply: null, ...(commentsToo && { comment: null }) })
    .where('customerId', '=', customerId)
    .execute();
}
