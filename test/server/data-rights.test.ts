import { DAY } from '@tradesman/contract/rules/durations';
import { features } from '@tradesman/server/all-features';
import { lockDiaries } from '@tradesman/server/db/change-diary';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { findInDatabase, tableNames } from '../support/dump';
import { livedInPair } from '../support/lived-in-pair';
import {
  afterNoon,
  inboxOf,
  newBooking,
  newCustomer,
  newParties,
  newTradesperson,
  PASSWORD,
  THURSDAY_NOON,
} from '../support/people';
import { signInAgain, statusOfMe } from '../support/sign-in';
import { openStream } from '../support/stream';
import { useServer } from './use-server';

const server = useServer();

async function countLockWaits() {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
    server.db,
  );
  return rows.length;
}

test('every table says how it is exported and erased', async () => {
  const declared = features
    .flatMap((feature) => Object.keys(feature.personalData ?? {}))
    .map((table) => `public.${table.replace(/[A-Z]/g, '_$&').toLowerCase()}`);
  const ours = (await tableNames(server.db)).filter((table) => /^public\.(?!kysely_)/.test(table));
  expect(declared.sort()).toEqual(ours.sort());
});

test.each([
  ['customer', 'tradesperson'],
  ['tradesperson', 'customer'],
] as const)('a deleted %s is gone at once, and from every table within 30 days', async (role, otherRole) => {
  const { upcoming, [role]: leaver, [otherRole]: other } = await livedInPair(server);
  const traces = [...leaver.shown, ...leaver.withheld];
  const before = (await findInDatabase(server.db, traces)).join();
  expect(traces.filter((trace) => !before.includes(trace))).toEqual([]);
  const tablet = await signInAgain(server, leaver);
  const stream = await openStream(server, tablet);

  expect((await leaver.send('DELETE', '/me')).status).toBe(204);

  expect([await statusOfMe(leaver), await statusOfMe(tablet)]).toEqual([401, 401]);
  await expect.poll(() => stream.ended).toBe(true);
  const notice = (await inboxOf(other)).find(({ bookingId }) => bookingId === upcoming.id);
  expect(notice?.title).toMatch(/cancelled/i);

  await server.travelTo(afterNoon(30 * DAY));
  expect(await findInDatabase(server.db, traces)).toEqual([]);
  expect(await other.get(`/bookings/${upcoming.id}`)).toMatchObject({
    status: 'cancelled',
    slotStart: upcoming.slotStart,
  });
  expect((await other.get('/bookings?tab=history')).items).toHaveLength(3);
});

test('a deleted tradesperson leaves search at once, and the address can sign up again', async () => {
  const pro = await newTradesperson(server, { profile: { baseLat: 45.76, baseLon: 4.84 } });
  const search = '/tradespeople?lat=45.76&lon=4.84&radiusKm=5';
  const customer = await newCustomer(server);
  expect((await customer.get(search)).items).toHaveLength(1);

  await pro.delete('/me');
  expect((await customer.get(search)).items).toEqual([]);
  expect((await customer.send('GET', `/tradespeople/${pro.id}`)).status).toBe(404);
  const credentials = { email: pro.email, password: PASSWORD };
  expect((await server.anonymous.send('POST', '/auth/signin', credentials)).status).toBe(401);

  const again = await server.anonymous.post('/auth/signup', { ...credentials, role: 'customer' });
  await server.travelTo(afterNoon(30 * DAY));
  expect((await server.anonymous.post('/auth/signin', credentials)).user).toEqual(again.user);
});

test('a review that is on its way while its author erases their reviews leaves no text', async () => {
  const [customer, pro] = await newParties(server);
  const { id: bookingId } = await newBooking(customer, pro, { status: 'completed' });

  const { sending } = await server.db.transaction().execute(async (trx) => {
    await lockDiaries(trx, [pro.id]);
    const sending = customer.send('POST', '/reviews', { bookingId, stars: 4, comment: 'Overtaken text' });
    await expect.poll(countLockWaits).toBe(1);
    await customer.delete('/me?eraseReviews=true');
    return { sending };
  });
  expect((await sending).status).toBe(401);
  expect(await findInDatabase(server.db, ['Overtaken text'])).toEqual([]);
});

