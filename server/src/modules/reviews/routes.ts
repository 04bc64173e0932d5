import { reviewsApi } from '@tradesman/contract/api/reviews';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { leaveReview } from './leave-review';
import { personalData } from './personal-data';
import { listReviews, readBookingReview, readSpread } from './read-reviews';
import { replyToReview } from './reply-to-review';

export const reviews: Feature = {
  routes: [
    route(reviewsApi.create, leaveReview),
    route(reviewsApi.list, listReviews),
    route(reviewsApi.ofBooking, readBookingReview),
    route(reviewsApi.spread, readSpread),
    route(reviewsApi.reply, replyToReview),
  ],
  personalData,
};
