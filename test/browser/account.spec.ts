import { json } from 'node:stream/consumers';
import { newBooking, newCustomer, newParties, newTradesperson, PARIS, PASSWORD } from '../support/people';
import { statusOfMe } from '../support/sign-in';
import { chooseRueExemple, field, press } from './controls';
import { expect, shown, test } from './fixtures';

test('acceptance check 12: deletion signs the customer out, and the tradesperson sees Cancelled', async ({
  server,
  openApp,
}) => {
  const [customer, pro] = await newParties(server);
  const done = await newBooking(customer, pro, { status: 'completed' });
  await customer.post('/reviews', { bookingId: done.id, stars: 4, comment: 'Tidy work.' });
  const upcoming = await newBooking(customer, pro, { status: 'confirmed' });
  const [page, proPage] = await Promise.all([
    openApp(customer, '/account'),
    openApp(pro, `/booking/${upcoming.id}`),
  ]);
  await expect(shown(proPage, 'Confirmed')).toBeVisible();

  await press(page, 'Delete account');
  await expect(page.getByText('and so will any job that has already started')).toBeVisible();
  await page.getByRole('switch', { name: 'Also erase the text of my reviews' }).click();
  await press(page, 'Delete my account');

  await expect(page).toHaveURL(/\/welcome$/);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect(shown(proPage, 'Cancelled')).toBeVisible();
  await expect(shown(proPage, 'Former customer')).toBeVisible();
  expect((await pro.get(`/tradespeople/${pro.id}/reviews`)).items).toMatchObject([
    { stars: 4, comment: null },
  ]);
});

test('an account can be deleted from the web, starting signed out', async ({ server, openApp }) => {
  const pro = await newTradesperson(server);
  const page = await openApp(null, '/delete-account');
  await field(page, 'E-mail').fill(pro.email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');
  await expect(shown(page, `Signed in as ${pro.email}`)).toBeVisible();
  await press(page, 'Delete account');
  await press(page, 'Delete my account');
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  expect(await statusOfMe(pro)).toBe(401);
});

test('a customer sets up their profile, changes their account, and exports the result', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server, '');
  await customer.post('/me/addresses', { label: 'Office', line: '3 Quai Exemple', city: 'Paris', ...PARIS });
  const page = await openApp(customer, '/profile-setup');

  await test.step('a name, a phone number as typed and a default address', async () => {
    await field(page, 'Name').fill('Camille Durand');
    await field(page, 'Phone number').fill('020 79');
    await press(page, /^Address/);
    await chooseRueExemple(page);
    await field(page, 'Flat or floor').fill('3B');
    await field(page, 'Access notes').fill('Door code 4721');
    await press(page, 'Save');
    await expect(shown(page, 'start it with its country code')).toBeVisible();
    await field(page, 'Phone number').fill('020 7946 0123');
    await press(page, 'Save');

    await page.getByRole('tab', { name: 'Account' }).click();
    await expect(shown(page, 'Camille Durand')).toBeVisible();
    await press(page, /Saved addresses.*12 Rue Exemple/);
    await press(page, /^Office/);
    await press(page, 'Remove');
    await press(page.getByRole('dialog'), 'Remove');
    await expect(page.getByRole('button', { name: /^Home.*Default/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Office/ })).toHaveCount(0);
    expect((await customer.get('/me')).phone).toBe('+442079460123');
    expect((await customer.get('/me/addresses')).items).toMatchObject([
      { flat: '3B', accessNotes: 'Door code 4721' },
    ]);
  });

  await test.step('notifications, e-mail, password and export', async () => {
    await press(page, 'Back');
    const [email, password] = ['camille@example.com', 'brass tap in the yard'];
    await page.getByRole('switch', { name: /Notifications/, checked: true }).click();

    await press(page, /Change e-mail/);
    await field(page, 'E-mail').fill(email);
    await field(page, 'Current password').fill(PASSWORD);
    await press(page, 'Save');

    await press(page, 'Change password');
    await field(page, 'Current password').fill('not the one');
    await field(page, 'New password').fill(password);
    await press(page, 'Save');
    await expect(shown(page, 'This is not your current password.')).toBeVisible();
    await field(page, 'Current password').fill(PASSWORD);
    await press(page, 'Save');

    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export my data')]);
    expect(await json(await download.createReadStream())).toMatchObject({
      users: { email, notificationsOn: false },
    });
    expect((await server.anonymous.send('POST', '/auth/signin', { email, password })).status).toBe(200);

    await page.evaluate('URL.createObjectURL = undefined');
    await press(page, 'Export my data');
    await expect(shown(page, 'This device could not save or share the file.')).toBeVisible();
  });
});
