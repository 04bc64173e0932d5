import { beforeAll, describe, expect, it } from 'vitest';
import { MONDAY_TEN, newBooking, newCustomer, newTradesperson, type Person } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const KM = 1 / 111.194926644559;
let customer: Person;
beforeAll(async () => void (customer = await newCustomer(server)));

// Each test has a stretch of the Earth to itself.
const at = (lat: number, lon: number, profile = {}) => ({
  profile: { baseLat: lat, baseLon: lon, ...profile },
});
const path = (query: object, base = '/tradespeople') =>
  `${base}?${new URLSearchParams({ radiusKm: 50, ...query } as any)}`;
const search = async (query: object) => (await customer.get(path(query))).items;
const names = async (query: object) => (await search(query)).map((item: any) => item.displayName);

it('finds those within both the filter’s radius and their own, edges included', async () => {
  const plumber = await newTradesperson(server, at(10 + 8 * KM, 0));
  await newTradesperson(server, {
    displayName: 'Stays close',
    ...at(10 + 6 * KM, 0, { serviceRadiusKm: 5 }),
  });
  await newTradesperson(server, {
    displayName: 'On the edge',
    ...at(10 - 10 * KM, 0, { serviceRadiusKm: 10 }),
  });

  expect(await names({ lat: 10, lon: 0, radiusKm: 5 })).toEqual([]);
  expect(await search({ lat: 10, lon: 0, radiusKm: 10, trade: 'plumber' })).toEqual([
    {
      id: plumber.id,
      displayName: 'Marais Plumbing',
      photoUrl: null,
      onCall: null,
      trades: ['plumber'],
      ratingAvg: null,
      ratingCount: 0,
      distanceKm: 8,
      checked: false,
      nextFreeSlot: '2027-01-07T13:00:00.000Z',
      localNextFreeSlot: '2027-01-07T14:00+01:00',
      timezone: 'Europe/Paris',
      service: {
        id: plumber.serviceId,
        name: 'Fix a leak',
        priceFrom: 70,
        currency: 'EUR',
        durationMinutes: 60,
      },
      shortestServiceId: plumber.serviceId,
    },
    expect.objectContaining({ displayName: 'On the edge', distanceKm: 10 }),
  ]);
});

it('measures across the 180th meridian and over a pole', async () => {
  await newTradesperson(server, at(0, 180 - 3 * KM));
  await newTradesperson(server, at(90 - 2 * KM, 170));
  expect(await search({ lat: 0, lon: -180 + KM })).toMatchObject([{ distanceKm: 4 }]);
  expect(await search({ lat: 0, lon: -180 + KM, west: -181, east: -179 })).toHaveLength(1);
  expect(await search({ lat: 0, lon: -180 + KM, west: -180, east: -179 })).toHaveLength(0);
  expect(await search({ lat: 90 - 3 * KM, lon: -10 })).toMatchObject([{ distanceKm: 5 }]);
});

it('hides the inactive, the deleted, those with no service, and both sides of a block', async () => {
  const here = { lat: 20, lon: 0 };
  const [inactive, deleted, idle, blocked, blocking] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => newTradesperson(server, at(20, 0))),
  );
  await inactive!.put('/me/profile', {
    ...(await inactive!.get(`/tradespeople/${inactive!.id}`)),
    active: false,
  });
  await deleted!.delete('/me');
  await idle!.delete(`/me/services/${idle!.serviceId}`);
  await server.db
    .insertInto('blocks')
    .values([
      { blockerId: customer.id, blockedId: blocked!.id, createdAt: new Date() },
      { blockerId: blocking!.id, blockedId: customer.id, createdAt: new Date() },
    ])
    .execute();

  expect(await search(here)).toEqual([]);
  expect((await customer.get(path(here, '/map/tradespeople'))).cells).toEqual([]);
  expect((await inactive!.get(path(here))).items).toHaveLength(2);
});

