import { DAY } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { newInvoice } from '../support/invoices';
import {
  afterNoon,
  newBooking,
  newOwnJob,
  newParties,
  newTradesperson,
  PARIS,
  signUp,
  visitAt,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();

const namesOf = (clients) => clients.map(({ name }) => name);
const find = async (pro, q = '') => namesOf((await pro.get(`/me/clients?q=${encodeURIComponent(q)}`)).items);

test('clients are listed by name, page by page, with the customers who have booked', async () => {
  const [customer, pro] = await newParties(server);
  for (const name of ['zoe', 'Émile', 'Ben', 'Eve', 'Ben']) await pro.post('/me/clients', { name });
  await newBooking(customer, pro);
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await pro.get(`/me/clients?limit=1&cursor=${cursor}`);
    expect(page.total).toBe(6);
    listed.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(namesOf(listed)).toEqual(['Ben', 'Ben', 'Camille Durand', 'Émile', 'Eve', 'zoe']);
  expect(listed[2]).toMatchObject({ userId: customer.id, phone: null, email: null });
  expect(await find(pro, 'DURAND')).toEqual(['Camille Durand']);
  expect(await find(await newTradesperson(server))).toEqual([]);
});

test('search ignores case, accents and order, and finds a number however it is written', async () => {
  const pro = await newTradesperson(server);
  const zoe = {
    name: 'Zoé O’Hare-Lebœuf',
    phone: '06 39 98 12 34',
    addressLine: '12 Rue Exemple, 75004 Paris',
  };
  const added = await pro.post('/me/clients', {
    ...zoe,
    email: 'z@example.com',
    note: 'Fixe : 01.99.00.56.78',
  });
  expect(added.phone).toBe('+33639981234');
  await pro.post('/me/clients', { name: 'Zyad Patel', phone: '+44 (0)20 7946 0123' });

  const words = [
    'ZOE',
    'Zoé'.normalize('NFD'),
    'leboeuf zo',
    "o'hare",
    'hare',
    'exemp',
    '75004',
    'z@example.com',
  ];
  const numbers = ['0639981234', '+33 (0)6 39', '0033639981234', '06.39.98', '98-12-34', '+33 1 99 00 56 78'];
  for (const q of [...words, ...numbers]) expect(await find(pro, q), q).toEqual([zoe.name]);
  expect(await find(pro, '020 7946')).toEqual(['Zyad Patel']);
  expect(await find(pro, 'pa')).toEqual(['Zyad Patel', zoe.name]);
  for (const q of ['%', '_', '(', '\\', '07 39 98 12 34']) expect(await find(pro, q), q).toEqual([]);
});

test('a number that cannot be placed is kept as written, and still found', async () => {
  const pro = await signUp(server, 'tradesperson', 'No profile yet');
  const { id, phone } = await pro.post('/me/clients', { name: 'Ann', phone: '020 7946 0123' });
  expect([phone, await find(pro, '+442079460123')]).toEqual(['020 7946 0123', ['Ann']]);
  expect((await pro.send('PATCH', `/me/clients/${id}`, { phone: 'later' })).code).toBe('invalid');
  expect(await pro.patch(`/me/clients/${id}`, { phone: '' })).toMatchObject({ name: 'Ann', phone: null });
});

test('those with the same name, number or e-mail address are pointed out before adding', async () => {
  const pro = await newTradesperson(server);
  await pro.post('/me/clients', { name: 'Ann Cole', phone: '0639980001', email: 'ann@example.com' });
  const alike = async (query) => namesOf((await pro.get(`/me/clients/alike?${query}`)).clients);
  for (const query of ['name=Mrs COLE, Ann', 'name=B&phone=%2B33639980001', 'name=B&email=Ann@example.com'])
    expect(await alike(query), query).toEqual(['Ann Cole']);
  for (const query of ['name=Ann Reed&phone=0639980002', 'name=?'])
    expect(await alike(query), query).toEqual([]);
});

test.each(['block', 'month', 'deletion'])(
  'a record shows a customer’s number only until a %s',
  async (end) => {
    const [customer, pro] = await newParties(server);
    await customer.patch('/me', { phone: '+33639980001' });
    const { id, clientId } = await newBooking(customer, pro);
    async function seen() {
      const paths = ['', `/${clientId}`, `/${clientId}/jobs`].map((path) =>
        pro.send('GET', `/me/clients${path}`),
      );
      const text = JSON.stringify((await Promise.all(paths)).map(({ body }) => body));
      const { clients } = await pro.get(`/me/clients/alike?name=X&phone=0639980001&email=${customer.email}`);
      const shown = ['Camille', '639980001', 'Rue Exemple', customer.email].filter((fact) =>
        text.includes(fact),
      );
      return { shown, found: [...(await find(pro, '0639980001')), ...clients].length };
    }
    expect(await seen()).toEqual({ shown: ['Camille'], found: 0 });
    await pro.patch(`/bookings/${id}/status`, { status: 'confirmed' });
    expect(await seen()).toEqual({ shown: ['Camille', '639980001', 'Rue Exemple'], found: 2 });
    expect((await pro.get(`/me/clients/${clientId}`)).sharedPhone).toBe('+33639980001');

    if (end === 'block') await customer.put(`/me/blocks/${pro.id}`);
    if (end === 'month') await server.travelTo(afterNoon(35 * DAY));
    if (end === 'deletion') await customer.delete('/me');
    expect(await seen()).toEqual({ shown: end === 'deletion' ? [] : ['Camille'], found: 0 });
  },
);

test('a removed customer loses their notes and trust, and is back with their next job', async () => {
  const [customer, pro] = await newParties(server);
  const { id, jobId, clientId } = await newBooking(customer, pro);
  const path = `/me/clients/${clientId}`;
  await pro.patch(path, { name: 'Cam', note: 'Dog', trusted: true });
  expect((await pro.send('DELETE', path)).code).toBe('wrong_status');
  await customer.patch(`/bookings/${id}/status`, { status: 'cancelled' });
  await pro.delete(path);
  expect([await find(pro), (await pro.get(path)).removed]).toEqual([[], true]);

  const next = await newBooking(customer, pro);
  expect((await pro.get('/me/clients')).items).toMatchObject([
    { id: clientId, name: 'Camille Durand', note: null, trusted: false },
  ]);
  expect((await pro.get(`${path}/jobs`)).items).toMatchObject([{ id: next.jobId }, { id: jobId }]);
});

test('a removed client’s jobs keep their name, and a forgotten one leaves no trace', async () => {
  const pro = await newTradesperson(server);
  const jobless = await pro.post('/me/clients', { name: 'joblessx' });
  const { id } = await pro.post('/me/clients', { name: 'regularx', phone: '+33639987777', note: 'dogx' });
  const job = await newOwnJob(pro, {
    ...PARIS,
    clientId: id,
    title: 'titlex',
    addressLine: 'lanex',
    accessNotes: 'codex',
    visits: [visitAt('2027-01-08T09:00Z')],
  });
  const lines = [{ description: 'linex', quantity: 1, unitPrice: 90, taxRate: 0 }];
  const quote = await pro.post(`/jobs/${job.id}/quotes`, { currency: 'EUR', pricesIncludeTax: true, lines });
  await server.travelTo(afterNoon(3 * DAY));
  const booking = `/bookings/${job.bookings[0].id}`;
  await pro.patch(`${booking}/status`, { status: 'completed' });
  expect((await pro.send('DELETE', `/me/clients/${id}`)).code).toBe('wrong_status');
  await pro.patch(`/quotes/${quote.id}`, { status: 'withdrawn' });

  for (const client of [jobless.id, id]) await pro.delete(`/me/clients/${client}`);
  expect(await find(pro)).toEqual([]);
  expect((await pro.get(booking)).customer.displayName).toBe('regularx');
  expect(await findInDatabase(server.db, ['joblessx', '639987777', 'dogx'])).toEqual([]);

  await pro.delete(`/me/clients/${id}?forget=true`);
  expect(await findInDatabase(server.db, ['regularx', 'titlex', 'lanex', 'codex', 'linex'])).toEqual([]);
  expect(await pro.get(booking)).toMatchObject({
    status: 'completed',
    lat: null,
    customer: { displayName: 'Former customer' },
  });
});

test('an own client who later books is merged into their account’s record, and neither side learns more', async () => {
  const [customer, pro] = await newParties(server);
  const noted = { phone: '+33199000042', addressLine: 'The Mill', note: 'A dog', trusted: true };
  const own = await pro.post('/me/clients', { name: 'Mme Durand', ...noted });
  const ownJob = await newOwnJob(pro, { clientId: own.id, visits: [visitAt('2027-01-12T09:00:00Z')] });
  const invoice = await newInvoice(pro, ownJob.id);
  const request = await newBooking(customer, pro);
  const record = `/me/clients/${request.clientId}` as const;
  await pro.patch(record, { addressLine: 'The Forge', note: 'Side gate' });

  await pro.post(`/me/clients/${own.id}/merge`, { intoId: request.clientId });
  expect(await find(pro)).toEqual(['Camille Durand']);
  expect(await pro.get(record)).toMatchObject({
    ...noted,
    addressLine: 'The Forge',
    note: 'Side gate\nA dog\nMme Durand\nThe Mill',
    email: null,
    sharedPhone: null,
  });
  expect((await pro.get(`${record}/jobs`)).items).toMatchObject([{ id: request.jobId }, { id: ownJob.id }]);
  expect((await pro.get(`/me/invoices?clientId=${request.clientId}`)).items).toMatchObject([
    { id: invoice.id, clientName: 'Mme Durand' },
  ]);
  for (const path of [`/jobs/${ownJob.id}`, `/invoices/${invoice.id}`])
    expect((await customer.send('GET', path)).status).toBe(404);
});

test('a merge that would lose an account’s record, the only record or some notes changes nothing', async () => {
  const [customer, pro] = await newParties(server);
  const { clientId: booked } = await newBooking(customer, pro);
  const { clientId: own } = await newOwnJob(pro, { visits: [visitAt('2027-01-12T09:00:00Z')] });
  await pro.patch(`/me/clients/${booked}`, { note: 'a'.repeat(1000) });
  await pro.patch(`/me/clients/${own}`, { note: 'b'.repeat(1000) });
  const refusal = async (id, intoId) =>
    (await pro.send('POST', `/me/clients/${id}/merge`, { intoId })).body.error.message;
  expect(await refusal(booked, own)).toMatch('has an account');
  expect(await refusal(own, own.toUpperCase())).toMatch('another record');
  expect(await refusal(own, booked)).toMatch('too long');
  for (const id of [own, booked]) expect((await pro.get(`/me/clients/${id}/jobs`)).items).toHaveLength(1);
});

test('a detail that is sent blank is cleared', async () => {
  const pro = await newTradesperson(server);
  const details = { phone: '0639980042', email: 'ann@example.com', addressLine: 'The Mill', note: 'A dog' };
  const { id } = await pro.post('/me/clients', { name: 'Ann', ...details });
  const cleared = await pro.patch(`/me/clients/${id}`, { phone: '', email: ' ', addressLine: '', note: '' });
  expect(cleared).toMatchObject({ phone: null, email: null, addressLine: null, note: null });
});
