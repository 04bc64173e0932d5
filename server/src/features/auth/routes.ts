import { authApi } from '@tradesman/contract/api/auth';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { signIn } from './sign-in';
import { signUp } from './sign-up';

export const auth: Feature = {
  routes: [
    route(authApi.signUp, signUp),
    route(authApi.signIn, signIn),
    route(authApi.signOut, async ({ db, caller }) => {
      await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    }),
  ],
};
