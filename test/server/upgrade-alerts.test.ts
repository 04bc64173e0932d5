import { dropDatabase } from '@tradesman/dev/postgres';
import { noPush } from '@tradesman/dev/stand-ins/no-push';
import { withPatientDatabase } from '@tradesman/server/db/database';
import { migrate } from '@tradesman/server/db/migrate';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readRelease, restoreRelease } from '../releases/open-release';
import { queueRunsDry } from '../support/queue';
import { startTestServer } from '../support/test-server';

test('of a backlog of alerts in database 1, those still true go out, and receipts are still read', async () => {
  const release = readRelease(1);
  const { late, inProgress } = release.bookingIds;
  const databaseUrl = await restoreRelease(release);
  onTestFinished(() => dropDatabase(databaseUrl));
  await withPatientDatabase(databaseUrl, (db) =>
    sql`
      with pushed as (update alerts set ticket_id = 'ticket' where session_id is not null)
      insert into alerts (notification_id, due_at)
      select id, created_at from notifications
      where booking_id in (${late}, ${inProgress}) and kind in ('reminder_2h', 'on_my_way')`.execute(db),
  );

  await migrate(databaseUrl);
  const getPushNotificationReceiptsAsync = vi.fn(async () => ({ ticket: { status: 'ok' as const } }));
  const push = { ...noPush, getPushNotificationReceiptsAsync };
  const server = await startTestServer({ now: release.now, push, settings: { databaseUrl } });
  onTestFinished(() => server.stop());
  await queueRunsDry(server);

  const subjectsAbout = (id) =>
    server.mailbox.items.filter(({ text }) => text.includes(id)).map(({ subject }) => subject);
  expect(subjectsAbout(late).sort()).toEqual(['On the way', 'Reminder: starting soon']);
  expect(subjectsAbout(inProgress)).toEqual([]);
  expect(getPushNotificationReceiptsAsync.mock.calls).toEqual([[['ticket']]]);
});
