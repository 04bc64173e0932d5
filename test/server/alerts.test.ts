import { HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { notify } from '@tradesman/server/modules/notifications/notify';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startExpoPushService } from '../support/expo-push-service';
import {
  inboxOf,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newParties,
  THURSDAY_NOON,
  type Person,
  type Tradesperson,
} from '../support/people';
import { failedTasks, passQueueTime, queueRunsDry } from '../support/queue';
import { signInAgain } from '../support/sign-in';
import { mailerFor, startSmtpInbox } from '../support/smtp-inbox';
import { openStream } from '../support/stream';
import { useOwnServer } from './use-server';

const refusedAddresses = new Map<string, [number, string]>();
const smtp = await startSmtpInbox({
  hideSTARTTLS: true,
  onRcptTo({ address }: any, _session: unknown, done: any) {
    const [responseCode, text] = refusedAddresses.get(address) ?? [];
    done(responseCode && Object.assign(new Error(text), { responseCode }));
  },
});
const expo = await startExpoPushService();
afterAll(() => Promise.all([smtp.stop(), expo.stop()]));
const server = useOwnServer({ push: expo.push, mailer: mailerFor(smtp.url) });

let customer: Person;
let plumber: Tradesperson;
beforeEach(async () => {
  [customer, plumber] = await newParties(server);
});

const mailTo = ({ email }: Person) =>
  smtp.items.filter(({ to, subject }) => to === email && subject !== 'Confirm your e-mail address');

async function minutesPass(minutes: number) {
  // A task that is under way would not be brought forward.
  await queueRunsDry(server);
  server.clock.stopAt(new Date(server.clock.now().getTime() + minutes * MINUTE));
  await passQueueTime(server, minutes * MINUTE);
  await server.travelTo(server.clock.now());
  await queueRunsDry(server);
}

function notifyAll(people: Person[], body = 'News.') {
  const notice = { bookingId: null, kind: 'account', title: 'News', body, plainBody: 'News.' } as const;
  const notices = people.map(({ id }) => ({ ...notice, userId: id }));
  return server.db.transaction().execute((trx) => notify(trx, notices, new Date(THURSDAY_NOON)));
}

test('a reminder is mailed with its date, unless it was held up until after the start', async () => {
  await newBooking(customer, plumber, { status: 'confirmed' });
  await queueRunsDry(server);
  await server.travelTo(Date.parse(MONDAY_TEN) - 24 * HOUR);
  await queueRunsDry(server);
  expect(mailTo(customer)[1]!.text).toMatch(
    /^Make sure someone is there on Monday 11 January at 10:00 for the job\./,
  );

  await openStream(server, customer);
  await minutesPass(22 * 60);
  await minutesPass(2 * 60);
  expect((await inboxOf(customer))[0].kind).toBe('reminder_2h');
  expect(mailTo(customer)).toHaveLength(2);
});

test('without a phone, mail says only what happened and when, and its unsubscribe works', async () => {
  const booking = await newBooking(customer, plumber);
  await queueRunsDry(server);
  const [{ subject, text, headers }] = mailTo(plumber) as [any];
  const unsubscribeUrl = headers['list-unsubscribe'].slice(1, -1);
  expect(subject).toBe('The customer sent you a request');
  expect(text.trim().split(/\n+/)).toEqual([
    'Confirm or decline the job on Monday 11 January at 10:00.',
    'Open the booking:',
    `${server.url}/app/booking/${booking.id}`,
    expect.stringContaining('confirm this address'),
    'Unsubscribe from alerts:',
    unsubscribeUrl,
    expect.stringContaining('This is not me'),
    expect.stringContaining(`${server.url}/not-me/`),
  ]);

  expect(await (await fetch(unsubscribeUrl)).text()).toContain('<form method="post">');
  expect((await plumber.get('/me')).notificationsOn).toBe(true);
  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  for (const body of [multipart, new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })]) {
    await plumber.patch('/me', { notificationsOn: true });
    expect((await fetch(unsubscribeUrl, { method: 'POST', body })).status).toBe(200);
    expect((await plumber.get('/me')).notificationsOn).toBe(false);
  }
  expect((await server.anonymous.send('POST', `/unsubscribe/${customer.id}`)).status).toBe(404);

  await customer.patch(`/bookings/${booking.id}/status`, { status: 'cancelled' });
  await queueRunsDry(server);
  expect(mailTo(plumber)).toHaveLength(1);
  expect(await inboxOf(plumber)).toHaveLength(2);
});

