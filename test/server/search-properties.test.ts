import { DAY, HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cases } from '../support/effort';
import { asICalTime, event, uploadCalendar } from '../support/calendar';
import { goOnCall } from '../support/on-call';
import {
  afterNoon,
  bookingRequest,
  newCustomer,
  newTradesperson,
  PARIS,
  THURSDAY_NOON,
  visitAt,
  type Person,
  type Tradesperson,
} from '../support/people';
import { plainScan } from './search-plain-scan';
import { useServer } from './use-server';

const server = useServer();
const seed = Number(process.env.SEED ?? 7);
const STEPS = cases(80);

const between = (min: number, max: number) => fc.integer({ min, max });
const near = (degrees: number) =>
  fc.record({
    lat: between(-999, 999).map((share) => PARIS.lat + (share / 1000) * degrees),
    lon: between(-999, 999).map((share) => PARIS.lon + (share / 1000) * degrees),
  });
const hours = (weekdays: number[], startTime: string, endTime: string) =>
  weekdays.map((weekday) => ({ weekday, startTime, endTime }));

const extraHours = fc
  .tuple(fc.oneof(between(0, 9), between(0, 140)), fc.constantFrom(['06:40', '09:00'], ['16:00', '22:00']))
  .map(([days, [startTime, endTime]]) => ({
    date: afterNoon(days * DAY)
      .toISOString()
      .slice(0, 10),
    startTime,
    endTime,
  }));

const availability = fc.record({
  slotMinutes: fc.constantFrom(30, 60, 60, 120),
  rules: fc.oneof(
    { weight: 4, arbitrary: fc.constant(hours([1, 2, 3, 4, 5], '09:00', '17:00')) },
    fc.constant(hours([0, 1, 2, 3, 4, 5, 6], '00:00', '24:00')),
    between(0, 6).map((weekday) => hours([weekday], '08:10', '11:10')),
    fc.constantFrom([], hours([4], '09:00', '10:00')),
  ),
  blockedDates: fc.constant([]),
  extraHours: fc.array(extraHours, { maxLength: 6 }),
  noticeMinutes: fc.constantFrom(120, 120, 120, 247, 1440, 4320, 10_080, 43_200),
  bufferMinutes: fc.constantFrom(0, 0, 20),
  travelKmh: fc.constantFrom(null, 1, 5, 25),
});

const service = fc.record({
  name: fc.constantFrom('Call-out', 'Fix a leak', 'Boiler repair', 'Repoint a wall'),
  durationMinutes: fc.constantFrom(45, 60, 120, 240, 600),
});

const text = fc.constantFrom(
  ...`tap won't stop dripping; plus d'eau chaude; boiler; boiler; crumbling mortar; a leak and a brick; plummer; leaki;
    reynolds plumbing; Locke; th; thatch; call; xyzzy`.split(/;\s+/),
);

const tradesperson = fc.record({
  // Some share a door, so that ties go all the way down.
  base: fc.oneof(fc.constant(PARIS), near(0.02), near(0.15)),
  displayName: fc.constantFrom('Reynolds Plumbing', 'Reynolds & Locke', 'Marais Plumbing', 'Thea Stone'),
  profile: fc.record({
    trades: fc.subarray(['plumber', 'mason', 'locksmith'], { minLength: 1 }),
    skills: fc.subarray(['thatch', 'thermal', 'zinc']),
    serviceRadiusKm: fc.constantFrom(10, 25, 50),
    timezone: fc.constantFrom('Europe/Paris', 'Europe/Paris', 'Asia/Kathmandu'),
  }),
  service,
  moreServices: fc.array(service, { maxLength: 3 }),
  // Some lie just either side of showing as 4.5.
  stars: fc.constantFrom([0, 0], [0, 0], [89, 20], [40, 9], [49, 11], [79, 20]),
  availability,
});

