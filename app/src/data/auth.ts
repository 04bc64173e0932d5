import type { authApi } from '@tradesman/contract/api/auth';
import type { Sent } from '@tradesman/contract/api/endpoint';
import { useTranslation } from 'react-i18next';
import { ApiFailure, failedWith } from './client';
import { useSession } from './session';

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
