import { expect, test } from 'vitest';
import { confirmEmail, mailedResetCode, mailTo } from '../support/mail';
import {
  newBooking,
  newCustomer,
  newOwnJob,
  newParties,
  newTradesperson,
  PARIS,
  type Person,
} from '../support/people';
import { newQuotedJob } from '../support/quotes';
import { statusOfMe } from '../support/sign-in';
import { useServer } from './use-server';

const server = useServer();

/** Asks for a code, and gives a way to try it. That answers with the error's code, or "done". */
async function startReset({ email }: Person) {
  await server.anonymous.post('/auth/reset', { email });
  const mailed = await mailedResetCode(server, email);
  return async (proof?: string, code = mailed) => {
    const body = { email, code, password: 'brass tap in the yard', proof };
    return (await server.anonymous.send('POST', '/auth/reset/confirm', body)).code ?? 'done';
  };
}

test('the stranger behind a mistyped address cannot reset their way to a booking, and has 5 guesses', async () => {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber, { addressLine: 'Flat 2, 8 Example Road' });
  const reset = await startReset(customer);
  expect(await reset()).toBe('proof_required');
  for (const guess of ['Flat 2', 'Example Road', '8', '…', 'Flat 2, 8 Example Road, or 9'])
    expect(await reset(guess), guess).toBe('bad_code');
  expect(await reset('Flat 2, 8 Example Road')).toBe('bad_code');
  expect(await statusOfMe(customer)).toBe(200);
});

test('a missing proof spends no try, and is named only to someone with the right code', async () => {
  const customer = await newCustomer(server);
  await customer.patch('/me', { phone: '+33639981234' });
  const reset = await startReset(customer);
  expect(await reset(undefined, '00000000')).toBe('bad_code');
  for (let count = 0; count < 6; count++) expect(await reset(' ')).toBe('proof_required');
  expect(await reset('+33639981234')).toBe('done');
  expect((await mailTo(server, customer.email)).at(-1)!.subject).toBe('Your password was changed');
});

test('the phone number and the streets count as their owner would type them', async () => {
  const [customer, plumber] = await newParties(server);
  await customer.patch('/me', { phone: '+44 7700 900123' });
  await customer.post('/me/addresses', {
    line: '3 Rue de l’Église',
    postcode: '75015',
    city: 'Paris',
    ...PARIS,
  });
  await newBooking(customer, plumber);
  for (const proof of [
    '07700 900123',
    '0044 7700-900123',
    '3, RUE DE L EGLISE',
    "3 rue de l'Eglise, Paris",
    '12 rue exemple',
    '12 Rue Exemple 75004 Paris',
  ])
    expect(await (await startReset(customer))(proof), proof).toBe('done');
});

test.each([
  ['12 Broadway, Ludlow', 'Broadway', '12 Broadway'],
  ['Hauptstraße 5, Berlin', 'Berlin', 'Hauptstrasse 5'],
  ['14 Corve St, Ludlow, Shropshire, SY8 1DA', 'SY8 1DA', '14 Corve St'],
  ['5 Mill Street, Ludlow SY8 1AZ', 'Mill Street, Ludlow', '5 Mill Street, Ludlow'],
  ['12, rue Exemple, 75004 Paris', '12', '12 rue Exemple Paris'],
  ['Flat 2, 8 Example Road, Leeds', 'Flat 2', '8 Example Road'],
  ['8 Example Road, Leeds', 'Flat 8', 'Flat 2, 8 Example Road'],
  ['Rose Cottage, Church Lane, Bibury', 'Rose Cottage', 'Rose Cottage, Church Lane'],
])('for a booking at "%s", "%s" is no proof and "%s" is', async (addressLine, tooLittle, enough) => {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber, { addressLine });
  const reset = await startReset(customer);
  expect([await reset(tooLittle), await reset(enough)]).toEqual(['bad_code', 'done']);
});

test('a tradesperson with no phone number is asked for proof, however they came to hold a client’s street', async () => {
  const addressLine = '9 Broad Street, Ludlow';
  const ways = [
    async (pro) => newBooking(await newCustomer(server), pro, { addressLine }),
    (pro) => newOwnJob(pro, { addressLine }),
    (pro) => pro.post('/me/clients', { name: 'Mrs Patel', addressLine }),
  ];
  for (const comeToHoldIt of ways) {
    const plumber = await newTradesperson(server, { availability: { autoConfirm: 'everyone' } });
    await comeToHoldIt(plumber);
    const reset = await startReset(plumber);
    expect([await reset(), await reset('9 Broad Street')]).toEqual(['proof_required', 'done']);
  }
});

test('a tradesperson’s streets are those of jobs that they confirmed, not of anyone’s request', async () => {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber, { status: 'confirmed' });
  await newBooking(customer, plumber, { slotStart: '2027-01-12T09:00Z', addressLine: '1 Planted Street' });
  await plumber.put('/me/availability', {
    ...(await plumber.get('/me/availability')),
    autoConfirm: 'everyone',
  });
  await newBooking(customer, plumber, { slotStart: '2027-01-13T09:00Z', addressLine: '1 Planted Street' });
  const reset = await startReset(plumber);
  expect([await reset('1 Planted Street'), await reset('12 Rue Exemple')]).toEqual(['bad_code', 'done']);
});

test('an enquiry’s street is its customer’s proof, and a tradesperson’s only for want of better', async () => {
  const [customer, mason] = await newParties(server);
  await newQuotedJob(customer, mason);
  for (const person of [customer, mason]) {
    const reset = await startReset(person);
    expect([await reset(), await reset('12 Rue Exemple')]).toEqual(['proof_required', 'done']);
  }

  const [stranger, painter] = await newParties(server);
  await newQuotedJob(stranger, painter);
  await newOwnJob(painter, { addressLine: '4 Model Lane' });
  await painter.post('/me/clients', { name: 'Mr Okafor', addressLine: 'Paris' });
  const reset = await startReset(painter);
  for (const guess of ['12 Rue Exemple', 'Paris']) expect(await reset(guess), guess).toBe('bad_code');
  expect(await reset('4 Model Lane')).toBe('done');
});

test('a quoted job’s street counts once the tradesperson has started work there', async () => {
  const [customer, mason] = await newParties(server);
  await mason.patch('/me', { phone: '+33639981234' });
  const { bookings } = await newQuotedJob(customer, mason);
  await mason.patch(`/bookings/${bookings[0]!.id}/status`, { status: 'in_progress' });
  expect(await (await startReset(mason))('12 Rue Exemple')).toBe('done');
});

test('no proof is asked through a confirmed address, or of an account that holds none', async () => {
  const [confirmed, empty] = await Promise.all([newCustomer(server), newCustomer(server)]);
  await confirmed.patch('/me', { phone: '+33639981234' });
  await confirmEmail(server, confirmed);
  for (const person of [confirmed, empty]) expect(await (await startReset(person))()).toBe('done');
});
