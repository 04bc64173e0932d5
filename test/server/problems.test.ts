import { DAY, MINUTE } from '@tradesman/contract/rules/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { mailedLink } from '../support/mail';
import { afterNoon, inboxOf, newBooking, newOperator, newParties, visitAt } from '../support/people';
import { photoIdOf, uploadPhoto } from '../support/photos';
import { accept, complete, newQuotedJob, quoteOf } from '../support/quotes';
import { signInAgain } from '../support/sign-in';
import { useServer } from './use-server';

const server = useServer();
const WORDS = 'The joint drips again.';
const onDay = (day: number) => server.travelTo(afterNoon(day * DAY));
const visitOn = (day: number) => ({ visits: [visitAt(afterNoon(day * DAY).toISOString())] });
const newsOf = async (person) =>
  (await inboxOf(person))
    .filter(({ kind }) => kind === 'problem')
    .map(({ title }) => title)
    .reverse();

/** A job that was completed on day 0, as its people find it on the given day. */
async function completedJob(day = 0) {
  const parties = await newParties(server);
  const booking = await newBooking(...parties, { status: 'completed' });
  server.clock.stopAt(afterNoon(day * DAY));
  const [customer, pro] =
    day < 90 ? parties : await Promise.all(parties.map((one) => signInAgain(server, one)));
  const operator = await newOperator(server);
  const job = `/jobs/${booking.jobId}` as const;
  const latest = async (person = customer) => (await person.get(`${job}/problems`)).items[0];
  const queued = async (person = operator) =>
    (await person.get('/operator/reports?limit=100')).items.filter(({ subject }) => subject.id === pro.id);
  return {
    customer,
    pro,
    operator,
    booking,
    job,
    latest,
    queued,
    raise: (changes = {}) =>
      customer.send('POST', '/problems', { bookingId: booking.id, description: WORDS, ...changes }),
    set: async (person, status) => person.send('PATCH', `/problems/${(await latest()).id}`, { status }),
    decide: async (outcome, reason?) =>
      operator.put(`/operator/reports/${(await queued())[0].id}/outcome`, { outcome, reason }),
  };
}

test('a problem reopens the conversation and allows a free return visit, which alone shares the address', async () => {
  const { customer, pro, booking, job, raise, set, latest } = await completedJob();
  await customer.post('/reviews', { bookingId: booking.id, stars: 1 });
  // In two steps, so that their tokens stay in use.
  for (const day of [80, 160]) {
    server.clock.stopAt(afterNoon(day * DAY));
    for (const party of [customer, pro]) expect((await party.get(`${job}/messages`)).canSend).toBe(false);
  }
  expect((await pro.send('POST', `${job}/visit-offers`, visitOn(162))).code).toBe('wrong_status');

  const photo = await uploadPhoto(customer);
  await raise({ photoUrls: [photo] });
  expect(await mailedLink(server, pro.email, '/problem/')).toContain(`/app/problem/${booking.jobId}`);
  expect(await latest(pro)).toMatchObject({
    description: WORDS,
    photoUrls: [photo],
    returnVisit: 'possible',
  });
  expect((await pro.send('GET', photo)).status).toBe(200);
  expect((await pro.get('/problems')).items).toMatchObject([{ otherName: 'Camille Durand' }]);
  expect(await pro.get(`/bookings/${booking.id}`)).toMatchObject({
    problemStatus: 'open',
    addressLine: null,
  });
  await pro.post(`${job}/messages`, { text: 'I can come back.' });
  expect((await pro.send('POST', `${job}/quotes`, quoteOf(90))).code).toBe('wrong_status');

  const offer = await pro.post(`${job}/visit-offers`, visitOn(162));
  expect([(await latest()).returnVisit, (await pro.get(job)).addressLine]).toEqual(['offered', null]);
  const back = (await accept(customer, offer)).body.bookings.at(-1);
  expect(await pro.get(job)).toMatchObject({ addressLine: booking.addressLine, agreedPrice: null });
  server.clock.stopAt(afterNoon(162 * DAY));
  await complete(pro, back);
  expect((await latest()).returnVisit).toBe('done');
  await customer.post('/reviews', { bookingId: back.id, stars: 5 });

  expect((await set(pro, 'settled')).status).toBe(403);
  await set(customer, 'settled');
  expect((await pro.get('/problems')).items).toEqual([]);
  expect(await newsOf(pro)).toEqual([
    'Camille Durand raised a problem',
    'Camille Durand says the problem is settled',
  ]);
});

