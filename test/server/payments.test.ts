import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { credit, newInvoice, newInvoicedJob, pay, spreadsheetOf } from '../support/invoices';
import { mailTo } from '../support/mail';
import { afterNoon, inboxOf, newOwnJob, newTradesperson } from '../support/people';
import { passQueueTime } from '../support/queue';
import { openStream } from '../support/stream';
import { useServer } from './use-server';

const server = useServer();

const noticesOf = async (person, { id }) =>
  (await inboxOf(person)).filter(({ invoiceId }) => invoiceId === id);

test('a payment is exact, no more than is due, and not in the future', async () => {
  const { customer, pro, invoice } = await newInvoicedJob(server);
  const refusal = async (payment) =>
    (await pro.send('POST', `/invoices/${invoice.id}/payments`, payment)).body.error?.message;
  expect(await pay(pro, invoice, 0.1, { method: 'cash' })).toMatchObject({
    due: 119.9,
    payments: [{ amount: 0.1, method: 'cash', paidOn: '2027-01-07' }],
  });
  expect(await refusal({ amount: 119.91 })).toBe('This is more than the €119.90 that is due.');
  expect(await refusal({ amount: 1.005 })).toBe('An amount in EUR has at most 2 decimals.');
  expect(await refusal({ amount: 1, paidOn: '2027-01-08' })).toBe('Choose today or an earlier day.');
  const nothing = await pro.send('POST', `/invoices/${invoice.id}/payments`, { amount: 0 });
  expect(nothing.body.error.fields).toEqual({ amount: 'Enter more than 0.' });

  expect(await pay(pro, invoice, 119.9)).toMatchObject({ status: 'paid', due: 0 });
  expect(await refusal({ amount: 1 })).toBe('Nothing is due on this invoice.');
  expect((await noticesOf(customer, invoice)).slice(0, 2)).toMatchObject([
    {
      kind: 'payment',
      title: 'Marais Plumbing received your €119.90',
      body: 'Invoice INV-1 is paid in full.',
    },
    { body: '€119.90 is left to pay on invoice INV-1.' },
  ]);
});

test('payments and credits agree with a plain model, on the job, in the takings and in the spreadsheet', async () => {
  const step = fc.record({
    action: fc.constantFrom('issue', 'pay', 'pay', 'payAll', 'remove', 'credit'),
    which: fc.nat(99),
    cents: fc.integer({ min: 1, max: 9999 }),
    paidOn: fc.constantFrom('2026-01-31', '2026-02-01', '2026-12-31', '2027-01-07'),
  });
  const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);
  const paidOf = ({ payments }, month = '') =>
    sum(payments, (each) => (each.paidOn.startsWith(month) ? each.cents : 0));
  const dueOf = (invoice) => (invoice.credited ? 0 : invoice.cents - paidOf(invoice));

  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 20 }), async (steps) => {
    const pro = await newTradesperson(server);
    const job = await newOwnJob(pro);
    const model: any[] = [];
    for (const [nth, { action, which, paidOn, ...drawn }] of steps.entries()) {
      const invoice = model[which % model.length];
      const path = `/invoices/${invoice?.id}`;
      if (action === 'issue' || !invoice) {
        const cents = drawn.cents * 3;
        model.push({ id: (await newInvoice(pro, job.id, cents / 100)).id, cents, payments: [] });
      } else if (action === 'credit') {
        expect((await pro.send('POST', `${path}/credit`)).status).toBe(invoice.credited ? 409 : 201);
        invoice.credited = true;
      } else if (action === 'remove') {
        if (invoice.payments.length > 0) await pro.delete(`${path}/payments/${invoice.payments.shift().id}`);
      } else {
        const cents = (action === 'payAll' && dueOf(invoice)) || drawn.cents;
        const send = () =>
          pro.send(
            'POST',
            `${path}/payments`,
            { amount: cents / 100, paidOn },
            { 'idempotency-key': `payment-${nth}` },
          );
        const [{ status, body }] = await Promise.all([send(), send()]);
        expect(status === 201).toBe(cents <= dueOf(invoice));
        const added = body.payments?.find(({ id }) => !invoice.payments.some((known) => known.id === id));
        if (added) invoice.payments.push({ id: added.id, cents, paidOn });
      }
    }

    const { invoices } = await pro.get(`/jobs/${job.id}`);
    expect(invoices.filter(({ kind }) => kind === 'invoice')).toMatchObject(
      model.map((each) => ({ paid: paidOf(each) / 100, due: dueOf(each) / 100 })),
    );
    const standing = model.filter(({ credited }) => !credited);
    const rows = await spreadsheetOf(pro);
    expect(
      ['Total', 'Paid', 'Due'].map((column) => sum(rows, (row) => Math.round(row[column] * 100))),
    ).toEqual([({ cents }) => cents, paidOf, dueOf].map((of) => sum(standing, of)));
    const { items } = await pro.get('/me/takings');
    expect(items.map(({ owed }) => owed)).toEqual(standing.length > 0 ? [sum(standing, dueOf) / 100] : []);
    for (const { month, paid } of items[0]?.months ?? [])
      expect(paid, month).toBe(sum(standing, (each) => paidOf(each, month)) / 100);
  });
  await fc.assert(property, { seed: 19, numRuns: 6, endOnFailure: true, unbiased: true });
});

