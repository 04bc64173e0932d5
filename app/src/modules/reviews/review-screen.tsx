import { whyNotReviewable } from '@tradesman/contract/rules/reviews';
import { router, useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../data/bookings';
import { useNow } from '../../data/session';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { ReviewForm } from './review-form';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation('reviews');
  const { id: bookingId } = useLocalSearchParams<{ id: string }>();
  const booking = useBooking(bookingId);
  const now = useNow();
  const refusal = booking.data && whyNotReviewable(booking.data, now);
  const toBooking = (): void => router.dismissTo(`/booking/${bookingId}`);

  if (booking.data && !refusal) return <ReviewForm booking={booking.data} onDone={toBooking} />;
  return (
    <Screen back title={t('form.title')}>
      <Loaded query={booking}>
        {() =>
          refusal && (
            <EmptyState
              icon={Star}
              title={t(`refusals.${refusal}`)}
              action={{ label: t('form.toBooking'), onPress: toBooking }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
