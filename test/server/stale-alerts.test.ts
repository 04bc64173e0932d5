import { DAY, HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { beforeEach, expect, test } from 'vitest';
import { inboxOf, MONDAY_TEN, newBooking, newOperator, newParties } from '../support/people';
import { passQueueTime, queueRunsDry } from '../support/queue';
import { openStream } from '../support/stream';
import { useServer } from './use-server';

const server = useServer();
const START = Date.parse(MONDAY_TEN);

let customer, plumber, path;
beforeEach(async () => {
  [customer, plumber] = await newParties(server);
  // A silent stream holds each alert back, as an outage would.
  await Promise.all([openStream(server, customer), openStream(server, plumber)]);
  path = `/bookings/${(await newBooking(customer, plumber)).id}`;
});

const confirm = () => plumber.patch(`${path}/status`, { status: 'confirmed' });

/** Lets the alerts that were held back go, and gives their subjects. */
async function mailedAt(instant = server.clock.now().getTime()) {
  server.clock.stopAt(new Date(instant));
  await passQueueTime(server, MINUTE);
  await queueRunsDry(server);
  const subjects = (person) =>
    server.mailbox.items
      .filter(({ to, unsubscribeUrl }) => to === person.email && unsubscribeUrl)
      .map(({ subject }) => subject)
      .sort();
  return { customer: subjects(customer), plumber: subjects(plumber) };
}

async function setOffLate() {
  await confirm();
  await server.travelTo(START - 10 * MINUTE);
  await plumber.put(`${path}/delay`, { minutes: 10 });
  await plumber.put(`${path}/delay`, { minutes: 30 });
  await plumber.post(`${path}/on-my-way`);
}

test('what is still true goes out, with only the latest delay', async () => {
  await setOffLate();
  expect(await mailedAt()).toEqual({
    customer: [
      'The tradesperson confirmed your booking',
      'The tradesperson is due today at 10:00',
      'The tradesperson is on the way',
      'The tradesperson is running late',
    ],
    plumber: [],
  });
  expect(
    server.mailbox.items.findLast(({ subject }) => subject === 'The tradesperson is running late')!.text,
  ).toContain('10:30');
});

test('after three days off, a message is still mailed, but nothing about the past visit', async () => {
  await setOffLate();
  await plumber.post(`${path}/messages`, { text: 'I left my wrench under the sink.' });
  expect(await mailedAt(START + 3 * DAY)).toEqual({
    customer: ['The tradesperson sent you a message'],
    plumber: [],
  });
});

test('a request is not mailed after its start', async () => {
  expect(await mailedAt(START)).toEqual({ customer: [], plumber: [] });
});

test('a cancellation supersedes the alerts of both parties, and leaves their inboxes whole', async () => {
  await setOffLate();
  await plumber.post(`${path}/proposals`, { price: 90 });
  await customer.patch(`${path}/status`, { status: 'cancelled', reason: 'It has stopped dripping.' });
  expect(await mailedAt()).toEqual({ customer: [], plumber: ['The customer cancelled the booking'] });
  expect(await inboxOf(customer)).toHaveLength(6);
});

test('an answer supersedes a request and its reminder, and no other booking’s', async () => {
  await newBooking(customer, plumber, { slotStart: new Date(START + DAY) });
  await server.travelTo(START - DAY - HOUR);
  await confirm();
  expect(await mailedAt()).toEqual({
    customer: ['The tradesperson confirmed your booking'],
    plumber: ['The customer is waiting for your answer', 'The customer sent you a request'],
  });
});

test('a move supersedes all that gave the old time', async () => {
  await setOffLate();
  const { id } = await customer.post(`${path}/proposals`, { slotStart: new Date(START + DAY) });
  await plumber.patch(`${path}/proposals/${id}`, { status: 'accepted' });
  expect(await mailedAt()).toEqual({ customer: ['The tradesperson accepted the new time'], plumber: [] });
});

test('a proposed time that is withdrawn is not mailed, and silences no price', async () => {
  await plumber.post(`${path}/proposals`, { price: 90 });
  const { id } = await plumber.post(`${path}/proposals`, { slotStart: new Date(START + DAY) });
  await plumber.patch(`${path}/proposals/${id}`, { status: 'withdrawn' });
  expect((await mailedAt()).customer).toEqual([
    'The tradesperson proposed a new price',
    'The tradesperson withdrew the new time',
  ]);
});

test('a withdrawn no-show report is not mailed', async () => {
  await confirm();
  await server.travelTo(START + 2 * HOUR);
  await customer.post(`${path}/no-show`);
  await customer.delete(`${path}/no-show`);
  expect(await mailedAt()).toEqual({ customer: [], plumber: ['The customer withdrew their report'] });
});

test('a suspension that has been lifted is not mailed', async () => {
  const operator = await newOperator(server);
  await operator.put(`/operator/accounts/${customer.id}/suspension`, { reason: 'Spam' });
  await operator.post(`/operator/accounts/${customer.id}/restoration`, { reason: 'A mistake' });
  expect((await mailedAt()).customer.filter((subject) => subject.includes('account'))).toEqual([
    'Your account is restored',
  ]);
});
