import { DAY, HOUR, MINUTE } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import { afterNoon, inboxOf, newCustomer, newParties, newTradesperson, visitAt } from '../support/people';
import { accept, enquiryTo, quoteOf, THREE_DAYS } from '../support/quotes';
import { useServer } from './use-server';

const server = useServer();

async function askThree(changes = {}) {
  const customer = await newCustomer(server);
  const masons = await Promise.all([
    newTradesperson(server),
    newTradesperson(server),
    newTradesperson(server),
  ]);
  const enquiry = await customer.post('/enquiries', enquiryTo(masons, changes));
  const statuses = async () =>
    (await customer.get(`/enquiries/${enquiry.id}`)).jobs.map((job) => job.enquiry!.status);
  const paths = enquiry.jobs.map(({ id }) => `/jobs/${id}` as const);
  return { customer, masons, enquiry, statuses, paths };
}
const titlesIn = async (person) => (await inboxOf(person)).map(({ title }) => title);

test('each person asked gets a job of their own, without the door or a trace of the others', async () => {
  const { masons, enquiry, paths } = await askThree({ accessNotes: 'Code 1234' });
  const seen = await masons[0].get('/jobs');
  expect(seen.items).toMatchObject([
    {
      id: enquiry.jobs[0]!.id,
      bookings: [],
      addressLine: null,
      accessNotes: null,
      lat: 48.86,
      enquiry: { status: 'open' },
    },
  ]);
  const everything = JSON.stringify([seen, await masons[0].get('/me/export')]);
  for (const secret of [enquiry.id, masons[1].id, 'Rue Exemple', 'Code 1234'])
    expect(everything).not.toContain(secret);
  expect((await masons[0].send('GET', paths[1]!)).code).toBe('not_found');
  expect(await inboxOf(masons[0])).toMatchObject([
    { title: 'Camille Durand asked you for a quote', jobId: enquiry.jobs[0]!.id },
  ]);
});

test('an enquiry reaches everyone or nobody, and a customer has at most five open', async () => {
  const [customer, mason] = await newParties(server);
  const inLyon = await newTradesperson(server, { profile: { baseLat: 45.76, baseLon: 4.84 } });
  expect((await customer.send('POST', '/enquiries', enquiryTo([mason, inLyon]))).body.error).toMatchObject({
    code: 'outside_area',
    fields: { 'tradespersonIds.1': expect.stringContaining('area') },
  });
  expect(await inboxOf(mason)).toEqual([]);

  const replies = await Promise.all(
    Array.from({ length: 6 }, () => customer.send('POST', '/enquiries', enquiryTo([mason]))),
  );
  expect(replies.flatMap(({ code }) => code ?? [])).toEqual(['too_many_open_requests']);
  await customer.delete(`/enquiries/${replies.find(({ code }) => !code)!.body.id}`);
  expect((await customer.send('POST', '/enquiries', enquiryTo([mason]))).status).toBe(201);
});

test('accepting one quote closes the rest, unless it is only a visit to look', async () => {
  const { customer, masons, statuses, paths } = await askThree();
  const look = await masons[0].post(`${paths[0]!}/visit-offers`, {
    visits: [visitAt('2027-01-12T09:00Z')],
    lookOnly: true,
  });
  await accept(customer, look);
  const dearer = await masons[0].post(`${paths[0]!}/quotes`, quoteOf(3240));
  const cheaper = await masons[1].post(`${paths[1]!}/quotes`, quoteOf(2850, { visits: THREE_DAYS }));
  await masons[2].patch(`${paths[2]!}/status`, { status: 'declined', reason: 'Busy until June' });
  expect(await statuses()).toEqual(['open', 'open', 'declined']);

  await accept(customer, cheaper);
  expect(await statuses()).toEqual(['closed', 'agreed', 'declined']);
  expect((await accept(customer, dearer)).code).toBe('wrong_status');
  expect((await masons[0].get(paths[0]!)).bookings).toMatchObject([{ status: 'cancelled' }]);
  expect(await titlesIn(masons[0])).toContain('Job closed');
  expect(await titlesIn(masons[2])).toEqual(['Camille Durand asked you for a quote']);
  expect((await masons[2].get('/jobs?tab=ended')).items).toMatchObject([
    { enquiry: { reason: 'Busy until June' } },
  ]);
  expect((await customer.get('/jobs?tab=ended')).items).toEqual([]);
});

