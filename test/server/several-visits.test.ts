import { canBookAgain, canReview, canSendElsewhere } from '@tradesman/contract/rules/after-a-booking';
import { beforeEach, expect, test } from 'vitest';
import { everyId } from '../support/paging';
import { inboxOf, newBooking, newParties, visitAt, type Person, type Tradesperson } from '../support/people';
import { addVisits, complete, enquiryTo, newQuotedJob, quoteOf, THREE_DAYS } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();
let customer: Person;
let mason: Tradesperson;

beforeEach(async () => {
  [customer, mason] = await newParties(server);
});

const dayOn = (date: string) => visitAt(`2027-${date}T07:00:00.000Z`, 480);
const bookingsOf = async (jobId: string) => (await customer.get(`/jobs/${jobId}`)).bookings;
const cancel = (by: Person, { id }) =>
  by.patch(`/bookings/${id}/status`, { status: 'cancelled', reason: 'Rain' });

async function placesIn(jobId: string) {
  const places = (await bookingsOf(jobId)).map(({ series }) => series?.place);
  return places.map((place) => (place ? `${place.unit} ${place.nth}/${place.of}` : '-'));
}

const cardsOn = (tab: string) => everyId(customer, `/bookings?tab=${tab}&perJob=true`);

async function offeredFor({ id }) {
  const booking = await customer.get(`/bookings/${id}`);
  const offers = {
    review: canReview(booking, server.clock.now()),
    again: canBookAgain(booking),
    elsewhere: canSendElsewhere(booking),
  };
  return Object.keys(offers).filter((name) => offers[name]);
}

test('a booking of one visit says nothing of any other, and a return is a visit', async () => {
  const booking = await newBooking(customer, mason, { status: 'completed' });
  expect(JSON.stringify(booking)).not.toMatch(/series|earlier/);
  await addVisits(customer, mason, booking.jobId, [visitAt('2027-01-12T09:00Z', 30)]);
  expect(await placesIn(booking.jobId)).toEqual(['visit 1/2', 'visit 2/2']);
  expect(await offeredFor(booking)).toEqual(['review']);
});

test('days are numbered afresh as one is moved, added or dropped, and a look or a short return is none', async () => {
  const [{ id }] = (await customer.post('/enquiries', enquiryTo([mason]))).jobs;
  await addVisits(customer, mason, id, [visitAt('2027-01-12T09:00Z')], { lookOnly: true });
  const quote = await mason.post(`/jobs/${id}/quotes`, quoteOf(2850, { visits: THREE_DAYS }));
  const [, first, second] = (await customer.patch(`/quotes/${quote.id}`, { status: 'accepted' })).bookings;
  expect(await placesIn(id)).toEqual(['look 1/1', 'day 1/3', 'day 2/3', 'day 3/3']);

  const path = `/bookings/${first.id}/proposals`;
  const move = await mason.post(path, { slotStart: dayOn('03-11').start });
  expect((await customer.get('/bookings?perJob=true')).items).toMatchObject([
    { laterMoves: [{ bookingId: first.id, proposedBy: mason.id }] },
  ]);
  const moved = await customer.patch(`${path}/${move.id}`, { status: 'accepted' });
  expect(moved.series.place).toEqual({ unit: 'day', nth: 3, of: 3 });

  await addVisits(customer, mason, id, [dayOn('03-12')]);
  await addVisits(customer, mason, id, [visitAt('2027-03-22T09:00Z')]);
  await cancel(mason, second);
  expect(await placesIn(id)).toEqual(['look 1/1', '-', 'day 1/3', 'day 2/3', 'day 3/3', 'visit 4/4']);
  expect((await inboxOf(customer))[0].body).toBe(
    'The visit on Tuesday 9 March at 08:00 is off, but the rest of “Custom job” stands.',
  );
});

test('a job is one card, in Upcoming while a visit is open and then in History', async () => {
  const days = (await newQuotedJob(customer, mason, ['01-08', '01-12', '01-13'].map(dayOn))).bookings;
  const between = await newBooking(customer, mason, { status: 'confirmed' });
  expect((await customer.get('/bookings')).items).toHaveLength(4);
  expect(await cardsOn('upcoming')).toEqual([days[0].id, between.id]);

  // A day that nobody closed is listed apart, and does not hide those to come.
  await server.travelTo('2027-01-10T09:00Z');
  expect(await cardsOn('upcoming&overdue=false')).toEqual([between.id, days[1].id]);

  await complete(mason, days[0]);
  expect((await inboxOf(customer))[0].title).toBe('Marais Plumbing finished this visit');
  await cancel(mason, days[2]);
  await cancel(customer, between);
  expect([await cardsOn('upcoming'), await cardsOn('history')]).toEqual([[days[1].id], [between.id]]);
  expect([await offeredFor(days[0]), await offeredFor(days[2])]).toEqual([[], []]);

  await complete(mason, days[1]);
  expect((await inboxOf(customer))[0].title).toBe('Marais Plumbing finished the work');
  expect([await cardsOn('upcoming'), await cardsOn('history')]).toEqual([[], [days[1].id, between.id]]);
  expect((await customer.get('/bookings?tab=history')).items).toHaveLength(4);
  expect([await offeredFor(days[1]), await offeredFor(days[2])]).toEqual([['review', 'again'], ['again']]);
});

