import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { JPEG } from '../support/every-endpoint/valid-request';
import { newCustomer } from '../support/people';
import { startRequest } from '../support/raw-request';
import { useOwnServer } from './use-server';

const server = useOwnServer();

test('uploads that never finish use up only their own account’s share, and give it back', async () => {
  const [hog, other] = await Promise.all([newCustomer(server), newCustomer(server)]);
  const headers = {
    authorization: `Bearer ${hog.token}`,
    'content-type': 'image/jpeg',
    'content-length': 5 * 2 ** 20,
  };
  const sockets = Array.from({ length: 13 }, () => startRequest(server, 'POST /photos', headers, 'x'));
  const [refusal] = await Promise.race(sockets.map((socket) => once(socket, 'data')));
  expect(String(refusal)).toMatch(/^HTTP\/1.1 429/);
  expect((await other.send('POST', '/photos', JPEG)).status).toBe(201);

  for (const socket of sockets) socket.destroy();
  await expect.poll(async () => (await hog.send('POST', '/photos', JPEG)).status).toBe(201);
});

test('a transaction that swallowed an error does not pass for saved', async () => {
  const swallowing = server.db.transaction().execute((trx) => sql`select 1 / 0`.execute(trx).catch(() => {}));
  await expect(swallowing).rejects.toThrow('aborted');
});

test('a connection lost inside a transaction is an outage, and is replaced', async () => {
  const lost = server.db
    .transaction()
    .execute((trx) => sql`select pg_terminate_backend(pg_backend_pid())`.execute(trx));
  await expect(lost).rejects.toThrow('The database did not answer.');
  expect((await server.anonymous.send('GET', '/health')).status).toBe(200);
});

test('an oversized URL is refused in the usual form', async () => {
  expect((await server.anonymous.send('GET', `/health?q=${'x'.repeat(20_000)}`)).code).toBe('too_large');
});