test('takings count money once when an invoice is credited and issued again, and keep currencies apart', async () => {
  const { pro, jobId, invoice } = await newInvoicedJob(server);
  await credit(pro, await pay(pro, invoice, 120));
  await pay(pro, await newInvoice(pro, jobId, 150, { dueDate: '2027-01-07' }), 120);
  await newInvoice(pro, jobId, 5);
  await pay(pro, await newInvoice(pro, jobId, 40, { currency: 'CHF' }), 40, { paidOn: '2026-02-01' });

  server.clock.stopAt(afterNoon(DAY));
  const [euros, francs] = (await pro.get('/me/takings')).items;
  expect(euros).toMatchObject({ currency: 'EUR', owed: 35, unpaidInvoices: 2, overdueInvoices: 1 });
  expect([francs!.months[0], euros!.months[11]]).toEqual([
    { month: '2026-02', paid: 40 },
    { month: '2027-01', paid: 120 },
  ]);
});

test('a correction keeps what was paid, with its dates, once and up to its own total', async () => {
  const { customer, pro, jobId, invoice } = await newInvoicedJob(server);
  await pay(pro, invoice, 40.1, { method: 'cash', paidOn: '2026-12-30' });
  await credit(pro, await pay(pro, invoice, 60.2, { method: 'transfer' }));
  const correct = (total, changes = {}) => newInvoice(pro, jobId, total, { keepPayments: true, ...changes });

  expect((await correct(90, { currency: 'CHF' })).paid).toBe(0);
  expect((await correct(0)).payments).toEqual([]);
  expect(await correct(90)).toMatchObject({
    status: 'paid',
    payments: [
      { amount: 40.1, method: 'cash', paidOn: '2026-12-30' },
      { amount: 49.9, method: 'transfer', paidOn: '2027-01-07' },
    ],
  });
  expect(await pro.get(`/invoices/${invoice.id}`)).toMatchObject({
    paid: 10.3,
    payments: [{ amount: 10.3 }],
  });
  const [euros] = (await pro.get('/me/takings')).items;
  expect(euros!.months.slice(-2).map(({ paid }) => paid)).toEqual([40.1, 49.9]);

  const extra = await correct(25);
  expect(await noticesOf(customer, extra)).toMatchObject([{ body: expect.stringContaining('Pay €14.70') }]);
  expect((await spreadsheetOf(pro)).map(({ Paid }) => Paid).join(' ')).toBe(
    '0.00 0.00 0.00 0.00 90.00 10.30',
  );
});

