import { mailedLink } from '../support/mail';
import { newBooking, newCustomer, newParties } from '../support/people';
import { press, signIn } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('an unknown link offers the way back, and a token that the server refuses wipes the device', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server);
  const page = await openApp(customer, '/nowhere');
  await expect(page.getByRole('heading', { name: 'Page not found', level: 1 })).toBeVisible();
  await press(page, 'Back to the start');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();

  await customer.post('/auth/signout');
  await page.reload();
  await expect(page).toHaveURL(/\/app\/welcome/);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('alert mail opens its booking after signing in, with the tabs behind it, and its other link unsubscribes', async ({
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
  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);

  await page.goto(unsubscribeUrl);
  await expectAccessible(page);
  await press(page, 'Unsubscribe');
  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  expect((await plumber.get('/me')).notificationsOn).toBe(false);
});
