import { expect, test } from 'vitest';
import {
  inboxOf,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newOperator,
  newParties,
  newTradesperson,
  PARIS,
  THURSDAY_NOON,
  type Person,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const stopClockAt = (instant: string) => server.clock.stopAt(new Date(instant));

/** The status reached, or the code of the refusal. */
async function outcome(person: Person, { id }: { id: string }, status: string, reason?: string) {
  const reply = await person.send('PATCH', `/bookings/${id}/status`, { status, reason });
  return reply.code ?? reply.body.status;
}

const STATUSES = ['requested', 'confirmed', 'in_progress', 'completed', 'declined', 'cancelled', 'expired'];
const NEVER = {
  customer: ['requested', 'confirmed', 'in_progress', 'declined', 'expired'],
  tradesperson: ['requested', 'expired'],
};

test.each([
  ['requested', { customer: ['cancelled'], tradesperson: ['confirmed', 'declined'] }],
  ['confirmed', { customer: ['cancelled'], tradesperson: ['in_progress', 'cancelled'] }],
  ['in_progress', { customer: [], tradesperson: ['completed'] }],
  ['completed', { customer: [], tradesperson: [] }],
])(
  'from %s, each party has its own moves and no other, and the other is told',
  async (from, allowed: Record<string, string[]>) => {
    const [customer, tradesperson] = await newParties(server);
    let hour = 10;
    const another = () =>
      newBooking(customer, tradesperson, { status: from, slotStart: `2027-01-12T${hour++}:00Z` });

    let booking = await another();
    for (const [role, actor, other] of [
      ['customer', customer, tradesperson],
      ['tradesperson', tradesperson, customer],
    ] as const) {
      for (const to of STATUSES) {
        const refusal = NEVER[role].includes(to) ? 'forbidden' : 'wrong_status';
        const result = await outcome(actor, booking, to);
        expect(result, `${role} to ${to}`).toBe(allowed[role]!.includes(to) ? to : refusal);
        if (result !== to) continue;

        const { statusHistory } = await other.get(`/bookings/${booking.id}`);
        expect(statusHistory).toMatchObject([
          ...booking.statusHistory,
          { status: to, at: THURSDAY_NOON, by: actor.id },
        ]);
        expect((await inboxOf(other))[0]).toMatchObject({ kind: 'status_change', bookingId: booking.id });
        booking = await another();
      }
    }
    expect(await outcome(await newCustomer(server), booking, 'cancelled')).toBe('not_found');
  },
);

test('cancelling needs a reason only when a confirmed job is less than 24 hours away', async () => {
  const [customer, plumber] = await newParties(server);
  const aDayAway = await newBooking(customer, plumber, {
    status: 'confirmed',
    slotStart: '2027-01-11T10:00Z',
  });
  const nearer = await newBooking(customer, plumber, { status: 'confirmed' });
  const unanswered = await newBooking(customer, plumber, { slotStart: '2027-01-11T08:00Z' });
  stopClockAt('2027-01-10T10:00Z');

  expect(await outcome(customer, aDayAway, 'cancelled')).toBe('cancelled');
  expect(await outcome(customer, unanswered, 'cancelled')).toBe('cancelled');
  expect(await outcome(customer, nearer, 'cancelled')).toBe('reason_required');
  expect(await outcome(plumber, nearer, 'cancelled', '  ')).toBe('reason_required');
  await outcome(plumber, nearer, 'cancelled', 'The van broke down');
  expect(await customer.get(`/bookings/${nearer.id}`)).toMatchObject({
    cancelReason: 'The van broke down',
    cancelSide: 'tradesperson',
  });
});

test('a request cannot be confirmed from its start, and expires once, with both parties told', async () => {
  const [customer, plumber] = await newParties(server);
  const booking = await newBooking(customer, plumber);
  stopClockAt(MONDAY_TEN);
  expect(await outcome(plumber, booking, 'confirmed')).toBe('wrong_status');

  await server.travelTo(MONDAY_TEN);
  await server.travelTo(MONDAY_TEN);
  const { items } = await customer.get('/bookings?tab=history');
  expect(items[0].statusHistory).toMatchObject([
    { status: 'requested' },
    { status: 'expired', at: MONDAY_TEN, by: null },
  ]);
  for (const party of [customer, plumber]) {
    expect((await inboxOf(party)).filter((item) => item.kind === 'status_change')).toMatchObject([
      { body: expect.stringContaining('request for “Fix a leak” on Monday 11 January at 10:00 expired.') },
    ]);
  }
});

test('the customer can complete a job from a day after its end', async () => {
  const [customer, plumber] = await newParties(server);
  const booking = await newBooking(customer, plumber, { status: 'confirmed' });
  stopClockAt('2027-01-12T09:59:59Z');
  expect(await outcome(customer, booking, 'completed')).toBe('wrong_status');
  stopClockAt('2027-01-12T10:00Z');
  expect(await outcome(customer, booking, 'completed')).toBe('completed');
});

test('the door and the phone numbers are shared only from confirmation until 30 days after completion', async () => {
  const [customer, plumber] = await newParties(server);
  await customer.patch('/me', { phone: '+33639981234' });
  await plumber.patch('/me', { phone: '+33639984321' });
  const booking = await newBooking(customer, plumber, { flat: '2B', accessNotes: 'Code 1234' });
  const seenBy = (person: Person) => person.get(`/bookings/${booking.id}`);
  const door = {
    addressLine: '12 Rue Exemple, 75004 Paris',
    flat: '2B',
    accessNotes: 'Code 1234',
    ...PARIS,
    distanceKm: 0,
  };
  const noPhones = { customer: { phone: null }, tradesperson: { phone: null } };
  const hidden = {
    addressLine: null,
    flat: null,
    accessNotes: null,
    lat: 48.86,
    lon: 2.35,
    distanceKm: 0.4,
    ...noPhones,
  };

  expect(await seenBy(plumber)).toMatchObject(hidden);
  expect((await plumber.get('/bookings?tab=upcoming')).items).toMatchObject([hidden]);
  expect(await seenBy(customer)).toMatchObject({ ...door, ...noPhones });
  for (const status of ['confirmed', 'in_progress', 'completed']) {
    await outcome(plumber, booking, status);
    expect(await seenBy(plumber)).toMatchObject({ ...door, customer: { phone: '+33639981234' } });
    expect((await seenBy(customer)).tradesperson.phone).toBe('+33639984321');
  }
  stopClockAt('2027-02-06T11:00:01Z');
  expect(await seenBy(plumber)).toMatchObject(hidden);
  stopClockAt('2027-02-06T11:00Z');
  expect(await seenBy(plumber)).toMatchObject(door);
  await customer.put(`/me/blocks/${plumber.id}`);
  expect(await seenBy(plumber)).toMatchObject(hidden);
});

test('a block or suspension cancels future bookings, and a deletion every active one', async () => {
  const [customer, plumber] = await newParties(server);
  const mason = await newTradesperson(server);
  await newBooking(customer, plumber, { status: 'confirmed', slotStart: '2027-01-08T09:00Z' });
  await newBooking(customer, plumber, { status: 'confirmed' });
  await newBooking(customer, mason);
  const operator = await newOperator(server);
  stopClockAt('2027-01-09T00:00Z');
  async function causesAfter(action: Promise<unknown>) {
    await action;
    const rows = await server.db
      .selectFrom('bookings')
      .selectAll()
      .where('customerId', '=', customer.id)
      .orderBy('seq')
      .execute();
    return rows.map((row) => row.cancelCause && `${row.cancelCause}: ${row.cancelSide}`);
  }

  expect(await causesAfter(plumber.put(`/me/blocks/${customer.id}`))).toEqual([
    null,
    'block: tradesperson',
    null,
  ]);
  expect(
    await causesAfter(operator.put(`/operator/accounts/${customer.id}/suspension`, { reason: 'Spam' })),
  ).toEqual([null, 'block: tradesperson', 'suspension: customer']);
  expect((await causesAfter(customer.delete('/me')))[0]).toBe('deletion: customer');
  expect((await inboxOf(plumber))[0].body).toBe('“Fix a leak” on Friday 8 January at 10:00 is off.');
});
