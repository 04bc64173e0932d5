import { expect, test } from 'vitest';
import { bookingRequest, markSuspended, newParties } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const seen = { priceFrom: 60.5, currency: 'EUR', durationMinutes: 60 };

test.each([
  { priceFrom: 95 },
  { priceFrom: 60.49 },
  { priceFrom: null },
  { currency: 'GBP' },
  { durationMinutes: 120 },
])('after a change to %j, a request is refused until the customer has seen it', async (change) => {
  const [customer, plumber] = await newParties(server, { service: seen });
  await plumber.patch(`/me/services/${plumber.serviceId}`, change);

  const refusal = await customer.send('POST', '/bookings', bookingRequest(plumber, { seen }));
  expect(refusal).toMatchObject({ status: 409, code: 'offer_changed' });
  expect((await customer.get('/bookings')).items).toEqual([]);

  const current = { ...seen, ...change };
  expect(await customer.post('/bookings', bookingRequest(plumber, { seen: current }))).toMatchObject(current);
});

test('the currency may be left out, and a duration that no longer fits the slot is still a changed offer', async () => {
  const [customer, plumber] = await newParties(server, { service: seen });
  const request = bookingRequest(plumber, { seen: { priceFrom: 60.5, durationMinutes: 60 } });
  await plumber.patch(`/me/services/${plumber.serviceId}`, { durationMinutes: 480 });
  expect((await customer.send('POST', '/bookings', request)).code).toBe('offer_changed');

  await plumber.patch(`/me/services/${plumber.serviceId}`, { durationMinutes: 60 });
  expect((await customer.send('POST', '/bookings', request)).status).toBe(201);
});

test('a refusal says whether the service or the tradesperson has gone', async () => {
  const [customer, plumber] = await newParties(server);
  const { id: keptId } = await plumber.post('/me/services', { ...seen, name: 'Fit a tap' });
  const refusalOf = async (serviceId: string) =>
    (await customer.send('POST', '/bookings', bookingRequest(plumber, { serviceId }))).body.error;

  await plumber.delete(`/me/services/${plumber.serviceId}`);
  expect(await refusalOf(plumber.serviceId)).toEqual({
    code: 'not_found',
    message: 'This service is no longer offered.',
  });

  await markSuspended(server, plumber);
  expect(await refusalOf(keptId)).toEqual({
    code: 'not_found',
    message: 'This tradesperson is not taking bookings.',
  });
});
