import { expect, test } from 'vitest';
import { newBooking, newOwnJob, newParties, newTradesperson, signUp, visitAt } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

// From the base, at 20 km/h: 27 minutes north, 30 and a half north, and 27 south.
const NORTH = { lat: 48.94, lon: 2.35 };
const FURTHER_NORTH = { lat: 48.95, lon: 2.35 };
const SOUTH = { lat: 48.78, lon: 2.35 };
const DRIVES = { availability: { travelKmh: 20 } };

const asked = (query) => new URLSearchParams({ durationMinutes: 60, ...query });
const bestTimes = (plumber, query = {}) => plumber.get(`/me/best-times?${asked(query)}`);
const startsOf = ({ items }) => items.map(({ localStart }) => localStart.slice(8, 16));

test('a time beside a near job comes first with its reason, and the soonest last', async () => {
  const plumber = await newTradesperson(server, DRIVES);
  await newOwnJob(plumber, { ...SOUTH, visits: [visitAt('2027-01-07T12:00Z')] });
  await newOwnJob(plumber, {
    ...NORTH,
    addressLine: '12 bis, Park Row, Leeds',
    visits: [visitAt('2027-01-12T08:00Z')],
  });
  expect(await bestTimes(plumber, FURTHER_NORTH)).toMatchObject({
    assumesHours: false,
    assumedKmh: null,
    items: [
      {
        localStart: '2027-01-12T10:15+01:00',
        addedMinutes: 8,
        previous: { place: 'Park Row', minutesAway: 4 },
        next: null,
      },
      { localStart: '2027-01-08T09:00+01:00', addedMinutes: 62, previous: null, soonest: false },
      {
        localStart: '2027-01-07T15:00+01:00',
        addedMinutes: 61,
        previous: { place: 'Mrs Patel' },
        soonest: true,
      },
    ],
  });
});

test('a reason names no street of a request, and a booking that is moved is not its own neighbour', async () => {
  const [customer, plumber] = await newParties(server, DRIVES);
  const { id: bookingId } = await newBooking(customer, plumber, { ...NORTH, slotStart: '2027-01-11T15:00Z' });
  const beside = await bestTimes(plumber, NORTH);
  expect(beside.items[0]).toMatchObject({
    localStart: '2027-01-11T15:00+01:00',
    addedMinutes: 0,
    next: { minutesAway: 0 },
  });
  expect(JSON.stringify(beside)).not.toContain('Exemple');

  expect((await bestTimes(plumber, { bookingId })).items).toMatchObject(
    Array(3).fill({ addedMinutes: 54, next: null }),
  );
  const stranger = await newTradesperson(server);
  for (const path of ['best-times?', 'time-check?date=2027-01-12&startTime=10:00&'])
    expect((await stranger.send('GET', `/me/${path}${asked({ bookingId })}`)).code).toBe('not_found');
});

test('without a position, the first times of three days are offered, whatever notice customers must give', async () => {
  const plumber = await newTradesperson(server, {
    availability: { noticeMinutes: 2880, blockedDates: ['2027-01-08'] },
  });
  await plumber.post('/me/busy', visitAt('2027-01-11T08:00Z', 70));
  const answer = await bestTimes(plumber);
  expect(startsOf(answer)).toEqual(['07T14:00', '11T10:15', '12T09:00']);
  expect(answer).toMatchObject({ assumedKmh: null, items: [{ soonest: true, addedMinutes: null }, {}, {}] });
});

test('without a speed or hours, it says what it assumes, and still leaves time to drive', async () => {
  const plumber = await signUp(server, 'tradesperson', 'New Plumber');
  await plumber.put('/me/profile', await (await newTradesperson(server)).get('/me/profile'));
  await newOwnJob(plumber, { ...NORTH, visits: [visitAt('2027-01-08T08:00Z')] });
  const answer = await bestTimes(plumber, FURTHER_NORTH);
  expect(answer).toMatchObject({ assumesHours: true, assumedKmh: 20 });
  expect(startsOf(answer)).toEqual(['08T10:15', '07T14:00', '11T09:00']);

  await plumber.post('/me/busy', visitAt('2027-01-09T08:00Z'));
  const check = (date, startTime) => plumber.get(`/me/time-check?${asked({ date, startTime })}`);
  expect(await check('2027-01-09', '09:30')).toMatchObject({ refusal: null, clash: 'busy_time' });
  expect(await check('2027-01-07', '11:30')).toMatchObject({ refusal: null, clash: null });
  expect((await check('2027-01-07', '11:00')).refusal).toContain('has passed');
  expect((await check('2027-01-08', '09:59')).refusal).toContain('Another booking');
});

test('a whole day’s job runs through the lunch break, and one that no day holds gets no time', async () => {
  const rules = [
    { weekday: 1, startTime: '08:00', endTime: '12:00' },
    { weekday: 1, startTime: '13:00', endTime: '15:00' },
  ];
  const plumber = await newTradesperson(server, { availability: { rules } });
  expect(startsOf(await bestTimes(plumber, { durationMinutes: 480 }))).toEqual([
    '11T08:00',
    '18T08:00',
    '25T08:00',
  ]);
  expect((await bestTimes(plumber, { durationMinutes: 1000 })).items).toEqual([]);
});

test('a time that cannot be reached comes with the first that can, if the visit fits then', async () => {
  const plumber = await newTradesperson(server, DRIVES);
  await newOwnJob(plumber, {
    ...NORTH,
    visits: [visitAt('2027-01-11T08:00Z'), visitAt('2027-01-11T10:30Z')],
  });
  const check = (durationMinutes) =>
    plumber.get(
      `/me/time-check?${asked({ date: '2027-01-11', startTime: '10:00', durationMinutes, ...FURTHER_NORTH })}`,
    );
  expect(await check(60)).toMatchObject({ clash: 'unreachable', reachableFrom: '2027-01-11T10:15+01:00' });
  for (const minutes of [75, 90])
    expect(await check(minutes)).toMatchObject({ clash: 'unreachable', reachableFrom: null });
});

test('a job that shows only its town is named by its client', async () => {
  const [customer, plumber] = await newParties(server, DRIVES);
  await newBooking(customer, plumber, NORTH);
  const places = (await bestTimes(plumber, FURTHER_NORTH)).items.flatMap(
    ({ previous, next }) => (previous ?? next)?.place ?? [],
  );
  expect(new Set(places)).toEqual(new Set(['Camille Durand']));
});
