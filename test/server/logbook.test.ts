import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { newInvoice } from '../support/invoices';
import { everyId } from '../support/paging';
import {
  newBooking,
  newCustomer,
  newOwnJob,
  newParties,
  newTradesperson,
  PARIS,
  visitAt,
  type Person,
  type Tradesperson,
} from '../support/people';
import { accept, addVisits, complete, newQuotedJob, quoteOf } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();
let customer: Person;
let pro: Tradesperson;

beforeEach(async () => {
  [customer, pro] = await newParties(server);
});

// Whatever a test did, the stored entries are those that the tables give.
afterEach(async () => {
  const { rows } = await sql`
    select job_id from logbook_entries stored full join past_jobs fresh using (job_id)
    where to_jsonb(stored) - '{currency,amount,other_costs}'::text[] is distinct from to_jsonb(fresh)`.execute(
    server.db,
  );
  expect(rows).toEqual([]);
});

const done = (changes = {}, by = pro) => newBooking(customer, by, { status: 'completed', ...changes });

const found = (person: Person, filters = {}) =>
  everyId(person, `/me/logbook?${new URLSearchParams(filters)}`);

async function ownJobAt(start: string, price: number, currency = 'EUR') {
  const job = await newOwnJob(pro, { visits: [visitAt(start)] });
  await accept(pro, await pro.post(`/jobs/${job.id}/quotes`, quoteOf(price, { currency })));
  await complete(pro, job.bookings[0]);
  return job;
}

test('it lists what History does, and a job leaves while it has an open visit', async () => {
  const [first, undone] = [await done(), await done()];
  const declined = await newBooking(customer, pro);
  await pro.patch(`/bookings/${declined.id}/status`, { status: 'declined' });
  const expired = await newBooking(customer, pro, { slotStart: '2027-01-08T08:00Z' });
  const wall = await newQuotedJob(customer, pro);
  await customer.patch(`/jobs/${wall.id}/status`, { status: 'cancelled', reason: 'Moving house' });
  await server.travelTo(expired.slotStart);
  for (const person of [customer, pro]) {
    const { items } = await person.get('/bookings?tab=history&perJob=true');
    expect(items).toHaveLength(5);
    expect(await person.get('/me/logbook')).toMatchObject({
      items,
      years: [{ year: 2027, completedJobs: 2, totals: [] }],
    });
  }
  await pro.post(`/bookings/${undone.id}/undo`, {});
  await addVisits(customer, pro, first.jobId, [visitAt('2027-01-20T09:00Z')]);
  expect((await found(customer)).slice(1)).toEqual([declined.id, expired.id]);
  expect(await found(await newCustomer(server))).toEqual([]);
});

test('a search matches the starts of words, whatever their case and accents', async () => {
  const sparks = await newTradesperson(server, {
    displayName: 'Zoé O’Hare',
    profile: { trades: ['electrician'] },
    service: { name: 'Fuse box' },
  });
  const leak = await done({ description: 'Une fuite sous l’évier.' });
  const fuses = await done({ slotStart: '2027-01-12T09:00Z' }, sparks);
  await sparks.put(`/jobs/${fuses.jobId}/work-record`, { note: 'The garage is on circuit 7.' });
  await newInvoice(pro, leak.jobId, 0, {
    lines: [{ description: 'Siphon', quantity: 1, unitPrice: 9, taxRate: 0 }],
  });

  for (const q of ['LEAK', 'evier', "l'évi", 'siph', 'marais fuite', 'plombier'])
    expect(await found(customer, { q }), q).toEqual([leak.id]);
  for (const q of ['garage 7', 'zoe', 'hare', 'ohare', 'électricien', 'electrician box'])
    expect(await found(customer, { q }), q).toEqual([fuses.id]);
  for (const q of ['siphons', 'Who fixed the leaks?', 'qui a changé le siphon'])
    expect(await found(customer, { q }), q).toEqual([leak.id]);
  for (const q of ['eak', 'who fitted the boiler', 'leak garage', 'l_ak', 'camille'])
    expect(await found(customer, { q }), q).toEqual([]);
  expect(await found(customer, { q: ' % ' })).toEqual([fuses.id, leak.id]);
  expect(await found(customer, { trade: 'plumber' })).toEqual([leak.id]);
});

