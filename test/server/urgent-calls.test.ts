import { notify } from '@tradesman/server/modules/notifications/notify';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startExpoPushService } from '../support/expo-push-service';
import {
  callForHelp,
  goOnCall,
  minutesAfterNoon,
  newOnCall,
  offerToCome,
  ON_CALL_PHONE,
  RATES,
} from '../support/on-call';
import {
  inboxOf,
  newCustomer,
  newOwnJob,
  PARIS,
  visitAt,
  type Person,
  type Tradesperson,
} from '../support/people';
import { accept, enquiryTo, quoteOf } from '../support/quotes';
import { openStream } from '../support/stream';
import { useOwnServer } from './use-server';

const expo = await startExpoPushService();
afterAll(() => expo.stop());
const server = useOwnServer({ push: expo.push });

let customer: Person;
let pro: Tradesperson;
beforeEach(async () => {
  [customer, pro] = await Promise.all([newCustomer(server), newOnCall(server)]);
});

const atMinute = (minutes: number) => server.clock.stopAt(new Date(minutesAfterNoon(minutes)));
const call = async (changes = {}) => (await callForHelp(customer, [pro], changes)).jobs[0]!;
const subjectsOf = ({ email }: Person) =>
  server.mailbox.items.filter(({ to }) => to === email).map(({ subject }) => subject);

test('one word is enough for an urgent call, but not for an ordinary enquiry', async () => {
  expect((await call({ description: 'Flood' })).description).toBe('Flood');
  for (const changes of [{ description: 'Flood' }, { description: ' ', urgent: true }]) {
    const { body } = await customer.send('POST', '/enquiries', enquiryTo([pro], changes));
    expect(Object.keys(body.error.fields)).toEqual(['description']);
  }
});

test('the fee and the rate that the customer saw stay on the quote and the booked job', async () => {
  const other = await newOnCall(server, {}, { calloutFee: 45 });
  const { id, jobs } = await callForHelp(customer, [pro, other]);
  expect(jobs.map(({ urgentRates, onCall }) => [urgentRates!.calloutFee, onCall!.phone])).toEqual([
    [60, ON_CALL_PHONE],
    [45, ON_CALL_PHONE],
  ]);
  expect(await pro.get(`/jobs/${jobs[0]!.id}`)).toMatchObject({
    addressLine: null,
    customer: { phone: null },
  });

  await goOnCall(pro, { calloutFee: 200, hourlyRate: 150 });
  const offer = await offerToCome(pro, jobs[0]!, minutesAfterNoon(30));
  await pro.delete('/me/on-call');
  expect(offer).toMatchObject({ urgentRates: RATES, expiresAt: minutesAfterNoon(15) });
  await accept(customer, offer);

  expect(await pro.get(`/jobs/${jobs[0]!.id}`)).toMatchObject({
    urgentRates: RATES,
    agreedPrice: 60,
    addressLine: '12 Rue Exemple, 75004 Paris',
    bookings: [{ status: 'confirmed', slotStart: minutesAfterNoon(30), urgentRates: RATES }],
  });
  expect((await customer.get(`/enquiries/${id}`)).jobs.map(({ enquiry }) => enquiry!.status)).toEqual([
    'agreed',
    'closed',
  ]);
});

test('whoever has just stopped is passed over, and with nobody left nothing is sent', async () => {
  const [stopped, ranOut, blocker] = [
    await newOnCall(server),
    await newOnCall(server, {}, { until: minutesAfterNoon(1) }),
    await newOnCall(server),
  ];
  await stopped.delete('/me/on-call');
  await blocker.put(`/me/blocks/${customer.id}`);
  atMinute(1);

  const refused = await customer.send(
    'POST',
    '/enquiries',
    enquiryTo([stopped, ranOut, blocker], { urgent: true }),
  );
  expect(refused.body.error).toEqual({ code: 'not_found', message: expect.stringContaining('urgent calls') });
  expect((await customer.get('/jobs')).items).toEqual([]);

  const { jobs } = await callForHelp(customer, [stopped, pro, ranOut]);
  expect(jobs.map(({ tradespersonId }) => tradespersonId)).toEqual([pro.id]);
  expect(await inboxOf(stopped)).toEqual([]);
});

test('someone who stops after they were asked can still answer, but their number goes', async () => {
  const { id, jobs } = await callForHelp(customer, [pro]);
  await pro.delete('/me/on-call');
  expect((await offerToCome(pro, jobs[0]!, minutesAfterNoon(30))).status).toBe('open');
  expect(JSON.stringify(await customer.get(`/enquiries/${id}`))).not.toContain(ON_CALL_PHONE);
});

test('an offer stands for 15 minutes, even once its time has come', async () => {
  const job = await call();
  const first = await offerToCome(pro, job, minutesAfterNoon(30));
  atMinute(15);
  expect((await accept(customer, first)).code).toBe('wrong_status');

  await expect(offerToCome(pro, job, minutesAfterNoon(-5))).rejects.toThrow(/slot_not_offered/);
  atMinute(15.9);
  const second = await offerToCome(pro, job, minutesAfterNoon(15.9));
  atMinute(30.8);
  expect((await accept(customer, second)).body.bookings).toMatchObject([{ slotStart: minutesAfterNoon(15) }]);
});