test('a customer’s enquiry is listed as ended only once nobody can answer it', async () => {
  const { customer, masons, enquiry, paths } = await askThree();
  await masons[0].patch(`${paths[0]!}/status`, { status: 'declined' });
  expect((await customer.get('/jobs?tab=ended')).items).toEqual([]);
  await customer.delete(`/enquiries/${enquiry.id}`);
  expect((await customer.get('/jobs?tab=ended')).items).toHaveLength(3);
  expect((await customer.get('/jobs')).items).toEqual([]);
});

test('a price accepted during the visit to look waits for its dates, unless the work was done there and then', async () => {
  const { customer, masons, paths } = await askThree();
  const [mason, job] = [masons[0], paths[0]!];
  const look = await mason.post(`${job}/visit-offers`, {
    visits: [visitAt('2027-01-07T12:00Z')],
    lookOnly: true,
  });
  const [visit] = (await accept(customer, look)).body.bookings;
  await mason.patch(`/bookings/${visit.id}/status`, { status: 'in_progress' });
  await accept(customer, await mason.post(`${job}/quotes`, quoteOf(2850)));
  await mason.patch(`/bookings/${visit.id}/status`, { status: 'completed' });
  expect((await mason.get('/jobs')).items).toMatchObject([{ agreedPrice: 2850, awaitsDates: true }]);

  await mason.patch(`${job}/status`, { status: 'completed' });
  expect((await mason.get('/jobs')).items).toEqual([]);
});

test('an enquiry reminds, and lapses after 14 days without a quote', async () => {
  const { customer, masons, statuses, paths } = await askThree();
  await masons[0].post(`${paths[0]!}/quotes`, quoteOf(2850));
  await server.travelTo(afterNoon(DAY));
  expect(await titlesIn(masons[0])).toEqual(['Camille Durand asked you for a quote']);
  expect(await titlesIn(masons[1])).toEqual([
    'Camille Durand is waiting for your quote',
    'Camille Durand asked you for a quote',
  ]);

  server.clock.stopAt(afterNoon(14 * DAY));
  expect(await statuses()).toEqual(['open', 'lapsed', 'lapsed']);
  expect((await masons[1].send('POST', `${paths[1]!}/quotes`, quoteOf(90))).code).toBe('wrong_status');
  await server.travelTo(afterNoon(29 * DAY));
  expect((await titlesIn(customer)).toSorted()).toEqual([
    'Enquiry ended',
    'Enquiry ended',
    'Marais Plumbing is waiting for your answer',
    'Marais Plumbing sent you their quote',
  ]);
  await server.travelTo(afterNoon(31 * DAY));
  expect(await statuses()).toEqual(['lapsed', 'lapsed', 'lapsed']);
});

test('enquiries count in the time to answer', async () => {
  const [customer, mason] = await newParties(server);
  const enquiries = await Promise.all(
    Array.from({ length: 5 }, () => customer.post('/enquiries', enquiryTo([mason]))),
  );
  server.clock.stopAt(afterNoon(40 * MINUTE));
  for (const { jobs } of enquiries) await mason.post(`/jobs/${jobs[0]!.id}/quotes`, quoteOf(90));
  server.clock.stopAt(afterNoon(5 * HOUR));
  for (const { quotes } of (await customer.get('/jobs')).items) await accept(customer, quotes[0]!);
  expect((await customer.get(`/tradespeople/${mason.id}`)).reliability.timeToAnswer).toEqual({
    medianMinutes: 40,
    sampleSize: 5,
  });
});

test('someone who came to look can quote after the enquiry’s lapse, but only until another is chosen', async () => {
  const { customer, masons, statuses, paths } = await askThree();
  const look = await masons[0].post(`${paths[0]!}/visit-offers`, {
    visits: [visitAt('2027-01-07T12:00Z')],
    lookOnly: true,
  });
  const [visit] = (await accept(customer, look)).body.bookings;
  for (const status of ['in_progress', 'completed'] as const)
    await masons[0].patch(`/bookings/${visit.id}/status`, { status });
  const prompt = await masons[1].post(`${paths[1]!}/quotes`, quoteOf(2850));
  await server.travelTo(afterNoon(20 * DAY));
  const late = await masons[0].post(`${paths[0]!}/quotes`, quoteOf(2700));

  await accept(customer, prompt);
  expect((await accept(customer, late)).code).toBe('wrong_status');
  expect(await statuses()).toEqual(['closed', 'agreed', 'lapsed']);
});
