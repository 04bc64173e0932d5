import * as z from 'zod';
import { rateFaults } from '../rules/rates';
import { faultsFrom } from '../text/field-faults';
import type { Endpoints } from './endpoint';
import { currencyCode, idParam, instant, instantOut, localTimeOut, price } from './fields';

const rates = z.object({ calloutFee: z.number(), hourlyRate: z.number(), currency: z.string() });

export const urgentRates = rates
  .nullable()
  .describe('For an urgent enquiry’s job: the fee and the rate when it was sent. They never change.');

const ending = z.object({ until: instantOut, localUntil: localTimeOut });

export const onCall = rates.extend({
  ...ending.shape,
  phone: z.string().nullable().describe('Given only to those who are signed in.'),
});
export type OnCall = z.infer<typeof onCall>;

const ownOnCall = z.object({
  onCall: onCall.nullable(),
  warning: z
    .string()
    .nullable()
    .describe('Why an urgent call would not reach you, in the language of Accept-Language.'),
  endings: z.array(ending).describe('The whole hours of the next day in your zone, to choose from.'),
});
export type OwnOnCall = z.infer<typeof ownOnCall>;

const arrival = z.object({
  start: instantOut,
  end: instantOut,
  localStart: localTimeOut,
  suggested: z.boolean().describe('The first that allows for the whole journey.'),
  busy: z.boolean().describe('It meets busy time or a blocked date.'),
});

const arrivals = z.object({
  items: z.array(arrival).describe('Soonest first. Each can be sent as a quote’s visit.'),
  travelMinutes: z.int(),
  localFreeFrom: localTimeOut
    .nullable()
    .describe('The end of the job that the journey starts from. Null if it starts from your base.'),
});
export type Arrivals = z.infer<typeof arrivals>;

export const onCallApi = {
  get: {
    method: 'GET',
    path: '/me/on-call',
    summary: 'See whether you are taking urgent calls',
    access: 'tradesperson',
    response: ownOnCall,
  },
  start: {
    method: 'PUT',
    path: '/me/on-call',
    summary: 'Take urgent calls until a time. Meanwhile your phone number shows to anyone who is signed in',
    access: 'tradesperson',
    rateLimit: { max: 120, seconds: 3600 },
    body: z
      .object({
        until: instant.describe('At most a day ahead.'),
        calloutFee: price,
        hourlyRate: price,
        currency: currencyCode,
      })
      .superRefine(faultsFrom(rateFaults)),
    response: ownOnCall,
  },
  stop: {
    method: 'DELETE',
    path: '/me/on-call',
    summary: 'Stop taking urgent calls. Those that you already have can still be answered',
    access: 'tradesperson',
  },
  arrivals: {
    method: 'GET',
    path: '/jobs/:id/arrivals',
    summary: 'List a few times by which you could be at a job, given the journey and your other jobs',
    access: 'tradesperson',
    params: idParam,
    response: arrivals,
  },
} satisfies Endpoints;
