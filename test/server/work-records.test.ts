import { DAY } from '@tradesman/contract/rules/durations';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { mailedLink } from '../support/mail';
import {
  afterNoon,
  inboxOf,
  newBooking,
  newCustomer,
  newOperator,
  newOwnJob,
  newParties,
  newTradesperson,
  type Person,
  type Tradesperson,
} from '../support/people';
import { photoIdOf, uploadPhoto } from '../support/photos';
import { complete } from '../support/quotes';
import { startTestServer } from '../support/test-server';
import { useServer } from './use-server';

const server = useServer();
let customer: Person;
let pro: Tradesperson;
let done: Awaited<ReturnType<typeof newBooking>>;

const EMPTY = { note: null, photoUrls: [], dueAgain: null };
/** 10:00 in Paris, two weeks before 11 February. */
const REMINDER_TIME = '2027-01-28T09:00Z';

beforeEach(async () => {
  [customer, pro] = await newParties(server);
  done = await newBooking(customer, pro, { status: 'completed' });
});

const save = (record, jobId = done.jobId) => pro.send('PUT', `/jobs/${jobId}/work-record`, record);
const read = (person: Person) => person.get(`/jobs/${done.jobId}/work-record`);
const told = async (person: Person, kind: string) =>
  (await inboxOf(person)).filter((one) => one.kind === kind);
const dueFor = async (person: Person) => (await person.get('/me/due-again')).items;
const sees = async (person: Person, url: string) => (await person.send('GET', url)).status === 200;

async function ownJobDone(changes = {}) {
  const job = await newOwnJob(pro, changes);
  await complete(pro, job.bookings[0]);
  return job;
}

test('the customer sees the record and its corrections, and is told once', async () => {
  await save({});
  expect(await told(customer, 'work_record')).toEqual([]);
  await Promise.all([1, 2].map(() => save({ note: 'New trap.' })));
  await save({ note: ' New trap and washer. ', dueAgainMonths: 12 });
  expect(await read(customer)).toEqual({
    note: 'New trap and washer.',
    photoUrls: [],
    dueAgain: { months: 12, date: '2028-01-11', reminderOn: true, bookedAgain: false, bookable: true },
  });
  expect((await read(pro)).dueAgain).toMatchObject({ reminderOn: null, bookedAgain: null });
  expect(await told(customer, 'work_record')).toMatchObject([
    { title: 'Marais Plumbing noted what was done', bookingId: done.id },
  ]);
});

test('correcting the note keeps the day on which the job is due again', async () => {
  await save({ note: 'New tap.', dueAgainMonths: 12 });
  expect((await save({ note: 'New trap.', dueAgainMonths: 12 })).body).toMatchObject({
    note: 'New trap.',
    dueAgain: { months: 12, date: '2028-01-11' },
  });
});

test('a photo is for the two parties, and is deleted once no record holds it', async () => {
  const [url, stranger, operator] = await Promise.all([
    uploadPhoto(pro),
    newCustomer(server),
    newOperator(server),
  ]);
  const other = await ownJobDone();
  await save({ photoUrls: [url] });
  await save({ photoUrls: [url] }, other.id);
  const viewers = () => Promise.all([pro, customer, stranger, operator].map((person) => sees(person, url)));
  expect(await viewers()).toEqual([true, true, false, false]);
  await save({});
  expect(await viewers()).toEqual([true, false, false, false]);
  await save({}, other.id);
  expect(await findInDatabase(server.db, [photoIdOf(url)])).toEqual([]);
  expect((await save({ photoUrls: [await uploadPhoto(customer)] })).code).toBe('invalid');
});

test.each([
  [
    'undone',
    () => pro.post(`/bookings/${done.id}/undo`, {}),
    () => pro.patch(`/bookings/${done.id}/status`, { status: 'completed' }),
  ],
  [
    'contested',
    () => server.travelTo(done.slotEnd).then(() => customer.post(`/bookings/${done.id}/no-show`)),
    () => pro.post(`/bookings/${done.id}/no-show/dispute`),
  ],
])(
  'while Complete is %s, the record is kept from the customer and cannot change',
  async (_, reopen, restore) => {
    const url = await uploadPhoto(pro);
    await save({ note: 'New trap.', photoUrls: [url], dueAgainMonths: 1 });
    await reopen();
    expect([await read(customer), await sees(customer, url), await dueFor(customer)]).toEqual([
      EMPTY,
      false,
      [],
    ]);
    expect((await customer.get('/me/logbook?q=trap')).items).toEqual([]);
    expect(JSON.stringify(await customer.get('/me/export'))).not.toContain('New trap');
    expect((await save({ note: 'I was there.' })).code).toBe('wrong_status');
    await restore();
    expect(await read(customer)).toMatchObject({ note: 'New trap.', photoUrls: [url] });
  },
);

test('after a block the record stays as it was, and the reminder offers someone else', async () => {
  await save({ note: 'New trap.', dueAgainMonths: 1 });
  await customer.put(`/me/blocks/${pro.id}`);
  expect((await save({ note: 'Why did you block me?' })).code).toBe('wrong_status');
  expect(await read(customer)).toMatchObject({ note: 'New trap.', dueAgain: { bookable: false } });
  await server.travelTo(REMINDER_TIME);
  expect(await told(customer, 'due_again')).toMatchObject([{ body: 'See who can do it near you.' }]);

  const other = await newTradesperson(server, { service: { name: 'Leaks' } });
  await newBooking(customer, other, { slotStart: '2027-02-08T09:00Z' });
  expect(await dueFor(customer)).toEqual([]);
});

