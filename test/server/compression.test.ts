import { gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { newBooking, newParties, type Person } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const EITHER = { 'accept-encoding': 'gzip, deflate, br, zstd' };

let customer: Person, plumber: Person;
let slotsPath: string;
beforeAll(async () => {
  const parties = await newParties(server);
  [customer, plumber] = parties;
  slotsPath = `/tradespeople/${plumber.id}/slots?from=2027-01-11&to=2027-02-05`;
  const { slots } = await customer.get(slotsPath);
  for (const { start } of slots.slice(0, 6)) {
    const { id } = await newBooking(...parties, { slotStart: start, accessNotes: 'Door code 4729' });
    await plumber.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  }
});

const sizeOf = ({ headers }: { headers: Headers }) => Number(headers.get('content-length'));

/** Through `fetch`, which unpacks the answer. */
async function read({ token }: { token?: string }, path: string, encodings: string) {
  const reply = await fetch(server.url + path, {
    headers: { 'accept-encoding': encodings, ...(token && { authorization: `Bearer ${token}` }) },
  });
  const isJson = reply.headers.get('content-type')!.includes('json');
  return { headers: reply.headers, body: await (isJson ? reply.json() : reply.text()) };
}

test.each([
  [EITHER['accept-encoding'], 'br'],
  ['gzip', 'gzip'],
])('a large read for a caller that accepts %s comes as %s, and says the same', async (accepted, encoding) => {
  const plain = await read({}, slotsPath, 'identity');
  const packed = await read({}, slotsPath, accepted);
  expect(plain.headers.get('content-encoding')).toBeNull();
  expect(packed.headers.get('content-encoding')).toBe(encoding);
  expect(packed.headers.get('vary')).toContain('accept-encoding');
  expect(sizeOf(packed)).toBeLessThan(sizeOf(plain) / 5);
  expect(packed.body).toEqual(plain.body);
});

test('the size of an account’s compressed read differs each time, and its content does not', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => read(plumber, '/bookings', 'br')));
  expect(replies.map(({ headers }) => headers.get('content-encoding'))).not.toContain(null);
  expect(new Set(replies.map(sizeOf)).size).toBeGreaterThan(5);
  expect(new Set(replies.map(({ body }) => JSON.stringify(body))).size).toBe(1);
});

test('small reads, streams and private files are sent as they are', async () => {
  const feed = new URL((await plumber.post('/me/calendar-feed')).url).pathname;
  expect(sizeOf(await read(plumber, feed, 'identity'))).toBeGreaterThan(2048);
  for (const path of ['/notifications/unread', '/notifications/stream', '/me/export', feed]) {
    const reply = await fetch(server.url + path, {
      headers: { ...EITHER, authorization: `Bearer ${plumber.token}` },
    });
    expect([path, reply.status, reply.headers.get('content-encoding')]).toEqual([path, 200, null]);
    await reply.body?.cancel();
  }
});

test('the answer to a change, which is where tokens are handed over, is not compressed', async () => {
  const [{ id }] = (await plumber.get('/bookings')).items;
  const reply = await plumber.send(
    'PATCH',
    `/bookings/${id}/status`,
    { status: 'cancelled', reason: 'é'.repeat(500) },
    EITHER,
  );
  expect(sizeOf(reply)).toBeGreaterThan(2048);
  expect(reply.headers.get('content-encoding')).toBeNull();
});

test('a compressed request is not unpacked', async () => {
  const reply = await customer.send('PATCH', '/me', gzipSync('{"displayName":"Packed"}'), {
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  });
  expect(reply.code).toBe('invalid');
});
