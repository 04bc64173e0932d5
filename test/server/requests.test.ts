import { once } from 'node:events';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { newCustomer, newOwnJob, newTradesperson, PASSWORD, THURSDAY_NOON } from '../support/people';
import { quoteOf } from '../support/quotes';
import { startRequest } from '../support/raw-request';
import { useServer } from './use-server';

const server = useServer();
const signUp = (body, headers?) => server.anonymous.send('POST', '/auth/signup', body, headers);
const valid = { email: 'someone@example.com', password: PASSWORD, role: 'customer' };

test('every reply carries the server’s clock', async () => {
  const { status, headers } = await server.anonymous.send('GET', '/health');
  expect([status, headers.get('x-server-time')]).toEqual([200, THURSDAY_NOON]);
});

test('names every faulty field at once, in the caller’s language', async () => {
  const faulty = { email: 'nobody', password: 'zq1' };
  expect((await signUp(faulty)).body.error).toEqual({
    code: 'invalid',
    message: 'Check what you entered.',
    fields: {
      email: 'Enter an e-mail address, such as name@example.com.',
      password: 'Use at least 8 characters.',
      role: 'This is required.',
    },
  });
  const french = await signUp(faulty, { 'accept-language': 'de-CH, fr-CH;q=0.9, en;q=0.8' });
  expect(french.body.error.fields.role).toBe('Ce champ est obligatoire.');
});

test('names the faults that only the server can find together with the others', async () => {
  const pro = await newTradesperson(server);
  const faultsOf = async (method, path, body) =>
    Object.keys((await pro.send(method, path, body)).body.error.fields);
  const profile = { ...(await pro.get('/me/profile')), trades: ['wizard'], timezone: 'Mars/Olympus' };

  expect(await faultsOf('POST', '/auth/signup', { ...valid, role: 5, password: 'password' })).toEqual([
    'role',
    'password',
  ]);
  expect(await faultsOf('PATCH', '/me', { displayName: 5, phone: 'call me' })).toEqual([
    'displayName',
    'phone',
  ]);
  expect(await faultsOf('PUT', '/me/profile', profile)).toEqual(['trades', 'trades.0', 'timezone']);
});

test('an empty query parameter is one that was not sent', async () => {
  const customer = await newCustomer(server);
  const search = (lat) =>
    customer.send('GET', `/tradespeople?lat=${lat}&lon=0&radiusKm=5&trade&minRating=&sort=&limit=`);
  expect((await search(0)).status).toBe(200);
  expect((await search('')).body.error.fields).toEqual({ lat: 'This is required.' });
});

test.each(['a\0b', 'half \ud83d pair'])(
  'refuses text that PostgreSQL cannot store: %j',
  async (displayName) => {
    const { status, body } = await signUp({ ...valid, displayName });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['displayName']]);
  },
);

test('counts an emoji as one character', async () => {
  expect((await signUp({ ...valid, displayName: '🔧'.repeat(81) })).code).toBe('invalid');
  expect((await signUp({ ...valid, displayName: '🔧'.repeat(80) })).status).toBe(201);
});

test('refuses bodies that are broken, huge or not JSON', async () => {
  const json = { 'content-type': 'application/json' };
  expect((await signUp(Buffer.from('{"email":'), json)).code).toBe('invalid');
  expect((await signUp({ ...valid, padding: 'x'.repeat(70_000) })).code).toBe('too_large');
  expect((await signUp(valid, { 'content-type': 'text/plain' })).code).toBe('unsupported_type');
});

test.each(['keep-alive', 'close'])(
  'a client that sends all of a huge body before it reads gets the refusal (%s)',
  async (connection) => {
    const body = Buffer.alloc(20 * 2 ** 20);
    const headers = { connection, 'content-type': 'application/json', 'content-length': body.length };
    const socket = startRequest(server, 'POST /auth/signup', headers);
    await promisify(socket.write.bind(socket))(body);
    expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 413/);
    socket.destroy();
  },
);

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'takes an empty body that is declared as %s',
  async (type) => {
    const customer = await newCustomer(server);
    const reply = await customer.send('POST', '/auth/signout', undefined, { 'content-type': type });
    expect(reply.status).toBe(204);
    expect((await customer.send('GET', '/me')).code).toBe('unauthenticated');
  },
);

test.each(['/nowhere', '/%zz'])('answers %s with not_found, under the usual headers', async (path) => {
  const { status, code, headers } = await server.anonymous.send('GET', path);
  expect([status, code, headers.get('x-content-type-options')]).toEqual([404, 'not_found', 'nosniff']);
});

test.each(['quotes', 'invoices'])('takes the longest of %s in any letters, and no more', async (papers) => {
  const pro = await newTradesperson(server);
  const path = `/jobs/${(await newOwnJob(pro)).id}/${papers}`;
  const lines = Array(100).fill({
    description: '🧱'.repeat(200),
    quantity: 1.125,
    unitPrice: 9.99,
    taxRate: 5.5,
  });
  const longest = quoteOf(0, { lines, note: '🧱'.repeat(2000) });
  const escaped = Buffer.from(JSON.stringify(longest).replaceAll('🧱', '\\ud83e\\uddf1'));
  for (const body of [longest, escaped])
    expect((await pro.send('POST', path, body, { 'content-type': 'application/json' })).status).toBe(201);
  expect((await pro.send('POST', path, { padding: 'x'.repeat(330_000) })).code).toBe('too_large');
});
