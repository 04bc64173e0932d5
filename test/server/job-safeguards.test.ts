import { DAY } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import {
  afterNoon,
  inboxOf,
  newOperator,
  newOwnJob,
  newParties,
  newTradesperson,
  visitAt,
  type Person,
} from '../support/people';
import { statusesOf, uploadPhoto } from '../support/photos';
import { accept, enquiryTo, newQuotedJob, quoteOf, THREE_DAYS } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const TEN_DAYS = Array.from({ length: 10 }, (_, day) => visitAt(`2027-02-${10 + day}T08:00Z`));
const PHONES = { customer: '+33639981111', tradesperson: '+33639982222' };

const PARTINGS = {
  block: (person: Person, other: Person) => person.put(`/me/blocks/${other.id}`),
  deletion: (person: Person) => person.delete('/me'),
  suspension: ({ id }: Person, _other: Person, operator: Person) =>
    operator.put(`/operator/accounts/${id}/suspension`, { reason: 'Spam' }),
};
const EVERY_PARTING = Object.keys(PARTINGS).flatMap((cause) => [
  ['customer', cause],
  ['tradesperson', cause],
]);

async function withOpenQuote() {
  const [[customer, mason], operator] = await Promise.all([newParties(server), newOperator(server)]);
  await customer.patch('/me', { phone: PHONES.customer });
  await mason.patch('/me', { phone: PHONES.tradesperson });
  const { jobs } = await customer.post('/enquiries', enquiryTo([mason]));
  const job = `/jobs/${jobs[0]!.id}` as const;
  const quote = await mason.post(`${job}/quotes`, quoteOf(90, { visits: THREE_DAYS }));
  const sides = (role: string) =>
    role === 'customer' ? ([customer, mason] as const) : ([mason, customer] as const);
  return { customer, mason, operator, job, quote, sides };
}

test('the door and the phone numbers are shared by a job’s visits, and never by its quotes', async () => {
  const { customer, mason, job } = await withOpenQuote();
  const seenBy = async (person: Person) =>
    JSON.stringify([await person.get(job), await person.get('/me/export')]);
  await accept(customer, await mason.post(`${job}/quotes`, quoteOf(2850)));
  expect(await seenBy(mason)).not.toMatch(/Rue Exemple|639981111/);
  expect(await seenBy(customer)).not.toContain(PHONES.tradesperson);

  await accept(customer, await mason.post(`${job}/visit-offers`, { visits: TEN_DAYS }));
  const shared = { addressLine: '12 Rue Exemple, 75004 Paris', customer: { phone: PHONES.customer } };
  expect(await mason.get(job)).toMatchObject({ ...shared, bookings: TEN_DAYS.map(() => shared) });
  expect(await customer.get('/me/export')).toMatchObject({
    enquiries: [{ status: 'agreed' }],
    quotes: [{ status: 'replaced' }, { agreedTotal: 2850 }, { lines: [] }],
    bookings: TEN_DAYS.map(() => ({ tradesperson: { phone: PHONES.tradesperson } })),
  });

  const lastShared = Date.parse(TEN_DAYS[9]!.end) + 30 * DAY;
  server.clock.stopAt(new Date(lastShared - 1));
  expect(await mason.get(job)).toMatchObject(shared);
  server.clock.stopAt(new Date(lastShared));
  expect(await seenBy(mason)).not.toMatch(/Rue Exemple|639981111/);
});

test('an enquiry’s photos are for those asked, until its customer leaves', async () => {
  const [[customer, mason], rival] = await Promise.all([newParties(server), newTradesperson(server)]);
  const photo = await uploadPhoto(customer);
  await customer.post('/enquiries', enquiryTo([mason], { photoUrls: [photo] }));
  await server.travelTo(afterNoon(2 * DAY));
  expect(await statusesOf(photo, mason, rival)).toEqual([200, 404]);
  await customer.delete('/me');
  expect(await statusesOf(photo, mason)).toEqual([404]);
});