describe('“I have paid”', () => {
  test('tells the tradesperson once, who records the money or says that it has not come', async () => {
    const { customer, pro, invoice } = await newInvoicedJob(server);
    const path = `/invoices/${invoice.id}/said-paid`;
    await customer.put(path);
    expect(await customer.put(path)).toMatchObject({ due: 120, saidPaidAt: afterNoon(0).toISOString() });
    expect(await noticesOf(pro, invoice)).toMatchObject([{ title: 'Camille Durand says they have paid' }]);

    expect((await pro.delete(path)).saidPaidAt).toBeNull();
    expect((await inboxOf(customer))[0].title).toBe('Marais Plumbing has not received your payment');
    await customer.put(path);
    expect((await pay(pro, invoice, 120)).saidPaidAt).toBeNull();
  });

  test('is no way to flood an inbox', async () => {
    const { customer, pro, invoice } = await newInvoicedJob(server);
    for (const method of Array(4).fill(['PUT', 'DELETE']).flat())
      await customer.send(method, `/invoices/${invoice.id}/said-paid`);
    expect(await noticesOf(pro, invoice)).toHaveLength(3);
  });
});

describe('the reminder of an overdue invoice', () => {
  const MORNING_AFTER = '2027-01-22T07:00Z';

  test.each([MORNING_AFTER, '2027-01-25T00:00Z'])(
    'waits for the morning, then reaches the tradesperson of an own client at the next run, as at %s',
    async (instant) => {
      const pro = await newTradesperson(server);
      const invoice = await pay(pro, await newInvoice(pro, (await newOwnJob(pro)).id), 20);
      await server.travelTo('2027-01-22T06:59Z');
      expect(await noticesOf(pro, invoice)).toEqual([]);
      for (const run of [instant, '2027-01-26T12:00Z']) {
        await server.travelTo(run);
        expect(await noticesOf(pro, invoice)).toMatchObject([{ title: 'Mrs Patel still owes you €100.00' }]);
      }
    },
  );

  test('waits for the morning after a payment is removed at night', async () => {
    const { pro, invoice } = await newInvoicedJob(server);
    const { payments } = await pay(pro, invoice, 120);
    await server.travelTo('2027-01-22T21:00Z');
    await pro.delete(`/invoices/${invoice.id}/payments/${payments[0]!.id}`);
    await server.travelTo('2027-01-23T06:59Z');
    expect(await noticesOf(pro, invoice)).toEqual([]);
    await server.travelTo('2027-01-23T07:00Z');
    expect(await noticesOf(pro, invoice)).toHaveLength(1);
  });

  test('is not for what is paid or credited, nor while a payment is being corrected', async () => {
    const { pro, jobId, invoice } = await newInvoicedJob(server);
    const { payments } = await pay(pro, invoice, 120);
    const cancelled = await newInvoice(pro, jobId);
    await credit(pro, cancelled);
    await server.travelTo(MORNING_AFTER);
    await pro.delete(`/invoices/${invoice.id}/payments/${payments[0]!.id}`);
    await server.travelTo('2027-01-22T07:59Z');
    expect((await inboxOf(pro)).filter(({ kind }) => kind === 'invoice')).toEqual([]);
    await server.travelTo('2027-01-22T08:00Z');
    expect(await noticesOf(pro, invoice)).toHaveLength(1);
  });

  test('asks nothing of a customer who has said that they paid', async () => {
    const { customer, pro, invoice } = await newInvoicedJob(server);
    await customer.put(`/invoices/${invoice.id}/said-paid`);
    await server.travelTo(MORNING_AFTER);
    expect([(await noticesOf(customer, invoice))[0].body, (await noticesOf(pro, invoice))[0].body]).toEqual([
      'If you sent €120.00 for invoice INV-1, you have nothing more to do.',
      'Record €120.00 on invoice INV-1, or say that it has not arrived.',
    ]);
  });

  test('is not delivered once it is no longer true', async () => {
    const { customer, pro, jobId, invoice } = await newInvoicedJob(server);
    await newInvoice(pro, jobId);
    // A silent stream holds each alert back, as an outage would.
    await openStream(server, customer);
    await server.travelTo(MORNING_AFTER);
    await pay(pro, invoice, 120);
    await passQueueTime(server, MINUTE);
    const reminders = (await mailTo(server, customer.email)).filter(({ text }) => text.includes('overdue'));
    expect(reminders.map(({ text }) => /INV-\d/.exec(text)?.[0])).toEqual(['INV-2']);
  });
});

