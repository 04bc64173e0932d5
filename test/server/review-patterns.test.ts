import { DAY } from '@tradesman/contract/rules/durations';
import { beforeEach, expect, test } from 'vitest';
import { afterNoon, inboxOf, newBooking, newCustomer, newOperator, newTradesperson } from '../support/people';
import { itemsOf, uphold } from '../support/reports';
import { useServer } from './use-server';

const server = useServer();
let author, pro, rival, operator;

beforeEach(async () => {
  [author, pro, rival, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newTradesperson(server),
    newOperator(server),
  ]);
});

async function review(tradesperson, stars, { times = 1, by = author } = {}) {
  for (let done = 0; done < times; done++) {
    const job = await newBooking(by, tradesperson, { status: 'completed', slotStart: '2027-03-01T09:00Z' });
    await by.post('/reviews', { bookingId: job.id, stars });
  }
}
const reportsSeenBy = async (viewer) =>
  (await viewer.get('/operator/reports')).items.filter(({ subject }) => subject.id === author.id);
const ratingCounts = () =>
  Promise.all([pro, rival].map(async ({ id }) => (await operator.get(`/tradespeople/${id}`)).ratingCount));

test('five reviews in a week make one report, which can hide them all', async () => {
  await review(pro, 3, { by: await newCustomer(server) });
  await review(rival, 1);
  await review(pro, 5, { times: 3 });
  expect(await reportsSeenBy(operator)).toEqual([]);

  await review(pro, 5, { times: 2 });
  const reports = await reportsSeenBy(operator);
  expect(reports).toMatchObject([
    { kind: 'review_pattern', reporter: null, mostReviewed: { id: pro.id }, excerpt: '5 × 5/5, 1 × 1/5' },
  ]);
  expect(await reportsSeenBy(await newOperator(server, pro))).toEqual([]);

  await uphold(operator, reports[0], await itemsOf(operator, reports[0], 'all_reviews'));
  expect(await ratingCounts()).toEqual([1, 0]);
});

test('so do ten slow reviews of one tradesperson, and a dismissal starts the count again', async () => {
  const reviewOnDay = (day) => {
    server.clock.stopAt(afterNoon(day * DAY));
    return review(pro, 5);
  };
  for (let day = 0; day < 18; day += 2) await reviewOnDay(day);
  expect(await reportsSeenBy(operator)).toEqual([]);
  await reviewOnDay(18);
  const [{ id }] = await reportsSeenBy(operator);

  await operator.put(`/operator/reports/${id}/outcome`, { outcome: 'dismissed' });
  await reviewOnDay(20);
  expect(await reportsSeenBy(operator)).toEqual([]);
});

test('an operator whom they have not reviewed hides all of an author’s reviews without a report', async () => {
  await review(pro, 5, { times: 2 });
  await review(rival, 1);
  const hideAll = (person) =>
    person.send('PUT', `/operator/accounts/${author.id}/hidden-reviews`, { reason: 'Paid for' });

  expect((await hideAll(await newOperator(server, rival))).status).toBe(403);
  await Promise.all([hideAll(operator), hideAll(operator)]);
  expect(await ratingCounts()).toEqual([0, 0]);
  expect((await inboxOf(author)).filter(({ kind }) => kind === 'account')).toMatchObject([
    { title: 'Your reviews were hidden', body: expect.stringContaining('Reason: Paid for') },
  ]);
});
