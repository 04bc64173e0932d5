import { DAY } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { credit, newInvoice, pay, saveBusiness, spreadsheetOf } from '../support/invoices';
import {
  afterNoon,
  newBooking,
  newCustomer,
  newOperator,
  newOwnJob,
  newTradesperson,
  visitAt,
} from '../support/people';
import { quoteOf } from '../support/quotes';
import { itemsOf, report, uphold } from '../support/reports';
import { useServer } from './use-server';

const server = useServer();

const naming = (words) => ({
  note: words,
  lines: [{ description: words, quantity: 2, unitPrice: 60.05, taxRate: 20 }],
});

/** Part-paid and credited invoices, for a booking and for an own job, whose every text names both parties. */
async function invoicedPair(tag) {
  const [name, street, firm, yard] = ['name', 'street', 'firm', 'yard'].map((word) => `${word}-${tag}`);
  const customer = await newCustomer(server, name);
  const pro = await newTradesperson(server);
  const payTo = { paymentNote: firm, paymentUrl: `pay.example/${firm}` };
  await saveBusiness(pro, { ...payTo, legalName: firm, address: yard, legalNotes: firm, taxId: firm });
  const { jobId, clientId } = await newBooking(customer, pro, { status: 'completed', addressLine: street });
  const words = [name, street, firm, yard].join(' ');
  const own = await newOwnJob(pro, { clientId, title: words, visits: [visitAt('2027-01-20T09:00Z')] });
  for (const id of [jobId, own.id]) {
    await credit(pro, await newInvoice(pro, id, 0, naming(words)));
    await pay(pro, await newInvoice(pro, id, 0, naming(words)), 20.1);
  }
  return { customer, pro, jobIds: [jobId, own.id], ofCustomer: [name, street], ofPro: [firm, yard] };
}

async function papersOf(person) {
  const { items } = await person.get('/me/invoices');
  return Promise.all(items.map(({ id }) => person.get(`/invoices/${id}`)));
}

const amountsOf = (papers) =>
  papers.map(({ number, net, tax, total, taxes, paid, due, payments, lines }) => [
    [number, net, tax, total, taxes, paid, due, payments],
    lines.map(({ description, ...figures }) => figures),
  ]);

async function booksOf(pro) {
  const rows = (await spreadsheetOf(pro)).map(({ Client, Job, ...figures }) => figures);
  return [amountsOf(await papersOf(pro)), await pro.get('/me/takings'), rows];
}

test('a deleted customer stays on invoices until the purge, after which the books still add up', async () => {
  const { customer, pro, jobIds, ofCustomer } = await invoicedPair('one');
  const [papers, books] = [await papersOf(pro), await booksOf(pro)];
  await customer.delete('/me');
  expect(await papersOf(pro)).toEqual(papers);
  for (const id of jobIds)
    expect((await pro.send('POST', `/jobs/${id}/invoices`, quoteOf(10))).code).toBe('wrong_status');

  await server.travelTo(afterNoon(8 * DAY));
  expect(await booksOf(pro)).toEqual(books);
  expect(await pay(pro, papers[0], 100)).toMatchObject({ status: 'paid', seller: papers[0].seller });
  expect(await credit(pro, papers[3])).toMatchObject({ clientName: 'Former customer', clientAddress: null });
  expect(await findInDatabase(server.db, ofCustomer)).toEqual([]);
});

test('a deleted tradesperson stays on invoices until the purge, after which the customer keeps the amounts', async () => {
  const { customer, pro, ofPro } = await invoicedPair('two');
  const papers = await papersOf(customer);
  await pro.delete('/me');
  expect(await papersOf(customer)).toEqual(papers);

  await server.travelTo(afterNoon(8 * DAY));
  expect(await findInDatabase(server.db, ofPro)).toEqual([]);
  const left = await papersOf(customer);
  expect(amountsOf(left)).toEqual(amountsOf(papers));
  expect(left[0]).toMatchObject({
    sellerName: 'Former tradesperson',
    howToPay: null,
    clientName: 'name-two',
  });
});

test('an export holds the invoices that one can read, and one’s business details', async () => {
  const { customer, pro } = await invoicedPair('three');
  for (const person of [customer, pro])
    expect((await person.get('/me/export')).invoices).toEqual((await papersOf(person)).reverse());
  expect((await pro.get('/me/export')).businesses).toEqual(await pro.get('/me/business'));
});

test('a forgotten client leaves their invoices', async () => {
  const pro = await newTradesperson(server);
  const client = await pro.post('/me/clients', { name: 'Philomena Oakes' });
  const job = await newOwnJob(pro, { clientId: client.id, addressLine: '9 Larch Walk' });
  await pay(pro, await newInvoice(pro, job.id, 0, { ...naming('For Philomena'), dueDate: '2027-01-07' }), 5);
  await server.travelTo(afterNoon(DAY));
  await pro.patch(`/jobs/${job.id}/status`, { status: 'cancelled' });
  const books = await booksOf(pro);

  await pro.delete(`/me/clients/${client.id}?forget=true`);
  expect(await findInDatabase(server.db, ['Philomena', 'Larch Walk'])).toEqual([]);
  expect(await booksOf(pro)).toEqual(books);
  expect((await newInvoice(pro, (await newOwnJob(pro)).id)).number).toBe('INV-2');
});

test('what an operator removes leaves the invoices that copied it, and no amount changes', async () => {
  const { customer, pro, jobIds } = await invoicedPair('four');
  const [operator, books] = [await newOperator(server), await booksOf(pro)];
  for (const [reporter, kind, id, sought] of [
    [customer, 'job', jobIds[0], /^(service_name|business_detail https)/],
    [pro, 'job', jobIds[0], /^address/],
    [pro, 'profile', customer.id, /^name/],
  ] as const) {
    const { body } = await report(reporter, kind, { id });
    const items = (await itemsOf(operator, body)).filter((item) => sought.test(`${item.kind} ${item.text}`));
    await uphold(operator, body, items);
  }

  expect((await papersOf(customer))[0]).toMatchObject({
    title: 'Service',
    clientName: 'Customer',
    clientAddress: null,
  });
  expect((await papersOf(pro))[0].howToPay).toMatchObject({ paymentUrl: null, paymentNote: 'firm-four' });
  expect(await booksOf(pro)).toEqual(books);
});
