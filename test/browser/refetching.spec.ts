import type { Page } from '@playwright/test';
import { openAtRest, watchRequests } from '../support/page-requests';
import { newBooking, newParties } from '../support/people';
import { button, pick } from './controls';
import { expect, shown, test } from './fixtures';

const NEW_MESSAGES = '/jobs/…/messages?limit=3';

/** Not by the wheel: a run of its events holds back the idle callbacks in which a list draws more cards. */
async function scrollTo(page: Page, text: string | RegExp) {
  const lastCard = page.getByRole('main').getByRole('button').last();
  await expect(async () => {
    await lastCard.evaluate((card) => card.scrollIntoView());
    await expect(shown(page, text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('after the lists have been scrolled, a change refetches only what it altered', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const { slots } = await customer.get(`/tradespeople/${plumber.id}/slots?from=2027-01-11&to=2027-01-29`);
  const ids: string[] = [];
  // Two pages of History, from Monday 11 at 09:00, then two of Upcoming, up to Monday 18 at 11:00.
  for (const [index, { start }] of slots.slice(0, 43).entries()) {
    const { id } = await newBooking(customer, plumber, { slotStart: start });
    await plumber.patch(`/bookings/${id}/status`, { status: index < 21 ? 'declined' : 'confirmed' });
    ids.push(id);
  }
  const page = await openApp(customer, '/inbox');
  await scrollTo(page, /11 January at 09:00/);
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await pick(page, 'tab', 'Bookings');
  await pick(page, 'tab', 'History');
  await scrollTo(page, 'Mon 11 Jan, 09:00');
  await pick(page, 'tab', 'Upcoming');
  await scrollTo(page, 'Mon 18 Jan, 11:00');

  const requestsSince = watchRequests(page);
  const acknowledged = () => page.waitForResponse('**/alerted');
  const forAnyNotification = ['/notifications/unread', '/notifications/…/alerted'];
  await Promise.all([
    acknowledged(),
    plumber.post(`/bookings/${ids.at(-1)}/messages`, { text: 'Which floor?' }),
  ]);
  await expect(button(page, /Mon 18 Jan, 11:00.*1 new message/)).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  const forAMessage = await requestsSince();
  expect(forAMessage.paths).toEqual([NEW_MESSAGES, ...forAnyNotification]);
  expect(forAMessage.bytes).toBeLessThan(5000);

  // The list on screen keeps both its pages. History is out of sight, so it is cut to its first.
  await Promise.all([
    acknowledged(),
    plumber.patch(`/bookings/${ids.at(-2)}/status`, { status: 'cancelled' }),
  ]);
  await expect(button(page, /Mon 18 Jan, 10:00/)).toHaveCount(0);
  await expect(button(page, /Mon 18 Jan, 11:00/)).toBeInViewport();
  const forAMove = await requestsSince();
  expect(forAMove.paths).toEqual(
    [
      ...forAnyNotification,
      '/bookings/…',
      '/me/logbook',
      '/bookings?tab=upcoming&overdue=false&perJob=true',
      '/bookings?tab=upcoming&overdue=false&perJob=true&cursor=…',
    ].toSorted(),
  );

  await page.context().setOffline(true);
  await pick(page, 'tab', 'History');
  await expect(button(page, /Cancelled.*Mon 18 Jan, 10:00/)).toBeVisible();
  await pick(page, 'tab', /^Inbox/);
  await expect(button(page.getByRole('main'), /sent you a message/)).toBeAttached();
});

for (const [screen, expected] of [
  ['inbox', [NEW_MESSAGES, '/notifications/read', '/notifications/unread']],
  ['conversation', ['/jobs/…/messages/read', NEW_MESSAGES]],
] as const) {
  test(`with the ${screen} open, a message costs ${expected.length} requests`, async ({
    server,
    openApp,
  }) => {
    const [customer, plumber] = await newParties(server);
    const { jobId: id } = await newBooking(customer, plumber);
    const messages = `/jobs/${id}/messages`;
    for (const text of ['One', 'Two', 'Three', 'Four']) await customer.post(messages, { text });
    const page = await openApp(customer, null);
    await openAtRest(page, `${server.url}/app/${screen === 'inbox' ? 'inbox' : `messages/${id}`}`);

    const requestsSince = watchRequests(page);
    const settled = page.waitForResponse(screen === 'inbox' ? '**/unread' : '**/read');
    await Promise.all([settled, plumber.post(messages, { text: 'Five' })]);
    const { paths, bytes } = await requestsSince();
    expect(paths).toEqual(expected);
    expect(bytes).toBeLessThan(5000);
    expect(await customer.get('/notifications/unread')).toEqual({ count: 0 });
    await expect(page.getByRole('main')).toContainText(
      screen === 'inbox' ? 'sent you a message' : /One.*Two.*Three.*Four.*Five|Five.*Four.*Three.*Two.*One/,
    );
  });
}
