import type { Page } from '@playwright/test';
import { newCustomer, newParties, PARIS } from '../support/people';
import { button, field, go, pick, press, takeOverClock } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

const searchBox = (page: Page) => field(page, 'Search for an address');

test('a street that we do not hold is kept as typed, in a town that is found or chosen', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server);
  const page = await openApp(customer, '/account/address', { permissions: [] });
  await press(page, /^Address/);

  await test.step('a refused location and an unknown address', async () => {
    await press(page, 'Use my location');
    await expect(shown(page, 'Type an address instead.')).toBeVisible();
    await searchBox(page).fill('Rose Cottage, Church Lane, Bibury');
    await press(page, 'Use the address as I typed it');
    await expect(shown(page, 'Address not found')).toBeVisible();
    await expect(searchBox(page)).toHaveValue('Rose Cottage, Church Lane, Bibury');
  });

  await test.step('the nearest town', async () => {
    await press(page, 'Choose the nearest town');
    await field(page, 'Town or village').fill('oxf');
    await press(page, /^Oxford/);
    await expect(shown(page, 'Oxford, England, United Kingdom')).toBeVisible();
  });

  await test.step('a town among the suggestions', async () => {
    await press(page, 'Search again');
    await searchBox(page).fill('3 Mill Lane, Oxf');
    await press(page, /^Oxford/);
    await expect(field(page, 'Number and street')).toHaveValue('3 Mill Lane, Oxford');
  });

  await test.step('namesakes, and a pin that is moved back', async () => {
    await press(page, 'Search again');
    await searchBox(page).fill('5 Mill Street, Springfield');
    await press(page, 'Use the address as I typed it');
    await expect(button(page, /^Town, Springfield, Massachusetts, United States/)).toBeVisible();
    await press(page, 'Springfield, Illinois, United States');
    await expect(button(page, /^Town, Springfield, Illinois/)).toBeVisible();
    await page.locator('canvas').click({ position: { x: 40, y: 100 } });
    await expect(button(page, 'Undo the move')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Undo the move');
  });

  await press(page, 'Use this address');
  await press(page, /^Save/);
  await expect
    .poll(async () => (await customer.get('/me/addresses')).items)
    .toMatchObject([
      { line: '5 Mill Street, Springfield', city: 'Springfield', lat: 39.8, exactPosition: false },
    ]);
});

test('Home searches near the device, a saved address as it is edited, or a town, asking once typing pauses', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server);
  for (const label of ['Home', 'Office'])
    await customer.post('/me/addresses', { label, line: `3 Quai ${label}`, city: 'Paris', ...PARIS });
  const page = await openApp(customer, '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 51.5074, longitude: -0.1278 },
  });
  const near = page.getByRole('button', { name: /^Near:/ });

  await near.click();
  await press(page, 'Use my location');
  await expect(near).toContainText('8 Example Road');

  await near.click();
  await press(page, /^Office/);
  await expect(near).toContainText('3 Quai Office');

  await test.step('an edit keeps the flat typed with the address, and Home follows it', async () => {
    await go(page, '/account/addresses');
    await press(page, /^Office/);
    await press(page, /^Address/);
    await searchBox(page).fill('Flat 12, 14 rue exemple');
    await press(page, /^14 Rue Exemple/);
    await press(page, /^Save/);
    await expect(button(page, /^Office/)).toContainText('14 Rue Exemple');
    const [, office] = (await customer.get('/me/addresses')).items;
    expect(office).toMatchObject({ line: '14 Rue Exemple', flat: 'Flat 12', exactPosition: true });
    await press(page, 'Back');
    await expect(near).toContainText('14 Rue Exemple');
  });

  await near.click();
  await page.clock.pauseAt((await takeOverClock(page)) + 60_000);
  const asked = page.waitForRequest(/geocode\?/);
  await searchBox(page).pressSequentially('springf');
  await page.clock.resume();
  expect((await asked).url()).toContain('q=springf&');
  await expect(page.getByRole('link', { name: 'GeoNames (CC BY 4.0)' })).toBeVisible();
  await expect(shown(page, 'Massachusetts, United States')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Springfield.*Illinois/);
  await expect(near).toContainText('Springfield');
});

test('a pin placed while booking is saved with the address', async ({ server, openApp }) => {
  const [customer, plumber] = await newParties(server);
  await customer.post('/me/addresses', { line: '3 Quai Exemple', city: 'Paris', flat: 'Flat 2', ...PARIS });
  const page = await openApp(customer, `/book/${plumber.id}`);
  await pick(page, 'radio', '16:00');
  await press(page, 'Place the pin');
  await page.locator('canvas').click({ position: { x: 40, y: 100 } });
  await expect(shown(page, /^Directions will lead to this pin/)).toBeVisible();
  await press(page, 'Use this address');
  await expect(button(page, 'Place the pin')).toBeHidden();
  await expect
    .poll(async () => (await customer.get('/me/addresses')).items)
    .toMatchObject([{ line: '3 Quai Exemple', flat: 'Flat 2', exactPosition: true }]);
});