test('a deletion waits for a review that is being written, and erases its text', async () => {
  const [customer, pro] = await newParties(server);
  const { id: bookingId } = await newBooking(customer, pro, { status: 'completed' });

  const requests = await server.db.transaction().execute(async (trx) => {
    // The review is in its table by the time that it waits to change the rating.
    await trx.selectFrom('profiles').select('userId').where('userId', '=', pro.id).forUpdate().execute();
    const review = customer.post('/reviews', { bookingId, stars: 4, comment: 'Half-written text' });
    await expect.poll(countLockWaits).toBe(1);
    const deletion = customer.delete('/me?eraseReviews=true');
    await expect.poll(countLockWaits).toBe(2);
    return [review, deletion];
  });
  await Promise.all(requests);
  expect((await pro.get(`/tradespeople/${pro.id}/reviews`)).items).toMatchObject([
    { stars: 4, comment: null },
  ]);
});

test('a reply to a deleted customer goes at once, and cannot be written again', async () => {
  const [customer, pro] = await newParties(server);
  const { id: bookingId } = await newBooking(customer, pro, { status: 'completed' });
  const review = await customer.post('/reviews', { bookingId, stars: 4, comment: 'Tidy work.' });
  const reply = () => pro.send('PUT', `/reviews/${review.id}/reply`, { text: 'Thank you, Camille Durand' });
  expect((await reply()).status).toBe(204);

  await customer.delete('/me');
  expect((await reply()).code).toBe('review_closed');
  const { items } = await pro.get(`/tradespeople/${pro.id}/reviews`);
  expect(items).toMatchObject([{ comment: 'Tidy work.', reply: null }]);
});

test('a deletion cancels a job that has started', async () => {
  const [customer, pro] = await newParties(server);
  const { id } = await newBooking(customer, pro, { status: 'in_progress' });
  await customer.delete('/me');
  expect((await pro.get(`/bookings/${id}`)).status).toBe('cancelled');
});

test('an export holds all of one’s own data, no secret, and nothing that the app withholds', async () => {
  const { customer, tradesperson, upcoming } = await livedInPair(server);
  // With no job open or completed lately, neither may see the other's phone number, nor the tradesperson the door.
  await customer.patch(`/bookings/${upcoming.id}/status`, { status: 'cancelled' });
  await server.travelTo(afterNoon(31 * DAY));

  for (const [person, other] of [
    [customer, tradesperson],
    [tradesperson, customer],
  ] as const) {
    const exported = JSON.stringify(await person.get('/me/export'));
    const isExported = (trace: string) => exported.includes(trace);
    const own = [...person.shown, ...person.withheld];
    expect(own.filter(isExported)).toEqual(own);
    expect([...other.withheld, person.token, '$argon2', 'Hash'].filter(isExported)).toEqual([]);
  }
});

test('an export keeps the shape that was released', async () => {
  const [customer, pro] = await newParties(server);
  const { id: bookingId } = await newBooking(customer, pro);
  const { read, ...message } = await customer.post(`/bookings/${bookingId}/messages`, {
    text: 'Ring twice.',
  });

  const exported = await customer.get('/me/export');
  expect(exported.messages).toEqual([{ ...message, bookingId, jobId: exported.jobs[0].id }]);
  expect(exported).toMatchObject({
    exportedAt: THURSDAY_NOON,
    users: await customer.get('/me'),
    sessions: [{ createdAt: THURSDAY_NOON, lastUsedAt: THURSDAY_NOON }],
    bookings: [await customer.get(`/bookings/${bookingId}`)],
    photos: [],
    calendarFeeds: { createdAt: null },
    reviews: { written: [], received: [] },
    starCounts: null,
    operatorActions: { taken: [], received: [] },
  });
});

test('busy time and its note go 30 days after its end', async () => {
  const pro = await newTradesperson(server);
  await pro.post('/me/busy', {
    start: afterNoon(0).toISOString(),
    end: afterNoon(DAY).toISOString(),
    note: 'chiropodist',
  });

  await server.travelTo(afterNoon(31 * DAY - 1));
  expect(await findInDatabase(server.db, ['chiropodist'])).toEqual(['public.busy_times: chiropodist']);
  await server.travelTo(afterNoon(31 * DAY));
  expect(await findInDatabase(server.db, ['chiropodist'])).toEqual([]);
});
