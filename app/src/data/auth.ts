import { useQuery } from '@tanstack/react-query';
import { authApi, RESET_CODE_MINUTES, type SignedIn } from '@tradesman/contract/api/auth';
import type { Sent } from '@tradesman/contract/api/endpoint';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { ApiFailure, failedWith } from './client';
import { mayHaveArrived, untilAnswered } from './lost-replies';
import { useSession } from './session';
import { ACCOUNT_PREFIX } from './stored-account';

const RESET_KEY = `${ACCOUNT_PREFIX}reset`;

export function useSignIn(): (sent: Sent<typeof authApi.signIn>) => Promise<void> {
  const { api } = useSession();
  return useEnter((sent) => api(authApi.signIn, sent));
}

/** After a lost reply, the address may be taken by the very account that it made, which its password then opens. */
export function useSignUp(): (sent: Sent<typeof authApi.signUp>) => Promise<void> {
  const { api } = useSession();
  const lostReply = useRef(false);
  return useEnter((sent) =>
    untilAnswered(() =>
      api(authApi.signUp, sent).catch((error: unknown) => {
        lostReply.current ||= mayHaveArrived(error);
        if (!lostReply.current || !failedWith(error, 'email_taken')) throw error;
        return api(authApi.signIn, sent).catch((failure: unknown) => {
          throw mayHaveArrived(failure) ? failure : error;
        });
      }),
    ),
  );
}

/** Signs this device in. The sign-in screens then close by themselves. */
function useEnter<Request>(door: (sent: Request) => Promise<SignedIn>): (sent: Request) => Promise<void> {
  const { signIn } = useSession();
  const { t } = useTranslation('account');
  return async (sent) => {
    try {
      await signIn(await door(sent));
    } catch (error) {
      if (!failedWith(error, 'unreachable', 'unavailable', 'internal')) throw error;
      throw new ApiFailure(error.code, t('signIn.unreachable'));
    }
  };
}

/** Remembers the address, since the phone may close the app while its user fetches the code. */
export function useRequestResetCode(): (email: string) => Promise<void> {
  const { api } = useSession();
  const { storage } = useDevice();
  return async (email) => {
    await api(authApi.requestReset, { body: { email } });
    const until = Date.now() + RESET_CODE_MINUTES * MINUTE;
    await storage.setItem(RESET_KEY, JSON.stringify({ email, until })).catch(() => {});
  };
}

/** The address for which this device asked for a code that should still work. */
export function useResetUnderWay(): string | null | undefined {
  const { storage } = useDevice();
  return useQuery({
    queryKey: [RESET_KEY],
    async queryFn() {
      const stored = await storage.getItem(RESET_KEY);
      const reset = JSON.parse(stored ?? 'null') as { email: string; until: number } | null;
      if (reset && reset.until > Date.now()) return reset.email;
      await storage.removeItem(RESET_KEY);
      return null;
    },
    networkMode: 'always',
    gcTime: 0,
  }).data;
}
