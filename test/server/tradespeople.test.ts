import { describe, expect, test } from 'vitest';
import { newCustomer, newTradesperson, PARIS, signUp } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

const PROFILE = {
  bio: 'Stone and brick.',
  trades: ['mason' as const],
  skills: ['Lime mortar'],
  baseLat: PARIS.lat,
  baseLon: PARIS.lon,
  serviceRadiusKm: 15,
  timezone: 'Europe/Paris',
  active: true,
};
const SERVICE = { name: 'Repoint a wall', priceFrom: 70.5, currency: 'EUR', durationMinutes: 60 };
const HOURS = {
  slotMinutes: 90 as const,
  rules: [{ weekday: 1, startTime: '09:00', endTime: '12:00' }],
  blockedDates: [],
};

const newMason = () => signUp(server, 'tradesperson', 'Pierre Masonry');

describe('setting up', () => {
  const steps = {
    profile: (mason) => mason.put('/me/profile', PROFILE),
    service: (mason) => mason.post('/me/services', SERVICE),
    hours: (mason) => mason.put('/me/availability', HOURS),
  };

  test.each([
    'profile service hours',
    'profile hours service',
    'service hours profile',
    'hours service profile',
  ])('works in the order: %s', async (order) => {
    const mason = await newMason();
    for (const step of order.split(' ')) await steps[step](mason);

    expect(await mason.get(`/tradespeople/${mason.id}`)).toMatchObject({
      ...PROFILE,
      displayName: 'Pierre Masonry',
      ratingAvg: null,
      ratingCount: 0,
      slotMinutes: 90,
      services: [SERVICE],
      hours: HOURS.rules,
      bookable: true,
    });
    const { slots } = await mason.get(`/tradespeople/${mason.id}/slots?from=2027-01-11&to=2027-01-11`);
    expect(slots.map((slot) => slot.localStart)).toEqual([
      '2027-01-11T09:00+01:00',
      '2027-01-11T10:30+01:00',
    ]);
  });

  test('starts from nothing', async () => {
    const mason = await newMason();
    expect((await mason.send('GET', '/me/profile')).code).toBe('not_found');
    expect((await mason.get('/me/services')).items).toEqual([]);
    expect(await mason.get('/me/availability')).toMatchObject({
      slotMinutes: 60,
      rules: [],
      travelKmh: null,
    });
  });
});

describe('a profile', () => {
  test('takes any name of a zone, and nothing else', async () => {
    const mason = await newMason();
    for (const timezone of [
      'Asia/Kathmandu',
      'Asia/Katmandu',
      'Europe/Kyiv',
      'Asia/Kolkata',
      'UTC',
      'America/Port-au-Prince',
      'Etc/GMT+5',
    ]) {
      expect((await mason.put('/me/profile', { ...PROFILE, timezone })).timezone).toBe(timezone);
    }
    expect((await mason.put('/me/profile', { ...PROFILE, timezone: 'europe/paris' })).timezone).toBe(
      'Europe/Paris',
    );
    for (const timezone of ['Mars/Olympus', '+01:00', '2027-01-07T11:00Z', '']) {
      const { body } = await mason.send('PUT', '/me/profile', { ...PROFILE, timezone });
      expect(Object.keys(body.error.fields)).toEqual(['timezone']);
    }
  });

  test('names every fault', async () => {
    const mason = await newMason();
    const { body } = await mason.send('PUT', '/me/profile', {
      ...PROFILE,
      trades: [],
      baseLat: 91,
      serviceRadiusKm: 101,
    });
    expect(Object.keys(body.error.fields)).toEqual(['trades', 'baseLat', 'serviceRadiusKm']);
  });

  test('travels 25 km by default, and cannot set its own rating', async () => {
    const mason = await newMason();
    const { body: saved } = await mason.send('PUT', '/me/profile', {
      ...PROFILE,
      serviceRadiusKm: undefined,
      ratingSum: 50,
      ratingCount: 10,
      ratingAvg: 5,
    });
    expect(saved).toMatchObject({ serviceRadiusKm: 25, ratingAvg: null, ratingCount: 0 });
    expect(await mason.get('/me/profile')).toEqual(saved);
  });

  test('shows customers neither the base’s label nor a way to reach its owner', async () => {
    const plumber = await newTradesperson(server, { profile: { baseLabel: '3 Rue Privée' } });
    const shown = await (await newCustomer(server)).get(`/tradespeople/${plumber.id}`);
    expect(JSON.stringify(shown)).not.toMatch(/Privée|@|phone/);
  });

  test('stays readable while paused, but not once suspended or deleted', async () => {
    const customer = await newCustomer(server);
    const plumber = await newTradesperson(server, { profile: { active: false } });
    const path = `/tradespeople/${plumber.id}`;
    const change = (account) =>
      server.db.updateTable('users').set(account).where('id', '=', plumber.id).execute();
    expect((await customer.get(path)).bookable).toBe(false);

    await change({ suspensionReason: 'Spam' });
    expect((await customer.send('GET', path)).code).toBe('not_found');
    expect((await plumber.get(path)).bookable).toBe(false);

    await change({ suspensionReason: null, deletionRequestedAt: server.clock.now() });
    expect((await customer.send('GET', path)).code).toBe('not_found');
  });
});

describe('a service', () => {
  test('lasts one slot unless told otherwise', async () => {
    const mason = await newMason();
    await mason.put('/me/availability', HOURS);
    const added = await mason.send('POST', '/me/services', { name: 'Quote', currency: 'eur' });
    expect(added).toMatchObject({
      status: 201,
      body: { durationMinutes: 90, priceFrom: null, currency: 'EUR' },
    });
  });

  test('changes only in the fields sent, and only for its owner', async () => {
    const [mason, stranger] = [await newMason(), await newMason()];
    const service = await mason.post('/me/services', SERVICE);
    const path = `/me/services/${service.id}`;

    expect(await mason.patch(path, {})).toEqual(service);
    expect(await mason.patch(path, { priceFrom: null })).toEqual({ ...service, priceFrom: null });
    expect((await stranger.send('PATCH', path, { name: 'Mine' })).code).toBe('not_found');
    expect((await stranger.send('DELETE', path)).code).toBe('not_found');

    await mason.delete(path);
    expect((await mason.get('/me/services')).items).toEqual([]);
  });

  test('is refused past the fiftieth, even in a race', async () => {
    const mason = await newMason();
    await server.db
      .insertInto('services')
      .values(Array(49).fill({ ...SERVICE, tradespersonId: mason.id }))
      .execute();
    const replies = await Promise.all([1, 2, 3].map(() => mason.send('POST', '/me/services', SERVICE)));
    expect(replies.map((reply) => reply.status).sort((a, b) => a - b)).toEqual([201, 400, 400]);
  });
});
