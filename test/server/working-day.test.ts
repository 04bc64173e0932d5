import { expect, test } from 'vitest';
import { busyMonday } from '../support/busy-monday';
import { newBooking, type Person } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

async function newsFor({ customer }: { customer: Person }, kind = 'running_late') {
  const { items } = await customer.get('/notifications');
  return items.filter((item) => item.kind === kind).map((item) => item.body);
}

test('a delay reaches each customer with their own time, until the slack has absorbed it', async () => {
  const { plumber, visits } = await busyMonday(server);
  const [first, second, third] = visits;
  async function expectedAfter(minutes: number) {
    await plumber.put(`${first.path}/delay`, { minutes });
    const seen = await Promise.all(visits.map(({ customer, path }) => customer.get(path)));
    return seen.map((booking) => booking.localExpected?.slice(11, 16));
  }

  expect(await expectedAfter(6)).toEqual(['09:06', undefined, undefined]);
  expect(await expectedAfter(72)).toEqual(['10:12', '11:36', undefined]);
  expect(await newsFor(third)).toEqual([]);
  expect(await expectedAfter(90)).toEqual(['10:30', '11:54', '13:18']);
  expect(await expectedAfter(30)).toEqual(['09:30', '10:54', undefined]);
  expect(await plumber.put(`${first.path}/delay`, { minutes: 30 })).toEqual({ told: [] });

  expect(await newsFor(second)).toHaveLength(3);
  expect(await newsFor(third)).toEqual([
    'Expect them on Monday 11 January at 13:00 for “Fix a leak”, as booked.',
    'Expect them at 13:18 for “Fix a leak”, which was due on Monday 11 January at 13:00.',
  ]);
  expect(await plumber.get(second.path)).toMatchObject({
    status: 'confirmed',
    slotStart: '2027-01-11T09:30:00.000Z',
  });
});

test('a cancelled job passes no delay on, and earlier customers hear nothing', async () => {
  const { plumber, visits } = await busyMonday(server);
  const [first, second, third] = visits;
  await plumber.patch(`${second.path}/status`, { status: 'cancelled', reason: 'No part' });
  expect((await plumber.put(`${third.path}/delay`, { minutes: 20 })).told).toMatchObject([{ id: third.id }]);
  expect((await plumber.put(`${first.path}/delay`, { minutes: 120 })).told).toMatchObject([{ id: first.id }]);
});

test('"on my way" is told once, and news of the arrival ends with the start or a move', async () => {
  const { plumber, visits } = await busyMonday(server);
  const [first, second] = visits;
  for (const { path } of [first, first, second]) await plumber.post(`${path}/on-my-way`);
  await plumber.put(`${first.path}/delay`, { minutes: 30 });
  expect(await newsFor(first, 'on_my_way')).toEqual([
    'Be ready to let them in for “Fix a leak” on Monday 11 January at 09:00.',
  ]);
  expect((await first.customer.get(first.path)).localSetOff).toBe('2027-01-11T08:30+01:00');

  const noNews = { delayMinutes: 0, localExpected: null, localSetOff: null };
  expect(await plumber.patch(`${first.path}/status`, { status: 'in_progress' })).toMatchObject(noNews);
  const { id } = await second.customer.post(`${second.path}/proposals`, { slotStart: '2027-01-11T14:30Z' });
  expect(await plumber.patch(`${second.path}/proposals/${id}`, { status: 'accepted' })).toMatchObject(noNews);
});

test('only a customer who is waiting gets news, and never of a time that has passed', async () => {
  const { plumber, visits } = await busyMonday(server);
  const [first, second, third] = visits;
  const requested = await newBooking(first.customer, plumber, { slotStart: '2027-01-11T14:30Z' });
  const farOff = await newBooking(first.customer, plumber, {
    slotStart: '2027-01-13T09:00Z',
    status: 'confirmed',
  });
  await plumber.patch(`${third.path}/status`, { status: 'in_progress' });
  await server.travelTo('2027-01-11T09:50Z');
  await first.customer.put(`/me/blocks/${plumber.id}`);

  for (const { id } of [requested, farOff, third, first]) {
    expect((await plumber.send('POST', `/bookings/${id}/on-my-way`)).code).toBe('wrong_status');
    expect((await plumber.send('PUT', `/bookings/${id}/delay`, { minutes: 300 })).code).toBe('wrong_status');
  }
  expect((await plumber.get(first.path)).frozen).toBe(true);
  const tooSoon = await plumber.send('PUT', `${second.path}/delay`, { minutes: 15 });
  expect(tooSoon.body.error.fields).toEqual({ minutes: 'That time has passed. Choose a later one.' });
});

test('a delay reported for a later job outlasts a wrong one that is taken back', async () => {
  const { plumber, visits } = await busyMonday(server);
  const [, second, third] = visits;
  await plumber.put(`${third.path}/delay`, { minutes: 20 });
  await plumber.put(`${second.path}/delay`, { minutes: 120 });
  await plumber.put(`${second.path}/delay`, { minutes: 0 });
  expect((await newsFor(third)).map((text) => /them at (\S+)/.exec(text)?.[1])).toEqual([
    '13:20',
    '13:54',
    '13:20',
  ]);
  expect((await third.customer.get(third.path)).localExpected).toBe('2027-01-11T13:20+01:00');
});

test('after a start that is less late than reported, the later customers can be told their earlier times', async () => {
  const { plumber, visits } = await busyMonday(server);
  const [first, second, third] = visits;
  const correct = () => plumber.send('PUT', `${first.path}/later-delays`);
  await plumber.put(`${third.path}/delay`, { minutes: 10 });
  await plumber.put(`${first.path}/delay`, { minutes: 90 });
  expect((await correct()).code).toBe('wrong_status');

  await server.travelTo('2027-01-11T08:10Z');
  await plumber.patch(`${first.path}/status`, { status: 'in_progress' });
  expect(await newsFor(second)).toHaveLength(1);
  await server.travelTo('2027-01-11T08:40Z');
  expect((await correct()).body.told).toMatchObject([
    { id: second.id, delayMinutes: 4 },
    { id: third.id, delayMinutes: 10 },
  ]);
  expect((await newsFor(second))[0]).toContain('Expect them at 10:34');
  expect(await newsFor(first)).toHaveLength(1);
  expect((await correct()).body.told).toEqual([]);
});
