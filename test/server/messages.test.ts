import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { beforeEach, expect, test } from 'vitest';
import {
  afterNoon,
  inboxOf,
  newBooking,
  newCustomer,
  newParties,
  THURSDAY_NOON,
  type Person,
  type Tradesperson,
} from '../support/people';
import { accept, enquiryTo, newQuotedJob, quoteOf } from '../support/quotes';
import { openStream } from '../support/stream';
import { useServer } from './use-server';

const server = useServer();

let customer: Person;
let plumber: Tradesperson;
let booking: string;
let messages: string;
beforeEach(async () => {
  [customer, plumber] = await newParties(server);
  booking = `/bookings/${(await newBooking(customer, plumber)).id}`;
  messages = `${booking}/messages`;
});

const textsOf = ({ items }) => items.map(({ text }) => text);

async function expectClosedTo(person: Person) {
  expect((await person.send('POST', messages, { text: 'Hello?' })).code).toBe('wrong_status');
  expect((await person.get(messages)).canSend).toBe(false);
}

test('the parties write to each other, and read it back unchanged, newest first', async () => {
  expect(await plumber.get(messages)).toEqual({ items: [], nextCursor: null, canSend: true });
  const typed = ' 3ᵉ étage 🔧 <b>100%</b>\n"rear door" \\';
  await plumber.post(messages, { text: 'Which floor?' });
  const reply = await customer.send('POST', messages, { text: typed });
  await plumber.post(messages, { text: 'Thanks' });

  expect(reply).toMatchObject({
    status: 201,
    body: { senderId: customer.id, text: typed, createdAt: THURSDAY_NOON },
  });
  const page = await customer.get(`${messages}?limit=2`);
  expect(textsOf(page)).toEqual(['Thanks', typed]);
  expect(textsOf(await plumber.get(`${messages}?cursor=${page.nextCursor}`))).toEqual(['Which floor?']);
});

test('a stranger finds nothing, and empty or overlong text is refused', async () => {
  const stranger = await newCustomer(server);
  const { id } = await customer.post(messages, { text: 'Hello' });
  expect((await stranger.send('GET', messages)).status).toBe(404);
  expect((await stranger.send('POST', messages, { text: 'Hello' })).status).toBe(404);
  expect((await stranger.send('POST', `${messages}/read`, { upTo: id })).status).toBe(404);
  for (const text of ['', ' \n ', 'a'.repeat(2001), 'a\0b']) {
    expect((await customer.send('POST', messages, { text })).body.error.fields).toHaveProperty('text');
  }
});

test('a message sent again after a lost reply is kept once', async () => {
  const message = { id: randomUUID(), text: 'Hello' };
  const [first, again] = await Promise.all([
    customer.post(messages, message),
    customer.post(messages, message),
  ]);
  expect(again).toEqual(first);
  expect((await plumber.send('POST', messages, message)).code).toBe('invalid');
  expect(textsOf(await plumber.get(messages))).toEqual(['Hello']);
});

test('each message is live and counted, and a run of unread ones alerts once', async () => {
  const stream = await openStream(server, customer);
  const write = () => plumber.post(messages, { text: 'Is it 12 Rue Exemple?' });
  const unread = async () => [
    (await customer.get(booking)).unreadMessages,
    (await customer.get('/notifications/unread')).count,
  ];

  const [first, second] = [await write(), await write()];
  expect(await unread()).toEqual([2, 1]);
  await plumber.post(`${messages}/read`, { upTo: second.id });
  await customer.post(`${messages}/read`, { upTo: first.id });
  expect(await unread()).toEqual([1, 1]);
  await customer.post(`${messages}/read`, { upTo: second.id });
  expect(await unread()).toEqual([0, 0]);

  await write();
  server.clock.stopAt(afterNoon(10 * MINUTE));
  await write();
  await expect
    .poll(() => stream.messages.map(({ data }) => data.alertKey !== null))
    .toEqual([true, false, true, true]);
  expect(JSON.stringify(stream.messages)).not.toContain('Exemple');
});

test('a block stops both parties from writing, and keeps what was written', async () => {
  await customer.post(messages, { text: 'Hello' });
  await server.db
    .insertInto('blocks')
    .values({ blockerId: plumber.id, blockedId: customer.id, createdAt: afterNoon(0) })
    .execute();
  await expectClosedTo(customer);
  await expectClosedTo(plumber);
  expect(textsOf(await plumber.get(messages))).toEqual(['Hello']);
});

test('messages stay open for 30 days after the booking closes', async () => {
  await plumber.patch(`${booking}/status`, { status: 'declined' });
  server.clock.stopAt(afterNoon(30 * DAY - 1));
  expect((await customer.send('POST', messages, { text: 'Another day?' })).status).toBe(201);
  server.clock.stopAt(afterNoon(30 * DAY));
  await expectClosedTo(customer);
});

