import * as z from 'zod';
import { MAX_PEOPLE_ASKED } from '../rules/enquiries';
import { fault, tooSmall } from '../text/field-faults';
import { jobRequest, MAX_DESCRIPTION, MIN_DESCRIPTION } from './bookings';
import type { Endpoints } from './endpoint';
import { id, idParam, paragraph } from './fields';
import { job } from './jobs';
import { onCall } from './on-call';

const standing = z.object({
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  checked: z.boolean().describe('An operator has checked a qualification that is still valid.'),
});

const enquiry = z.object({
  id: z.string(),
  jobs: z
    .array(job.extend({ standing, onCall: onCall.nullable() }))
    .describe('One for each person asked, in the order given.'),
});
export type Enquiry = z.infer<typeof enquiry>;

export const enquiriesApi = {
  send: {
    method: 'POST',
    path: '/enquiries',
    summary: 'Describe a job, without a slot, to up to three people. None learns of the others',
    access: 'customer',
    rateLimit: { max: 30, seconds: 3600 },
    body: jobRequest
      .extend({
        tradespersonIds: z.array(id).min(1).max(MAX_PEOPLE_ASKED),
        description: paragraph(1, MAX_DESCRIPTION).describe(
          `At least ${MIN_DESCRIPTION} characters unless it is urgent, when “Gas leak” says enough.`,
        ),
        urgent: z
          .boolean()
          .optional()
          .describe('For help now. It goes to those of them who are on call, and is `not_found` if none is.'),
      })
      .refine(
        ({ urgent, description }) => urgent || description.trim().length >= MIN_DESCRIPTION,
        fault(tooSmall('string', MIN_DESCRIPTION), ['description']),
      ),
    status: 201,
    response: enquiry,
  },
  get: {
    method: 'GET',
    path: '/enquiries/:id',
    summary: 'Compare the answers to one of your enquiries',
    access: 'customer',
    params: idParam,
    response: enquiry,
  },
  close: {
    method: 'DELETE',
    path: '/enquiries/:id',
    summary: 'Tell those who could still answer an enquiry that you no longer need them to',
    access: 'customer',
    params: idParam,
  },
} satisfies Endpoints;
