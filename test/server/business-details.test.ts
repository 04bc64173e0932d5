import { transferCode } from '@tradesman/server/modules/billing/transfer-code';
import { beforeAll, expect, test } from 'vitest';
import { businessOf, credit, IBAN, newInvoice, newInvoicedJob, pay, saveBusiness } from '../support/invoices';
import { mailTo } from '../support/mail';
import { inboxOf, newTradesperson, type Tradesperson } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
let plumber: Tradesperson;
beforeAll(async () => void (plumber = await newTradesperson(server)));

const trySaving = (pro, changes) => pro.send('PUT', '/me/business', businessOf(changes));

test.each([
  ['fr14 2004 1010 0505 0001 3m02 606', 'pay.example/marais', 'https://pay.example/marais'],
  [
    'IBAN\u00a0: FR14\u00a02004\u202f1010 0505 0001 3M02 606\n',
    ' HTTPS://Pay.Example ',
    'https://pay.example/',
  ],
  ['\u202aFR14-2004-1010-0505-0001-3M02-606\u202c', 'pay.example:8443/a', 'https://pay.example:8443/a'],
])('%j and %j are read as people mean them', async (iban, paymentUrl, url) => {
  expect(await saveBusiness(plumber, { iban, paymentUrl })).toMatchObject({ iban: IBAN, paymentUrl: url });
});

test.each([
  'http://pay.example',
  'javascript:alert(1)',
  'https://bank.example@pay.example',
  'ann@pay.example',
  'https://192.0.2.1/pay',
  'cash',
  'https://pay.example/a or cash',
])('%s is no payment link, and a mistyped IBAN is named with it', async (paymentUrl) => {
  const { body } = await trySaving(plumber, { paymentUrl, iban: IBAN.replace('14', '41') });
  expect(Object.keys(body.error.fields)).toEqual(['iban', 'paymentUrl']);
});

test('the password is needed, and guesses at it are throttled', async () => {
  const pro = await newTradesperson(server);
  for (let guess = 0; guess < 10; guess++)
    expect((await trySaving(pro, { currentPassword: 'a guess' })).body.error.fields).toHaveProperty(
      'currentPassword',
    );
  expect((await trySaving(pro, {})).code).toBe('rate_limited');
  expect(await pro.get('/me/business')).toMatchObject({ legalName: null, iban: null });
});

test('the owner is told of each change to the ways to pay, even with alerts off', async () => {
  const pro = await newTradesperson(server);
  await saveBusiness(pro);
  await saveBusiness(pro, { legalName: 'Marais & Fils' });
  await mailTo(server, pro.email);
  await pro.patch('/me', { notificationsOn: false });
  await saveBusiness(pro, { paymentUrl: 'pay.example' });

  const told = [
    (await inboxOf(pro)).map(({ title }) => title),
    (await mailTo(server, pro.email)).map(({ subject }) => subject),
  ];
  expect(told.map((titles) => titles.filter((title) => title.includes('payment details')).length)).toEqual([
    2, 2,
  ]);
});

test('an invoice takes the first details and ways to pay that are given, and then never changes', async () => {
  const { customer, pro, invoice } = await newInvoicedJob(server);
  const read = () => customer.get(`/invoices/${invoice.id}`);
  await pro.patch('/me', { displayName: 'Bastille Plumbing' });
  await customer.patch('/me', { displayName: 'Camille Martin' });
  expect(await read()).toEqual(invoice);

  await saveBusiness(pro, { iban: '', paymentNote: ' ' });
  await saveBusiness(pro, { legalName: 'Second SARL', paymentUrl: 'https://pаy.example/marais' });
  const completed = await read();
  expect(completed).toMatchObject({
    sellerName: 'Marais Plumbing SARL',
    seller: { address: '3 Rue du Modèle\n75003 Paris' },
    // That link was typed with a Cyrillic letter.
    howToPay: { iban: IBAN, paymentHost: 'xn--py-7kc.example' },
  });

  await saveBusiness(pro, { legalName: 'Third SARL', iban: 'DE89370400440532013000' });
  expect(await read()).toEqual(completed);
  expect(await credit(pro, invoice)).toMatchObject({ seller: completed.seller, howToPay: null });
});

test('the transfer code is for the euros that are still due to a SEPA account', async () => {
  const { pro, jobId, invoice } = await newInvoicedJob(server);
  const codeOf = async (paper) => (await paper).howToPay.transferCode;
  await saveBusiness(pro);
  expect(await codeOf(pay(pro, invoice, 19.9))).toBe(
    `BCD\n002\n1\nSCT\n\nMarais Plumbing SARL\n${IBAN}\nEUR100.10\n\n\nINV-1`,
  );
  expect(await codeOf(pay(pro, invoice, 100.1))).toBeNull();
  expect(await codeOf(newInvoice(pro, jobId, 10, { currency: 'GBP' }))).toBeNull();
  expect(await codeOf(newInvoice(pro, jobId, 1_000_000_000))).toBeNull();
  await saveBusiness(pro, { iban: 'TR330006100519786457841326' });
  expect(await codeOf(newInvoice(pro, jobId))).toBeNull();
});

test.each(['ễ'.repeat(140), `a${'🔧'.repeat(60)}`])(
  'a long name is cut to fit the code whole: %#',
  (name) => {
    const iban = 'MT84MALT011000012345MTLCAST001S';
    const code = transferCode({ name, iban, euros: 999_999_999.99, reference: 'INV-1000049998' })!;
    expect(Buffer.byteLength(code)).toBeLessThanOrEqual(331);
    expect(Buffer.from(code).toString()).toBe(code);
  },
);
