import type { Page } from '@playwright/test';
import { haversineKm } from '@tradesman/contract/rules/distance';
import { newBooking, newCustomer, newTradesperson, signUp } from '../support/people';
import { loadTestPlaces } from '../support/places';
import { expect, expectAccessible, shown, test } from './fixtures';

const tap = (page: Page, name: string | RegExp, role: 'button' | 'radio' | 'checkbox' | 'tab' = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

async function freeTimes(tradesperson, date: string) {
  const { slots } = await tradesperson.get(`/tradespeople/${tradesperson.id}/slots?from=${date}&to=${date}`);
  return slots.map((slot) => slot.localStart.slice(11, 16)).join(' ');
}

test('the checklist leads from an empty account to being bookable', async ({ server, openApp }) => {
  await loadTestPlaces(server.databaseUrl);
  const mason = await signUp(server, 'tradesperson', '');
  const page = await openApp(mason);
  await expect(shown(page, '0 of 3 steps done')).toBeVisible();

  await tap(page, /^Create your profile/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Pierre Masonry');
  await page.getByRole('textbox', { name: 'Phone' }).fill('020 7946 0123');
  await tap(page, 'Mason', 'checkbox');
  await page.getByRole('textbox', { name: 'Skills' }).fill('Lime mortar,  dry stone;');
  await tap(page, /^Base address/);
  await page.getByRole('textbox', { name: 'Search for an address' }).fill('12 rue exemple');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /12 Rue Exemple/ })
    .first()
    .click();
  await tap(page, 'Save');
  await expect(shown(page, 'This is required.')).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expectAccessible(page);
  await tap(page, /^A home/, 'radio');
  await tap(page, 'Save');

  await tap(page, 'Add a service');
  await page.getByRole('textbox', { name: 'Service name' }).fill('Repoint a wall');
  await page.getByRole('textbox', { name: 'Price from' }).fill('70,50');
  await tap(page, 'Save');
  await expect(shown(page, '£70.50')).toBeVisible();

  await tap(page, 'Set your hours');
  await tap(page, /^Monday/);
  await tap(page, 'Add a break');
  await tap(page, 'Tue', 'checkbox');
  await expectAccessible(page);
  await tap(page, 'Done');
  await tap(page, 'Block dates');
  await tap(page, /Wednesday,? 13 January/);
  await tap(page, 'Done');
  await tap(page, 'Save');
  await expect(shown(page, 'This is required.')).toBeInViewport();
  await tap(page, /^By bike/, 'radio');
  await tap(page, 'Save');
  await expect(shown(page, 'Availability saved')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await expect(shown(page, 'steps done')).toBeHidden();

  expect(await freeTimes(mason, '2027-01-12')).toBe('09:00 10:00 11:00 13:00 14:00 15:00 16:00');
  expect(await freeTimes(mason, '2027-01-13')).toBe('');
  expect(await mason.get('/me')).toMatchObject({ displayName: 'Pierre Masonry', phone: '+442079460123' });
  expect(await mason.get('/me/availability')).toMatchObject({ travelKmh: 12 });
  const profile = await mason.get('/me/profile');
  expect(profile).toMatchObject({
    skills: ['Lime mortar', 'dry stone'],
    baseLabel: 'Paris',
    timezone: 'Europe/Paris',
  });

  const [lon, lat] = (await mason.get('/geocode?q=12+rue+exemple')).features[0].geometry.coordinates;
  const movedKm = haversineKm({ lat, lon }, { lat: profile.baseLat, lon: profile.baseLon });
  expect(movedKm).toBeGreaterThan(0.01);
  expect(movedKm).toBeLessThan(0.36);
  const found = await (
    await newCustomer(server)
  ).get(`/tradespeople?lat=${lat}&lon=${lon}&radiusKm=5&q=lime`);
  expect(found.items).toMatchObject([{ id: mason.id }]);
});

test('new hours warn of a service that no longer fits, and list the bookings that clash', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, { service: { name: 'Fit a boiler', durationMinutes: 300 } });
  await newBooking(await newCustomer(server), plumber, { status: 'confirmed' });
  const page = await openApp(plumber, '/pro/availability');

  await tap(page, /^Monday/);
  await tap(page, 'Add a break');
  for (const day of ['Tue', 'Wed', 'Thu', 'Fri']) await tap(page, day, 'checkbox');
  await tap(page, 'Done');
  await expect(shown(page, 'Fit a boiler is longer than any stretch of your hours')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await expect(shown(page, 'Outside your hours · Fit a boiler · Camille Durand')).toBeInViewport();
});

test('busy time blocks part of a day or a run of days, until it is removed', async ({ server, openApp }) => {
  const plumber = await newTradesperson(server);
  const page = await openApp(plumber, '/pro/busy', { timezoneId: 'America/New_York' });
  await expect(shown(page, 'Paris time')).toBeVisible();

  await tap(page, 'Add busy time');
  await tap(page, /Monday,? 11 January/);
  await tap(page, /^To,/);
  await tap(page, '12:00', 'radio');
  await page.getByRole('textbox', { name: 'Note' }).fill('Boiler for Mrs Petit');
  await tap(page, 'Block this time');
  await expect(shown(page, 'The end must come after the start.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^From,/);
  await tap(page, '10:00', 'radio');
  await tap(page, 'Block this time');
  await expect(shown(page, /Mon,? 11 Jan, 10:00–12:00/)).toBeVisible();
  expect(await freeTimes(plumber, '2027-01-11')).toBe('09:00 12:00 13:00 14:00 15:00 16:00');

  await tap(page, 'Add busy time');
  await tap(page, 'Whole days', 'tab');
  await tap(page, /Tuesday,? 12 January/);
  await tap(page, /Thursday,? 14 January/);
  await tap(page, 'Block this time');
  await expect(shown(page, /Tue,? 12 Jan – Thu,? 14 Jan/)).toBeVisible();
  expect(await freeTimes(plumber, '2027-01-14')).toBe('');

  await tap(page, /^Remove Tue/);
  await tap(page, 'Remove');
  await expect(shown(page, /12 Jan –/)).toBeHidden();
  expect(await freeTimes(plumber, '2027-01-14')).toContain('09:00');
});

test('pausing a profile leaves its base where it was, and a service can be repriced and removed', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, { profile: { serviceRadiusKm: 17 } });
  const before = await plumber.get('/me/profile');
  const page = await openApp(plumber, '/pro/profile');

  await page.getByRole('switch', { name: 'Taking bookings' }).click();
  await tap(page, /^Time zone/);
  await page.getByRole('textbox', { name: 'Search' }).fill('new york');
  await tap(page, /^New York/, 'radio');
  await tap(page, 'Save');
  await shown(page, 'Profile saved').click();
  expect(await plumber.get('/me/profile')).toEqual({
    ...before,
    active: false,
    timezone: 'America/New_York',
  });

  await tap(page, 'Services', 'tab');
  await tap(page, /^Fix a leak/);
  await page.getByRole('textbox', { name: 'Price from' }).fill('');
  await tap(page, 'Save');
  await tap(page, /On quote/);
  await tap(page, 'Remove');
  await page
    .getByRole('dialog', { name: 'Remove Fix a leak?' })
    .getByRole('button', { name: 'Remove' })
    .click();
  await expect(shown(page, 'No services yet')).toBeVisible();
});
