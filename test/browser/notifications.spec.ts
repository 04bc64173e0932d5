import { HOUR } from '@tradesman/contract/rules/durations';
import type { Page } from '@playwright/test';
import { mailedLink } from '../support/mail';
import { MONDAY_TEN, newBooking, newParties, type Person } from '../support/people';
import type { TestServer } from '../support/test-server';
import { expectStatus, field, press, signIn } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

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
  const { id } = await newBooking(customer, plumber);
  const [home, van] = await Promise.all([openApp(customer, `/booking/${id}`), openApp(plumber)]);
  await expectStatus(home, 'Requested');
  await expectOpenChannels(server, customer, 1);

  const acknowledged = home.waitForResponse(/\/alerted$/);
  await van.getByRole('button', { name: /^Confirm/ }).click();
  await expect(alertOn(home, 'Marais Plumbing confirmed your booking')).toBeVisible();
  await expectStatus(home, 'Confirmed');
  expect((await acknowledged).ok()).toBe(true);

  await press(home, 'Back');
  await home.getByRole('tab', { name: 'Inbox, 1 unread' }).click();
  await expect(home.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await expectAccessible(home);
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

test('the parties write to each other live, and nothing is lost offline or after a lost reply', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const { id, jobId } = await newBooking(customer, plumber, { status: 'confirmed' });
  const [home, van] = await Promise.all([
    openApp(customer, `/booking/${id}`),
    openApp(plumber, `/messages/${jobId}`),
  ]);
  const draft = (page: Page) => field(page, 'Write a message');
  const send = (page: Page) => page.getByRole('button', { name: 'Send', exact: true });

  await draft(van).fill('Which floor?');
  await send(van).click();
  await press(home, 'Messages, 1 unread');
  await expect(shown(home, 'Which floor?')).toBeVisible();
  await expectAccessible(van);

  await draft(home).fill('Third, on the left.');
  await home.context().setOffline(true);
  await expect(send(home)).toBeDisabled();
  await expectOpenChannels(server, customer, 0);
  await plumber.post(`/bookings/${id}/messages`, { text: 'And the door code?' });
  await home.context().setOffline(false);
  await expect(shown(home, 'And the door code?')).toBeVisible();

  await home.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await send(home).click();
  await expect(draft(home)).toHaveValue('');
  await expect(shown(van, 'Third, on the left.')).toBeVisible();
  expect((await plumber.get(`/bookings/${id}/messages`)).items).toHaveLength(3);

  await draft(home).fill('The code is');
  await press(home, 'Back');
  await press(home, 'Messages');
  await expect(draft(home)).toHaveValue('The code is');

  await customer.delete('/me');
  await expect(shown(van, 'Messages are closed for this job.')).toBeVisible();
});

test('alert mail opens its booking after signing in, and its other link unsubscribes', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const { description } = await newBooking(customer, plumber);
  const bookingUrl = await mailedLink(server, plumber.email, '/booking/');
  const unsubscribeUrl = await mailedLink(server, plumber.email, '/unsubscribe/');

  const page = await openApp(null, bookingUrl.replace(`${server.url}/app`, ''));
  await press(page, 'Sign in');
  await signIn(page, plumber);
  await expect(shown(page, description)).toBeVisible();
  await expect(page).toHaveURL(({ origin, pathname }) => origin + pathname === bookingUrl);

  await page.goto(unsubscribeUrl);
  await expectAccessible(page);
  await press(page, 'Unsubscribe');
  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  expect((await plumber.get('/me')).notificationsOn).toBe(false);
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
