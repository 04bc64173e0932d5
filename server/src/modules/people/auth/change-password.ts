import type { authApi } from '@tradesman/contract/api/auth';
import type { Call } from '../../../http/route';
import { requireCurrentPassword, wrongCurrentPassword } from './check-password';
import { retireOldPassword } from './new-password';

export async function changePassword(call: Call<typeof authApi.changePassword>): Promise<void> {
  const { db, caller, body } = call;
  const current = await requireCurrentPassword(call, body.currentPassword);
  const passwordHash = await call.hashPassword(body.password);

  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('users')
      .set({ passwordHash })
      .where((eb) => eb.and(current))
      .returning('id')
      .executeTakeFirstOrThrow(wrongCurrentPassword);
    await retireOldPassword(trx, call, caller.id, caller.sessionId);
  });
}
