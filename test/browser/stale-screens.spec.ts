import type { Page } from '@playwright/test';
import {
  DESCRIPTION,
  markSuspended,
  MONDAY_TEN,
  newBooking,
  newCustomer,
  newParties,
  newTradesperson,
  PARIS,
} from '../support/people';
import { uploadPhoto } from '../support/photos';
import { button, expectStatus, field, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

const REFIT = { name: 'Bathroom refit', priceFrom: 900, currency: 'EUR', durationMinutes: 30 };

/** Ready to request Monday at 10:00. */
async function filledForm(openApp, customer, tradesperson): Promise<Page> {
  const home = { label: 'Home', line: '12 Rue Exemple', postcode: '75004', city: 'Paris', ...PARIS };
  await customer.post('/me/addresses', home);
  const page = await openApp(
    customer,
    `/book/${tradesperson.id}?serviceId=${tradesperson.serviceId}&start=${MONDAY_TEN}`,
  );
  await field(page, 'Describe the job').fill(DESCRIPTION);
  await expect(button(page, /^Time, Mon 11 Jan, 10:00/)).toBeVisible();
  return page;
}

test('new terms are asked about, whether the request or a refetch finds them', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server, { service: { priceFrom: 60.5 } });
  const page = await filledForm(openApp, customer, plumber);

  await plumber.patch(`/me/services/${plumber.serviceId}`, { priceFrom: 95 });
  await press(page, 'Request booking');
  await expect(page.getByRole('dialog')).toContainText(/The price has changed.*€95.*€60\.50/s);
  await expectAccessible(page);
  await press(page, 'Not now');

  await plumber.patch(`/me/services/${plumber.serviceId}`, { durationMinutes: 120 });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(shown(page, 'The price and duration have changed')).toBeInViewport();
  await expect(button(page, /^Time, Mon 11 Jan, 10:00–12:00/)).toBeVisible();
  await press(page, 'Request booking');
  await expect(button(page, 'Send request')).toBeVisible();
  expect((await customer.get('/bookings')).items).toEqual([]);

  await press(page, 'Send request');
  await expectStatus(page, 'Requested');
  expect((await customer.get('/bookings')).items).toMatchObject([{ priceFrom: 95, durationMinutes: 120 }]);
});

test('a removed service and a suspension are each named, with a way on', async ({ server, openApp }) => {
  const [customer, plumber] = await newParties(server);
  await plumber.post('/me/services', { ...REFIT, name: 'Leak repair', priceFrom: 80 });
  await newTradesperson(server, { displayName: 'Canal Repairs' });
  const page = await filledForm(openApp, customer, plumber);

  await plumber.delete(`/me/services/${plumber.serviceId}`);
  await press(page, 'Request booking');
  await expect(shown(page, 'The service that you chose is no longer offered.')).toBeInViewport();
  await press(page, /^Leak repair/);
  await expect(shown(page, 'no longer offered')).toBeHidden();
  await expect(button(page, /^Time, Mon 11 Jan, 10:00–10:30/)).toBeVisible();

  await markSuspended(server, plumber);
  await press(page, 'Request booking');
  await expect(button(page, 'Find someone else')).toBeVisible();
  await expect(shown(page, 'This tradesperson is not taking bookings.')).toBeInViewport();
  await expect(shown(page, /No free slots|could not find/)).toBeHidden();
  await press(page, 'Find someone else');
  await press(page, /^Canal Repairs/);
  await expect(page.getByRole('radio', { name: /^Fix a leak/ })).toBeChecked();
  await expect(field(page, 'Describe the job')).toHaveValue(DESCRIPTION);
});

test('a second person for the same hour is pointed out once, and a lost slot’s message goes', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const first = await newTradesperson(server, {
    displayName: 'Canal Repairs',
    service: { durationMinutes: 120 },
  });
  await newBooking(customer, first);
  const page = await filledForm(openApp, customer, plumber);
  await newBooking(await newCustomer(server), plumber);

  await press(page, 'Request booking');
  await expect(page.getByRole('dialog')).toContainText(
    'Canal Repairs, for “Fix a leak”, on Mon 11 Jan, 10:00',
  );
  await press(page, 'Send request');
  await expect(shown(page, 'This slot was just taken')).toBeVisible();
  await pick(page, 'radio', '11:00');
  await expect(shown(page, 'This slot was just taken')).toBeHidden();

  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');
  expect((await customer.get('/bookings')).items).toHaveLength(2);
});

