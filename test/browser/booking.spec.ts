import type { Locator, Page } from '@playwright/test';
import {
  DESCRIPTION,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newParties,
  newTradesperson,
} from '../support/people';
import { button, countTaps, expectStatus, pick, press, timesOffered } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis } from './search-scene';

const MONDAY_MORNINGS = { availability: { rules: [{ weekday: 1, startTime: '09:00', endTime: '12:00' }] } };

async function fillInTenOClock(page: Page) {
  await page.getByRole('radio', { name: '10:00' }).click();
  await page.getByRole('textbox', { name: 'Describe the job' }).fill(DESCRIPTION);
}

test('acceptance check 3: Monday’s hours of 09:00 to 12:00 offer exactly 09:00, 10:00 and 11:00', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, MONDAY_MORNINGS);
  const page = await openApp(await newCustomer(server), `/book/${plumber.id}`);
  await expect(button(page, /Tuesday 12 January/)).toBeDisabled();
  await press(page, /Monday 11 January/);
  await expect(timesOffered(page)).toHaveText(['09:00', '10:00', '11:00']);
});

test('acceptance check 4: 10:00 is requested from Home within 6 taps, and no longer offered to a second customer', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, MONDAY_MORNINGS);
  const page = await openApp(await customerInParis(server));
  const taps = await countTaps(page);
  await pick(page, 'checkbox', 'Plumber');
  await press(page, /^Marais Plumbing/);
  await press(page, 'Book');
  await press(page, /Monday 11 January/);
  await fillInTenOClock(page);
  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');
  await expect(shown(page, '12 Rue Exemple, 75004 Paris')).toBeVisible();
  expect(await taps()).toBe(6);

  const second = await openApp(await newCustomer(server), `/book/${plumber.id}`);
  await expect(timesOffered(second)).toHaveText(['09:00', '11:00']);
});

test('acceptance check 5: of two customers on one slot, one is told that it was just taken and loses nothing', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, MONDAY_MORNINGS);
  const customers = await Promise.all([customerInParis(server), customerInParis(server)]);
  const pages = await Promise.all(customers.map((customer) => openApp(customer, `/book/${plumber.id}`)));
  await Promise.all(pages.map(fillInTenOClock));
  await Promise.all(pages.map((page) => press(page, 'Request booking')));

  const requests = async () => (await plumber.get('/bookings?tab=upcoming')).items;
  await expect.poll(requests).toHaveLength(1);
  const [winner, loser] = (await requests())[0].customerId === customers[0].id ? pages : pages.toReversed();
  await expectStatus(winner, 'Requested');
  await expect(shown(loser, 'This slot was just taken')).toBeVisible();
  await expect(timesOffered(loser)).toHaveText(['09:00', '11:00']);

  await loser.getByRole('radio', { name: '11:00' }).click();
  await press(loser, 'Request booking');
  await expectStatus(loser, 'Requested');
  expect(await requests()).toMatchObject([{ slotStart: MONDAY_TEN }, { description: DESCRIPTION }]);
});

test('the calendar offers only the times that can be reached at the job’s address', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, {
    availability: { ...MONDAY_MORNINGS.availability, travelKmh: 20 },
  });
  await newBooking(await newCustomer(server), plumber, { slotStart: '2027-01-11T08:00Z' });
  const customer = await customerInParis(server);
  await customer.post('/me/addresses', {
    line: '3 Allée Lointaine',
    city: 'Sarcelles',
    lat: 48.99,
    lon: 2.38,
  });

  const page = await openApp(customer, `/book/${plumber.id}`);
  await expect(timesOffered(page)).toHaveText(['10:00', '11:00']);
  await page.getByRole('radio', { name: '10:00' }).click();
  await press(page, /Job address/);
  await press(page, /3 Allée Lointaine/);
  await expect(timesOffered(page)).toHaveText(['11:00']);
  await expect(shown(page, /That time is no longer free/)).toBeVisible();
});