test('the call ends after an hour, and a last offer prolongs it for itself alone', async () => {
  const [unanswered, accepted, declined] = [await call(), await call(), await call()];
  atMinute(55);
  const offers = [
    await offerToCome(pro, accepted, minutesAfterNoon(80)),
    await offerToCome(pro, declined, minutesAfterNoon(200)),
  ];
  atMinute(60);
  for (const job of [unanswered, accepted])
    await expect(offerToCome(pro, job, minutesAfterNoon(90))).rejects.toThrow(/wrong_status/);

  expect((await accept(customer, offers[0]!)).status).toBe(200);
  await customer.patch(`/quotes/${offers[1]!.id}`, { status: 'declined' });
  for (const { id } of [unanswered, declined])
    expect((await customer.get(`/jobs/${id}`)).enquiry!.status).toBe('lapsed');
});

test('of two callers who were offered one time, the second is refused, and extra work is quoted as usual', async () => {
  const neighbour = await newCustomer(server);
  const [job, { jobs }] = [await call(), await callForHelp(neighbour, [pro])];
  const offers = [
    await offerToCome(pro, job, minutesAfterNoon(30)),
    await offerToCome(pro, jobs[0]!, minutesAfterNoon(30)),
  ];
  await accept(customer, offers[0]!);
  expect((await accept(neighbour, offers[1]!)).code).toBe('slot_taken');
  expect(await pro.post(`/jobs/${job.id}/quotes`, quoteOf(90))).toMatchObject({
    agreedTotal: 150,
    validUntil: '2027-02-06',
  });
});

test('an open stream holds back neither the push nor the mail of a call, an offer or an acceptance', async () => {
  const phone = await expo.phoneOf(pro);
  const unreachable = await newOnCall(server);
  await expo.phoneOf(unreachable, { ticketError: 'DeviceNotRegistered' });
  for (const person of [customer, pro, unreachable]) await openStream(server, person);
  const pushes = () => phone.received.map(({ title, body }) => `${title}: ${body}`);

  const { jobs } = await callForHelp(customer, [pro, unreachable]);
  await expect.poll(pushes).toEqual(['Camille Durand needs urgent help: Say when you can be there.']);
  await expect.poll(() => subjectsOf(unreachable)).toContain('The customer needs urgent help');

  const offer = await offerToCome(pro, jobs[0]!, minutesAfterNoon(35));
  await expect.poll(() => subjectsOf(customer)).toContain('The tradesperson can be there by 12:35');
  expect((await inboxOf(customer))[0]!.body).toBe(
    'The call-out is €60.00, then €50.00 an hour. Accept to book them.',
  );

  await accept(customer, offer);
  await expect
    .poll(pushes)
    .toContain('Camille Durand expects you by 12:35: Your offer was accepted. Open the job for the address.');
});

test('an urgent alert goes ahead of those already queued, however they were batched', async () => {
  const news = {
    userId: pro.id,
    bookingId: null,
    kind: 'account',
    title: 'News',
    body: 'News.',
    plainBody: 'News.',
  } as const;
  const first = await server.db.transaction().execute(async (trx) => {
    for (const batch of [Array(30).fill(news), [news], [{ ...news, title: 'Urgent', urgent: true }]])
      await notify(trx, batch, server.clock.now());
    const { rows } = await sql`
      select title from graphile_worker._private_jobs task join notifications n on n.id::text = payload ->> 'notificationId'
      where user_id = ${pro.id} order by priority, task.id limit 1`.execute(trx);
    return rows;
  });
  expect(first).toEqual([{ title: 'Urgent' }]);
});

test('the times to offer allow for the journey, the current job and its overrun', async () => {
  // 5.6 km from the base: 17 minutes at 20 km/h.
  const job = await call({ lat: PARIS.lat + 0.05 });
  async function arrivals() {
    const { items, ...journey } = await pro.get(`/jobs/${job.id}/arrivals`);
    const times = items.map(
      ({ localStart, suggested, busy }) =>
        `${localStart.slice(11, 16)}${suggested ? '*' : ''}${busy ? ' busy' : ''}`,
    );
    return { times, ...journey };
  }
  await pro.post('/me/busy', visitAt(minutesAfterNoon(110), 5));
  expect(await arrivals()).toEqual({
    times: ['12:15', '12:25*', '12:40', '12:55 busy'],
    travelMinutes: 17,
    localFreeFrom: null,
  });

  const { bookings } = await newOwnJob(pro, {
    visits: [visitAt(minutesAfterNoon(-30))],
    ...PARIS,
    lat: PARIS.lat + 0.04,
  });
  expect(await arrivals()).toMatchObject({
    times: expect.arrayContaining(['12:35*']),
    travelMinutes: 4,
    localFreeFrom: '2027-01-07T12:30+01:00',
  });

  await pro.patch(`/bookings/${bookings[0]!.id}/status`, { status: 'in_progress' });
  atMinute(40);
  expect(await arrivals()).toMatchObject({ times: expect.arrayContaining(['12:50*']), travelMinutes: 4 });
});
