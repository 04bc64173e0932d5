import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newBooking, newOwnJob, newParties, newTradesperson, signUp, visitAt } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

const diaryOf = (tradesperson, from = '2027-01-11', to = from) =>
  tradesperson.get(`/me/diary?from=${from}&to=${to}`);

test('it lists bookings, busy time and outside events that overlap the dates in their zone, in order', async () => {
  const [customer, plumber] = await newParties(server);
  const request = await newBooking(customer, plumber);
  const night = await newOwnJob(plumber, { visits: [visitAt('2027-01-08T20:00Z', 51 * 60 + 1)] });
  await newOwnJob(plumber, { visits: [visitAt('2027-01-11T23:00Z')] });
  await plumber.post('/me/busy', visitAt('2027-01-10T22:00Z'));
  const dentist = await plumber.post('/me/busy', { ...visitAt('2027-01-11T22:59Z'), note: 'Dentist' });
  await newOwnJob(await newTradesperson(server));

  const [calendarId, tradespersonId, now] = [randomUUID(), plumber.id, server.clock.now()];
  const read = {
    readAt: now,
    triedAt: now,
    coversUntil: now,
    readInZone: 'Europe/Paris',
    unreadableEvents: 0,
  };
  await server.db
    .insertInto('calendars')
    .values({ id: calendarId, tradespersonId, name: 'Family', allDayBusy: false, ...read })
    .execute();
  await server.db
    .insertInto('busyTimes')
    .values({
      tradespersonId,
      calendarId,
      startsAt: new Date('2027-01-11T07:00:30Z'),
      endsAt: new Date('2027-03-01'),
    })
    .execute();

  expect((await diaryOf(plumber)).items).toMatchObject([
    {
      kind: 'booking',
      id: night.bookings[0]!.id,
      start: '2027-01-08T20:00:00.000Z',
      localEnd: '2027-01-11T00:01+01:00',
    },
    { kind: 'calendar', start: '2027-01-11T07:00:30.000Z', calendar: { id: calendarId, name: 'Family' } },
    { kind: 'booking', id: request.id, start: request.slotStart, end: request.slotEnd },
    { kind: 'busy', ...dentist },
  ]);
});

test('it shows of a booking just what the booking does, and nothing of one that fell through', async () => {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber);
  expect(JSON.stringify(await diaryOf(plumber))).not.toMatch(/Rue Exemple|48\.8566/);
  for (const status of ['confirmed', 'in_progress', 'completed'] as const) {
    const booking = await plumber.patch(`/bookings/${id}/status`, { status });
    expect((await diaryOf(plumber)).items.map((item) => item.booking)).toEqual([booking]);
  }
  const other = await newBooking(customer, plumber, { slotStart: '2027-01-12T09:00Z' });
  await plumber.patch(`/bookings/${other.id}/status`, { status: 'declined' });
  expect((await diaryOf(plumber, '2027-01-12')).items).toEqual([]);
});

test('a job’s days are counted beyond the dates asked for, without its cancelled visits', async () => {
  const plumber = await newTradesperson(server);
  const visits = ['08T08', '09T08', '11T08', '11T13', '20T08'].map((at) => visitAt(`2027-01-${at}:00Z`));
  const { bookings } = await newOwnJob(plumber, { visits });
  await plumber.patch(`/bookings/${bookings[1]!.id}/status`, { status: 'cancelled' });
  expect((await diaryOf(plumber)).items).toMatchObject(
    Array(2).fill({ booking: { series: { place: { unit: 'day', nth: 2, of: 3 } } } }),
  );
});

test('it gives each day’s hours, across a clock change too', async () => {
  const plumber = await newTradesperson(server, { availability: { blockedDates: ['2027-03-30'] } });
  expect((await diaryOf(plumber, '2027-03-28', '2027-03-30')).days).toMatchObject([
    { date: '2027-03-28', localStart: '2027-03-28T00:00+01:00', hours: [], blocked: false },
    { hours: [{ start: '2027-03-29T07:00:00.000Z', localEnd: '2027-03-29T17:00+02:00' }] },
    { hours: [], blocked: true },
  ]);
});

test('it is unpaged, needs no profile, and takes 92 days at most', async () => {
  const newcomer = await signUp(server, 'tradesperson', 'New Plumber');
  const visits = Array.from({ length: 270 }, (_, hour) =>
    visitAt(new Date(Date.UTC(2027, 0, 11, hour)).toISOString()),
  );
  for (let from = 0; from < visits.length; from += 30)
    await newOwnJob(newcomer, { visits: visits.slice(from, from + 30) });
  expect(await diaryOf(newcomer, '2027-01-01', '2027-04-02')).toMatchObject({
    timezone: 'UTC',
    items: visits,
  });
  for (const to of ['2027-04-03', '2026-12-31'])
    expect((await newcomer.send('GET', `/me/diary?from=2027-01-01&to=${to}`)).code).toBe('invalid');
});

test('busy time can be moved, which frees its old time in the calendar and in search', async () => {
  const [customer, plumber] = await newParties(server, { displayName: 'Moving Pipes' });
  const nextFree = async () =>
    (await customer.get('/tradespeople?lat=48.8566&lon=2.3522&radiusKm=5&q=Moving')).items[0]!.nextFreeSlot;
  const { id } = await plumber.post('/me/busy', { ...visitAt('2027-01-07T13:00Z', 180), note: 'Dentist' });
  expect(await nextFree()).toBe('2027-01-08T08:00:00.000Z');

  const moved = await plumber.put(`/me/busy/${id}`, { ...visitAt('2027-01-07T14:00Z'), inOwnZone: true });
  expect(moved).toMatchObject({ id, localStart: '2027-01-07T14:00+01:00', note: null });
  expect(await nextFree()).toBe('2027-01-07T14:00:00.000Z');
  expect((await plumber.send('PUT', `/me/busy/${id}`, visitAt('2027-01-08T14:00Z', -1))).code).toBe(
    'invalid',
  );
  expect((await plumber.get('/me/busy')).items).toEqual([moved]);
});
