import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { dateOut, instantOut } from './fields';
import { pageOf, pageQuery } from './paging';

const errorReport = z.object({
  kind: z.enum(['crashed_screen', 'uncaught']),
  type: z.string().max(100),
  message: z.string().max(500),
  stack: z.string().max(4000),
  screen: z.string().max(200),
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: z.string().max(20),
});
export type ErrorReport = z.output<typeof errorReport>;

/** All the reports of one fault. */
const clientError = errorReport.extend({
  id: z.string(),
  count: z.int(),
  firstSeenAt: instantOut,
  lastSeenAt: instantOut,
});
export type ClientError = z.output<typeof clientError>;

const usageEvent = z.enum(['app_opened', 'search_with_results', 'search_without_result']);
export type UsageEvent = z.output<typeof usageEvent>;

const dayFigures = z.object({
  date: dateOut,
  appOpenings: z.int(),
  searches: z.int(),
  searchesWithoutResult: z.int(),
  requests: z.int(),
  settled: z
    .int()
    .describe('Those of the day’s requests that have since been confirmed, declined or left to expire.'),
  confirmed: z.int(),
});
export type DayFigures = z.output<typeof dayFigures>;

/** How long errors and usage counts are kept, and how far back the charts go. */
export const MONITORED_DAYS = 28;

export const monitoringApi = {
  reportError: {
    method: 'POST',
    path: '/monitoring/errors',
    summary: 'Report an error in the app. Whatever might be personal is left out, and so is who sent it',
    access: 'signed_in',
    openToSuspended: true,
    body: errorReport,
    rateLimit: { max: 30, seconds: 3600 },
  },
  countUsage: {
    method: 'POST',
    path: '/monitoring/events',
    summary: 'Add one to the day’s count of a usage event',
    access: 'guest',
    openToSuspended: true,
    body: z.object({ event: usageEvent }),
    rateLimit: { max: 300, seconds: 3600 },
  },
  listErrors: {
    method: 'GET',
    path: '/operator/client-errors',
    summary: 'List the app’s errors, the most recently seen first',
    access: 'operator',
    query: pageQuery,
    response: pageOf(clientError),
  },
  dailyFigures: {
    method: 'GET',
    path: '/operator/daily-figures',
    summary: 'Read the figures of each recent day in UTC, oldest first',
    access: 'operator',
    response: z.object({ days: z.array(dayFigures) }),
  },
} satisfies Endpoints;
