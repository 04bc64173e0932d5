import { CONTENT_KINDS } from '@tradesman/contract/text/content-kinds';
import { expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { credit, newInvoice, saveBusiness } from '../support/invoices';
import { inboxOf, newBooking, newCustomer, newOperator, newTradesperson, PARIS } from '../support/people';
import { photoIdOf, uploadPhoto } from '../support/photos';
import { newQualification } from '../support/qualifications';
import { accept, enquiryTo, newQuotedJob, quoteOf, THREE_DAYS } from '../support/quotes';
import { itemsOf, report, uphold } from '../support/reports';
import { useServer } from './use-server';

const server = useServer();

async function reported(reporter, kind, target) {
  return (await report(reporter, kind, target)).body;
}

test('every kind of text and photo can be reported by who sees it, and removed with its copies', async () => {
  const [customer, pro, operator] = await Promise.all([
    newCustomer(server, 'Rude customer'),
    newTradesperson(server, {
      displayName: 'Rude plumber',
      profile: { bio: 'Rude bio', skills: ['Rude skill', 'Boilers'] },
      service: { name: 'Rude service' },
    }),
    newOperator(server),
  ]);
  const photos = await Promise.all([customer, customer, pro, pro, pro].map(uploadPhoto));
  await customer.put('/me/photo', { photoUrl: photos[1] });
  await pro.put('/me/photo', { photoUrl: photos[2] });
  await pro.post('/me/past-work', { photoUrl: photos[3] });
  await newQualification(pro, { title: 'Boastful title' });
  const job = await newBooking(customer, pro, {
    status: 'completed',
    description: 'Rude description',
    addressLine: 'Rude address',
    flat: 'Rude flat',
    accessNotes: 'Rude notes',
    contactName: 'Rude contact',
    photoUrls: [photos[0]],
  });
  photos.push(await uploadPhoto(customer));
  await customer.post('/problems', {
    bookingId: job.id,
    description: 'Rude problem',
    photoUrls: photos.slice(-1),
  });
  await saveBusiness(pro, { legalName: 'Rude firm', address: 'Rude yard', paymentNote: 'Rude bank' });
  const billed = [{ description: 'Rude charge', quantity: 1, unitPrice: 90, taxRate: 0 }];
  await credit(pro, await newInvoice(pro, job.jobId, 90, { lines: billed, note: 'Rude demand' }));
  photos.push(await uploadPhoto(pro));
  await pro.put(`/jobs/${job.jobId}/work-record`, { note: 'Rude record', photoUrls: photos.slice(-1) });
  const declined = await newBooking(customer, pro, {
    slotStart: '2027-01-12T09:00Z',
    photoUrls: [photos[0]],
  });
  await pro.patch(`/bookings/${declined.id}/status`, { status: 'declined', reason: 'Rude reason' });
  const message = await pro.post(`/bookings/${job.id}/messages`, {
    text: 'Rude message',
    photoUrls: [photos[4]],
  });
  const review = await customer.post('/reviews', { bookingId: job.id, stars: 1, comment: 'Spiteful review' });
  await pro.put(`/reviews/${review.id}/reply`, { text: 'Rude reply' });
  await pro.patch(`/me/services/${pro.serviceId}`, { name: 'Rude new service' });
  const [wall] = (await customer.post('/enquiries', enquiryTo([pro]))).jobs;
  const lines = [{ description: 'Rude line', quantity: 1, unitPrice: 90, taxRate: 0 }];
  const terms = quoteOf(90, { title: 'Rude title', note: 'Rude note', lines, visits: THREE_DAYS });
  await pro.post(`/jobs/${wall!.id}/quotes`, terms);
  await accept(customer, await pro.post(`/jobs/${wall!.id}/quotes`, terms));
  await pro.patch(`/jobs/${wall!.id}/status`, { status: 'cancelled', reason: 'Rude farewell' });

  const reports = [
    await reported(customer, 'job', wall),
    await reported(pro, 'booking', job),
    await reported(customer, 'booking', job),
    await reported(customer, 'booking', declined),
    await reported(customer, 'message', message),
    await reported(customer, 'reply', review),
    await reported(pro, 'review', review),
    await reported(pro, 'profile', customer),
    await reported(customer, 'profile', pro),
  ];
  // The server reports that kind: see review-patterns.test.ts.
  const removedKinds = new Set(['all_reviews']);
  for (const made of reports) {
    const items = (await itemsOf(operator, made)).filter(({ text }) => text !== 'Boilers');
    expect((await uphold(operator, made, items)).status).toBe(204);
    for (const { kind } of items) removedKinds.add(kind);
  }

  expect(removedKinds).toEqual(new Set(Object.keys(CONTENT_KINDS)));
  const left = await findInDatabase(server.db, ['rude ', ...photos.map(photoIdOf)]);
  expect(left.filter((found) => !found.startsWith('public.operator_actions'))).toEqual([]);
  expect(await customer.get(`/tradespeople/${pro.id}`)).toMatchObject({
    displayName: 'Tradesperson',
    skills: ['Boilers'],
    services: [{ name: 'Service', priceFrom: 70 }],
    qualifications: [],
    ratingCount: 0,
    bookable: true,
  });
  expect((await customer.get(`/bookings/${job.id}/messages`)).items).toMatchObject([
    { id: message.id, text: '[Removed by an operator]' },
  ]);
  const found = await customer.get(`/tradespeople?lat=${PARIS.lat}&lon=${PARIS.lon}&radiusKm=5&q=rude`);
  expect(found.items).toEqual([]);
});

async function reportedProfile() {
  const [customer, pro, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server, { profile: { bio: 'My rivals are thieves.' } }),
    newOperator(server),
  ]);
  const made = await reported(customer, 'profile', pro);
  const saveBio = async (bio) => pro.send('PUT', '/me/profile', { ...(await pro.get('/me/profile')), bio });
  return { pro, operator, made, saveBio, bio: await itemsOf(operator, made, 'bio') };
}

