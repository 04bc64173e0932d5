import { expect, test } from 'vitest';
import { busyMonday } from '../support/busy-monday';
import { findInDatabase } from '../support/dump';
import { newInvoice } from '../support/invoices';
import { linkOf, openPage } from '../support/open-page';
import {
  bookingRequest,
  inboxOf,
  MONDAY_TEN,
  newBooking,
  newOperator,
  newOwnJob,
  newParties,
  newTradesperson,
  PARIS,
  signUp,
  visitAt,
} from '../support/people';
import { complete, quoteOf } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

async function mondayHours(customer, plumber, position = '') {
  const { slots } = await customer.get(
    `/tradespeople/${plumber.id}/slots?from=2027-01-11&to=2027-01-11${position}`,
  );
  return slots.map(({ localStart }) => Number(localStart.slice(11, 13)));
}

test('an own job starts confirmed, at any minute and across midnight, and holds its time', async () => {
  const [customer, plumber] = await newParties(server);
  const visits = [visitAt('2027-01-16T21:47:30Z', 300), visitAt(MONDAY_TEN)];
  const job = await newOwnJob(plumber, { visits, addressLine: '4 Model Lane', ...PARIS });
  expect(job).toMatchObject({
    title: 'Outside tap',
    customerId: null,
    addressLine: '4 Model Lane',
    ...PARIS,
  });
  expect(job.customer).toMatchObject({ id: null, displayName: 'Mrs Patel', phone: '+33639980042' });
  expect(job.bookings).toMatchObject([
    { status: 'confirmed', slotStart: MONDAY_TEN, statusHistory: [{ kind: 'added', by: plumber.id }] },
    { localStart: '2027-01-16T22:47+01:00', localEnd: '2027-01-17T03:47+01:00' },
  ]);
  expect((await plumber.get('/bookings')).items).toEqual(job.bookings);
  expect(await mondayHours(customer, plumber)).toEqual([9, 11, 12, 13, 14, 15, 16]);
  expect((await customer.send('POST', '/bookings', bookingRequest(plumber))).code).toBe('slot_taken');
  expect(await inboxOf(plumber)).toEqual([]);
});

test.each([
  ['over a booking', [visitAt('2027-01-12T09:00Z'), visitAt('2027-01-11T09:59Z')], 'slot_taken'],
  ['over each other', [visitAt('2027-01-12T09:00Z'), visitAt('2027-01-12T09:30Z')], 'slot_taken'],
  ['that have ended', [visitAt('2027-01-07T10:00Z')], 'slot_not_offered'],
  ['over a year away', [visitAt('2028-01-10T09:00Z')], 'slot_not_offered'],
  ['that end first', [visitAt('2027-01-12T09:00Z', -30)], 'invalid'],
  ['of over a week', [visitAt('2027-01-12T09:00Z', 7 * 1440 + 1)], 'invalid'],
])('visits %s are refused, and nothing is stored', async (_, visits, code) => {
  const [customer, plumber] = await newParties(server);
  const { clientId } = await newBooking(customer, plumber);
  expect((await plumber.send('POST', '/me/jobs', { clientId, title: 'Wall', visits })).code).toBe(code);
  expect((await plumber.get('/me/export')).jobs).toHaveLength(1);
  expect((await plumber.get('/bookings')).items).toHaveLength(1);
});

test('without a position it needs the buffer alone, and a new address drops the old position', async () => {
  const [customer, plumber] = await newParties(server, {
    availability: { travelKmh: 20, bufferMinutes: 30 },
  });
  const { id } = await newOwnJob(plumber, { description: 'By the shed' });
  const hours = () => mondayHours(customer, plumber, '&lat=48.9&lon=2.4');
  expect(await hours()).toEqual([12, 13, 14, 15, 16]);

  await plumber.patch(`/me/jobs/${id}`, {
    addressLine: '1 Far Road',
    lat: 48.7,
    lon: 2.4,
    exactPosition: true,
  });
  expect(await plumber.patch(`/me/jobs/${id}`, { title: 'Two taps' })).toMatchObject({
    title: 'Two taps',
    description: 'By the shed',
    lat: 48.7,
    exactPosition: true,
  });
  expect(await hours()).toEqual([13, 14, 15, 16]);

  const edited = await plumber.patch(`/me/jobs/${id}`, { addressLine: '2 Other Road' });
  expect(edited).toMatchObject({ lat: null, lon: null, distanceKm: null, exactPosition: false });
  expect(await hours()).toEqual([12, 13, 14, 15, 16]);
});

