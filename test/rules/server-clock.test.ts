import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createClient } from '../../app/src/data/client';
import { ServerClock } from '../../app/src/data/server-clock';

beforeEach(() => void vi.setSystemTime('2027-01-08T04:00Z'));
afterEach(() => void vi.useRealTimers());

function newStorage() {
  const setItem = vi.fn(async (_key: string, _value: string) => {});
  return { setItem, getItem: async () => setItem.mock.lastCall?.[1] ?? null, removeItem: async () => {} };
}

async function restartedFrom(storage) {
  const clock = new ServerClock();
  await clock.resumeFrom(storage);
  return clock;
}

test('a start without a connection keeps to the time that the server gave at sign-in', async () => {
  const [storage, clock] = [newStorage(), new ServerClock()];
  clock.set('2027-01-07T11:00Z');
  clock.keepIn(storage);
  vi.setSystemTime('2027-01-08T06:00Z');
  expect((await restartedFrom(storage)).now()).toEqual(new Date('2027-01-07T13:00Z'));
});

test('the offset is written when it changes, and not for every reply', async () => {
  const storage = newStorage();
  const clock = await restartedFrom(storage);
  for (const time of ['04:00:01', '07:00:00', '07:00:02', '04:00:00']) clock.set(`2027-01-08T${time}Z`);
  expect(storage.setItem.mock.calls.map(([, offset]) => offset)).toEqual(['10800000', '0']);
});

test.each([
  ['2027-01-08T04:00:01Z', 1],
  ['2027-01-08T09:00:00Z', 0],
])('a reply that is read at %s sets the clock %d times', async (readAt, times) => {
  const onServerTime = vi.fn();
  async function fetch() {
    vi.setSystemTime(readAt);
    return Response.json({}, { headers: { 'x-server-time': '2027-01-08T04:00Z' } });
  }
  const api = createClient({ serverUrl: '', network: { fetch }, onServerTime } as any);
  await api({ method: 'GET', path: '/health' } as any, {} as any);
  expect(onServerTime).toHaveBeenCalledTimes(times);
});
