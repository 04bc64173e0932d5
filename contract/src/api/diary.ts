import * as z from 'zod';
import { dateRangeLimits, slot } from './availability';
import { booking } from './bookings';
import type { Endpoints } from './endpoint';
import { date, dateOut, instantOut, localTimeOut } from './fields';

const entry = slot.extend({ id: z.string().describe('That of the booking or the busy time.') });

const diaryItem = z.discriminatedUnion('kind', [
  entry.extend({
    kind: z.literal('booking'),
    booking,
    day: z.number().describe('Which of its job’s days this is, from 1.'),
    days: z.number().describe('On how many days its job has a visit.'),
  }),
  entry.extend({ kind: z.literal('busy'), note: z.string().nullable() }),
  entry.extend({
    kind: z.literal('calendar'),
    calendar: z.object({ id: z.string(), name: z.string(), readAt: instantOut }),
  }),
]);
export type DiaryItem = z.infer<typeof diaryItem>;

const diaryDay = z.object({
  date: dateOut,
  localStart: localTimeOut,
  hours: z.array(slot).describe('Your working hours on that day, whatever fills them.'),
  blocked: z.boolean(),
});
export type DiaryDay = z.infer<typeof diaryDay>;

const diaryPages = z.object({
  timezone: z.string(),
  items: z.array(diaryItem).describe('All that overlaps the dates, whole and in order.'),
  days: z.array(diaryDay),
});
export type DiaryPages = z.infer<typeof diaryPages>;

export const diaryApi = {
  list: {
    method: 'GET',
    path: '/me/diary',
    summary:
      'List your active and completed bookings, busy time and outside events, between two dates in your zone',
    access: 'tradesperson',
    rateLimit: { max: 300, seconds: 60 },
    query: z.object({ from: date, to: date }).check(...dateRangeLimits),
    response: diaryPages,
  },
} satisfies Endpoints;