test('each registered phone gets one push and no mail, and its receipt is read after 15 minutes', async () => {
  const phones = [await expo.phoneOf(plumber), await expo.phoneOf(await signInAgain(server, plumber))];
  const booking = await newBooking(customer, plumber);
  await queueRunsDry(server);
  const timesAsked = () =>
    expo.receiptsAskedFor.filter((id) => id === phones[0]!.received[0].ticketId).length;
  for (const [minutes, asked] of [
    [14, 0],
    [1, 1],
    [60, 1],
  ] as const) {
    await minutesPass(minutes);
    expect(timesAsked()).toBe(asked);
  }
  for (const { received } of phones) {
    expect(received).toMatchObject([
      { title: 'Camille Durand sent you a request', channelId: 'bookings', data: { bookingId: booking.id } },
    ]);
  }
  expect(mailTo(plumber)).toEqual([]);
});

test('a device that alerted from its stream gets no push, and does not silence another', async () => {
  const inHand = await expo.phoneOf(plumber);
  const inTheVan = await expo.phoneOf(await signInAgain(server, plumber));
  const streams = [await openStream(server, plumber), await openStream(server, customer)];
  await notifyAll([plumber, customer]);
  for (const [index, person] of [plumber, customer].entries()) {
    await expect.poll(() => streams[index]!.messages).toHaveLength(1);
    await person.post(`/notifications/${streams[index]!.messages[0].data.notificationId}/alerted`);
  }
  await minutesPass(2);
  expect([inHand.received.length, inTheVan.received.length, mailTo(customer).length]).toEqual([0, 1, 0]);
});

test('a stream that stays silent holds an alert back for a minute, and a closed one not at all', async () => {
  const stream = await openStream(server, customer);
  await notifyAll([customer]);
  await queueRunsDry(server);
  expect(mailTo(customer)).toEqual([]);
  await minutesPass(1);
  await expect.poll(() => mailTo(customer)).toHaveLength(1);

  stream.close();
  const channels = sql`select from channels join sessions s on s.id = session_id where user_id = ${customer.id}`;
  await expect.poll(async () => (await channels.execute(server.db)).rows).toEqual([]);
  await notifyAll([customer]);
  await expect.poll(() => mailTo(customer)).toHaveLength(2);
});

test('a message that is read in time is not mailed', async () => {
  const { id } = await newBooking(customer, plumber);
  await openStream(server, customer);
  const message = await plumber.post(`/bookings/${id}/messages`, { text: 'Which floor?' });
  await customer.post(`/bookings/${id}/messages/read`, { upTo: message.id });
  await minutesPass(1);
  expect(mailTo(customer)).toEqual([]);
});

test.each([
  [{ ticketError: 'DeviceNotRegistered' }, { mails: 2, pushes: 0 }],
  [{ receiptError: 'DeviceNotRegistered' }, { mails: 2, pushes: 0 }],
  [{ receiptError: 'InvalidCredentials' }, { mails: 1, pushes: 1 }],
  [{ receiptError: 'MessageRateExceeded' }, { mails: 0, pushes: 2 }],
])('after %o, that alert and the next arrive as %o', async (fault, expected) => {
  const phone = await expo.phoneOf(customer, fault);
  await notifyAll([customer]);
  await minutesPass(15);

  phone.ticketError = phone.receiptError = undefined;
  await notifyAll([customer]);
  await minutesPass(5);
  expect({ mails: mailTo(customer).length, pushes: phone.received.length }).toEqual(expected);
});

test('mail takes over when Expo refuses our access token', async ({ onTestFinished }) => {
  await expo.phoneOf(customer);
  const { accessToken } = expo;
  onTestFinished(() => void (expo.accessToken = accessToken));
  expo.accessToken = 'replaced';
  await notifyAll([customer]);
  await queueRunsDry(server);
  expect(mailTo(customer)).toHaveLength(1);
});

