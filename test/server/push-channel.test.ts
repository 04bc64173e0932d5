import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createEventStreamChannel } from '../../app/src/device/event-stream-channel';
import { newBooking, newCustomer, newTradesperson } from '../support/people';
import { stopKeptServer, useOwnServer } from './use-server';

await stopKeptServer();

const server = useOwnServer();

function register(token: string, send: typeof fetch = fetch) {
  const heard = { titles: [] as string[], gaps: 0, statuses: [] as number[] };
  async function noteStatus(url: string, init?: RequestInit) {
    const response = await send(url, init);
    heard.statuses.push(response.status);
    return response;
  }
  const channel = createEventStreamChannel({ serverUrl: server.url, network: { fetch: noteStatus }, token });
  channel.onMessage(({ title }) => heard.titles.push(title));
  channel.onGap(() => heard.gaps++);
  const close = channel.register();
  onTestFinished(close);
  return Object.assign(heard, { close });
}

test('the app’s channel reconnects when the server may have missed events, and reports the gap', async () => {
  const [customer, plumber] = await Promise.all([newCustomer(server, 'Zoë 🔧'), newTradesperson(server)]);
  const heard = register(plumber.token);
  await expect.poll(() => heard.gaps).toBe(1);

  // The listener is the one connection to this test's database that sends nothing else.
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query in ('listen live', 'select')`.execute(server.db);
  await expect.poll(() => heard.gaps).toBe(2);
  await newBooking(customer, plumber);
  await expect.poll(() => heard.titles).toEqual(['Zoë 🔧 sent you a request']);
});

test('a refused token counts as a gap, so that the refetch signs the device out', async () => {
  const heard = register('ended');
  await expect.poll(() => heard.gaps).toBeGreaterThan(0);
  expect(heard.statuses[0]).toBe(401);
});

test('a stream whose heartbeats stop is replaced, and a closed channel stays closed', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
  const silent = async (_url: unknown, { signal }: RequestInit = {}) =>
    new Response(
      new ReadableStream({ start: (body) => signal!.addEventListener('abort', () => body.error()) }),
    );
  const heard = register('any', silent);

  await vi.advanceTimersByTimeAsync(45_000);
  expect(heard.gaps).toBe(1);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(heard.gaps).toBe(2);
  heard.close();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(heard.gaps).toBe(2);
});