test('a job that was called off half done takes a return visit once it has a problem', async () => {
  const [customer, pro] = await newParties(server);
  const { id, bookings } = await newQuotedJob(customer, pro);
  await complete(pro, bookings[0]);
  await customer.patch(`/jobs/${id}/status`, { status: 'cancelled' });
  const offer = async () => (await pro.send('POST', `/jobs/${id}/visit-offers`, visitOn(9))).status;
  expect(await offer()).toBe(409);
  await customer.post('/problems', { bookingId: bookings[0].id, description: WORDS });
  expect(await offer()).toBe(201);
});

test('it needs a completion within the last year', async () => {
  const [customer, pro] = await newParties(server);
  const { id: bookingId } = await newBooking(customer, pro, { status: 'in_progress' });
  expect((await customer.send('POST', '/problems', { bookingId, description: WORDS })).code).toBe(
    'wrong_status',
  );

  const { raise, set, ...late } = await completedJob(365);
  expect((await raise()).status).toBe(201);
  await set(late.customer, 'settled');
  server.clock.stopAt(afterNoon(366 * DAY));
  expect((await raise()).body.error.message).toContain('for a year');
});

test('a job has one problem at a time and three in all, and settling can be taken back twice', async () => {
  const { customer, job, raise, set } = await completedJob();
  const race = await Promise.all([raise(), raise()]);
  expect(race.map(({ status }) => status).sort((a, b) => a - b)).toEqual([201, 409]);
  const reopenings = [];
  for (let times = 0; times < 3; times++) {
    await set(customer, 'settled');
    reopenings.push((await set(customer, 'open')).status);
  }
  expect(reopenings).toEqual([200, 200, 409]);

  const second = (await raise()).body;
  await set(customer, 'settled');
  await raise();
  expect((await customer.send('PATCH', `/problems/${second.id}`, { status: 'open' })).status).toBe(409);
  await set(customer, 'settled');
  expect((await raise()).body.error.message).toContain('3 problems at most');
  server.clock.stopAt(afterNoon(7 * DAY));
  expect(await customer.get(`${job}/problems`)).toMatchObject({
    canRaise: false,
    items: [{ changes: [] }, {}, {}],
  });
});

test('after three days either party sends it to the operators, who see no address or message, and decide', async () => {
  const { customer, pro, operator, job, raise, set, latest, queued, decide } = await completedJob(1);
  await accept(customer, await pro.post(`${job}/quotes`, quoteOf(90)));
  await pro.post(`${job}/invoices`, quoteOf(90));
  await customer.post(`${job}/messages`, { text: 'The gate code is 4711.' });
  const photo = await uploadPhoto(customer);
  const timeline = `/operator/problems/${(await raise({ photoUrls: [photo] })).body.id}/timeline` as const;
  const sees = () =>
    Promise.all([photo, timeline].map(async (path) => (await operator.send('GET', path)).status));
  expect([(await set(pro, 'referred')).code, await sees()]).toEqual(['wrong_status', [404, 409]]);

  server.clock.stopAt(afterNoon(4 * DAY));
  await set(pro, 'referred');
  await set(customer, 'referred');
  expect(await queued()).toMatchObject([
    { kind: 'problem', excerpt: WORDS, photoUrls: [photo], reporter: { id: customer.id } },
  ]);
  expect(await sees()).toEqual([200, 200]);
  const told = await operator.get(timeline);
  expect(told.items.map(({ about }) => about).join(' ')).toBe(
    'visit visit visit visit quote quote invoice problem problem',
  );
  expect(JSON.stringify([told, await queued()])).not.toMatch(/Rue Exemple|gate code/);
  for (const party of [customer, pro]) {
    await newOperator(server, party);
    expect([await queued(party), (await party.send('GET', timeline)).status]).toEqual([[], 404]);
  }

  await decide('upheld', 'The joint was badly made.');
  for (const party of [customer, pro]) {
    expect(await latest(party)).toMatchObject({
      status: 'upheld',
      operatorNote: 'The joint was badly made.',
      changes: [],
    });
    expect((await newsOf(party)).at(-1)).toBe('An operator upheld a problem');
  }
  expect((await operator.get('/operator/log')).items[0]).toMatchObject({
    action: 'report_upheld',
    subject: { id: pro.id, upheldReports: 1 },
    detail: `${WORDS}\nThe joint was badly made.`,
  });
  expect(await sees()).toEqual([404, 409]);
});

