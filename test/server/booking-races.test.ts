import { travelMinutes } from '@tradesman/contract/rules/distance';
import { MINUTE } from '@tradesman/contract/rules/durations';
import { sha256 } from '@tradesman/server/http/access';
import { selectBookings } from '@tradesman/server/modules/jobs/bookings/read-bookings';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cases } from '../support/effort';
import { event, uploadCalendar } from '../support/calendar';
import { client } from '../support/client';
import {
  bookingRequest,
  newBooking,
  newCustomer,
  newOwnJob,
  newTradesperson,
  THURSDAY_NOON,
  visitAt,
  type Tradesperson,
} from '../support/people';
import { enquiryTo, quoteOf } from '../support/quotes';
import { startServerProcess, type ServerProcess } from '../support/server-process';
import { useOwnServer } from './use-server';

const first = useOwnServer();
let second: ServerProcess;
/** 64 customers, on the two servers in turn. */
let crowd: ReturnType<typeof client>[];

beforeAll(async () => {
  second = await startServerProcess(first.databaseUrl);
  // Not signed up, since hashing their passwords would take longer than all the races.
  const now = new Date(THURSDAY_NOON);
  const rows = Array(64).fill({ role: 'customer', displayName: 'Camille', createdAt: now });
  const users = await first.db.insertInto('users').values(rows).returning('id').execute();
  const sessions = users.map(({ id }) => ({
    userId: id,
    tokenHash: sha256(id),
    createdAt: now,
    lastUsedAt: now,
  }));
  await first.db.insertInto('sessions').values(sessions).execute();
  crowd = users.map(({ id }, index) => client(index % 2 ? second.url : first.url, id));
});
afterAll(() => second.stop());

function tally(replies: { status: number; code?: string }[]) {
  const counts: Record<string, number> = {};
  for (const { status, code = status } of replies) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

async function startsOf(plumber: Tradesperson, to = '2027-01-29'): Promise<string[]> {
  const { slots } = await crowd[0]!.get(`/tradespeople/${plumber.id}/slots?from=2027-01-11&to=${to}`);
  return slots.map((slot) => slot.start);
}

const rush = (requestOf: (index: number) => object) =>
  Promise.all(crowd.map((customer, index) => customer.send('POST', '/bookings', requestOf(index))));

test('64 customers on one slot give one booking', async () => {
  const plumber = await newTradesperson(first);
  expect(tally(await rush(() => bookingRequest(plumber)))).toEqual({ 201: 1, slot_taken: 63 });
});

test('64 customers on 64 free slots give 64 bookings, of one tradesperson or of several', async () => {
  const plumbers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => newTradesperson(first)));
  const alone = plumbers.pop()!;
  const starts = await startsOf(alone);
  expect(tally(await rush((index) => bookingRequest(alone, { slotStart: starts[index] })))).toEqual({
    201: 64,
  });
  expect(
    tally(await rush((index) => bookingRequest(plumbers[index % 5]!, { slotStart: starts[index] }))),
  ).toEqual({ 201: 64 });
});

test.each(['nobody', 'everyone'])(
  'a rush on extra hours, confirmed at once for %s, books each start beyond the notice once',
  async (autoConfirm) => {
    // Saturday from 08:00 in Paris, of which the notice leaves 12:00 to 23:00.
    const extraHours = [{ date: '2027-01-09', startTime: '08:00', endTime: '24:00' }];
    const plumber = await newTradesperson(first, {
      availability: { extraHours, noticeMinutes: 48 * 60, autoConfirm },
    });
    const replies = await rush((index) =>
      bookingRequest(plumber, { slotStart: new Date(Date.UTC(2027, 0, 9, 7 + (index >> 2))).toISOString() }),
    );
    expect(tally(replies)).toEqual({ 201: 12, slot_taken: 36, slot_not_offered: 16 });
    const made = replies.filter(({ code }) => !code).map(({ body }) => body);
    expect(made.map(({ status }) => status)).toEqual(
      Array(12).fill(autoConfirm === 'nobody' ? 'requested' : 'confirmed'),
    );
    // The crowd's allowance of 10 each has to last for the whole file.
    await plumber.delete('/me');
  },
);

test('no request gets into extra hours once their removal has been answered, on either server', async () => {
  const extraHours = [{ date: '2027-01-09', startTime: '01:00', endTime: '24:00' }];
  const plumber = await newTradesperson(first, { availability: { extraHours } });
  const onSaturday = (index: number) =>
    bookingRequest(plumber, { slotStart: new Date(Date.UTC(2027, 0, 9, index % 23)).toISOString() });
  const [during, after] = await Promise.all([
    rush(onSaturday),
    second
      .as(plumber)
      .put('/me/availability', { slotMinutes: 60, rules: [], extraHours: [] })
      .then(() => rush(onSaturday)),
  ]);
  expect(tally(after)).toEqual({ slot_not_offered: 64 });
  const { items } = await plumber.get('/me/clashes?limit=100');
  expect(items.map(({ cause }) => cause)).toEqual(Array(tally(during)[201] ?? 0).fill('outside_hours'));
  await plumber.delete('/me');
});

