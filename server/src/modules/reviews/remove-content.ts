import type { AlsoChange } from '../../db/change-diary';
import { emptyRows, eraseAll } from '../../db/erase-rows';
import { anyOf } from '../../db/expressions';
import type { Trx } from '../../db/schema';
import type { RemoveItem } from '../../user-content';
import { UNNAMED_SERVICE } from '../people/tradespeople/remove-content';
import { recountRatings } from './recount-ratings';

/** Hides or shows one review, or all of an author's, and the ratings follow. False if that was so already. */
export async function setReviewsHidden(
  trx: Trx,
  which: { id: string } | { customerId: string },
  hidden: boolean,
  alsoChange: AlsoChange,
): Promise<boolean> {
  const toChange = { ...which, hidden: !hidden };
  const rated = await trx
    .selectFrom('reviews')
    .select('tradespersonId')
    .distinct()
    .where((where) => where.and(toChange))
    .execute();
  const ids = rated.map(({ tradespersonId }) => tradespersonId);
  await alsoChange(ids);
  const changed = await trx
    .updateTable('reviews')
    .set({ hidden })
    .where((where) => where.and(toChange))
    .where('tradespersonId', '=', anyOf(ids))
    .returning('id')
    .execute();
  await recountRatings(trx, ids);
  return changed.length > 0;
}

/** The review takes no other reply afterwards. False if it had none. */
export async function removeReply(trx: Trx, { id }: { id: string }): Promise<boolean> {
  const removed = await trx
    .updateTable('reviews')
    .set({ reply: null, replyRemoved: true })
    .where('id', '=', id)
    .where('reply', 'is not', null)
    .returning('id')
    .execute();
  return removed.length > 0;
}

export const removeReviewedServiceName: RemoveItem = (trx, { author, text }) =>
  eraseAll(
    trx,
    author.id,
    emptyRows('reviews', (id, where) => where('tradespersonId', '=', id).and('serviceName', '=', text), {
      serviceName: UNNAMED_SERVICE[author.language],
    }),
  );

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
