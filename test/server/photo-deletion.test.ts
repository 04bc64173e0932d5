import { expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { newBooking, newOperator, newParties, THURSDAY_NOON } from '../support/people';
import { photoIdOf, statusesOf, uploadPhoto } from '../support/photos';
import { report, uphold } from '../support/reports';
import { useServer } from './use-server';

const server = useServer();
const tracesOf = (...photos: string[]) => findInDatabase(server.db, photos.map(photoIdOf));

test('its owner alone deletes a photo of a job, a message or a problem, from wherever it was sent', async () => {
  const [customer, pro] = await newParties(server);
  const [ofJob, sent, portrait] = await Promise.all([customer, customer, customer].map(uploadPhoto));
  await customer.put('/me/photo', { photoUrl: portrait });
  const { id, jobId } = await newBooking(customer, pro, { status: 'completed', photoUrls: [ofJob] });
  for (const text of [null, 'Look.'])
    await customer.post(`/jobs/${jobId}/messages`, { text, photoUrls: [sent] });
  await customer.post('/problems', { bookingId: id, description: 'It drips again.', photoUrls: [sent] });

  expect((await pro.send('DELETE', sent)).status).toBe(404);
  expect((await customer.send('DELETE', portrait)).status).toBe(404);
  for (const photo of [ofJob, sent]) await customer.delete(photo);
  expect(await tracesOf(ofJob, sent)).toEqual([]);
  expect((await pro.get(`/jobs/${jobId}/messages`)).items).toMatchObject([
    { text: 'Look.' },
    { text: '[Photo deleted]' },
  ]);
});

test('deleting a reported photo hides it from all but the operators, until the report is closed', async () => {
  const [[customer, pro], operator] = await Promise.all([newParties(server), newOperator(server)]);
  const messages = `/jobs/${(await newBooking(customer, pro)).jobId}/messages` as const;
  const photo = await uploadPhoto(pro);
  const made = await report(customer, 'message', await pro.post(messages, { photoUrls: [photo] }));
  await pro.delete(photo);
  await server.travelTo(THURSDAY_NOON);

  expect(await statusesOf(photo, pro, customer, operator)).toEqual([404, 404, 200]);
  expect((await pro.send('POST', messages, { photoUrls: [photo] })).code).toBe('invalid');
  expect((await pro.get('/me/export')).photos).toEqual([]);
  await uphold(operator, made.body);
  await server.travelTo(THURSDAY_NOON);
  expect(await tracesOf(photo)).toEqual([]);
});
