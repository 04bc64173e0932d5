import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { instantOut } from './fields';

const ownFeed = { path: '/me/calendar-feed', access: 'signed_in' } as const;

export const calendarsApi = {
  feedState: {
    ...ownFeed,
    method: 'GET',
    summary: 'See whether you have a calendar feed',
    response: z.object({ createdAt: instantOut.nullable().describe('Null while you have none.') }),
  },
  createFeed: {
    ...ownFeed,
    method: 'POST',
    summary: 'Make a private address for a feed of your bookings. It replaces the earlier one',
    rateLimit: { max: 30, seconds: 3600 },
    status: 201,
    response: z.object({ url: z.string().describe('Absolute, and given only this once.') }),
  },
  removeFeed: { ...ownFeed, method: 'DELETE', summary: 'Turn your calendar feed off', openToSuspended: true },
  feed: {
    method: 'GET',
    path: '/calendars/:token/bookings.ics',
    summary: 'Read a calendar feed',
    access: 'anyone',
    // A calendar service fetches many people's feeds from one address.
    rateLimit: { max: 6000, seconds: 3600 },
    params: z.object({ token: z.string().max(100) }),
    produces: 'text/calendar; charset=utf-8',
  },
} satisfies Endpoints;
