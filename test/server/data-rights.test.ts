import { DAY } from '@tradesman/contract/rules/durations';
import { features } from '@tradesman/server/features/all-features';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { findInDatabase, tableNames } from '../support/dump';
import {
  newBooking,
  newCustomer,
  newTradesperson,
  PASSWORD,
  THURSDAY_NOON,
  type Person,
} from '../support/people';
import { signInAgain, statusOfMe } from '../support/sign-in';
import { openStream } from '../support/stream';
import { useServer } from './use-server';

const server = useServer();

async function upload(person: Person): Promise<string> {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  return (await person.post('/photos', jpeg)).url;
}

let pairs = 0;

/** A customer and a tradesperson who have used every feature, with the traces that each has left. */
async function livedInPair() {
  const n = ++pairs;
  const customer = await newCustomer(server, `Ottoline${n} Vasseur${n}`);
  const base = { baseLat: 48.860011 + n / 1000, baseLon: 2.340011 + n / 1000 };
  const pro = await newTradesperson(server, {
    displayName: `Ambroise${n} Quillet${n}`,
    profile: { bio: `bio${n}x`, skills: [`skill${n}x`], ...base },
  });
  await customer.patch('/me', { phone: `+3363998100${n}` });
  await pro.patch('/me', { phone: `+3363998200${n}` });
  const [portrait, jobPhoto, proPortrait] = await Promise.all([
    upload(customer),
    upload(customer),
    upload(pro),
  ]);
  await customer.put('/me/photo', { photoUrl: portrait });
  await pro.put('/me/photo', { photoUrl: proPortrait });
  await pro.post('/me/busy', { start: '2027-03-01T09:00Z', end: '2027-03-01T10:00Z', note: `dentist${n}x` });

  const door = {
    lat: 48.850011 + n / 1000,
    lon: 2.350011 + n / 1000,
    flat: `flat${n}x`,
    accessNotes: `gate${n}x`,
  };
  await customer.post('/me/addresses', { ...door, label: `label${n}x`, line: `street${n}x`, city: 'Paris' });
  const job = { ...door, addressLine: `street${n}x`, description: `dripping${n}x tap` };
  const done = await newBooking(customer, pro, { ...job, status: 'completed', photoUrls: [jobPhoto] });
  const review = await customer.post('/reviews', { bookingId: done.id, stars: 4, comment: 'Tidy work.' });
  await pro.put(`/reviews/${review.id}/reply`, { text: `Thank you, ${customer.displayName}` });

  const names = `${customer.displayName} and ${pro.displayName}`;
  const dropped = await newBooking(customer, pro, {
    ...job,
    status: 'confirmed',
    slotStart: '2027-01-12T09:00Z',
  });
  await pro.patch(`/bookings/${dropped.id}/status`, { status: 'cancelled', reason: names });
  const upcoming = await newBooking(customer, pro, {
    ...job,
    status: 'confirmed',
    slotStart: '2027-01-13T09:00Z',
  });
  for (const person of [customer, pro]) {
    await person.post(`/bookings/${upcoming.id}/messages`, { text: names });
    await server.anonymous.post('/auth/reset', { email: person.email });
  }

  const digits = (degrees: number) => degrees.toFixed(5);
  return {
    upcoming,
    customer: {
      ...customer,
      photos: [portrait, jobPhoto],
      shown: [`Ottoline${n}`, `Vasseur${n}`, job.description],
      withheld: [
        customer.email,
        `63998100${n}`,
        `label${n}x`,
        job.addressLine,
        door.flat,
        door.accessNotes,
        digits(door.lat),
        digits(door.lon),
      ],
    },
    tradesperson: {
      ...pro,
      photos: [proPortrait],
      shown: [`Ambroise${n}`, `Quillet${n}`, `bio${n}x`, `skill${n}x`, ...Object.values(base).map(digits)],
      withheld: [pro.email, `63998200${n}`, `dentist${n}x`],
    },
  };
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
  const { upcoming, [role]: leaver, [otherRole]: other } = await livedInPair();
  const traces = [...leaver.shown, ...leaver.withheld, ...leaver.photos.map((url) => url.split('/')[2]!)];
  const before = (await findInDatabase(server.db, traces)).join();
  expect(traces.filter((trace) => !before.includes(trace))).toEqual([]);
  const tablet = await signInAgain(server, leaver);
  const stream = await openStream(server, tablet);

  expect((await leaver.send('DELETE', '/me')).status).toBe(204);

  expect([await statusOfMe(leaver), await statusOfMe(tablet)]).toEqual([401, 401]);
  await expect.poll(() => stream.ended).toBe(true);
  const [notice] = (await other.get('/notifications')).items;
  expect(notice).toMatchObject({ bookingId: upcoming.id, title: expect.stringMatching(/cancelled/i) });

  await server.travelTo(Date.parse(THURSDAY_NOON) + 30 * DAY);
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
  await server.travelTo(Date.parse(THURSDAY_NOON) + 30 * DAY);
  expect((await server.anonymous.post('/auth/signin', credentials)).user).toEqual(again.user);
});

test.each([
  { path: '/me', comment: 'Tidy work.' },
  { path: '/me?eraseReviews=true', comment: null },
])(
  'after DELETE $path a review reads "Former customer", with the text $comment',
  async ({ path, comment }) => {
    const [customer, pro] = await Promise.all([newCustomer(server), newTradesperson(server)]);
    const { id: bookingId } = await newBooking(customer, pro, { status: 'completed' });
    await customer.post('/reviews', { bookingId, stars: 4, comment: 'Tidy work.' });
    await customer.delete(path);
    const { items } = await pro.get(`/tradespeople/${pro.id}/reviews`);
    expect(items).toMatchObject([{ authorName: 'Former customer', stars: 4, comment }]);
  },
);

test('an export holds all of one’s own data, no secret, and nothing that the app withholds', async () => {
  const { customer, tradesperson, upcoming } = await livedInPair();
  // With no job open or completed lately, neither may see the other's phone number, nor the tradesperson the door.
  await customer.patch(`/bookings/${upcoming.id}/status`, { status: 'cancelled' });
  await server.travelTo(Date.parse(THURSDAY_NOON) + 31 * DAY);

  for (const [person, other] of [
    [customer, tradesperson],
    [tradesperson, customer],
  ] as const) {
    const exported = JSON.stringify(await person.get('/me/export'));
    const isExported = (trace: string) => exported.includes(trace);
    const own = [...person.shown, ...person.withheld, ...person.photos];
    expect(own.filter(isExported)).toEqual(own);
    expect([...other.withheld, person.token, '$argon2', 'Hash'].filter(isExported)).toEqual([]);
  }
});
