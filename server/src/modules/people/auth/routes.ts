import { authApi } from '@tradesman/contract/api/auth';
import type { Feature } from '../../../feature';
import { route } from '../../../http/route';
import { withCheck } from '../../../http/with-check';
import { changeEmail } from './change-email';
import { changePassword } from './change-password';
import { uncommonPassword } from './common-passwords';
import { confirmEmail, resendConfirmingLink } from './confirm-email';
import { confirmReset } from './confirm-reset';
import { endIdleSessions } from './end-sessions';
import { mailResetCode } from './mail-reset-code';
import { requestReset } from './request-reset';
import { dropExpiredResetCodes } from './reset-codes';
import { signIn } from './sign-in';
import { signUp } from './sign-up';

export const auth: Feature = {
  routes: [
    route(withCheck(authApi.signUp, uncommonPassword), signUp),
    route(authApi.signIn, signIn),
    route(authApi.signOut, async ({ db, caller }) => {
      await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    }),
    route(authApi.finishSignOut, async ({ db, body }) => {
      await db.deleteFrom('sessions').where('tokenHash', '=', Buffer.from(body.tokenHash, 'hex')).execute();
    }),
    route(authApi.requestReset, requestReset),
    route(withCheck(authApi.confirmReset, uncommonPassword), confirmReset),
    route(withCheck(authApi.changePassword, uncommonPassword), changePassword),
    route(authApi.changeEmail, changeEmail),
    route(authApi.confirmEmail, confirmEmail),
    route(authApi.resendConfirmingLink, resendConfirmingLink),
  ],
  everyMinute: [endIdleSessions, dropExpiredResetCodes],
  tasks: [mailResetCode],
  personalData: {
    sessions: { ownedBy: ['userId'], key: 'id', export: ['createdAt', 'lastUsedAt'] },
    resetCodes: { ownedBy: ['userId'], key: 'asker', export: ['expiresAt'] },
  },
};