test('a visit is moved, added and dropped freely, and the feed follows each change', async () => {
  const [customer, plumber] = await newParties(server);
  const job = await newOwnJob(plumber);
  const { id } = job.bookings[0]!;
  const { url } = await plumber.post('/me/calendar-feed');
  const feed = async () => (await fetch(url)).text();
  expect(await feed()).toMatch(/SEQUENCE:0/);

  const later = visitAt('2027-01-11T09:30Z', 90);
  expect(await plumber.put(`/me/visits/${id}`, later)).toEqual(await plumber.put(`/me/visits/${id}`, later));
  expect(await mondayHours(customer, plumber)).toEqual([9, 12, 13, 14, 15, 16]);
  await plumber.patch(`/me/jobs/${job.id}`, { title: 'Two taps' });
  expect(await feed()).toMatch(/SEQUENCE:2/);
  expect(await feed()).toContain('Two taps · Mrs Patel');

  const today = await plumber.post(`/me/jobs/${job.id}/visits`, visitAt('2027-01-07T10:30Z'));
  expect((await plumber.send('PUT', `/me/visits/${today.id}`, later)).code).toBe('slot_taken');
  await plumber.patch(`/bookings/${today.id}/status`, { status: 'cancelled' });
  expect((await plumber.get(`/jobs/${job.id}`)).bookings).toMatchObject([
    { status: 'cancelled' },
    { status: 'confirmed' },
  ]);
});

test('a customer’s booking cannot be changed as if it were an own job', async () => {
  const [customer, plumber] = await newParties(server);
  const { id, jobId, clientId } = await newBooking(customer, plumber, { status: 'confirmed' });
  const visit = visitAt('2027-01-12T09:00Z');
  expect((await plumber.send('PUT', `/me/visits/${id}`, visit)).code).toBe('wrong_status');
  expect((await plumber.send('PATCH', `/me/jobs/${jobId}`, { title: 'Mine' })).code).toBe('not_found');
  expect((await plumber.send('POST', `/me/jobs/${jobId}/visits`, visit)).code).toBe('not_found');
  const stranger = await newTradesperson(server);
  expect((await stranger.send('POST', '/me/jobs', { clientId, title: 'Wall', visits: [visit] })).code).toBe(
    'not_found',
  );
});

test('an own job for a customer with an account tells and shows them nothing, and takes nothing from it', async () => {
  const [customer, plumber] = await newParties(server);
  await customer.patch('/me', { phone: '+33639980001' });
  const { clientId } = await newBooking(customer, plumber);
  const job = await newOwnJob(plumber, { clientId, visits: [visitAt('2027-01-12T09:00Z')] });
  expect(job.customer).toMatchObject({ id: null, displayName: 'Camille Durand', phone: null });
  expect((await customer.send('GET', `/jobs/${job.id}`)).code).toBe('not_found');

  const path = `/bookings/${job.bookings[0]!.id}`;
  expect((await plumber.send('POST', `${path}/messages`, { text: 'Hello' })).code).toBe('wrong_status');
  expect((await plumber.send('POST', `${path}/proposals`, { price: 90 })).code).toBe('wrong_status');
  await server.travelTo('2027-01-12T10:30Z');
  expect((await plumber.send('POST', `${path}/no-show`)).code).toBe('wrong_status');
  expect((await inboxOf(customer)).map(({ title }) => title)).toEqual([
    'Marais Plumbing did not answer in time',
  ]);
});

test('a delay passes through an own job to the customers after it', async () => {
  const { plumber, visits } = await busyMonday(server);
  const { bookings } = await newOwnJob(plumber, { visits: [visitAt('2027-01-11T10:45Z')] });
  const { told } = await plumber.put(`/bookings/${bookings[0]!.id}/delay`, { minutes: 30 });
  expect(told).toMatchObject([
    { customerId: null, delayMinutes: 30 },
    { id: visits[2].id, delayMinutes: 25 },
  ]);
  expect((await inboxOf(visits[2].customer))[0]!.body).toContain('13:25');
});

test('own jobs count in neither reliability nor the operators’ figures, and outlast a suspension', async () => {
  const [plumber, operator] = await Promise.all([newTradesperson(server), newOperator(server)]);
  const figures = await operator.get('/operator/daily-figures');
  const visits = [8, 9, 10, 11, 12, 13, 28].map((day) =>
    visitAt(`2027-01-${String(day).padStart(2, '0')}T09:00Z`),
  );
  const job = await newOwnJob(plumber, { visits });
  expect(await operator.get('/operator/daily-figures')).toEqual(figures);

  server.clock.stopAt(new Date('2027-01-14T09:00Z'));
  for (const { id } of job.bookings.slice(0, 6))
    await plumber.patch(`/bookings/${id}/status`, { status: 'completed' });
  expect((await operator.get(`/tradespeople/${plumber.id}`)).reliability).toEqual({
    jobsKept: null,
    timeToAnswer: null,
  });

  await operator.put(`/operator/accounts/${plumber.id}/suspension`, { reason: 'Under review' });
  expect((await plumber.get('/bookings')).items).toMatchObject([{ status: 'confirmed' }]);
});

