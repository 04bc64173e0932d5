import { mailedLink, mailedResetCode } from '../support/mail';
import { newCustomer, PASSWORD } from '../support/people';
import { field, press, signIn } from './controls';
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

test('after an unreachable server and a wrong password, a reset by e-mail outlives Back and a restart, and signs in', async ({
  server,
  openApp,
}) => {
  const { email, patch } = await newCustomer(server);
  await patch('/me', { phone: '+33639981234' });
  const page = await openApp(null);
  await press(page, 'Sign in');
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
  await page.goBack();
  await page.reload();
  await press(page, 'Sign in');
  await press(page, /^Enter your reset code/);
  await press(page, 'Back');
  await press(page, 'I already have a code');
  await field(page, '8-digit code').fill(await mailedResetCode(server, email));
  await field(page, 'New password').fill('brass tap in the yard');
  await press(page, 'Set password and sign in');
  await field(page, 'Phone number or street address').fill('06 39 98 12 34');
  await expectAccessible(page);
  await press(page, 'Set password and sign in');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});

test('a mistyped address is disowned, corrected, and confirmed where someone else was signed in', async ({
  server,
  openApp,
}) => {
  const [customer, housemate] = await Promise.all([newCustomer(server), newCustomer(server)]);
  const [phone, laptop] = await Promise.all([openApp(customer), openApp(housemate, null)]);
  await expect(shown(phone, customer.email)).toBeVisible();
  await press(phone, 'Hide this reminder');

  await laptop.goto(await mailedLink(server, customer.email, '/not-me/'));
  await press(laptop, 'This is not me');
  await press(phone, /^Correct your e-mail/);
  await field(phone, 'E-mail').fill('Camille <camille@example.com>');
  await field(phone, 'Current password').fill(PASSWORD);
  await press(phone, 'Save');
  await expect(shown(phone, 'on its way to camille@example.com')).toBeVisible();

  await laptop.goto(await mailedLink(server, 'camille@example.com', '?token='));
  await press(laptop, 'Use another account');
  await signIn(laptop, { email: 'camille@example.com' });
  await expect(shown(laptop, 'Your e-mail is confirmed')).toBeVisible();
  await press(laptop, 'Go to the app');
  await expect(shown(laptop, 'What needs fixing?')).toBeVisible();
  await expect(shown(laptop, 'Confirm your e-mail')).toBeHidden();
});
