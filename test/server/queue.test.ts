import { MINUTE } from '@tradesman/contract/rules/durations';
import { HEARTBEAT_EVERY } from '@tradesman/server/background/queue-upkeep';
import { sql } from 'kysely';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startExpoPushService } from '../support/expo-push-service';
import { newBooking, newParties, THURSDAY_NOON } from '../support/people';
import { failedTasks, passQueueTime, queueRunsDry } from '../support/queue';
import { stopKeptServer, useOwnServer } from './use-server';

await stopKeptServer();

const expo = await startExpoPushService();
afterAll(() => expo.stop());
const mailRequest = vi.fn(async () => {});
const mailer = {
  send: async ({ subject }) => (subject === 'The customer sent you a request' ? mailRequest() : undefined),
};
const server = useOwnServer({ mailer, push: expo.push });

const queueMail = async () => newBooking(...(await newParties(server)));

afterEach(() => {
  vi.useRealTimers();
  mailRequest.mockReset();
});

/** Keeps every mail under way until the returned function is called. */
function stallMail() {
  let finish;
  mailRequest.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  return finish;
}

test('a slow task is left to its server', async () => {
  const finish = stallMail();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  await queueMail();
  await expect.poll(() => mailRequest).toHaveBeenCalled();

  await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 hour'`.execute(
    server.db,
  );
  vi.advanceTimersByTime(HEARTBEAT_EVERY);
  await expect.poll(() => server.db.selectFrom('workerHeartbeats').selectAll().execute()).toHaveLength(1);
  await server.travelTo(THURSDAY_NOON);
  const untouched = sql`select from graphile_worker.jobs where locked_at < now() - interval '1 hour'`;
  expect((await untouched.execute(server.db)).rows).toHaveLength(1);

  finish();
  await queueRunsDry(server);
  expect(mailRequest).toHaveBeenCalledOnce();
});

test('a task that a dead server held is done by another after two minutes', async () => {
  await sql`insert into worker_heartbeats values ('dead', now() - interval '121 seconds');
    create function hold() returns trigger language plpgsql as
    $$ begin new.locked_by = 'dead'; new.locked_at = now() - interval '141 seconds'; return new; end $$;
    create trigger hold before insert on graphile_worker._private_jobs for each row execute function hold()`.execute(
    server.db,
  );
  await queueMail();
  await sql`drop function hold cascade`.execute(server.db);
  expect(mailRequest).not.toHaveBeenCalled();

  await server.travelTo(THURSDAY_NOON);
  await queueRunsDry(server);
  expect(mailRequest).toHaveBeenCalledOnce();
});

test('a stalled mail server holds up no push', async () => {
  const finish = stallMail();
  await Promise.all(Array.from({ length: 5 }, queueMail));
  const [customer, plumber] = await newParties(server);
  const phone = await expo.phoneOf(plumber);
  await newBooking(customer, plumber);
  await expect.poll(() => phone.received).toHaveLength(1);

  finish();
  await queueRunsDry(server);
  expect(mailRequest).toHaveBeenCalledTimes(5);
});

test('after a long outage, a task is tried again within five minutes', async () => {
  mailRequest.mockImplementationOnce(async () => {
    await sql`update graphile_worker._private_jobs set attempts = 100 where locked_at is not null`.execute(
      server.db,
    );
    throw new Error('Still down');
  });
  await queueMail();
  await expect.poll(() => failedTasks(server)).toHaveLength(1);

  await server.travelTo(THURSDAY_NOON);
  await passQueueTime(server, 5 * MINUTE);
  await expect.poll(() => mailRequest).toHaveBeenCalledTimes(2);
});
