import type { Page } from '@playwright/test';
import { calendarOf } from '../support/calendar';
import { ANY_ID, creatingEndpoints, nameOf } from '../support/every-endpoint/endpoints';
import { MONDAY_TEN, newBooking, newTradesperson, PASSWORD, type Person } from '../support/people';
import {
  addCalendarFile,
  addPhoto,
  button,
  chooseFile,
  chooseRueExemple,
  expectStatus,
  field,
  go,
  pick,
  press,
} from './controls';
import { expect, shown, test } from './fixtures';
import { customerInParis } from './search-scene';

/** The server carries out each change, and its first reply never arrives. Gives the changes that were cut so. */
async function cutReplies(page: Page) {
  const cut = new Set<string>();
  await page.route(/^(?!.*\/(app|notifications|monitoring)\/)/, async (route) => {
    const change = `${route.request().method()} ${new URL(route.request().url()).pathname}`;
    if (change.startsWith('GET') || cut.has(change)) return route.fallback();
    cut.add(change);
    await route.fetch();
    await route.abort();
  });
  return cut;
}

/** These come in an alert too. News of the other party begins with their name. */
const GOOD_NEWS = /^(Thank you|Password changed|Camille|Marais)/;

async function expectNoError(page: Page) {
  await expect(page.getByRole('dialog')).toBeHidden();
  // Waiting would let an error's toast fade.
  const alerts = await page.getByRole('alert').allInnerTexts();
  expect(alerts.filter((text) => text && !GOOD_NEWS.test(text))).toEqual([]);
}

async function expectOne(page: Page, owner: Person, list: string) {
  await expectNoError(page);
  expect((await owner.get(list)).items, list).toHaveLength(1);
}

