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
async function newJob(status = 'confirmed') {
  const [customer, plumber] = await Promise.all([
    newCustomer(server),
    newTradesperson(server, { service: { durationMinutes: 120 } }),
  ]);
  const path = `/bookings/${(await newBooking(customer, plumber, { status })).id}`;
  return {
    customer,
    plumber,
    path,
    propose: (party: Person, terms: object) => party.send('POST', `${path}/proposals`, terms),
    answer: (party: Person, proposed: { body: { id: string } }, reply = 'accepted') =>
      party.send('PATCH', `${path}/proposals/${proposed.body.id}`, { status: reply }),
  };
}

test('only the other party accepts a new time, and the old one is held until then', async () => {
  const { customer, plumber, path, propose, answer } = await newJob();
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
  const { customer, plumber, path, propose, answer } = await newJob();
  expect((await propose(plumber, {})).code).toBe('invalid');
  expect((await propose(customer, { slotStart: '2027-01-10T09:00Z' })).code).toBe('slot_not_offered');

  const proposed = await propose(plumber, { slotStart: WEDNESDAY_TEN, price: 90 });
  const before = await customer.get(path);
  await newBooking(await newCustomer(server), plumber, { slotStart: WEDNESDAY_TEN });
  expect((await answer(customer, proposed)).code).toBe('slot_taken');
  expect((await propose(customer, { slotStart: WEDNESDAY_TEN })).code).toBe('slot_taken');
  expect(await customer.get(path)).toEqual({
    ...before,
    openProposal: null,
    openProposals: [],
    lapsedProposal: { ...proposed.body, cause: 'slot_gone' },
  });
});

test('the tradesperson proposes prices until the job is completed, each replacing the last', async () => {
  const { customer, plumber, path, propose, answer } = await newJob();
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
  expect((await inboxOf(plumber))[0].body).toBe('You agreed on a price of €85.50 for “Fix a leak”.');

  const lapsed = await propose(plumber, { price: 200 });
  await plumber.patch(`${path}/status`, { status: 'completed' });
  expect((await answer(customer, lapsed)).code).toBe('wrong_status');
  expect((await propose(plumber, { price: 200 })).code).toBe('wrong_status');
  expect(await customer.get(path)).toMatchObject({ agreedPrice: 85.5, openProposal: null });
});

test('reminders follow a move', async () => {
  const { customer, plumber, propose, answer } = await newJob();
  await answer(plumber, await propose(customer, { slotStart: WEDNESDAY_TEN }));
  async function remindersAt(instant: string) {
    await server.travelTo(instant);
    const { items } = await customer.get('/notifications');
    return items.map((item: any) => item.kind).filter((kind: string) => kind.startsWith('reminder'));
  }
  expect(await remindersAt('2027-01-11T07:00Z')).toEqual([]);
  expect(await remindersAt('2027-01-12T09:00Z')).toEqual(['reminder_24h']);
});

test('accepting the tradesperson’s time confirms a request, and they are told once', async () => {
  const { customer, plumber, path, propose, answer } = await newJob('requested');
  const proposed = await propose(plumber, { slotStart: WEDNESDAY_TEN });
  await server.travelTo('2027-01-10T12:00Z');
  const before = await inboxOf(plumber);

  const { body: booking } = await answer(customer, proposed);
  expect(booking).toMatchObject({
    status: 'confirmed',
    slotStart: WEDNESDAY_TEN,
    slotAgreedAt: '2027-01-10T12:00:00.000Z',
    statusHistory: [
      { kind: 'requested' },
      { kind: 'proposal_accepted', status: 'confirmed', by: customer.id },
    ],
    acceptedProposals: [{ proposedBy: plumber.id }],
  });
  expect((await inboxOf(plumber)).slice(0, -before.length)).toMatchObject([
    {
      title: 'Camille Durand accepted the new time',
      body: '“Fix a leak” on Wednesday 13 January at 10:00 is confirmed.',
    },
  ]);
  // The time that the customer took is no part of the tradesperson's time to answer.
  expect(
    await server.db.selectFrom('jobs').selectAll().where('id', '=', booking.jobId).execute(),
  ).toMatchObject([{ answer: 'confirmed', answeredAt: new Date(proposed.body.at) }]);

  await server.travelTo('2027-01-12T09:00Z');
  expect((await inboxOf(customer))[0].kind).toBe('reminder_24h');
  await server.travelTo(WEDNESDAY_TEN);
  expect((await customer.get(path)).status).toBe('confirmed');
});