test('when a client deletes their account, the tradesperson is told in time to keep a job taken by phone', async () => {
  const [customer, plumber] = await newParties(server);
  const { clientId } = await newBooking(customer, plumber);
  const visits = [visitAt('2027-01-26T09:00Z'), visitAt('2027-01-25T09:00Z')];
  const job = await newOwnJob(plumber, { clientId, addressLine: '4 Model Lane', visits });
  await customer.delete('/me');
  expect((await inboxOf(plumber)).filter(({ title }) => title.includes('deleted'))).toMatchObject([
    { bookingId: job.bookings[0]!.id },
  ]);

  const tenant = await plumber.post('/me/clients', { name: 'Ann Cole' });
  await plumber.patch(`/me/jobs/${job.id}`, { clientId: tenant.id });
  await server.travelTo(new Date('2027-01-15T09:00Z'));
  expect(await plumber.get(`/jobs/${job.id}`)).toMatchObject({
    addressLine: '4 Model Lane',
    bookings: [{ status: 'confirmed' }, { status: 'confirmed' }],
  });
});

test('a job that goes to another client takes neither the first one’s link nor their name', async () => {
  const plumber = await newTradesperson(server);
  const [first, next] = await Promise.all(
    ['Ottoline Frayne', 'Ann Cole'].map((name) => plumber.post('/me/clients', { name })),
  );
  const job = await newOwnJob(plumber, { clientId: first.id, title: 'Ottoline’s tap' });
  const url = await linkOf(plumber, job.id);
  await server.travelTo('2027-01-12T12:00Z');
  expect(await findInDatabase(server.db, ['Ottoline'])).toContain('public.notifications: Ottoline');

  await plumber.patch(`/me/jobs/${job.id}`, { clientId: next.id, title: 'Tap' });
  expect((await openPage(url)).status).toBe(404);
  await plumber.delete(`/me/clients/${first.id}?forget=true`);
  expect(await findInDatabase(server.db, ['Ottoline'])).toEqual([]);
});

test.each([
  ['a quote', (plumber, id) => plumber.post(`/jobs/${id}/quotes`, quoteOf(120))],
  ['an invoice', newInvoice],
  ['a record of the work', (plumber, id) => plumber.put(`/jobs/${id}/work-record`, { note: 'New trap.' })],
])('a job with %s can be edited, but stays with its client', async (_, addPaper) => {
  const plumber = await newTradesperson(server);
  const { id, clientId, bookings } = await newOwnJob(plumber);
  await complete(plumber, bookings[0]);
  await addPaper(plumber, id);
  const other = await plumber.post('/me/clients', { name: 'Ann Cole' });

  expect((await plumber.send('PATCH', `/me/jobs/${id}`, { clientId: other.id })).code).toBe('wrong_status');
  const edit = { clientId, title: 'Two taps' };
  expect(await plumber.patch(`/me/jobs/${id}`, edit)).toMatchObject(edit);
});

test('it needs no profile, service or hours', async () => {
  const newcomer = await signUp(server, 'tradesperson', 'New Plumber');
  const { bookings } = await newOwnJob(newcomer, { visits: [visitAt('2027-01-07T15:00Z')] });
  expect((await newcomer.put(`/bookings/${bookings[0]!.id}/delay`, { minutes: 10 })).told).toHaveLength(1);
});

test('a client’s places are those that their bookings still show, latest first, and then the noted one', async () => {
  const [customer, plumber] = await newParties(server);
  const { id, clientId, addressLine } = await newBooking(customer, plumber, { accessNotes: 'Code 1234' });
  const read = () => plumber.get(`/me/clients/${clientId}/places`);
  expect(await read()).toEqual({ name: 'Camille Durand', jobCount: 1, places: [] });

  await plumber.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  await plumber.patch(`/me/clients/${clientId}`, { addressLine: 'The Old Mill' });
  const shop = { addressLine: '4 Model Lane', accessNotes: 'Side gate', lat: 48.9, lon: 2.3 };
  for (const day of [12, 13])
    await newOwnJob(plumber, { clientId, ...shop, visits: [visitAt(`2027-01-${day}T09:00Z`)] });
  const noted = { addressLine: 'The Old Mill', lat: null };
  expect(await read()).toMatchObject({
    jobCount: 3,
    places: [shop, { addressLine, ...PARIS, accessNotes: null }, noted],
  });

  server.clock.stopAt(new Date('2027-02-11T09:00Z'));
  expect((await read()).places).toMatchObject([shop, noted]);
});

test('a noted address is placed at its street, but only within the service area', async () => {
  async function placeNotedBy(profile) {
    const plumber = await newTradesperson(server, { profile });
    const { id } = await plumber.post('/me/clients', { name: 'Ann', addressLine: '12 rue exemple, paris' });
    return (await plumber.get(`/me/clients/${id}/places`)).places;
  }
  expect(await placeNotedBy({})).toMatchObject([{ ...PARIS, exactPosition: false }]);
  expect(await placeNotedBy({ baseLat: 48 })).toMatchObject([{ lat: null }]);
});
