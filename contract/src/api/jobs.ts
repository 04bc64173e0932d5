import * as z from 'zod';
import { booking, jobFacts } from './bookings';
import type { Endpoints } from './endpoint';
import { idParam, instantOut } from './fields';

export const job = jobFacts.extend({
  id: z.string(),
  title: z.string(),
  bookings: z.array(booking).describe('Its visits, soonest first.'),
  createdAt: instantOut,
});
export type Job = z.infer<typeof job>;

export const jobsApi = {
  get: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'Read one of your jobs, with its bookings',
    access: 'signed_in',
    params: idParam,
    response: job,
  },
} satisfies Endpoints;