test('a declined job goes to its own trade without retyping, and opens the service that fits or asks', async ({
  server,
  openApp,
}) => {
  const [customer, handyman] = await newParties(server, { profile: { trades: ['electrician', 'plumber'] } });
  const [fitting] = await Promise.all([
    newTradesperson(server, { displayName: 'Canal Repairs', service: REFIT }),
    newTradesperson(server, { displayName: 'Bastille Bathrooms', service: REFIT }),
    newTradesperson(server, { displayName: 'Volta', profile: { trades: ['electrician'] } }),
  ]);
  await fitting.post('/me/services', {
    ...REFIT,
    name: 'Réparation de fuite',
    priceFrom: 80,
    durationMinutes: 60,
  });
  const { id, addressLine, flat, lat, lon, description, photoUrls } = await newBooking(customer, handyman, {
    description: 'There is water on the bathroom floor.',
    photoUrls: [await uploadPhoto(customer)],
    flat: '2B',
  });
  const page = await openApp(customer, `/booking/${id}`);
  await press(page, 'Cancel booking');
  await expect(button(page, 'Yes, cancel it')).toBeVisible();
  await handyman.patch(`/bookings/${id}/status`, { status: 'declined' });
  await expect(button(page, 'Yes, cancel it')).toBeHidden();

  await press(page, 'Send to someone else');
  await expect(button(page, /^Canal Repairs.*Réparation de fuite/)).toBeVisible();
  await expect(button(page.getByRole('main'), /^(Volta|Marais Plumbing)/)).toHaveCount(0);
  await press(page, /^Bastille Bathrooms/);
  await expect(shown(page, 'Which service do you need?')).toBeVisible();
  await expect(button(page, 'Request booking')).toHaveCount(0);
  await expect(shown(page, 'no longer offered')).toBeHidden();

  await press(page, 'Find someone else');
  await press(page, /^Canal Repairs/);
  await expect(page.getByRole('radio', { name: /^Réparation de fuite/ })).toBeChecked();
  await pick(page, 'radio', '15:00');
  await press(page, 'Request booking');
  await expectStatus(page, 'Requested');
  expect((await customer.get('/bookings?tab=upcoming')).items).toMatchObject([
    { tradespersonId: fitting.id, addressLine, flat, lat, lon, description, photoUrls },
  ]);
  expect((await fitting.send('GET', photoUrls[0])).status).toBe(200);
});

test('a request that clashes is marked wherever it is answered, and only it asks first', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber);
  const clear = await newBooking(customer, plumber, { slotStart: '2027-01-12T09:00Z' });
  await plumber.post('/me/busy', { start: '2027-01-11T00:00Z', end: '2027-01-12T00:00Z' });
  const page = await openApp(plumber);
  const markedCard = button(page, /Mon 11 Jan.*During busy time/);

  await expect(markedCard).toBeVisible();
  await press(page, /^Confirm.*Tue 12 Jan/);
  await expect.poll(async () => (await customer.get(`/bookings/${clear.id}`)).status).toBe('confirmed');

  await pick(page, 'tab', 'Bookings');
  await pick(page, 'tab', 'Upcoming');
  await markedCard.click();
  await expect(shown(page, 'That time is marked as busy, here or in an outside calendar.')).toBeInViewport();
  await press(page, 'Confirm');
  await press(page, 'Confirm anyway');
  await expectStatus(page, 'Confirmed');
});

test('a week with every day off reopens so, and leads to busy time', async ({ server, openApp }) => {
  const plumber = await newTradesperson(server, { availability: { rules: [] } });
  const page = await openApp(plumber, '/pro/availability');
  await expect(page.getByText('Day off')).toHaveCount(7);
  await press(page, 'Save');
  await shown(page, 'Availability saved').click();
  expect((await plumber.get('/me/availability')).rules).toEqual([]);

  await press(page, /^Busy time/);
  await expect(button(page, 'Add busy time')).toBeVisible();
});
