import { expect, test } from 'vitest';
import { readJsonLines } from '../support/json-lines';
import {
  inboxOf,
  newBooking,
  newCustomer,
  newOwnJob,
  newParties,
  newTradesperson,
  visitAt,
  type Person,
} from '../support/people';
import { accept, addVisits, enquiryTo, newQuotedJob, quoteOf, THREE_DAYS } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const moneyCases = readJsonLines(new URL('money-cases.jsonl', import.meta.url));

async function siteVisit(status = 'in_progress') {
  const [customer, mason] = await newParties(server);
  const booking = await newBooking(customer, mason, { status });
  return { customer, mason, booking, job: `/jobs/${booking.jobId}` as const };
}

test('a quote’s totals are exact', async () => {
  const { mason, job } = await siteVisit();
  for (const { name, net, tax, total, ...priced } of moneyCases)
    expect(await mason.post(`${job}/quotes`, priced), name).toMatchObject({ net, tax, total });
});

test('a quote that is wrong is refused by its field, and leaves the open one open', async () => {
  const { mason, job, booking } = await siteVisit();
  const { id } = await mason.post(`${job}/quotes`, quoteOf(90));
  const faults = [
    [quoteOf(19.999), 'lines.0.unitPrice'],
    [quoteOf(10.5, { currency: 'JPY' }), 'lines.0.unitPrice'],
    [quoteOf(10, { currency: 'ABC' }), 'currency'],
    [quoteOf(-1), 'lines'],
    [quoteOf(1, { lines: [] }), 'lines'],
    [
      quoteOf(1, { lines: [{ description: 'Sand', quantity: 0.0015, unitPrice: 1, taxRate: 0 }] }),
      'lines.0.quantity',
    ],
    [quoteOf(1, { validUntil: '2027-01-06' }), 'validUntil'],
    [quoteOf(1, { visits: [THREE_DAYS[0], THREE_DAYS[0]] }), 'visits'],
  ] as const;
  for (const [quote, field] of faults)
    expect(Object.keys((await mason.send('POST', `${job}/quotes`, quote)).body.error.fields)).toContain(
      field,
    );
  const overBooking = quoteOf(1, { visits: [visitAt(booking.slotStart)] });
  expect((await mason.send('POST', `${job}/quotes`, overBooking)).code).toBe('slot_taken');
  expect((await mason.get(job)).quotes).toMatchObject([{ id, status: 'open' }]);
});

test('a quote outlives its visit, replaces the open one, and books every day when accepted', async () => {
  const { customer, mason, job, booking } = await siteVisit();
  const first = await mason.post(`${job}/quotes`, quoteOf(3000));
  const second = await mason.post(
    `${job}/quotes`,
    quoteOf(2850, { visits: THREE_DAYS, title: 'Garden wall' }),
  );
  expect(second).toMatchObject({ status: 'open', tax: 475, validUntil: '2027-02-06' });
  await mason.patch(`/bookings/${booking.id}/status`, { status: 'completed' });
  expect((await customer.get('/jobs')).items).toMatchObject([{ id: booking.jobId }]);

  expect((await accept(customer, first)).code).toBe('wrong_status');
  expect((await accept(mason, second)).code).toBe('forbidden');
  const { body } = await accept(customer, second);
  expect(body).toMatchObject({
    title: 'Garden wall',
    agreedPrice: 2850,
    quotes: [{ status: 'replaced' }, { status: 'accepted' }],
  });
  expect(body.bookings.slice(1)).toMatchObject(
    THREE_DAYS.map(({ start }) => ({ slotStart: start, status: 'confirmed' })),
  );
  expect((await accept(customer, second)).code).toBe('wrong_status');
  expect((await customer.get('/jobs')).items).toEqual([]);
  expect((await inboxOf(mason))[0]!.body).toBe(
    'You agreed on €2,850.00, with 3 visits, the first on Monday 8 March at 08:00.',
  );
});

test('a quote holds no time: once a day has gone, accepting changes nothing and new dates can be asked for', async () => {
  const { customer, mason, job } = await siteVisit('completed');
  const quote = await mason.post(`${job}/quotes`, quoteOf(2850, { visits: THREE_DAYS }));
  await newOwnJob(mason, { visits: [THREE_DAYS[2]] });
  const before = await customer.get(job);
  expect(before.quotes).toMatchObject([{ status: 'open', datesTaken: true }]);
  expect((await accept(customer, quote)).code).toBe('slot_taken');
  expect(await customer.get(job)).toEqual(before);

  await customer.put(`/quotes/${quote.id}/new-dates`);
  await customer.put(`/quotes/${quote.id}/new-dates`);
  expect(
    (await inboxOf(mason)).filter(({ title }) => title === 'Camille Durand asked for other dates'),
  ).toHaveLength(1);
});