test('every form that creates something gets through a lost reply, with one row and no error', async ({
  server,
  openApp,
}) => {
  const [customer, plumber, mason] = await Promise.all([
    customerInParis(server),
    newTradesperson(server),
    newTradesperson(server),
  ]);
  const done = await newBooking(customer, plumber, { status: 'completed', slotStart: '2027-01-12T09:00Z' });
  const pages = await Promise.all([
    openApp(customer, `/book/${plumber.id}`),
    openApp(mason, '/pro/busy'),
    openApp(null, '/sign-up'),
  ]);
  const cuts = await Promise.all(pages.map(cutReplies));

  async function asCustomer(page: Page) {
    await pick(page, 'radio', '16:00');
    await field(page, 'Describe the job').fill('The pipe under the sink drips.');
    await addPhoto(page);
    await press(page, 'Request booking');
    await expectStatus(page, 'Requested');
    await expectOne(page, customer, '/bookings');
    const [{ id, jobId }] = (await customer.get('/bookings')).items;

    await press(page, 'Propose another time');
    await press(page, /Wednesday 13 January/);
    await pick(page, 'radio', '14:00');
    await press(page, 'Send proposal');
    await expectNoError(page);

    await press(page, 'More options');
    await press(page, 'Report this profile');
    await pick(page, 'radio', 'Spam');
    await press(page, 'Send report');
    await expectNoError(page);

    await press(page, 'More options');
    await press(page, 'Share a link');
    await press(page, 'Replace the link');
    await press(page, 'Replace it');
    await shown(page, 'The earlier link no longer works.').click();
    await expect(shown(page, (await customer.put(`/jobs/${jobId}/link`)).url)).toBeVisible();
    await press(page, 'Close');

    await press(page, 'Messages');
    await page.getByRole('textbox').fill('Third floor.');
    await press(page, 'Send');
    await expect(page.getByRole('textbox')).toHaveValue('');
    await expectOne(page, customer, `/bookings/${id}/messages`);

    await go(page, `/booking/${done.id}`);
    await press(page, 'Leave review');
    await pick(page, 'radio', '4 stars');
    await press(page, 'Submit review');
    await expect(button(page, 'Submit review')).toBeHidden();
    await expectOne(page, customer, `/tradespeople/${plumber.id}/reviews`);

    await press(page, 'More options');
    await press(page, 'Raise a problem');
    await field(page, 'What is wrong?').fill('The joint drips again.');
    await press(page, 'Send');
    await expectOne(page, customer, '/problems');

    const van = await openApp(plumber, `/booking/${id}`);
    cuts.push(await cutReplies(van));
    // The repeat is refused, and the app reads why.
    const foundOut = van.waitForResponse('**/status').then(() => van.waitForResponse(`**/bookings/${id}`));
    await press(van, 'Confirm');
    await foundOut;
    await expectStatus(van, 'Confirmed');
    await expectNoError(van);
    await askAndQuote(page, van);
  }

  async function askAndQuote(page: Page, van: Page) {
    await go(page, `/ask?to=${plumber.id}`);
    await field(page, 'Describe the job').fill('A whole new bathroom.');
    await press(page, 'Send enquiry');
    await expect(button(page, 'I no longer need this')).toBeVisible();
    await expectOne(page, customer, '/jobs');
    const [{ id }] = (await customer.get('/jobs')).items;

    await go(van, `/job/${id}`);
    await press(van, 'Offer to look');
    await press(van, 'Add a visit');
    await press(van, 'Use this time');
    await press(van, 'Send offer');
    await press(van, 'Send a quote');
    await field(van, 'Price in EUR').fill('4000');
    await press(van, /^Send quote/);
    await expect(button(van, 'Revise')).toHaveCount(2);
    await expectNoError(van);

    await go(page, `/job/${id}`);
    await press(page, 'Accept, €4,000');
    await press(page, 'Yes, accept');
    await expectNoError(page);
    expect((await customer.get(`/jobs/${id}`)).quotes).toMatchObject([
      { lookOnly: true },
      { status: 'accepted' },
    ]);
  }

  async function asTradesperson(page: Page) {
    await press(page, 'Add busy time');
    await press(page, /Monday,? 11 January/);
    await press(page, 'Block this time');
    await expectOne(page, mason, '/me/busy');
    await press(page, /^Remove Mon/);
    await press(page, 'Remove');
    await expect(button(page, /^Remove Mon/)).toBeHidden();
    await expectNoError(page);

    await go(page, '/pro/add-job');
    await field(page, 'Name or phone number').fill('Mrs Patel');
    await press(page, 'New client');
    await press(page, 'Add client');
    await press(page, /^Fix a leak/);
    await expectOne(page, mason, '/me/clients');
    await press(page, /^Add for/);
    await expectStatus(page, 'Confirmed');
    await expectOne(page, mason, '/bookings');
    await press(page, 'More options');
    await press(page, 'Add a visit');
    await press(page, 'Use this time');
    await expectNoError(page);
    await expect(shown(page, 'Visit 1 of 2')).toBeVisible();

    await press(page, 'More options');
    await press(page, 'Create invoice');
    await press(page, /^Issue invoice/);
    await press(page, /^Cash/);
    await expectStatus(page, 'Paid');
    await expectOne(page, mason, '/me/invoices');
    await press(page, 'More options');
    await press(page, 'Cancel with a credit note');
    await press(page, 'Issue credit note');
    await expectNoError(page);
    expect((await mason.get('/me/invoices')).items).toMatchObject([{ number: 'CN-1' }, { paid: 70 }]);

    await go(page, '/pro/import-clients');
    await chooseFile(page, 'clients.csv', 'Name\nAnn Cole');
    await press(page, 'Add 1 client');
    await expect(shown(page, '1 client added')).toBeVisible();
    await expectOne(page, mason, '/me/clients?q=ann');

    await go(page, '/pro/profile');
    await pick(page, 'tab', 'Services');
    await press(page, 'Add a service');
    await field(page, 'Service name').fill('Repoint a wall');
    await press(page, 'Save');
    await expectNoError(page);
    await pick(page, 'tab', 'Past work');
    await addPhoto(page);
    await expectNoError(page);

    await go(page, '/pro/qualifications');
    await press(page, 'Add a qualification');
    for (const name of ['Name', 'Issued by', 'Number']) await page.getByRole('textbox', { name }).fill('Gas');
    await press(page, /^Expiry date/);
    await press(page, /Sunday,? 31 January/);
    await addPhoto(page);
    await press(page, 'Save');
    await expectOne(page, mason, '/me/qualifications');

    await go(page, '/pro/calendars');
    await addCalendarFile(page, calendarOf());
    await expectOne(page, mason, '/me/calendars');

    await press(page, /^Calendar feed/);
    await press(page, 'Create my link');
    expect((await fetch(await shown(page, /bookings\.ics/).innerText())).status).toBe(200);
    await expectNoError(page);
  }

  async function asNewcomer(page: Page) {
    await field(page, 'E-mail').fill('newcomer@example.com');
    await field(page, 'Password').fill(PASSWORD);
    await press(page, 'Sign up');
    await pick(page, 'tab', 'Account');
    await press(page, 'Change password');
    await field(page, 'Current password').fill(PASSWORD);
    await field(page, 'New password').fill('a slate roof in the rain');
    await press(page, 'Save');
    await press(page, /^Saved addresses/);
    await press(page, 'Add an address');
    await press(page, /^Address/);
    await chooseRueExemple(page);
    await press(page, 'Save');
    await expect(button(page, 'Add an address')).toBeVisible();
    await expectNoError(page);
  }

  await Promise.all([asCustomer(pages[0]), asTradesperson(pages[1]), asNewcomer(pages[2])]);

  // The scene began with one address and two services. Three photos were added.
  const expected = { users: 4, savedAddresses: 2, services: 3, photos: 3, proposals: 1, reports: 1 };
  for (const [table, count] of Object.entries(expected))
    expect(
      await server.db
        .selectFrom(table as keyof typeof expected)
        .select('id')
        .execute(),
      table,
    ).toHaveLength(count);
  const cut = cuts.flatMap((changes) => [...changes].map((change) => change.replace(ANY_ID, ':id')));
  // The app sends messages through the job.
  const sentByForms = creatingEndpoints.map(nameOf).filter((name) => name !== 'POST /bookings/:id/messages');
  expect(sentByForms.filter((name) => !cut.includes(name))).toEqual([]);
});

