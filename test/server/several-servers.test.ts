import { randomUUID } from 'node:crypto';
import { authApi } from '@tradesman/contract/api/auth';
import { dropDatabase } from '@tradesman/dev/postgres';
import { migrate } from '@tradesman/server/db/migrate';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase } from '../support/empty-database';
import { call, endpoints, nameOf } from '../support/every-endpoint/endpoints';
import { setScene } from '../support/every-endpoint/scene';
import { validRequest } from '../support/every-endpoint/valid-request';
import { newCustomer, PASSWORD } from '../support/people';
import { startServerProcess, type ServerProcess } from '../support/server-process';
import { openStream } from '../support/stream';
import { useOwnServer } from './use-server';

const settings = { limitRequestRates: true, trustedProxies: ['127.0.0.1'] };
const first = useOwnServer({ settings });
let second: ServerProcess;
beforeAll(async () => void (second = await startServerProcess(first.databaseUrl, { settings })));
afterAll(() => second.stop());

test('a sign-out on one server ends the token and its stream on the other', async () => {
  const customer = await newCustomer(first);
  const stream = await openStream(second, customer);
  await customer.post('/auth/signout');
  expect((await second.as(customer).send('GET', '/me')).code).toBe('unauthenticated');
  await expect.poll(() => stream.ended).toBe(true);
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2'],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', '2001:db8:0:2::1'],
  ['192.0.2.5:5000', '192.0.2.5', '192.0.2.6:5000'],
  ['[2001:db8:0:3::1]:5000', '2001:db8:0:3::1', '[2001:db8:0:4::1]:5000'],
  // Only the address that our own proxy added is believed.
  ['192.0.2.3', '192.0.2.4, 192.0.2.3', '192.0.2.3, 192.0.2.4'],
])(
  'a limit that %s reaches on one server holds %s on the other, but not %s',
  async (address, same, other) => {
    const reset = (server, from) =>
      server.anonymous.send(
        'POST',
        '/auth/reset',
        { email: `${randomUUID()}@example.com` },
        { 'x-forwarded-for': from },
      );
    const { rateLimit } = Object.values(authApi).find(({ path }) => path === '/auth/reset');
    await reset(first, address);
    await first.db
      .updateTable('rateLimits')
      .set({ hits: rateLimit.max - 1 })
      .execute();
    expect((await reset(first, address)).status).toBe(202);

    const { code, headers } = await reset(second, same);
    expect([code, headers.get('retry-after')]).toEqual(['rate_limited', String(rateLimit.seconds)]);
    expect((await reset(second, other)).status).toBe(202);
    first.clock.stopAt(new Date(+first.clock.now() + rateLimit.seconds * 1000));
    expect((await reset(first, address)).status).toBe(202);
  },
);

test('invalid sign-ups use none of their network’s allowance', async () => {
  const signUp = async (changes = {}) => {
    const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, role: 'customer', ...changes };
    return (await first.anonymous.send('POST', '/auth/signup', body, { 'x-forwarded-for': '192.0.2.9' }))
      .status;
  };
  await signUp();
  onTestFinished(() => first.db.deleteFrom('rateLimits').execute());
  await first.db
    .updateTable('rateLimits')
    .set({ hits: authApi.signUp.rateLimit.max - 1 })
    .execute();

  expect([await signUp({ email: 'ann@' }), await signUp({ password: 'password' })]).toEqual([400, 400]);
  expect(await signUp({ displayName: 'a'.repeat(70_000) })).toBe(413);
  expect([await signUp(), await signUp()]).toEqual([201, 429]);
});

test('every declared rate limit holds across servers', async () => {
  const limited = endpoints.filter(({ rateLimit }) => rateLimit);
  const required = [
    'POST /auth/signup',
    'POST /auth/reset',
    'POST /photos',
    'POST /bookings/:id/messages',
    'GET /tradespeople',
  ];
  expect(limited.map(nameOf)).toEqual(expect.arrayContaining(required));

  const scene = await setScene(first);
  onTestFinished(() => first.db.deleteFrom('rateLimits').execute());
  // An account's request counts even if it is not valid, and then leaves the scene as it is.
  const callOn = (server, endpoint) => {
    const valid = validRequest(endpoint, scene);
    const request = endpoint.access === 'anyone' ? valid : { params: valid.params };
    return call(server, endpoint, request, scene.callersOf(endpoint)[0]?.token);
  };
  for (const endpoint of limited) await callOn(first, endpoint);
  await first.db.updateTable('rateLimits').set({ hits: 1e6 }).execute();
  for (const endpoint of limited)
    expect.soft((await callOn(second, endpoint)).status, nameOf(endpoint)).toBe(429);
});

test('servers that start together on an empty database all get through the migrations', async () => {
  const url = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(url));
  await expect(Promise.all([migrate(url), migrate(url), migrate(url)])).resolves.toHaveLength(3);
});
