import * as z from 'zod';
import { MAX_NOTICE_MINUTES, MIN_NOTICE_MINUTES } from '../rules/booking-horizon';
import { DAY } from '../rules/durations';
import { SLOT_LENGTHS } from '../rules/working-hours';
import { fault } from '../text/field-faults';
import type { Endpoints } from './endpoint';
import {
  bothCoordinatesOrNeither,
  date,
  dateOut,
  id,
  idParam,
  instantOut,
  latitude,
  localTimeOut,
  longitude,
  queryNumber,
} from './fields';
import { pageOf, pageQuery } from './paging';

const MAX_RULES = 50;
const MAX_BLOCKED_DATES = 366;
const MAX_EXTRA_HOURS = 366;
const MAX_DAYS_ASKED = 92;

const timeOfDay = z
  .string()
  .refine((time) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time), {
    ...fault({ en: 'Use a time from 00:00 to 24:00.', fr: 'Indiquez une heure entre 00:00 et 24:00.' }),
    abort: true,
  })
  .max(5);

export const workingPeriod = z.object({ startTime: timeOfDay, endTime: timeOfDay }).refine(
  ({ startTime, endTime }) => startTime < endTime,
  fault(
    {
      en: 'The end must come after the start. To work through the night, split the hours at midnight.',
      fr: 'La fin doit suivre le début. Pour travailler de nuit, coupez la plage à minuit.',
    },
    ['endTime'],
  ),
);

const rule = workingPeriod.safeExtend({ weekday: z.int().min(0).max(6) });

export const extraHours = workingPeriod.safeExtend({ date });

export const AUTO_CONFIRM = ['nobody', 'trusted', 'everyone'] as const;
export type AutoConfirm = (typeof AUTO_CONFIRM)[number];

export const availability = z.object({
  slotMinutes: z.literal(SLOT_LENGTHS),
  rules: z.array(rule).max(MAX_RULES),
  blockedDates: z.array(date).max(MAX_BLOCKED_DATES).default([]),
  bufferMinutes: z.int().min(0).max(720),
  travelKmh: z.number().min(1).max(130).nullable().default(null),
  noticeMinutes: z.int().min(MIN_NOTICE_MINUTES).max(MAX_NOTICE_MINUTES),
  extraHours: z.array(extraHours).max(MAX_EXTRA_HOURS).describe('They count for nothing on a blocked date.'),
  autoConfirm: z.enum(AUTO_CONFIRM).describe('Whose requests are confirmed at once.'),
});
export type Availability = z.infer<typeof availability>;

const ownAvailability = availability.extend({
  neverSaved: z.literal(true).optional().describe('Tells a new account from one with every day off.'),
});
export type OwnAvailability = z.infer<typeof ownAvailability>;

type DateRange = { from: string; to: string };

export const datesInOrder = z.refine<DateRange>(
  ({ from, to }) => !(Date.parse(to) < Date.parse(from)),
  fault(
    {
      en: 'The last day cannot come before the first.',
      fr: 'Le dernier jour ne peut pas précéder le premier.',
    },
    ['to'],
  ),
);

export const dateRangeLimits = [
  datesInOrder,
  z.refine<DateRange>(
    ({ from, to }) => !(Date.parse(to) - Date.parse(from) >= MAX_DAYS_ASKED * DAY),
    fault(
      { en: `Ask for ${MAX_DAYS_ASKED} days at most.`, fr: `Demandez ${MAX_DAYS_ASKED} jours au plus.` },
      ['to'],
    ),
  ),
];

const slotsQuery = z
  .object({
    from: date,
    to: date,
    serviceId: id.optional(),
    lat: queryNumber(latitude).optional(),
    lon: queryNumber(longitude).optional(),
    first: queryNumber(z.int().min(1).max(100)).optional().describe('Stops after this many slots.'),
  })
  .check(...dateRangeLimits, ...bothCoordinatesOrNeither);

export const slot = z.object({
  start: instantOut,
  end: instantOut,
  localStart: localTimeOut,
  localEnd: localTimeOut,
});
export type Slot = z.infer<typeof slot>;

const whyNone = z.enum([
  'not_bookable',
  'outside_area',
  'no_hours',
  'service_too_long',
  'too_far_between_jobs',
  'needs_more_notice',
  'no_free_time',
]);
export type WhyNoSlots = z.infer<typeof whyNone>;

const freeSlots = z.object({
  timezone: z.string(),
  today: dateOut.describe('In the tradesperson’s zone.'),
  lastBookableDate: dateOut,
  slots: z.array(slot),
  whyNone: whyNone.optional().describe('Given only when there is no slot.'),
});
export type FreeSlots = z.infer<typeof freeSlots>;

export const clashCause = z
  .enum(['blocked_date', 'busy_time', 'unreachable', 'outside_hours'])
  .describe(
    'The first that applies. `unreachable`: another job leaves too little time to pack up and travel.',
  );
export type ClashCause = z.infer<typeof clashCause>;

const clash = slot.extend({
  bookingId: z.string(),
  serviceName: z.string(),
  customerName: z.string(),
  cause: clashCause,
});
export type Clash = z.infer<typeof clash>;

export const availabilityApi = {
  slots: {
    method: 'GET',
    path: '/tradespeople/:id/slots',
    summary: 'List a tradesperson’s free slots, between two dates in their zone',
    access: 'guest',
    params: idParam,
    query: slotsQuery,
    response: freeSlots,
  },
  get: {
    method: 'GET',
    path: '/me/availability',
    summary: 'Read your hours',
    access: 'tradesperson',
    response: ownAvailability,
  },
  save: {
    method: 'PUT',
    path: '/me/availability',
    summary:
      'Replace your hours. Bookings stay, and so do `noticeMinutes`, `extraHours` and `autoConfirm` if left out',
    access: 'tradesperson',
    body: availability
      .partial({ noticeMinutes: true, extraHours: true, autoConfirm: true })
      .extend({ bufferMinutes: availability.shape.bufferMinutes.nullish() }),
    response: availability,
  },
  clashes: {
    method: 'GET',
    path: '/me/clashes',
    summary: 'List your coming bookings that clash with your hours, blocked dates, busy time or other jobs',
    access: 'tradesperson',
    query: pageQuery,
    response: pageOf(clash),
  },
} satisfies Endpoints;
