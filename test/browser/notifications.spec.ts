import { HOUR } from '@tradesman/contract/rules/durations';
import type { Page } from '@playwright/test';
import { MONDAY_TEN, newBooking, newParties, type Person } from '../support/people';
import type { TestServer } from '../support/test-server';
import { button, countTaps, expectStatus, field, press } from './controls';
import { expect, shown, test } from './fixtures';

const alertOn = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });

function expectOpenChannels(server: TestServer, person: Person, count: number) {
  const channels = server.db
    .selectFrom('channels')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select('sessionId')
    .where('userId', '=', person.id);
  return expect.poll(() => channels.execute()).toHaveLength(count);
}

test('acceptance check 6: Confirm shows on the customer’s open screen, and a notification arrives', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  await plumber.patch('/me', { phone: '+33639981234' });
  const { id } = await newBooking(customer, plumber);
  const [home, van] = await Promise.all([openApp(customer, `/booking/${id}`), openApp(plumber)]);
  await expectStatus(home, 'Requested');
  await expectOpenChannels(server, customer, 1);

  await expect(shown(van, '1 request')).toBeVisible();
  await expect(van.getByText('Rue Exemple')).toHaveCount(0);

  const taps = await countTaps(van);
  const acknowledged = home.waitForResponse(/\/alerted$/);
  await press(van, /^Confirm, /);
  await expect(alertOn(home, 'Marais Plumbing confirmed your booking')).toBeVisible();
  await expectStatus(home, 'Confirmed');
  expect((await acknowledged).ok()).toBe(true);
  expect(await taps()).toBe(1);
  await expect(button(home, 'Call Marais Plumbing')).toBeVisible();

  await press(home, 'Back');
  await home.getByRole('tab', { name: 'Inbox, 1 unread' }).click();
  await expect(home.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await home.getByRole('button', { name: /confirmed your booking.* New/ }).press('Enter');
  await expect(home).toHaveURL(`${server.url}/app/booking/${id}`);
});

test('acceptance check 7: the customer is reminded when the clock passes 24 hours before the slot', async ({
  server,
  openApp,
}) => {
  server.clock.stopAt(new Date(Date.parse(MONDAY_TEN) - 25 * HOUR));
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, { status: 'confirmed' });
  const page = await openApp(customer, '/inbox');
  await expectOpenChannels(server, customer, 1);

  await server.travelTo(Date.parse(MONDAY_TEN) - 24 * HOUR);
  await alertOn(page, 'Marais Plumbing is due tomorrow at 10:00').getByRole('button').click();
  await expect(page).toHaveURL(`${server.url}/app/booking/${id}`);
  await press(page, 'Back');
  await expect(page.getByRole('main').getByRole('button', { name: /is due tomorrow/ })).toHaveCount(1);
});

test('news shows above an open sheet, which waits behind the screen that it leads to', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const page = await openApp(plumber, '/pro/qualifications');
  await press(page, 'Add a qualification');
  await field(page, 'Name').fill('Gas safe');
  await expectOpenChannels(server, plumber, 1);
  await newBooking(customer, plumber);
  await press(page, /sent you a request/);
  await expectStatus(page, 'Requested');
  await press(page, 'Back');
  await expect(field(page, 'Name')).toHaveValue('Gas safe');
});