test('a job can be sent elsewhere if it was called off or its last day missed, but not if it finished early', async () => {
  const calledOff = await newQuotedJob(customer, mason);
  await mason.patch(`/jobs/${calledOff.id}/status`, { status: 'cancelled' });
  expect(await cardsOn('history')).toEqual([calledOff.bookings[0].id]);
  expect(await offeredFor(calledOff.bookings[0])).toEqual(['again', 'elsewhere']);

  const early = await newQuotedJob(customer, mason);
  await mason.patch(`/bookings/${early.bookings[0].id}/status`, { status: 'in_progress' });
  await mason.patch(`/jobs/${early.id}/status`, { status: 'completed' });
  expect((await inboxOf(customer))[0].title).toBe('Marais Plumbing finished the work');
  expect(await offeredFor(early.bookings[2])).toEqual(['again']);

  const [first, last] = (await newQuotedJob(customer, mason, ['01-11', '01-12'].map(dayOn))).bookings;
  await complete(mason, first);
  await server.travelTo('2027-01-12T16:00Z');
  await customer.post(`/bookings/${last.id}/no-show`);
  expect(await offeredFor(last)).toEqual(['again', 'elsewhere']);
});

test('consecutive days get one 24-hour reminder, from the server and on the phone alike', async () => {
  const dates = ['01-11', '01-12', '01-13', '01-14', '01-15', '01-18'];
  const days = (await newQuotedJob(customer, mason, dates.map(dayOn))).bookings;
  await cancel(mason, days[2]);
  const idsOf = (kind: string, news) => news.filter((one) => one.kind === kind).map((one) => one.bookingId);
  const expected = [0, 3, 5].map((nth) => days[nth].id);

  const onThePhone = (await customer.get('/notifications/reminders')).items.map(
    ({ message }) => message.data,
  );
  expect(idsOf('reminder_24h', onThePhone)).toEqual(expected);
  expect(idsOf('reminder_2h', onThePhone)).toHaveLength(5);

  for (const date of [10, 11, 12, 13, 14, 17]) await server.travelTo(`2027-01-${date}T07:00Z`);
  expect(idsOf('reminder_24h', await inboxOf(customer)).reverse()).toEqual(expected);
});

test('each of ten bookings shares the door and the phones by its own status, and none after a block', async () => {
  await customer.patch('/me', { phone: '+33639981001' });
  await mason.patch('/me', { phone: '+33639981002' });
  const dates = ['01-08', ...[10, 11, 12, 15, 16, 17, 18, 19, 22].map((date) => `02-${date}`)];
  const { id, bookings: days } = await newQuotedJob(customer, mason, dates.map(dayOn));
  await complete(mason, days[0]);
  await server.travelTo('2027-02-11T08:00Z');
  await complete(mason, days[1]);
  await mason.patch(`/bookings/${days[2].id}/status`, { status: 'in_progress' });
  await cancel(customer, days[3]);

  async function expectShared(shared: number[]) {
    for (const [reader, secret] of [
      [mason, /Rue Exemple|48\.8566|639981001/],
      [customer, /639981002/],
    ] as const) {
      const lists = await Promise.all(
        ['upcoming', 'history'].map((tab) => reader.get(`/bookings?tab=${tab}`)),
      );
      for (const bookings of [
        await Promise.all(days.map((day) => reader.get(`/bookings/${day.id}`))),
        lists.flatMap(({ items }) => items),
        (await reader.get(`/jobs/${id}`)).bookings,
      ]) {
        const telling = bookings.filter((booking) => secret.test(JSON.stringify(booking)));
        expect(new Set(telling.map((booking) => booking.id))).toEqual(
          new Set(shared.map((nth) => days[nth].id)),
        );
      }
    }
  }
  await expectShared([1, 2, 4, 5, 6, 7, 8, 9]);
  await customer.put(`/me/blocks/${mason.id}`);
  await expectShared([]);
  expect((await bookingsOf(id))[9].series).toMatchObject({ total: 10, toCome: 0, nearby: { length: 5 } });
});

test('a request tells the tradesperson how many jobs the customer has had with them, however many visits', async () => {
  const earlierJobs = async (slotStart: string) =>
    (await mason.get(`/bookings/${(await newBooking(customer, mason, { slotStart })).id}`)).earlierJobs;
  expect(await earlierJobs('2027-01-12T09:00Z')).toBe(0);
  await newQuotedJob(customer, mason);
  await cancel(customer, await newBooking(customer, mason, { status: 'confirmed' }));
  await newBooking(customer, mason, { status: 'completed' });
  expect(await earlierJobs('2027-01-13T09:00Z')).toBe(2);
});

test('the job’s card tells of a no-show on another day, for as long as it can be disputed', async () => {
  const [first, second] = (await newQuotedJob(customer, mason)).bookings;
  server.clock.stopAt(new Date(first.slotEnd));
  await customer.post(`/bookings/${first.id}/no-show`);
  expect((await mason.get('/bookings?tab=upcoming&perJob=true')).items).toMatchObject([
    { id: second.id, series: { noShows: [{ bookingId: first.id, side: 'tradesperson' }] } },
  ]);

  server.clock.stopAt(new Date('2027-03-10T15:00Z'));
  expect((await mason.get(`/bookings/${second.id}`)).series.noShows).toEqual([]);
});
