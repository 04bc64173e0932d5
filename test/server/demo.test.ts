import { DAY } from '@tradesman/contract/rules/durations';
import { answerJobs, findLiveJobs } from '@tradesman/dev/demo/answers/answer-jobs';
import { CITIES } from '@tradesman/dev/demo/cities';
import { loadDemo } from '@tradesman/dev/demo/load-demo';
import { DEMO_SIGN_INS, HOME } from '@tradesman/dev/demo/sign-ins';
import { dayOf } from '@tradesman/dev/demo/stories/stage';
import { prepareDatabase } from '@tradesman/dev/prepare-database';
import { dateOfDay, weekdayOf } from '@tradesman/server/time/zone';
import { beforeAll, expect, test } from 'vitest';
import { client } from '../support/client';
import { newBooking, newCustomer, newTradesperson, THURSDAY_NOON } from '../support/people';
import { useOwnServer } from './use-server';

const server = useOwnServer();
const JOB = { ...HOME, description: 'Something needs mending.' };

beforeAll(async () => {
  await prepareDatabase(server.databaseUrl);
  expect(await loadDemo(server.databaseUrl, new Date(THURSDAY_NOON))).toEqual([]);
});

async function signIn(who: 'customer' | 'tradesperson' | 'operator') {
  const account = { email: DEMO_SIGN_INS[who], password: DEMO_SIGN_INS.password };
  const { token, user } = await server.anonymous.post('/auth/signin', account);
  return { ...client(server.url, token), id: user.id };
}

async function startAt(instant: string) {
  const refusals = await loadDemo(server.databaseUrl, new Date(instant));
  server.clock.stopAt(new Date(instant));
  return refusals;
}

async function letThemAnswer(rounds = 1) {
  for (let round = 0; round < rounds; round++)
    await answerJobs(server.db, await findLiveJobs(server.db), server.clock.now());
}

const search = async (filter: string, { lat, lon } = CITIES[0].centre) =>
  (await server.anonymous.get(`/tradespeople?${filter}&lat=${lat}&lon=${lon}&radiusKm=50`)).items;

async function slotsOf({ id, service }) {
  const query = `serviceId=${service.id}&from=2027-01-08&to=2027-01-29&lat=${HOME.lat}&lon=${HOME.lon}`;
  return (await server.anonymous.get(`/tradespeople/${id}/slots?${query}`)).slots.map(({ start }) => start);
}

async function request(customer, found) {
  const [slotStart] = await slotsOf(found);
  return customer.post('/bookings', {
    ...JOB,
    tradespersonId: found.id,
    serviceId: found.service.id,
    slotStart,
  });
}

async function expectItAll([customer, plumber, operator]: Awaited<ReturnType<typeof signIn>>[]) {
  const now = server.clock.now();
  const including = (...items: unknown[]) => expect.arrayContaining(items);
  const like = (...items: object[]) => including(...items.map((item) => expect.objectContaining(item)));

  const monday = dayOf(now) - weekdayOf(dayOf(now) - 1);
  const week = await plumber.get(`/me/diary?from=${dateOfDay(monday)}&to=${dateOfDay(monday + 6)}`);
  expect(new Set(week.items.map(({ localStart }) => localStart.slice(0, 10))).size).toBe(7);
  expect(week.items).toEqual(like({ kind: 'busy' }));
  const visits = week.items.flatMap((item) => item.booking ?? []);
  expect(visits.length).toBeGreaterThanOrEqual(12);
  expect(visits).toEqual(like({ customerId: null, series: expect.objectContaining({ total: 3 }) }));
  for (const person of [customer, plumber]) {
    const toCome = (await person.get('/bookings?limit=50')).items.filter(
      ({ slotStart }) => new Date(slotStart) > now,
    );
    expect(toCome).toEqual(like({ status: 'confirmed' }, { status: 'requested' }));
    const inbox = await person.get('/notifications?limit=20');
    expect(new Set(inbox.items.map(({ kind }) => kind)).size).toBeGreaterThanOrEqual(2);
  }
  expect((await plumber.get('/jobs')).items).toEqual(
    like({ enquiry: expect.objectContaining({ status: 'open' }) }),
  );
  const quotes = (await customer.get('/jobs')).items.flatMap((job) => job.quotes);
  expect(quotes.filter(({ status, datesTaken }) => status === 'open' && !datesTaken).length).toBeGreaterThan(
    1,
  );
  for (const { centre } of CITIES)
    expect(await search('trade=locksmith&onCall=true', centre)).toHaveLength(6);

  const [takings] = (await plumber.get('/me/takings')).items;
  expect(takings.months.filter(({ paid }) => paid > 0)).toHaveLength(12);
  expect((await plumber.get('/me/invoices?limit=50')).items).toEqual(
    like(
      { status: 'paid' },
      { paid: 400, due: 440 },
      { status: 'overdue' },
      { deposit: true },
      { kind: 'credit_note' },
    ),
  );
  const [unpaid] = (await customer.get('/me/invoices?unpaid=true')).items;
  expect((await customer.get(`/invoices/${unpaid.id}`)).howToPay.transferCode).toContain('FR7600000000000');

  const logbook = await customer.get('/me/logbook?limit=50');
  expect(logbook.years.length).toBeGreaterThan(1);
  expect(logbook.addresses.map(({ label }) => label)).toEqual(['Home', 'Dad’s']);
  expect(logbook.items.map(({ entry }) => entry)).toEqual(
    like({ note: expect.any(String), photoCount: 2, costs: like({ due: 0 }) }),
  );
  expect((await customer.get('/me/due-again')).items).not.toEqual([]);

  expect((await operator.get('/operator/reports')).items).toEqual(
    like({ kind: 'problem' }, { kind: 'message' }),
  );
  for (const queue of ['unanswered-requests', 'unmet-searches'])
    expect((await operator.get(`/operator/${queue}`)).items).not.toEqual([]);
}

