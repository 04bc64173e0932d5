import { newBooking, newCustomer, newOperator, newTradesperson } from '../support/people';
import { uploadPhoto } from '../support/photos';
import { judge, newQualification } from '../support/qualifications';
import type { TestServer } from '../support/test-server';

/** Two made-up weeks that leave rows in every table and a booking in every state. They end on a Monday at 13:30. */
export async function fillDatabase(server: TestServer, cutOffAlerts: () => Promise<void>) {
  await server.travelTo('2026-12-28T11:00Z');
  const people = await signEveryoneUp(server);
  const { customer, plumber, mason, blocker, leaver, forgotten, suspended, operator } = people;
  const door = { flat: 'Flat 12', accessNotes: 'Door code 4711' };
  const book = (slotStart: string, status?: string, more = {}) =>
    newBooking(customer, plumber, { ...door, slotStart, status, ...more });

  const purged = await newBooking(forgotten, plumber, {
    slotStart: '2026-12-29T09:00Z',
    status: 'completed',
  });
  await forgotten.post('/reviews', { bookingId: purged.id, stars: 3, comment: 'Late, but thorough.' });
  await forgotten.delete('/me');

  await server.travelTo('2027-01-07T11:00Z');
  const past = {
    disputed: await book('2027-01-08T08:00Z', 'confirmed'),
    completed: await book('2027-01-08T09:00Z', 'requested', { photoUrls: [await uploadPhoto(customer)] }),
    expired: await book('2027-01-08T10:00Z'),
    declined: await book('2027-01-08T11:00Z'),
    withdrawn: await book('2027-01-08T12:00Z'),
    cancelled: await book('2027-01-08T13:00Z', 'confirmed'),
    missed: await book('2027-01-08T14:00Z', 'confirmed'),
    onceBlocked: await newBooking(blocker, plumber, { slotStart: '2027-01-08T15:00Z', status: 'completed' }),
  };
  const coming = {
    pendingNoShow: await book('2027-01-11T08:00Z', 'confirmed'),
    inProgress: await book('2027-01-11T12:00Z', 'confirmed'),
    late: await book('2027-01-11T14:00Z', 'confirmed'),
    proposed: await book('2027-01-12T14:00Z', 'confirmed'),
    blocked: await newBooking(blocker, plumber, { slotStart: '2027-01-15T09:00Z', status: 'confirmed' }),
    deleted: await newBooking(leaver, plumber, { slotStart: '2027-01-15T10:00Z', status: 'confirmed' }),
    suspended: await newBooking(suspended, plumber, { slotStart: '2027-01-15T11:00Z' }),
    oddPrice: await newBooking(customer, mason, { slotStart: '2027-01-18T09:00Z', status: 'confirmed' }),
  };

  await server.travelTo('2027-01-07T11:20Z');
  const setStatus = (person, { id }, status: string, reason?: string) =>
    person.patch(`/bookings/${id}/status`, { status, reason });
  await setStatus(plumber, past.completed, 'confirmed');
  await setStatus(plumber, past.declined, 'declined', 'Too far for me.');
  await setStatus(customer, past.withdrawn, 'cancelled');
  await setStatus(plumber, past.cancelled, 'cancelled', 'The van broke down.');
  const proposals = `/bookings/${coming.proposed.id}/proposals`;
  const answer = (person, { id }, status: string) => person.patch(`${proposals}/${id}`, { status });
  await answer(customer, await plumber.post(proposals, { price: 200 }), 'declined');
  await answer(customer, await plumber.post(proposals, { price: 120.505 }), 'accepted');
  await customer.post(proposals, { slotStart: '2027-01-13T08:00Z' });
  await answer(plumber, await customer.post(proposals, { slotStart: '2027-01-13T09:00Z' }), 'accepted');
  await blocker.put(`/me/blocks/${plumber.id}`);
  await blocker.delete(`/me/blocks/${plumber.id}`);
  await blocker.put(`/me/blocks/${mason.id}`);
  await operator.put(`/operator/accounts/${suspended.id}/suspension`, { reason: 'Abusive messages.' });
  await leaver.delete('/me');

  await server.travelTo('2027-01-08T09:05Z');
  await setStatus(plumber, past.completed, 'in_progress');
  await server.travelTo('2027-01-08T15:05Z');
  await setStatus(plumber, past.completed, 'completed');
  await plumber.post(`/bookings/${past.disputed.id}/no-show`);
  await customer.post(`/bookings/${past.disputed.id}/no-show/dispute`);
  await customer.post(`/bookings/${past.missed.id}/no-show`);
  const review = await customer.post('/reviews', {
    bookingId: past.completed.id,
    stars: 5,
    comment: 'Tidy.',
  });
  await plumber.put(`/reviews/${review.id}/reply`, { text: 'Thank you!' });
  const unfair = await blocker.post('/reviews', {
    bookingId: past.onceBlocked.id,
    stars: 1,
    comment: 'Bah.',
  });
  await operator.put(`/operator/reviews/${unfair.id}/hidden`, { reason: 'Not about the work.' });

  await server.travelTo('2027-01-11T10:00Z');
  await customer.post(`/bookings/${coming.pendingNoShow.id}/no-show`);
  await server.travelTo('2027-01-11T12:30Z');
  await setStatus(plumber, coming.inProgress, 'in_progress');
  await plumber.put(`/bookings/${coming.late.id}/delay`, { minutes: 20 });
  await plumber.post(`/bookings/${coming.late.id}/on-my-way`);
  await plumber.post(`/bookings/${coming.proposed.id}/messages`, { text: 'Is there parking?' });
  const message = await customer.post(`/bookings/${coming.proposed.id}/messages`, { text: 'In the yard.' });
  await plumber.post('/reports', { kind: 'message', targetId: message.id, reason: 'spam' });

  await cutOffAlerts();
  await plumber.put('/me/push-token', { token: 'ExponentPushToken[made-up-phone]' });
  await plumber.post(proposals, { slotStart: '2027-01-13T10:00Z', price: 150 });
  const requested = await customer.post(
    '/bookings',
    { ...past.completed, photoUrls: [], slotStart: '2027-01-14T09:00Z' },
    { 'idempotency-key': 'kitchen-sink' },
  );
  return { people, bookings: { purged, ...past, ...coming, requested } };
}

