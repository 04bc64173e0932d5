import { calendarAddressInput } from '@tradesman/contract/api/outside-calendars';
import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { AS_CALENDAR, calendarOf, event, eventAt, uploadCalendar } from '../support/calendar';
import { startCalendarHost } from '../support/calendar-host';
import { findInDatabase } from '../support/dump';
import {
  afterNoon,
  bookingRequest,
  inboxOf,
  MONDAY_TEN,
  newBooking,
  newParties,
  newTradesperson,
  PARIS,
  THURSDAY_NOON,
} from '../support/people';
import { queueRunsDry } from '../support/queue';
import { useServer } from './use-server';

const server = useServer();
// Or a later test's minute job would read them.
afterEach(() => server.db.deleteFrom('calendars').execute());

const MORNING = eventAt('2027-01-11T08:00Z', 180);
const AFTERNOON = eventAt('2027-01-11T12:30Z', 210);
const FREE_ALL_DAY = event('DTSTART;VALUE=DATE:20270111 | TRANSP:TRANSPARENT');
const [WHOLE_DAY, FROM_NOON, UNTIL_ONE] = ['09 10 11 12 13 14 15 16', '12 13 14 15 16', '09 10 11 12'];

async function mondayOf(plumber) {
  const { slots } = await plumber.get(`/tradespeople/${plumber.id}/slots?from=2027-01-11&to=2027-01-11`);
  return slots.map(({ localStart }) => localStart.slice(11, 13)).join(' ');
}

async function subscriber(...parts: string[]) {
  const [plumber, host] = await Promise.all([
    newTradesperson(server),
    startCalendarHost(calendarOf(...parts)),
  ]);
  onTestFinished(host.stop);
  return { plumber, host, calendar: await plumber.post('/me/calendars', { url: host.url }) };
}

async function passMinutes(minutes: number) {
  await server.travelTo(server.clock.now().getTime() + minutes * MINUTE);
  await queueRunsDry(server);
}

const calendarsOf = async (plumber) => (await plumber.get('/me/calendars')).items;
const newsOf = async (plumber) => (await inboxOf(plumber)).map(({ title }) => title);

test('events block slots, search and booking until their calendar is removed', async () => {
  const [customer, plumber] = await newParties(server, { displayName: 'Quillon' });
  const nextFree = async () =>
    (await customer.get(`/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=5&q=Quillon`)).items[0]
      .nextFreeSlot;
  const { id } = await uploadCalendar(plumber, event('DTSTART:20270107 | DTEND:20270109'), MORNING);
  expect(await mondayOf(plumber)).toBe(FROM_NOON);
  expect(await nextFree()).toBe('2027-01-11T11:00:00.000Z');
  expect((await customer.send('POST', '/bookings', bookingRequest(plumber))).code).toBe('slot_taken');

  await plumber.delete(`/me/calendars/${id}`);
  expect(await mondayOf(plumber)).toBe(WHOLE_DAY);
  expect(await nextFree()).toBe('2027-01-07T13:00:00.000Z');
});

test('the last hour of the last bookable day is blocked, even far to the west', async () => {
  const rules = [{ weekday: 1, startTime: '22:00', endTime: '24:00' }];
  const plumber = await newTradesperson(server, {
    profile: { timezone: 'Pacific/Pago_Pago' },
    availability: { rules },
  });
  await uploadCalendar(plumber, event('DTSTART:20270111T233000 | DURATION:PT5M | RRULE:FREQ=WEEKLY'));
  expect(await mondayOf(plumber)).toBe('22');
  const { slots } = await plumber.get(`/tradespeople/${plumber.id}/slots?from=2027-03-08&to=2027-03-31`);
  expect(slots).toMatchObject([{ localStart: '2027-03-08T22:00-11:00' }]);
});

test('the diary lists them from a month back, and typed busy time neither shows nor removes them', async () => {
  const plumber = await newTradesperson(server);
  await uploadCalendar(
    plumber,
    event('DTSTART:20260101T000000Z | DURATION:PT1H | RRULE:FREQ=HOURLY;INTERVAL=6'),
  );
  const { items } = await plumber.get('/me/diary?from=2026-12-09&to=2026-12-09');
  expect(items.map(({ kind }) => kind)).toEqual(Array(4).fill('calendar'));

  const { id } = await server.db
    .selectFrom('busyTimes')
    .select('id')
    .where('tradespersonId', '=', plumber.id)
    .executeTakeFirstOrThrow();
  expect((await plumber.send('DELETE', `/me/busy/${id}`)).status).toBe(404);
  const typed = await plumber.post('/me/busy', { start: MONDAY_TEN, end: '2027-01-11T10:00Z' });
  expect((await plumber.get('/me/busy')).items).toEqual([typed]);
});

