import type { Service } from '@tradesman/contract/api/tradespeople';
import { router, useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { useWaitingRequest } from '../../../data/waiting-request';
import type { BookingValues } from './booking-values';

interface GuestForm {
  values: Omit<BookingValues, 'photoUrls'>;
  /** The service on the terms that the guest agreed to. */
  seen: Service;
}

export interface ResumedRequest extends GuestForm {
  values: BookingValues;
  /** False after a restart, when it may be someone else who has signed in. */
  sendsAtOnce: boolean;
}

/** The request that was waiting for this tradesperson when the screen started. Undefined until that is known. */
export function useResumedRequest(tradespersonId: string): ResumedRequest | null | undefined {
  const { request, isFormOpen } = useWaitingRequest<GuestForm>();
  const [resumed, setResumed] = useState<ResumedRequest | null>();
  if (resumed === undefined && request !== undefined) {
    setResumed(
      request && {
        values: { ...request.form.values, photoUrls: request.photoUrls },
        seen: request.form.seen,
        sendsAtOnce: isFormOpen,
      },
    );
  }
  return resumed && resumed.values.tradespersonId !== tradespersonId ? null : resumed;
}

/** Leaves a guest's request waiting, and asks for an account. It stops waiting once its form is in front again. */
export function useAskForAccount(): (values: BookingValues, seen: Service, summary: string) => void {
  const waiting = useWaitingRequest<GuestForm>();
  const [forget] = useState(() => waiting.forget);
  useFocusEffect(forget);

  return ({ photoUrls, ...values }, seen, summary) => {
    waiting.keep({ tradespersonId: values.tradespersonId, summary, photoUrls, form: { values, seen } });
    router.navigate('/sign-up');
  };
}
