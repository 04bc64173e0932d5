import type { authApi, SignedIn } from '@tradesman/contract/api/auth';
import { UNNAMED } from '@tradesman/contract/text/account-names';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { adoptAddress } from '../account/email-addresses';
import { openSession } from './sign-in';

export const emailTaken = (): ApiError =>
  new ApiError('email_taken', { fields: { email: ERROR_MESSAGES.email_taken } });

export async function signUp(call: Call<typeof authApi.signUp>): Promise<SignedIn> {
  const { db, body, language, now } = call;
  const { email, role, password } = body;
  const displayName = body.displayName || UNNAMED[role][language];
  const passwordHash = await call.hashPassword(password);

  return db.transaction().execute(async (trx) => {
    const { id } = await trx
      .insertInto('users')
      .values({ email, role, displayName, passwordHash, language, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(emailTaken);
    await adoptAddress(trx, id, email, now);
    return openSession(trx, { id, passwordHash }, now);
  });
}