test('the reminder comes once, also after downtime, however many servers run', async () => {
  const second = await startTestServer({ settings: { databaseUrl: server.databaseUrl } });
  onTestFinished(() => second.stop());
  const remindersAt = async (instant: string) => {
    await Promise.all([server, second].map((each) => each.travelTo(instant)));
    return told(customer, 'due_again');
  };
  await save({ dueAgainMonths: 1 });
  expect(await remindersAt('2027-01-28T08:59Z')).toEqual([]);
  expect(await remindersAt('2027-01-29T05:00Z')).toMatchObject([
    { title: 'Time to book “Fix a leak” again', bookingId: done.id },
  ]);
  await save({ dueAgainMonths: 2 });
  await save({ dueAgainMonths: 1 });
  expect(await remindersAt('2027-01-30T09:00Z')).toHaveLength(1);
});

test('a date that is set at night, with less than two weeks to go, reminds in the morning', async () => {
  server.clock.stopAt(new Date('2027-02-01T21:00Z'));
  await save({ dueAgainMonths: 1 });
  await server.travelTo('2027-02-02T08:59Z');
  expect(await told(customer, 'due_again')).toEqual([]);
  await server.travelTo('2027-02-02T09:00Z');
  expect(await told(customer, 'due_again')).toHaveLength(1);
  expect(await mailedLink(server, customer.email, '/again/')).toContain(`/app/again/${done.id}`);
});

test.each([
  ['notifications are off', () => customer.patch('/me', { notificationsOn: false }), 1],
  ['it is turned off', () => customer.put(`/jobs/${done.jobId}/work-record/reminder`, { on: false }), 0],
  [
    'it is booked again',
    () => newBooking(customer, pro, { slotStart: '2027-02-08T09:00Z', addressLine: '12, r. exemple' }),
    0,
  ],
])('no reminder comes when %s, even after a correction', async (_, stop, listed) => {
  await save({ dueAgainMonths: 2 });
  await stop();
  await save({ dueAgainMonths: 1 });
  await server.travelTo(REMINDER_TIME);
  expect(await told(customer, 'due_again')).toEqual([]);
  expect(await dueFor(customer)).toHaveLength(listed);
});

test('a suspended account, which can book nothing, is not reminded', async () => {
  await save({ dueAgainMonths: 1 });
  await save({ dueAgainMonths: 1 }, (await ownJobDone()).id);
  const operator = await newOperator(server);
  for (const { id } of [customer, pro])
    await operator.put(`/operator/accounts/${id}/suspension`, { reason: 'Abuse.' });
  await server.travelTo(REMINDER_TIME);
  for (const person of [customer, pro]) expect(await told(person, 'due_again')).toEqual([]);
});

test('other work, another address and a request that fell through do not count as booking it again', async () => {
  await save({ dueAgainMonths: 1 });
  const tap = await pro.post('/me/services', { name: 'New tap', currency: 'EUR', durationMinutes: 60 });
  await newBooking(customer, pro, { slotStart: '2027-02-08T09:00Z', serviceId: tap.id });
  await newBooking(customer, pro, { slotStart: '2027-02-09T09:00Z', addressLine: '14 Rue Exemple, Paris' });
  const again = await newBooking(customer, pro, { slotStart: '2027-02-10T09:00Z' });
  await pro.patch(`/bookings/${again.id}/status`, { status: 'declined' });
  expect(await dueFor(customer)).toEqual([
    {
      id: done.jobId,
      bookingId: done.id,
      title: 'Fix a leak',
      date: '2027-02-11',
      clientName: null,
      addressLabel: null,
    },
  ]);
  expect((await pro.send('PUT', `/jobs/${done.jobId}/work-record/reminder`, { on: false })).status).toBe(404);
});

test('the logbook shows work that is due only from two months before', async () => {
  await save({ dueAgainMonths: 3 });
  await server.travelTo('2027-02-06T12:00Z');
  expect(await dueFor(customer)).toEqual([]);
  await server.travelTo('2027-02-09T12:00Z');
  expect(await dueFor(customer)).toMatchObject([{ date: '2027-04-11' }]);
});

test('an own job reminds the tradesperson, until they forget the client', async () => {
  const [job, url] = [await ownJobDone(), await uploadPhoto(pro)];
  await save({ dueAgainMonths: 1 });
  await save({ note: 'Key under the gnome.', photoUrls: [url], dueAgainMonths: 1 }, job.id);
  await server.travelTo(REMINDER_TIME);
  expect(await told(pro, 'due_again')).toMatchObject([{ title: 'Mrs Patel is due another visit' }]);
  expect(await dueFor(pro)).toMatchObject([{ id: job.id, clientName: 'Mrs Patel' }]);

  await pro.delete(`/me/clients/${job.clientId}?forget=true`);
  expect(await dueFor(pro)).toEqual([]);
  expect(await findInDatabase(server.db, ['gnome', photoIdOf(url)])).toEqual([]);
});

test('a customer’s purge also erases the records of jobs that were entered for them', async () => {
  const [job, url] = [await ownJobDone({ clientId: done.clientId }), await uploadPhoto(pro)];
  await save({ note: 'Key under the heron.', photoUrls: [url] }, job.id);
  await customer.delete('/me');
  expect((await save({ note: 'Behind the heron.' }, job.id)).status).toBe(404);
  await server.travelTo(afterNoon(8 * DAY));
  expect(await findInDatabase(server.db, ['heron', photoIdOf(url)])).toEqual([]);
});

test('once the tradesperson is purged, the customer keeps only the date', async () => {
  await save({ note: 'Signed, Marais.', photoUrls: [await uploadPhoto(pro)], dueAgainMonths: 12 });
  await pro.delete('/me');
  await server.travelTo(afterNoon(8 * DAY));
  expect(await read(customer)).toMatchObject({ ...EMPTY, dueAgain: { date: '2028-01-11', bookable: false } });
});