const query = fc
  .tuple(
    fc.oneof(near(0.003), near(0.15)),
    fc.record({ radiusKm: fc.constantFrom(5, 25, 50), limit: between(1, 6) }),
    fc.record({
      sort: fc.constantFrom('distance', 'rating', 'earliest', 'earliest'),
      availableThisWeek: fc.boolean(),
    }),
    fc.constantFrom({}, {}, {}, { trade: 'mason' }, { minRating: 4 }, { minRating: 4.5 }),
    fc.oneof(fc.constant({}), fc.record({ q: text })),
  )
  .map((parts) => Object.assign({}, ...parts));

const step = fc.record({
  action: fc.constantFrom(
    'book',
    'book',
    'book',
    'move',
    'cancel',
    'review',
    'busy',
    'calendar',
    'hours',
    'wait',
    'wait',
  ),
  who: fc.nat(),
  nth: between(0, 2),
  door: near(0.05),
  span: fc.constantFrom(MINUTE + 1, 50 * MINUTE, 3 * HOUR, 13 * HOUR, 6 * DAY, 25 * DAY, 61 * DAY),
  backwards: fc.boolean(),
  runsMinuteJob: fc.boolean(),
  availability,
  query,
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const iso = (ahead: number) => new Date(server.clock.now().getTime() + ahead).toISOString();

/** Round and round 85 days, which hold a clock change and are too few for a token to lapse. */
function moveClock(span: number) {
  const [first, lap] = [Date.parse(THURSDAY_NOON), 85 * DAY];
  server.clock.stopAt(new Date(first + ((Date.parse(iso(span)) - first + lap) % lap)));
}

async function swapCalendar(pro: Tradesperson, start: string) {
  for (const { id } of (await pro.get('/me/calendars')).items) await pro.delete(`/me/calendars/${id}`);
  const daily = `DTSTART:20270101${asICalTime(start).slice(8)} | DURATION:PT19H | RRULE:FREQ=DAILY`;
  await uploadCalendar(pro, event(daily));
}

/** Refusals, such as of a door outside the area, are part of life here: search must be right either way. */
async function play({ action, nth, door, span, ...rest }: Step, pro: Tradesperson, customer: Person) {
  const days = { from: iso(-DAY).slice(0, 10), to: iso(9 * DAY).slice(0, 10) };
  const asked = new URLSearchParams({ ...days, ...door, serviceId: pro.serviceId } as any);
  const slotStart = (await customer.get(`/tradespeople/${pro.id}/slots?${asked}`)).slots[nth]?.start;
  const booking = (await pro.get('/bookings?tab=upcoming')).items.find(
    ({ customerId }) => customerId || action === 'cancel',
  );
  const setStatus = (id: string, status: string) =>
    pro.send('PATCH', `/bookings/${id}/status`, { status, reason: 'The van broke down.' });

  if (action === 'wait') moveClock(rest.backwards ? -span : span);
  else if (action === 'hours') await pro.put('/me/availability', rest.availability);
  else if (action === 'busy')
    await pro.post('/me/busy', { start: iso(nth * HOUR), end: iso(2 * HOUR + span) });
  else if (action === 'calendar') await swapCalendar(pro, iso(nth * HOUR + span));
  else if (action === 'cancel' && booking) await setStatus(booking.id, 'cancelled');
  else if (action === 'review' && booking?.status === 'confirmed') {
    for (const status of ['in_progress', 'completed']) await setStatus(booking.id, status);
    await customer.post('/reviews', { bookingId: booking.id, stars: 3 + nth });
  } else if (action === 'move' && booking?.status === 'confirmed') {
    const { body } = await pro.send('POST', `/bookings/${booking.id}/proposals`, { slotStart });
    if (!body.id) return 'refused';
    await customer.patch(`/bookings/${booking.id}/proposals/${body.id}`, { status: 'accepted' });
  } else {
    const { body } = await customer.send('POST', '/bookings', bookingRequest(pro, { slotStart, ...door }));
    if (!body.id) return 'refused';
    if (span > HOUR) await setStatus(body.id, 'confirmed');
    return 'book';
  }
  return action;
}

const OWN_JOB_STEPS = ['own job', 'placed own job', 'moved own job'];

/** Adds one over the next free slot. Then it may give it a position, or move it to another minute. */
async function playOwnJob({ nth, door }: Step, pro: Tradesperson) {
  const { id: clientId } = await pro.post('/me/clients', { name: 'Mrs Patel' });
  const { slots } = await pro.get(
    `/tradespeople/${pro.id}/slots?from=${iso(0).slice(0, 10)}&to=${iso(60 * DAY).slice(0, 10)}&first=1`,
  );
  const start = slots[0]?.start ?? iso(HOUR);
  const { body: job } = await pro.send('POST', '/me/jobs', {
    clientId,
    title: 'Tap',
    visits: [visitAt(start)],
  });
  if (!job.id) return 'refused';
  if (nth === 1) await pro.patch(`/me/jobs/${job.id}`, door);
  if (nth === 2) await pro.send('PUT', `/me/visits/${job.bookings[0].id}`, visitAt(iso(137 * MINUTE), 1500));
  return OWN_JOB_STEPS[nth];
}

async function playOnCall({ nth, span }: Step, pro: Tradesperson) {
  if (nth === 0) await pro.delete('/me/on-call');
  else await goOnCall(pro, { until: iso(Math.min(span, DAY)), calloutFee: 40.5 * nth });
}

async function everyPage(customer: Person, asked: URLSearchParams, cursor = ''): Promise<object[]> {
  const { items, nextCursor } = await customer.get(`/tradespeople?${asked}&cursor=${cursor}`);
  if (!nextCursor) return items;
  expect(items).toHaveLength(Number(asked.get('limit')));
  return [...items, ...(await everyPage(customer, asked, nextCursor))];
}

// Each step builds on the database that the last one left, so the run is sampled rather than shrunk.
it(
  'agrees with a plain scan as diaries, ratings and the clock change',
  { timeout: 2000 * STEPS },
  async () => {
    const customer = await newCustomer(server);
    const pros = await Promise.all(
      fc
        .sample(tradesperson, { seed, numRuns: 14, unbiased: true })
        .map(async ({ base, profile, moreServices, stars: [ratingSum, ratingCount], ...rest }) => {
          const pro = await newTradesperson(server, {
            ...rest,
            profile: { ...profile, baseLat: base.lat, baseLon: base.lon },
          });
          for (const more of moreServices) await pro.post('/me/services', { ...more, currency: 'EUR' });
          await server.db
            .updateTable('profiles')
            .set({ ratingSum, ratingCount })
            .where('userId', '=', pro.id)
            .execute();
          await pro.put('/me/availability', rest.availability);
          return pro;
        }),
    );

    const played = new Set();
    for (const next of fc.sample(step, { seed, numRuns: STEPS, unbiased: true })) {
      played.add(await play(next, pros[next.who % pros.length]!, customer));
      if (next.who % 5 === 0) played.add(await playOwnJob(next, pros[next.who % pros.length]!));
      await playOnCall(next, pros[(next.who >> 4) % pros.length]!);
      if (next.runsMinuteJob) await server.travelTo(server.clock.now());

      const filters = { ...next.query, onCall: next.who % 3 === 0 };
      const asked = new URLSearchParams(filters);
      const expected = await plainScan(server.db, filters, server.clock.now());
      if (filters.onCall && expected.length > 0) played.add('found on call');
      expect(await everyPage(customer, asked), `${iso(0)} ${asked}`).toMatchObject(expected);
      const { cells, cellDegrees } = await customer.get(`/map/tradespeople?${asked}`);
      expect(cells.reduce((sum: number, cell: any) => sum + cell.count, 0)).toBe(expected.length);
      const squares = cells.map(({ lat, lon }) =>
        [lat, lon].map((at) => Math.floor(at / cellDegrees)).join(),
      );
      expect(new Set(squares).size).toBe(cells.length);
    }
    expect([...played]).toEqual(expect.arrayContaining([...OWN_JOB_STEPS, 'found on call']));
    expect([...played]).toEqual(
      expect.arrayContaining(['book', 'move', 'cancel', 'review', 'busy', 'calendar', 'hours', 'wait']),
    );
  },
);