test('120 minutes at 09:00 and 60 minutes at 10:00, requested together, give one booking', async () => {
  const plumber = await newTradesperson(first);
  const long = await plumber.post('/me/services', { name: 'Boiler', currency: 'EUR', durationMinutes: 120 });
  const replies = await Promise.all([
    crowd[0]!.send(
      'POST',
      '/bookings',
      bookingRequest(plumber, { serviceId: long.id, slotStart: '2027-01-11T08:00Z' }),
    ),
    crowd[1]!.send('POST', '/bookings', bookingRequest(plumber)),
  ]);
  expect(tally(replies)).toEqual({ 201: 1, slot_taken: 1 });
});

test('racing requests and accepted proposals never leave an overlap or a broken gap', async () => {
  const pace = { bufferMinutes: 10, travelKmh: 20 };
  const wish = fc.record({ slot: fc.nat(14), lat: fc.constantFrom(48.75, 48.8566, 48.9, 49) });
  let nextCustomer = 0;
  const someone = () => crowd[nextCustomer++ % crowd.length]!;

  const wishes = fc.array(wish, { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(wishes, wishes, async (moves, requests) => {
      const plumber = await newTradesperson(first, { availability: { slotMinutes: 30, ...pace } });
      const monday = await startsOf(plumber, '2027-01-11');
      const racers = [];
      for (const [index, { slot, lat }] of moves.entries()) {
        const [mover, newcomer, wanted] = [someone(), someone(), requests[index]!];
        const slotStart = `2027-01-${[12, 13, 14, 15, 18, 19][index]}T09:00Z`;
        const { id } = await mover.post('/bookings', bookingRequest(plumber, { slotStart, lat }));
        const proposal = await mover.post(`/bookings/${id}/proposals`, { slotStart: monday[slot] });
        const answerer = index % 2 ? second.as(plumber) : plumber;
        racers.push(
          () => answerer.send('PATCH', `/bookings/${id}/proposals/${proposal.id}`, { status: 'accepted' }),
          () =>
            newcomer.send(
              'POST',
              '/bookings',
              bookingRequest(plumber, { slotStart: monday[wanted.slot], lat: wanted.lat }),
            ),
        );
      }
      const replies = await Promise.all(racers.map((race) => race()));
      expect(replies.filter(({ code }) => code && code !== 'slot_taken')).toEqual([]);

      const jobs = await first.db
        .selectFrom('bookings')
        .innerJoin('jobs', 'jobs.id', 'jobId')
        .selectAll()
        .where('jobs.tradespersonId', '=', plumber.id)
        .where('slotStart', '<', new Date('2027-01-12'))
        .orderBy('slotStart')
        .$castTo<any>()
        .execute();
      expect(jobs.length).toBe(replies.filter(({ code }) => !code).length);
      expect(jobs.length).toBeGreaterThan(0);
      for (const [index, next] of jobs.slice(1).entries()) {
        const needed = pace.bufferMinutes + travelMinutes(jobs[index], next, pace.travelKmh);
        expect((next.slotStart - jobs[index].slotEnd) / MINUTE).toBeGreaterThanOrEqual(needed);
      }
    }),
    { seed: 42, numRuns: cases(3), endOnFailure: true },
  );
});

test('a request, a new own job and a moved one that race for each day’s hour leave it one winner', async () => {
  const plumber = await newTradesperson(first);
  const days = [11, 12, 13, 14, 15, 18, 19, 20];
  const { clientId, bookings } = await newOwnJob(plumber, {
    visits: days.map((day) => visitAt(`2027-02-${day}T09:00Z`)),
  });
  const races = days.map((day, index) => {
    const [one, other] = index % 2 ? [plumber, second.as(plumber)] : [second.as(plumber), plumber];
    const visits = [visitAt(`2027-01-${day}T19:00Z`), visitAt(`2027-01-${day}T08:31Z`)];
    return Promise.all([
      one.send('POST', '/me/jobs', { clientId, title: 'Two visits', visits }),
      other.send('PUT', `/me/visits/${bookings[index]!.id}`, visitAt(`2027-01-${day}T09:17Z`)),
      crowd[40 + index]!.send(
        'POST',
        '/bookings',
        bookingRequest(plumber, { slotStart: `2027-01-${day}T09:00Z` }),
      ),
    ]);
  });
  for (const [index, replies] of (await Promise.all(races)).entries()) {
    expect(replies.flatMap(({ code }) => code ?? [])).toEqual(['slot_taken', 'slot_taken']);
    // A job that loses keeps neither of its visits.
    const { items } = await plumber.get(`/me/diary?from=2027-01-${days[index]}&to=2027-01-${days[index]}`);
    expect(items).toHaveLength(replies[0].code ? 1 : 2);
  }
  await plumber.delete('/me');
});

test('two servers expire each request once, however many fall due', async () => {
  const plumber = await newTradesperson(first);
  const starts = await startsOf(plumber, '2027-03-05');
  for (const offset of [0, 64, 128, 192])
    await rush((index) => bookingRequest(plumber, { slotStart: starts[offset + index] }));

  await Promise.all([first.travelTo('2027-03-06'), second.travelTo('2027-03-06')]);
  await second.stopClockAt(THURSDAY_NOON);
  const bookings = await selectBookings(first.db).where('jobs.tradespersonId', '=', plumber.id).execute();
  expect(bookings.map(({ statusHistory }) => statusHistory.map((step) => step.status))).toEqual(
    Array(256).fill(['requested', 'expired']),
  );
  const notices = await first.db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', plumber.id)
    .where('kind', '=', 'status_change')
    .execute();
  expect(notices).toHaveLength(256);
});

test('of two runs of the minute job on one server, neither ends before the work is done', async () => {
  const customer = await newCustomer(first);
  const { id, slotStart } = await newBooking(customer, await newTradesperson(first));
  const statusAfterRun = () =>
    first.travelTo(slotStart).then(async () => (await customer.get(`/bookings/${id}`)).status);
  expect(await Promise.all([statusAfterRun(), statusAfterRun()])).toEqual(['expired', 'expired']);
});

test('racing acceptances and bookings leave each enquiry one winner at most, no overlap and no half-booked quote', async () => {
  const masons = await Promise.all([newTradesperson(first), newTradesperson(first), newTradesperson(first)]);
  const day = (nth: number) => visitAt(`2027-01-${11 + nth}T09:00:00.000Z`);
  const enquiries = await Promise.all(
    crowd.slice(0, 6).map((customer) => customer.post('/enquiries', enquiryTo(masons))),
  );
  const attempts = [];
  for (const [nth, { jobs }] of enquiries.entries()) {
    for (const [index, mason] of masons.entries()) {
      const visits = [day(nth), day(nth + 1), day(nth + 2)];
      const { id } = await mason.post(`/jobs/${jobs[index]!.id}/quotes`, quoteOf(900, { visits }));
      const customer = client(index % 2 ? second.url : first.url, jobs[index]!.customerId!);
      attempts.push(() => customer.send('PATCH', `/quotes/${id}`, { status: 'accepted' }));
    }
    const request = bookingRequest(masons[nth % 3]!, { slotStart: day(nth % 5).start });
    attempts.push(() => crowd[10 + nth]!.send('POST', '/bookings', request));
  }
  const outcomes = tally(await Promise.all(attempts.map((attempt) => attempt())));
  expect(['200', '201', 'slot_taken', 'wrong_status']).toEqual(expect.arrayContaining(Object.keys(outcomes)));

  const visitsBooked = await Promise.all(
    enquiries.map(async ({ id }, nth) =>
      (await crowd[nth]!.get(`/enquiries/${id}`)).jobs
        .map((job) => job.bookings.length)
        .toSorted((a, b) => a - b)
        .join(),
    ),
  );
  expect(['0,0,0', '0,0,3']).toEqual(expect.arrayContaining(visitsBooked));
  expect(visitsBooked.filter((counts) => counts === '0,0,3')).toHaveLength(outcomes[200]!);
  for (const mason of masons) {
    const starts = (await mason.get('/bookings')).items.map(({ slotStart }) => slotStart);
    expect(new Set(starts).size).toBe(starts.length);
  }
});

test('a request that races a new outside event is either refused or shown as a clash', async () => {
  const plumber = await newTradesperson(first);
  const starts = await startsOf(plumber);
  // The second server's reader is then ready for the race.
  await uploadCalendar(second.as(plumber));
  const [replies, calendar] = await Promise.all([
    rush((index) => bookingRequest(plumber, { slotStart: starts[index] })),
    uploadCalendar(second.as(plumber), event('DTSTART:20270111 | DTEND:20270201')),
  ]);
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(calendar.clashes);
  expect(replies.filter(({ code }) => code === 'slot_taken')).toHaveLength(64 - calendar.clashes);
  expect(await startsOf(plumber)).toEqual([]);
});
