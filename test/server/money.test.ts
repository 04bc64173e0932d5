import { beforeAll, expect, test } from 'vitest';
import { inboxOf, newBooking, newParties, newTradesperson, type Tradesperson } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
let pro: Tradesperson;
beforeAll(async () => void (pro = await newTradesperson(server)));

const TWO_DECIMALS = 'An amount in EUR has at most 2 decimals.';
const NO_DECIMALS = 'An amount in JPY has no decimals.';
const NOT_A_CURRENCY = 'This is not a currency. Use an ISO 4217 code, such as EUR.';

test.each([
  [19.999, 'EUR', { priceFrom: TWO_DECIMALS }],
  [10.5, 'JPY', { priceFrom: NO_DECIMALS }],
  [10000.5, 'jpy', { priceFrom: NO_DECIMALS }],
  [80, 'ABC', { currency: NOT_A_CURRENCY }],
  [null, 'ABC', { currency: NOT_A_CURRENCY }],
])('a service at %j %s is refused with its cause', async (priceFrom, currency, fields) => {
  const { body } = await pro.send('POST', '/me/services', { name: 'Fit a tap', priceFrom, currency });
  expect(body.error.fields).toEqual(fields);
});

test.each([
  [12.345, 'KWD'],
  [19.99, 'EUR'],
  [99_999_999.99, 'EUR'],
  [10_000, 'JPY'],
  [1500.5, 'ALL'],
])('a service at %d %s is stored exactly', async (priceFrom, currency) => {
  const service = { name: 'Fit a tap', priceFrom, currency };
  expect(await pro.post('/me/services', service)).toMatchObject(service);
});

test('a new price is checked against the stored currency, and a new currency against the stored price', async () => {
  const saved = await pro.post('/me/services', { name: 'Fit a tap', priceFrom: 70.5, currency: 'EUR' });
  const path = `/me/services/${saved.id}`;
  const faultsOf = async (change) => (await pro.send('PATCH', path, change)).body.error?.fields;

  expect(await faultsOf({ priceFrom: 19.999 })).toEqual({ priceFrom: TWO_DECIMALS });
  expect(await faultsOf({ currency: 'JPY' })).toEqual({ priceFrom: NO_DECIMALS });
  expect(await faultsOf({ name: 'Fit a bath', currency: 'ABC' })).toEqual({ currency: NOT_A_CURRENCY });
  expect(await pro.patch(path, { currency: 'KWD' })).toEqual({ ...saved, currency: 'KWD' });
  expect(await pro.patch(path, { priceFrom: 12.345 })).toMatchObject({ priceFrom: 12.345, currency: 'KWD' });
});

test.each([
  ['EUR', 19.999, 'at most 2 decimals', 19.99, '19.99'],
  ['JPY', 10.5, 'no decimals', 10_000, '10,000'],
  ['KWD', 12.3456, 'at most 3 decimals', 12.345, '12.345'],
  ['IQD', 12.3456, 'at most 3 decimals', 12.5, '12.500'],
])('a proposed price has the decimals of a booking in %s', async (currency, inexact, cause, price, shown) => {
  const [customer, plumber] = await newParties(server, { service: { currency } });
  const path = `/bookings/${(await newBooking(customer, plumber)).id}/proposals`;
  expect((await plumber.send('POST', path, { price: inexact })).body.error.fields.price).toContain(cause);

  const { id } = await plumber.post(path, { price });
  expect((await inboxOf(customer))[0].body).toContain(`${shown} for`);
  expect((await customer.patch(`${path}/${id}`, { status: 'accepted' })).agreedPrice).toBe(price);
});
