import { useQuery } from '@tanstack/react-query';
import { authApi, RESET_CODE_MINUTES } from '@tradesman/contract/api/auth';
import type { Sent } from '@tradesman/contract/api/endpoint';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { ApiFailure, failedWith } from './client';
import { useSession } from './session';
import { ACCOUNT_PREFIX } from './stored-account';

const RESET_KEY = `${ACCOUNT_PREFIX}reset`;

/** Signs this device in through either door. The layouts then move on by themselves. */
export function useEnter<Door extends typeof authApi.signIn | typeof authApi.signUp>(
  door: Door,
): (sent: Sent<Door>) => Promise<void> {
  const { api, signIn } = useSession();
  const { t } = useTranslation('account');
  return async (sent) => {
    try {
      await signIn(await api(door, sent));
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
