import { expect, test } from 'vitest';
import {
  inboxOf,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newTradesperson,
  type Person,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const MONDAY_ELEVEN = '2027-01-11T10:00:00.000Z';
const WEDNESDAY_TEN = '2027-01-13T09:00:00.000Z';

/** A two-hour job on Monday at 10:00. */
async function confirmedJob() {
  const [customer, plumber] = await Promise.all([
    newCustomer(server),
    newTradesperson(server, { service: { durationMinutes: 120 } }),
  ]);
  const path = `/bookings/${(await newBooking(customer, plumber, { status: 'confirmed' })).id}`;
  return {
    customer,
    plumber,
    path,
    propose: (party: Person, terms: object) => party.send('POST', `${path}/proposals`, terms),
    answer: (party: Person, proposed: { body: { id: string } }, status = 'accepted') =>
      party.send('PATCH', `${path}/proposals/${proposed.body.id}`, { status }),
  };
}

test('only the other party accepts a new time, and the old one is held until then', async () => {
  const { customer, plumber, path, propose, answer } = await confirmedJob();
  const mondayStarts = async () =>
    (await customer.get(`/tradespeople/${plumber.id}/slots?from=2027-01-11&to=2027-01-11`)).slots.map(
      (slot: any) => slot.start,
    );

  // It overlaps the booking's own slot, which is no clash.
  const otherStarts = (await plumber.get(`${path}/slots`)).slots.map((slot: any) => slot.start);
  expect(otherStarts).toContain(MONDAY_ELEVEN);
  expect(otherStarts).not.toContain(MONDAY_TEN);
  const proposed = await propose(customer, { slotStart: MONDAY_ELEVEN });
  expect(proposed.status).toBe(201);
  expect((await plumber.get(path)).openProposal).toEqual(proposed.body);
  expect(await mondayStarts()).not.toContain(MONDAY_TEN);

  expect((await answer(customer, proposed)).code).toBe('forbidden');
  expect((await answer(plumber, proposed)).body).toMatchObject({
    status: 'confirmed',
    slotStart: MONDAY_ELEVEN,
    slotEnd: '2027-01-11T12:00:00.000Z',
    openProposal: null,
    acceptedProposals: [{ localStart: '2027-01-11T11:00+01:00', bookingStatus: 'confirmed' }],
  });
  expect(await mondayStarts()).toContain(MONDAY_TEN);
  expect((await answer(plumber, proposed, 'declined')).code).toBe('wrong_status');
});

test('a time must be free when proposed and when accepted, or the booking is unchanged', async () => {
  const { customer, plumber, path, propose, answer } = await confirmedJob();
  expect((await propose(plumber, {})).code).toBe('invalid');
  expect((await propose(plumber, { slotStart: '2027-01-10T09:00Z' })).code).toBe('slot_not_offered');

  const proposed = await propose(plumber, { slotStart: WEDNESDAY_TEN, price: 90 });
  const before = await customer.get(path);
  await newBooking(await newCustomer(server), plumber, { slotStart: WEDNESDAY_TEN });
  expect((await answer(customer, proposed)).code).toBe('slot_taken');
  expect((await propose(customer, { slotStart: WEDNESDAY_TEN })).code).toBe('slot_taken');
  expect(await customer.get(path)).toEqual(before);
});

test('the tradesperson proposes prices until the job is completed, each replacing the last', async () => {
  const { customer, plumber, path, propose, answer } = await confirmedJob();
  expect((await propose(customer, { price: 10 })).code).toBe('forbidden');
  await plumber.patch(`${path}/status`, { status: 'in_progress' });
  expect((await propose(plumber, { slotStart: WEDNESDAY_TEN })).code).toBe('wrong_status');

  const replaced = await propose(plumber, { price: 120 });
  const declined = await propose(plumber, { price: 100 });
  expect((await answer(customer, replaced)).code).toBe('wrong_status');
  expect((await answer(customer, declined, 'declined')).body).toMatchObject({
    status: 'in_progress',
    agreedPrice: null,
  });
  expect((await answer(customer, await propose(plumber, { price: 85.5 }))).body.agreedPrice).toBe(85.5);
  expect((await inboxOf(plumber))[0].body).toBe(
    'Camille Durand accepted a price of €85.50 for “Fix a leak”.',
  );

  const lapsed = await propose(plumber, { price: 200 });
  await plumber.patch(`${path}/status`, { status: 'completed' });
  expect((await answer(customer, lapsed)).code).toBe('wrong_status');
  expect((await propose(plumber, { price: 200 })).code).toBe('wrong_status');
  expect(await customer.get(path)).toMatchObject({ agreedPrice: 85.5, openProposal: null });
});

test('reminders follow a move', async () => {
  const { customer, plumber, propose, answer } = await confirmedJob();
  await answer(plumber, await propose(customer, { slotStart: WEDNESDAY_TEN }));
  async function remindersAt(instant: string) {
    await server.travelTo(instant);
    const { items } = await customer.get('/notifications');
    return items.map((item: any) => item.kind).filter((kind: string) => kind.startsWith('reminder'));
  }
  expect(await remindersAt('2027-01-11T07:00Z')).toEqual([]);
  expect(await remindersAt('2027-01-12T09:00Z')).toEqual(['reminder_24h']);
});
