import { databaseName, withDatabaseName } from '@tradesman/dev/postgres';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { BACKGROUND_TIMEOUTS, createPool } from '@tradesman/server/db/pool';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { newCustomer } from '../support/people';
import { startTestServer } from '../support/test-server';
import { useOwnServer } from './use-server';

const server = useOwnServer();

test('columns come in camel case, in nested rows too', async () => {
  const { rows } = await sql`
    select json_agg(nested) as due_reminders from (select 'reminder_24h' as next_kind) nested`.execute(
    server.db,
  );
  expect(rows).toEqual([{ dueReminders: [{ nextKind: 'reminder_24h' }] }]);
});

test('options in the database’s URL apply, and replace none of our settings', async () => {
  const url = new URL(server.databaseUrl);
  url.searchParams.set(
    'options',
    '-c work_mem=7MB -c statement_timeout=1h -c datestyle=German -c timezone=Asia/Tokyo',
  );
  const SETTINGS = `select array[
    current_setting('work_mem'), left(current_setting('datestyle'), 3), current_setting('timezone'),
    current_setting('statement_timeout'), current_setting('idle_session_timeout')] as settings`;
  const expected = (...timeouts) => [{ settings: ['7MB', 'ISO', 'UTC', ...timeouts] }];

  const other = await startTestServer({ settings: { databaseUrl: url.href } });
  const background = createPool(url.href, 1, BACKGROUND_TIMEOUTS);
  onTestFinished(() => other.stop());
  onTestFinished(() => background.end());
  const ask = async (db) => (await sql.raw(SETTINGS).execute(db)).rows;
  expect(await ask(other.db)).toEqual(expected('2100ms', '40s'));
  expect((await background.query(SETTINGS)).rows).toEqual(expected('3800ms', '0'));
  expect(await withPatientDatabase(url.href, ask)).toEqual(expected('0', '0'));
});

test('a server is unhealthy while its database is read-only, and no longer', async () => {
  const name = databaseName(server.databaseUrl);
  const administer = (statement) =>
    withPatientDatabase(withDatabaseName(server.databaseUrl, 'postgres'), (db) =>
      sql.raw(statement).execute(db),
    );
  const customer = await newCustomer(server);
  const statusOf = async (path) => (await customer.send('GET', path)).status;

  await administer(`alter database ${name} set default_transaction_read_only = on`);
  await administer(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = '${name}' and backend_type = 'client backend'`);
  await expect.poll(() => statusOf('/me')).toBe(200);
  expect(await statusOf('/health')).toBe(503);

  await administer(`alter database ${name} reset default_transaction_read_only`);
  await expect.poll(() => statusOf('/health')).toBe(200);
});
