import * as z from 'zod';
import { availabilityApi } from './availability';
import { booking, proposal } from './bookings';
import type { Endpoints } from './endpoint';
import { id, idParam, instant, price } from './fields';

export const proposalsApi = {
  otherTimes: {
    method: 'GET',
    path: '/bookings/:id/slots',
    summary: 'List the slots that a booking could move to',
    access: 'signed_in',
    params: idParam,
    response: availabilityApi.slots.response.pick({ slots: true }),
  },
  propose: {
    method: 'POST',
    path: '/bookings/:id/proposals',
    summary: 'Propose another time or, as the tradesperson, a price. Each replaces the open one of its kind',
    access: 'signed_in',
    rateLimit: { max: 60, seconds: 3600 },
    params: idParam,
    body: z.object({
      slotStart: instant
        .nullish()
        .describe(
          'A free slot or, from the tradesperson, any minute of the next year that no other booking holds.',
        ),
      price: price.nullish(),
    }),
    status: 201,
    // A repeat finds the proposal as it now stands.
    response: proposal.extend({ status: z.enum(['open', 'accepted', 'declined', 'withdrawn', 'replaced']) }),
  },
  answer: {
    method: 'PATCH',
    path: '/bookings/:id/proposals/:proposalId',
    summary: 'Accept or decline the other party’s proposal, or withdraw your own',
    access: 'signed_in',
    params: z.object({ id, proposalId: id }),
    body: z.object({ status: z.enum(['accepted', 'declined', 'withdrawn']) }),
    response: booking,
  },
} satisfies Endpoints;
