import type { authApi } from '@tradesman/contract/api/auth';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import type { Translated } from '@tradesman/contract/text/language';
import { ApiError } from '../../../http/api-error';
import { callerNetwork } from '../../../http/caller-network';
import type { Call } from '../../../http/route';
import { checkProof } from './check-proof';
import { forgiveGuesses } from './guess-throttle';
import { retireOldPassword } from './new-password';
import { askerOf, giveTryBack, tryResetCode } from './reset-codes';

const badCode = (): ApiError => new ApiError('bad_code', { fields: { code: ERROR_MESSAGES.bad_code } });

const WRONG_PROOF: Translated = {
  en: 'This is not the account’s phone number or one of its addresses.',
  fr: 'Ce n’est ni le numéro de téléphone du compte ni l’une de ses adresses.',
};

export async function confirmReset(call: Call<typeof authApi.confirmReset>): Promise<void> {
  const { db, request, body, now } = call;
  const asker = askerOf(request, body.email);
  const code = await tryResetCode(db, body, asker, now);
  if (!code) throw badCode();

  // Only after the code, so that nobody else learns what the account holds.
  const proof = await checkProof(db, code.userId, body.proof);
  if (proof === 'wrong')
    throw new ApiError('bad_code', { message: WRONG_PROOF, fields: { proof: WRONG_PROOF } });
  if (proof === 'missing') {
    await giveTryBack(db, code, asker);
    throw new ApiError('proof_required');
  }

  const passwordHash = await call.hashPassword(body.password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', code.userId).execute();
    // Of two uses at the same moment, only one finds the code still there.
    await trx
      .deleteFrom('resetCodes')
      .where((eb) => eb.and(code))
      .returning('userId')
      .executeTakeFirstOrThrow(badCode);
    await retireOldPassword(trx, call, code.userId);
    // People reset a password after failing to remember it, and then want to sign in.
    await forgiveGuesses(trx, { network: callerNetwork(request), email: body.email });
  });
}
