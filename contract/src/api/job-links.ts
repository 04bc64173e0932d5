import * as z from 'zod';
import { HTML, type Endpoints } from './endpoint';
import { id, idParam, queryFlag } from './fields';
import { PDF } from './papers';

export const DAYS_A_LINK_LASTS = 90;

const ownLink = {
  path: '/jobs/:id/link',
  access: 'signed_in',
  rateLimit: { max: 600, seconds: 3600 },
  params: idParam,
  response: z.object({
    url: z.string().describe(`Absolute. It ends ${DAYS_A_LINK_LASTS} days after the job’s last activity.`),
  }),
} as const;

const token = z.string().max(100);
const quoteAnswer = z.enum(['accept', 'decline', 'other-dates']);
export type LinkAnswer = z.infer<typeof quoteAnswer>;

const page = { access: 'anyone', rateLimit: { max: 600, seconds: 60 }, produces: HTML } as const;
const answering = {
  ...page,
  path: '/j/:token/quotes/:id/:answer',
  params: z.object({ token, id, answer: quoteAnswer }),
} as const;
const paper = {
  method: 'GET',
  access: 'anyone',
  rateLimit: { max: 120, seconds: 60 },
  params: z.object({ token, id }),
  produces: PDF,
} as const;

export const jobLinksApi = {
  replace: {
    ...ownLink,
    method: 'POST',
    summary: 'Make a link to a page that follows one of your jobs. It replaces your earlier one',
    status: 201,
  },
  keep: { ...ownLink, method: 'PUT', summary: 'Get your link to a job, and make one only if you have none' },
  page: {
    ...page,
    method: 'GET',
    path: '/j/:token',
    summary: 'Show who is coming, when, and how that stands',
    params: z.object({ token }),
    query: z.object({
      quote: id.optional().describe('Says what came of an answer to this quote.'),
      still: queryFlag.optional().describe('Stops the page from reloading itself.'),
    }),
  },
  confirmAnswer: {
    ...answering,
    method: 'GET',
    summary: 'Ask an own client to confirm their answer to a quote',
  },
  answer: {
    ...answering,
    method: 'POST',
    summary: 'Take that answer, and redirect to the job’s page, which says what came of it',
  },
  quotePdf: {
    ...paper,
    path: '/j/:token/quotes/:id/pdf',
    summary: 'Give an own client a quote as a PDF, without their street',
  },
  invoicePdf: {
    ...paper,
    path: '/j/:token/invoices/:id/pdf',
    summary: 'The same for an invoice or a credit note',
  },
} satisfies Endpoints;