test('left alone it warns both, and goes to the operators after 14 days, but never without 3 days of warning', async () => {
  const { customer, pro, raise, latest, queued } = await completedJob();
  expect((await raise()).body.localReferralAt).toBe('2027-01-21T12:00+01:00');
  await server.travelTo(afterNoon(11 * DAY - MINUTE));
  expect(await newsOf(customer)).toEqual([]);
  // As after some downtime.
  for (const day of [15, 17]) await onDay(day);
  expect(await latest()).toMatchObject({ status: 'open', localReferralAt: '2027-01-25T12:00+01:00' });
  await Promise.all([onDay(18), onDay(18)]);
  expect(await queued()).toHaveLength(1);
  expect(await newsOf(customer)).toEqual(['Is your problem settled?', 'A problem has gone to an operator']);
  expect(await newsOf(pro)).toHaveLength(3);
});

test('a return visit on offer or to come holds it back, and a new warning follows the visit', async () => {
  const { customer, pro, job, raise, latest } = await completedJob();
  await raise();
  await onDay(11);
  const offer = await pro.post(`${job}/visit-offers`, visitOn(25));
  await onDay(15);
  await accept(customer, offer);
  await onDay(24);
  expect(await latest()).toMatchObject({ status: 'open', returnVisit: 'booked', localReferralAt: null });
  for (const day of [26, 29]) await onDay(day);
  expect((await latest()).steps.map(({ kind }) => kind)).toEqual(['raised', 'warned', 'warned', 'referred']);
});

const PARTINGS = {
  'the tradesperson’s block': ({ pro, customer }) => pro.put(`/me/blocks/${customer.id}`),
  'the customer’s block': ({ pro, customer }) => customer.put(`/me/blocks/${pro.id}`),
  'a suspension': ({ pro, operator }) =>
    operator.put(`/operator/accounts/${pro.id}/suspension`, { reason: 'Fraud' }),
  'the tradesperson’s deletion': ({ pro }) => pro.delete('/me'),
};

test.each(Object.entries(PARTINGS))(
  'after %s it goes straight to the operators, even if it was open',
  async (_, part) => {
    const [before, after] = [await completedJob(), await completedJob()];
    await before.raise();
    await Promise.all([before, after].map(part));
    expect((await after.raise()).body).toMatchObject({
      status: 'referred',
      shared: false,
      returnVisit: null,
    });
    await onDay(0);
    for (const { queued, decide, customer } of [before, after]) {
      expect(await queued()).toHaveLength(1);
      await decide('dismissed');
      expect((await newsOf(customer)).at(-1)).toBe('An operator closed a problem');
    }
  },
);

test('a block ends the offer of a return visit, and does not say that the job is closed', async () => {
  const { customer, pro, job, raise } = await completedJob();
  await raise();
  await pro.post(`${job}/visit-offers`, visitOn(9));
  const toldBefore = (await inboxOf(pro)).length;
  await customer.put(`/me/blocks/${pro.id}`);
  expect((await inboxOf(pro)).slice(0, -toldBefore)).toMatchObject([{ title: 'Offer closed' }]);
});

test('news of a job whose title has been purged calls it “the job”', async () => {
  const { customer, pro, job, raise } = await completedJob();
  await accept(customer, await pro.post(`${job}/quotes`, { ...quoteOf(90), title: 'New boiler' }));
  await pro.delete('/me');
  await raise();
  for (const day of [8, 30, 31]) await onDay(day);
  expect((await inboxOf(customer))[0].body).toContain('The account behind the job was deleted');
});