test('a phone’s token ends at sign-out, and moves to whoever signs in on it next', async () => {
  const phone = await expo.phoneOf(customer);
  await plumber.put('/me/push-token', { token: phone.token });
  await notifyAll([customer]);
  await plumber.post('/auth/signout');
  await notifyAll([plumber]);
  await queueRunsDry(server);
  expect([phone.received.length, mailTo(customer).length, mailTo(plumber).length]).toEqual([0, 1, 1]);
  expect((await customer.send('PUT', '/me/push-token', { token: 'not a token' })).code).toBe('invalid');
});

test('many long alerts at once stay within Expo’s limits', async () => {
  const phone = await expo.phoneOf(customer);
  await notifyAll(Array(130).fill(customer), '🔧\u0001'.repeat(2000));
  await queueRunsDry(server);
  expect(new Set(phone.received.map(({ data }) => data.alertKey)).size).toBe(130);
  expect(phone.received).toHaveLength(130);
});

test('another app’s token or a dead address costs nobody else their alert', async () => {
  const [gone, reachable] = await Promise.all([newCustomer(server), newCustomer(server)]);
  refusedAddresses.set(gone.email, [550, '5.1.1 User unknown']);
  await expo.phoneOf(customer, { project: 'theirs' });
  const phone = await expo.phoneOf(plumber);
  await notifyAll([gone, customer, plumber, reachable]);
  await queueRunsDry(server);
  expect([phone.received.length, mailTo(reachable).length]).toEqual([1, 1]);
});

test('with the mail and push servers down and then back, bookings go on and every alert arrives once', async () => {
  const phone = await expo.phoneOf(plumber);
  await smtp.stop();
  expo.down = true;
  for (const [hours, status] of ['requested', 'requested', 'confirmed', 'confirmed'].entries()) {
    const slotStart = new Date(Date.parse(MONDAY_TEN) + hours * HOUR);
    expect((await newBooking(customer, plumber, { status, slotStart })).status).toBe(status);
  }
  await queueRunsDry(server);
  expect((await failedTasks(server)).length).toBeGreaterThanOrEqual(4);

  await smtp.start();
  expo.down = false;
  await minutesPass(5);
  expect(phone.received.map(({ title }) => title)).toEqual([
    'Camille Durand sent you a request',
    'Camille Durand sent you a request',
  ]);
  expect(mailTo(customer).map(({ subject }) => subject)).toEqual([
    'The tradesperson confirmed your booking',
    'The tradesperson confirmed your booking',
  ]);
});

test('an alert outlasts a mail server that will not relay for us', async () => {
  refusedAddresses.set(customer.email, [554, '5.7.1 Relay access denied']);
  await notifyAll([customer]);
  await queueRunsDry(server);
  expect(mailTo(customer)).toEqual([]);

  refusedAddresses.delete(customer.email);
  await minutesPass(5);
  expect(mailTo(customer)).toHaveLength(1);
});

test.each([
  [{}, 0],
  [{ receiptError: 'DeviceNotRegistered' }, 1],
])('with one phone gone and another that has %o, an alert is mailed %d times', async (traits, mails) => {
  await expo.phoneOf(customer, { ticketError: 'DeviceNotRegistered' });
  await expo.phoneOf(await signInAgain(server, customer), traits);
  await notifyAll([customer]);
  await queueRunsDry(server);
  expect(mailTo(customer)).toEqual([]);
  await minutesPass(15);
  expect(mailTo(customer)).toHaveLength(mails);
});

test('a receipt that is not ready is asked for again', async () => {
  await expo.phoneOf(customer, { receiptError: 'DeviceNotRegistered' });
  await notifyAll([customer]);
  for (const ready of [false, true]) {
    await queueRunsDry(server);
    expect(mailTo(customer)).toEqual([]);
    expo.receiptsReady = ready;
    await minutesPass(15);
  }
  await expect.poll(() => mailTo(customer)).toHaveLength(1);
});

test('a push expires when it stops being true: “tomorrow” at midnight, and “today” at the start', async () => {
  const phone = await expo.phoneOf(customer);
  await newBooking(customer, plumber, { status: 'confirmed' });
  await queueRunsDry(server);
  for (const hoursBefore of [24, 2]) {
    await server.travelTo(Date.parse(MONDAY_TEN) - hoursBefore * HOUR);
    await queueRunsDry(server);
  }
  expect(phone.received.map(({ data, ttl }) => [data.kind, ttl / 3600])).toEqual([
    ['status_change', 95],
    ['reminder_24h', 14],
    ['reminder_2h', 2],
  ]);
});
