import { newCustomer, PASSWORD } from '../support/people';
import { field, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('an unknown link offers the way back', async ({ server, openApp }) => {
  const page = await openApp(await newCustomer(server), '/nowhere');
  await expect(shown(page, 'Page not found')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back to the start' }).click();
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});

test('a token that the server refuses wipes the device', async ({ server, openApp }) => {
  const customer = await newCustomer(server);
  const page = await openApp(customer, '/bookings');
  await expect(page.getByRole('tab', { name: 'Bookings', selected: true })).toBeVisible();
  await customer.post('/auth/signout');
  await page.reload();
  await expect(page).toHaveURL(/\/app\/welcome/);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('a link that is opened signed out is followed after signing in, with the tabs behind it', async ({
  server,
  openApp,
}) => {
  const { email } = await newCustomer(server);
  const page = await openApp(null, '/account/addresses');
  await press(page, 'Sign in');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Saved addresses' })).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/app/account/addresses`);
  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('no tab’s French name is cut on a narrow phone', async ({ server, openApp }) => {
  const page = await openApp(await newCustomer(server), '/bookings', {
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  for (const name of ['Recherche', 'Réservations', 'Notifications', 'Compte']) {
    const label = page.getByRole('tab', { name }).getByText(name);
    expect(await label.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  }
});
