import type { User } from '@tradesman/contract/api/account';
import type { authApi } from '@tradesman/contract/api/auth';
import { sqlState, UNIQUE_VIOLATION } from '../../../db/driver';
import type { Call } from '../../../http/route';
import { adoptAddress, presentAddress } from '../account/email-addresses';
import { readUser } from '../account/read-user';
import { requireCurrentPassword, wrongCurrentPassword } from './check-password';
import { dropResetCodes } from './reset-codes';
import { emailTaken } from './sign-up';

export async function changeEmail(call: Call<typeof authApi.changeEmail>): Promise<User> {
  const { db, caller, body, now } = call;
  const current = await requireCurrentPassword(call, body.currentPassword);

  try {
    return await db.transaction().execute(async (trx) => {
      await trx
        .updateTable('users')
        .set({ email: body.email })
        .where((eb) => eb.and(current))
        .returning('id')
        .executeTakeFirstOrThrow(wrongCurrentPassword);
      if ((await presentAddress(trx, caller.id)).email !== body.email) {
        await adoptAddress(trx, caller.id, body.email, now);
        // A mistyped address may be a stranger's, who must not keep a way in.
        await dropResetCodes(trx, caller.id);
      }
      return readUser(trx, caller.id);
    });
  } catch (error) {
    throw sqlState(error) === UNIQUE_VIOLATION ? emailTaken() : error;
  }
}
