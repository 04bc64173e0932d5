import { DAY } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { afterNoon, inboxOf, newBooking, newCustomer, newOperator, newTradesperson } from '../support/people';
import { itemsOf, report, uphold } from '../support/reports';
import { useServer } from './use-server';

const server = useServer();

const queueOf = async (operator, reporter) =>
  (await operator.get('/operator/reports')).items.filter((item) => item.reporter.id === reporter.id);
const lastNotice = async (person) => (await inboxOf(person))[0];

async function quarrel() {
  const [customer, pro, stranger, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newCustomer(server, 'Sam Stranger'),
    newOperator(server),
  ]);
  const { id: bookingId } = await newBooking(customer, pro, { status: 'completed' });
  const message = await pro.post(`/bookings/${bookingId}/messages`, { text: 'Five stars, or else.' });
  const review = await customer.post('/reviews', { bookingId, stars: 1, comment: 'A crook.' });
  await pro.put(`/reviews/${review.id}/reply`, { text: 'A liar.' });
  return { customer, pro, stranger, operator, message, review };
}

test('a report keeps the text as it stood, and is settled once', async () => {
  const { customer, pro, operator, message, review } = await quarrel();
  const { body: made } = await report(customer, 'message', message);
  await report(customer, 'reply', review);
  await report(customer, 'profile', pro);
  await pro.put(`/reviews/${review.id}/reply`, { text: 'Sorry to hear it.' });
  await pro.delete('/me');
  expect(await queueOf(operator, customer)).toMatchObject([
    { excerpt: 'Five stars, or else.', removable: false, subject: { id: pro.id, deleted: true } },
    { excerpt: 'A liar.', removable: true },
    { excerpt: 'Marais Plumbing\nLeaks, boilers and bathrooms.\nFix a leak' },
  ]);

  const settle = () => operator.send('PUT', `/operator/reports/${made.id}/outcome`, { outcome: 'upheld' });
  const replies = await Promise.all([settle(), settle()]);
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([204, 404]));
  expect(await queueOf(operator, customer)).toMatchObject([{ subject: { upheldReports: 1 } }, {}]);
  expect((await lastNotice(customer)).title).toBe('We looked into your report');
});

test('nobody reports what they cannot see or wrote themselves, or judges their own case', async () => {
  const { customer, pro, stranger, message, review } = await quarrel();
  const refused = await Promise.all([
    report(stranger, 'message', message),
    report(stranger, 'profile', customer),
    report(pro, 'message', message),
    report(customer, 'review', review),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 400]);

  const { body: made } = await report(customer, 'profile', pro);
  await newOperator(server, pro);
  expect(await queueOf(pro, customer)).toEqual([]);
  expect(
    (await pro.send('PUT', `/operator/reports/${made.id}/outcome`, { outcome: 'dismissed' })).status,
  ).toBe(404);
  expect((await pro.send('PUT', `/operator/reviews/${review.id}/hidden`, { reason: 'Unfair' })).status).toBe(
    403,
  );
  const { body: own } = await report(pro, 'review', review);
  expect((await uphold(pro, own, await itemsOf(pro, own, 'review'))).status).toBe(403);
});

test('one person’s repeated report is one report, and counts once', async () => {
  const { customer, pro, stranger, operator } = await quarrel();
  await Promise.all([1, 2].map(() => report(customer, 'profile', pro, 'Not a plumber.')));
  await report(customer, 'profile', pro, 'Nor insured.');
  const { body: made } = await report(customer, 'profile', pro);
  expect(await queueOf(operator, customer)).toMatchObject([
    { id: made.id, note: 'Not a plumber.\nNor insured.' },
  ]);

  for (const reporter of [customer, customer, stranger])
    expect((await uphold(operator, (await report(reporter, 'profile', pro)).body)).status).toBe(204);
  expect((await operator.get(`/operator/accounts?q=${pro.email}`)).items).toMatchObject([
    { upheldReports: 2 },
  ]);
});

test('open reports outlast their subject’s purge, until they are settled or 30 days have passed', async () => {
  const { customer, pro, operator, review } = await quarrel();
  await pro.patch('/me', { displayName: 'Fleeing Fitters' });
  await pro.put(`/reviews/${review.id}/reply`, { text: 'From Fleeing Fitters.' });
  const { body: made } = await report(customer, 'profile', pro);
  await report(customer, 'reply', review);
  await pro.delete('/me');

  await server.travelTo(afterNoon(29 * DAY));
  expect(await queueOf(operator, customer)).toMatchObject([{}, { excerpt: 'From Fleeing Fitters.' }]);
  expect((await uphold(operator, made)).status).toBe(204);
  await server.travelTo(afterNoon(30 * DAY));
  expect(await findInDatabase(server.db, ['Fleeing'])).toEqual([]);
});

test('the review of a customer who left long ago can still be reported', async () => {
  const { customer, pro, operator, review } = await quarrel();
  await customer.delete('/me');
  await server.travelTo(afterNoon(31 * DAY));
  server.clock.stopAt(afterNoon(32 * DAY));
  const { body: made } = await report(pro, 'review', review);
  await server.travelTo(afterNoon(33 * DAY));

  expect(await itemsOf(operator, made)).toMatchObject([{ text: '1/5 · A crook.' }]);
});

test('the rating follows a hidden review, and each author is told why', async () => {
  const { customer, pro, operator, review } = await quarrel();
  const path = `/operator/reviews/${review.id}`;
  const rating = async () => (await customer.get(`/tradespeople/${pro.id}`)).ratingAvg;

  await Promise.all([1, 2].map(() => operator.put(`${path}/hidden`, { reason: 'An insult' })));
  expect(await rating()).toBeNull();
  expect((await lastNotice(customer)).body).toContain('Reason: An insult');
  expect((await operator.get('/operator/hidden-reviews')).items).toMatchObject([{ comment: 'A crook.' }]);

  await operator.delete(`${path}/hidden`);
  await operator.post(`${path}/reply-removal`, { reason: 'Another insult' });
  expect(await rating()).toBe(1);
  expect((await pro.get(`/tradespeople/${pro.id}/reviews`)).items).toMatchObject([{ reply: null }]);
  expect((await lastNotice(pro)).body).toContain('Reason: Another insult');
  const logged = (await operator.get('/operator/log')).items.filter(({ targetId }) => targetId === review.id);
  expect(logged.map(({ action }) => action)).toEqual(['reply_removed', 'review_restored', 'review_hidden']);
});

test('an export gives away no reporter, operator or review’s author', async () => {
  const { customer, stranger, operator, review } = await quarrel();
  const { body: made } = await report(stranger, 'review', review);
  await operator.put(`/operator/reports/${made.id}/outcome`, { outcome: 'upheld' });
  await report(stranger, 'review', review);
  await operator.put(`/operator/accounts/${customer.id}/suspension`, { reason: 'Insults' });

  const people = [customer, stranger, operator];
  for (const person of people) {
    const exported = JSON.stringify(await person.get('/me/export'));
    const traces = people
      .filter((other) => other !== person)
      .flatMap(({ id, displayName, email }) => [id, displayName, email]);
    expect(traces.filter((trace) => exported.includes(trace))).toEqual([]);
  }
  expect((await stranger.get('/me/export')).reports).toMatchObject([{ targetId: review.id }]);
  expect(await customer.get('/me/export')).toMatchObject({
    reports: [],
    operatorActions: { received: [{ action: 'account_suspended', detail: 'Insults' }] },
  });
});