it('shows the checked badge until the qualification lapses', async () => {
  const here = { lat: 30, lon: 0 };
  const checked = await newTradesperson(server, at(30, 0));
  await newTradesperson(server, at(30.01, 0));
  await server.db
    .updateTable('profiles')
    .set({ checkedUntil: new Date(MONDAY_TEN) })
    .where('userId', '=', checked.id)
    .execute();
  await checked.patch('/me', { displayName: 'Renamed' });

  expect(await search(here)).toMatchObject([{ checked: true }, { checked: false }]);
  expect(await names({ ...here, checkedOnly: true, q: 'renam' })).toEqual(['Renamed']);
  server.clock.stopAt(new Date(MONDAY_TEN));
  expect(await search(here)).toMatchObject([{ checked: false }, { checked: false }]);
  expect(await names({ ...here, checkedOnly: true })).toEqual([]);
});

it('allows for the journey to the search point, and counts exactly 7 × 24 hours as this week', async () => {
  const rules = [{ weekday: 1, startTime: '09:00', endTime: '17:00' }];
  const walker = await newTradesperson(server, { ...at(40, 0), availability: { rules, travelKmh: 5 } });
  await newBooking(customer, walker, {
    lat: 40,
    lon: 0,
    slotStart: '2027-01-11T08:00:00Z',
    status: 'confirmed',
  });
  await server.travelTo('2027-01-04T09:00:00Z');
  await walker.put('/me/availability', {
    slotMinutes: 60,
    rules,
    travelKmh: 5,
    blockedDates: ['2027-01-04'],
  });

  const far = { lat: 40 + 9 * KM, lon: 0 };
  expect(await search({ lat: 40, lon: 0, availableThisWeek: true })).toMatchObject([
    { nextFreeSlot: MONDAY_TEN },
  ]);
  expect(await search(far)).toMatchObject([{ nextFreeSlot: '2027-01-11T11:00:00.000Z' }]);
  expect(await search({ ...far, availableThisWeek: true })).toEqual([]);
  expect((await customer.get(path({ ...far, availableThisWeek: true }, '/map/tradespeople'))).cells).toEqual(
    [],
  );
});

it('finds a slot in a full diary once midnight opens another day, with or without the minute job', async () => {
  const here = { lat: 60, lon: 0, sort: 'earliest' };
  const full = await newTradesperson(server, at(60, 0));
  await full.post('/me/busy', { start: '2027-01-07T11:00Z', end: '2027-03-09T00:00Z' });

  await server.travelTo('2027-01-07T22:59:59Z');
  expect(await search(here)).toMatchObject([{ nextFreeSlot: null }]);
  server.clock.stopAt(new Date('2027-01-07T23:00:00Z'));
  expect(await search(here)).toMatchObject([{ nextFreeSlot: '2027-03-09T08:00:00.000Z' }]);
  await server.travelTo('2027-01-07T23:00:00Z');
  expect(await search(here)).toMatchObject([{ nextFreeSlot: '2027-03-09T08:00:00.000Z' }]);
  server.clock.stopAt(new Date('2027-01-07T22:59:59Z'));
  expect(await search(here)).toMatchObject([{ nextFreeSlot: null }]);
});

it('has the minute job rewrite listings that are newly booked, used up or from the future', async () => {
  const busy = await newTradesperson(server, at(70, 0));
  const listing = server.db.selectFrom('listings').selectAll().where('tradespersonId', '=', busy.id);
  async function firstListedAt(now: string) {
    await server.travelTo(now);
    const { listedFrom, starts } = await listing.executeTakeFirstOrThrow();
    return new Date((listedFrom + starts[0]!) * 60_000);
  }

  await newBooking(customer, busy, { lat: 70, lon: 0, slotStart: '2027-01-07T13:00Z' });
  expect(await firstListedAt('2027-01-07T11:00Z')).toEqual(new Date('2027-01-07T14:00Z'));
  expect(await firstListedAt('2027-02-01T00:00Z')).toEqual(new Date('2027-02-01T08:00Z'));
  expect(await firstListedAt('2027-01-11T00:00Z')).toEqual(new Date('2027-01-11T08:00Z'));
});

