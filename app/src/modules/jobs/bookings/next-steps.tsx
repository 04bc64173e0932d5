import type { Booking } from '@tradesman/contract/api/bookings';
import { canBookAgain, canReview, canSendElsewhere } from '@tradesman/contract/rules/after-a-booking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useNow, useUser } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';

/** What a customer can do once a booking has closed. */
export function NextSteps({ booking, inList }: { booking: Booking; inList?: boolean }): ReactNode {
  const { t } = useTranslation('bookings');
  const { role } = useUser();
  const online = useOnline();
  const review = canReview(booking, useNow());
  const elsewhere = canSendElsewhere(booking);
  const again = canBookAgain(booking);
  if (role !== 'customer' || !(review || elsewhere || again)) return null;

  const { id, tradespersonId } = booking;
  const Buttons = inList ? Row : Stack;
  const first = { small: inList, grow: inList, variant: inList ? 'secondary' : 'primary' } as const;
  return (
    <Buttons gap={2} align="stretch">
      {review && (
        <Button
          {...first}
          label={t('leaveReview')}
          disabled={!online}
          onPress={() => router.push(`/review/${id}`)}
        />
      )}
      {elsewhere && (
        <Button
          {...first}
          label={t(inList ? 'tryAnother' : 'sendElsewhere')}
          disabled={!online}
          onPress={() => router.push(`/resend/${id}`)}
        />
      )}
      {again && (
        <Button
          {...first}
          variant="secondary"
          label={t('bookAgain')}
          disabled={!online}
          onPress={() => router.push(`/book/${tradespersonId}?from=${id}`)}
        />
      )}
    </Buttons>
  );
}
