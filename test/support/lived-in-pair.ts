import { eventAt, uploadCalendar } from './calendar';
import { newInvoice, pay, saveBusiness } from './invoices';
import { mailedLink } from './mail';
import { goOnCall } from './on-call';
import {
  newBooking,
  newCustomer,
  newOperator,
  newOwnJob,
  newTradesperson,
  PASSWORD,
  visitAt,
} from './people';
import { photoIdOf, uploadPhoto } from './photos';
import { accept, enquiryTo, quoteOf } from './quotes';
import type { TestServer } from './test-server';

let pairs = 0;

/**
 * A customer and a tradesperson who have used every feature that stores personal data. Each comes with the traces
 * they left: those `shown` to the other, and those `withheld` once their jobs are long over.
 * Some of what the tradesperson shows is also `published`, for anyone to see.
 */
export async function livedInPair(server: TestServer) {
  const n = ++pairs;
  const customer = await newCustomer(server, `Ottoline${n} Vasseur${n}`);
  const base = { baseLat: 48.860011 + n / 1000, baseLon: 2.340011 + n / 1000 };
  const pro = await newTradesperson(server, {
    displayName: `Ambroise${n} Quillet${n}`,
    profile: { bio: `bio${n}x`, skills: [`skill${n}x`], ...base },
  });
  await customer.patch('/me', { phone: `+3363998100${n}` });
  await pro.patch('/me', { phone: `+3363998200${n}` });
  await goOnCall(pro, { until: new Date(server.clock.now().getTime() + 60_000).toISOString() });
  const [portrait, jobPhoto] = [await uploadPhoto(customer), await uploadPhoto(customer)];
  const [proPortrait, licencePhoto] = [await uploadPhoto(pro), await uploadPhoto(pro)];
  await customer.put('/me/photo', { photoUrl: portrait });
  await pro.put('/me/photo', { photoUrl: proPortrait });
  const licence = {
    kind: 'licence',
    title: 'Gas',
    issuer: 'The guild',
    number: `licence${n}x`,
    expiresOn: null,
  } as const;
  await pro.post('/me/qualifications', { ...licence, photoUrl: licencePhoto });
  await pro.post('/me/busy', { start: '2027-03-01T09:00Z', end: '2027-03-01T10:00Z', note: `dentist${n}x` });
  await uploadCalendar(pro, `X-WR-CALNAME:family${n}x`, eventAt('2027-03-02T09:00Z'));

  const door = {
    lat: 48.850011 + n / 1000,
    lon: 2.350011 + n / 1000,
    flat: `flat${n}x`,
    accessNotes: `gate${n}x`,
    contactName: `tenant${n}x`,
    contactPhone: `063998300${n}`,
  };
  await customer.post('/me/addresses', { ...door, label: `label${n}x`, line: `street${n}x`, city: 'Paris' });
  const job = { ...door, addressLine: `street${n}x`, description: `dripping${n}x tap` };
  const done = await newBooking(customer, pro, { ...job, status: 'completed', photoUrls: [jobPhoto] });
  const review = await customer.post('/reviews', { bookingId: done.id, stars: 4, comment: 'Tidy work.' });
  await pro.put(`/reviews/${review.id}/reply`, { text: `Thank you, ${customer.displayName}` });

  const names = `${customer.displayName} and ${pro.displayName}`;
  const problemPhoto = await uploadPhoto(customer);
  await customer.post('/problems', { bookingId: done.id, description: names, photoUrls: [problemPhoto] });
  await pro.patch(`/me/clients/${done.clientId}`, { note: names });
  const workPhoto = await uploadPhoto(pro);
  await pro.put(`/jobs/${done.jobId}/work-record`, {
    note: names,
    photoUrls: [workPhoto],
    dueAgainMonths: 12,
  });
  const byPhone = await newOwnJob(pro, {
    clientId: done.clientId,
    title: names,
    visits: [visitAt('2027-01-20T09:00Z')],
  });
  await accept(pro, await pro.post(`/jobs/${byPhone.id}/quotes`, quoteOf(40, { note: names })));
  const ownClient = await pro.post('/me/clients', { name: `regular${n}x`, note: `dog${n}x` });
  await newOwnJob(pro, {
    clientId: ownClient.id,
    addressLine: `lane${n}x`,
    visits: [visitAt('2027-01-21T09:00Z')],
  });
  const { jobs } = await customer.post('/enquiries', enquiryTo([pro], job));
  const lines = [{ description: names, quantity: 1, unitPrice: 90, taxRate: 0 }];
  const quote = await pro.post(
    `/jobs/${jobs[0]!.id}/quotes`,
    quoteOf(90, { title: names, note: names, lines }),
  );
  await accept(customer, quote);
  await customer.patch(`/jobs/${jobs[0]!.id}/status`, { status: 'cancelled', reason: names });
  const dropped = await newBooking(customer, pro, {
    ...job,
    status: 'confirmed',
    slotStart: '2027-01-12T09:00Z',
  });
  await pro.patch(`/bookings/${dropped.id}/status`, { status: 'cancelled', reason: names });
  await saveBusiness(pro, { legalName: `firm${n}x`, address: `yard${n}x`, paymentNote: `account${n}x` });
  for (const jobId of [dropped.jobId, byPhone.id])
    await pay(pro, await newInvoice(pro, jobId, 90, { note: names, lines }), 30);
  const upcoming = await newBooking(customer, pro, {
    ...job,
    status: 'confirmed',
    slotStart: '2027-01-13T09:00Z',
  });
  const sentPhoto = await uploadPhoto(customer);
  await customer.post(`/jobs/${jobs[0]!.id}/messages`, { photoUrls: [sentPhoto] });
  const operator = await newOperator(server);
  await operator.post('/reports', { kind: 'reply', targetId: review.id, reason: 'privacy' });
  await operator.put(`/operator/reviews/${review.id}/hidden`, { reason: names });
  await operator.delete(`/operator/reviews/${review.id}/hidden`);
  for (const [person, other] of [
    [customer, pro],
    [pro, customer],
  ] as const) {
    const message = await person.post(`/bookings/${upcoming.id}/messages`, { text: names });
    const upheld = await other.post('/reports', { kind: 'message', targetId: message.id, reason: 'spam' });
    await operator.put(`/operator/reports/${upheld.id}/outcome`, { outcome: 'upheld' });
    const note = `${names}, ${person.user.role}-complaint${n}x`;
    await person.post('/reports', { kind: 'profile', targetId: other.id, reason: 'other', note });
    await person.put(`/me/blocks/${operator.id}`);
    await person.post('/me/calendar-feed');
    await person.post(`/jobs/${upcoming.jobId}/link`);
    const mistyped = `former-${person.user.role}${n}@example.com`;
    for (const email of [mistyped, person.email])
      await person.put('/me/email', { email, currentPassword: PASSWORD });
    await fetch(await mailedLink(server, mistyped, '/not-me/'), { method: 'POST' });
    await server.anonymous.post('/auth/reset', { email: person.email });
  }

  const digits = (degrees: number) => degrees.toFixed(5);
  const published = [
    `Ambroise${n}`,
    `Quillet${n}`,
    `bio${n}x`,
    `skill${n}x`,
    ...Object.values(base).map(digits),
    photoIdOf(proPortrait),
  ];
  return {
    upcoming,
    customer: {
      ...customer,
      shown: [
        `Ottoline${n}`,
        `Vasseur${n}`,
        job.description,
        photoIdOf(portrait),
        photoIdOf(jobPhoto),
        photoIdOf(sentPhoto),
        photoIdOf(workPhoto),
        photoIdOf(problemPhoto),
      ],
      withheld: [
        customer.email,
        `former-customer${n}@`,
        `customer-complaint${n}x`,
        `63998100${n}`,
        `label${n}x`,
        job.addressLine,
        door.flat,
        door.accessNotes,
        door.contactName,
        door.contactPhone,
        digits(door.lat),
        digits(door.lon),
      ],
    },
    tradesperson: {
      ...pro,
      published,
      shown: [...published, `firm${n}x`, `yard${n}x`, `account${n}x`, photoIdOf(workPhoto)],
      withheld: [
        pro.email,
        `former-tradesperson${n}@`,
        `tradesperson-complaint${n}x`,
        `63998200${n}`,
        `dentist${n}x`,
        `family${n}x`,
        `regular${n}x`,
        `dog${n}x`,
        `lane${n}x`,
        licence.number,
        photoIdOf(licencePhoto),
      ],
    },
  };
}
