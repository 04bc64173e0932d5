import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { DAY } from '@tradesman/contract/rules/durations';
import { createLogger } from '@tradesman/server/adapters/logger';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { afterNoon, newBooking, newCustomer, newParties, type Person } from '../support/people';
import { uploadPhoto } from '../support/photos';
import { useOwnServer } from './use-server';

// Over two batches of a purge, and five pages of an export.
const ROWS = 1100;

const server = useOwnServer({ log: createLogger('silent') });
let customer: Person;
let pro: Person;

const run = (statement: string) =>
  withPatientDatabase(server.databaseUrl, async (db) => (await sql.raw<any>(statement).execute(db)).rows);
const count = async (rows: string) => (await run(`select count(*) from ${rows}`))[0].count;

/** Copies a table's first row until there are `ROWS` like it. Each change is SQL, in which `n` numbers the copy. */
async function multiply(table: string, changes: Record<string, string> = {}) {
  const columns = await run(`
    select column_name as name from information_schema.columns
    where table_schema = 'public' and table_name = '${table}' and is_generated = 'NEVER' and is_identity = 'NO'`);
  const names = columns.map(({ name }) => name);
  const values = names.map((name) => ({ id: 'md5(n::text)::uuid', ...changes })[name] ?? name);
  await run(`
    insert into ${table} (${names.join()}) select ${values.join()}
    from (select * from ${table} order by seq limit 1) first, generate_series(2, ${ROWS}) n`);
}

beforeAll(async () => {
  const parties = await newParties(server);
  [customer, pro] = parties;
  const { id: bookingId } = await newBooking(...parties, { status: 'completed' });
  await customer.post(`/bookings/${bookingId}/messages`, { text: '1' });
  await customer.post('/reviews', { bookingId, stars: 5 });
  await uploadPhoto(customer);

  await multiply('jobs');
  await multiply('bookings', { job_id: 'md5(n::text)::uuid' });
  await multiply('reviews', { job_id: 'md5(n::text)::uuid' });
  await multiply('notifications');
  await multiply('photos', { image: "''", thumbnail: "''", use: "'past_work'", expires_at: 'null' });
  await multiply('messages', {
    // 22 MB in all, which no socket's buffers can take.
    text: 'rpad(n::text, 20000)',
    sender_id: 'case when n % 3 = 0 then sender_id else recipient_id end',
    recipient_id: 'case when n % 3 = 0 then recipient_id else sender_id end',
  });
});

/** Starts an export, and reads none of it yet. */
async function openExport({ token }: Person): Promise<IncomingMessage> {
  const request = get(`${server.url}/me/export`, {
    agent: false,
    headers: { authorization: `Bearer ${token}` },
  });
  onTestFinished(() => void request.destroy());
  return (await once(request, 'response'))[0];
}

test('a long export has each row once, in order', async () => {
  const [own, others] = await Promise.all([customer.get('/me/export'), pro.get('/me/export')]);
  expect(own.messages.map(({ text }) => Number(text))).toEqual(Array.from({ length: ROWS }, (_, n) => n + 1));
  for (const rows of [own.bookings, own.photos, own.reviews.written, others.reviews.received]) {
    expect([rows.length, new Set(rows.map(({ id, url }) => id ?? url)).size]).toEqual([ROWS, ROWS]);
  }
  expect(others.notifications).toHaveLength(await count(`notifications where user_id = '${pro.id}'`));
});

test('a stalled reader holds up nobody else, and the rest is read only when they go on', async () => {
  const stalled = await openExport(customer);
  const other = await newCustomer(server, 'Noor Haddad');
  expect((await other.get('/me/export')).users.id).toBe(other.id);

  // Feeds come after messages.
  await customer.post('/me/calendar-feed');
  expect(((await json(stalled)) as any).calendarFeeds.createdAt).not.toBeNull();
});

test('an account’s next export waits for the one before, until its reader hangs up', async () => {
  const stalled = await openExport(customer);
  const next = customer.get('/me/export');
  await pro.get('/me/export');
  await customer.patch('/me', { notificationsOn: false });
  stalled.destroy();
  expect((await next).users.notificationsOn).toBe(false);
});

test('an export that fails halfway is cut off, so that it cannot pass for whole', async () => {
  await run('alter table star_counts rename to lost');
  onTestFinished(() => run('alter table lost rename to star_counts'));
  await expect(json(await openExport(customer))).rejects.toThrow('aborted');
  expect((await (await newCustomer(server, 'Noor Haddad')).send('GET', '/me/export')).code).toBe('internal');
});

test('a purge that is cut off keeps what it has done, and the next run finishes it', async () => {
  await customer.delete('/me');
  await run(`
    create function fail_halfway() returns trigger language plpgsql as $$
    begin
      if (select count(*) from photos) < ${ROWS / 2} then perform pg_terminate_backend(pg_backend_pid()); end if;
      return null;
    end $$;
    create trigger fail_halfway after delete on photos execute function fail_halfway()`);
  await server.travelTo(afterNoon(7 * DAY));
  expect(await count('photos')).toSatisfy((left: number) => left >= ROWS / 2 && left < ROWS * 0.6);
  expect(await count('users where purged_at is not null')).toBe(0);

  await run('drop trigger fail_halfway on photos');
  await server.travelTo(afterNoon(7 * DAY));
  expect(await count('users where purged_at is not null')).toBe(1);
  expect([await count('photos'), await count('messages'), await count('bookings')]).toEqual([0, 0, ROWS]);
  expect(await findInDatabase(server.db, ['Camille', '12 Rue Exemple', 'kitchen sink'])).toEqual([]);
});
