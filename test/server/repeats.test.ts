import { MAX_SAVED_ADDRESSES } from '@tradesman/contract/api/saved-addresses';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { tableNames } from '../support/dump';
import { call, creatingEndpoints, nameOf } from '../support/every-endpoint/endpoints';
import { setScene, type Scene } from '../support/every-endpoint/scene';
import { validRequest } from '../support/every-endpoint/valid-request';
import { newBooking, newCustomer, newTradesperson, PARIS } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const KEY = { 'idempotency-key': 'only-once' };
const HOME = { line: '12 Rue Exemple', city: 'Paris', ...PARIS };

async function countRows() {
  const counts = (await tableNames(server.db))
    // Background work adds to these in its own time.
    .filter((table) => table.startsWith('public.') && !/rate_limits|worker_heartbeats/.test(table))
    .map((table) => `(select count(*) from ${table}) as "${table}"`);
  return (await sql.raw(`select ${counts.join(', ')}`).execute(server.db)).rows;
}

async function sceneWithNoReview() {
  const scene = await setScene(server);
  const [customer, tradesperson] = scene.callersOf({ access: 'signed_in' });
  const unreviewed = await newBooking(customer, tradesperson, {
    status: 'completed',
    slotStart: '2027-01-14T09:00:00Z',
  });
  return { ...scene, fields: { ...scene.fields, bookingId: unreviewed.id } };
}

let scene: Scene;

test.each(creatingEndpoints.map((endpoint) => [nameOf(endpoint), endpoint] as const))(
  '%s creates once, whether its repeats come together or later',
  async (_name, endpoint) => {
    if (!(await scene?.isIntact())) scene = await sceneWithNoReview();
    const request = { ...validRequest(endpoint, scene), headers: KEY };
    const send = () => call(server, endpoint, request, scene.callersOf(endpoint)[0].token);

    const [first, ...others] = await Promise.all([send(), send(), send()]);
    expect(first.status, JSON.stringify(first.body)).toBe(201);
    expect(others).toEqual([first, first]);

    const rows = await countRows();
    expect(await send()).toEqual(first);
    expect(await countRows()).toEqual(rows);
  },
);

test('OpenAPI shows the key wherever something is created', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  for (const { path } of creatingEndpoints) {
    expect(paths[path.replaceAll(/:(\w+)/g, '{$1}')].post.parameters).toContainEqual(
      expect.objectContaining({ name: 'idempotency-key', in: 'header', required: false }),
    );
  }
});

test('a key belongs to one caller and one path, and requests without one are all new', async () => {
  const [customer, plumber] = await Promise.all([newCustomer(server), newTradesperson(server)]);
  const monday = await newBooking(customer, plumber);
  const tuesday = await newBooking(customer, plumber, { slotStart: '2027-01-12T09:00:00Z' });
  const write = (sender, { id }, key?) => sender.post(`/bookings/${id}/messages`, { text: 'Hello' }, key);
  const sent = [
    await write(customer, monday, KEY),
    await write(customer, tuesday, KEY),
    await write(plumber, monday, KEY),
    await write(plumber, monday),
    await write(plumber, monday),
  ];
  expect(new Set(sent.map(({ id }) => id)).size).toBe(5);
});

test('a repeat shows the thing as it now stands, whatever it asks for and even at a limit', async () => {
  const customer = await newCustomer(server);
  const { id } = await customer.post('/me/addresses', { ...HOME, accessNotes: 'Code 1234' }, KEY);
  const edited = await customer.put(`/me/addresses/${id}`, HOME);
  expect(await customer.post('/me/addresses', { ...HOME, line: '3 Rue Neuve' }, KEY)).toEqual(edited);

  for (let saved = 1; saved < MAX_SAVED_ADDRESSES; saved++) await customer.post('/me/addresses', HOME);
  expect(await customer.post('/me/addresses', HOME, KEY)).toEqual(edited);
  expect((await customer.send('POST', '/me/addresses', HOME, { 'idempotency-key': 'new' })).code).toBe(
    'invalid',
  );
});

test('repeating a proposal that has since been replaced leaves the newer one open', async () => {
  const [customer, plumber] = await Promise.all([newCustomer(server), newTradesperson(server)]);
  const path = `/bookings/${(await newBooking(customer, plumber, { status: 'confirmed' })).id}/proposals`;
  const first = await plumber.post(path, { price: 90 }, KEY);
  const newer = await plumber.post(path, { price: 120 });
  expect(await plumber.post(path, { price: 90 }, KEY)).toMatchObject({ id: first.id, status: 'replaced' });
  expect((await customer.patch(`${path}/${newer.id}`, { status: 'accepted' })).agreedPrice).toBe(120);
});
