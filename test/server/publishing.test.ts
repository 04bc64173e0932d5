import { expect, test } from 'vitest';
import { findInDatabase } from '../support/dump';
import { call, endpoints, inputSchema, nameOf } from '../support/every-endpoint/endpoints';
import { setScene, TAKING_A_PHOTO } from '../support/every-endpoint/scene';
import { validRequest } from '../support/every-endpoint/valid-request';
import { newBooking, newOperator, newParties } from '../support/people';
import { useServer } from './use-server';

const server = useServer();

/** Text that no other user reads, or that is no free text. Any other field must go through the word filter. */
const UNFILTERED_ROUTES =
  /\/(operator\/.*|reports|monitoring\/.*|me\/(addresses|busy|calendars|clients|jobs|push-token).*)$/;
const UNFILTERED_FIELDS =
  /^(email|password|currentPassword|code|proof|token|number|phone|contactPhone|region|timezone|currency|photoUrls?|baseLabel|address|iban|addressLine)$/;

const isText = (schema) =>
  (schema.type === 'string' && !schema.format && !schema.enum) ||
  [...(schema.anyOf ?? []), schema.items].some((inner) => inner && isText(inner));

const published = endpoints
  .filter((endpoint) => !UNFILTERED_ROUTES.test(endpoint.path))
  .flatMap((endpoint) =>
    Object.entries(inputSchema(endpoint, 'body')?.properties ?? {})
      .filter(([field, schema]) => isText(schema) && !UNFILTERED_FIELDS.test(field))
      .map(([field, schema]: any) => ({ endpoint, field, isList: schema.type === 'array' })),
  );

/** Sends the text in every published field, as everyone who may. */
async function* publishEverywhere(scene, text) {
  expect(published.length).toBeGreaterThan(15);
  for (const { endpoint, field, isList } of published) {
    const request = validRequest(endpoint, scene);
    request.body[field] = isList ? [text] : text;
    const tokens =
      endpoint.access === 'anyone' ? [undefined] : scene.callersOf(endpoint).map(({ token }) => token);
    for (const token of tokens)
      yield { field, token, name: nameOf(endpoint), ...(await call(server, endpoint, request, token)) };
  }
}

test('every field that others read refuses an offensive word, and names it', async () => {
  for await (const { name, field, body } of publishEverywhere(await setScene(server), 'What a Wanker he is'))
    expect.soft(body.error?.fields, name).toEqual({
      [field]: 'Others will read this, so please leave out “Wanker”.',
    });
  expect(await findInDatabase(server.db, ['wanker'])).toEqual([]);
});

test('the word is named together with a form’s other faults', async () => {
  const body = { email: 'nobody', password: 'short', role: 'customer', displayName: 'Gros connard' };
  const reply = await server.anonymous.send('POST', '/auth/signup', body, { 'accept-language': 'fr' });
  expect(reply.body.error.fields).toMatchObject({
    email: expect.any(String),
    displayName: expect.stringContaining('«\u00A0connard\u00A0»'),
  });
});

test('a suspended person can publish through no endpoint, and keeps their own settings', async () => {
  const scene = await setScene(server);
  const operator = await newOperator(server);
  const people = scene.callersOf({ access: 'signed_in' } as any);
  for (const { id } of people) await operator.put(`/operator/accounts/${id}/suspension`, { reason: 'Abuse' });

  for await (const { name, token, status } of publishEverywhere(scene, 'Ring 0800 for pills'))
    if (token) expect.soft(status, name).toBe(403);
  expect(await findInDatabase(server.db, ['pills'])).toEqual([]);
  expect(TAKING_A_PHOTO.filter(({ openToSuspended }) => openToSuspended)).toEqual([]);

  for (const { displayName, patch } of people)
    expect(await patch('/me', { displayName, notificationsOn: false })).toMatchObject({
      notificationsOn: false,
    });
});

async function repliedReview() {
  const [customer, pro] = await newParties(server);
  const { id: bookingId } = await newBooking(customer, pro, { status: 'completed' });
  const { id } = await customer.post('/reviews', { bookingId, stars: 1 });
  const reply = async (text) => (await pro.send('PUT', `/reviews/${id}/reply`, { text })).code;
  const shown = async () => (await customer.get(`/bookings/${bookingId}/review`)).review.reply;
  await reply('A liar.');
  return { customer, pro, id, reply, shown };
}

test('a blocked tradesperson can only take their reply back, and one who blocks can still reply', async () => {
  const { customer, pro, reply, shown } = await repliedReview();
  await pro.put(`/me/blocks/${customer.id}`);
  await reply('I was on time.');

  await customer.put(`/me/blocks/${pro.id}`);
  expect([await reply('I know where you live.'), await shown()]).toEqual(['review_closed', 'I was on time.']);
  await reply(null);
  expect([await reply('I know where you live.'), await shown()]).toEqual(['review_closed', null]);
});

test('a review whose reply was removed takes no other', async () => {
  const { id, reply, shown } = await repliedReview();
  await (await newOperator(server)).post(`/operator/reviews/${id}/reply-removal`, { reason: 'An insult' });
  await reply(null);
  expect([await reply('Still a liar.'), await shown()]).toEqual(['review_closed', null]);
});
