import * as z from 'zod';
import { ENQUIRY_STATUSES } from '../rules/enquiries';
import { QUOTE_STATUSES } from '../rules/quotes';
import { slot } from './availability';
import { booking, jobFacts, MAX_REASON_LENGTH } from './bookings';
import type { Endpoints } from './endpoint';
import { dateOut, doorContact, idParam, instantOut, line, localTimeOut } from './fields';
import { invoiceSummary } from './invoices';
import { urgentRates } from './on-call';
import { pageOf, pageQuery } from './paging';
import { pricedLinesOut } from './priced-lines';

export const quote = pricedLinesOut.extend({
  id: z.string(),
  jobId: z.string(),
  status: z.enum(QUOTE_STATUSES).describe('`closed` when its job or its enquiry ended first.'),
  title: z.string().nullable(),
  note: z.string().nullable(),
  visits: z.array(slot),
  lookOnly: z.boolean(),
  adds: z.boolean(),
  proposed: z.boolean().describe('It began as a price proposed on a booking, which says nothing of tax.'),
  agreedTotal: z
    .number()
    .nullable()
    .describe('The job’s price once this is accepted. Null if it has no lines.'),
  urgentRates,
  datesTaken: z.boolean().describe('It is open, but one of its visits can no longer be booked.'),
  newDatesAsked: z.boolean(),
  validUntil: dateOut,
  expiresAt: instantOut,
  createdAt: instantOut,
  updatedAt: instantOut,
  localUpdatedAt: localTimeOut,
});
export type Quote = z.infer<typeof quote>;

const enquiry = z.object({
  id: z.string().nullable().describe('Given to the customer alone.'),
  urgent: z.boolean(),
  status: z.enum(ENQUIRY_STATUSES).describe('`closed` when the customer no longer needs an answer.'),
  reason: z.string().nullable().describe('Why it was declined or closed.'),
  answered: z.boolean().describe('The tradesperson has written, quoted or declined.'),
  lapsesAt: instantOut,
  localLapsesAt: localTimeOut,
});

const ending = z.enum(['declined', 'cancelled', 'completed']);
export type JobEnding = z.infer<typeof ending>;

export const job = jobFacts.extend({
  id: z.string(),
  title: z.string(),
  enquiry: enquiry.nullable().describe('For a job that was asked for without a slot.'),
  bookings: z.array(booking).describe('Its visits, soonest first.'),
  quotes: z.array(quote).describe('Oldest first. A price proposed on a booking is a quote of one line.'),
  invoices: z.array(invoiceSummary).describe('Its invoices and credit notes, oldest first.'),
  awaitsDates: z
    .boolean()
    .describe('A quote has been accepted, and the tradesperson has yet to offer visits.'),
  takesQuotes: z.boolean(),
  takesVisits: z.boolean().describe('An offer of visits alone, which an unsettled problem also allows.'),
  takesInvoices: z.boolean(),
  unreadMessages: z.number(),
  endings: z.array(ending).describe('What the caller can now set its status to.'),
  createdAt: instantOut,
  localCreatedAt: localTimeOut,
});
export type Job = z.infer<typeof job>;

export const jobsApi = {
  list: {
    method: 'GET',
    path: '/jobs',
    summary: 'List those of your jobs that your bookings do not tell of, latest first',
    access: 'signed_in',
    query: pageQuery.extend({
      tab: z
        .enum(['open', 'ended'])
        .default('open')
        .describe(
          '`open` has an enquiry, a quote or dates to settle. `ended` is an enquiry that led to no booking.',
        ),
    }),
    response: pageOf(job),
  },
  get: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'Read one of your jobs, with its bookings, quotes and invoices',
    access: 'signed_in',
    params: idParam,
    response: job,
  },
  setContact: {
    method: 'PUT',
    path: '/jobs/:id/contact',
    summary: 'Say who opens the door, or nobody, for a job that you asked for or entered yourself',
    access: 'signed_in',
    rateLimit: { max: 60, seconds: 3600 },
    params: idParam,
    body: doorContact,
    response: job,
  },
  end: {
    method: 'PATCH',
    path: '/jobs/:id/status',
    summary: 'Decline an enquiry, cancel a whole job, or complete it without its remaining visits',
    access: 'signed_in',
    params: idParam,
    body: z.object({ status: ending, reason: line(0, MAX_REASON_LENGTH).nullish() }),
    response: job,
  },
} satisfies Endpoints;
