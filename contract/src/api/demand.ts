import * as z from 'zod';
import { TRADES } from '../rules/trades';
import type { Endpoints } from './endpoint';
import { instantOut, localTimeOut } from './fields';
import { moderatedAccount } from './moderation';
import { pageOf, pageQuery } from './paging';

export const UNANSWERED_STATUSES = ['requested', 'expired'] as const;
export type UnansweredStatus = (typeof UNANSWERED_STATUSES)[number];

/** It says nothing of the customer, their street or what they wrote. */
const unansweredRequest = z.object({
  id: z.string().describe('The booking’s or, for an enquiry, the job’s.'),
  isEnquiry: z.boolean(),
  tradesperson: moderatedAccount,
  serviceName: z.string(),
  area: z.string().nullable(),
  requestedAt: instantOut,
  localStart: localTimeOut.describe('At the door. For an enquiry, when it lapses.'),
  timezone: z.string(),
  replied: z.boolean().describe('The tradesperson has sent a message or a proposal.'),
});
export type UnansweredRequest = z.infer<typeof unansweredRequest>;

const unmetTown = z.object({
  id: z.string(),
  name: z.string(),
  county: z.string().nullable(),
  countryCode: z.string().nullable(),
  searches: z.int(),
  trades: z
    .array(z.object({ trade: z.enum(TRADES).nullable(), searches: z.int() }))
    .describe('The most sought first. Null stands for the searches that named no trade.'),
});
export type UnmetTown = z.infer<typeof unmetTown>;

export const demandApi = {
  listUnansweredRequests: {
    method: 'GET',
    path: '/operator/unanswered-requests',
    summary:
      'List the requests and enquiries that still wait, soonest to expire first, or those that expired, latest first',
    access: 'operator',
    query: pageQuery.extend({ status: z.enum(UNANSWERED_STATUSES).default('requested') }),
    response: pageOf(unansweredRequest),
  },
  listUnmetSearches: {
    method: 'GET',
    path: '/operator/unmet-searches',
    summary: 'List the towns where recent searches found nobody, with the most such searches first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(unmetTown),
  },
} satisfies Endpoints;
