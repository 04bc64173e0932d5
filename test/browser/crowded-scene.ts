import { newInvoice, pay, saveBusiness } from '../support/invoices';
import { newBooking, newCustomer, newOperator, newTradesperson, PARIS } from '../support/people';
import { uploadPhoto } from '../support/photos';
import { judge, newQualification } from '../support/qualifications';
import { enquiryTo, quoteOf, THREE_DAYS } from '../support/quotes';
import type { TestServer } from '../support/test-server';

export type CrowdedScene = Awaited<ReturnType<typeof crowdedScene>>;

const job = {
  addressLine: '128 bis Boulevard du Maréchal-de-Lattre-de-Tassigny, 75004 Paris',
  description:
    'The breaker trips. It is this one: https://example.com/catalogue/breakers/0123456789abcdefghij',
};

/** Monday at 08:30, with something on every screen, and names as long as people really have. */
export async function crowdedScene(server: TestServer) {
  const [customer, tradesperson, operator] = await Promise.all([
    newCustomer(server, 'Marie-Charlotte de La Rochefoucauld-Montmorency'),
    newTradesperson(server, {
      displayName: 'Wolfeschlegelsteinhausenbergerdorff & Daughters Electrical',
      profile: { trades: ['electrician', 'locksmith'], skills: ['Three-phase supplies', 'Car chargers'] },
      service: { name: 'Replace a consumer unit and test every circuit', priceFrom: 1250.5 },
      availability: { slotMinutes: 30, bufferMinutes: 10, travelKmh: 20 },
    }),
    newOperator(server),
  ]);
  const book = async (slotStart: string, status: string, changes = {}) =>
    (await newBooking(customer, tradesperson, { ...job, slotStart, status, ...changes })).id;
  const review = async (slotStart: string, stars: number, comment: string) =>
    (await customer.post('/reviews', { bookingId: await book(slotStart, 'completed'), stars, comment })).id;

  await customer.patch('/me', { phone: '+33639981001' });
  await customer.post('/me/addresses', { ...PARIS, label: 'Home', line: job.addressLine, city: 'Paris' });
  const cowboy = await newTradesperson(server, { displayName: 'Cowboy & Co' });
  await customer.put(`/me/blocks/${cowboy.id}`);
  await operator.put(`/operator/accounts/${cowboy.id}/suspension`, {
    reason: 'Took deposits and never came.',
  });
  const rival = await newTradesperson(server, {
    displayName: 'Canal Repairs',
    profile: { trades: ['electrician'] },
  });
  await tradesperson.post('/me/past-work', { photoUrl: await uploadPhoto(tradesperson) });
  await tradesperson.post('/me/busy', {
    start: '2027-01-20T09:00Z',
    end: '2027-01-20T11:00Z',
    note: 'Dentist',
  });
  await judge(operator, await newQualification(tradesperson));
  await newQualification(tradesperson, {
    kind: 'insurance',
    title: 'Public and products liability insurance',
  });

  const confirmed = await book('2027-01-11T08:00Z', 'confirmed', {
    photoUrls: [await uploadPhoto(customer)],
  });
  await book('2027-01-11T09:30Z', 'confirmed', { lat: 48.9 });
  await book('2027-01-12T09:00Z', 'requested');
  await book('2027-01-13T09:00Z', 'confirmed');
  const completed = await book('2027-01-08T08:00Z', 'completed');
  const { jobId: troubled } = await customer.post('/problems', {
    bookingId: completed,
    description: 'The kitchen circuit keeps tripping.',
  });
  const declined = await book('2027-01-14T09:00Z', 'requested');
  await tradesperson.patch(`/bookings/${declined}/status`, { status: 'declined' });
  const { jobId: conversation } = await customer.get(`/bookings/${confirmed}`);
  await customer.post(`/jobs/${conversation}/messages`, {
    text: job.description,
    photoUrls: [await uploadPhoto(customer)],
  });
  await tradesperson.post(`/bookings/${confirmed}/messages`, { text: 'I have one in the van.' });
  await tradesperson.post(`/bookings/${confirmed}/proposals`, { price: 1380.5 });

  const quoted = (await customer.post('/enquiries', enquiryTo([tradesperson, rival], job))).jobs[0].id;
  const lines = [
    { description: 'Rewire each room and make good', quantity: 12.5, unitPrice: 1250.5, taxRate: 5.5 },
  ];
  await tradesperson.post(
    `/jobs/${quoted}/quotes`,
    quoteOf(0, { lines, pricesIncludeTax: false, visits: THREE_DAYS }),
  );

  const fair = await review('2027-01-08T10:00Z', 4, 'Tidy work, a little late.');
  const advert = await review('2027-01-08T12:00Z', 1, 'Buy my pills.');
  await tradesperson.put(`/reviews/${fair}/reply`, { text: 'Thank you, and sorry for the wait.' });
  await tradesperson.post('/reports', {
    kind: 'review',
    targetId: fair,
    reason: 'fraud',
    note: 'I was on time.',
  });
  await operator.put(`/operator/reviews/${advert}/hidden`, { reason: 'An advert.' });
  await customer.post('/monitoring/events', { event: 'search_without_result' });
  await customer.post('/monitoring/errors', {
    kind: 'crashed_screen',
    type: 'TypeError',
    message: 'undefined is not a function',
    stack: 'at BookingCard (index.bundle:1:204816)',
    screen: '/bookings',
    platform: 'android',
    appVersion: '1.0.0',
  });

  await saveBusiness(tradesperson, { paymentUrl: 'payments.a-rather-long-business-name.example.com/pay' });
  const invoice = await newInvoice(tradesperson, troubled, 0, { lines, pricesIncludeTax: false });
  await pay(tradesperson, invoice, 12345.67);

  const { clientId: client } = await tradesperson.get(`/bookings/${confirmed}`);
  await server.travelTo('2027-01-11T07:30Z');
  return {
    people: { customer, tradesperson, operator },
    ids: {
      tradesperson: tradesperson.id,
      client,
      confirmed,
      completed,
      declined,
      conversation,
      troubled,
      quoted,
      invoice: invoice.id,
    },
  };
}
