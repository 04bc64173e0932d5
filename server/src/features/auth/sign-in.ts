import type { authApi, SignedIn } from '@tradesman/contract/api/auth';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { openSession } from './open-session';
import { passwordMatches } from './passwords';

export async function signIn({ db, body, now }: Call<typeof authApi.signIn>): Promise<SignedIn> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', body.email)
    .executeTakeFirst();
  const matches = await passwordMatches(user?.passwordHash, body.password);
  if (!user || !matches) throw new ApiError('wrong_credentials');
  return openSession(db, user.id, now);
}
