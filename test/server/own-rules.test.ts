import { DAY, HOUR } from '@tradesman/contract/rules/durations';
import { describe, expect, test } from 'vitest';
import {
  afterNoon,
  bookingRequest,
  inboxOf,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newParties,
  newTradesperson,
  THURSDAY_NOON,
} from '../support/people';
import { useServer } from './use-server';

const server = useServer();

const MONDAYS = { slotMinutes: 60, rules: [{ weekday: 1, startTime: '09:00', endTime: '12:00' }] };
const SATURDAY = { date: '2027-01-09', startTime: '09:00', endTime: '11:00' };
const MONDAY_LUNCH = { date: '2027-01-11', startTime: '12:00', endTime: '13:00' };

const calendarOf = ({ id, serviceId }, to = '2027-01-11') =>
  server.anonymous.get(`/tradespeople/${id}/slots?from=2027-01-07&to=${to}&serviceId=${serviceId}`);
const timesIn = ({ slots }) => slots.map(({ localStart }) => localStart.slice(8, 16));

test('each setting stays as it is when left out, and a bad one is named', async () => {
  const plumber = await newTradesperson(server);
  const save = (changes = {}) => plumber.put('/me/availability', { ...MONDAYS, ...changes });
  expect(await save()).toMatchObject({ noticeMinutes: 120, extraHours: [], autoConfirm: 'nobody' });

  const own = { noticeMinutes: 1440, extraHours: [SATURDAY], autoConfirm: 'everyone' };
  await save(own);
  expect(await save()).toMatchObject(own);
  expect(await save({ extraHours: [] })).toMatchObject({ ...own, extraHours: [] });

  const { body } = await plumber.send('PUT', '/me/availability', {
    ...MONDAYS,
    noticeMinutes: 119,
    extraHours: [
      { ...SATURDAY, date: '2027-02-30' },
      { ...SATURDAY, endTime: '09:00' },
    ],
    autoConfirm: 'friends',
  });
  expect(Object.keys(body.error.fields)).toEqual(
    expect.arrayContaining(['noticeMinutes', 'extraHours.0.date', 'extraHours.1.endTime', 'autoConfirm']),
  );
});

test('notice binds a customer’s requests and proposals, and not the tradesperson’s', async () => {
  const [customer, plumber] = await newParties(server, { availability: { noticeMinutes: 1440 } });
  const [tooSoon, inTime] = [23, 24].map((hours) => afterNoon(hours * HOUR).toISOString());
  expect((await calendarOf(plumber)).slots[0].start).toBe(inTime);
  expect(
    (await customer.send('POST', '/bookings', bookingRequest(plumber, { slotStart: tooSoon }))).code,
  ).toBe('slot_not_offered');

  const path = `/bookings/${(await newBooking(customer, plumber, { status: 'confirmed' })).id}`;
  expect(timesIn(await customer.get(`${path}/slots`))[0]).toBe('08T12:00');
  expect(timesIn(await plumber.get(`${path}/slots`))[0]).toBe('07T14:00');
  expect((await customer.send('POST', `${path}/proposals`, { slotStart: tooSoon })).code).toBe(
    'slot_not_offered',
  );
  await plumber.post(`${path}/proposals`, { slotStart: tooSoon });

  const proposal = await customer.post(`${path}/proposals`, { slotStart: inTime });
  await server.travelTo(afterNoon(5 * HOUR));
  expect((await plumber.patch(`${path}/proposals/${proposal.id}`, { status: 'accepted' })).slotStart).toBe(
    inTime,
  );
});