test('a signal that stays away doubles neither a booking nor a message', async ({ server, openApp }) => {
  const [customer, plumber] = await Promise.all([customerInParis(server), newTradesperson(server)]);
  const page = await openApp(customer, `/book/${plumber.id}`);

  /** One last request gets out. The phone still believes that it is online. */
  async function loseSignalAfter(path: string) {
    let isLost = false;
    await page.route(/^(?!.*\/app\/)/, async (route) => {
      const isLast = !isLost && route.request().method() === 'POST' && route.request().url().endsWith(path);
      isLost ||= isLast;
      if (isLast) await route.fetch();
      await (isLost ? route.abort() : route.fallback());
    });
  }
  async function requestMonday(time: string) {
    await press(page, /Monday 11 January/);
    await pick(page, 'radio', time);
    await field(page, 'Describe the job').fill('The pipe under the sink drips.');
    await press(page, 'Request booking');
  }

  await loseSignalAfter('/bookings');
  await requestMonday('10:00');
  await expect(shown(page, 'No answer yet.')).toBeVisible();
  await expect(shown(page, 'Mon 11 Jan, 10:00–11:00')).toBeVisible();

  // The app is closed, and later its user tries another time.
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(`${server.url}/app/book/${plumber.id}`);
  await requestMonday('14:00');
  await expect(shown(page, 'Your earlier request had arrived')).toBeVisible();
  await expectStatus(page, 'Requested');
  const { items } = await customer.get('/bookings');
  expect(items).toMatchObject([{ slotStart: MONDAY_TEN }]);

  const box = page.getByRole('textbox');
  await press(page, 'Messages');
  await box.fill('Third floor.');
  await loseSignalAfter('/messages');
  await press(page, 'Send');
  await expect(shown(page, 'No answer yet.')).toBeVisible();
  await press(page, 'Back');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await press(page, 'Messages');
  await expect(shown(page, 'Third floor.')).toBeVisible();
  await expect(box).toHaveValue('');

  // A screen that stays open finds out with no help.
  await box.fill('On the left.');
  await loseSignalAfter('/messages');
  await press(page, 'Send');
  for (let tries = 0; tries < 3; tries++)
    await page.waitForEvent(
      'requestfailed',
      (request) => request.postData()?.includes('On the left.') ?? false,
    );
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(box).toHaveValue('');
  expect((await customer.get(`/bookings/${items[0].id}/messages`)).items).toHaveLength(2);
});