test.each(EVERY_PARTING)('a %s’s %s ends a job with no booking, and one with ten', async (role, cause) => {
  const { customer, mason, operator, job, sides } = await withOpenQuote();
  const long = `/jobs/${(await newQuotedJob(customer, mason, TEN_DAYS)).id}` as const;
  const [leaver, other] = sides(role);
  const toldBefore = (await inboxOf(other)).length;
  await PARTINGS[cause](leaver, other, operator);

  const views = [await other.get(job), await other.get(long)];
  expect(views).toMatchObject([
    { enquiry: { status: 'closed' }, quotes: [{ status: 'closed' }], takesQuotes: false },
    { bookings: TEN_DAYS.map(() => ({ status: 'cancelled' })), takesQuotes: false },
  ]);
  expect(JSON.stringify(views)).not.toMatch(other === mason ? /\+33|Rue Exemple/ : /\+33/);
  for (const path of [job, long])
    expect((await other.send('POST', `${path}/messages`, { text: 'Hello?' })).code).toBe('wrong_status');

  const told = (await inboxOf(other)).slice(0, -toldBefore);
  expect(told).toMatchObject([{ title: 'Job closed' }, { title: 'Booking cancelled' }]);
  expect(JSON.stringify(told)).not.toContain(leaver.displayName);
});

test('lifting a block allows a new enquiry, and revives neither a quote nor the address', async () => {
  const { customer, mason, job, quote } = await withOpenQuote();
  const begun = await newQuotedJob(customer, mason, TEN_DAYS);
  await mason.patch(`/bookings/${begun.bookings[0]!.id}/status`, { status: 'in_progress' });
  await mason.put(`/me/blocks/${customer.id}`);
  expect((await customer.send('POST', '/enquiries', enquiryTo([mason]))).code).toBe('not_found');

  await mason.delete(`/me/blocks/${customer.id}`);
  expect((await accept(customer, quote)).code).toBe('wrong_status');
  for (const path of [job, `/jobs/${begun.id}`])
    expect((await mason.send('POST', `${path}/quotes`, quoteOf(80))).code).toBe('wrong_status');
  const left = await mason.get(`/jobs/${begun.id}`);
  expect(left.bookings.map(({ status }) => status)).toEqual(['in_progress', ...Array(9).fill('cancelled')]);
  expect(JSON.stringify(left)).not.toContain('Rue Exemple');
  expect((await customer.send('POST', '/enquiries', enquiryTo([mason]))).status).toBe(201);
});

test.each(EVERY_PARTING)('no enquiry, quote or acceptance slips past a %s’s %s', async (role, cause) => {
  const { customer, mason, operator, job, quote, sides } = await withOpenQuote();
  const [leaver, other] = sides(role);
  const racing = [
    accept(customer, quote),
    mason.send('POST', `${job}/visit-offers`, { visits: TEN_DAYS }),
    customer.send('POST', '/enquiries', enquiryTo([mason])),
  ];
  await PARTINGS[cause](leaver, other, operator);

  for (const { status } of await Promise.all(racing)) expect(status).toBeLessThan(500);
  expect([(await other.get('/jobs')).items, (await other.get('/bookings')).items]).toEqual([[], []]);
});

test('a tradesperson’s block that races the minute job leaves no closed enquiry due', async () => {
  const [customer, mason] = await newParties(server);
  for (let sent = 0; sent < 5; sent++) await customer.post('/enquiries', enquiryTo([mason]));
  await Promise.all([server.travelTo(afterNoon(DAY)), mason.put(`/me/blocks/${customer.id}`)]);

  const told = await inboxOf(mason);
  await server.travelTo(afterNoon(15 * DAY));
  expect(await inboxOf(mason)).toEqual(told);
});

test('a job holds 200 kB of quotes and an account 50 MB, and a page of large jobs ends early', async () => {
  const mason = await newTradesperson(server);
  const lines = Array(100).fill({ description: '€'.repeat(180), quantity: 1, unitPrice: 1, taxRate: 0 });
  const ids: string[] = [];
  for (const visit of THREE_DAYS) ids.unshift((await newOwnJob(mason, { visits: [visit] })).id);
  const refusalOf = async (id, quote) => (await mason.send('POST', `/jobs/${id}/quotes`, quote)).body.error;

  for (const id of [...ids, ...ids, ...ids]) await mason.post(`/jobs/${id}/quotes`, quoteOf(1, { lines }));
  expect(await refusalOf(ids[0], quoteOf(1, { lines }))).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('200 kB'),
  });
  const first = await mason.get('/jobs');
  const second = await mason.get(`/jobs?cursor=${first.nextCursor}`);
  expect([first, second].map(({ items }) => items.map(({ id }) => id))).toEqual([
    ids.slice(0, 2),
    ids.slice(2),
  ]);

  const { id } = await mason.post(`/jobs/${ids[0]}/quotes`, quoteOf(90));
  await server.db
    .updateTable('quotes')
    .set({ bytes: 50 * 2 ** 20 })
    .where('id', '=', id)
    .execute();
  expect(await refusalOf(ids[1], quoteOf(90))).toMatchObject({
    code: 'too_large',
    message: expect.stringContaining('50 MB'),
  });
});