test('a tradesperson finds clients by name, but nothing that is hidden from them', async () => {
  const leak = await done({ accessNotes: 'Code 4711' });
  await pro.put(`/jobs/${leak.jobId}/work-record`, { note: 'New trap.' });
  const own = await ownJobAt('2027-01-12T09:00Z', 40);
  expect(await found(pro, { q: 'pat' })).toEqual([own.bookings[0].id]);
  const matching = async (...words: string[]) =>
    (await Promise.all(words.map((q) => found(pro, { q })))).flat().length;
  expect(await matching('camille', 'kitchen', 'trap')).toBe(3);
  expect(await matching('exemple', '4711')).toBe(0);
  expect((await pro.get('/me/logbook')).addresses).toEqual([]);

  await customer.delete('/me');
  expect(await matching('camille', 'kitchen', 'trap')).toBe(0);
  expect((await pro.get('/me/logbook?q=leak')).items).toMatchObject([{ entry: { note: null } }]);
});

test('the same door typed in several ways is one address, under its saved label', async () => {
  await customer.post('/me/addresses', { ...PARIS, label: 'Dad’s', line: '8 Avenue Émile', city: 'Paris' });
  const doors = [
    [{}, { addressLine: '12, r. exemple', lat: 48.86 }],
    [
      { addressLine: '8 av emile', flat: 'Flat 2' },
      { addressLine: '8 Avenue Émile, Paris', flat: '2' },
    ],
    [{ addressLine: '8 av emile', flat: '3' }],
    [{ addressLine: '12 bis, Rue Exemple, Paris' }],
    [{ addressLine: '12 Rue Exemple, Versailles', lat: 48.8, lon: 2.13 }],
  ];
  for (const door of doors.flat()) await done(door);
  const { addresses } = await customer.get('/me/logbook');
  expect(addresses.map(({ label }) => label)).toEqual([null, 'Dad’s', null, null, null]);
  for (const [index, { id }] of addresses.entries())
    expect(await found(customer, { addressId: id })).toHaveLength(doors[index].length);
});

test('a cost is the invoices less credit notes, or else the agreed price', async () => {
  const { jobId } = await done();
  const costs = async () => (await customer.get('/me/logbook')).items[0].entry.costs;
  expect(await costs()).toEqual([]);
  await accept(customer, await pro.post(`/jobs/${jobId}/quotes`, quoteOf(100)));
  expect(await costs()).toEqual([{ currency: 'EUR', amount: 100, due: null }]);
  const [deposit, rest] = [await newInvoice(pro, jobId, 30.1), await newInvoice(pro, jobId, 80.2)];
  await pro.post(`/invoices/${deposit.id}/payments`, { amount: 30.1 });
  expect(await costs()).toEqual([{ currency: 'EUR', amount: 110.3, due: 80.2 }]);
  await pro.post(`/invoices/${rest.id}/credit`);
  expect((await customer.get('/me/logbook')).items[0].entry).toMatchObject({
    costs: [{ amount: 30.1, due: 0 }],
    invoiceIds: [deposit.id],
  });
});

test('each year adds up all that matches, by the clock at the door, and each currency apart', async () => {
  await ownJobAt('2027-06-01T09:00Z', 0.1);
  await ownJobAt('2027-06-02T09:00Z', 0.2);
  const abroad = await ownJobAt('2027-06-03T09:00Z', 50, 'GBP');
  const newYear = await ownJobAt('2027-12-31T23:30Z', 10);
  await newInvoice(pro, newYear.id, 7);
  await newInvoice(pro, newYear.id, 3, { currency: 'GBP' });
  const pounds = { currency: 'GBP', amount: 50, jobs: 1 };
  expect((await pro.get('/me/logbook?limit=1')).years).toEqual([
    {
      year: 2028,
      completedJobs: 1,
      totals: [
        { currency: 'EUR', amount: 7, jobs: 1 },
        { ...pounds, amount: 3 },
      ],
    },
    { year: 2027, completedJobs: 3, totals: [{ currency: 'EUR', amount: 0.3, jobs: 2 }, pounds] },
  ]);
  await pro.put(`/jobs/${abroad.id}/work-record`, { note: 'In Dover.' });
  expect((await pro.get('/me/logbook?q=dover')).years).toEqual([
    { year: 2027, completedJobs: 1, totals: [pounds] },
  ]);
});
