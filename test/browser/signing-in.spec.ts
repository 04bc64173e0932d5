import { newCustomer, PASSWORD } from '../support/people';
import { field, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test.use({
  serverSettings: {
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
    contactEmail: 'help@example.com',
  },
});

test('acceptance check 1: a new customer sees Home and no bookings, and stays signed in', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await expect(page.getByRole('heading', { name: /A good tradesperson/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Create an account');
  await page.getByRole('radio', { name: /Customer/ }).click();
  await field(page, 'E-mail').fill('Home.Owner@Example.com');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign up');

  await expect(page.getByRole('heading', { name: 'What needs fixing?' })).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(shown(page, 'No bookings yet — find a tradesperson.')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await press(page, 'Sign out');
  await expect(page).toHaveURL(/\/welcome$/);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('sign-up shows each fault beside its field, and keeps what was typed', async ({ server, openApp }) => {
  const { email: taken } = await newCustomer(server);
  const page = await openApp(null, '/sign-up');
  async function expectFault(label: string, message: string, correction: string) {
    await press(page, 'Sign up');
    await expect(shown(page, message)).toBeVisible();
    await expect(field(page, label)).toHaveAttribute('aria-invalid', 'true');
    await field(page, label).fill(correction);
  }

  await page.getByRole('radio', { name: /Tradesperson/ }).click();
  await field(page, 'E-mail').fill('marais.example.com');
  await field(page, 'Password').fill('password123');
  await expectFault('Name', 'This is required.', 'Marais Plumbing');
  for (const link of ['Terms of use', 'Privacy notice', 'Contact us'])
    await expect(shown(page, link)).toBeVisible();
  await expectAccessible(page);
  await expectFault('E-mail', 'Enter an e-mail address', taken);
  await expectFault('Password', 'This password is too common.', PASSWORD);
  await expectFault('E-mail', 'already has an account', 'marais@example.com');
  await press(page, 'Sign up');
  await expect(page.getByRole('tab', { name: 'Dashboard', selected: true })).toBeVisible();
});

test('after an unreachable server and a wrong password, a reset by e-mail outlives a restart and signs in', async ({
  server,
  openApp,
}) => {
  const { email } = await newCustomer(server);
  const page = await openApp(null, '/sign-in');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('not the one');
  await page.route('**/auth/signin', (request) => request.abort(), { times: 1 });
  await press(page, 'Sign in');
  await expect(shown(page, "Can't sign in right now, try again")).toBeVisible();
  await press(page, 'Sign in');
  await expect(shown(page, 'Wrong e-mail or password.')).toBeVisible();

  await press(page, 'Forgot your password?');
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await press(page, 'Send the code');
  await expect(field(page, '8-digit code')).toBeVisible();
  await page.reload();
  await press(page, 'Enter the code');
  await press(page, 'Back');
  await press(page, 'I already have a code');
  await expect.poll(() => server.mailbox.items).toHaveLength(1);
  await field(page, '8-digit code').fill(/\d{8}/.exec(server.mailbox.items[0]!.text)![0]);
  await field(page, 'New password').fill('brass tap in the yard');
  await expectAccessible(page);
  await press(page, 'Set password and sign in');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});
