import type { Page } from '@playwright/test';
import { newCustomer, newTradesperson } from '../support/people';
import { expectStatus, field, handedOver, pick, press } from './controls';
import { expect, shown, test } from './fixtures';
import { resultsOn } from './search-scene';

// The made-up places hold this town's centre, and none of its streets.
const BATH = { baseLat: 51.38, baseLon: -2.36, timezone: 'Europe/London' };
const IN_ENGLAND = { timezoneId: 'Europe/London' };
const SENTENCE = 'My kitchen tap won’t stop dripping';
const ADDRESS = '5 Mill Street, Bath BA1 1AA';

async function destinationOfDirections(page: Page) {
  return new URL(await handedOver(page, 'Directions')).searchParams.get('destination')!;
}

test('in a town with no street data, a sentence finds a person, a slot is booked, and Directions lead to the door', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await Promise.all([
    newCustomer(server),
    newTradesperson(server, { displayName: 'Avon & Sons', profile: BATH }),
    newTradesperson(server, {
      displayName: 'Ella Brown',
      profile: { ...BATH, trades: ['electrician'] },
      service: { name: 'Fit a socket' },
    }),
  ]);
  const [home, van] = await Promise.all([openApp(customer, '/', IN_ENGLAND), openApp(plumber)]);
  await press(home, 'Choose a location');
  await field(home, 'Search for an address').fill(ADDRESS);
  await press(home, /^Bath/);
  await expect(resultsOn(home)).toHaveCount(2);
  await home.getByRole('textbox').fill(SENTENCE);
  await expect(resultsOn(home)).toHaveText([/Avon & Sons/]);

  await press(home, /^Next free/);
  await expect(shown(home, 'Today, 13:00–14:00')).toBeVisible();
  await expect(field(home, 'Describe the job')).toHaveValue(SENTENCE);
  await expect(shown(home, 'Place the pin')).toBeInViewport();
  await press(home, 'Request booking');
  await expectStatus(home, 'Requested');

  await press(van, /^Fix a leak.*13:00/);
  await press(van, 'Confirm');
  expect(await destinationOfDirections(van)).toBe(ADDRESS);
  await expectStatus(home, 'Confirmed');

  // For a second visit the customer does place the pin, north-west of the centre.
  await press(home, /^Avon & Sons.*Plumber/);
  await press(home, 'Book');
  await pick(home, 'radio', '16:00');
  await press(home, 'Place the pin');
  await home
    .getByRole('dialog')
    .locator('canvas')
    .click({ position: { x: 40, y: 40 } });
  await expect(shown(home, 'Directions will lead to this pin.')).toBeVisible();
  await press(home, 'Use this address');
  await field(home, 'Describe the job').fill('The bathroom tap drips too.');
  await press(home, 'Request booking');

  await press(van, 'Back');
  await press(van, /^Fix a leak.*16:00/);
  await press(van, 'Confirm');
  const [lat, lon] = (await destinationOfDirections(van)).split(',').map(Number);
  expect(lat).toBeGreaterThan(BATH.baseLat);
  expect(lon).toBeLessThan(BATH.baseLon);
  expect([lat, lon]).toEqual([expect.closeTo(BATH.baseLat, 1), expect.closeTo(BATH.baseLon, 1)]);
});
