import { DAY, HOUR, shift } from '@tradesman/contract/rules/durations';
import { beforeEach, expect, test } from 'vitest';
import {
  afterNoon,
  inboxOf,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newOperator,
  newParties,
  newTradesperson,
  PARIS,
  THURSDAY_NOON,
  type Person,
  type Tradesperson,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();
let customer: Person;
let plumber: Tradesperson;

beforeEach(async () => {
  [customer, plumber] = await newParties(server);
});

async function completedJob(hour = 0) {
  const slotStart = shift(new Date(MONDAY_TEN), hour * HOUR);
  return (await newBooking(customer, plumber, { status: 'completed', slotStart })).id;
}
async function review(stars: number, comment?: string) {
  return customer.post('/reviews', { bookingId: await completedJob(stars), stars, comment });
}
const profile = (part = '') => plumber.get(`/tradespeople/${plumber.id}${part}`);
const reviewNews = async (person: Person) => (await inboxOf(person)).filter((item) => item.kind === 'review');

async function expectRating(ratingAvg: number | null, counts: number[]) {
  const rating = { ratingAvg, ratingCount: counts.reduce((sum, count) => sum + count) };
  const found = await customer.get(`/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=5&limit=100`);
  expect(found.items.find((item) => item.id === plumber.id)).toMatchObject(rating);
  expect(await profile()).toMatchObject(rating);
  expect(await profile('/stars')).toEqual({ counts });
}

test('a review shows on the profile and its booking, with a first name and initial and no id of its author', async () => {
  await expectRating(null, [0, 0, 0, 0, 0]);
  const { id, bookingId } = await review(4, 'On time <b>and</b> tidy.');
  const shown = {
    id,
    authorName: 'Camille D.',
    stars: 4,
    comment: 'On time <b>and</b> tidy.',
    serviceName: 'Fix a leak',
    reply: null,
    createdAt: THURSDAY_NOON,
  };
  expect(await profile('/reviews')).toEqual({ items: [shown], nextCursor: null });
  expect(await plumber.get(`/bookings/${bookingId}/review`)).toEqual({ review: shown });
  expect(await customer.get(`/bookings/${bookingId}`)).toMatchObject({ reviewed: true });
  expect(await reviewNews(plumber)).toMatchObject([{ bookingId, title: 'Camille Durand left you a review' }]);
  await expectRating(4, [0, 0, 0, 1, 0]);
});

test('only its customer reviews a job, with 1 to 5 stars, once it is completed and for 90 days', async () => {
  const [inTime, tooLate] = [await completedJob(1), await completedJob(2)];
  const unfinished = await newBooking(customer, plumber, { status: 'in_progress' });
  const attempt = async (person: Person, bookingId: string, changes = {}) =>
    (await person.send('POST', '/reviews', { bookingId, stars: 5, ...changes })).code;

  expect(await attempt(customer, unfinished.id)).toBe('wrong_status');
  expect(await attempt(plumber, inTime)).toBe('forbidden');
  expect(await attempt(await newCustomer(server), inTime)).toBe('not_found');
  for (const fault of [
    { stars: 0 },
    { stars: 6 },
    { stars: 4.5 },
    { stars: '4' },
    { comment: 'a'.repeat(1001) },
  ])
    expect(await attempt(customer, inTime, fault)).toBe('invalid');

  // A token would not outlast 90 idle days.
  server.clock.stopAt(afterNoon(45 * DAY));
  await customer.get('/me');
  server.clock.stopAt(afterNoon(90 * DAY));
  expect(await attempt(customer, inTime, { comment: '👍'.repeat(1000) })).toBeUndefined();
  server.clock.stopAt(afterNoon(90 * DAY + 1));
  expect(await attempt(customer, tooLate)).toBe('review_closed');
});

test('reviews sent twice and all at once count once each, and the rating is their mean', async () => {
  const bodies = await Promise.all(
    [5, 4, 4].map(async (stars, hour) => ({ stars, bookingId: await completedJob(hour) })),
  );
  const replies = await Promise.all(
    [...bodies, ...bodies].map((body) => customer.send('POST', '/reviews', body)),
  );
  expect(replies.flatMap((reply) => reply.code ?? [])).toEqual(Array(3).fill('already_reviewed'));
  await expectRating(13 / 3, [0, 0, 0, 2, 1]);
});

test('the list pages newest first, through reviews written at the same instant', async () => {
  server.clock.stopAt(afterNoon(HOUR));
  await review(5, '  ');
  server.clock.stopAt(afterNoon(0));
  for (const stars of [1, 2, 3]) await review(stars);

  const first = await profile('/reviews?limit=2');
  expect(first.items).toMatchObject([{ stars: 5, comment: null }, { stars: 3 }]);
  expect(await profile(`/reviews?limit=2&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ stars: 2 }, { stars: 1 }],
    nextCursor: null,
  });
  expect((await customer.send('GET', `/tradespeople/${customer.id}/reviews`)).status).toBe(404);
});

test('a review has one reply, by its tradesperson alone, and its author is told once', async () => {
  const path = `/reviews/${(await review(2)).id}/reply`;
  const rival = await newTradesperson(server);
  expect((await rival.send('PUT', path, { text: 'Try us.' })).status).toBe(404);
  expect((await plumber.send('PUT', path, { text: ' ' })).code).toBe('invalid');

  for (const text of ['Sorry.', null, 'Sorry. We will put it right.']) {
    await plumber.put(path, { text });
    expect((await profile('/reviews')).items).toMatchObject([{ reply: text }]);
  }
  expect(await reviewNews(customer)).toMatchObject([{ title: 'Marais Plumbing replied to your review' }]);
});

test('the rating follows a review that is hidden and shown again', async () => {
  await review(5);
  const { id, bookingId } = await review(1);
  const operator = await newOperator(server);
  const hidden = `/operator/reviews/${id}/hidden`;

  await operator.put(hidden, { reason: 'Insults' });
  await operator.put(hidden, { reason: 'Insults' });
  await expectRating(5, [0, 0, 0, 0, 1]);
  expect((await profile('/reviews')).items).toMatchObject([{ stars: 5 }]);
  expect(await plumber.get(`/bookings/${bookingId}/review`)).toEqual({ review: null });
  expect((await customer.send('POST', '/reviews', { bookingId, stars: 1 })).code).toBe('already_reviewed');

  await operator.delete(hidden);
  await expectRating(3, [1, 0, 0, 0, 1]);
});

test('a profile says how many customers its reviews on show come from', async () => {
  expect(await profile()).toMatchObject({ reviewerCount: 0 });
  for (const stars of [5, 4]) await review(stars);
  customer = await newCustomer(server);
  const { id } = await review(3);
  expect(await profile()).toMatchObject({ ratingAvg: 4, ratingCount: 3, reviewerCount: 2 });

  await (await newOperator(server)).put(`/operator/reviews/${id}/hidden`, { reason: 'Insults' });
  expect(await profile()).toMatchObject({ ratingCount: 2, reviewerCount: 1 });
});

test('a block does not prevent a review', async () => {
  const bookingId = await completedJob();
  await server.db
    .insertInto('blocks')
    .values({ blockerId: plumber.id, blockedId: customer.id, createdAt: afterNoon(0) })
    .execute();
  expect(await customer.post('/reviews', { bookingId, stars: 1 })).toMatchObject({ stars: 1 });
});

test.each([
  ['keeps its text', '', 'Tidy work.'],
  ['loses its text if they ask', '?eraseReviews=true', null],
] as const)('a deleted customer’s review reads "Former customer" and %s', async (_name, query, comment) => {
  await plumber.put(`/reviews/${(await review(4, 'Tidy work.')).id}/reply`, { text: 'Thank you, Camille.' });
  await customer.delete(`/me${query}`);
  const left = { authorName: 'Former customer', stars: 4, comment };
  expect((await profile('/reviews')).items).toMatchObject([left]);
  await server.travelTo(afterNoon(30 * DAY));
  expect((await profile('/reviews')).items).toMatchObject([{ ...left, reply: null }]);
});
