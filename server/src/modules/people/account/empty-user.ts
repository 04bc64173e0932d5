import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import { sql } from 'kysely';
import type { Trx } from '../../../db/schema';

/** Leaves only the id and the role, which other people's bookings refer to. */
export async function emptyUser(trx: Trx, userId: string): Promise<void> {
  const { customer, tradesperson } = FORMER_NAME;
  await trx
    .updateTable('users')
    .set({
      displayName: sql`case role when 'customer' then ${customer.en} else ${tradesperson.en} end`,
      email: null,
      passwordHash: null,
      phone: null,
      photoId: null,
      notificationsOn: false,
      isOperator: false,
      suspensionReason: null,
    })
    .where('id', '=', userId)
    .execute();
  await trx.deleteFrom('emailAddresses').where('userId', '=', userId).execute();
}
