import * as z from 'zod';
import { fault } from '../text/field-faults';
import type { Endpoints } from './endpoint';
import { id, idParam, instantOut, paragraph } from './fields';
import { pageOf, pageQuery } from './paging';

export const MAX_REVIEW_LENGTH = 1000;

const stars = z
  .int()
  .refine(
    (count) => count >= 1 && count <= 5,
    fault({ en: 'Choose from 1 to 5 stars.', fr: 'Choisissez de 1 à 5 étoiles.' }),
  )
  .meta({ minimum: 1, maximum: 5 });

const review = z.object({
  id: z.string(),
  authorName: z.string().describe('A first name and initial, or "Former customer".'),
  stars: z.number(),
  comment: z.string().nullable(),
  serviceName: z.string(),
  reply: z.string().nullable().describe('The tradesperson’s public reply.'),
  createdAt: instantOut,
});
export type Review = z.infer<typeof review>;

export const reviewsApi = {
  create: {
    method: 'POST',
    path: '/reviews',
    summary: 'Review a job: once, and within 90 days of its completion',
    access: 'customer',
    body: z.object({
      bookingId: id,
      stars,
      comment: paragraph(0, MAX_REVIEW_LENGTH).nullish(),
    }),
    status: 201,
    response: review.extend({ bookingId: z.string(), customerId: z.string(), tradespersonId: z.string() }),
  },
  list: {
    method: 'GET',
    path: '/tradespeople/:id/reviews',
    summary: 'List a tradesperson’s reviews, newest first',
    access: 'guest',
    params: idParam,
    query: pageQuery,
    response: pageOf(review),
  },
  ofBooking: {
    method: 'GET',
    path: '/bookings/:id/review',
    summary: 'Get the review of one of your bookings, if one is on show',
    access: 'signed_in',
    params: idParam,
    response: z.object({ review: review.nullable() }),
  },
  spread: {
    method: 'GET',
    path: '/tradespeople/:id/stars',
    summary: 'Count a tradesperson’s reviews by their stars',
    access: 'guest',
    params: idParam,
    response: z.object({ counts: z.array(z.number()).describe('From one star to five.') }),
  },
  reply: {
    method: 'PUT',
    path: '/reviews/:id/reply',
    summary: 'Write or reword your one public reply to a review of your work, or remove it with null',
    access: 'tradesperson',
    params: idParam,
    body: z.object({ text: paragraph(1, MAX_REVIEW_LENGTH).nullable() }),
  },
} satisfies Endpoints;
