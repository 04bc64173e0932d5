import { DAY } from '@tradesman/contract/rules/durations';
import { openTransitions } from '@tradesman/contract/rules/transitions';
import { describe, expect, test } from 'vitest';
import { credit, newInvoice, newInvoicedJob, pay, spreadsheetOf } from '../support/invoices';
import { readJsonLines } from '../support/json-lines';
import { everyPage } from '../support/paging';
import {
  afterNoon,
  inboxOf,
  newBooking,
  newOperator,
  newOwnJob,
  newParties,
  newTradesperson,
} from '../support/people';
import { accept, addVisits, complete, newQuotedJob, quoteOf, THREE_DAYS } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

const tryInvoice = (pro, jobId, changes = {}) =>
  pro.send('POST', `/jobs/${jobId}/invoices`, quoteOf(50, changes));

test('both parties read an invoice, find it on the job, and the customer is told', async () => {
  const { customer, pro, booking, jobId, invoice } = await newInvoicedJob(server, { note: 'Thank you.' });
  expect(invoice).toMatchObject({
    number: 'INV-1',
    status: 'unpaid',
    title: 'Fix a leak',
    net: 100,
    tax: 20,
    total: 120,
    due: 120,
    issuedOn: '2027-01-07',
    dueDate: '2027-01-21',
    seller: { legalName: 'Marais Plumbing', address: null },
    clientName: 'Camille Durand',
    clientAddress: '12 Rue Exemple, 75004 Paris',
    howToPay: null,
    note: 'Thank you.',
  });
  expect(await customer.get(`/invoices/${invoice.id}`)).toEqual(invoice);
  expect(invoice).toMatchObject((await customer.get(`/jobs/${jobId}`)).invoices[0]!);
  expect([booking.invoiced, (await pro.get(`/bookings/${booking.id}`)).invoiced]).toEqual([false, true]);
  expect((await inboxOf(customer))[0]).toMatchObject({
    kind: 'invoice',
    jobId,
    invoiceId: invoice.id,
    title: 'Marais Plumbing sent you an invoice',
    body: 'Pay €120.00 for “Fix a leak” by 21 January.',
  });
});

test('the money cases come out the same in an invoice, its credit note and the spreadsheet', async () => {
  const pro = await newTradesperson(server);
  const job = await newOwnJob(pro);
  const cases = readJsonLines(new URL('money-cases.jsonl', import.meta.url));
  const rows = [];
  for (const { name, net, tax, total, ...priced } of cases) {
    const invoice = await pro.post(`/jobs/${job.id}/invoices`, priced);
    expect(invoice, name).toMatchObject({ net, tax, total, due: total });
    expect(await credit(pro, invoice), name).toMatchObject({ net, tax, total, due: 0 });
    rows.push([net, tax, total], [0 - net, 0 - tax, 0 - total]);
  }
  expect((await spreadsheetOf(pro)).map(({ Net, Tax, Total }) => [Net, Tax, Total].map(Number))).toEqual(
    rows,
  );
});

test('an invoice needs a booking that was once confirmed, or an accepted quote', async () => {
  const [customer, pro] = await newParties(server);
  const { id, jobId } = await newBooking(customer, pro);
  await pro.post(`/jobs/${jobId}/quotes`, quoteOf(90));
  expect((await tryInvoice(pro, jobId)).code).toBe('wrong_status');
  expect((await pro.get(`/jobs/${jobId}`)).takesInvoices).toBe(false);

  await pro.patch(`/bookings/${id}/status`, { status: 'confirmed' });
  const { area } = await customer.patch(`/bookings/${id}/status`, { status: 'cancelled' });
  expect((await newInvoice(pro, jobId)).clientAddress).toBe(area);
  const withoutDates = await newQuotedJob(customer, pro, []);
  expect((await newInvoice(pro, withoutDates.id)).clientAddress).toBe(area);
});

test('dates are those where the tradesperson works, and a due date lies in the coming year', async () => {
  const { pro, jobId } = await newInvoicedJob(server);
  server.clock.stopAt(new Date('2027-01-07T23:30Z'));
  for (const dueDate of ['2027-01-07', '2028-01-09'])
    expect((await tryInvoice(pro, jobId, { dueDate })).body.error.fields).toHaveProperty('dueDate');
  const { id, issuedOn } = await newInvoice(pro, jobId, 10, { dueDate: '2027-01-08' });
  expect(issuedOn).toBe('2027-01-08');

  server.clock.stopAt(new Date('2027-01-08T22:59Z'));
  expect((await pro.get(`/invoices/${id}`)).status).toBe('unpaid');
  server.clock.stopAt(new Date('2027-01-08T23:00Z'));
  expect((await pro.get(`/invoices/${id}`)).status).toBe('overdue');
});

test('both parties are warned past the agreed total, but not for rounding or for what was credited', async () => {
  const [customer, pro] = await newParties(server);
  const { jobId } = await newBooking(customer, pro, { status: 'confirmed' });
  const plusTax = { pricesIncludeTax: false };
  await accept(customer, await pro.post(`/jobs/${jobId}/quotes`, quoteOf(100.06, plusTax)));
  await credit(pro, await newInvoice(pro, jobId, 500));
  await newInvoice(pro, jobId, 50.03, { ...plusTax, deposit: true });
  const rest = await newInvoice(pro, jobId, 50.03, plusTax);
  expect(rest).toMatchObject({ total: 60.04, overAgreed: null });

  const extra = await newInvoice(pro, jobId, 1);
  expect((await customer.get(`/invoices/${extra.id}`)).overAgreed).toEqual({
    agreed: 120.07,
    invoiced: 121.08,
  });
  expect((await customer.get(`/invoices/${rest.id}`)).overAgreed).toBeNull();
});