test('a deletion stops messages at once, and the purge takes them and the name in notifications', async () => {
  await customer.post(messages, { text: 'Hello' });
  await plumber.post(messages, { text: 'Hello Camille' });
  await customer.delete('/me');
  await expectClosedTo(plumber);

  await server.travelTo(afterNoon(30 * DAY));
  await expect.poll(async () => textsOf(await plumber.get(messages))).toEqual([]);
  const inbox = JSON.stringify(await plumber.get('/notifications'));
  expect(inbox).toContain('The customer sent you a message');
  expect(inbox).not.toContain('Camille');
});

async function newEnquiry() {
  const { jobs } = await customer.post('/enquiries', enquiryTo([plumber]));
  return `/jobs/${jobs[0]!.id}` as const;
}

test('an enquiry has a conversation, in which the tradesperson’s first message is their answer', async () => {
  const job = await newEnquiry();
  await customer.post(`${job}/messages`, { text: 'It is two metres high.' });
  expect(await plumber.get(job)).toMatchObject({ unreadMessages: 1, enquiry: { answered: false } });

  const question = await plumber.post(`${job}/messages`, { text: 'Brick or stone?' });
  const { id, ...seen } = await customer.get(job);
  expect(seen).toMatchObject({ unreadMessages: 1, enquiry: { status: 'open', answered: true } });
  expect(await inboxOf(customer)).toMatchObject([
    { jobId: id, bookingId: null, title: 'Marais Plumbing sent you a message' },
  ]);
  expect(await customer.post(`${job}/messages/read`, { upTo: question.id })).toEqual({ unreadMessages: 0 });
  expect(await inboxOf(customer)).toMatchObject([{ read: true }]);

  await server.travelTo(afterNoon(DAY));
  expect((await inboxOf(plumber)).map(({ title }) => title)).not.toContain(
    'Camille Durand is waiting for your quote',
  );
});

test('every visit of a job leads to its one conversation, and a notification names the next', async () => {
  const { id, bookings } = await newQuotedJob(customer, plumber);
  const [first, second, third] = bookings.map((visit) => visit.id);
  await plumber.patch(`/bookings/${first}/status`, { status: 'cancelled', reason: 'Rain' });
  await plumber.post(`/jobs/${id}/messages`, { text: 'One' });
  const last = await plumber.post(`/bookings/${third}/messages`, { text: 'Two' });
  const told = async () => (await inboxOf(customer)).filter(({ kind }) => kind === 'message');

  expect(textsOf(await customer.get(`/bookings/${first}/messages`))).toEqual(['Two', 'One']);
  expect(await customer.get(`/jobs/${id}`)).toMatchObject({
    unreadMessages: 2,
    bookings: bookings.map(() => ({ unreadMessages: 2 })),
  });
  expect((await customer.send('POST', `/bookings/${first}/messages/read`, { upTo: last.id })).status).toBe(
    204,
  );
  await plumber.post(`/bookings/${third}/messages`, { text: 'Three' });
  expect(await told()).toMatchObject([
    { jobId: id, bookingId: third, read: false },
    { jobId: id, bookingId: second, read: true },
  ]);
});

test('a conversation closes 30 days after the last thing in its job, whatever that is', async () => {
  const jobs = [await newEnquiry(), await newEnquiry(), await newEnquiry(), await newEnquiry()] as const;
  const [declined, , quoted, withoutDates] = jobs;
  await plumber.patch(`${declined}/status`, { status: 'declined' });
  await plumber.post(`${quoted}/quotes`, quoteOf(90));
  await accept(customer, await plumber.post(`${withoutDates}/quotes`, quoteOf(90)));
  async function openAfter(days: number) {
    await server.travelTo(afterNoon(days * DAY));
    return Promise.all(jobs.map(async (job) => (await customer.get(`${job}/messages`)).canSend));
  }

  expect(await openAfter(29)).toEqual([true, true, true, true]);
  expect(await openAfter(30)).toEqual([false, true, true, true]);
  expect(await openAfter(14 + 30)).toEqual([false, false, true, true]);
  expect(await openAfter(31 + 30)).toEqual([false, false, false, true]);
});

test('an account holds 50 MB of its own messages, whatever it is sent', async () => {
  const first = await customer.post(messages, { id: randomUUID(), text: 'Hello' });
  await server.db
    .updateTable('messages')
    .set({ bytes: 50 * 2 ** 20 - 1000 })
    .where('id', '=', first.id)
    .execute();

  expect((await customer.send('POST', messages, { text: 'é'.repeat(500) })).body.error).toEqual({
    code: 'too_large',
    message: 'Your account has reached its limit of 50 MB of messages.',
  });
  await plumber.post(messages, { text: 'a'.repeat(2000) });
  await customer.post(messages, { text: 'e'.repeat(500) });
  expect((await plumber.get(messages)).items).toHaveLength(3);
});
