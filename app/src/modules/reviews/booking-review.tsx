import type { Booking } from '@tradesman/contract/api/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingReview } from '../../data/reviews';
import { Section } from '../../ui/section';
import { ReviewCard } from './review-card';

export function BookingReview({ booking, hint }: { booking: Booking; hint?: string }): ReactNode {
  const { t } = useTranslation('reviews');
  const review = useBookingReview(booking).data?.review;
  if (!review) return null;
  return (
    <Section title={t('one')} hint={hint}>
      <ReviewCard review={review} tradespersonId={booking.tradespersonId} />
    </Section>
  );
}