test('removal works on a suspended account, tells its owner, and cannot be undone by saving again', async () => {
  const { pro, operator, made, saveBio, bio } = await reportedProfile();
  await operator.put(`/operator/accounts/${pro.id}/suspension`, { reason: 'Libel' });
  await uphold(operator, made, bio, 'It accuses others.');
  expect((await inboxOf(pro))[0].body).toBe('It broke the rules. Removed: bio. Reason: It accuses others.');

  await operator.post(`/operator/accounts/${pro.id}/restoration`, { reason: 'A last chance' });
  expect((await saveBio(' my RIVALS are thieves.')).body.error.fields).toEqual({
    bio: 'An operator removed this text. Please write something else.',
  });
  expect((await pro.get('/me/profile')).bio).toBe('');
  expect((await saveBio('Leaks and boilers.')).status).toBe(200);
});

test('a text that changed after the operator read it stays, and so does the report', async () => {
  const { pro, operator, made, saveBio, bio } = await reportedProfile();
  await saveBio('Leaks and boilers.');
  expect((await uphold(operator, made, bio)).code).toBe('wrong_status');
  expect(await itemsOf(operator, made, 'bio')).toMatchObject([{ text: 'Leaks and boilers.' }]);
  expect(await inboxOf(pro)).toEqual([]);
});

test('a dismissal removes nothing, whatever it lists', async () => {
  const { pro, operator, made, bio } = await reportedProfile();
  await operator.put(`/operator/reports/${made.id}/outcome`, { outcome: 'dismissed', remove: [bio[0].key] });
  expect((await pro.get('/me/profile')).bio).toBe('My rivals are thieves.');
});

