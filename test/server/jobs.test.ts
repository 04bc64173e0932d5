import { expect, test } from 'vitest';
import { newBooking, newCustomer, newParties, newTradesperson, PARIS } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

test('a job shows each party its bookings, and no more than those do', async () => {
  const [customer, plumber] = await newParties(server);
  const booking = await newBooking(customer, plumber, { accessNotes: 'Code 1234' });
  const path = `/jobs/${booking.jobId}`;
  expect(await customer.get(path)).toMatchObject({
    id: booking.jobId,
    tradespersonId: plumber.id,
    accessNotes: 'Code 1234',
    bookings: [booking],
  });
  expect(await plumber.get(path)).toMatchObject({
    addressLine: null,
    accessNotes: null,
    lat: 48.86,
    lon: 2.35,
  });

  const confirmed = await plumber.patch(`/bookings/${booking.id}/status`, { status: 'confirmed' });
  expect(await plumber.get(path)).toMatchObject({
    accessNotes: 'Code 1234',
    ...PARIS,
    bookings: [confirmed],
  });
  for (const stranger of [await newCustomer(server), await newTradesperson(server)])
    expect((await stranger.send('GET', path)).code).toBe('not_found');
});

test('a new booking is answered just as it is read afterwards', async () => {
  const [customer, plumber] = await newParties(server);
  const first = await newBooking(customer, plumber);
  const { body: second } = await customer.send('POST', '/bookings', {
    ...first,
    slotStart: '2027-01-12T09:00Z',
    flat: '2B',
  });
  expect(second).toEqual(await customer.get(`/bookings/${second.id}`));
  expect(second.jobId).not.toBe(first.jobId);
  expect((await plumber.get('/me/export')).clients).toMatchObject([{ userId: customer.id }]);
});