test('a quote stands until the end of its last day at the door', async () => {
  const { customer, mason, job } = await siteVisit('completed');
  const quote = await mason.post(`${job}/quotes`, quoteOf(90, { validUntil: '2027-01-08' }));
  server.clock.stopAt(new Date('2027-01-08T23:00Z'));
  expect((await accept(customer, quote)).code).toBe('wrong_status');
  expect((await customer.get(job)).quotes).toMatchObject([{ status: 'expired' }]);
  server.clock.stopAt(new Date('2027-01-08T22:59Z'));
  expect((await accept(customer, quote)).status).toBe(200);
});

test('extra work adds to the agreed price or replaces it, and a proposed price is a quote that replaces it', async () => {
  const [customer, mason] = await newParties(server);
  const { id, bookings } = await newQuotedJob(customer, mason);
  const extra = await mason.post(`/jobs/${id}/quotes`, quoteOf(120.1));
  expect(extra).toMatchObject({ adds: true, agreedTotal: 2970.1 });
  expect((await accept(customer, extra)).body.agreedPrice).toBe(2970.1);

  const revised = await mason.post(`/jobs/${id}/quotes`, quoteOf(2500, { adds: false }));
  expect(revised.agreedTotal).toBe(2500);
  const proposed = await mason.post(`/bookings/${bookings[0]!.id}/proposals`, { price: 2400 });
  expect((await accept(customer, revised)).code).toBe('wrong_status');
  expect((await customer.get(`/jobs/${id}`)).quotes.filter(({ status }) => status === 'open')).toMatchObject([
    { id: proposed.id, total: 2400, lines: [{ quantity: 1 }] },
  ]);
  expect((await accept(customer, proposed)).body.agreedPrice).toBe(2400);
});

test('a proposed price outlives its visit, and stays one quote if the completion is undone', async () => {
  const { customer, mason, booking, job } = await siteVisit();
  const path = `/bookings/${booking.id}` as const;
  const proposed = await mason.post(`${path}/proposals`, { price: 2850 });
  const { quotes } = await customer.get(job);
  expect(quotes).toMatchObject([{ id: proposed.id, status: 'open', validUntil: '2027-02-10' }]);

  await mason.patch(`${path}/status`, { status: 'completed' });
  await mason.post(`${path}/undo`);
  await mason.patch(`${path}/status`, { status: 'completed' });
  expect((await customer.get('/jobs')).items).toMatchObject([{ quotes }]);
  expect((await accept(customer, proposed)).body.agreedPrice).toBe(2850);
});

test('a price proposed at one visit replaces one proposed at another', async () => {
  const [customer, mason] = await newParties(server);
  const { bookings } = await newQuotedJob(customer, mason);
  const first = await mason.post(`/bookings/${bookings[0]!.id}/proposals`, { price: 2400 });
  const second = await mason.post(`/bookings/${bookings[1]!.id}/proposals`, { price: 3000 });
  expect((await accept(customer, first)).code).toBe('wrong_status');
  expect((await accept(customer, second)).body.agreedPrice).toBe(3000);
});

test('accepting a price proposed at a visit to look closes the rest of the enquiry', async () => {
  const [customer, mason] = await newParties(server);
  const rival = await newTradesperson(server);
  const { jobs } = await customer.post('/enquiries', enquiryTo([mason, rival]));
  const look = await addVisits(customer, mason, jobs[0]!.id, THREE_DAYS.slice(0, 1), { lookOnly: true });
  const rivalsQuote = await rival.post(`/jobs/${jobs[1]!.id}/quotes`, quoteOf(900));

  await accept(customer, await mason.post(`/bookings/${look.id}/proposals`, { price: 700 }));
  expect((await accept(customer, rivalsQuote)).code).toBe('wrong_status');
  expect((await inboxOf(rival))[0].title).toBe('Job closed');
});

test('a customer is not reminded of a quote whose dates have passed', async () => {
  const [customer, mason] = await newParties(server);
  const { jobs } = await customer.post('/enquiries', enquiryTo([mason]));
  await mason.post(`/jobs/${jobs[0]!.id}/quotes`, quoteOf(900, { visits: [visitAt('2027-01-11T09:00Z')] }));
  await server.travelTo('2027-02-05T12:00Z');
  expect(await inboxOf(customer)).toMatchObject([{ title: 'Marais Plumbing sent you their quote' }]);
});

test('after a quote without dates the tradesperson offers visits, which leaves the price and any open one alone', async () => {
  const [customer, mason] = await newParties(server);
  const { id, awaitsDates } = await newQuotedJob(customer, mason, []);
  expect(awaitsDates).toBe(true);
  expect((await mason.get('/jobs')).items).toMatchObject([{ id, addressLine: null }]);

  await mason.post(`/jobs/${id}/quotes`, quoteOf(100));
  const offer = await mason.post(`/jobs/${id}/visit-offers`, { visits: THREE_DAYS });
  expect((await accept(customer, offer)).body).toMatchObject({
    agreedPrice: 2850,
    awaitsDates: false,
    quotes: [{ status: 'accepted' }, { status: 'open' }, { status: 'accepted' }],
  });
  expect((await mason.get(`/jobs/${id}`)).addressLine).toBe('12 Rue Exemple, 75004 Paris');
});