describe('the spreadsheet', () => {
  async function booksOf(name, title) {
    const pro = await newTradesperson(server);
    const job = await newOwnJob(pro, { title, clientId: (await pro.post('/me/clients', { name })).id });
    async function file(language = 'en') {
      const path = '/me/invoices.csv?from=2027-01-07&to=2027-01-08';
      return (await pro.send('GET', path, undefined, { 'accept-language': language })).body.toString();
    }
    return { pro, job, file };
  }

  test('has tax by rate, and credit notes as negative numbers, as Excel reads them in each language', async () => {
    const { pro, job, file } = await booksOf('Zoé "Z" Lebœuf', 'Tap, outside');
    const lines = [20, 5.5].map((taxRate) => ({ description: 'Work', quantity: 1, unitPrice: 100, taxRate }));
    const invoice = await pay(
      pro,
      await newInvoice(pro, job.id, 0, { pricesIncludeTax: false, lines }),
      25.5,
    );
    server.clock.stopAt(afterNoon(DAY));
    await credit(pro, invoice);
    server.clock.stopAt(afterNoon(2 * DAY));
    await newInvoice(pro, job.id);

    expect((await file()).split('\r\n')).toEqual([
      '\ufeffNumber,Type,Issued on,Due on,Client,Job,Currency,Net,Tax,Total,Paid,Due,Last paid on,Cancels,Cancelled by,Net at 5.5%,Tax at 5.5%,Net at 20%,Tax at 20%',
      'INV-1,Invoice,2027-01-07,2027-01-21,"Zoé ""Z"" Lebœuf","Tap, outside",EUR,200.00,25.50,225.50,25.50,0.00,2027-01-07,,CN-1,100.00,5.50,100.00,20.00',
      'CN-1,Credit note,2027-01-08,,"Zoé ""Z"" Lebœuf","Tap, outside",EUR,-200.00,-25.50,-225.50,-25.50,0.00,,INV-1,,-100.00,-5.50,-100.00,-20.00',
      '',
    ]);
    expect(await file('fr')).toContain(';Tap, outside;EUR;-200,00;-25,50;');
  });

  test('keeps users’ text from becoming a formula', async () => {
    const { pro, job } = await booksOf('=SUM(A1:A9)', '-1;@A1');
    await newInvoice(pro, job.id);
    expect(await spreadsheetOf(pro)).toMatchObject([{ Client: "'=SUM(A1:A9)", Job: "'-1;'@A1" }]);
  });

  test('goes on past its first page', async () => {
    const { pro, job } = await booksOf('Ann Cole', 'Tap');
    const { id } = await newInvoice(pro, job.id);
    const { seq, due, lines, taxes, ...row } = await server.db
      .selectFrom('invoices')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    const numbers = Array.from({ length: 450 }, (_, nth) => `INV-${nth + 1}`);
    const copy = { ...row, lines: JSON.stringify(lines), taxes: JSON.stringify(taxes) };
    await server.db
      .insertInto('invoices')
      .values(numbers.slice(1).map((number) => ({ ...copy, id: crypto.randomUUID(), number })))
      .execute();
    expect((await spreadsheetOf(pro)).map((each) => each.Number)).toEqual(numbers);
  });
});
