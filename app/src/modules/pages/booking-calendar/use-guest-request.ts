import { accountApi } from '@tradesman/contract/api/account';
import { router, useFocusEffect } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOnline } from '../../../data/connection';
import { useSession, useUserIfAny } from '../../../data/session';
import { useWaitingRequest } from '../../../data/waiting-request';
import { useDevice } from '../../../device/device';
import type { JobValues } from './booking-values';

/** All that a form needs in order to carry on after signing in. */
interface GuestForm {
  values: JobValues;
}

export type Resumed<Form> = Form & {
  /** False after a restart, when it may be someone else who has signed in. */
  sendsAtOnce: boolean;
};

/** The request that was waiting for the form at this path when the screen started. Undefined until that is known. */
export function useResumedRequest<Form extends GuestForm>(path: string): Resumed<Form> | null | undefined {
  const { request, isFormOpen } = useWaitingRequest<Form>();
  const [resumed, setResumed] = useState<(Resumed<Form> & { path: string }) | null>();
  if (resumed === undefined && request !== undefined) {
    setResumed(
      request && {
        ...request.form,
        path: request.path,
        values: { ...request.form.values, photoUrls: request.photoUrls },
        sendsAtOnce: isFormOpen,
      },
    );
  }
  return resumed && resumed.path !== path ? null : resumed;
}

/**
 * Sends a request whose button its guest pressed before signing in, as soon as the form is ready. Offline it is left
 * for them to send. True until either has happened.
 */
export function useSendOnResuming(
  resumed: Resumed<GuestForm> | null,
  send: () => unknown,
  isReady = true,
): boolean {
  const online = useOnline();
  const isDue = !!useUserIfAny() && !!resumed?.sendsAtOnce;
  const [isWaiting, setWaiting] = useState(isDue);
  if (isWaiting && (isReady || !online)) setWaiting(false);

  const resume = useEffectEvent(() => isDue && online && send());
  useEffect(() => {
    if (!isWaiting) resume();
  }, [isWaiting]);
  return isWaiting;
}

/** Leaves a guest's request waiting, and asks for an account. It stops waiting once its form is in front again. */
export function useAskForAccount<Form extends GuestForm>(
  path: string,
): (form: Form, summary: string) => Promise<void> {
  const { api } = useSession();
  const { region } = useDevice().locale;
  const waiting = useWaitingRequest<Form>();
  const [forget] = useState(() => waiting.forget);
  useFocusEffect(forget);

  return async (form, summary) => {
    const { phone, photoUrls } = form.values;
    // The one field that only the server can judge. Its fault should not wait until an account has been made.
    if (phone) await api(accountApi.checkPhone, { body: { phone, region } });
    waiting.keep({ path, summary, photoUrls, form: { ...form, values: { ...form.values, photoUrls: [] } } });
    router.navigate('/sign-up');
  };
}
