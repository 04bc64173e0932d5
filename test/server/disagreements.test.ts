import { describe, expect, test } from 'vitest';
import { inboxOf, newBooking, newCustomer, newParties, type Person } from '../support/people';
import { useServer } from './use-server';

const server = useServer();
const at = (instant: string) => server.clock.stopAt(new Date(instant));
const SLOT_END = '2027-01-11T10:00Z';

/** Monday from 10:00 to 11:00 in Paris. Each action gives the status that it led to, or the code of its refusal. */
async function visit(status = 'confirmed') {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, { status, accessNotes: 'Code 1234' });
  const path = `/bookings/${id}`;
  const ask = (method: string, end: string) => async (who: Person, body?: object) => {
    const reply = await who.send(method, `${path}/${end}`, body);
    return reply.code ?? reply.body.status;
  };
  return {
    id,
    path,
    customer,
    plumber,
    read: () => customer.get(path),
    set: (who: Person, status: string) => ask('PATCH', 'status')(who, { status, reason: 'A reason.' }),
    undo: (body?: object) => ask('POST', 'undo')(plumber, body),
    report: ask('POST', 'no-show'),
    withdraw: ask('DELETE', 'no-show'),
    dispute: ask('POST', 'no-show/dispute'),
    review: () => customer.send('POST', '/reviews', { bookingId: id, stars: 1 }),
  };
}

describe('a slip', () => {
  test('of Start is undone, with its reminders and its delay, and the timeline keeps both steps', async () => {
    const { customer, plumber, path, read, set, undo } = await visit();
    at('2027-01-11T06:00Z');
    await plumber.put(`${path}/delay`, { minutes: 20 });
    await set(plumber, 'in_progress');
    expect((await customer.send('POST', `${path}/undo`)).code).toBe('forbidden');
    expect([await undo(), await undo()]).toEqual(['confirmed', 'wrong_status']);

    expect((await inboxOf(customer))[0].title).toBe('Marais Plumbing had not started after all');
    const { statusHistory, delayMinutes } = await read();
    expect(statusHistory.slice(2)).toMatchObject([
      { kind: 'started', by: plumber.id },
      { kind: 'start_undone', status: 'confirmed', by: plumber.id },
    ]);
    expect(delayMinutes).toBe(20);
    await server.travelTo('2027-01-11T07:00Z');
    expect((await inboxOf(customer))[0].kind).toBe('reminder_2h');
  });

  test('of Complete is undone for a day, once however often it is sent, and never after a review', async () => {
    const [soon, late, reviewed] = [
      await visit('completed'),
      await visit('completed'),
      await visit('completed'),
    ];
    await reviewed.review();
    at('2027-01-08T10:59Z');
    const from = { from: 'completed' };
    expect([await soon.undo(from), await soon.undo(from)]).toEqual(['in_progress', 'wrong_status']);
    expect((await soon.review()).code).toBe('wrong_status');
    expect(await reviewed.undo()).toBe('wrong_status');
    at('2027-01-08T11:00Z');
    expect(await late.undo()).toBe('wrong_status');
  });
});

