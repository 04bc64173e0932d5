import { MINUTE } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import { afterNoon, MONDAY_TEN, newBooking, newCustomer, newTradesperson, visitAt } from '../support/people';
import { newQuotedJob } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const mondayAt = (hour: number) => new Date(Date.parse(MONDAY_TEN) + (hour - 10) * 60 * MINUTE);

/** Requests for each hour of Monday from 09:00. */
async function requests(count: number) {
  const [customer, plumber] = [await newCustomer(server), await newTradesperson(server)];
  const ids: string[] = [];
  for (let index = 0; index < count; index++) {
    ids.push((await newBooking(customer, plumber, { slotStart: mondayAt(9 + index) })).id);
  }
  const move = (who, index, status) => who.patch(`/bookings/${ids[index]}/status`, { status });
  const figures = async () => (await customer.get(`/tradespeople/${plumber.id}`)).reliability;
  return { customer, plumber, ids, move, figures };
}

test('a job counts once its time has passed, and a customer’s cancellation never does', async () => {
  const { customer, plumber, move, figures } = await requests(8);
  await move(plumber, 0, 'declined');
  for (let index = 1; index < 8; index++) await move(plumber, index, 'confirmed');
  await move(customer, 1, 'cancelled');
  await move(plumber, 2, 'cancelled');
  await move(plumber, 7, 'cancelled');
  expect((await figures()).jobsKept).toBeNull();

  server.clock.stopAt(mondayAt(15.99));
  await move(plumber, 3, 'in_progress');
  await move(plumber, 3, 'completed');
  expect((await figures()).jobsKept).toBeNull();
  server.clock.stopAt(mondayAt(16));
  expect((await figures()).jobsKept).toEqual({ share: 4 / 5, sampleSize: 5 });
  server.clock.stopAt(mondayAt(17));
  expect((await figures()).jobsKept).toEqual({ share: 4 / 6, sampleSize: 6 });
});

test('a no-show counts against the tradesperson only if it was theirs and went undisputed', async () => {
  const { customer, plumber, ids, move, figures } = await requests(7);
  for (const index of ids.keys()) await move(plumber, index, 'confirmed');
  server.clock.stopAt(mondayAt(17));
  await customer.post(`/bookings/${ids[0]}/no-show`);
  await plumber.post(`/bookings/${ids[1]}/no-show`);
  await customer.post(`/bookings/${ids[2]}/no-show`);
  await plumber.post(`/bookings/${ids[2]}/no-show/dispute`);
  expect((await figures()).jobsKept).toBeNull();

  await server.travelTo(mondayAt(17 + 48));
  expect((await figures()).jobsKept).toEqual({ share: 4 / 5, sampleSize: 5 });
});

test('all that one block cancels counts as one cancellation', async () => {
  const { customer, plumber, ids, move, figures } = await requests(8);
  for (const index of ids.keys()) await move(plumber, index, 'confirmed');
  server.clock.stopAt(mondayAt(12));
  await plumber.put(`/me/blocks/${customer.id}`);
  server.clock.stopAt(mondayAt(17));
  expect((await figures()).jobsKept).toEqual({ share: 4 / 5, sampleSize: 5 });
});

test('neither a job completed before its slot nor a disputed one counts as kept', async () => {
  const { customer, plumber, ids, move, figures } = await requests(7);
  for (const index of ids.keys()) await move(plumber, index, 'confirmed');
  await move(plumber, 0, 'in_progress');
  await move(plumber, 0, 'completed');
  server.clock.stopAt(mondayAt(17));
  await move(plumber, 1, 'in_progress');
  await customer.post(`/bookings/${ids[1]}/no-show`);
  await plumber.post(`/bookings/${ids[1]}/no-show/dispute`);
  expect((await figures()).jobsKept).toEqual({ share: 1, sampleSize: 5 });
});

test('the time to answer is the median wait, in which an ignored request counts and a withdrawn one does not', async () => {
  const { customer, plumber, move, figures } = await requests(8);
  await move(customer, 5, 'cancelled');
  for (const [index, wait] of [2, 5, 12, 40, 900].entries()) {
    expect((await figures()).timeToAnswer).toBeNull();
    server.clock.stopAt(afterNoon(wait * MINUTE));
    await move(plumber, index, index % 2 ? 'declined' : 'confirmed');
  }
  expect((await figures()).timeToAnswer).toEqual({ medianMinutes: 12, sampleSize: 5 });

  await server.travelTo(mondayAt(17));
  expect((await figures()).timeToAnswer).toEqual({ medianMinutes: 40, sampleSize: 7 });
});

test('a job of several days counts once, and is broken by a no-show but not by a dropped day', async () => {
  const { customer, plumber, figures } = await requests(0);
  const secondDays = [];
  for (const hour of [10, 11, 12, 13, 14]) {
    const days = [11, 12].map((day) => visitAt(`2027-01-${day}T${hour}:00Z`));
    secondDays.push((await newQuotedJob(customer, plumber, days)).bookings[1]!.id);
  }
  await plumber.patch(`/bookings/${secondDays[0]}/status`, { status: 'cancelled' });
  server.clock.stopAt(new Date('2027-01-12T18:00Z'));
  await customer.post(`/bookings/${secondDays[1]}/no-show`);
  server.clock.stopAt(new Date('2027-01-15T09:00Z'));
  expect((await figures()).jobsKept).toEqual({ share: 4 / 5, sampleSize: 5 });
});
