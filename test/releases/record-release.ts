// Run at a release, as `npx tsx test/releases/record-release.ts VERSION`. It saves a small database that this code
// has filled, and what the API then answers. `server/upgrade.test.ts` holds all later code to both.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { Mailbox } from '@tradesman/dev/stand-ins/mailbox';
import { noPush } from '@tradesman/dev/stand-ins/no-push';
import { countQueuedTasks } from '@tradesman/server/background/queue';
import { openStream } from '../support/stream';
import createTemplate from '../support/template-database';
import { startTestServer } from '../support/test-server';
import { fillDatabase } from './fill-database';

const dropTemplate = await createTemplate();
const mailer = new Mailbox();
const push = { ...noPush };
const server = await startTestServer({
  mailer,
  push,
  settings: { publicUrl: 'https://booking.example.org' },
});

const { people, bookings } = await fillDatabase(server, async () => {
  while ((await countQueuedTasks(server.db)) > 0) await sleep(100);
  mailer.send = push.sendPushNotificationsAsync = () => Promise.reject(new Error('It is down.'));
});
const { customer, plumber, mason, blocker, suspended, operator } = people;
await customer.post('/monitoring/events', { event: 'app_opened' });
await customer.post('/monitoring/errors', {
  kind: 'uncaught',
  type: 'TypeError',
  message: 'Made up',
  stack: '',
  screen: '/',
  platform: 'web',
  appVersion: '1.0.0',
});
await server.anonymous.send('POST', '/auth/signin', { email: mason.email, password: 'not this one' });
await server.anonymous.post('/auth/reset', { email: mason.email });
const feedPath = new URL((await plumber.post('/me/calendar-feed')).url).pathname;
const stream = await openStream(server, blocker);
// Lets the queue try, and fail, to send what is left.
await sleep(1500);

const everyone = [
  '/me',
  '/bookings?limit=100',
  '/bookings?tab=history&limit=100',
  '/notifications?limit=100',
];
const ofTradespeople = ['profile', 'services', 'availability', 'busy', 'qualifications'].map(
  (part) => `/me/${part}`,
);
const profileOf = ({ id }) =>
  ['', '/reviews', '/stars', '/past-work', '/slots?from=2027-01-11&to=2027-01-24&lat=48.9&lon=2.4'].map(
    (part) => `/tradespeople/${id}${part}`,
  );
const questions = {
  customer: [
    ...everyone,
    ...[plumber, mason].flatMap(profileOf),
    '/me/addresses',
    '/me/tradespeople',
    '/notifications/reminders',
    '/tradespeople?lat=48.86&lon=2.35&radiusKm=10&sort=rating',
    '/tradespeople?lat=48.86&lon=2.35&radiusKm=10&trade=painter',
    '/geocode?q=12+rue+exemple+paris&limit=1',
    `/bookings/${bookings.proposed.id}/messages`,
    `/bookings/${bookings.completed.id}/review`,
  ],
  plumber: [...everyone, ...ofTradespeople],
  mason: [...everyone, ...ofTradespeople],
  blocker: [...everyone, '/me/blocks'],
  suspended: everyone,
  operator: [
    'accounts',
    'reports',
    'log',
    'hidden-reviews',
    'qualifications',
    'client-errors',
    'daily-figures',
  ].map((screen) => `/operator/${screen}`),
};
const answers = [];
for (const [who, paths] of Object.entries(questions))
  for (const path of paths) answers.push({ who, path, body: await people[who].get(path) });

const signedIn = Object.entries({ customer, plumber, mason, blocker, suspended, operator });
const dump = execFileSync('pg_dump', ['--rows-per-insert=100', '--no-owner', '--no-acl', server.databaseUrl]);
const release = {
  now: server.clock.now(),
  people: Object.fromEntries(signedIn.map(([who, { id, email, token }]) => [who, { id, email, token }])),
  bookingIds: Object.fromEntries(Object.entries(bookings).map(([state, { id }]) => [state, id])),
  feed: { path: feedPath, text: String(await server.anonymous.get(feedPath)) },
  answers,
  // Without psql's own commands, so that any client can run it.
  sql: String(dump).replaceAll(/^\\.*/gm, ''),
};
writeFileSync(
  new URL(`database-${process.argv[2]}.json.gz`, import.meta.url),
  gzipSync(JSON.stringify(release)),
);

stream.close();
await server.stop();
await dropTemplate();