describe('a no-show', () => {
  test('is reported once, however often its key is sent', async () => {
    const { customer, plumber, path, dispute } = await visit();
    const report = (key: string) =>
      customer.send('POST', `${path}/no-show`, undefined, { 'idempotency-key': key });
    at(SLOT_END);
    const [first, second] = await Promise.all([report('once'), report('once')]);
    expect([first.status, second.status, second.body]).toEqual([201, 201, first.body]);
    expect((await report('another')).code).toBe('wrong_status');

    await dispute(plumber);
    const late = await report('once');
    expect(late).toMatchObject({ status: 201, body: { disputed: true } });
    expect(late.body.statusHistory.slice(2)).toMatchObject([{ kind: 'no_show' }, { kind: 'was_there' }]);
  });

  test('cancels the booking at once, from its end plus any delay, and nothing that follows erases it', async () => {
    const { customer, plumber, path, read, set, report, withdraw, dispute } = await visit();
    at('2027-01-11T08:00Z');
    await plumber.put(`${path}/delay`, { minutes: 30 });
    at('2027-01-11T10:29Z');
    expect(await report(customer)).toBe('wrong_status');
    at('2027-01-11T10:30Z');
    expect(await report(customer)).toBe('cancelled');
    expect((await inboxOf(plumber))[0].kind).toBe('no_show');

    const tries = [
      set(plumber, 'in_progress'),
      set(customer, 'cancelled'),
      withdraw(plumber),
      dispute(customer),
    ];
    expect(await Promise.all([...tries, report(plumber)])).toEqual(Array(5).fill('wrong_status'));
    expect((await read()).noShow).toEqual({ side: 'tradesperson', localDeadline: '2027-01-13T11:30+01:00' });

    at('2027-01-13T10:30Z');
    expect([await dispute(plumber), await withdraw(customer)]).toEqual(['wrong_status', 'wrong_status']);
    expect(await read()).toMatchObject({
      cancelSide: 'tradesperson',
      cancelReason: 'The tradesperson did not turn up.',
      noShow: null,
    });
  });

  test('that is disputed stays cancelled, against nobody, and that is the end of it', async () => {
    const { customer, plumber, read, set, report, withdraw, dispute } = await visit();
    at(SLOT_END);
    await report(plumber);
    expect(await dispute(customer)).toBe('cancelled');
    const tries = [withdraw(plumber), report(plumber), dispute(customer), set(customer, 'completed')];
    expect(await Promise.all(tries)).toEqual(Array(4).fill('wrong_status'));
    expect(await read()).toMatchObject({ cancelSide: null, disputed: true, noShow: { localDeadline: null } });
  });

  test('that is withdrawn gives the earlier status back, and can be made once more', async () => {
    const { customer, read, report, withdraw } = await visit();
    at(SLOT_END);
    for (let round = 1; round <= 2; round++)
      expect([await report(customer), await withdraw(customer)]).toEqual(['cancelled', 'confirmed']);
    expect(await report(customer)).toBe('wrong_status');
    expect(await read()).toMatchObject({ cancelSide: null, noShow: null, disputed: false });
  });
});

describe.each(['in_progress', 'completed'])('"Nobody came" of a job %s', (status) => {
  test('is a no-show report, and disputing it gives that status back as disputed', async () => {
    const { customer, plumber, read, report, dispute } = await visit(status);
    at('2027-01-13T09:59Z');
    expect([await report(customer), await dispute(plumber)]).toEqual(['cancelled', status]);
    expect(await report(customer)).toBe('wrong_status');
    expect(await read()).toMatchObject({ disputed: true, cancelSide: null });
  });

  test('before its slot confirms it again, once', async () => {
    const { customer, plumber, set, report } = await visit(status);
    expect(await report(customer)).toBe('confirmed');
    await set(plumber, 'in_progress');
    expect(await report(customer)).toBe('wrong_status');
  });
});

test('a job completed early, whose slot has gone to someone else, cannot reopen and is cancelled by the tradesperson', async () => {
  const { customer, plumber, read, undo, report } = await visit('completed');
  await newBooking(await newCustomer(server), plumber);
  expect([await undo(), await report(customer)]).toEqual(['slot_taken', 'cancelled']);
  expect((await read()).cancelSide).toBe('tradesperson');
});

test('"The work was done" answers what the tradesperson recorded after the slot began, and allows a review', async () => {
  const [before, after, reported, late] = [await visit(), await visit(), await visit(), await visit()];
  at('2027-01-11T08:59Z');
  await before.set(before.plumber, 'cancelled');
  at(SLOT_END);
  for (const { set, plumber } of [after, late]) await set(plumber, 'cancelled');
  await reported.report(reported.plumber);

  expect(await before.set(before.customer, 'completed')).toBe('wrong_status');
  for (const { customer, set, review, undo } of [after, reported]) {
    expect([await set(customer, 'completed'), await undo()]).toEqual(['completed', 'wrong_status']);
    expect((await review()).status).toBe(201);
  }
  at('2027-01-13T10:00Z');
  expect(await late.set(late.customer, 'completed')).toBe('wrong_status');
});

