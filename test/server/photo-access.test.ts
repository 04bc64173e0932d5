import { beforeAll, expect, test } from 'vitest';
import {
  bookingRequest,
  markSuspended,
  newBooking,
  newCustomer,
  newOperator,
  newTradesperson,
  type Person,
} from '../support/people';
import { statusesOf, uploadPhoto } from '../support/photos';
import { useServer } from './use-server';

const server = useServer();
let stranger: Person;
let operator: Person;

beforeAll(async () => {
  [stranger, operator] = await Promise.all([newCustomer(server), newOperator(server)]);
});

test('a job’s photos are for its two parties, and can be sent on to a second tradesperson', async () => {
  const [customer, first, second] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newTradesperson(server),
  ]);
  const url = await uploadPhoto(customer);
  expect(await statusesOf(url, customer, first, operator)).toEqual([200, 404, 404]);

  expect((await newBooking(customer, first, { photoUrls: [url, url] })).photoUrls).toEqual([url]);
  for (const path of [url, `${url}?size=thumbnail`]) {
    expect(await statusesOf(path, customer, first)).toEqual([200, 200]);
    expect(await statusesOf(path, second, stranger, operator, server.anonymous)).toEqual([
      404, 404, 404, 401,
    ]);
  }
  expect((await first.send('GET', url)).headers.get('cache-control')).toBe('no-store');
  expect((await customer.send('PUT', '/me/photo', { photoUrl: url })).code).toBe('invalid');

  await newBooking(customer, second, { photoUrls: [url] });
  expect(await statusesOf(url, second)).toEqual([200]);

  await customer.delete('/me');
  expect(await statusesOf(url, first, second)).toEqual([404, 404]);
});

test('a booking takes only its customer’s own uploads', async () => {
  const tradesperson = await newTradesperson(server);
  for (const url of [
    await uploadPhoto(operator),
    '/photos/1',
    `https://example.com${await uploadPhoto(stranger)}`,
  ]) {
    const { body } = await stranger.send(
      'POST',
      '/bookings',
      bookingRequest(tradesperson, { photoUrls: [url] }),
    );
    expect(body.error.fields).toEqual({ photoUrls: expect.stringContaining('not one of your uploads') });
  }
});

test('a profile photo is for anyone, until it is replaced or removed', async () => {
  const tradesperson = await newTradesperson(server);
  const [old, photoUrl] = [await uploadPhoto(tradesperson), await uploadPhoto(tradesperson)];
  await tradesperson.put('/me/photo', { photoUrl: old });
  await tradesperson.put('/me/photo', { photoUrl });
  expect(await tradesperson.put('/me/photo', { photoUrl })).toMatchObject({ photoUrl });
  expect(await stranger.get(`/tradespeople/${tradesperson.id}`)).toMatchObject({ photoUrl });
  expect(await statusesOf(photoUrl, server.anonymous)).toEqual([200]);
  expect(await statusesOf(old, server.anonymous, tradesperson)).toEqual([404, 404]);

  expect(await tradesperson.put('/me/photo', { photoUrl: null })).toMatchObject({ photoUrl: null });
  expect(await statusesOf(photoUrl, server.anonymous)).toEqual([404]);
});

test('past work shows up to 12 photos to anyone, but not while its owner is suspended', async () => {
  const [owner, rival] = await Promise.all([newTradesperson(server), newTradesperson(server)]);
  const add = async () => owner.send('POST', '/me/past-work', { photoUrl: await uploadPhoto(owner) });
  const listed = async () => (await stranger.get(`/tradespeople/${owner.id}/past-work`)).photoUrls;
  const replies = await Promise.all(Array.from({ length: 13 }, add));
  expect(replies.flatMap((reply) => reply.code ?? [])).toEqual(['invalid']);

  const [removed, ...kept] = await listed();
  const removal = removed.replace('/photos', '/me/past-work');
  expect((await rival.send('DELETE', removal)).status).toBe(404);
  await owner.delete(removal);
  expect(await listed()).toEqual(kept);
  expect(await statusesOf(kept[0], server.anonymous)).toEqual([200]);

  await markSuspended(server, owner);
  expect(await statusesOf(kept[0], stranger, owner, operator)).toEqual([404, 200, 200]);
});
