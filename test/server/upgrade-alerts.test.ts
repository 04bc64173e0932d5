import { noPush } from '@tradesman/dev/stand-ins/no-push';
import { expect, test, vi } from 'vitest';
import { readRelease } from '../releases/open-release';
import { queueRunsDry } from '../support/queue';
import { upgradedServer } from './upgraded';

test('of a backlog of alerts in database 1, those still true go out, and receipts are still read', async () => {
  const release = readRelease(1);
  const { late, inProgress } = release.bookingIds;
  const backlog = `
    with pushed as (update alerts set ticket_id = 'ticket' where session_id is not null)
    insert into alerts (notification_id, due_at)
    select id, created_at from notifications
    where booking_id in ('${late}', '${inProgress}') and kind in ('reminder_2h', 'on_my_way')`;
  const getPushNotificationReceiptsAsync = vi.fn(async () => ({ ticket: { status: 'ok' as const } }));
  const push = { ...noPush, getPushNotificationReceiptsAsync };
  const server = await upgradedServer(release, backlog, { push });
  await queueRunsDry(server);

  const subjectsAbout = (id) =>
    server.mailbox.items.filter(({ text }) => text.includes(id)).map(({ subject }) => subject);
  expect(subjectsAbout(late).sort()).toEqual(['On the way', 'Reminder: starting soon']);
  expect(subjectsAbout(inProgress)).toEqual([]);
  expect(getPushNotificationReceiptsAsync.mock.calls).toEqual([[['ticket']]]);
});
