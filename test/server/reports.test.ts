import { expect, test } from 'vitest';
import { inboxOf, newBooking, newCustomer, newOperator, newTradesperson } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

const report = (person, kind, { id }) =>
  person.send('POST', '/reports', { kind, targetId: id, reason: 'abuse' });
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
