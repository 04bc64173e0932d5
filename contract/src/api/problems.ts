import * as z from 'zod';
import { BOOKING_STATUSES, JOB_EVENT_KINDS } from '../rules/booking-status';
import { PROBLEM_STATUSES, PROBLEM_STEPS } from '../rules/problems';
import { QUOTE_STATUSES } from '../rules/quotes';
import { ROLES } from '../rules/roles';
import type { Endpoints } from './endpoint';
import { id, idParam, instantOut, localTimeOut, paragraph, uploadedPhoto } from './fields';
import { pageOf, pageQuery } from './paging';

export const MAX_PROBLEM_PHOTOS = 4;

const status = z.enum(PROBLEM_STATUSES);
const change = status.extract(['settled', 'referred', 'open']);
export type ProblemChange = z.infer<typeof change>;

const happening = z.object({
  by: z.enum(ROLES).nullable().describe('Null for the clock or an operator.'),
  at: instantOut,
  localAt: localTimeOut,
});

const step = happening.extend({ kind: z.enum(PROBLEM_STEPS) });
export type ProblemStep = Omit<z.infer<typeof step>, 'localAt'>;

const problem = z.object({
  id: z.string(),
  jobId: z.string(),
  jobTitle: z.string(),
  otherName: z.string().describe('The other party’s.'),
  status: status.describe('`referred` is with the operators. It has `lapsed` if a deletion ended it.'),
  description: z.string(),
  photoUrls: z.array(z.string()),
  steps: z.array(step).describe('Oldest first.'),
  shared: z.boolean().describe('False if it went straight to the operators, unseen by the tradesperson.'),
  returnVisit: z
    .enum(['possible', 'offered', 'booked', 'done'])
    .nullable()
    .describe('While it is unsettled.'),
  changes: z.array(change).describe('What the caller can now set its status to.'),
  localReferableAt: localTimeOut.describe('From when either party can send it to the operators.'),
  localReferralAt: localTimeOut.nullable().describe('When it will go to them by itself, as things stand.'),
  operatorNote: z.string().nullable(),
});
export type Problem = z.infer<typeof problem>;

const jobsProblems = z.object({ items: z.array(problem), canRaise: z.boolean() });
export type JobsProblems = z.infer<typeof jobsProblems>;

const money = { amount: z.number(), currency: z.string() };
const timelineEntry = z.discriminatedUnion('about', [
  step.extend({ about: z.literal('problem') }),
  happening.extend({
    about: z.literal('visit'),
    kind: z.enum(JOB_EVENT_KINDS),
    status: z.enum(BOOKING_STATUSES),
    localStart: localTimeOut,
    reason: z.string().nullable(),
  }),
  happening.extend({
    about: z.enum(['quote', 'offer']).describe('An offer has visits and no price.'),
    status: z.enum(QUOTE_STATUSES).describe('`open` when it was sent.'),
    ...money,
    localStart: localTimeOut.nullable().describe('Of its first visit.'),
    words: z.array(z.string()).describe('Its title, lines and note, when it was sent.'),
  }),
  happening.extend({ about: z.enum(['invoice', 'credit_note', 'payment']), number: z.string(), ...money }),
]);
export type TimelineEntry = z.infer<typeof timelineEntry>;

const jobTimeline = z.object({ title: z.string(), description: z.string(), items: z.array(timelineEntry) });
export type JobTimeline = z.infer<typeof jobTimeline>;

export const problemsApi = {
  raise: {
    method: 'POST',
    path: '/problems',
    summary: 'Raise a problem with the job of a booking that was completed in the last year',
    access: 'customer',
    rateLimit: { max: 30, seconds: 3600 },
    body: z.object({
      bookingId: id,
      description: paragraph(10, 2000),
      photoUrls: z.array(uploadedPhoto).max(MAX_PROBLEM_PHOTOS).nullish(),
    }),
    status: 201,
    response: problem,
  },
  list: {
    method: 'GET',
    path: '/problems',
    summary: 'List your problems that are open or with the operators, latest first',
    access: 'signed_in',
    query: pageQuery,
    response: pageOf(problem),
  },
  ofJob: {
    method: 'GET',
    path: '/jobs/:id/problems',
    summary: 'List the problems of one of your jobs, latest first',
    access: 'signed_in',
    params: idParam,
    response: jobsProblems,
  },
  change: {
    method: 'PATCH',
    path: '/problems/:id',
    summary: 'Send a problem to the operators or, as its customer, say that it is settled or take that back',
    access: 'signed_in',
    params: idParam,
    body: z.object({ status: change }),
    response: problem,
  },
  timeline: {
    method: 'GET',
    path: '/operator/problems/:id/timeline',
    summary: 'Read what has happened in the job of a problem that is with the operators, oldest first',
    access: 'operator',
    params: idParam,
    response: jobTimeline,
  },
} satisfies Endpoints;