test('it reaches nobody who blocked its author, even once the block is lifted', async () => {
  const { customer, pro, booking, job, raise, set, decide } = await completedJob(40);
  await pro.put(`/me/blocks/${customer.id}`);
  const inbox = await inboxOf(pro);
  const photo = await uploadPhoto(customer);
  await raise({ photoUrls: [photo] });
  expect([(await pro.get('/problems')).items, (await set(pro, 'referred')).status]).toEqual([[], 404]);
  await decide('dismissed', 'Nothing shows a fault.');
  await pro.delete(`/me/blocks/${customer.id}`);

  expect(await inboxOf(pro)).toEqual(inbox);
  expect((await pro.get(`${job}/problems`)).items).toEqual([]);
  expect(await pro.get(`/bookings/${booking.id}`)).not.toHaveProperty('problemStatus');
  expect((await pro.send('GET', photo)).status).toBe(404);
  expect(JSON.stringify(await pro.get('/me/export'))).not.toContain(WORDS);
  expect((await customer.get(`${job}/messages`)).canSend).toBe(false);
});

test('a tradesperson whom the customer blocked hears the decision, and nothing that the customer wrote', async () => {
  const { customer, pro, raise, decide } = await completedJob();
  await customer.put(`/me/blocks/${pro.id}`);
  await raise();
  await decide('upheld', 'Poor work.');
  expect((await inboxOf(pro))[0].body).toBe('We agree that there is a problem with “Fix a leak”. Poor work.');
});

test('after a lifted block the two can talk, but no return visit brings the address back', async () => {
  const { customer, pro, job, raise } = await completedJob();
  await customer.put(`/me/blocks/${pro.id}`);
  await customer.delete(`/me/blocks/${pro.id}`);
  expect((await raise()).body).toMatchObject({ status: 'open', returnVisit: null });
  await pro.post(`${job}/messages`, { text: 'Tighten the nut.' });
  expect((await pro.send('POST', `${job}/visit-offers`, visitOn(9))).code).toBe('wrong_status');
  const seen = await Promise.all([job, `${job}/problems`, '/me/export'].map((path) => pro.get(path)));
  expect(JSON.stringify(seen)).not.toContain('Rue Exemple');
});

test.each(['customer', 'pro'] as const)(
  'both export it, and only its report outlasts the purge of the %s',
  async (leaver) => {
    const scene = await completedJob();
    const { customer, pro, raise, set, latest, queued } = scene;
    const [description, photo] = [`Words that the ${leaver} leaves`, await uploadPhoto(customer)];
    await raise({ description, photoUrls: [photo] });
    for (const party of [customer, pro])
      expect((await party.get('/me/export')).problems).toMatchObject([{ description, photoUrls: [photo] }]);
    server.clock.stopAt(afterNoon(3 * DAY));
    await set(customer, 'referred');
    await scene[leaver].delete('/me');

    const other = leaver === 'pro' ? customer : pro;
    await onDay(11);
    expect(await latest(other)).toMatchObject({ status: 'referred', description: '', photoUrls: [] });
    expect(await queued()).toMatchObject([{ excerpt: description }]);
    for (const day of [33, 34]) await onDay(day);
    expect((await latest(other)).status).toBe('lapsed');
    expect(await findInDatabase(server.db, [description, photoIdOf(photo)])).toEqual([]);
  },
);

test('whatever the parties and the clock do, a problem offers what it allows, and is queued just while it is referred', async () => {
  const move = fc.record({
    days: fc.constantFrom(0, 0, 3, 8),
    party: fc.constantFrom('customer', 'customer', 'pro'),
    status: fc.constantFrom('open', 'settled', 'referred'),
  });
  const property = fc.asyncProperty(fc.array(move, { minLength: 6, maxLength: 8 }), async (moves) => {
    server.clock.stopAt(afterNoon(0));
    const scene = await completedJob();
    await scene.raise();
    let day = 0;
    for (const { days, party, status } of moves) {
      if (days) await onDay((day += days));
      const before = await scene.latest(scene[party]);
      await scene.set(scene[party], status);
      const after = await scene.latest();
      expect(after.steps.length > before.steps.length).toBe(before.changes.includes(status));
      expect(await scene.queued()).toHaveLength(after.status === 'referred' ? 1 : 0);
    }
  });
  await fc.assert(property, { seed: 19, numRuns: 4 });
});
