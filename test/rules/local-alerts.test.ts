import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LocalAlerts } from '../../app/src/modules/notifications/local-alerts';

const NOW = new Date('2027-01-07T11:00Z');
const KEYS = ['a', 'b', 'c'];

const message = (alertKey: string) =>
  ({
    title: '',
    body: '',
    data: { alertKey, bookingId: null, notificationId: null, kind: 'reminder_2h' },
  }) as const;
const reminder = (key: string) => ({ at: '2027-01-07T12:00Z', message: message(key) });

/** A phone's system side, which outlives the app. */
function newPhone(permission: 'granted' | 'refused' = 'granted') {
  const alarms = new Map<string, Date>();
  const stored = new Map<string, string>();
  const raised: string[] = [];
  const inApp: unknown[] = [];
  const system = {
    permission: async () => permission,
    show: async (key: string) => void raised.push(key),
    whileClosed: {
      pushToken: async () => null,
      alarms: {
        pending: async () => [...alarms.keys()],
        set: async (key: string, _message: unknown, at: Date) => void alarms.set(key, at),
        cancel: async (key: string) => void alarms.delete(key),
      },
    },
  };
  const storage = {
    getItem: async (key: string) => stored.get(key) ?? null,
    setItem: async (key: string, value: string) => void stored.set(key, value),
    removeItem: async (key: string) => void stored.delete(key),
  };
  return {
    alarms,
    raised,
    inApp,
    startApp: () => new LocalAlerts(system, storage, ({ data }) => inApp.push(data.alertKey)),
    ring: (key: string) => alarms.delete(key) && raised.push(key),
  };
}

const step = fc.oneof(
  fc.record({ sync: fc.subarray(KEYS) }),
  fc.record({ ring: fc.constantFrom(...KEYS) }),
  fc.record({ hear: fc.array(fc.constantFrom(...KEYS), { maxLength: 2 }) }),
  fc.constant({ restart: true }),
);

test('a reminder alerts exactly once, in any order of syncs, alarms, messages and restarts', async () => {
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const phone = newPhone();
    let app = phone.startApp();
    for (const next of [...steps, { hear: KEYS }]) {
      if ('sync' in next) {
        await app.schedule(next.sync.map(reminder), NOW);
        expect([...phone.alarms.keys()].sort()).toEqual(
          next.sync.filter((key) => !phone.raised.includes(key)),
        );
      } else if ('ring' in next) phone.ring(next.ring);
      else if ('hear' in next) await Promise.all(next.hear.map((key) => app.raise(key, message(key))));
      else app = phone.startApp();
    }
    KEYS.forEach(phone.ring);
    expect(phone.raised.sort()).toEqual(KEYS);
  });
  await fc.assert(property, { seed: 7, numRuns: 500 });
});

test('an alarm is set by the server’s time, however wrong the device’s clock', async () => {
  const phone = newPhone();
  const before = Date.now();
  await phone.startApp().schedule([reminder('a')], NOW);
  const anHourEarlier = phone.alarms.get('a')!.getTime() - 3_600_000;
  expect(anHourEarlier).toBeGreaterThanOrEqual(before);
  expect(anHourEarlier).toBeLessThanOrEqual(Date.now());
});

test('without the permission nothing is scheduled, and the server’s reminder shows in the app', async () => {
  const phone = newPhone('refused');
  const app = phone.startApp();
  await app.schedule([reminder('a')], NOW);
  await app.raise('a', message('a'));
  expect(phone).toMatchObject({ alarms: new Map(), raised: [], inApp: ['a'] });
});
