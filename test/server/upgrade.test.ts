import { dropDatabase } from '@tradesman/dev/postgres';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { migrate } from '@tradesman/server/db/migrate';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readRelease, restoreRelease } from '../releases/open-release';
import { client } from '../support/client';
import { findInDatabase, tableNames } from '../support/dump';
import { confirmEmail } from '../support/mail';
import { inboxOf, newBooking, newCustomer, PASSWORD } from '../support/people';
import { startTestServer, type TestServer } from '../support/test-server';
import { upgradedDatabase } from './upgraded';

const release = readRelease(1);

// Its tests follow one another on one database, with the clock moving on.
describe('database 1, filled by commit 74f0b73', () => {
  const ids = release.bookingIds;
  const people: Record<string, any> = {};
  const emptyTables: string[] = [];
  let server: TestServer;

  beforeAll(async () => {
    const databaseUrl = await restoreRelease(release);
    await withPatientDatabase(databaseUrl, async (db) => {
      for (const table of (await tableNames(db)).filter((name) => name.startsWith('public.'))) {
        const { rows } = await sql`select from ${sql.table(table)} limit 1`.execute(db);
        if (rows.length === 0) emptyTables.push(table);
      }
    });
    await migrate(databaseUrl);
    server = await startTestServer({
      now: release.now,
      settings: { databaseUrl, publicUrl: 'https://booking.example.org' },
    });
    for (const [who, person] of Object.entries<any>(release.people))
      people[who] = { ...person, ...client(server.url, person.token) };
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.databaseUrl);
  });

  test('has rows in every table', () => {
    expect(emptyTables).toEqual([]);
  });

  test('gives the same answers to the same tokens, with at most new fields', async () => {
    expect(release.answers.length).toBeGreaterThan(50);
    // A reminder that is still to come is worded afresh at each read.
    const withoutWording = (item) => (item.message ? { ...item, message: item.message.data } : item);
    // The next test has the two things that today's rules change.
    const unchanged = (body) => ({
      ...body,
      items: body.items?.filter(({ id }) => id !== ids.pendingNoShow).map(withoutWording),
      reliability: body.reliability?.timeToAnswer,
    });
    for (const { who, path, body } of release.answers)
      expect(unchanged(await people[who].get(path)), `${who} ${path}`).toMatchObject(unchanged(body));
  });

  test('makes the pending no-show a cancellation with the same deadline, and recounts the jobs kept', async () => {
    const { customer, plumber } = people;
    const recorded = (path: string) => release.answers.find((answer) => answer.path === path).body;
    const pending = recorded('/bookings?limit=100').items.find(({ id }) => id === ids.pendingNoShow);
    expect(await customer.get(`/bookings/${pending.id}`)).toMatchObject({
      ...pending,
      customer: { phone: null },
      tradesperson: { phone: null },
      status: 'cancelled',
      cancelSide: 'tradesperson',
      cancelReason: 'The tradesperson did not turn up.',
      statusHistory: [
        ...pending.statusHistory,
        { kind: 'no_show', by: customer.id, at: '2027-01-11T10:00:00.000Z' },
      ],
    });

    // Of these six, two were completed before their slots and one is that no-show, which leaves too few to show.
    const profile = `/tradespeople/${plumber.id}`;
    expect(recorded(profile).reliability.jobsKept).toEqual({ share: 4 / 6, sampleSize: 6 });
    expect((await customer.get(profile)).reliability.jobsKept).toBeNull();
  });

  test('keeps passwords, feed links, photos and idempotency keys', async () => {
    const { customer, plumber } = people;
    const { user } = await server.anonymous.post('/auth/signin', {
      email: plumber.email,
      password: PASSWORD,
    });
    expect(user.id).toBe(plumber.id);
    const events = (feed) =>
      String(feed)
        .split('BEGIN:VEVENT')
        .filter((event) => !event.includes(ids.pendingNoShow));
    expect(events(await server.anonymous.get(release.feed.path))).toEqual(events(release.feed.text));

    const { photoUrls } = await plumber.get(`/bookings/${ids.completed}`);
    expect((await plumber.send('GET', photoUrls[0])).headers.get('content-type')).toBe('image/jpeg');

    const requested = await customer.get(`/bookings/${ids.requested}`);
    const again = await customer.post('/bookings', requested, { 'idempotency-key': 'kitchen-sink' });
    expect(again.id).toBe(ids.requested);
  });

  test('lets a service whose price would now be refused be renamed and booked', async () => {
    const mason = people.mason;
    const customer = await newCustomer(server);
    const { items } = await mason.get('/me/services');
    expect(items.map(({ priceFrom, currency }) => `${priceFrom} ${currency}`)).toEqual([
      '19.999 EUR',
      '10.5 JPY',
      '80 ABC',
    ]);

    for (const [index, service] of items.entries()) {
      const { id: serviceId, priceFrom, currency } = service;
      const path = `/me/services/${serviceId}`;
      expect(await mason.patch(path, { name: 'Renamed' })).toEqual({ ...service, name: 'Renamed' });
      expect(await mason.patch(path, service)).toEqual(service);
      expect((await mason.send('PATCH', path, { priceFrom: 29.999 })).code).toBe('invalid');
      const slotStart = `2027-02-0${index + 1}T09:00Z`;
      expect(await newBooking(customer, mason, { serviceId, slotStart })).toMatchObject({
        priceFrom,
        currency,
      });
    }
  });

  test('sends the alerts that were queued', async () => {
    await server.travelTo('2027-01-11T12:40Z');
    await expect
      .poll(() => server.mailbox.items.map(({ to, subject }) => [to, subject]))
      .toEqual(
        expect.arrayContaining([
          [people.customer.email, 'New proposal'],
          [people.plumber.email, 'New request'],
        ]),
      );
  });

  test('counts an address as unconfirmed until its owner asks for the link', async () => {
    const { customer } = people;
    expect((await customer.get('/me')).emailConfirmed).toBe(false);
    await customer.post('/auth/email/resend');
    expect((await confirmEmail(server, customer)).emailConfirmed).toBe(true);
  });

  test('carries on with the open proposal, the request and the job in progress', async () => {
    const { customer, plumber } = people;
    const { openProposal } = await customer.get(`/bookings/${ids.proposed}`);
    expect(
      await customer.patch(`/bookings/${ids.proposed}/proposals/${openProposal.id}`, { status: 'accepted' }),
    ).toMatchObject({ slotStart: '2027-01-13T10:00:00.000Z', agreedPrice: 150 });

    const confirmed = await plumber.patch(`/bookings/${ids.requested}/status`, { status: 'confirmed' });
    expect(confirmed.statusHistory.map(({ status }) => status)).toEqual(['requested', 'confirmed']);

    await plumber.patch(`/bookings/${ids.inProgress}/status`, { status: 'completed' });
    await customer.post('/reviews', { bookingId: ids.inProgress, stars: 4 });
    expect(await customer.get(`/tradespeople/${plumber.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 3 });
    const twice = await customer.send('POST', '/reviews', { bookingId: ids.completed, stars: 1 });
    expect(twice.code).toBe('already_reviewed');
  });

  test('still reminds, and upholds the pending no-show at its deadline', async () => {
    const { customer, plumber } = people;
    await server.travelTo('2027-01-13T10:00Z');
    expect(await customer.get(`/bookings/${ids.pendingNoShow}`)).toMatchObject({
      status: 'cancelled',
      cancelSide: 'tradesperson',
    });
    const late = await plumber.send('POST', `/bookings/${ids.pendingNoShow}/no-show/dispute`);
    expect(late.code).toBe('wrong_status');

    await server.travelTo('2027-01-17T09:00Z');
    expect(await inboxOf(customer)).toContainEqual(
      expect.objectContaining({ kind: 'reminder_24h', bookingId: ids.oddPrice }),
    );
  });
});

test('names that database 1 let in become one visible line, and real ones stay', async () => {
  const { people } = release;
  const names = [
    [people.customer.id, 'Camille\r\n\u202eDurand', 'Camille Durand'],
    [people.plumber.id, '\u200b\u200d', 'Tradesperson'],
    [people.mason.id, 'علی\u200cرضا 👩\u200d🔧', 'علی\u200cرضا 👩\u200d🔧'],
  ];
  const databaseUrl = await upgradedDatabase(
    release,
    `${names.map(([id, name]) => `update users set display_name = '${name}' where id = '${id}';`).join('')}
      update profiles set skills = '{\u202eGas,\u202e}';
      update services set name = '\u202e' || name;
      update qualifications set title = '\u202e', issuer = '\u202e' || issuer;
      update bookings set service_name = '\u202e' || service_name, flat = '\u202e' || flat;
      update notifications set body = '\u202e' || body;`,
  );

  await withPatientDatabase(databaseUrl, async (db) => {
    expect(await findInDatabase(db, ['\u202e'])).toEqual([]);
    expect(await db.selectFrom('users').select(['id', 'displayName']).execute()).toEqual(
      expect.arrayContaining(names.map(([id, , displayName]) => ({ id, displayName }))),
    );
  });
});

test('a reply to a customer who had just deleted their account in database 1 goes', async () => {
  const { people, now } = release;
  expect(release.sql).toContain('Thank you!');
  const databaseUrl = await upgradedDatabase(
    release,
    `update public.users set deletion_requested_at = '${now}' where id = '${people.customer.id}'`,
  );
  expect(await withPatientDatabase(databaseUrl, (db) => findInDatabase(db, ['Thank you!']))).toEqual([]);
});

test('database 1’s repeated reports join, its removed replies stay so, and its runs of reviews are reported', async () => {
  const { people, bookingIds } = release;
  const databaseUrl = await upgradedDatabase(
    release,
    `insert into reports (reporter_id, subject_id, kind, target_id, excerpt, reason, note, created_at)
        select reporter_id, subject_id, kind, target_id, excerpt, reason, added, created_at
        from reports, unnest('{Again,Still}'::text[]) as added;
      update reviews set reply = null;
      insert into operator_actions (action, subject_id, target_id, created_at)
        select 'reply_removed', tradesperson_id, id, created_at from reviews where booking_id = '${bookingIds.completed}';
      insert into reviews (booking_id, customer_id, tradesperson_id, service_name, stars, created_at)
        select id, '${people.suspended.id}', '${people.plumber.id}', service_name, 5, created_at
        from bookings where not reviewed limit 10;`,
  );

  await withPatientDatabase(databaseUrl, async (db) => {
    expect(await db.selectFrom('reports').selectAll().orderBy('seq').execute()).toMatchObject([
      { kind: 'message', note: 'Again\nStill' },
      { kind: 'review_pattern', subjectId: people.suspended.id, excerpt: '10 × 5/5' },
    ]);
    expect(await db.selectFrom('reviews').select('jobId').where('replyRemoved', '=', true).execute()).toEqual(
      [{ jobId: bookingIds.completed }],
    );
    expect(await db.selectFrom('profiles').select(['userId', 'reviewerCount']).execute()).toContainEqual({
      userId: people.plumber.id,
      reviewerCount: 3,
    });
  });
});