test('a price, or the customer’s own time, leaves a request to be confirmed', async () => {
  const { customer, plumber, propose, answer } = await newJob('requested');
  expect((await answer(customer, await propose(plumber, { price: 90 }))).body.status).toBe('requested');
  const moved = await answer(plumber, await propose(customer, { slotStart: WEDNESDAY_TEN }));
  expect(moved.body).toMatchObject({ status: 'requested', slotStart: WEDNESDAY_TEN });
});

test('only the tradesperson may propose any minute of the next year', async () => {
  const { customer, plumber, propose, answer } = await newJob();
  await plumber.post('/me/busy', { start: '2027-01-14T09:00Z', end: '2027-01-14T12:00Z' });
  await server.travelTo('2027-01-11T07:00Z');
  const times = {
    'after hours': '2027-01-11T18:30:00.000Z',
    'in an hour': '2027-01-11T08:00:00.000Z',
    'across midnight': '2027-01-12T22:07:00.000Z',
    'in busy time': '2027-01-14T09:00:00.000Z',
    'in a year': '2028-01-11T09:00:00.000Z',
  };
  for (const [name, slotStart] of Object.entries(times)) {
    expect((await propose(customer, { slotStart })).code, name).toMatch(/^slot_/);
    const accepted = await answer(customer, await propose(plumber, { slotStart }));
    expect(accepted.body, name).toMatchObject({ slotStart, durationMinutes: 120 });
  }

  for (const slotStart of ['2027-01-11T07:00Z', '2028-01-13T09:00Z'])
    expect((await propose(plumber, { slotStart })).code).toBe('slot_not_offered');
  const withSeconds = await propose(plumber, { slotStart: '2027-01-13T09:00:42.5Z' });
  expect(withSeconds.body.slotStart).toBe(WEDNESDAY_TEN);
});

test('a time that the tradesperson picks is refused over a booking, and otherwise comes with its clash', async () => {
  const { plumber, path, propose } = await newJob();
  const hours = await plumber.get('/me/availability');
  await plumber.put('/me/availability', { ...hours, travelKmh: 20, blockedDates: ['2027-01-15'] });
  await plumber.post('/me/busy', { start: '2027-01-14T09:00Z', end: '2027-01-14T12:00Z' });
  await newBooking(await newCustomer(server), plumber, { slotStart: WEDNESDAY_TEN, lat: 48.9 });
  const { id, durationMinutes } = await plumber.get(path);
  const check = (date: string, startTime: string) =>
    plumber.get(
      `/me/time-check?bookingId=${id}&durationMinutes=${durationMinutes}&date=${date}&startTime=${startTime}`,
    );

  expect((await check('2027-01-13', '11:59')).refusal).toBe('Another booking takes up part of that time.');
  expect((await propose(plumber, { slotStart: '2027-01-13T10:59Z' })).code).toBe('slot_taken');
  for (const [date, startTime, clash] of [
    ['2027-01-11', '10:07', null],
    ['2027-01-11', '19:30', 'outside_hours'],
    ['2027-01-13', '12:00', 'unreachable'],
    ['2027-01-13', '12:30', null],
    ['2027-01-14', '11:00', 'busy_time'],
    ['2027-01-15', '10:00', 'blocked_date'],
    ['2027-01-14', '23:00', 'blocked_date'],
  ] as const) {
    const verdict = await check(date, startTime);
    expect(verdict, `${date} ${startTime}`).toMatchObject({ refusal: null, clash });
    expect((await propose(plumber, { slotStart: verdict.start })).body.localStart).toBe(
      `${date}T${startTime}+01:00`,
    );
  }
  expect((await check('2027-07-01', '19:30')).start).toBe('2027-07-01T17:30:00.000Z');
});