it('shows the service that fits the text, with a next free slot at which it can be booked', async () => {
  const here = { lat: 80, lon: 0 };
  const plumber = await newTradesperson(server, at(80, 0));
  const offer = (name: string, durationMinutes: number) =>
    plumber.post('/me/services', { name, durationMinutes, priceFrom: 95.5, currency: 'GBP' });
  const boiler = await offer('Boiler repair', 240);
  await offer('Replace a bath', 600);

  const [found] = await search({ ...here, q: 'no hot water' });
  expect(found).toMatchObject({
    service: { id: boiler.id, name: 'Boiler repair', priceFrom: 95.5, currency: 'GBP', durationMinutes: 240 },
    nextFreeSlot: '2027-01-08T08:00:00.000Z',
    serviceFits: true,
    shortestServiceId: plumber.serviceId,
  });
  await newBooking(customer, plumber, { ...here, serviceId: boiler.id, slotStart: found.nextFreeSlot });

  const bath = { ...here, q: 'new bath' };
  expect(await search(bath)).toMatchObject([{ nextFreeSlot: null }]);
  expect(await search({ ...bath, availableThisWeek: true })).toEqual([]);
  expect((await customer.get(path({ ...bath, availableThisWeek: true }, '/map/tradespeople'))).cells).toEqual(
    [],
  );
});

it('compares a minimum rating with the rating as it is shown', async () => {
  for (const [ratingSum, ratingCount] of [
    [89, 20],
    [40, 9],
  ]) {
    const rated = await newTradesperson(server, at(-20, 0));
    await server.db
      .updateTable('profiles')
      .set({ ratingSum, ratingCount })
      .where('userId', '=', rated.id)
      .execute();
    await rated.patch('/me', { displayName: 'Renamed' });
  }
  expect(await search({ lat: -20, lon: 0, minRating: 4.5 })).toMatchObject([{ ratingAvg: 4.45 }]);
});

it('counts neighbours in one cell of the map, and parts them as the box shrinks', async () => {
  for (const lat of [50.0001, 50.0001, 50.002]) await newTradesperson(server, at(lat, 0.001));
  const cells = async (box = {}) =>
    (await customer.get(path({ lat: 50, lon: 0, ...box }, '/map/tradespeople'))).cells.sort(
      (a: any, b: any) => a.lat - b.lat,
    );

  expect(await cells()).toMatchObject([{ count: 3, samePlace: false }]);
  expect(await cells({ west: 0, east: 0.01, south: 50, north: 50.01 })).toEqual([
    { lat: 50.0001, lon: 0.001, count: 2, samePlace: true },
    { lat: 50.002, lon: 0.001, count: 1, samePlace: true },
  ]);
  expect(await cells({ west: 0, east: 0.01, south: 50.001, north: 50.01 })).toHaveLength(1);
  expect(await cells({ west: 1, east: -1, south: 700, north: -700 })).toEqual([]);
});

it('refuses a broken cursor and a missing position', async () => {
  const forged = Buffer.from(JSON.stringify([0, 0, -1e99, customer.id])).toString('base64url');
  for (const [query, field] of [
    [{ lat: 0, lon: 0, cursor: forged }, 'cursor'],
    [{ lat: 0 }, 'lon'],
  ] as const) {
    const { status, body } = await customer.send('GET', path(query));
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  }
});

