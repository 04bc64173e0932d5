import * as z from 'zod';
import { LONGEST_VISIT_DAYS } from '../rules/booking-horizon';
import { MINUTES_IN_A_DAY } from '../rules/working-hours';
import { clashCause, dateRangeLimits, slot, workingPeriod } from './availability';
import { booking } from './bookings';
import type { Endpoints } from './endpoint';
import {
  bothCoordinatesOrNeither,
  date,
  dateOut,
  id,
  instantOut,
  latitude,
  localTimeOut,
  longitude,
  queryNumber,
} from './fields';

const entry = slot.extend({ id: z.string().describe('That of the booking or the busy time.') });

const diaryItem = z.discriminatedUnion('kind', [
  entry.extend({ kind: z.literal('booking'), booking }),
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

const plannedVisit = z
  .object({
    durationMinutes: queryNumber(
      z
        .int()
        .min(1)
        .max(LONGEST_VISIT_DAYS * MINUTES_IN_A_DAY),
    ),
    lat: queryNumber(latitude).optional(),
    lon: queryNumber(longitude).optional(),
    bookingId: id
      .optional()
      .describe('A booking that is being moved. It gives the position, and its time counts as free.'),
  })
  .check(...bothCoordinatesOrNeither);
export type PlannedVisit = z.infer<typeof plannedVisit>;

const timeCheck = slot.extend({
  refusal: z.string().nullable().describe('Why no visit can be put there.'),
  clash: clashCause.nullable(),
  reachableFrom: localTimeOut
    .nullable()
    .describe(
      'If the job before is too close: the first quarter-hour that you can make, provided the visit fits then.',
    ),
});
export type TimeCheck = z.infer<typeof timeCheck>;

const neighbour = z.object({
  place: z.string().describe('Its street, or its client’s name if you can see no street.'),
  minutesAway: z.number(),
});

const bestTime = slot.extend({
  soonest: z.boolean(),
  addedMinutes: z
    .number()
    .nullable()
    .describe('How much it adds to that day’s driving. Null without a position.'),
  previous: neighbour.nullable().describe('The job before it that day.'),
  next: neighbour.nullable(),
});
export type BestTime = z.infer<typeof bestTime>;

const bestTimes = z.object({
  items: z.array(bestTime).describe('The best first.'),
  assumesHours: z.boolean().describe('You have no hours, so these are on weekdays from 09:00 to 17:00.'),
  assumedKmh: z.number().nullable().describe('The speed that was used, if you have set none.'),
});
export type BestTimes = z.infer<typeof bestTimes>;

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
  bestTimes: {
    method: 'GET',
    path: '/me/best-times',
    summary: 'List the few free times at which a visit adds the least driving, and the soonest',
    access: 'tradesperson',
    query: plannedVisit,
    response: bestTimes,
  },
  checkTime: {
    method: 'GET',
    path: '/me/time-check',
    summary: 'See what stands in the way of a visit at a date and time at its door',
    access: 'tradesperson',
    query: plannedVisit.safeExtend({ date, startTime: workingPeriod.shape.startTime }),
    response: timeCheck,
  },
} satisfies Endpoints;
