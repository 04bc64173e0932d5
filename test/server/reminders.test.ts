import { HOUR } from '@tradesman/contract/rules/durations';
import { firstReminderAt } from '@tradesman/server/modules/jobs/reminders/reminder-times';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { MONDAY_TEN, newBooking, newParties, type Person, type Tradesperson } from '../support/people';
import { signInAgain } from '../support/sign-in';
import { openStream } from '../support/stream';
import { startTestServer } from '../support/test-server';
import { useServer } from './use-server';

const server = useServer();

let customer: Person;
let plumber: Tradesperson;
beforeEach(async () => {
  [customer, plumber] = await newParties(server);
});

const hoursBefore = (hours: number) => new Date(Date.parse(MONDAY_TEN) - hours * HOUR);
const confirmedBooking = () => newBooking(customer, plumber, { status: 'confirmed' });

async function runJobAt(...hours: number[]) {
  for (const each of hours) await server.travelTo(hoursBefore(each));
}

async function remindersOf(person: Person, field = 'kind') {
  const { items } = await person.get('/notifications');
  return items.flatMap((item) => (item.kind.includes('reminder') ? [item[field]] : [])).reverse();
}

test.each([
  ['each goes out once, on time', 90, [24.01, 24, 24, 30, 23, 2, 2, 1], ['reminder_24h', 'reminder_2h']],
  ['none goes out early', 90, [24.01], []],
  ['one whose time had passed at confirmation is skipped', 5, [5, 5, 2, 2], ['reminder_2h']],
  ['after downtime only the latest goes out', 90, [1, 0.5], ['reminder_2h']],
  ['none goes out from the start on', 90, [0, -1], []],
])('%s', async (_name, confirmedHoursBefore, runs, expected) => {
  server.clock.stopAt(hoursBefore(confirmedHoursBefore));
  await confirmedBooking();
  await runJobAt(...runs);
  expect(await remindersOf(customer)).toEqual(expected);
  expect(await remindersOf(plumber)).toEqual([]);
});

test('a cancelled booking is not reminded of', async () => {
  const { id } = await confirmedBooking();
  await plumber.patch(`/bookings/${id}/status`, { status: 'cancelled' });
  expect((await customer.get('/notifications/reminders')).items).toEqual([]);
  await runJobAt(24, 2);
  expect(await remindersOf(customer)).toEqual([]);
});

test('a reminder that fell due while notifications were off is not sent later', async () => {
  await confirmedBooking();
  await customer.patch('/me', { notificationsOn: false });
  expect((await customer.get('/notifications/reminders')).items).toEqual([]);
  await runJobAt(24);
  await customer.patch('/me', { notificationsOn: true, language: 'fr' });
  await runJobAt(23, 2);
  expect(await remindersOf(customer, 'title')).toEqual(['Marais Plumbing vient aujourd’hui à 10:00']);
});

test('reminders follow a move, and a move back repeats none', async () => {
  const { id } = await confirmedBooking();
  async function moveLaterBy(hours: number) {
    const moved = {
      status: 'confirmed',
      slotStart: hoursBefore(-hours),
      slotEnd: hoursBefore(-hours - 1),
    } as const;
    const dueAt = firstReminderAt(moved, server.clock.now());
    await server.db
      .updateTable('bookings')
      .set({ ...moved, dueAt })
      .where('id', '=', id)
      .execute();
  }
  await runJobAt(24);
  await moveLaterBy(5);
  await moveLaterBy(0);
  await runJobAt(24);
  await moveLaterBy(5);
  await runJobAt(19, 2, -3);
  expect(await remindersOf(customer, 'title')).toEqual([
    'Marais Plumbing is due tomorrow at 10:00',
    'Marais Plumbing is due tomorrow at 15:00',
    'Marais Plumbing is due today at 15:00',
  ]);
});

test.each([
  [90, 87],
  [3, 1.5],
])('a request made %d hours ahead reminds the tradesperson once, %d hours ahead', async (made, due) => {
  server.clock.stopAt(hoursBefore(made));
  await newBooking(customer, plumber);
  await runJobAt(due + 0.1);
  expect(await remindersOf(plumber)).toEqual([]);
  await runJobAt(due, 1);
  expect(await remindersOf(plumber)).toEqual(['request_reminder']);
  expect(await remindersOf(customer)).toEqual([]);
});

test('a device schedules just what the server will send, unless it is registered for push', async () => {
  await confirmedBooking();
  const phone = await signInAgain(server, customer);
  await phone.put('/me/push-token', { token: 'ExponentPushToken[abc]' });
  expect((await phone.get('/notifications/reminders')).items).toEqual([]);

  const { items } = await customer.get('/notifications/reminders');
  expect(items.map(({ at }) => new Date(at))).toEqual([hoursBefore(24), hoursBefore(2)]);
  const stream = await openStream(server, customer);
  await runJobAt(24, 2);
  const essence = ({ title, body, data }) => [title, body, data.bookingId, data.alertKey];
  await expect.poll(() => stream.messages.map(essence)).toEqual(items.map(({ message }) => essence(message)));
  expect(items[0].message.data.alertKey.length).toBeLessThanOrEqual(64);
});

test('a device is given the soonest 64 reminders, which is all that iOS keeps', async () => {
  const starts = Array.from({ length: 33 }, (_, n) => hoursBefore(-24 * (n % 5) - Math.floor(n / 5)));
  for (const slotStart of starts) await newBooking(customer, plumber, { status: 'confirmed', slotStart });
  const due = starts.flatMap((start) =>
    [24, 2].map((hours) => new Date(+start - hours * HOUR).toISOString()),
  );
  const { items } = await customer.get('/notifications/reminders');
  expect(items.map(({ at }) => at)).toEqual(due.sort().slice(0, 64));
});

test('two servers share out many reminders that fall due at once, and double none', async ({
  onTestFinished,
}) => {
  const COUNT = 1100;
  const { id } = await confirmedBooking();
  // An open stream holds the mail back, which this test has no need of.
  await openStream(server, customer);
  const columns = sql`job_id, customer_id, slot_start, slot_end, status, due_at, created_at, updated_at`;
  await sql`
    with others as (
      insert into users (role, display_name, created_at)
      select 'tradesperson', '', now() from generate_series(2, ${COUNT}) returning id
    )
    insert into bookings (tradesperson_id, ${columns})
    select others.id, ${columns} from others, bookings where bookings.id = ${id}`.execute(server.db);
  const second = await startTestServer({ settings: { databaseUrl: server.databaseUrl } });
  onTestFinished(() => second.stop());

  await Promise.all([server, second].map((each) => each.travelTo(hoursBefore(24))));
  const { rows } = await sql`
    select count(*) as written, count(distinct booking_id) as bookings
    from notifications where user_id = ${customer.id} and kind = 'reminder_24h'`.execute(server.db);
  expect(rows).toEqual([{ written: COUNT, bookings: COUNT }]);
});
