import type { blocksApi } from '@tradesman/contract/api/blocks';
import type { Translated } from '@tradesman/contract/text/language';
import { invalidField, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { cancelActiveBookings } from '../bookings/cancel-active-bookings';

const ONESELF: Translated = { en: 'You cannot block yourself.', fr: 'Vous ne pouvez pas vous bloquer.' };

export async function blockUser({ db, caller, params, now }: Call<typeof blocksApi.block>): Promise<void> {
  if (params.userId === caller.id) throw invalidField('userId', ONESELF);
  await db.transaction().execute(async (trx) => {
    const other = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', params.userId)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow(notFound);
    await cancelActiveBookings(trx, { cause: 'block', userId: caller.id, otherId: other.id }, now);
    await trx
      .insertInto('blocks')
      .values({ blockerId: caller.id, blockedId: other.id, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
