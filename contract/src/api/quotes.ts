import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { date, idParam, line, paragraph } from './fields';
import { job, quote } from './jobs';
import { MAX_VISITS_AT_ONCE, visit } from './own-jobs';
import { addsUp, MAX_PRICED_BODY_BYTES, pricedLines } from './priced-lines';

const terms = z.object({
  visits: z.array(visit).max(MAX_VISITS_AT_ONCE).nullish(),
  validUntil: date
    .nullish()
    .describe('The last day on which it can be accepted: 30 days from now by default.'),
  title: line(0, 120).nullish().describe('Becomes the job’s title when it is accepted.'),
  note: paragraph(0, 2000).nullish(),
  lookOnly: z.boolean().optional().describe('Only a visit to look: accepting it leaves the enquiry open.'),
});

const usualPrices = z.object({
  latest: z
    .object({ currency: z.string(), pricesIncludeTax: z.boolean(), taxRate: z.number() })
    .nullable()
    .describe('How your latest quote or invoice was priced. Null before your first.'),
  lines: z
    .array(
      z.object({ description: z.string(), unitPrice: z.number(), taxRate: z.number(), currency: z.string() }),
    )
    .describe('Each description once, at its latest price, latest first.'),
});
export type UsualPrices = z.infer<typeof usualPrices>;

export const quotesApi = {
  send: {
    method: 'POST',
    path: '/jobs/:id/quotes',
    summary: 'Quote for a job, with its visits or without. It holds no time, and replaces the open quote',
    access: 'tradesperson',
    rateLimit: { max: 120, seconds: 3600 },
    params: idParam,
    maxJsonBytes: MAX_PRICED_BODY_BYTES,
    body: terms
      .extend({
        ...pricedLines,
        adds: z
          .boolean()
          .optional()
          .describe(
            'Whether it adds to the agreed price or replaces it. By default it adds, in the same currency.',
          ),
      })
      .check(addsUp),
    status: 201,
    response: quote,
  },
  offerVisits: {
    method: 'POST',
    path: '/jobs/:id/visit-offers',
    summary: 'Offer visits at no change of price, as a quote with no lines. An open price stays open',
    access: 'tradesperson',
    rateLimit: { max: 120, seconds: 3600 },
    params: idParam,
    body: terms.extend({ visits: z.array(visit).min(1).max(MAX_VISITS_AT_ONCE) }),
    status: 201,
    response: quote,
  },
  answer: {
    method: 'PATCH',
    path: '/quotes/:id',
    summary: 'Accept a quote, which books all its visits or none; decline it; or withdraw your own',
    access: 'signed_in',
    params: idParam,
    body: z.object({ status: z.enum(['accepted', 'declined', 'withdrawn']) }),
    response: job,
  },
  askForNewDates: {
    method: 'PUT',
    path: '/quotes/:id/new-dates',
    summary: 'Ask, once, for an open quote with other dates',
    access: 'customer',
    params: idParam,
    response: job,
  },
  usualPrices: {
    method: 'GET',
    path: '/me/usual-prices',
    summary: 'See the tax rate and the lines of your recent quotes and invoices, to start the next from',
    access: 'tradesperson',
    response: usualPrices,
  },
} satisfies Endpoints;