describe('text', () => {
  const here = { lat: -10, lon: 0 };
  const manySkills = Array.from({ length: 30 }, (_, index) => `z${index}${'é'.repeat(56)}`);
  beforeAll(async () => {
    const people = [
      ['Zoë O’Hare', 'plumber', ['Fuite d’eau', 'Underfloor heating'], 'Call-out'],
      ['Cœur & Fils', 'electrician', ['100% certified', 'a_b'], 'Safety report'],
      ['Keyes 1000', 'locksmith', manySkills, 'Safe opening'],
      ['Oak House', 'carpenter', ['axb'], 'Leaky window frames'],
    ] as const;
    for (const [index, [displayName, trade, skills, name]] of people.entries()) {
      await newTradesperson(server, {
        displayName,
        service: { name },
        ...at(-10, index * KM, { trades: [trade], skills }),
      });
    }
  });

  it.each([
    ['ZOE', ['Zoë O’Hare']],
    ["o'hare", ['Zoë O’Hare']],
    ['ohare', ['Zoë O’Hare']],
    ['coeur', ['Cœur & Fils']],
    ['heat underfl', ['Zoë O’Hare']],
    ['nderfloor', []],
    ['safe', ['Cœur & Fils', 'Keyes 1000']],
    ['safe elec', ['Cœur & Fils']],
    ['z29eee', ['Keyes 1000']],
    ['house', ['Oak House']],
    ['leak', ['Zoë O’Hare', 'Oak House']],
    ['new sockets', ['Cœur & Fils']],
    ['My kitchen tap is dripping!', ['Zoë O’Hare']],
    ['door', ['Keyes 1000', 'Oak House']],
    ['door lock', ['Keyes 1000']],
    ["j'ai perdu mes clés", ['Keyes 1000']],
    ['électricien', ['Cœur & Fils']],
    ["l'eau", ['Zoë O’Hare']],
    ['100%', ['Cœur & Fils']],
    ['a_b', ['Cœur & Fils']],
    ['&', ['Cœur & Fils']],
    ['serr', ['Keyes 1000']],
    ['xyzzy', []],
    ['leak xyzzy', ['Zoë O’Hare']],
    ['leak 100% a_b', ['Zoë O’Hare']],
    [`leak ${'㌖'.repeat(190)}`, ['Zoë O’Hare']],
    ['(', []],
    ['\\', []],
    ['  ', ['Zoë O’Hare', 'Cœur & Fils', 'Keyes 1000', 'Oak House']],
  ])('%j finds %j', async (q, expected) => {
    expect(await names({ ...here, q })).toEqual(expected);
  });

  it.each([
    ['', [], null, null],
    ['xyzzy', [], null, null],
    ['cheap plumber in Paris', ['plumber'], null, 'trade'],
    ['door', ['carpenter', 'locksmith'], null, 'job'],
    ['ça sent le gaz', ['plumber'], 'gas', 'job'],
    ['Keyes', ['locksmith'], null, 'name'],
  ])('%j is understood as %j', async (q, trades, hazard, readAs) => {
    expect(await customer.get(path({ ...here, q }))).toMatchObject({
      understood: { trades, hazard },
      readAs,
    });
  });

  it('lists a chosen trade in place of the one that it understood', async () => {
    expect(await customer.get(path({ ...here, q: 'dripping tap', trade: 'electrician' }))).toMatchObject({
      items: [{ displayName: 'Cœur & Fils' }],
      understood: { trades: ['plumber'] },
    });
  });
});

describe('names', () => {
  const here = { lat: -30, lon: 0 };
  beforeAll(async () => {
    const people = {
      'Reynolds Joinery': 'carpenter',
      'Stone Joinery': 'carpenter',
      'Ann Locke': 'painter',
      'AB Locks': 'locksmith',
      'Emergency Locksmith': 'locksmith',
    };
    for (const [index, [displayName, trade]] of Object.entries(people).entries())
      await newTradesperson(server, { displayName, ...at(-30 + index * KM, 0, { trades: [trade] }) });
  });

  it.each([
    ['Reynolds Joinery', ['Reynolds Joinery']],
    ['joinery reyn', ['Reynolds Joinery']],
    ['stone joinery', ['Stone Joinery']],
    ['Locke', ['Ann Locke']],
    ['ab locks', ['AB Locks']],
    ['joinery', ['Reynolds Joinery', 'Stone Joinery']],
    ['Nobody Joinery', ['Reynolds Joinery', 'Stone Joinery']],
    ['locks', ['AB Locks', 'Emergency Locksmith']],
    ['locksm', ['AB Locks', 'Emergency Locksmith']],
    ['emergency locksmith', ['AB Locks', 'Emergency Locksmith']],
  ])('%j finds %j', async (q, expected) => {
    expect(await names({ ...here, q })).toEqual(expected);
  });

  it('takes no notice of a namesake outside the radius', async () => {
    expect(await names({ lat: -30 + 4 * KM, lon: 0, radiusKm: 0.5, q: 'Locke' })).toEqual([
      'Emergency Locksmith',
    ]);
  });
});
