import { MINUTE } from '@tradesman/contract/rules/durations';
import { countWrongGuess } from '@tradesman/server/modules/people/auth/guess-throttle';
import { expect, onTestFinished, test } from 'vitest';
import { mailedResetCode } from '../support/mail';
import { afterNoon, newCustomer, PASSWORD } from '../support/people';
import { startTestServer } from '../support/test-server';
import { times } from '../support/times';
import { useOwnServer } from './use-server';

// As in development, request rates are not limited. The test plays the proxy that names each caller's address.
const settings = { trustedProxies: ['127.0.0.1'] };
const server = useOwnServer({ settings });

const signIn = (from: string, email: string, password: string, via = server) =>
  via.anonymous.send('POST', '/auth/signin', { email, password }, { 'x-forwarded-for': from });
/** Sets the scene without the cost of hashing hundreds of passwords. */
const guessedEarlier = (network: string, email: string) =>
  countWrongGuess(server.db, { network, email }, server.clock.now());

test('ten wrong passwords over two servers stop that address for a while, but not the owner', async () => {
  const other = await startTestServer({ settings: { ...settings, databaseUrl: server.databaseUrl } });
  onTestFinished(() => other.stop());
  const { email } = await newCustomer(server);

  const wrong = await times(10, (index) => signIn('192.0.2.1', email, 'a guess', index % 2 ? server : other));
  expect(wrong.map(({ status }) => status)).toEqual(Array(10).fill(401));
  const refused = await signIn('192.0.2.1', email, PASSWORD);
  expect([refused.code, refused.headers.get('retry-after')]).toEqual(['rate_limited', '900']);
  expect((await signIn('192.0.2.2', email, PASSWORD)).status).toBe(200);
  expect((await signIn('192.0.2.1', 'neighbour@example.com', PASSWORD)).status).toBe(401);

  server.clock.stopAt(afterNoon(15 * MINUTE));
  expect((await signIn('192.0.2.1', email, PASSWORD)).status).toBe(200);
});

test('right passwords are never counted', async () => {
  const { email } = await newCustomer(server);
  const replies = await times(12, () => signIn('192.0.2.3', email, PASSWORD));
  expect(replies.map(({ status }) => status)).toEqual(Array(12).fill(200));
});

test('an account guessed at from many addresses gives each only two tries', async () => {
  const { email } = await newCustomer(server);
  await times(50, (index) => guessedEarlier(`198.51.100.${index}`, email));
  await times(2, () => signIn('192.0.2.4', email, 'a guess'));
  expect((await signIn('192.0.2.4', email, 'a guess')).status).toBe(429);
  expect((await signIn('192.0.2.5', email, PASSWORD)).status).toBe(200);
});

test('an address that guesses at many accounts is stopped', async () => {
  for (let index = 0; index < 500; index++) await guessedEarlier('192.0.2.6', `${index}@example.com`);
  expect((await signIn('192.0.2.6', 'another@example.com', 'a guess')).status).toBe(429);
});

test('guesses with a token count too, and a reset lets the owner in again', async () => {
  const customer = await newCustomer(server);
  const { email } = customer;
  await times(9, () => guessedEarlier('127.0.0.1', email));
  await customer.send('PUT', '/me/email', { email, currentPassword: 'a guess' });
  expect((await signIn('127.0.0.1', email, PASSWORD)).status).toBe(429);

  await server.anonymous.post('/auth/reset', { email });
  const code = await mailedResetCode(server, email);
  const password = 'brass tap in the yard';
  await server.anonymous.post('/auth/reset/confirm', { email, code, password });
  expect((await signIn('127.0.0.1', email, password)).status).toBe(200);
});
