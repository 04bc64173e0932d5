import * as z from 'zod';
import { ROLES } from '../rules/roles';
import { SETUP_STEPS } from '../rules/set-up';
import { TRADES } from '../rules/trades';
import type { Endpoints } from './endpoint';
import { idParam, instantOut, line } from './fields';
import { pageOf, pageQuery } from './paging';

const OPERATOR_ACTIONS = [
  'operator_granted',
  'operator_revoked',
  'qualification_checked',
  'qualification_rejected',
  'report_upheld',
  'report_dismissed',
  'review_hidden',
  'review_restored',
  'all_reviews_hidden',
  'reply_removed',
  'content_removed',
  'account_suspended',
  'account_restored',
] as const;
export type OperatorAction = (typeof OPERATOR_ACTIONS)[number];

/** Operators see no e-mail address or phone number. */
export const moderatedAccount = z.object({
  id: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  isOperator: z.boolean(),
  deleted: z.boolean(),
  suspensionReason: z.string().nullable(),
  upheldReports: z.number().describe('One person’s reports of one thing count once.'),
});
export type ModeratedAccount = z.infer<typeof moderatedAccount>;

export const ACCOUNT_LISTS = ['everyone', 'tradespeople', 'suspended'] as const;
export type AccountList = (typeof ACCOUNT_LISTS)[number];

const setupProgress = z.object({
  stepsLeft: z.array(z.enum(SETUP_STEPS)),
  trades: z.array(z.enum(TRADES)),
  hidden: z.boolean().describe('They have hidden their own profile.'),
});
export type SetupProgress = z.infer<typeof setupProgress>;

const foundAccount = moderatedAccount.extend({
  joinedAt: instantOut,
  setup: setupProgress.nullable().describe('Null for a customer.'),
  reviewsOnShow: z.number().describe('Of those they wrote.'),
});
export type FoundAccount = z.infer<typeof foundAccount>;

const hiddenReview = z.object({
  id: z.string(),
  author: moderatedAccount,
  tradesperson: moderatedAccount,
  stars: z.number(),
  comment: z.string().nullable(),
});
export type HiddenReview = z.infer<typeof hiddenReview>;

const logEntry = z.object({
  id: z.string(),
  action: z.enum(OPERATOR_ACTIONS),
  operator: moderatedAccount.nullable().describe('Null for the command line.'),
  subject: moderatedAccount,
  targetId: z
    .string()
    .nullable()
    .describe('The qualification, review, message, booking, job, photo or profile concerned.'),
  detail: z.string().nullable(),
  createdAt: instantOut,
});
export type LogEntry = z.infer<typeof logEntry>;

export const givenReason = z.object({ reason: line(1, 300).describe('The person concerned is told it.') });

const onOne = { access: 'operator', params: idParam } as const;

export const moderationApi = {
  findAccounts: {
    method: 'GET',
    path: '/operator/accounts',
    summary: 'Find accounts by name or by whole e-mail address, or list the newest or the suspended ones',
    access: 'operator',
    query: pageQuery.extend({
      q: line(0, 254).optional(),
      list: z.enum(ACCOUNT_LISTS).default('suspended').describe('Whom to list when there is no `q`.'),
    }),
    response: pageOf(foundAccount),
  },
  suspend: {
    ...onOne,
    method: 'PUT',
    path: '/operator/accounts/:id/suspension',
    summary: 'Suspend an account, which cancels its future bookings',
    body: givenReason,
  },
  restoreAccount: {
    ...onOne,
    method: 'POST',
    path: '/operator/accounts/:id/restoration',
    summary: 'Restore a suspended account',
    body: givenReason,
  },
  listHiddenReviews: {
    method: 'GET',
    path: '/operator/hidden-reviews',
    summary: 'List the hidden reviews, newest first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(hiddenReview),
  },
  hideReview: {
    ...onOne,
    method: 'PUT',
    path: '/operator/reviews/:id/hidden',
    summary: 'Hide a review with its reply, and take it out of the rating',
    body: givenReason,
  },
  hideAllReviews: {
    ...onOne,
    method: 'PUT',
    path: '/operator/accounts/:id/hidden-reviews',
    summary: 'Hide every review that a customer has written',
    body: givenReason,
  },
  restoreReview: {
    ...onOne,
    method: 'DELETE',
    path: '/operator/reviews/:id/hidden',
    summary: 'Show a hidden review again',
  },
  removeReply: {
    ...onOne,
    method: 'POST',
    path: '/operator/reviews/:id/reply-removal',
    summary: 'Remove a tradesperson’s reply, and leave the review',
    body: givenReason,
  },
  log: {
    method: 'GET',
    path: '/operator/log',
    summary: 'List what operators have done, newest first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(logEntry),
  },
} satisfies Endpoints;
