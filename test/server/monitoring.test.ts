import { DAY } from '@tradesman/contract/rules/durations';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import {
  afterNoon,
  newBooking,
  newCustomer,
  newOperator,
  newTradesperson,
  THURSDAY_NOON,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();
beforeEach(() => sql`truncate client_errors, usage_counts`.execute(server.db));

const REPORT = {
  kind: 'uncaught',
  type: 'TypeError',
  message: "Cannot read property 'name' of undefined",
  stack: 'at Headline (index.android.bundle:1:2345)',
  screen: '/booking/[id]',
  platform: 'android',
  appVersion: '1.0.0',
} as const;

test('reports of one fault are counted together, the latest first, until 28 days after the last', async () => {
  const operator = await newOperator(server);
  await operator.post('/monitoring/errors', REPORT);
  await operator.post('/monitoring/errors', { ...REPORT, platform: 'ios' });
  await server.travelTo(afterNoon(DAY));
  await operator.post('/monitoring/errors', REPORT);

  const first = await operator.get('/operator/client-errors?limit=1');
  const lastSeenAt = '2027-01-08T11:00:00.000Z';
  expect(first.items).toMatchObject([{ ...REPORT, count: 2, firstSeenAt: THURSDAY_NOON, lastSeenAt }]);
  expect(await operator.get(`/operator/client-errors?cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ platform: 'ios', count: 1 }],
    nextCursor: null,
  });

  await server.travelTo(afterNoon(28 * DAY));
  expect((await operator.get('/operator/client-errors')).items).toEqual(first.items);
});

test('only the latest thousand faults are kept', async () => {
  const operator = await newOperator(server);
  await sql`insert into client_errors (fingerprint, report, first_seen_at, last_seen_at)
    select int4send(n), ${JSON.stringify(REPORT)}, ${THURSDAY_NOON}, ${THURSDAY_NOON}
    from generate_series(1, 1000) n`.execute(server.db);
  await operator.post('/monitoring/errors', { ...REPORT, platform: 'web' });
  await server.travelTo(THURSDAY_NOON);
  expect(await server.db.selectFrom('clientErrors').select('seq').execute()).toHaveLength(1000);
  expect((await operator.get('/operator/client-errors')).items[0].platform).toBe('web');
});

test('personal data in a report is not stored, whatever sent it', async () => {
  const customer = await newCustomer(server);
  await customer.post('/monitoring/errors', {
    ...REPORT,
    type: 'Ysolde',
    message: 'No account for ysolde@example.com',
    stack: 'Error: 9 Rue Secrète\n    at load (https://example.com/index.js?lat=48.87654:1:2)',
    screen: '/search?near=48.87654',
    appVersion: '0612345678',
  });
  expect(await findInDatabase(server.db, ['Ysolde', 'ysolde', 'Secrète', '48.87654', '0612345678'])).toEqual(
    [],
  );
});

test('each day has its usage, its requests and what became of them', async () => {
  const [operator, plumber] = await Promise.all([newOperator(server), newTradesperson(server)]);
  const book = async (hour: number, status = 'requested') =>
    newBooking(await newCustomer(server), plumber, { status, slotStart: `2027-01-11T${hour}:00:00Z` });
  const change = ({ id }, status) =>
    plumber.patch(`/bookings/${id}/status`, { status, reason: 'The van broke down.' });
  await book(10, 'completed');
  await change(await book(11, 'confirmed'), 'cancelled');
  await change(await book(12), 'declined');
  await book(13);
  for (const event of [
    'app_opened',
    'search_with_results',
    'search_without_result',
    'search_without_result',
  ] as const)
    await operator.post('/monitoring/events', { event });
  await server.travelTo('2027-01-08T00:00:00Z');
  await book(15);

  const { days } = await operator.get('/operator/daily-figures');
  const quiet = {
    appOpenings: 0,
    searches: 0,
    searchesWithoutResult: 0,
    requests: 0,
    settled: 0,
    confirmed: 0,
  };
  expect(days).toHaveLength(28);
  expect(days.slice(-3)).toEqual([
    { date: '2027-01-06', ...quiet },
    {
      date: '2027-01-07',
      appOpenings: 1,
      searches: 3,
      searchesWithoutResult: 2,
      requests: 4,
      settled: 3,
      confirmed: 2,
    },
    { date: '2027-01-08', ...quiet, requests: 1 },
  ]);

  await server.travelTo(afterNoon(27 * DAY));
  expect((await operator.get('/operator/daily-figures')).days[0]).toMatchObject({
    searches: 3,
    settled: 4,
    confirmed: 2,
  });
  await server.travelTo(afterNoon(28 * DAY));
  expect(await server.db.selectFrom('usageCounts').selectAll().execute()).toEqual([]);
});
