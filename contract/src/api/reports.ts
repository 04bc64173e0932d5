import * as z from 'zod';
import { CONTENT_KINDS, type ContentKind } from '../text/content-kinds';
import type { Endpoints } from './endpoint';
import { id, idParam, instantOut, line, paragraph } from './fields';
import { moderatedAccount } from './moderation';
import { pageOf, pageQuery } from './paging';

export const REPORT_REASONS = ['abuse', 'fraud', 'spam', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const kind = z.enum(['message', 'review', 'reply', 'profile', 'booking', 'job', 'review_pattern', 'problem']);
export type ReportKind = z.infer<typeof kind>;

const reportTarget = z.object({
  kind: kind.exclude(['review_pattern', 'problem']),
  targetId: id.describe('For a reply, its review. For a profile, its user.'),
});
export type ReportTarget = z.infer<typeof reportTarget>;

export const complaint = z.object({ reason: z.enum(REPORT_REASONS), note: paragraph(0, 1000).nullish() });

const report = z.object({
  id: z.string(),
  kind,
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  excerpt: z.string().describe('The reported text as it then stood.'),
  photoUrls: z.array(z.string()),
  removable: z.boolean().describe('Whether it is a review or reply that is still on show.'),
  reporter: moderatedAccount.nullable().describe('Null for a `review_pattern`, which the server reports.'),
  subject: moderatedAccount,
  mostReviewed: moderatedAccount.nullable().describe('In a `review_pattern`, who got the most reviews.'),
  createdAt: instantOut,
});
export type Report = z.infer<typeof report>;

const reportedItem = z.object({
  key: z.string().describe('Changes when the item does.'),
  kind: z.enum(Object.keys(CONTENT_KINDS) as ContentKind[]),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
});
export type ReportedItem = z.infer<typeof reportedItem>;

export const reportsApi = {
  create: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a message, review, reply, profile, booking or job, with its quotes, to the operators',
    access: 'signed_in',
    body: reportTarget.extend(complaint.shape),
    rateLimit: { max: 30, seconds: 3600 },
    status: 201,
    response: z.object({ id: z.string() }),
  },
  list: {
    method: 'GET',
    path: '/operator/reports',
    summary: 'List the open reports about other people, oldest first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(report),
  },
  items: {
    method: 'GET',
    path: '/operator/reports/:id/items',
    summary: 'List the texts and photos that upholding a report can remove, as they stand now',
    access: 'operator',
    params: idParam,
    response: z.object({ items: z.array(reportedItem) }),
  },
  settle: {
    method: 'PUT',
    path: '/operator/reports/:id/outcome',
    summary: 'Close a report, remove what broke the rules, and tell those concerned',
    access: 'operator',
    params: idParam,
    body: z.object({
      outcome: z.enum(['upheld', 'dismissed']),
      remove: z
        .array(z.string().max(64))
        .max(500)
        .default([])
        .describe('The keys of the items to remove if it is upheld.'),
      reason: line(0, 300)
        .optional()
        .describe('The author of what is removed is told it, and so are both parties to a problem.'),
    }),
  },
} satisfies Endpoints;
