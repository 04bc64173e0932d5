import { expect, test } from 'vitest';
import { newCustomer, PASSWORD, THURSDAY_NOON } from '../support/people';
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

test('takes an empty body that is declared as JSON', async () => {
  const customer = await newCustomer(server);
  const reply = await customer.send('POST', '/auth/signout', undefined, {
    'content-type': 'application/json',
  });
  expect(reply.status).toBe(204);
  expect((await customer.send('GET', '/me')).code).toBe('unauthenticated');
});

test.each(['/nowhere', '/%zz'])('answers %s with not_found', async (path) => {
  expect(await server.anonymous.send('GET', path)).toMatchObject({ status: 404, code: 'not_found' });
});
