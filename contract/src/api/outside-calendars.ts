import * as z from 'zod';
import { MAX_CALENDAR_BYTES, MAX_CALENDAR_NAME, MAX_CALENDARS } from '../rules/outside-calendars';
import type { Endpoints } from './endpoint';
import { dateOut, idParam, instantOut, line, queryFlag } from './fields';
import { pageOf, pageQuery } from './paging';

const ALL_DAY_BUSY = 'Whether all-day events block their day even when they are marked as free.';

const calendarName = line(0, MAX_CALENDAR_NAME).optional().describe('By default, the name in the calendar.');

export const calendarAddressInput = z.object({
  url: line(1, 2000)
    .overwrite((pasted) => pasted.replace(/^<(.*)>$/, '$1').replace(/^webcals?:/i, 'https:'))
    .describe('Its private iCal address, which is never shown again.'),
  allDayBusy: z.boolean().optional().describe(ALL_DAY_BUSY),
  name: calendarName,
});

const outsideCalendar = z.object({
  id: z.string(),
  name: z.string(),
  host: z.string().nullable().describe('Of its address. Null for an uploaded file.'),
  allDayBusy: z.boolean(),
  readAt: instantOut.describe('When it was last read with success.'),
  lastDate: dateOut.describe('The last date whose times were read.'),
  problem: z.string().nullable().describe('Why its last reading failed. The earlier times still block.'),
  needsNewFile: z.enum(['running_out', 'zone_changed']).nullable(),
  unreadableEvents: z.int().describe('How many of its events could not be read, and so block nothing.'),
  busyTimes: z.int().describe('How many separate times it blocks from now on.'),
  clashes: z.int().describe('How many of your coming bookings those overlap.'),
});
export type OutsideCalendar = z.infer<typeof outsideCalendar>;

const file = { types: ['text/calendar'], maxBytes: MAX_CALENDAR_BYTES } as const;
const aboutFile = z.object({ allDayBusy: queryFlag.optional().describe(`For a file. ${ALL_DAY_BUSY}`) });
const reading = {
  access: 'tradesperson',
  rateLimit: { max: 60, seconds: 3600 },
  response: outsideCalendar,
} as const;

export const outsideCalendarsApi = {
  list: {
    method: 'GET',
    path: '/me/calendars',
    summary: 'List your outside calendars',
    access: 'tradesperson',
    query: pageQuery,
    response: pageOf(outsideCalendar),
  },
  add: {
    ...reading,
    method: 'POST',
    path: '/me/calendars',
    summary: `Block the times of an outside calendar, from its address or a file. You can have ${MAX_CALENDARS}`,
    body: calendarAddressInput,
    upload: file,
    query: aboutFile.extend({ name: calendarName }),
    status: 201,
  },
  readAgain: {
    ...reading,
    method: 'POST',
    path: '/me/calendars/:id/read',
    summary: 'Read a calendar’s address again now',
    params: idParam,
    body: calendarAddressInput.pick({ allDayBusy: true }),
  },
  replaceFile: {
    ...reading,
    method: 'PUT',
    path: '/me/calendars/:id/file',
    summary: 'Replace an uploaded calendar with a newer file',
    params: idParam,
    upload: file,
    query: aboutFile,
  },
  remove: {
    method: 'DELETE',
    path: '/me/calendars/:id',
    summary: 'Remove an outside calendar, which frees its times',
    access: 'tradesperson',
    openToSuspended: true,
    params: idParam,
  },
} satisfies Endpoints;