async function signEveryoneUp(server: TestServer) {
  const people = {
    customer: await newCustomer(server),
    plumber: await newTradesperson(server, {
      profile: { skills: ['Boilers'] },
      availability: { blockedDates: ['2027-01-22'], travelKmh: 20 },
    }),
    mason: await newTradesperson(server, {
      displayName: 'Pierre & Fils',
      profile: { trades: ['mason', 'painter'] },
      service: { name: 'Repoint a wall', priceFrom: 19.999 },
    }),
    blocker: await newCustomer(server, 'Blaise Roux'),
    leaver: await newCustomer(server, 'Léa Martin'),
    forgotten: await newCustomer(server, 'Félix Noir'),
    suspended: await newCustomer(server, 'Sam Petit'),
    operator: await newOperator(server),
  };
  const { customer, plumber, mason, operator } = people;
  await customer.patch('/me', { phone: '+33639981001' });
  await customer.post('/me/addresses', {
    label: 'Home',
    line: '12 Rue Exemple',
    city: 'Paris',
    postcode: '75004',
    lat: 48.8566,
    lon: 2.3522,
    flat: 'Flat 12',
  });
  await plumber.patch('/me', { phone: '+33639982001' });
  await plumber.put('/me/photo', { photoUrl: await uploadPhoto(plumber) });
  await plumber.post('/me/past-work', { photoUrl: await uploadPhoto(plumber) });
  await plumber.post('/me/services', { name: 'Bathroom refit', currency: 'EUR', durationMinutes: 240 });
  await plumber.post('/me/busy', { start: '2027-01-20T09:00Z', end: '2027-01-20T11:00Z', note: 'Dentist' });
  await mason.post('/me/services', { name: 'Lay slabs', priceFrom: 10.5, currency: 'JPY' });
  await mason.post('/me/services', { name: 'Paint a room', priceFrom: 80, currency: 'ABC' });
  await judge(operator, await newQualification(plumber));
  await newQualification(mason);
  return people;
}
