import { dropDatabase } from '@tradesman/dev/postgres';
import { migrate } from '@tradesman/server/db/migrate';
import { sql } from 'kysely';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createEmptyDatabase } from '../support/empty-database';
import { newBooking, newParties } from '../support/people';
import { hasPgBouncer, startPgBouncer } from '../support/pgbouncer';
import { openStream } from '../support/stream';
import { startTestServer } from '../support/test-server';

if (!hasPgBouncer) console.warn('The PgBouncer tests are skipped, as there is no pgbouncer on the PATH.');
beforeEach(({ skip }) => skip(!hasPgBouncer));

async function emptyDatabaseBehind(...settings: string[]) {
  const directUrl = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(directUrl));
  const pgBouncer = await startPgBouncer(directUrl, settings);
  onTestFinished(() => pgBouncer.stop());
  return pgBouncer.url;
}

test('behind session pooling, a server migrates, books, streams and mails, with its timeouts', async () => {
  const databaseUrl = await emptyDatabaseBehind('pool_mode = session');
  await migrate(databaseUrl);
  const server = await startTestServer({ settings: { databaseUrl } });
  onTestFinished(() => server.stop());

  const [customer, plumber] = await newParties(server);
  const stream = await openStream(server, plumber);
  await newBooking(customer, plumber, { status: 'confirmed' });
  await expect.poll(() => stream.messages).toMatchObject([{ title: 'Camille Durand sent you a request' }]);
  await expect
    .poll(() => server.mailbox.items.map(({ subject }) => subject))
    .toContain('The tradesperson confirmed your booking');
  expect((await sql`show statement_timeout`.execute(server.db)).rows).toEqual([
    { statementTimeout: '2100ms' },
  ]);
});

test.each([
  ['transaction', 0],
  ['transaction', 1],
  ['statement', 0],
])('%s pooling is refused at start, with server_round_robin = %d', async (mode, roundRobin) => {
  const databaseUrl = await emptyDatabaseBehind(`pool_mode = ${mode}`, `server_round_robin = ${roundRobin}`);
  // Servers that start together make the pooler open several connections.
  const starts = Array.from({ length: 3 }, () => migrate(databaseUrl));
  await Promise.all(starts.map((start) => expect(start).rejects.toThrow('transaction pooling')));
});
