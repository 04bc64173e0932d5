import { newCustomer } from '../support/people';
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
