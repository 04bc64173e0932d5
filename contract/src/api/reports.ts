import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { id, idParam, instantOut, paragraph } from './fields';
import { moderatedAccount } from './moderation';
import { pageOf, pageQuery } from './paging';

export const REPORT_REASONS = ['abuse', 'fraud', 'spam', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const kind = z.enum(['message', 'review', 'reply', 'profile']);
export type ReportKind = z.infer<typeof kind>;

const reportTarget = z.object({
  kind,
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
  removable: z.boolean().describe('Whether it is a review or reply that is still on show.'),
  reporter: moderatedAccount,
  subject: moderatedAccount,
  createdAt: instantOut,
});
export type Report = z.infer<typeof report>;

export const reportsApi = {
  create: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a message, review, reply or profile to the operators',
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
  settle: {
    method: 'PUT',
    path: '/operator/reports/:id/outcome',
    summary: 'Close a report, and tell whoever made it',
    access: 'operator',
    params: idParam,
    body: z.object({ outcome: z.enum(['upheld', 'dismissed']) }),
  },
} satisfies Endpoints;
