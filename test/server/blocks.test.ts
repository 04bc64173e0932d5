import { expect, test } from 'vitest';
import { bookingRequest, inboxOf, newBooking, newCustomer, newTradesperson, PARIS } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

test.each(['customer', 'tradesperson'])(
  'a block by the %s parts the two, but allows a review',
  async (role) => {
    const [customer, pro, neighbour] = await Promise.all([
      newCustomer(server),
      newTradesperson(server),
      newCustomer(server),
    ]);
    const [blocker, blocked] = role === 'customer' ? [customer, pro] : [pro, customer];
    const begun = await newBooking(customer, pro, { status: 'in_progress' });
    const future = await newBooking(customer, pro, { status: 'confirmed', slotStart: '2027-01-12T09:00Z' });
    const unrelated = await newBooking(neighbour, pro, { slotStart: '2027-01-13T09:00Z' });
    const finds = async (person) =>
      JSON.stringify(await person.get(`/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=5`)).includes(
        pro.id,
      );
    const bookAgain = () =>
      customer.send('POST', '/bookings', bookingRequest(pro, { slotStart: future.slotStart }));

    await Promise.all([1, 2].map(() => blocker.put(`/me/blocks/${blocked.id}`)));
    await blocked.delete(`/me/blocks/${blocker.id}`);

    expect([await finds(customer), await finds(neighbour)]).toEqual([false, true]);
    expect((await blocked.get(`/bookings/${future.id}`)).status).toBe('cancelled');
    expect((await neighbour.get(`/bookings/${unrelated.id}`)).status).toBe('requested');
    expect((await inboxOf(blocked))[0]).toMatchObject({
      bookingId: future.id,
      title: 'Booking cancelled',
    });
    expect((await bookAgain()).status).toBe(404);
    expect((await blocked.send('POST', `/bookings/${begun.id}/messages`, { text: 'Hello?' })).status).toBe(
      409,
    );
    expect((await blocker.get('/me/blocks')).items).toMatchObject([{ displayName: blocked.displayName }]);
    expect(await blocked.get(`/me/blocks/${blocker.id}`)).toEqual({ blocked: false });
    expect((await blocked.get('/me/export')).blocks).toEqual([]);
    await pro.patch(`/bookings/${begun.id}/status`, { status: 'completed' });
    expect((await customer.send('POST', '/reviews', { bookingId: begun.id, stars: 1 })).status).toBe(201);

    await blocker.delete(`/me/blocks/${blocked.id}`);
    const again = await bookAgain();
    expect([await finds(customer), again.status]).toEqual([true, 201]);
    const confirmed = await pro.patch(`/bookings/${again.body.id}/status`, { status: 'confirmed' });
    expect(confirmed.addressLine).toBe(again.body.addressLine);
    expect((await pro.get(`/bookings/${begun.id}`)).addressLine).toBeNull();
  },
);

test('the list pages, names no stranger, and never holds oneself', async () => {
  const [pro, first, second] = await Promise.all([
    newTradesperson(server),
    newCustomer(server),
    newCustomer(server),
  ]);
  expect((await pro.send('PUT', `/me/blocks/${pro.id}`)).code).toBe('invalid');
  for (const { id } of [first, second]) await pro.put(`/me/blocks/${id}`);
  const page = await pro.get('/me/blocks?limit=1');
  expect(page.items).toMatchObject([{ id: second.id, displayName: 'Customer' }]);
  expect(await pro.get(`/me/blocks?cursor=${page.nextCursor}`)).toMatchObject({
    items: [{ id: first.id }],
    nextCursor: null,
  });
});
