import { randomUUID } from 'node:crypto';
import { DAY } from '@tradesman/contract/rules/durations';
import { expect, test } from 'vitest';
import {
  afterNoon,
  newBooking,
  newCustomer,
  newOperator,
  newParties,
  newTradesperson,
} from '../support/people';
import { statusesOf, uploadPhoto } from '../support/photos';
import { enquiryTo } from '../support/quotes';
import { itemsOf, report, uphold } from '../support/reports';
import { useServer } from './use-server';

const server = useServer();

async function newConversation() {
  const [customer, mason] = await newParties(server);
  const rival = await newTradesperson(server);
  const { jobs } = await customer.post('/enquiries', enquiryTo([mason, rival]));
  return { customer, mason, rival, messages: `/jobs/${jobs[0]!.id}/messages` as const };
}

test('a photo needs no text, is kept, exported, and seen by the two parties alone', async () => {
  const { customer, mason, rival, messages } = await newConversation();
  const photo = await uploadPhoto(customer);
  expect(await statusesOf(photo, mason)).toEqual([404]);
  await customer.post(messages, { text: ' ', photoUrls: [photo] });
  await server.travelTo(afterNoon(2 * DAY));

  expect((await mason.get(messages)).items).toMatchObject([{ text: '', photoUrls: [photo] }]);
  const outsiders = [rival, await newOperator(server), server.anonymous];
  expect(await statusesOf(photo, customer, mason, ...outsiders)).toEqual([200, 200, 404, 404, 401]);
  expect((await customer.send('PUT', '/me/photo', { photoUrl: photo })).code).toBe('invalid');
  for (const party of [customer, mason])
    expect((await party.get('/me/export')).messages).toMatchObject([{ bookingId: null, photoUrls: [photo] }]);
});

test('a message takes up to four of its sender’s own uploads, and is kept once if sent again', async () => {
  const { customer, mason, messages } = await newConversation();
  const [own, another, theirs] = await Promise.all([customer, customer, mason].map(uploadPhoto));
  for (const photoUrls of [[theirs], Array(5).fill(own)])
    expect((await customer.send('POST', messages, { photoUrls })).body.error.fields).toHaveProperty(
      'photoUrls',
    );

  const message = { id: randomUUID(), photoUrls: [own!] };
  const [first, again] = await Promise.all([
    customer.post(messages, message),
    customer.post(messages, message),
  ]);
  expect(again).toEqual(first);
  expect((await customer.send('POST', messages, { ...message, photoUrls: [another] })).code).toBe('invalid');
  expect((await mason.get(messages)).items).toEqual([first]);
});

test('operators see a photo once it is reported, and remove it from every message', async () => {
  const { customer, mason, messages } = await newConversation();
  const [photo, operator] = [await uploadPhoto(mason), await newOperator(server)];
  const sent = await mason.post(messages, { photoUrls: [photo] });
  await mason.post(messages, { text: 'Here it is again.', photoUrls: [photo] });

  const made = (await report(customer, 'message', sent)).body;
  expect(await statusesOf(photo, operator)).toEqual([200]);
  await uphold(operator, made, await itemsOf(operator, made));
  expect(await statusesOf(photo, mason)).toEqual([404]);
  expect((await customer.get(messages)).items).toMatchObject([
    { text: 'Here it is again.', photoUrls: [] },
    { text: '[Removed by an operator]', photoUrls: [] },
  ]);
});

test('the purge takes the photos of both sides, except one that someone else was sent too', async () => {
  const { customer, mason, messages } = await newConversation();
  const [own, sample] = [await uploadPhoto(customer), await uploadPhoto(mason)];
  await customer.post(messages, { photoUrls: [own] });
  for (let sent = 0; sent < 6; sent++)
    await mason.post(messages, { photoUrls: [sample, await uploadPhoto(mason)] });
  const neighbour = await newCustomer(server);
  await mason.post(`/bookings/${(await newBooking(neighbour, mason)).id}/messages`, { photoUrls: [sample] });

  await customer.delete('/me');
  expect(await statusesOf(own, mason)).toEqual([404]);
  await server.travelTo(afterNoon(7 * DAY));
  expect((await mason.get('/me/export')).photos).toMatchObject([{ url: sample }]);
  expect(await statusesOf(sample, neighbour)).toEqual([200]);
});
