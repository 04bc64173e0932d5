import * as z from 'zod';
import type { Endpoints } from './endpoint';
import { idParam, instant, instantOut, line, localTimeOut } from './fields';
import { pageOf, pageQuery } from './paging';

export const busyTimeInput = z.object({
  start: instant,
  end: instant,
  note: line(0, 500).nullish(),
  inOwnZone: z
    .boolean()
    .optional()
    .describe('Reads the dates and times as written, in your profile’s zone, whatever offset follows them.'),
});

const busyTime = z.object({
  id: z.string(),
  start: instantOut,
  end: instantOut,
  localStart: localTimeOut,
  localEnd: localTimeOut,
  note: z.string().nullable(),
});
export type BusyTime = z.infer<typeof busyTime>;

export const busyTimeApi = {
  list: {
    method: 'GET',
    path: '/me/busy',
    summary: 'List your busy time that has not ended, soonest first',
    access: 'tradesperson',
    query: pageQuery,
    response: pageOf(busyTime),
  },
  add: {
    method: 'POST',
    path: '/me/busy',
    summary: 'Block part of a day or a run of days, leaving your bookings as they are',
    access: 'tradesperson',
    body: busyTimeInput,
    status: 201,
    response: busyTime,
  },
  replace: {
    method: 'PUT',
    path: '/me/busy/:id',
    summary: 'Move busy time that you entered, or change its note',
    access: 'tradesperson',
    params: idParam,
    body: busyTimeInput,
    response: busyTime,
  },
  remove: {
    method: 'DELETE',
    path: '/me/busy/:id',
    summary: 'Free busy time again',
    access: 'tradesperson',
    params: idParam,
  },
} satisfies Endpoints;