test('only times are kept, the address is never shown, and deletion forgets both at once', async () => {
  const { plumber, calendar } = await subscriber(
    'X-WR-CALNAME:Home\\, \u202efamily',
    event('SUMMARY:Oncologist | DTSTART:20270111'),
  );
  expect(calendar).toMatchObject({
    name: 'Home, family',
    host: '127.0.0.1',
    readAt: THURSDAY_NOON,
    busyTimes: 1,
  });
  const exported = await plumber.get('/me/export');
  expect(exported.calendars).toMatchObject([{ times: [{ start: '2027-01-10T23:00:00.000Z' }] }]);
  expect(JSON.stringify([calendar, await calendarsOf(plumber), exported])).not.toContain('5ecre7');
  expect(await findInDatabase(server.db, ['Oncologist', '5ecre7'])).toEqual(['public.calendars: 5ecre7']);

  await plumber.delete('/me');
  expect(await findInDatabase(server.db, ['5ecre7', calendar.id])).toEqual([]);
});

test('an address is read again every 10 minutes, or when its owner asks', async () => {
  const { plumber, host, calendar } = await subscriber(MORNING);
  host.answer = calendarOf(AFTERNOON, FREE_ALL_DAY);
  await passMinutes(9);
  expect([host.requests, await mondayOf(plumber)]).toEqual([1, FROM_NOON]);
  await passMinutes(1);
  expect([host.requests, await mondayOf(plumber)]).toEqual([2, UNTIL_ONE]);

  await plumber.post(`/me/calendars/${calendar.id}/read`, { allDayBusy: true });
  expect(await mondayOf(plumber)).toBe('');
  await passMinutes(10);
  expect([host.requests, await mondayOf(plumber), await newsOf(plumber)]).toEqual([4, '', []]);
});

test('a feed that fails frees no time, and its owner is told once', async () => {
  const { plumber, host } = await subscriber(MORNING);
  const failures = [
    ['web page', Buffer.from('<html>Sign in</html>')],
    ['stops before its end', Buffer.from('BEGIN:VCALENDAR\r\n')],
    ['keeps redirecting', (_request, response) => response.writeHead(302, { location: host.url }).end()],
    ['over 20 MB', Buffer.alloc(21 * 2 ** 20)],
  ] as const;
  for (const [cause, answer] of failures) {
    host.answer = answer;
    await passMinutes(10);
    const problem = expect.stringContaining(cause);
    expect(await plumber.send('POST', '/me/calendars', { url: host.url })).toMatchObject({
      status: 422,
      body: { error: { code: 'unreadable', message: problem } },
    });
    expect(await calendarsOf(plumber)).toMatchObject([{ problem, readAt: THURSDAY_NOON }]);
    expect(await mondayOf(plumber)).toBe(FROM_NOON);
  }
  expect(await newsOf(plumber)).toEqual(['A calendar could not be read']);

  host.answer = calendarOf(event('DTSTART:soon'), AFTERNOON);
  await passMinutes(10);
  await passMinutes(10);
  expect(await calendarsOf(plumber)).toMatchObject([{ problem: null, unreadableEvents: 1 }]);
  expect(await mondayOf(plumber)).toBe(UNTIL_ONE);
  expect(await newsOf(plumber)).toEqual(['An event could not be read', 'A calendar could not be read']);
});

test('feeds that hang hold up no booking, mail or other feed, and a late answer undoes nothing', async () => {
  const [{ plumber, host, calendar }, other] = await Promise.all([subscriber(), subscriber()]);
  const copies = await Promise.all(
    [1, 2, 3, 4].map((copy) => plumber.post('/me/calendars', { url: `${host.url}?${copy}` })),
  );
  const hanging = [];
  host.answer = (_request, response) => hanging.push(response);
  other.host.answer = calendarOf(MORNING);
  await server.travelTo(afterNoon(10 * MINUTE));
  await expect.poll(() => hanging.length).toBe(5);

  await expect.poll(() => mondayOf(other.plumber)).toBe(FROM_NOON);
  const [customer] = await newParties(server);
  await newBooking(customer, plumber, { slotStart: '2027-01-12T09:00Z' });
  await expect.poll(() => server.mailbox.items.map(({ to }) => to)).toContain(customer.email);

  host.answer = calendarOf(AFTERNOON);
  await plumber.post(`/me/calendars/${calendar.id}/read`);
  for (const { id } of copies) await plumber.delete(`/me/calendars/${id}`);
  for (const response of hanging) response.end(calendarOf(MORNING));
  await passMinutes(0);
  expect(await mondayOf(plumber)).toBe(UNTIL_ONE);
});

