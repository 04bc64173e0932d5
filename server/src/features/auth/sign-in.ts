import type { authApi, SignedIn } from '@tradesman/contract/api/auth';
import { ApiError } from '../../http/api-error';
import type { Call } from '../../http/route';
import { checkPassword } from './check-password';
import { openSession } from './open-session';

export async function signIn(call: Call<typeof authApi.signIn>): Promise<SignedIn> {
  const account = await checkPassword(call, call.body.email, call.body.password);
  if (!account) throw new ApiError('wrong_credentials');
  return openSession(call.db, account, call.now);
}
