import type { Page } from '@playwright/test';
import { mailedResetCode } from '../support/mail';
import {
  DESCRIPTION,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newParties,
  newTradesperson,
} from '../support/people';
import {
  addPhoto,
  button,
  chooseRueExemple,
  expectStatus,
  field,
  pick,
  press,
  signIn,
  tapTwice,
} from './controls';
import { expect, shown, test } from './fixtures';

const linkToMondayTen = ({ id, serviceId }) => `/book/${id}?serviceId=${serviceId}&start=${MONDAY_TEN}`;

async function describeJob(page: Page) {
  await press(page, /^Job address/);
  await chooseRueExemple(page);
  await field(page, 'Describe the job').fill(DESCRIPTION);
  await addPhoto(page);
}

test('a guest looks around, and their request outlasts Back, a wrong password and a slot taken meanwhile', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const page = await openApp(null);
  await press(page, 'Look around first');
  await press(page, 'Choose a location');
  await chooseRueExemple(page);
  await press(page, new RegExp(`^${plumber.displayName}`));
  await press(page, 'Report or block');
  await press(page, 'Report this profile');
  await expect(shown(page, 'You need an account to report or block.')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Book');
  await press(page, /Monday 11 January/);
  await pick(page, 'radio', '10:00');
  await press(page, 'Add a flat number or access notes');
  await field(page, 'Flat or floor').fill('3B');
  await field(page, 'Access notes').fill('Door code 4721');
  await field(page, 'Describe the job').fill(DESCRIPTION);
  await press(page, 'Won’t be there?');
  await field(page, 'Their name').fill('Arthur');
  // “Request booking” lies beneath.
  await tapTwice(button(page, 'Save'));
  await field(page, 'Phone number (optional)').fill('12345');
  await press(page, 'Request booking');
  await expect(shown(page, 'Check this number')).toBeVisible();
  await field(page, 'Phone number (optional)').fill('+33 6 39 98 12 34');
  await addPhoto(page);
  await press(page, 'Request booking');
  await expect(shown(page, 'your request is sent as soon as')).toBeVisible();
  await page.goBack();
  await press(page, 'Request booking');

  await field(page, 'E-mail').fill(customer.email);
  await press(page, 'I already have an account');
  await expect(button(page, 'Forgot your password?')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(customer.email);
  await signIn(page, customer, 'not the one');
  await expect(shown(page, 'Wrong e-mail or password.')).toBeVisible();
  await newBooking(await newCustomer(server), plumber);
  await signIn(page, customer);
  await expect(shown(page, 'That time is no longer free')).toBeVisible();
  await pick(page, 'radio', '11:00');
  await press(page, 'Request booking');

  await expectStatus(page, 'Requested');
  expect((await customer.get('/bookings')).items).toMatchObject([
    {
      addressLine: expect.stringContaining('12 Rue Exemple'),
      exactPosition: true,
      flat: '3B',
      accessNotes: 'Door code 4721',
      contactName: 'Arthur',
      description: DESCRIPTION,
      photoUrls: [expect.stringMatching(/^\/photos\//)],
    },
  ]);
  expect((await customer.get('/me')).phone).toBe('+33639981234');
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(/waiting|typed-email/);
});

test('a request outlasts a tradesperson’s account, and is not sent at a price that changed meanwhile', async ({
  server,
  openApp,
}) => {
  const [[customer, plumber], mason] = await Promise.all([newParties(server), newTradesperson(server)]);
  const page = await openApp(null, linkToMondayTen(plumber));
  await describeJob(page);
  await press(page, 'Request booking');
  await press(page, 'I already have an account');
  await expect(button(page, 'Forgot your password?')).toBeVisible();
  await signIn(page, mason);
  await expect(shown(page, 'Your request has not been sent')).toBeVisible();
  await press(page, 'Sign out and book');

  await press(page, 'Request booking');
  await press(page, 'I already have an account');
  await expect(button(page, 'Forgot your password?')).toBeVisible();
  await plumber.patch(`/me/services/${plumber.serviceId}`, { priceFrom: 95 });
  await signIn(page, customer);
  await expect(page.getByRole('dialog')).toContainText('The price has changed');
  await press(page, 'Send request');
  await expectStatus(page, 'Requested');
  await expect(shown(page, DESCRIPTION)).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /Near.*12 Rue Exemple/)).toBeVisible();
});

test('Back from a form that a link opened leads to the tradesperson', async ({ server, openApp }) => {
  const plumber = await newTradesperson(server);
  const page = await openApp(null, linkToMondayTen(plumber));
  await expect(button(page, 'Request booking')).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL(`${server.url}/app/tradesperson/${plumber.id}`);
});

test('a link opens despite a token that has ended, and its request outlasts a restart during a reset', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const page = await openApp({ ...customer, token: 'A'.repeat(43) }, linkToMondayTen(plumber));
  await describeJob(page);
  await press(page, 'Request booking');
  await press(page, 'I already have an account');
  await press(page, 'Forgot your password?');
  await field(page, 'E-mail').fill(customer.email);
  await press(page, 'Send the code');
  const code = await mailedResetCode(server, customer.email);
  await expect(field(page, '8-digit code')).toBeVisible();

  page.on('dialog', (leaving) => leaving.accept());
  await page.goto(`${server.url}/app/`);
  await press(page, 'Sign in');
  await expect(shown(page, 'We kept your request')).toBeVisible();
  await press(page, /^Enter your reset code/);
  await field(page, '8-digit code').fill(code);
  await field(page, 'New password').fill('brass tap in the yard');
  await press(page, 'Set password and sign in');
  await expect(field(page, 'Describe the job')).toHaveValue(DESCRIPTION);
  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
});
