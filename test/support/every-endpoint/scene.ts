import type { Endpoint } from '@tradesman/contract/api/endpoint';
import type { Db } from '@tradesman/server/db/schema';
import {
  newBooking,
  newCustomer,
  newOperator,
  newOwnJob,
  newTradesperson,
  PARIS,
  PASSWORD,
  visitAt,
  type Person,
} from '../people';
import { ANY_ID, call, endpoints, inputSchema, nameOf } from './endpoints';
import { JPEG, validRequest, type Examples } from './valid-request';

export type Stage = { url: string; db: Db };
export type Scene = Awaited<ReturnType<typeof setScene>>;

const lastSegment = ({ path }: Endpoint) => path.split('/').at(-1)!;
const collections = endpoints.filter(
  (endpoint) =>
    endpoints.some(({ path }) => path.includes(`/${lastSegment(endpoint)}/`)) &&
    !lastSegment(endpoint).startsWith(':'),
);
const CREATING = collections.filter(({ status }) => status === 201);
const LISTING = collections.filter(({ method }) => method === 'GET');
export const TAKING_A_PHOTO = endpoints.filter(
  (endpoint) => inputSchema(endpoint, 'body')?.properties?.photoUrl,
);

/**
 * A customer and a tradesperson with one of everything, and an operator. A new endpoint needs a line here only when
 * the walk says that it cannot make up a valid request for it.
 */
export async function setScene(server: Stage) {
  const [customer, tradesperson, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newOperator(server),
  ]);
  const confirmed = await newBooking(customer, tradesperson, { status: 'confirmed' });
  const completed = await newBooking(customer, tradesperson, {
    status: 'completed',
    slotStart: '2027-01-12T09:00:00Z',
  });
  await tradesperson.put(`/jobs/${completed.jobId}/work-record`, { dueAgainMonths: 12 });
  const message = await tradesperson.post(`/bookings/${confirmed.id}/messages`, { text: 'See you then.' });
  const ownJob = await newOwnJob(tradesperson, { visits: [visitAt('2027-01-25T09:00:00Z')] });
  const twin = await tradesperson.post('/me/clients', { name: 'Priya Patel' });

  const examples: Examples = {
    ids: {
      tradespeople: tradesperson.id,
      bookings: confirmed.id,
      jobs: confirmed.jobId,
      '/jobs/:id/work-record': completed.jobId,
      '/jobs/:id/work-record/reminder': completed.jobId,
      '/me/clients/:id/merge': twin.id,
      '/me/jobs': ownJob.id,
      visits: ownJob.bookings[0]!.id,
      blocks: tradesperson.id,
      accounts: customer.id,
    },
    fields: {
      date: '2027-01-20',
      'date-time': '2027-01-13T09:00:00Z',
      start: '2027-01-21T09:00:00Z',
      end: '2027-01-21T10:00:00Z',
      until: '2027-01-07T22:00:00Z',
      weekday: 3,
      startTime: '09:00',
      endTime: '17:00',
      timezone: 'Europe/Paris',
      currency: 'EUR',
      ...PARIS,
      baseLat: PARIS.lat,
      baseLon: PARIS.lon,
      limit: 5,
      email: customer.email,
      password: PASSWORD,
      currentPassword: PASSWORD,
      tokenHash: '0'.repeat(64),
      tradespersonId: tradesperson.id,
      serviceId: tradesperson.serviceId,
      slotStart: '2027-01-13T09:00:00Z',
      bookingId: completed.id,
      addressId: completed.jobId,
      targetId: message.id,
      text: 'Made-up text',
      answer: 'accept',
      clientId: ownJob.clientId,
      intoId: ownJob.clientId,
      tradespersonIds: [tradesperson.id],
      'POST /jobs/:id/visit-offers visits': [visitAt('2027-01-28T09:00:00Z')],
      'POST /bookings/:id/proposals slotStart': '2027-01-15T09:00:00Z',
      'POST /me/jobs visits': [visitAt('2027-01-26T09:00:00Z')],
      'PUT /me/visits/:id start': '2027-01-27T09:00:00Z',
      'PUT /me/visits/:id end': '2027-01-27T10:00:00Z',
      'POST /invoices/:id/payments amount': 0.01,
      'POST /auth/reset/confirm code': '00000000',
      'PUT /me/push-token token': `ExponentPushToken[${customer.id}]`,
      'PATCH /bookings/:id/status status': 'in_progress',
    },
  };

  function callersOf({ access }: Pick<Endpoint, 'access'>): Person[] {
    if (access === 'anyone') return [];
    if (access === 'guest' || access === 'signed_in') return [customer, tradesperson];
    return [{ customer, tradesperson, operator }[access]];
  }

  // An upload can be put to one use only.
  for (const endpoint of TAKING_A_PHOTO)
    examples.fields[`${nameOf(endpoint)} photoUrl`] = (
      await callersOf(endpoint)[0]!.post('/photos', JPEG)
    ).url;

  // What a path creates, or else lists, is the example for the paths that go on from its last segment.
  for (const endpoint of [...CREATING, ...LISTING]) {
    const collection = lastSegment(endpoint);
    if (examples.ids[collection]) continue;
    const { body } = await call(
      server,
      endpoint,
      validRequest(endpoint, examples),
      callersOf(endpoint)[0]?.token,
    );
    examples.ids[collection] = body?.id ?? ANY_ID.exec(JSON.stringify(body))?.[0];
  }

  async function isIntact() {
    const views = await Promise.all(
      [customer, tradesperson].map((party) => party.send('GET', `/bookings/${confirmed.id}`)),
    );
    return views.every(({ body }) => body.status === 'confirmed');
  }

  return { ...examples, callersOf, isIntact };
}
