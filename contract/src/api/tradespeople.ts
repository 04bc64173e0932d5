import * as z from 'zod';
import { isCurrency, isExact, NOT_A_CURRENCY, tooManyDecimals } from '../rules/money';
import { TRADES } from '../rules/trades';
import { faultsFrom, type FieldFaults } from '../text/field-faults';
import type { Endpoints } from './endpoint';
import { currencyCode, idParam, latitude, line, longitude, name, paragraph, price } from './fields';
import { onCall } from './on-call';
import { pageOf } from './paging';
import { shownQualification } from './qualifications';

export const DEFAULT_SERVICE_RADIUS_KM = 25;
export const MAX_SERVICES = 50;
export const MAX_SKILLS = 30;
export const MAX_SKILL_LENGTH = 60;

const withoutRepeats = <T>(items: T[]): T[] => [...new Set(items)];

export const profileInput = z.object({
  bio: paragraph(0, 2000).default(''),
  trades: z.array(z.enum(TRADES)).min(1).max(TRADES.length).overwrite(withoutRepeats),
  skills: z.array(line(1, MAX_SKILL_LENGTH)).max(MAX_SKILLS).overwrite(withoutRepeats).default([]),
  baseLat: latitude,
  baseLon: longitude,
  baseLabel: line(0, 300).nullish().describe('Reminds the owner where the base is. Nobody else sees it.'),
  serviceRadiusKm: z.int().min(1).max(100).default(DEFAULT_SERVICE_RADIUS_KM),
  timezone: line(1, 64).describe('An IANA name, such as Europe/Paris.'),
  active: z.boolean().default(true),
  calloutFee: price.nullish().describe('Left out, it stays as it is. Null removes it.'),
  hourlyRate: price.nullish().describe('Left out, it stays as it is. Null removes it.'),
  currency: currencyCode.nullish().describe('Of those two. At first it defaults to your first service’s.'),
});

export const serviceInput = z.object({
  name: name(1, 100),
  priceFrom: price.nullish(),
  currency: currencyCode,
  durationMinutes: z.int().min(5).max(720).optional().describe('A new service defaults to the slot length.'),
});

type ServicePrice = Pick<z.output<typeof serviceInput>, 'priceFrom' | 'currency'>;

/** A price that stays as it was `saved` has none, so that the rest of its service can always be changed. */
export function servicePriceFaults({ priceFrom, currency }: ServicePrice, saved?: ServicePrice): FieldFaults {
  if (currency === saved?.currency && priceFrom === saved.priceFrom) return {};
  if (!isCurrency(currency)) return { currency: NOT_A_CURRENCY };
  return isExact(priceFrom ?? 0, currency) ? {} : { priceFrom: tooManyDecimals(currency) };
}

const publicProfile = z.object({
  userId: z.string(),
  bio: z.string(),
  trades: z.array(z.enum(TRADES)),
  skills: z.array(z.string()),
  baseLat: z.number(),
  baseLon: z.number(),
  serviceRadiusKm: z.number(),
  timezone: z.string(),
  active: z.boolean(),
  calloutFee: z.number().nullable(),
  hourlyRate: z.number().nullable(),
  currency: z.string().nullable(),
  slotMinutes: z.number(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  pageUrl: z.string().describe('The absolute address of their public page.'),
});

const pageSettings = z.object({
  indexable: z.boolean().describe('Whether search engines may list the public page.'),
  linkShared: z
    .boolean()
    .describe('Whether its link has been sent, copied or printed, which ends the set-up.'),
});

const profile = publicProfile.extend({
  ...pageSettings.shape,
  baseLabel: z.string().nullable(),
  everBooked: z.boolean().describe('Whether any customer has sent them a request.'),
});
export type Profile = z.infer<typeof profile>;

const service = z.object({
  id: z.string(),
  tradespersonId: z.string(),
  name: z.string(),
  priceFrom: z.number().nullable(),
  currency: z.string(),
  durationMinutes: z.number(),
});
export type Service = z.infer<typeof service>;

const reliability = z
  .object({
    jobsKept: z.object({ share: z.number(), sampleSize: z.number() }).nullable(),
    timeToAnswer: z.object({ medianMinutes: z.number(), sampleSize: z.number() }).nullable(),
  })
  .describe('Measured on the latest 200 jobs and requests. Each figure is null under five of them.');
export type Reliability = z.infer<typeof reliability>;

const tradesperson = publicProfile.extend({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  reviewerCount: z.number().describe('How many customers the reviews come from.'),
  services: z.array(service),
  hours: z
    .array(z.object({ weekday: z.number(), startTime: z.string(), endTime: z.string() }))
    .describe('Their usual week, in their zone. Weekday 0 is Sunday.'),
  extraHours: z
    .array(z.object({ date: z.string(), startTime: z.string(), endTime: z.string() }))
    .describe('What they work besides, from today on.'),
  noticeMinutes: z.int(),
  confirmsAtOnce: z.boolean().describe('Whether a request from the caller would be confirmed at once.'),
  qualifications: z.array(shownQualification),
  reliability,
  onCall: onCall.nullable().describe('Set while they take urgent calls.'),
  bookable: z.boolean().describe('False while they are hidden from the caller’s search.'),
});
export type Tradesperson = z.infer<typeof tradesperson>;

export const tradespeopleApi = {
  get: {
    method: 'GET',
    path: '/tradespeople/:id',
    summary: 'Read a tradesperson’s profile',
    access: 'guest',
    params: idParam,
    response: tradesperson,
  },
  getProfile: {
    method: 'GET',
    path: '/me/profile',
    summary: 'Read your profile, which is not found until you have saved one',
    access: 'tradesperson',
    response: profile,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Create or replace your profile',
    access: 'tradesperson',
    body: profileInput,
    response: profile,
  },
  updatePage: {
    method: 'PATCH',
    path: '/me/page',
    summary: 'Change the settings of your public page',
    access: 'tradesperson',
    body: pageSettings.partial(),
    response: profile,
  },
  timezones: {
    method: 'GET',
    path: '/timezones',
    summary: 'List the time zones to pick from, which not every phone can',
    access: 'tradesperson',
    response: z.object({ names: z.array(z.string()) }),
  },
  listServices: {
    method: 'GET',
    path: '/me/services',
    summary: 'List all your services',
    access: 'tradesperson',
    response: pageOf(service),
  },
  addService: {
    method: 'POST',
    path: '/me/services',
    summary: 'Offer a service',
    access: 'tradesperson',
    body: serviceInput.superRefine(faultsFrom(servicePriceFaults)),
    status: 201,
    response: service,
  },
  editService: {
    method: 'PATCH',
    path: '/me/services/:id',
    summary: 'Change a service, leaving its bookings as they are',
    access: 'tradesperson',
    params: idParam,
    body: serviceInput.partial(),
    response: service,
  },
  removeService: {
    method: 'DELETE',
    path: '/me/services/:id',
    summary: 'Stop offering a service, leaving its bookings as they are',
    access: 'tradesperson',
    params: idParam,
  },
} satisfies Endpoints;
