import * as z from 'zod';
import { MAX_DELAY_MINUTES } from '../rules/working-day';
import { booking } from './bookings';
import type { Endpoints } from './endpoint';
import { idParam } from './fields';

const told = z.object({ told: z.array(booking) });

export const workingDayApi = {
  setOff: {
    method: 'POST',
    path: '/bookings/:id/on-my-way',
    summary: 'Tell the customer, once, that you are on your way to a confirmed job within a day of now',
    access: 'tradesperson',
    params: idParam,
    response: booking,
  },
  reportDelay: {
    method: 'PUT',
    path: '/bookings/:id/delay',
    summary:
      'Say how late you will reach a confirmed job, and tell every customer whose expected time changes',
    access: 'tradesperson',
    rateLimit: { max: 30, seconds: 3600 },
    params: idParam,
    body: z.object({
      minutes: z.int().min(0).max(MAX_DELAY_MINUTES).describe('After the booked start. 0 is back on time.'),
    }),
    response: told,
  },
  correctLaterDelays: {
    method: 'PUT',
    path: '/bookings/:id/later-delays',
    summary: 'Having started a job less late than you reported, tell the later customers their earlier times',
    access: 'tradesperson',
    params: idParam,
    response: told,
  },
} satisfies Endpoints;
