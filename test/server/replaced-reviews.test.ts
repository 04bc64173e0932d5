import { beforeEach, expect, test } from 'vitest';
import {
  inboxOf,
  newBooking,
  newOperator,
  newParties,
  visitAt,
  type Person,
  type Tradesperson,
} from '../support/people';
import { accept, addVisits, complete, newQuotedJob, quoteOf } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();
let customer: Person;
let plumber: Tradesperson;

beforeEach(async () => {
  [customer, plumber] = await newParties(server);
});

const review = ({ id: bookingId }, stars: number, key?: string) =>
  customer.send('POST', '/reviews', { bookingId, stars }, key ? { 'idempotency-key': key } : {});
const published = async () => (await plumber.get(`/tradespeople/${plumber.id}/reviews`)).items;

async function comeBack({ jobId }, date = 12) {
  const visit = await addVisits(customer, plumber, jobId, [visitAt(`2027-01-${date}T09:00Z`)]);
  await complete(plumber, visit);
  return visit;
}

test('a job of three days has one review, whichever day it is sent for', async () => {
  const { bookings } = await newQuotedJob(customer, plumber);
  for (const day of bookings) await complete(plumber, day);
  expect((await review(bookings[0], 5)).status).toBe(201);
  expect((await review(bookings[2], 1)).code).toBe('already_reviewed');
  expect(await published()).toMatchObject([{ stars: 5 }]);
});

test('after a later visit the review is replaced once, with its rating, and takes a new reply', async () => {
  const first = await newBooking(customer, plumber, { status: 'completed' });
  const { id } = (await review(first, 2, 'first')).body;
  await plumber.put(`/reviews/${id}/reply`, { text: 'We will put it right.' });
  const second = await comeBack(first);

  expect((await review(first, 5)).code).toBe('already_reviewed');
  expect((await review(first, 2, 'first')).body).toMatchObject({ id, stars: 2 });
  const twice = await Promise.all([review(second, 5, 'second'), review(second, 5, 'second')]);
  expect(twice).toMatchObject(Array(2).fill({ status: 201, body: { id, bookingId: second.id } }));
  expect((await review(second, 1)).code).toBe('already_reviewed');

  expect(await published()).toMatchObject([{ id, stars: 5, reply: null }]);
  expect(await plumber.get(`/tradespeople/${plumber.id}`)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  const news = (await inboxOf(plumber)).filter(({ kind }) => kind === 'review');
  expect(news.map(({ title }) => title)).toEqual([
    'Camille Durand updated their review',
    'Camille Durand left you a review',
  ]);
  await plumber.put(`/reviews/${id}/reply`, { text: 'Thank you.' });
  expect((await inboxOf(customer))[0].title).toBe('Marais Plumbing replied to your review');
});

test('only a visit that the review speaks of can no longer be undone', async () => {
  const first = await newBooking(customer, plumber, { status: 'completed' });
  await review(first, 2);
  const second = await comeBack(first);
  const undo = ({ id }) => plumber.send('POST', `/bookings/${id}/undo`, { from: 'completed' });
  expect((await undo(first)).code).toBe('wrong_status');
  expect((await undo(second)).body.status).toBe('in_progress');
  expect((await review(second, 5)).code).toBe('wrong_status');

  await plumber.patch(`/bookings/${second.id}/status`, { status: 'completed' });
  await review(second, 5);
  expect((await undo(second)).code).toBe('wrong_status');
});

test('replacing a review escapes neither a report nor an operator’s decision', async () => {
  const operator = await newOperator(server);
  const first = await newBooking(customer, plumber, { status: 'completed' });
  const { id } = await customer.post('/reviews', { bookingId: first.id, stars: 1, comment: 'Buy my pills.' });
  const report = await plumber.post('/reports', { kind: 'review', targetId: id, reason: 'fraud' });
  await review(await comeBack(first), 2);
  expect(JSON.stringify(await operator.get('/operator/reports'))).toContain('Buy my pills.');
  expect((await operator.get(`/operator/reports/${report.id}/items`)).items[0].text).toBe('2/5');

  await operator.put(`/operator/reviews/${id}/hidden`, { reason: 'An advert.' });
  const third = await comeBack(first, 13);
  expect((await review(third, 1)).code).toBe('already_reviewed');
  expect(await published()).toEqual([]);
  await operator.delete(`/operator/reviews/${id}/hidden`);
  expect((await review(third, 3)).status).toBe(201);
});

test('a quote’s title is never published with a review', async () => {
  const [day] = (await newQuotedJob(customer, plumber)).bookings;
  await complete(plumber, day);
  await review(day, 4);

  const booked = await newBooking(customer, plumber, { status: 'completed' });
  const title = 'Mrs Durand, 12 Rue Exemple';
  await accept(customer, await plumber.post(`/jobs/${booked.jobId}/quotes`, quoteOf(90, { title })));
  expect((await customer.get(`/bookings/${booked.id}`)).serviceName).toBe(title);
  await review(booked, 5);
  expect((await published()).map(({ serviceName }) => serviceName)).toEqual(['Fix a leak', 'Quoted work']);
});