test('a name that is left only in a notification can be reported and removed', async () => {
  const [customer, pro, operator] = await Promise.all([
    newCustomer(server, 'Camille is watching you'),
    newTradesperson(server),
    newOperator(server),
  ]);
  const booking = await newBooking(customer, pro);
  await customer.patch('/me', { displayName: 'Camille' });

  const made = await reported(pro, 'booking', booking);
  const notices = await itemsOf(operator, made, 'notifications');
  expect(notices[0].text).toContain('Camille is watching you');
  await uphold(operator, made, notices);
  expect((await inboxOf(pro)).at(-1)).toMatchObject({
    title: 'The customer sent you a request',
    body: expect.stringMatching(/^Confirm or decline the job/),
  });
});

test('a report of a booking shows operators what its reporter sees, and its photos while it is open', async () => {
  const [customer, pro, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newOperator(server),
  ]);
  const photo = await uploadPhoto(customer);
  const request = await newBooking(customer, pro, { accessNotes: 'Code 4711', photoUrls: [photo] });
  const seesPhoto = async (person) => (await person.send('GET', photo)).status === 200;
  expect(await seesPhoto(operator)).toBe(false);
  expect((await report(operator, 'booking', request)).status).toBe(404);

  const made = await reported(pro, 'booking', request);
  const kinds = (await itemsOf(operator, made)).map(({ kind }) => kind);
  expect(kinds).toEqual(['description', 'job_photo', 'notifications']);
  await customer.delete('/me');
  expect([await seesPhoto(operator), await seesPhoto(pro)]).toEqual([true, false]);
  await uphold(operator, made);
  expect(await seesPhoto(operator)).toBe(false);
});

test('an enquiry with no booking is reported by either party, each for what the other wrote', async () => {
  const [customer, pro, rival, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newTradesperson(server),
    newOperator(server),
  ]);
  const photoUrls = [await uploadPhoto(customer)];
  const [job] = (await customer.post('/enquiries', enquiryTo([pro, rival], { photoUrls }))).jobs;
  await pro.patch(`/jobs/${job!.id}/status`, { status: 'declined', reason: 'Not for the likes of you' });
  await customer.put(`/me/blocks/${pro.id}`);
  expect((await report(rival, 'job', job!)).status).toBe(404);

  const kindsIn = async (made) => (await itemsOf(operator, made)).map(({ kind }) => kind);
  const [ofEnquiry, ofRefusal] = [await reported(pro, 'job', job), await reported(customer, 'job', job)];
  expect(await kindsIn(ofEnquiry)).toEqual(['description', 'job_photo', 'notifications']);
  expect(await kindsIn(ofRefusal)).toEqual(['cancel_reason', 'notifications']);
  for (const made of [ofEnquiry, ofRefusal]) await uphold(operator, made, await itemsOf(operator, made));
  expect(await customer.get(`/jobs/${job!.id}`)).toMatchObject({
    description: '',
    photoUrls: [],
    enquiry: { status: 'declined', reason: null },
  });
});

test('a quote is reported through any of its job’s bookings, and loses its words but no amount', async () => {
  const [customer, pro, operator] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newOperator(server),
  ]);
  const job = await newQuotedJob(customer, pro);
  const lines = ['Bricks', 'Putting up with you'].map((description) => ({
    description,
    quantity: 1.5,
    unitPrice: 19.99,
    taxRate: 5.5,
  }));
  const extra = await pro.post(`/jobs/${job.id}/quotes`, quoteOf(0, { lines }));

  const made = await reported(customer, 'booking', job.bookings[2]);
  const items = await itemsOf(operator, made);
  await uphold(
    operator,
    made,
    items.filter(({ text }) => text === 'Garden wall' || text === 'Putting up with you'),
  );
  expect(await customer.get(`/jobs/${job.id}`)).toMatchObject({
    title: 'Service',
    agreedPrice: 2850,
    quotes: [
      { title: null, total: 2850 },
      { ...extra, lines: [extra.lines[0], { ...extra.lines[1], description: '—' }] },
    ],
  });
  expect((await pro.send('POST', `/jobs/${job.id}/quotes`, quoteOf(0, { lines }))).code).toBe('invalid');
});