test('a job that was declined or called off takes no quote', async () => {
  const { mason, job, booking } = await siteVisit('requested');
  await mason.patch(`/bookings/${booking.id}/status`, { status: 'declined' });
  expect((await mason.send('POST', `${job}/quotes`, quoteOf(90))).code).toBe('wrong_status');

  const customer = await newCustomer(server);
  const enquiry = await customer.post('/enquiries', enquiryTo([mason]));
  await customer.delete(`/enquiries/${enquiry.id}`);
  expect((await mason.send('POST', `/jobs/${enquiry.jobs[0]!.id}/quotes`, quoteOf(90))).code).toBe(
    'wrong_status',
  );
});

test('a job is cancelled whole, or finished early, with one notification', async () => {
  const [customer, mason] = await newParties(server);
  const dropped = await newQuotedJob(customer, mason);
  const { bookings } = await customer.patch(`/jobs/${dropped.id}/status`, { status: 'cancelled' });
  expect(bookings.map(({ status }) => status)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  expect((await inboxOf(mason)).filter(({ kind }) => kind === 'status_change')).toMatchObject([
    {
      body: '“Garden wall” on Monday 8 March at 08:00 is off. The same goes for 2 later visits.',
    },
  ]);

  const job = await newQuotedJob(customer, mason);
  const finish = (person: Person = mason) =>
    person.send('PATCH', `/jobs/${job.id}/status`, { status: 'completed' });
  expect((await finish()).code).toBe('wrong_status');
  await mason.patch(`/bookings/${job.bookings[0]!.id}/status`, { status: 'in_progress' });
  expect((await finish(customer)).code).toBe('forbidden');
  const notNeeded = { status: 'cancelled', cancelSide: null };
  expect((await finish()).body.bookings).toMatchObject([{ status: 'completed' }, notNeeded, notNeeded]);
});

test('the tradesperson records an own client’s answer', async () => {
  const mason = await newTradesperson(server);
  const { id } = await newOwnJob(mason);
  const quote = await mason.post(`/jobs/${id}/quotes`, quoteOf(2850, { visits: THREE_DAYS }));
  expect((await accept(mason, quote)).body).toMatchObject({ agreedPrice: 2850, bookings: { length: 4 } });
  expect(await inboxOf(mason)).toEqual([]);
});

test('the next quote can start from the tax and the lines of earlier ones, urgent calls aside', async () => {
  const { customer, mason, job } = await siteVisit();
  expect(await mason.get('/me/usual-prices')).toEqual({ latest: null, lines: [] });

  const skip = { description: 'Skip', quantity: 2, unitPrice: 240, taxRate: 0 };
  await mason.post(`${job}/quotes`, quoteOf(400));
  await mason.post(
    `${job}/quotes`,
    quoteOf(0, {
      pricesIncludeTax: false,
      lines: [skip, { ...skip, description: 'labour', unitPrice: 450, taxRate: 10 }],
    }),
  );
  await mason.post(`${job}/visit-offers`, { visits: THREE_DAYS });
  const urgent = await customer.post('/enquiries', enquiryTo([mason]));
  await mason.post(`/jobs/${urgent.jobs[0]!.id}/quotes`, quoteOf(90));
  await server.db.updateTable('enquiries').set({ urgent: true }).where('id', '=', urgent.id).execute();

  expect(await mason.get('/me/usual-prices')).toEqual({
    latest: { currency: 'EUR', pricesIncludeTax: false, taxRate: 10 },
    lines: [
      { description: 'Skip', unitPrice: 240, taxRate: 0, currency: 'EUR' },
      { description: 'labour', unitPrice: 450, taxRate: 10, currency: 'EUR' },
    ],
  });
});

test.each([
  ['closes with the job’s only visit', 'confirmed', {}, 'closed'],
  ['closes with a request that is withdrawn', 'requested', {}, 'closed'],
  ['stays if it offers dates of its own', 'confirmed', { visits: THREE_DAYS }, 'open'],
])('an open quote %s', async (_, status, terms, expected) => {
  const { customer, mason, booking, job } = await siteVisit(status);
  await mason.post(`${job}/quotes`, quoteOf(200, terms));
  await customer.patch(`/bookings/${booking.id}/status`, { status: 'cancelled' });
  expect((await customer.get(job)).quotes).toMatchObject([{ status: expected }]);
});

test('an open quote outlasts a cancelled return, since the first visit was made', async () => {
  const { customer, mason, booking, job } = await siteVisit('completed');
  const next = await addVisits(customer, mason, booking.jobId, THREE_DAYS.slice(0, 1));
  const quote = await mason.post(`${job}/quotes`, quoteOf(200));
  await mason.patch(`/bookings/${next.id}/status`, { status: 'cancelled' });
  expect((await accept(customer, quote)).status).toBe(200);
});