test('a job that nobody closes asks both once, is listed apart, and hides its door after 30 days', async () => {
  const { id, customer, plumber, path } = await visit();
  const listed = async (overdue: boolean) =>
    (await customer.get(`/bookings?overdue=${overdue}`)).items.length;
  await server.travelTo('2027-01-12T09:59Z');
  expect([await listed(false), await listed(true)]).toEqual([1, 0]);
  await server.travelTo('2027-01-12T10:00Z');
  expect([await listed(false), await listed(true)]).toEqual([0, 1]);

  await server.travelTo('2027-02-10T09:59Z');
  for (const party of [customer, plumber])
    expect((await inboxOf(party)).filter(({ kind }) => kind === 'overdue')).toMatchObject([
      { bookingId: id },
    ]);
  expect((await plumber.get(path)).accessNotes).toBe('Code 1234');
  at('2027-02-10T10:00Z');
  expect(await plumber.get(path)).toMatchObject({ addressLine: null, accessNotes: null });
});

test('a tradesperson who forgot to tap Start can complete the job once it is overdue', async () => {
  const { plumber, read, set } = await visit();
  at('2027-01-12T09:59Z');
  expect(await set(plumber, 'completed')).toBe('wrong_status');
  at('2027-01-12T10:00Z');
  await set(plumber, 'completed');
  expect(await read()).toMatchObject({ status: 'completed', disputed: false });
});

test('a blocked person reaches the blocker through neither a reason nor a new name', async () => {
  const { customer, plumber, read, set } = await visit();
  at(SLOT_END);
  await customer.put(`/me/blocks/${plumber.id}`);
  await plumber.patch('/me', { displayName: 'I know where you live' });
  await set(plumber, 'cancelled');
  expect((await read()).cancelReason).toBeNull();
  expect((await inboxOf(customer))[0].title).toMatch(/^The tradesperson cancelled/);
});

test('after a block, undoing an early Complete and Start cancels the visit that was still to come', async () => {
  const { customer, plumber, undo } = await visit('completed');
  await customer.put(`/me/blocks/${plumber.id}`);
  expect([await undo(), await undo()]).toEqual(['in_progress', 'cancelled']);
  expect((await customer.get('/notifications/reminders')).items).toEqual([]);
});

test.each([
  ['in_progress', 'confirmed'],
  ['completed', 'in_progress'],
])('a blocked tradesperson goes back from %s only once, since each step alerts', async (status, before) => {
  const { customer, plumber, set, undo } = await visit();
  at(SLOT_END);
  await customer.put(`/me/blocks/${plumber.id}`);
  for (const step of new Set(['in_progress', status])) await set(plumber, step);
  expect([await undo(), await set(plumber, status), await undo()]).toEqual([before, status, 'wrong_status']);
});

test('a refusal that is only a matter of time says so', async () => {
  const { customer, plumber, path, report } = await visit();
  const refusal = async (who: Person, end: string) => (await who.send('POST', `${path}/${end}`)).body.error;
  at('2027-01-11T08:30Z');
  await plumber.put(`${path}/delay`, { minutes: 20 });
  at(SLOT_END);
  expect(await refusal(customer, 'no-show')).toMatchObject({
    code: 'wrong_status',
    message: 'It is too early to report a missed appointment. You can once its time is over, today at 11:20.',
  });

  at('2027-01-11T10:20Z');
  expect(await report(customer)).toBe('cancelled');
  expect((await refusal(customer, 'no-show')).message).toBe('The booking’s status does not allow this.');
  at('2027-01-14T10:00Z');
  expect((await refusal(plumber, 'no-show/dispute')).message).toBe('The time allowed for this has passed.');
});
