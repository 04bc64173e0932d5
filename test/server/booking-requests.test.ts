import { expect, test } from 'vitest';
import { everyId } from '../support/paging';
import {
  bookingRequest,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newParties,
  newTradesperson,
  PARIS,
  THURSDAY_NOON,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();

test('a request keeps what was typed and its own copy of the service, and takes the slot', async () => {
  const [customer, plumber] = await newParties(server);
  const description = `  Fuite à l’évier ${'🚿'.repeat(482)}`;
  const reply = await customer.send(
    'POST',
    '/bookings',
    bookingRequest(plumber, { description, flat: '2B' }),
  );
  expect(reply.status).toBe(201);

  const { slots } = await customer.get(`/tradespeople/${plumber.id}/slots?from=2027-01-11&to=2027-01-11`);
  expect(slots.map((slot) => slot.start)).not.toContain(MONDAY_TEN);

  await plumber.delete(`/me/services/${plumber.serviceId}`);
  expect(await customer.get(`/bookings/${reply.body.id}`)).toEqual(reply.body);
  expect(reply.body).toMatchObject({
    status: 'requested',
    statusHistory: [{ status: 'requested', at: THURSDAY_NOON, by: customer.id }],
    serviceName: 'Fix a leak',
    priceFrom: 70,
    slotEnd: '2027-01-11T10:00:00.000Z',
    localStart: '2027-01-11T10:00+01:00',
    description,
    flat: '2B',
    ...PARIS,
  });
});

test('a request that cannot be met says why', async () => {
  const [customer, plumber] = await newParties(server, { availability: { bufferMinutes: 0, travelKmh: 20 } });
  const other = await newTradesperson(server, { profile: { active: false } });
  await newBooking(customer, plumber);
  await plumber.post('/me/busy', { start: '2027-01-12T08:00:00Z', end: '2027-01-12T08:30:00Z' });
  const codeFor = async (changes: object) =>
    (await customer.send('POST', '/bookings', bookingRequest(plumber, changes))).code;

  expect(await codeFor({})).toBe('slot_taken');
  expect(await codeFor({ slotStart: '2027-01-12T08:00Z' })).toBe('slot_taken');
  expect(await codeFor({ slotStart: '2027-01-11T10:00Z', lat: 48.9 })).toBe('slot_taken');
  for (const slotStart of [
    '2027-01-11T12:30Z',
    '2027-01-10T09:00Z',
    '2027-01-07T12:00Z',
    '2027-03-09T09:00Z',
  ]) {
    expect(await codeFor({ slotStart })).toBe('slot_not_offered');
  }
  expect(await codeFor({ lat: 49.1 })).toBe('outside_area');
  expect(await codeFor({ serviceId: other.serviceId })).toBe('not_found');
  expect(await codeFor(bookingRequest(other))).toBe('not_found');
  expect(await codeFor({ description: ' '.repeat(10) })).toBe('invalid');
  // Next door to the job before, so there is no journey to allow for.
  expect(await codeFor({ slotStart: '2027-01-11T10:00Z' })).toBeUndefined();
});

test('a repeated idempotency key gives the first booking, to that customer alone', async () => {
  const [customer, plumber] = await newParties(server);
  const send = (sender = customer) =>
    sender.send('POST', '/bookings', bookingRequest(plumber), { 'Idempotency-Key': 'once' });

  const replies = await Promise.all([send(), send(), send()]);
  expect(replies.map((reply) => reply.status)).toEqual([201, 201, 201]);
  expect(new Set(replies.map((reply) => reply.body.id)).size).toBe(1);
  expect((await send(await newCustomer(server))).code).toBe('slot_taken');
});

test('a customer holds at most 10 unanswered requests, even when they race', async () => {
  const customer = await newCustomer(server);
  const plumbers = await Promise.all([1, 2, 3, 4].map(() => newTradesperson(server)));
  const replies = await Promise.all(
    [10, 11, 12, 13].flatMap((hour) =>
      plumbers.map((plumber) =>
        customer.send('POST', '/bookings', bookingRequest(plumber, { slotStart: `2027-01-12T${hour}:00Z` })),
      ),
    ),
  );
  expect(replies.map((reply) => reply.code).filter(Boolean)).toEqual(Array(6).fill('too_many_open_requests'));

  const made = replies.find((reply) => reply.status === 201)!;
  await customer.patch(`/bookings/${made.body.id}/status`, { status: 'cancelled' });
  expect((await newBooking(customer, plumbers[0]!)).status).toBe('requested');
});

test('lists are paged by tab and trade, and name the tradespeople used', async () => {
  const [customer, plumber] = await newParties(server);
  const mason = await newTradesperson(server, { displayName: 'Pierre', profile: { trades: ['mason'] } });
  const book = async (who: typeof mason, hour: number, status: string) =>
    (await newBooking(customer, who, { slotStart: `2027-01-12T${hour}:00Z`, status })).id;
  const late = await book(plumber, 12, 'confirmed');
  const early = await book(plumber, 10, 'requested');
  const tied = await book(mason, 10, 'in_progress');
  const done = [
    await book(plumber, 13, 'completed'),
    await book(plumber, 14, 'completed'),
    await book(mason, 14, 'completed'),
  ];

  expect(await everyId(customer, '/bookings?tab=upcoming')).toEqual([early, tied, late]);
  expect(await everyId(customer, '/bookings?tab=history')).toEqual(done.toReversed());
  expect(await everyId(customer, '/bookings?tab=upcoming&trade=mason')).toEqual([tied]);
  expect(await everyId(plumber, '/bookings?tab=requests')).toEqual([early]);
  expect(await everyId(plumber, '/bookings?tab=jobs')).toEqual([late]);
  expect(await everyId(customer, '/me/tradespeople?')).toEqual([mason.id, plumber.id]);
  expect((await customer.get('/me/tradespeople?trade=plumber')).items).toMatchObject([{ completedJobs: 2 }]);
});
