import type { UseQueryResult } from '@tanstack/react-query';
import type { Booking } from '@tradesman/contract/api/bookings';
import { reviewsApi, type Review } from '@tradesman/contract/api/reviews';
import { KEPT_OFFLINE, usePages, useRead, type Pages } from './use-endpoint';

export function useReviews(tradespersonId: string): Pages<Review> {
  return usePages(reviewsApi.list, { params: { id: tradespersonId }, query: {} }, KEPT_OFFLINE);
}

export function useStarSpread(tradespersonId: string): UseQueryResult<{ counts: number[] }> {
  return useRead(reviewsApi.spread, { params: { id: tradespersonId } }, KEPT_OFFLINE);
}

export function useBookingReview({ id, reviewed }: Booking): UseQueryResult<{ review: Review | null }> {
  return useRead(reviewsApi.ofBooking, { params: { id } }, { ...KEPT_OFFLINE, enabled: reviewed });
}
