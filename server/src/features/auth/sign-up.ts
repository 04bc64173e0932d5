import type { authApi, SignedIn } from '@tradesman/contract/api/auth';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { openSession } from './open-session';
import { hashPassword } from './passwords';

export async function signUp({ db, body, language, now }: Call<typeof authApi.signUp>): Promise<SignedIn> {
  const { email, role, displayName = '' } = body;
  const passwordHash = await hashPassword(body.password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .insertInto('users')
      .values({ email, role, displayName, passwordHash, language, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new ApiError('email_taken', { fields: { email: ERROR_MESSAGES.email_taken } });
    return openSession(trx, user.id, now);
  });
}