test('our own feed blocks nothing, even as another calendar has copied it, while other events clash', async () => {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, { status: 'confirmed' });
  const feed = await (await fetch((await plumber.post('/me/calendar-feed')).url)).text();
  const copied = feed
    .replace(/^UID:.*/m, 'UID:7kq3@google.com')
    .replace(/^(PRODID|URL):.*(\r\n .*)*/gm, '$1:other');
  for (const text of [feed, copied]) {
    expect(await plumber.post('/me/calendars', Buffer.from(text), AS_CALENDAR)).toMatchObject({
      busyTimes: 0,
      clashes: 0,
    });
  }
  expect(await uploadCalendar(plumber, MORNING)).toMatchObject({ clashes: 1 });
  expect((await plumber.get('/me/clashes')).items).toMatchObject([{ bookingId: id, cause: 'busy_time' }]);
});

test('a file covers a year, warns before it runs out, and can be replaced', async () => {
  const plumber = await newTradesperson(server);
  const file = calendarOf(FREE_ALL_DAY, eventAt('2028-01-07T11:00Z'), eventAt('2028-03-01T11:00Z'));
  const added = await plumber.post('/me/calendars?allDayBusy=true&name=School', file, AS_CALENDAR);
  expect(added).toMatchObject({ name: 'School', host: null, lastDate: '2028-01-08', busyTimes: 2 });

  for (const days of [80, 160, 240, 299]) {
    await server.travelTo(afterNoon(days * DAY));
    expect(await newsOf(plumber)).toEqual([]);
  }
  for (const days of [300, 301]) await server.travelTo(afterNoon(days * DAY));
  expect(await newsOf(plumber)).toEqual(['A calendar file is running out']);

  const replace = (bytes) => plumber.send('PUT', `/me/calendars/${added.id}/file`, bytes, AS_CALENDAR);
  expect((await replace(Buffer.from('Name,Phone'))).code).toBe('unreadable');
  expect(await calendarsOf(plumber)).toMatchObject([{ needsNewFile: 'running_out', busyTimes: 1 }]);
  expect((await replace(file)).body).toMatchObject({
    name: 'School',
    allDayBusy: true,
    needsNewFile: null,
    busyTimes: 2,
  });

  await plumber.put('/me/profile', { ...(await plumber.get('/me/profile')), timezone: 'Europe/London' });
  expect(await calendarsOf(plumber)).toMatchObject([{ needsNewFile: 'zone_changed' }]);
});

test('of seven calendars sent together, five are kept', async () => {
  const plumber = await newTradesperson(server);
  const replies = await Promise.all(
    Array.from({ length: 7 }, () => plumber.send('POST', '/me/calendars', calendarOf(), AS_CALENDAR)),
  );
  expect(replies.map(({ status }) => status).sort((a, b) => a - b)).toEqual([
    201, 201, 201, 201, 201, 400, 400,
  ]);
});

test('an address that is added again stays one calendar, with the new settings, even as the fifth', async () => {
  const [plumber, host] = await Promise.all([
    newTradesperson(server),
    startCalendarHost(calendarOf(FREE_ALL_DAY)),
  ]);
  onTestFinished(host.stop);
  const add = (settings) => plumber.post('/me/calendars', { url: host.url, ...settings });
  await Promise.all([1, 2, 3, 4].map(() => uploadCalendar(plumber)));
  const [first, second] = await Promise.all([add({ name: 'Family' }), add({ name: 'Family' })]);
  expect(second.id).toBe(first.id);
  expect(await mondayOf(plumber)).toBe(WHOLE_DAY);

  expect(await add({ allDayBusy: true })).toMatchObject({ id: first.id, name: 'Family' });
  expect(await mondayOf(plumber)).toBe('');
  expect(await calendarsOf(plumber)).toHaveLength(5);
});

test('an address is taken as it is pasted, and anything but an address or a calendar is refused', async () => {
  for (const pasted of [
    'webcal://example.com/a.ics',
    ' <WEBCAL://example.com/a.ics>\n',
    '\u200bhttps://example.com/a.ics',
  ]) {
    expect(calendarAddressInput.parse({ url: pasted }).url).toBe('https://example.com/a.ics');
  }
  const plumber = await newTradesperson(server);
  const codeFor = async (body) => (await plumber.send('POST', '/me/calendars', body)).code;
  expect(await codeFor({})).toBe('invalid');
  expect(await codeFor({ url: 'my calendar' })).toBe('unreadable');
  expect(await codeFor({ url: 'x'.repeat(100_000) })).toBe('too_large');
  expect(await codeFor(Buffer.from('a photo'))).toBe('unsupported_type');
});
