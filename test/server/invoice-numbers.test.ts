import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { credit, newInvoice, newInvoicedJob } from '../support/invoices';
import { inboxOf, newOwnJob, newTradesperson } from '../support/people';
import { quoteOf } from '../support/quotes';
import { startServerProcess, type ServerProcess } from '../support/server-process';
import { times } from '../support/times';
import { useServer } from './use-server';

const server = useServer();
let other: ServerProcess;
beforeAll(async () => void (other = await startServerProcess(server.databaseUrl)));
afterAll(() => other.stop());

const onBoth = (person, send) => Promise.all([person, other.as(person)].map(send)) as Promise<any[]>;
const series = (letters, count) => Array.from({ length: count }, (_, nth) => `${letters}-${nth + 1}`);

test('numbers have no gap or repeat while servers race, requests are refused and replies are lost', async () => {
  const { pro, jobId } = await newInvoicedJob(server);
  const jobIds = [jobId, (await newOwnJob(pro)).id];
  const answers = await times(24, async (nth) => {
    // Each is sent to both servers under one key, as after a lost reply.
    const body = quoteOf(10, nth % 3 === 0 ? { dueDate: '2020-01-01' } : {});
    const key = { 'idempotency-key': `invoice-${nth}` };
    const replies = await onBoth(pro, ({ send }) =>
      send('POST', `/jobs/${jobIds[nth % 2]}/invoices`, body, key),
    );
    expect(replies[1].body).toEqual(replies[0].body);
    if (nth % 3 === 1) {
      const credits = await onBoth(pro, ({ send }) => send('POST', `/invoices/${replies[0].body.id}/credit`));
      expect(credits.map(({ status }) => status).sort((a, b) => a - b)).toEqual([201, 409]);
    }
    return replies[0].status;
  });

  expect(answers).toEqual(answers.map((_, nth) => (nth % 3 === 0 ? 400 : 201)));
  const numbers = (await pro.get('/me/invoices?limit=100')).items.map(({ number }) => number).reverse();
  expect(numbers.filter((number) => number.startsWith('INV'))).toEqual(series('INV', 17));
  expect(numbers.filter((number) => number.startsWith('CN'))).toEqual(series('CN', 8));
});

test('an invoice that is refused after it has taken a number gives it back', async () => {
  const { pro, jobId } = await newInvoicedJob(server);
  const fill = (bytes) =>
    sql`update businesses set bytes = ${bytes} where user_id = ${pro.id}`.execute(server.db);
  await fill(100 * 2 ** 20);
  expect((await pro.send('POST', `/jobs/${jobId}/invoices`, quoteOf(10))).code).toBe('too_large');
  await fill(0);
  expect((await newInvoice(pro, jobId)).number).toBe('INV-2');
});

test('the first invoice fixes the first number and the letters', async () => {
  const pro = await newTradesperson(server);
  const job = await newOwnJob(pro);
  const startAt = async (firstInvoiceNumber) =>
    (await pro.send('PUT', '/me/first-invoice-number', { firstInvoiceNumber })).status;
  await pro.patch('/me', { language: 'fr' });
  await startAt(7);
  await startAt(2027_001);
  const first = await newInvoice(pro, job.id, 10, { language: 'en' });

  await pro.patch('/me', { language: 'en' });
  expect([await startAt(1), await startAt(2027_001)]).toEqual([409, 200]);
  const papers = [first, await newInvoice(pro, job.id), await credit(pro, first)];
  expect(papers.map(({ number }) => number)).toEqual(['F-2027001', 'F-2027002', 'AV-1']);
});

test('racing payments never pass what is due, and one removed twice is taken off once', async () => {
  const { pro, invoice } = await newInvoicedJob(server);
  const path = `/invoices/${invoice.id}`;
  const replies = await times(3, () =>
    onBoth(pro, ({ send }) => send('POST', `${path}/payments`, { amount: 50 })),
  );
  expect(
    replies
      .flat()
      .map(({ status }) => status)
      .sort((a, b) => a - b),
  ).toEqual([201, 201, 400, 400, 400, 400]);

  const { payments } = await pro.get(path);
  await onBoth(pro, (via) => via.delete(`${path}/payments/${payments[0].id}`));
  expect(await pro.get(path)).toMatchObject({ paid: 50, due: 70, payments: [payments[1]] });
});

test('two servers remind each party of an overdue invoice once', async () => {
  const { customer, pro, invoice } = await newInvoicedJob(server);
  for (const instant of ['2027-01-22T09:00Z', '2027-02-22T09:00Z'])
    await Promise.all([server, other].map((each) => each.travelTo(instant)));
  const titles = async (person) =>
    (await inboxOf(person)).filter(({ invoiceId }) => invoiceId === invoice.id).map(({ title }) => title);
  expect(await titles(pro)).toEqual(['Camille Durand still owes you €120.00']);
  expect(await titles(customer)).toEqual([
    'Marais Plumbing is waiting for your payment',
    'Marais Plumbing sent you an invoice',
  ]);
});
