import * as z from 'zod';
import { LONGEST_VISIT_DAYS } from '../rules/booking-horizon';
import { DAY, MINUTE } from '../rules/durations';
import { fault } from '../text/field-faults';
import { booking, jobFacts } from './bookings';
import type { Endpoints } from './endpoint';
import {
  doorContact,
  doorDetails,
  id,
  idParam,
  instant,
  latitude,
  line,
  longitude,
  paragraph,
} from './fields';
import { job } from './jobs';

export const MAX_VISITS_AT_ONCE = 30;

const lengthOf = ({ start, end }: { start: string; end: string }): number =>
  Date.parse(end) - Date.parse(start);

export const visit = z
  .object({ start: instant, end: instant })
  .refine(
    (times) => !(lengthOf(times) < MINUTE),
    fault({ en: 'The end must come after the start.', fr: 'La fin doit suivre le début.' }, ['end']),
  )
  .refine(
    (times) => !(lengthOf(times) > LONGEST_VISIT_DAYS * DAY),
    fault(
      {
        en: `One visit lasts ${LONGEST_VISIT_DAYS} days at most. Add a visit for each day.`,
        fr: `Un rendez-vous dure ${LONGEST_VISIT_DAYS} jours au plus. Ajoutez-en un par journée.`,
      },
      ['end'],
    ),
  )
  .describe('Any minutes of the next year that no active booking holds. Seconds are dropped.');
export type Visit = z.infer<typeof visit>;

export const ownJobDetails = z.object({
  title: line(1, 120),
  description: paragraph(0, 2000).nullish(),
  addressLine: line(0, 450).nullish(),
  ...doorDetails,
  lat: latitude.nullish().describe('Without a position, the job needs the buffer but no travel time.'),
  lon: longitude.nullish(),
});
export type OwnJobDetails = z.infer<typeof ownJobDetails>;

const wholePosition = z.refine<Partial<OwnJobDetails>>(
  ({ lat, lon }) => (typeof lat === 'number') === (typeof lon === 'number'),
  fault({ en: 'Give both a latitude and a longitude.', fr: 'Indiquez la latitude et la longitude.' }, [
    'lon',
  ]),
);

const jobSite = jobFacts.pick({
  addressLine: true,
  flat: true,
  accessNotes: true,
  lat: true,
  lon: true,
  exactPosition: true,
});
export type JobSite = z.infer<typeof jobSite>;

export const NO_SITE: JobSite = {
  addressLine: null,
  flat: null,
  accessNotes: null,
  lat: null,
  lon: null,
  exactPosition: false,
};

const clientPlaces = z.object({
  name: z.string(),
  jobCount: z.number().describe('Those with a visit that is to come or has taken place.'),
  places: z
    .array(jobSite)
    .describe('The latest first, as far as their bookings still show them. Then the one that you noted.'),
});
export type ClientPlaces = z.infer<typeof clientPlaces>;

export const ownJobsApi = {
  add: {
    method: 'POST',
    path: '/me/jobs',
    summary: 'Put a job for one of your clients in your diary, confirmed. Nobody is told',
    access: 'tradesperson',
    rateLimit: { max: 600, seconds: 3600 },
    body: ownJobDetails
      .extend({
        ...doorContact.shape,
        clientId: id,
        serviceId: id.nullish().describe('One of your services, whose price the job takes.'),
        visits: z.array(visit).min(1).max(MAX_VISITS_AT_ONCE),
      })
      .check(wholePosition),
    status: 201,
    response: job,
  },
  edit: {
    method: 'PATCH',
    path: '/me/jobs/:id',
    summary: 'Change an own job. A new address without a position leaves the position unknown',
    access: 'tradesperson',
    rateLimit: { max: 600, seconds: 3600 },
    params: idParam,
    body: ownJobDetails
      .extend({
        clientId: id.describe('It cannot change once the job has a quote, an invoice or a work record.'),
      })
      .partial()
      .check(wholePosition),
    response: job,
  },
  addVisit: {
    method: 'POST',
    path: '/me/jobs/:id/visits',
    summary: 'Add a visit to an own job',
    access: 'tradesperson',
    rateLimit: { max: 600, seconds: 3600 },
    params: idParam,
    body: visit,
    status: 201,
    response: booking,
  },
  moveVisit: {
    method: 'PUT',
    path: '/me/visits/:id',
    summary: 'Move a booking of an own job, or change its length',
    access: 'tradesperson',
    rateLimit: { max: 600, seconds: 3600 },
    params: idParam,
    body: visit,
    response: booking,
  },
  clientPlaces: {
    method: 'GET',
    path: '/me/clients/:id/places',
    summary: 'See where you have worked for a client, to start their next job from',
    access: 'tradesperson',
    params: idParam,
    response: clientPlaces,
  },
} satisfies Endpoints;
