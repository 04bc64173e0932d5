import { causeOfClash } from '@tradesman/server/modules/diary/cause-of-clash';
import { toDiary } from '@tradesman/server/modules/diary/read-diary';
import { expect, test } from 'vitest';
import { newBooking, newParties, PARIS } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

test('two jobs clash once the buffer and the journey no longer fit between them', async () => {
  const [customer, plumber] = await newParties(server);
  const first = await newBooking(customer, plumber, { status: 'confirmed' });
  // An hour after the first ends, and 11.1 km away: 34 minutes at 20 km/h.
  const second = await newBooking(customer, plumber, {
    slotStart: '2027-01-11T11:00Z',
    lat: PARIS.lat + 0.1,
  });
  const hours = await plumber.get('/me/availability');
  const clashes = async () => (await plumber.get('/me/clashes')).items;

  await plumber.put('/me/availability', { ...hours, travelKmh: 20, bufferMinutes: 26 });
  expect(await clashes()).toEqual([]);

  await plumber.put('/me/availability', { ...hours, travelKmh: 20, bufferMinutes: 27 });
  expect(await clashes()).toMatchObject([
    { bookingId: first.id, cause: 'unreachable' },
    { bookingId: second.id, cause: 'unreachable' },
  ]);
  expect((await clashes())[1]).not.toHaveProperty('lat');

  await plumber.patch(`/bookings/${second.id}/status`, { status: 'declined' });
  expect(await clashes()).toEqual([]);
});

test.each([
  ['2027-01-12T01:00Z', [], undefined],
  ['2027-01-12T02:01Z', [], 'outside_hours'],
  ['2027-01-12T00:01Z', ['2027-01-12'], 'blocked_date'],
  ['2027-01-12T00:00Z', ['2027-01-12'], undefined],
])('a night visit until %s, with %j blocked, gives %s', (end, blockedDates, cause) => {
  const diary = toDiary({
    timezone: 'UTC',
    slotMinutes: 60,
    rules: [
      { weekday: 1, startTime: '22:00', endTime: '24:00' },
      { weekday: 2, startTime: '00:00', endTime: '02:00' },
    ],
    blockedDates,
    extraHours: [],
    noticeMinutes: 120,
    bufferMinutes: 0,
    travelKmh: null,
    jobs: [],
    busyTimes: [],
  });
  const visit = { start: Date.parse('2027-01-11T23:10Z'), end: Date.parse(end), ...PARIS };
  expect(causeOfClash(diary, visit)).toBe(cause);
});
