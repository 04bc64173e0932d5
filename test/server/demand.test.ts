import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import { beforeAll, expect, test } from 'vitest';
import { everyPage } from '../support/paging';
import {
  afterNoon,
  newBooking,
  newCustomer,
  newOperator,
  newTradesperson,
  PARIS,
  signUp,
} from '../support/people';
import { loadTestPlaces } from '../support/places';
import { enquiryTo, quoteOf } from '../support/quotes';
import { useOwnServer } from './use-server';

const server = useOwnServer();
beforeAll(() => loadTestPlaces(server.databaseUrl));

test('accounts are listed newest first, with the steps that each tradesperson has left', async () => {
  const operator = await newOperator(server);
  const joiners = [
    () => newTradesperson(server, { displayName: 'Ready' }),
    () => newTradesperson(server, { displayName: 'Hidden', profile: { active: false } }),
    () => newTradesperson(server, { displayName: 'No hours', availability: { rules: [] } }),
    async () => {
      const plumber = await newTradesperson(server, { displayName: 'No service' });
      await plumber.delete(`/me/services/${plumber.serviceId}`);
    },
    async () => (await newCustomer(server, 'Gone')).delete('/me'),
    () => newCustomer(server, 'Camille'),
    () => signUp(server, 'tradesperson', 'Just joined'),
  ];
  for (const [index, join] of joiners.entries()) {
    server.clock.stopAt(afterNoon((index + 1) * MINUTE));
    await join();
  }

  const everyone = await everyPage(operator, '/operator/accounts?list=everyone');
  expect(everyone).toMatchObject([
    {
      displayName: 'Just joined',
      joinedAt: '2027-01-07T11:07:00.000Z',
      setup: { stepsLeft: ['profile', 'service', 'hours'], trades: [], hidden: false },
    },
    { displayName: 'Camille', setup: null },
    { displayName: 'No service', setup: { stepsLeft: ['service'] } },
    { displayName: 'No hours', setup: { stepsLeft: ['hours'] } },
    { displayName: 'Hidden', setup: { stepsLeft: [], hidden: true } },
    { displayName: 'Ready', setup: { stepsLeft: [], trades: ['plumber'], hidden: false } },
    { id: operator.id },
  ]);
  expect(await everyPage(operator, '/operator/accounts?list=tradespeople')).toEqual(
    everyone.filter(({ setup }) => setup),
  );
  expect((await operator.get('/operator/accounts')).items, 'the suspended ones').toEqual([]);
});

test('unanswered requests move from waiting to expired, and say nothing of their customer', async () => {
  const [operator, customer, plumber] = await Promise.all([
    newOperator(server),
    newCustomer(server),
    newTradesperson(server),
  ]);
  const book = (hour: number, status = 'requested') =>
    newBooking(customer, plumber, { status, slotStart: `2027-01-11T${hour}:00Z` });
  const [proposed, ignored, written] = [await book(12), await book(10), await book(11)];
  await book(13, 'confirmed');
  await plumber.patch(`/bookings/${(await book(14)).id}/status`, { status: 'declined' });
  await customer.post(`/bookings/${ignored.id}/messages`, { text: 'Hello?' });
  await plumber.post(`/bookings/${written.id}/messages`, { text: 'Which floor?' });
  await plumber.post(`/bookings/${proposed.id}/proposals`, { price: 90 });
  const listed = (status: string) => everyPage(operator, `/operator/unanswered-requests?status=${status}`);

  expect(await listed('requested')).toEqual([
    {
      id: ignored.id,
      isEnquiry: false,
      tradesperson: expect.objectContaining({ id: plumber.id }),
      serviceName: 'Fix a leak',
      area: '75004 Paris',
      requestedAt: '2027-01-07T11:00:00.000Z',
      localStart: '2027-01-11T11:00+01:00',
      timezone: 'Europe/Paris',
      replied: false,
    },
    expect.objectContaining({ id: written.id, replied: true }),
    expect.objectContaining({ id: proposed.id, replied: true }),
  ]);
  expect(await listed('expired')).toEqual([]);

  await server.travelTo('2027-01-11T11:30Z');
  expect(await listed('requested')).toMatchObject([{ id: proposed.id }]);
  expect(await listed('expired')).toMatchObject([{ id: written.id }, { id: ignored.id }]);
});

test('an enquiry waits among the requests until it has a quote, and counts as expired without one', async () => {
  const [operator, customer, mason] = await Promise.all([
    newOperator(server),
    newCustomer(server),
    newTradesperson(server),
  ]);
  server.clock.stopAt(afterNoon(DAY));
  const ask = async () => (await customer.post('/enquiries', enquiryTo([mason]))).jobs[0]!.id;
  const [questioned, quoted] = [await ask(), await ask()];
  await mason.post(`/jobs/${questioned}/messages`, { text: 'Brick or stone?' });
  await mason.post(`/jobs/${quoted}/quotes`, quoteOf(90));
  const sooner = await newBooking(customer, mason);
  const later = await newBooking(customer, mason, { slotStart: '2027-01-25T09:00Z' });
  const listed = async (status: string) =>
    (await everyPage(operator, `/operator/unanswered-requests?status=${status}`)).filter(
      ({ tradesperson }) => tradesperson.id === mason.id,
    );

  const enquiry = { id: questioned, isEnquiry: true, localStart: '2027-01-22T12:00+01:00', replied: true };
  expect(await listed('requested')).toMatchObject([{ id: sooner.id }, enquiry, { id: later.id }]);
  await server.travelTo(afterNoon(15 * DAY));
  expect(await listed('expired')).toMatchObject([enquiry, { id: sooner.id }]);
  expect((await operator.get('/operator/daily-figures')).days).toContainEqual(
    expect.objectContaining({ date: '2027-01-08', requests: 4, settled: 2, confirmed: 0 }),
  );
});

test('a search counts for its town only when nobody of that trade would come, and for 28 days', async () => {
  const operator = await newOperator(server);
  const [versailles, lyon] = [
    { lat: 48.80123, lon: 2.13456 },
    { lat: 45.76, lon: 4.84 },
  ];
  await newTradesperson(server, { profile: { trades: ['painter'], serviceRadiusKm: 25 } });
  await newTradesperson(server, { profile: { trades: ['mason'], serviceRadiusKm: 5 } });
  const report = (position: object, trade?: string) =>
    server.anonymous.post('/unmet-searches', { ...position, trade });
  const towns = () => everyPage(operator, '/operator/unmet-searches?');

  await report(PARIS, 'mason');
  await report(versailles, 'painter');
  await report(versailles);
  await operator.get(`/tradespeople?lat=${lyon.lat}&lon=${lyon.lon}&radiusKm=50&trade=mason`);
  expect(await towns()).toEqual([]);

  await report(versailles, 'mason');
  await Promise.all([report(lyon), report(lyon), report(lyon, 'mason'), report(lyon, 'mason')]);
  await server.travelTo(afterNoon(27 * DAY));
  await report(lyon, 'mason');
  expect(await towns()).toMatchObject([
    {
      name: 'Lyon',
      countryCode: 'FR',
      searches: 5,
      trades: [
        { trade: 'mason', searches: 3 },
        { trade: null, searches: 2 },
      ],
    },
    { name: 'Versailles', searches: 1, trades: [{ trade: 'mason', searches: 1 }] },
  ]);

  await server.travelTo(afterNoon(28 * DAY));
  expect(await server.db.selectFrom('unmetSearches').selectAll().execute()).toEqual([
    { townId: expect.any(Number), trade: 'mason', day: '2027-02-03', count: 1 },
  ]);
});
