import { afterAll, beforeAll, expect, test } from 'vitest';
import { newCustomer } from '../support/people';
import { startServerProcess, type ServerProcess } from '../support/server-process';
import { useServer } from './use-server';

const settings = { limitRequestRates: true };
const first = useServer({ settings });
let second: ServerProcess;
beforeAll(async () => void (second = await startServerProcess(first.databaseUrl, { settings })));
afterAll(() => second.stop());

test('a sign-out on one server ends the token on the other', async () => {
  const customer = await newCustomer(first);
  expect((await second.as(customer).get('/me')).id).toBe(customer.id);
  await customer.post('/auth/signout');
  expect((await second.as(customer).send('GET', '/me')).code).toBe('unauthenticated');
});
