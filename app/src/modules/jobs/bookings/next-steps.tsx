import type { Booking } from '@tradesman/contract/api/bookings';
import { canBookAgain, canReview, canSendElsewhere } from '@tradesman/contract/rules/after-a-booking';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/columns';
import type { Action } from './action-button';

/** What a customer can do once a booking has closed. `onward` is to review the job, or else to send it elsewhere. */
export function useNextSteps(booking: Booking, inList = false): { onward?: Action; again?: Action } {
  const { t } = useTranslation('bookings');
  const { role } = useUser();
  const now = useNow();
  const online = useOnline();
  if (role !== 'customer') return {};

  const { id, tradespersonId } = booking;
  const opening = (path: Href, label: string): Action => ({
    label,
    disabled: !online,
    onPress: () => router.push(path),
  });
  return {
    ...(canReview(booking, now) && {
      onward: opening(`/review/${id}`, t(booking.reviewed ? 'updateReview' : 'leaveReview')),
    }),
    ...(canSendElsewhere(booking) && {
      onward: opening(`/resend/${id}`, t(inList ? 'tryAnother' : 'sendElsewhere')),
    }),
    ...(canBookAgain(booking) && { again: opening(`/book/${tradespersonId}?from=${id}`, t('bookAgain')) }),
  };
}

/** On a booking's card. */
export function NextSteps({ booking }: { booking: Booking }): ReactNode {
  const steps = Object.values(useNextSteps(booking, true));
  if (steps.length === 0) return null;
  return (
    <Columns align="stretch">
      {steps.map((step) => (
        <Button key={step.label} {...step} small grow variant="secondary" />
      ))}
    </Columns>
  );
}