describe('extra hours', () => {
  test('join the weekly hours that they touch, show on the profile, and give way to a blocked date', async () => {
    const past = { ...SATURDAY, date: '2027-01-06' };
    const [customer, plumber] = await newParties(server, {
      service: { durationMinutes: 120 },
      availability: { ...MONDAYS, extraHours: [past, SATURDAY, MONDAY_LUNCH] },
    });
    const onProfile = async () => (await customer.get(`/tradespeople/${plumber.id}`)).extraHours;
    expect(timesIn(await calendarOf(plumber, '2027-01-18'))).toEqual([
      '09T09:00',
      '11T09:00',
      '11T10:00',
      '11T11:00',
      '18T09:00',
      '18T10:00',
    ]);
    expect(await onProfile()).toEqual([SATURDAY, MONDAY_LUNCH]);
    await newBooking(customer, plumber, { slotStart: '2027-01-11T10:00Z' });
    expect((await plumber.get('/me/clashes')).items).toEqual([]);

    await plumber.put('/me/availability', {
      ...MONDAYS,
      extraHours: [SATURDAY],
      blockedDates: [SATURDAY.date],
    });
    expect(timesIn(await calendarOf(plumber))).toEqual(['11T09:00']);
    expect(await onProfile()).toEqual([]);
    expect((await plumber.get('/me/clashes')).items).toMatchObject([{ cause: 'outside_hours' }]);
  });

  test.each([
    [undefined, 120, { rules: [], extraHours: [SATURDAY] }],
    [undefined, 240, { ...MONDAYS, extraHours: [MONDAY_LUNCH] }],
    ['no_hours', 60, { rules: [], extraHours: [{ ...SATURDAY, date: '2027-01-06' }] }],
    ['no_hours', 60, { rules: [], extraHours: [SATURDAY], blockedDates: [SATURDAY.date] }],
    ['service_too_long', 121, { rules: [], extraHours: [SATURDAY] }],
    ['service_too_long', 240, { ...MONDAYS, extraHours: [{ ...MONDAY_LUNCH, date: '2027-01-04' }] }],
    ['needs_more_notice', 60, { rules: [], extraHours: [SATURDAY], noticeMinutes: 2880 }],
  ])('give %s as the reason for no slot of %i minutes', async (whyNone, durationMinutes, availability) => {
    const plumber = await newTradesperson(server, { service: { durationMinutes }, availability });
    expect((await calendarOf(plumber)).whyNone).toBe(whyNone);
  });
});

describe('confirming at once', () => {
  const forEveryone = { availability: { autoConfirm: 'everyone' } };

  test('answers a confirmed booking, tells both parties once, shares the address and sends reminders', async () => {
    const [customer, plumber] = await newParties(server, forEveryone);
    const request = () =>
      customer.send('POST', '/bookings', bookingRequest(plumber), { 'idempotency-key': 'once-only' });
    const { status, body: booking } = await request();
    expect(status).toBe(201);
    expect(booking).toMatchObject({
      status: 'confirmed',
      slotAgreedAt: THURSDAY_NOON,
      statusHistory: [
        { status: 'requested', by: customer.id },
        { status: 'confirmed', kind: 'confirmed_at_once', by: plumber.id },
      ],
    });
    expect((await request()).body).toEqual(booking);
    expect((await plumber.get(`/bookings/${booking.id}`)).addressLine).toBe('12 Rue Exemple, 75004 Paris');

    await server.travelTo(Date.parse(MONDAY_TEN) - DAY);
    expect(await inboxOf(plumber)).toMatchObject([
      { kind: 'new_request', title: 'Camille Durand booked you' },
    ]);
    expect(await inboxOf(customer)).toMatchObject([
      { kind: 'reminder_24h' },
      { title: 'Marais Plumbing confirmed your booking' },
    ]);
  });

  test('is for those whom the tradesperson chose, as the profile tells each of them', async () => {
    const [[regular, plumber], stranger] = await Promise.all([newParties(server), newCustomer(server)]);
    const { clientId } = await plumber.get(`/bookings/${(await newBooking(regular, plumber)).id}`);
    await plumber.patch(`/me/clients/${clientId}`, { trusted: true });
    const hours = await plumber.get('/me/availability');

    for (const [autoConfirm, chosen] of Object.entries({
      nobody: [],
      trusted: [regular],
      everyone: [regular, stranger],
    })) {
      await plumber.put('/me/availability', { ...hours, autoConfirm });
      const profile = `/tradespeople/${plumber.id}`;
      expect((await server.anonymous.get(profile)).confirmsAtOnce).toBe(autoConfirm === 'everyone');
      for (const customer of [regular, stranger]) {
        const slotStart = (await calendarOf(plumber)).slots[0].start;
        const isChosen = chosen.includes(customer);
        expect((await customer.get(profile)).confirmsAtOnce).toBe(isChosen);
        expect((await newBooking(customer, plumber, { slotStart })).status).toBe(
          isChosen ? 'confirmed' : 'requested',
        );
      }
    }
  });

  test('counts among the customer’s 10 until it begins, and in jobs kept but not in the time to answer', async () => {
    const [[customer, plumber], other] = await Promise.all([
      newParties(server, forEveryone),
      newTradesperson(server),
    ]);
    const { slots } = await calendarOf(plumber);
    await newBooking(customer, other);
    for (const { start } of slots.slice(0, 9)) await newBooking(customer, plumber, { slotStart: start });
    const oneMore = () => customer.send('POST', '/bookings', bookingRequest(plumber));
    expect((await oneMore()).code).toBe('too_many_open_requests');

    await server.travelTo(slots[0].start);
    expect((await oneMore()).status).toBe(201);
    await server.travelTo(afterNoon(2 * DAY));
    expect((await customer.get(`/tradespeople/${plumber.id}`)).reliability).toEqual({
      jobsKept: { share: 1, sampleSize: 9 },
      timeToAnswer: null,
    });
  });
});
