import { Validator } from '@seriousme/openapi-schema-validator';
import { successStatus } from '@tradesman/server/http/route';
import { beforeAll, expect, test } from 'vitest';
import { cases } from '../support/effort';
import { call, endpoints, inputSchema, nameOf, PARTS } from '../support/every-endpoint/endpoints';
import { setScene, TAKING_A_PHOTO, type Scene } from '../support/every-endpoint/scene';
import { sendBadInput } from '../support/every-endpoint/send-bad-input';
import { validRequest, type Examples } from '../support/every-endpoint/valid-request';
import { useServer } from './use-server';

const OPEN_TO_ANYONE = [
  'GET /health',
  'GET /settings',
  'POST /unmet-searches',
  'POST /phone-check',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/signout/finish',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
  'GET /calendars/:token/bookings.ics',
  'GET /unsubscribe/:key',
  'POST /unsubscribe/:key',
  'GET /not-me/:key',
  'POST /not-me/:key',
  'GET /p/:slug',
  'GET /cards/:slug',
  'GET /pages/:slug',
  'GET /j/:token',
  'GET /j/:token/quotes/:id/:answer',
  'POST /j/:token/quotes/:id/:answer',
  'GET /j/:token/quotes/:id/pdf',
  'GET /j/:token/invoices/:id/pdf',
  'GET /robots.txt',
  'GET /sitemap.xml',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
];

const OPEN_TO_GUESTS = [
  'GET /tradespeople',
  'GET /map/tradespeople',
  'GET /tradespeople/:id',
  'GET /tradespeople/:id/slots',
  'GET /tradespeople/:id/reviews',
  'GET /tradespeople/:id/stars',
  'GET /tradespeople/:id/past-work',
  'GET /geocode',
  'GET /geocode/reverse',
  'GET /geocode/sources',
  'POST /monitoring/events',
];

/** These name only what every account may see, such as a tradesperson, or may block. */
const TAKE_PUBLIC_IDS = /^(GET \/tradespeople\/|POST \/(bookings|enquiries)$|\w+ \/me\/blocks\/)/;

const server = useServer();
let owners: Scene;
let strangers: Scene;
beforeAll(async () => void ([owners, strangers] = await Promise.all([setScene(server), setScene(server)])));

const guarded = endpoints.filter(({ access }) => access !== 'anyone');

async function expectStatus(endpoint, token, status, examples: Examples = owners) {
  const reply = await call(server, endpoint, validRequest(endpoint, examples), token);
  expect.soft(reply.status, nameOf(endpoint)).toBe(status);
}

test('only the listed endpoints answer without a token, or with a made-up one', async () => {
  for (const endpoint of endpoints.filter((endpoint) => !OPEN_TO_ANYONE.includes(nameOf(endpoint)))) {
    const isOpen = OPEN_TO_GUESTS.includes(nameOf(endpoint));
    await expectStatus(endpoint, undefined, isOpen ? successStatus(endpoint) : 401);
    await expectStatus(endpoint, 'A'.repeat(43), 401);
  }
});

test('every endpoint of one role refuses the others', async () => {
  for (const endpoint of guarded.filter(({ access }) => access !== 'signed_in' && access !== 'guest')) {
    for (const { user, token } of owners.callersOf({ ...endpoint, access: 'signed_in' }))
      if (user.role !== endpoint.access) await expectStatus(endpoint, token, 403);
  }
});

test('no endpoint finds what belongs to someone else', async () => {
  const ownersIds = Object.entries(owners.fields).filter(([name]) => name.endsWith('Id'));
  const borrowed = { ids: owners.ids, fields: { ...strangers.fields, ...Object.fromEntries(ownersIds) } };
  for (const endpoint of guarded) {
    const takesId = PARTS.some((part) => JSON.stringify(inputSchema(endpoint, part))?.includes('"uuid"'));
    if (!takesId || endpoint.access === 'operator' || TAKE_PUBLIC_IDS.test(nameOf(endpoint))) continue;
    for (const { token } of strangers.callersOf(endpoint)) await expectStatus(endpoint, token, 404, borrowed);
  }
});

test('no endpoint takes someone else’s upload', async () => {
  const borrowed = { ids: strangers.ids, fields: owners.fields };
  for (const endpoint of TAKING_A_PHOTO)
    await expectStatus(endpoint, strangers.callersOf(endpoint)[0].token, 400, borrowed);
});

test('the same requests get through for their owners, so those refusals were for the right reason', async () => {
  for (const endpoint of guarded) {
    const replies = [];
    const gotThrough = ({ status }) => status < 300 || status === 409 || status === 422;
    for (const { token } of owners.callersOf(endpoint))
      if (!replies.some(gotThrough))
        replies.push(await call(server, endpoint, validRequest(endpoint, owners), token));
    expect.soft(replies.some(gotThrough), `${nameOf(endpoint)} ${JSON.stringify(replies)}`).toBe(true);
    if (endpoint.method !== 'GET' && !(await owners.isIntact())) owners = await setScene(server);
  }
});

test('bad input gets an error in the usual form, and never a 500', async () => {
  const { statuses, faults } = await sendBadInput(server, 1, cases(5));
  expect(faults).toEqual([]);
  expect(statuses).toEqual(expect.arrayContaining([200, 400, 404, 413]));
});

test('every string and list that a caller sends has a limit', () => {
  function unlimited(schema, path) {
    if (typeof schema !== 'object' || !schema) return [];
    const limit = schema.maxLength ?? schema.maxItems ?? schema.enum ?? schema.const ?? schema.format;
    const own = ['string', 'array'].includes(schema.type) && limit === undefined ? [path] : [];
    return [...own, ...Object.entries(schema).flatMap(([key, child]) => unlimited(child, `${path}.${key}`))];
  }
  expect(
    endpoints.flatMap((endpoint) =>
      PARTS.flatMap((part) => unlimited(inputSchema(endpoint, part), `${nameOf(endpoint)} ${part}`)),
    ),
  ).toEqual([]);
});

test('the OpenAPI document is valid and has every endpoint', async () => {
  const document = await server.anonymous.get('/openapi.json');
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  expect(Object.values(document.paths).flatMap(Object.keys)).toHaveLength(endpoints.length);
  expect(document.paths['/tradespeople/{id}/slots'].get.parameters).toContainEqual(
    expect.objectContaining({ name: 'from', in: 'query', required: true }),
  );
});
