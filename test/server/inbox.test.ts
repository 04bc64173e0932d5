import { expect, test } from 'vitest';
import { signInAgain } from '../support/sign-in';
import { inboxOf, newBooking, newCustomer, newParties, THURSDAY_NOON } from '../support/people';
import { openStream } from '../support/stream';
import { useServer } from './use-server';

const server = useServer();

test('the inbox pages newest first, counts the unread, and marks them read up to the one seen', async () => {
  const [customer, plumber] = await newParties(server);
  const booking = await newBooking(customer, plumber, { status: 'completed' });

  const first = await customer.get('/notifications?limit=2');
  const second = await customer.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
  expect(first.items.map(({ title }) => title)).toEqual([
    'Marais Plumbing finished the work',
    'Marais Plumbing started work',
  ]);
  expect(second).toMatchObject({
    items: [
      {
        userId: customer.id,
        bookingId: booking.id,
        kind: 'status_change',
        read: false,
        createdAt: THURSDAY_NOON,
      },
    ],
    nextCursor: null,
  });

  const upTo = first.items[1].id;
  expect((await plumber.send('POST', '/notifications/read', { upTo })).status).toBe(404);
  expect((await plumber.send('POST', `/notifications/${upTo}/alerted`)).status).toBe(404);
  expect(await customer.get('/notifications/unread')).toEqual({ count: 3 });
  await customer.post('/notifications/read', { upTo });
  expect(await customer.get('/notifications/unread')).toEqual({ count: 1 });
  expect((await inboxOf(customer)).map(({ read }) => read)).toEqual([false, true, true]);
  expect(await plumber.get('/notifications/unread')).toEqual({ count: 1 });
});

test('every device of the recipient hears, nobody else does, and a sign-out ends only its own stream', async () => {
  const [customer, plumber] = await newParties(server);
  const tablet = await signInAgain(server, plumber);
  const onPhone = await openStream(server, plumber);
  const onTablet = await openStream(server, tablet);
  const customers = await openStream(server, customer);

  const { id } = await newBooking(customer, plumber, { status: 'confirmed' });
  for (const stream of [onPhone, onTablet]) {
    await expect
      .poll(() => stream.messages)
      .toMatchObject([{ title: 'Camille Durand sent you a request', data: { bookingId: id } }]);
  }
  await expect
    .poll(() => customers.messages)
    .toMatchObject([{ title: 'Marais Plumbing confirmed your booking' }]);

  await tablet.post('/auth/signout');
  await expect.poll(() => onTablet.ended).toBe(true);
  await customer.patch(`/bookings/${id}/status`, { status: 'cancelled' });
  await expect.poll(() => onPhone.messages).toHaveLength(2);
});

test('a stream ends even if news of its sign-out arrives while it is still opening', async () => {
  const customer = await newCustomer(server);
  const earlier = await openStream(server, customer);
  // The session is put back, so the next stream passes its checks as one that began before the sign-out would.
  const session = await server.db
    .deleteFrom('sessions')
    .where('userId', '=', customer.id)
    .returningAll()
    .execute();
  await server.db.insertInto('sessions').values(session).execute();
  await expect.poll(() => earlier.ended).toBe(true);

  const overtaken = await openStream(server, customer);
  await expect.poll(() => overtaken.ended).toBe(true);
});

test('with notifications off, news still reaches the inbox and the screen, but asks for no alert', async () => {
  const [customer, plumber] = await newParties(server);
  await customer.patch('/me', { notificationsOn: false });
  const stream = await openStream(server, customer);
  await newBooking(customer, plumber, { status: 'confirmed' });

  await expect.poll(() => stream.messages).toMatchObject([{ data: { alertKey: null } }]);
  expect(await inboxOf(customer)).toHaveLength(1);
});

test('each change of status says who made it and what to do next, under a subkind of its own', async () => {
  const [customer, plumber] = await newParties(server);
  const latest = async () => {
    const { kind, subkind, title, body } = (await inboxOf(customer))[0];
    return `${kind} ${subkind} | ${title} | ${body}`;
  };
  const declined = await newBooking(customer, plumber);
  await plumber.patch(`/bookings/${declined.id}/status`, { status: 'declined' });
  expect(await latest()).toBe(
    'status_change declined | Marais Plumbing declined your request | They cannot take “Fix a leak” on Monday 11 January at 10:00. You can send the job to someone else.',
  );
  await newBooking(customer, plumber, { status: 'completed' });
  expect(await latest()).toBe(
    'status_change completed | Marais Plumbing finished the work | “Fix a leak” is done. Leave a review to say how it went.',
  );

  await customer.patch('/me', { language: 'fr' });
  const cancelled = await newBooking(customer, plumber, { status: 'confirmed' });
  await plumber.patch(`/bookings/${cancelled.id}/status`, { status: 'cancelled' });
  expect(await latest()).toBe(
    'status_change cancelled | Marais Plumbing a annulé la réservation | L’intervention «\u00a0Fix a leak\u00a0» n’aura pas lieu le lundi 11 janvier à 10:00. Vous pouvez faire appel à un autre artisan.',
  );
});