test('a time and a price are open side by side, and only their proposer withdraws either', async () => {
  const { customer, plumber, path, propose, answer } = await newJob();
  const price = await propose(plumber, { price: 90 });
  await propose(plumber, { slotStart: MONDAY_ELEVEN });
  const time = await propose(customer, { slotStart: WEDNESDAY_TEN });
  expect(await customer.get(path)).toMatchObject({
    openProposal: time.body,
    openProposals: [price.body, time.body],
  });

  expect((await answer(plumber, time, 'withdrawn')).code).toBe('forbidden');
  expect((await answer(customer, time, 'withdrawn')).body.openProposals).toEqual([price.body]);
  expect((await answer(plumber, time)).code).toBe('wrong_status');
  expect((await answer(plumber, price, 'withdrawn')).body.openProposal).toBeNull();
  expect((await inboxOf(customer))[0].body).toBe(
    'They had proposed a price of €90.00. Nothing changes for “Fix a leak”.',
  );
});

test('of a proposal that holds both, a new time replaces only the time', async () => {
  const { customer, plumber, path, propose, answer } = await newJob();
  const both = await propose(plumber, { slotStart: MONDAY_ELEVEN, price: 90 });
  await propose(plumber, { slotStart: WEDNESDAY_TEN });
  expect((await answer(customer, both)).code).toBe('wrong_status');
  expect((await customer.get(path)).openProposals).toMatchObject([
    { slotStart: null, price: 90 },
    { slotStart: WEDNESDAY_TEN, price: null },
  ]);

  const again = await propose(plumber, { slotStart: MONDAY_ELEVEN, price: 95 });
  expect((await answer(customer, again)).body).toMatchObject({
    slotStart: MONDAY_ELEVEN,
    agreedPrice: 95,
    openProposals: [],
  });
});

test('a proposal whose slot goes is off offer for good, and both parties are told once', async () => {
  const { customer, plumber, path, propose, answer } = await newJob();
  const price = await propose(plumber, { price: 90 });
  const time = await propose(customer, { slotStart: WEDNESDAY_TEN });
  const busy = await plumber.post('/me/busy', { start: WEDNESDAY_TEN, end: '2027-01-13T12:00Z' });
  await plumber.delete(`/me/busy/${busy.id}`);

  expect((await answer(plumber, time)).code).toBe('slot_taken');
  for (const party of [customer, plumber]) {
    expect(await party.get(path)).toMatchObject({
      openProposals: [price.body],
      lapsedProposal: { id: time.body.id, cause: 'slot_gone' },
    });
    expect(
      (await inboxOf(party)).filter(({ title }) => title === 'The proposed time is no longer free'),
    ).toMatchObject([
      {
        body: '“Fix a leak” stays on Monday 11 January at 10:00. You can propose another time.',
      },
    ]);
  }
  expect((await answer(customer, time, 'withdrawn')).body.lapsedProposal).toBeNull();
  expect((await inboxOf(plumber))[0].title).toBe('The proposed time is no longer free');
});

test('a proposed time can be accepted until it comes, and has lapsed from then', async () => {
  const [inTime, tooLate] = await Promise.all([newJob(), newJob()]);
  const slotStart = '2027-01-11T08:00:00.000Z';
  const [first, second] = await Promise.all(
    [inTime, tooLate].map((job) => job.propose(job.customer, { slotStart })),
  );

  await server.travelTo('2027-01-11T07:59Z');
  expect((await inTime.answer(inTime.plumber, first)).body.slotStart).toBe(slotStart);
  await server.travelTo(slotStart);
  expect((await tooLate.answer(tooLate.plumber, second)).code).toBe('slot_not_offered');
  expect(await tooLate.customer.get(tooLate.path)).toMatchObject({
    openProposal: null,
    lapsedProposal: { cause: 'passed' },
  });
});
