import * as z from 'zod';
import { TRADES } from '../rules/trades';
import { booking } from './bookings';
import type { Endpoints } from './endpoint';
import { dateOut, id, line } from './fields';
import { pageOf, pageQuery } from './paging';

export const MAX_LOGBOOK_SEARCH = 100;

const cost = z.object({
  currency: z.string(),
  amount: z.number(),
  due: z.number().nullable().describe('What is left to pay. Null for an agreed price with no invoice.'),
});
export type JobCost = z.infer<typeof cost>;

const pastJob = booking.extend({
  entry: z.object({
    year: z.number(),
    addressId: z.string().nullable().describe('For the customer: which of `addresses` it was at.'),
    note: z.string().nullable(),
    photoCount: z.number(),
    costs: z
      .array(cost)
      .describe('Its invoices less credit notes in each currency, or else its agreed price if it was done.'),
    invoiceIds: z.array(z.string()).describe('Those that no credit note has cancelled, oldest first.'),
  }),
});
export type PastJob = z.infer<typeof pastJob>;

const year = z.object({
  year: z.number(),
  completedJobs: z.number(),
  totals: z.array(z.object({ currency: z.string(), amount: z.number(), jobs: z.number() })),
});
export type LogbookYear = z.infer<typeof year>;

const address = z.object({
  id: z.string(),
  label: z.string().nullable(),
  addressLine: z.string(),
  flat: z.string().nullable(),
});
export type LogbookAddress = z.infer<typeof address>;

const logbookPage = pageOf(pastJob).extend({
  years: z.array(year).describe('Over all that matches, latest first. On the first page only.'),
  addresses: z.array(address).describe('All those of a customer’s past jobs, whatever the filters.'),
});
export type LogbookPage = z.infer<typeof logbookPage>;

const dueJob = z.object({
  id: z.string().describe('The job’s.'),
  bookingId: z.string().describe('Its last completed visit.'),
  title: z.string(),
  clientName: z.string().nullable().describe('For a tradesperson’s own job.'),
  addressLabel: z.string().nullable(),
  date: dateOut,
});
export type DueJob = z.infer<typeof dueJob>;

const filters = pageQuery.extend({
  trade: z.enum(TRADES).optional(),
  addressId: id.optional().describe('The id of one of the logbook’s `addresses`.'),
});

export const logbookApi = {
  list: {
    method: 'GET',
    path: '/me/logbook',
    summary:
      'List your past jobs, latest first, each by its closing visit, with what was done and what it cost',
    access: 'signed_in',
    query: filters.extend({
      q: line(0, MAX_LOGBOOK_SEARCH)
        .optional()
        .describe('Words or a question. Each key word, less its ending, must begin a word of the job.'),
    }),
    response: logbookPage,
  },
  dueAgain: {
    method: 'GET',
    path: '/me/due-again',
    summary:
      'List the jobs that you asked for or entered yourself, and have yet to book again, soonest due first',
    access: 'signed_in',
    query: filters,
    response: pageOf(dueJob),
  },
} satisfies Endpoints;
