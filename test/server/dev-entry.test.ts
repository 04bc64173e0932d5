import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { databaseName, dropDatabase, withDatabaseName } from '@tradesman/dev/postgres';
import { prepareDatabase } from '@tradesman/dev/prepare-database';
import { SetupProblem } from '@tradesman/dev/setup-problem';
import { expect, onTestFinished, test } from 'vitest';
import { client } from '../support/client';
import { newCustomer } from '../support/people';
import { copyTemplate } from '../support/template-database';
import { useOwnServer } from './use-server';

const server = useOwnServer();

/** Runs `dev:server` until it is ready or has given up. */
async function startDev(env: object) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--no-app'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, PORT: '0', DEMO: '1', ...env },
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        const ready = /API: (\S+)\n/.exec((output += text));
        if (ready) resolve(ready[1]);
      });
    }
    void closed.then(() => resolve(''));
  });
  async function stop() {
    child.kill('SIGINT');
    await closed;
  }
  onTestFinished(stop);
  return { url, output, exitCode: child.exitCode, stop };
}

test('runs the demo, offers the clock and the mailbox, and keeps its data over a restart', async () => {
  const DATABASE_URL = await copyTemplate();
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const first = await startDev({ DATABASE_URL });
  const anonymous = client(first.url);
  const [, email, password] = /Customer: +(\S+) \/ (\S+)/.exec(first.output)!;
  expect(first.output).toMatch(/Operator: +operator@example.com/);

  await anonymous.post('/auth/reset', { email });
  await expect
    .poll(async () => (await anonymous.get('/dev/mail')).items)
    .toContainEqual({ to: email, subject: expect.any(String), text: expect.stringMatching(/\d{8}/) });
  const [throughTunnel] = await once(
    get(`${first.url}/dev/mail`, { headers: { host: 'tunnel.example.com' } }),
    'response',
  );
  expect(throughTunnel.statusCode).toBe(404);

  await anonymous.put('/dev/clock', { now: new Date(Date.now() + 400 * 86_400_000) });
  // A hundred made-up people's insurance has lapsed too, and they have no address to write to.
  const lapses = async () =>
    (await anonymous.get('/dev/mail')).items.filter(({ subject }) => subject.includes('qualification'));
  await expect.poll(lapses).toMatchObject([{ to: 'plumber@example.com' }]);
  const onCall = await anonymous.get(
    '/tradespeople?trade=locksmith&onCall=true&lat=51.5074&lon=-0.1278&radiusKm=50',
  );
  expect(onCall.items).toHaveLength(6);
  const { token } = await anonymous.post('/auth/signin', { email, password });
  const { id } = await client(first.url, token).post('/enquiries', {
    tradespersonIds: [onCall.items[0].id],
    urgent: true,
    description: 'Locked out',
    addressLine: '8 Example Road, London',
    lat: 51.5074,
    lon: -0.1278,
  });
  const quotesAt = async (url: string) => (await client(url, token).get(`/enquiries/${id}`)).jobs[0].quotes;
  await expect.poll(() => quotesAt(first.url), { interval: 500 }).toHaveLength(1);
  await first.stop();

  const second = await startDev({ DATABASE_URL });
  expect(await quotesAt(second.url)).toHaveLength(1);
  const customer = client(second.url, token);
  const masons = await customer.get('/tradespeople?trade=mason&lat=51.5074&lon=-0.1278&radiusKm=50');
  expect(masons.items).toHaveLength(14);
});

test('servers that start together all get a database that did not exist', async () => {
  const url = withDatabaseName(server.databaseUrl, `${databaseName(server.databaseUrl)}_new`);
  onTestFinished(() => dropDatabase(url));
  const starts = await Promise.allSettled([url, url, url].map(prepareDatabase));
  expect(starts.filter(({ status }) => status === 'rejected')).toEqual([]);
});

test('says in one line what to do about a busy port, no PostgreSQL, or a database with real users', async () => {
  await newCustomer(server);
  const refusals = await Promise.all([
    startDev({ PORT: new URL(server.url).port }),
    startDev({ DATABASE_URL: server.databaseUrl }),
  ]);
  expect(refusals.map(({ exitCode, output }) => [exitCode, output])).toEqual([
    [1, expect.stringMatching(/^Port \d+ is in use.*set PORT.*\n$/)],
    [1, expect.stringMatching(/^This database has users.*DATABASE_URL.*\n$/)],
  ]);
  const problem = await prepareDatabase('postgres://127.0.0.1:1/nothing').catch((error) => error);
  expect(problem).toBeInstanceOf(SetupProblem);
  expect(problem.message).toMatch(/^Could not connect to PostgreSQL.*DATABASE_URL.*README.*$/);
});
