import type { Page } from '@playwright/test';
import { newBooking, newCustomer, PARIS } from '../support/people';
import { chooseRueExemple, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis, resultsOn, tradespersonNorthOfParis } from './search-scene';

const EMPTY = 'No tradespeople found. Widen the radius or change trade.';

async function filter(page: Page, role: 'radio' | 'switch' | 'button', name: string | RegExp) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('dialog').getByRole(role, { name, exact: true }).click();
  await page.getByRole('button', { name: 'Show results' }).click();
}

async function sortBy(page: Page, name: string) {
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name }).click();
}

test('acceptance check 2: a plumber 8 km away shows within 10 km and not within 5', async ({
  server,
  openApp,
}) => {
  await tradespersonNorthOfParis(server, 8);
  const page = await openApp(await customerInParis(server));

  await page.getByRole('checkbox', { name: 'Plumber' }).click();
  await filter(page, 'radio', '5 km');
  await expect(shown(page, EMPTY)).toBeVisible();

  await filter(page, 'radio', '10 km');
  await expect(resultsOn(page)).toHaveText([/Marais Plumbing.*8\.0 km/]);
  await expect(page.getByText(EMPTY)).toBeHidden();
});

test('a new customer is asked for a location, which outlives a restart', async ({ server, openApp }) => {
  await tradespersonNorthOfParis(server, 1);
  const page = await openApp(await newCustomer(server));
  await expect(page.getByRole('button', { name: 'Set up your profile' })).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();
  const lastTrade = page.getByRole('checkbox', { name: 'Other' });
  await expect(lastTrade).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'Choose a location' }).click();
  await chooseRueExemple(page);
  await expect(resultsOn(page)).toHaveCount(1);
  await page.getByRole('button', { name: 'Scroll to see more' }).click();
  await expect(page.getByRole('checkbox', { name: 'Carpenter' })).toBeInViewport({ ratio: 0.9 });

  await page.reload();
  await expect(page.getByRole('button', { name: 'Near: 12 Rue Exemple, Paris' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set up your profile' })).toBeHidden();
});

test('trades, words, filters and sorts narrow and order the results', async ({ server, openApp }) => {
  const [customer, away, rated] = await Promise.all([
    customerInParis(server),
    tradespersonNorthOfParis(server, 1, { displayName: 'Away' }),
    tradespersonNorthOfParis(server, 2, {
      displayName: 'Praised',
      availability: { blockedDates: ['2027-01-07'] },
    }),
    tradespersonNorthOfParis(server, 3, { displayName: 'Sparks', profile: { trades: ['electrician'] } }),
  ]);
  await server.db
    .updateTable('profiles')
    .set({ checkedUntil: new Date('2030-01-01') })
    .where('userId', '=', away.id)
    .execute();
  await away.post('/me/busy', { start: '2027-01-07T11:00Z', end: '2027-01-18T00:00Z' });
  const { id: bookingId } = await newBooking(customer, rated, { status: 'completed' });
  await customer.post('/reviews', { bookingId, stars: 4 });

  const page = await openApp(customer);
  await expect(resultsOn(page)).toHaveText([
    /Away.*Plumber.*New · 1\.0 km/,
    /Praised.*4\.0 \(1\) · 2\.0 km/,
    /Sparks/,
  ]);
  await expect(resultsOn(page).first()).toHaveAccessibleName(/Checked qualification/);
  await expect(page.getByRole('button', { name: /^Next free/ })).toHaveText([
    /Mon 18 Jan, 09:00/,
    /tomorrow, 09:00/,
    /today, 14:00/,
  ]);

  await sortBy(page, 'Top rated');
  await expect(resultsOn(page)).toHaveText([/Praised/, /Away/, /Sparks/]);
  await sortBy(page, 'Earliest');
  await expect(resultsOn(page)).toHaveText([/Sparks/, /Praised/, /Away/]);

  await filter(page, 'switch', /Available this week/);
  await expect(resultsOn(page)).toHaveText([/Sparks/, /Praised/]);
  await filter(page, 'radio', '4.0+');
  await expect(resultsOn(page)).toHaveText([/Praised/]);
  await filter(page, 'button', 'Clear filters');

  await page.getByRole('textbox').fill('new socket');
  await expect(resultsOn(page)).toHaveText([/Sparks/]);
  await page.getByRole('button', { name: 'Clear the search' }).click();
  await page.getByRole('checkbox', { name: 'Plumber' }).click();
  await expect(resultsOn(page)).toHaveText([/Praised/, /Away/]);
  await filter(page, 'switch', /Checked only/);
  await expect(resultsOn(page)).toHaveText([/Away/]);

  await resultsOn(page).click();
  await expect(page).toHaveURL(new RegExp(`/tradesperson/${away.id}\\?lat=${PARIS.lat}&lon=${PARIS.lon}`));
});

test('a sentence finds its trade and its service, and starts the job’s description', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await Promise.all([
    customerInParis(server),
    tradespersonNorthOfParis(server, 1),
    tradespersonNorthOfParis(server, 2, { displayName: 'Baron Locks', profile: { trades: ['locksmith'] } }),
  ]);
  await plumber.post('/me/services', {
    name: 'Boiler repair',
    priceFrom: 95,
    currency: 'EUR',
    durationMinutes: 240,
  });
  const page = await openApp(customer);
  const box = page.getByRole('textbox', { name: /^Search/ });
  const locksmith = page.getByRole('checkbox', { name: 'Locksmith' });

  await box.fill('locked myself out');
  await expect(resultsOn(page)).toHaveText([/Baron Locks/]);
  await expect(locksmith).toBeChecked();
  await expect(locksmith).toBeInViewport({ ratio: 0.9 });

  await box.fill('the thingy has gone funny');
  await expect(shown(page, /We couldn’t tell which trade/)).toBeVisible();
  await page.getByRole('button', { name: 'Locksmith', exact: true }).click();
  await expect(resultsOn(page)).toHaveText([/Baron Locks/]);

  await box.fill('smell of gas');
  await expect(page.getByRole('alert').getByRole('button', { name: 'Call 112' })).toBeVisible();
  await page.getByRole('button', { name: 'Show plumbers' }).click();
  await expect(resultsOn(page)).toHaveText([/Marais Plumbing.*Fix a leak/]);
  await expectAccessible(page);

  const sentence = `${'We are at home all of this week. '.repeat(12)}No hot water & the boiler’s 100% dead?`;
  await box.fill(sentence);
  await expect(resultsOn(page)).toHaveText([/Boiler repair · 4 h.*from €95/]);
  await page.getByRole('button', { name: 'Next free tomorrow, 09:00' }).click();
  await expect(page.getByRole('textbox', { name: 'Describe the job' })).toHaveValue(sentence);
  await expect(shown(page, 'Boiler repair')).toBeVisible();

  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Describe the job' })).toHaveCount(0);
  await expect(box).toHaveValue(sentence);

  await resultsOn(page).click();
  await press(page, 'Book');
  await expect(page.getByRole('textbox', { name: 'Describe the job' })).toHaveValue(sentence);
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Describe the job' })).toHaveCount(0);
  await page.goBack();
  await box.fill('Marais Plumbing');
  await expect(shown(page, 'Searching by name.')).toBeVisible();
  await resultsOn(page).click();
  await expect(page).toHaveURL(new RegExp(`/tradesperson/.*serviceId=${plumber.serviceId}$`));
});