test('lists come in pages: the latest first, or what is unpaid by its due date', async () => {
  const { customer, pro, jobId, invoice } = await newInvoicedJob(server);
  await pay(pro, invoice, 120);
  for (const dueDate of ['2027-02-01', '2027-01-10', '2027-02-01'])
    await newInvoice(pro, jobId, 10, { dueDate });
  const own = await newOwnJob(pro);
  await credit(pro, await newInvoice(pro, own.id));

  const numbers = async (person, query) =>
    (await everyPage(person, `/me/invoices?${query}`)).map(({ number }) => number);
  expect(await numbers(customer, '')).toEqual(['INV-4', 'INV-3', 'INV-2', 'INV-1']);
  expect(await numbers(pro, 'unpaid=true')).toEqual(['INV-3', 'INV-2', 'INV-4']);
  expect(await numbers(pro, `clientId=${own.clientId}`)).toEqual(['CN-1', 'INV-5']);
});

describe('after a block or a suspension', () => {
  test('work can be invoiced, corrected once and paid, with no street and no flood', async () => {
    const [customer, pro] = await newParties(server);
    const { jobId, area } = await newBooking(customer, pro, { status: 'completed', flat: 'Flat 4' });
    await customer.put(`/me/blocks/${pro.id}`);
    const before = (await inboxOf(customer)).length;

    await credit(pro, await newInvoice(pro, jobId));
    const invoice = await newInvoice(pro, jobId);
    expect(invoice.clientAddress).toBe(area);
    expect((await tryInvoice(pro, jobId)).code).toBe('wrong_status');
    expect((await customer.put(`/invoices/${invoice.id}/said-paid`)).saidPaidAt).not.toBeNull();
    expect((await pay(pro, invoice, 120)).status).toBe('paid');
    expect((await inboxOf(customer)).slice(0, -before).map(({ title }) => title)).toEqual([
      'The tradesperson sent you an invoice',
      'The tradesperson cancelled invoice INV-1',
      'The tradesperson sent you an invoice',
    ]);
  });

  test('a suspended tradesperson issues nothing, but can settle what they have issued', async () => {
    const { pro, jobId, invoice } = await newInvoicedJob(server);
    await (await newOperator(server)).put(`/operator/accounts/${pro.id}/suspension`, { reason: 'Abuse' });
    expect((await tryInvoice(pro, jobId)).status).toBe(403);
    expect((await pay(pro, invoice, 20)).due).toBe(100);
    expect((await credit(pro, invoice)).number).toBe('CN-1');
  });
});

describe('Undo of Complete', () => {
  const undo = async (pro, { id }) => (await pro.send('POST', `/bookings/${id}/undo`, {})).status;

  test('goes, from the app too, until the invoice is credited', async () => {
    const { pro, booking, invoice } = await newInvoicedJob(server);
    const shown = await pro.get(`/bookings/${booking.id}`);
    expect(openTransitions(shown, 'tradesperson', afterNoon(0), 'undo')).toEqual([]);
    expect(await undo(pro, booking)).toBe(409);
    await credit(pro, invoice);
    expect(await undo(pro, booking)).toBe(200);
  });

  test('is refused with its cause, and suggests a credit note only where one would help', async () => {
    const { customer, pro, booking } = await newInvoicedJob(server);
    const why = async () => (await pro.send('POST', `/bookings/${booking.id}/undo`, {})).body.error.message;
    expect(await why()).toContain('credit note');
    await customer.post('/reviews', { bookingId: booking.id, stars: 4 });
    expect(await why()).toContain('has reviewed');
    server.clock.stopAt(afterNoon(2 * DAY));
    expect(await why()).toBe('The time allowed for this has passed.');
  });

  test.each([
    ['confirmed', false, 200],
    ['in_progress', true, 200],
    ['in_progress', false, 409],
  ])('after an invoice while %s (deposit: %s) answers %d', async (status, deposit, answer) => {
    const [customer, pro] = await newParties(server);
    const booking = await newBooking(customer, pro, { status });
    await newInvoice(pro, booking.jobId, 30, { deposit });
    for (const next of ['in_progress', 'completed'])
      await pro.send('PATCH', `/bookings/${booking.id}/status`, { status: next });
    expect(await undo(pro, booking)).toBe(answer);
  });

  test('stays for a return visit after the bill', async () => {
    const { customer, pro, jobId } = await newInvoicedJob(server);
    const again = await addVisits(customer, pro, jobId, THREE_DAYS.slice(0, 1));
    await complete(pro, again);
    expect(await undo(pro, again)).toBe(200);
  });
});

describe('an invoice keeps its job alive', () => {
  test('the two can write while something is due, and for 30 days after it is paid', async () => {
    const { customer, pro, jobId, invoice } = await newInvoicedJob(server);
    async function canWriteAfter(days) {
      server.clock.stopAt(afterNoon(days * DAY));
      return (
        (await customer.send('POST', `/jobs/${jobId}/messages`, { text: 'About the bill' })).status === 201
      );
    }
    expect(await canWriteAfter(50)).toBe(true);
    await pay(pro, invoice, 120);
    expect([await canWriteAfter(79), await canWriteAfter(81)]).toEqual([true, false]);
  });

  test('a link lasts for 90 days after the time to pay', async () => {
    const { customer, jobId } = await newInvoicedJob(server);
    const { url } = await customer.post(`/jobs/${jobId}/link`);
    await server.travelTo(afterNoon(104 * DAY));
    expect((await fetch(url)).ok).toBe(true);
    await server.travelTo(afterNoon(105 * DAY));
    expect((await fetch(url)).ok).toBe(false);
  });
});