test('a made-up tradesperson sees a request through, but does the work only when told to', async () => {
  const customer = await newCustomer(server);
  const [carpenter] = await search('trade=carpenter');
  const { id, jobId } = await request(customer, carpenter);
  const read = () => customer.get(`/jobs/${jobId}`);
  const lastMessage = async () => (await customer.get(`/jobs/${jobId}/messages`)).items[0].text;
  await letThemAnswer(2);
  expect(await lastMessage()).toContain('reply “now”');

  const slotStart = (await slotsOf(carpenter)).at(-1);
  await customer.post(`/bookings/${id}/proposals`, { slotStart });
  await customer.post(`/jobs/${jobId}/messages`, { text: 'I cannot talk now.' });
  await letThemAnswer(4);
  expect((await read()).bookings).toMatchObject([{ status: 'confirmed', slotStart }]);
  expect(await lastMessage()).toContain('made a note');

  server.clock.stopAt(new Date(Date.parse(slotStart) - DAY / 2));
  await customer.post(`/jobs/${jobId}/messages`, { text: 'Now!' });
  await letThemAnswer(4);
  const { bookings, invoices } = await read();
  expect(bookings).toMatchObject([{ status: 'completed' }]);
  expect((await customer.get('/notifications')).items.map(({ kind }) => kind)).toContain('on_my_way');
  expect((await customer.get(`/jobs/${jobId}/work-record`)).note).toContain('made up');
  await customer.post('/reviews', { bookingId: id, stars: 5 });

  await customer.put(`/invoices/${invoices[0].id}/said-paid`);
  await customer.post('/problems', { bookingId: id, description: 'It has come loose again.' });
  await letThemAnswer(3);
  expect((await read()).invoices).toMatchObject([{ status: 'paid', total: carpenter.service.priceFrom }]);
  expect((await customer.get(`/jobs/${jobId}/problems`)).items).toMatchObject([{ returnVisit: 'offered' }]);
});

test.each([false, true])('they quote with dates, and again when asked (urgent: %s)', async (urgent) => {
  const customer = await newCustomer(server);
  const [locksmith] = await search('trade=locksmith&onCall=true');
  const { jobs } = await customer.post('/enquiries', { ...JOB, urgent, tradespersonIds: [locksmith.id] });
  const quotes = async () => (await customer.get(`/jobs/${jobs[0].id}`)).quotes;
  await letThemAnswer(2);
  await customer.put(`/quotes/${(await quotes())[0].id}/new-dates`);
  await letThemAnswer(2);
  const [, second, third] = await quotes();
  expect(third).toBeUndefined();
  const job = await customer.patch(`/quotes/${second.id}`, { status: 'accepted' });
  expect(job.bookings[0].localStart.startsWith('2027-01-07')).toBe(urgent);
  expect(job.agreedPrice === locksmith.onCall.calloutFee).toBe(urgent);
});

test('neither the plumber whom you sign in as nor anyone who signed up answers', async () => {
  const customer = await newCustomer(server);
  const [plumber] = await search('q=Marais Plumbing');
  const requests = [
    await request(customer, plumber),
    await newBooking(customer, await newTradesperson(server)),
  ];
  await letThemAnswer();
  expect((await customer.get('/bookings')).items).toMatchObject([
    { status: 'requested' },
    { status: 'requested' },
  ]);
  await customer.patch(`/bookings/${requests[0].id}/status`, { status: 'cancelled' });
});

test('it shows it all whenever it is started, and leaves what the developer did', async () => {
  const people = await Promise.all([signIn('customer'), signIn('tradesperson'), signIn('operator')]);
  const [, plumber] = people;
  await expectItAll(people);

  const visits = (await plumber.get('/bookings?tab=jobs')).items.filter(({ customerId }) => customerId);
  await plumber.patch(`/bookings/${visits[0].id}/status`, { status: 'in_progress' });
  await plumber.post(`/jobs/${visits[1].jobId}/messages`, { text: 'Which floor?' });
  await plumber.patch(`/bookings/${visits[2].id}/status`, { status: 'cancelled', reason: 'Ill' });
  const touched = () => Promise.all(visits.slice(0, 3).map(({ id }) => plumber.get(`/bookings/${id}`)));
  const histories = (await touched()).map(({ statusHistory }) => ({ statusHistory }));

  const DAYS_LATER = '2027-01-19T09:00:00Z';
  expect(await startAt(DAYS_LATER)).toEqual([]);
  await expectItAll(people);
  expect(await touched()).toMatchObject(histories);
  expect((await plumber.get(`/bookings/${visits[3].id}`)).status).toBe('completed');
  expect((await plumber.get('/me/on-call')).onCall).not.toBeNull();

  await plumber.delete('/me/on-call');
  const SUNDAY_NIGHT_AFTER_A_CLOCK_CHANGE = '2027-03-28T21:45:00Z';
  expect(await startAt(SUNDAY_NIGHT_AFTER_A_CLOCK_CHANGE)).toEqual([]);
  await expectItAll(people);
  expect((await plumber.get('/me/on-call')).onCall).toBeNull();

  const FIRST_MINUTE_OF_A_YEAR = '2027-12-31T23:00:30Z';
  expect(await startAt(FIRST_MINUTE_OF_A_YEAR)).toEqual([]);
  await expectItAll(await Promise.all([signIn('customer'), signIn('tradesperson'), signIn('operator')]));
});