test('a first booking is made with the keyboard alone, and each thing missing is named', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await Promise.all([
    newCustomer(server),
    newTradesperson(server, MONDAY_MORNINGS),
  ]);
  const page = await openApp(customer, `/book/${plumber.id}`);
  async function tabTo(control: Locator, ...keys: string[]) {
    const isFocused = () => control.evaluate((element) => element === element.ownerDocument.activeElement);
    for (let tabs = 0; tabs < 40 && !(await isFocused()); tabs++) await page.keyboard.press('Tab');
    await expect(control).toBeFocused();
    for (const key of keys) await page.keyboard.press(key);
  }

  await tabTo(button(page, /Monday 11 January/), 'ArrowDown', 'Enter');
  await tabTo(button(page, 'Request booking'), 'Enter');
  for (const fault of ['Choose a time.', 'Add the job’s address.', 'Use at least 10 characters.']) {
    await expect(shown(page, fault)).toBeVisible();
  }
  await expectAccessible(page);

  await tabTo(page.getByRole('textbox', { name: 'Describe the job' }));
  await page.keyboard.insertText(DESCRIPTION);
  await tabTo(page.getByRole('radio', { name: '09:00' }), 'Space');
  await tabTo(button(page, /Job address/), 'Enter');
  await tabTo(page.getByRole('textbox', { name: 'Search for an address' }));
  await page.keyboard.insertText('12 rue exemple');
  await tabTo(button(page, /^12 Rue Exemple/).first(), 'Enter');
  await tabTo(button(page, 'Request booking'), 'Enter');
  await expect(page.getByRole('heading', { name: 'Mon 18 Jan, 09:00' })).toBeVisible();
});

test('acceptance check 9: a request whose start passes unconfirmed shows Expired in History', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server);
  await newBooking(customer, await newTradesperson(server));
  await server.travelTo(MONDAY_TEN);

  const page = await openApp(customer, '/bookings');
  await expect(shown(page, 'No bookings yet — find a tradesperson.')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(button(page, /Fix a leak Expired/)).toBeVisible();
  await press(page, 'Trade, All trades');
  await page.getByRole('radio', { name: 'Mason' }).click();
  await expect(shown(page, 'No bookings for this trade.')).toBeVisible();
});

test('acceptance check 10: Book again opens the calendar on the same tradesperson and service, and rebooks in 5 taps', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const boiler = await plumber.post('/me/services', {
    name: 'Boiler service',
    currency: 'EUR',
    durationMinutes: 90,
  });
  await newBooking(customer, plumber, { status: 'completed', serviceId: boiler.id });
  const page = await openApp(customer, '/bookings');
  await page.getByRole('tab', { name: 'History' }).click();
  await press(page, 'Used before');
  await expect(button(page, /Marais Plumbing Plumber · 1 job/)).toBeVisible();
  await press(page, 'Close');

  const taps = await countTaps(page);
  await press(page, /Boiler service Completed/);
  await press(page, 'Book again');
  await expect(page.getByRole('heading', { name: 'Marais Plumbing' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Boiler service · 1 h 30' })).toBeChecked();
  await press(page, /Tuesday 12 January/);
  await fillInTenOClock(page);
  await press(page, 'Request booking');
  await expect(page.getByRole('heading', { name: 'Tue 12 Jan, 10:00' })).toBeVisible();
  expect(await taps()).toBe(5);
});

test('acceptance check 11: offline, cached bookings show under the banner and Cancel is disabled', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server);
  await newBooking(customer, await newTradesperson(server), {
    status: 'confirmed',
    slotStart: '2027-01-08T09:00Z',
  });
  const page = await openApp(customer, '/bookings');
  const card = button(page, /Fix a leak Confirmed/);
  await expect(card).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await card.click();
  await expect(shown(page, DESCRIPTION)).toBeVisible();
  await expect(button(page, 'Cancel booking')).toBeDisabled();

  await page.context().setOffline(false);
  await press(page, 'Cancel booking');
  await press(page, 'Yes, cancel it');
  await expect(shown(page, /Give a reason/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('It stopped by itself');
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Yes, cancel it');
  await expectStatus(page, 'Cancelled');
});
