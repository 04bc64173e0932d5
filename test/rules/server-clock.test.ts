import { afterEach, beforeEach, expect, test, vi } from 'vitest';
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
