import type { authApi } from '@tradesman/contract/api/auth';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import { ApiError } from '../../http/api-error';
import { callerNetwork } from '../../http/caller-network';
import type { Call } from '../../http/route';
import { forgiveGuesses } from './guess-throttle';
import { afterNewPassword } from './new-password';
import { askerOf, tryResetCode } from './reset-codes';
import { slowHash } from './slow-hash';

const badCode = (): ApiError => new ApiError('bad_code', { fields: { code: ERROR_MESSAGES.bad_code } });

export async function confirmReset({
  db,
  request,
  body,
  now,
}: Call<typeof authApi.confirmReset>): Promise<void> {
  const asker = askerOf(request, body.email);
  const code = await tryResetCode(db, body, asker, now);
  if (!code) throw badCode();
  const passwordHash = await slowHash(body.password);

  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', code.userId).execute();
    // Of two uses at the same moment, only one finds the code still there.
    await trx
      .deleteFrom('resetCodes')
      .where((eb) => eb.and(code))
      .returning('userId')
      .executeTakeFirstOrThrow(badCode);
    await afterNewPassword(trx, code.userId, now);
    // People reset a password after failing to remember it, and then want to sign in.
    await forgiveGuesses(trx, { network: callerNetwork(request), email: body.email });
  });
}
