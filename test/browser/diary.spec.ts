import { newBooking, newOwnJob, newParties, newTradesperson, visitAt } from '../support/people';
import { button, chooseRueExemple, countTaps, expectStatus, field, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

const DRIVES = { availability: { travelKmh: 20 } };
const PARK_ROW = { addressLine: '12 Park Row, Paris', lat: 48.94, lon: 2.35 };
const MODEL_LANE = { addressLine: '4 Model Lane, Paris', lat: 48.95, lon: 2.35 };

test('a known client’s job takes five taps at the best time, and is then changed freely', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server, DRIVES);
  const neighbour = await plumber.post('/me/clients', { name: 'Ann Cole' });
  await newOwnJob(plumber, { clientId: neighbour.id, ...PARK_ROW, visits: [visitAt('2027-01-12T08:00Z')] });
  await newOwnJob(plumber, { ...MODEL_LANE, visits: [visitAt('2027-02-01T08:00Z')] });
  await plumber.post('/me/busy', visitAt('2027-01-13T09:00Z'));
  const page = await openApp(plumber);
  const taps = await countTaps(page);

  await pick(page, 'tab', 'Bookings');
  await press(page, 'Add a job');
  await press(page.getByRole('dialog'), /^Mrs Patel/);
  await press(page.getByRole('dialog'), /^Fix a leak/);
  await expect(page.getByRole('radio', { checked: true })).toHaveText(
    /\+8 min driving.*After Park Row, 4 min away/,
  );
  await expect(page.getByRole('radio', { name: /Today, 14:00.*The soonest/ })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Add for Tue 12 Jan, 10:15');
  await expectStatus(page, 'Confirmed');
  expect(await taps()).toBe(5);
  await expect(shown(page, MODEL_LANE.addressLine)).toBeVisible();
  await expect(button(page, /Messages|Propose/)).toHaveCount(0);

  await press(page, 'More options');
  await press(page, 'Add a visit');
  await expect(shown(page, 'marked as busy')).toBeVisible();
  await press(page, 'Use it anyway');
  await expect(shown(page, 'Visit 1 of 2')).toBeVisible();

  await press(page, 'Change time or duration');
  await press(page, 'Thursday 14 January');
  await press(page, 'Duration, 1 h');
  await pick(page, 'radio', '2 h');
  await press(page, 'Use this time');
  await expect(shown(page, 'Your visit has moved to Thu 14 Jan, 10:15.')).toBeVisible();
  await press(page, 'Close');
  await expect(shown(page, 'Visit 2 of 2')).toBeVisible();

  await press(page, 'Edit job');
  await field(page, 'Job').fill('New bathroom');
  await press(page, 'Save');
  await expect(shown(page, 'New bathroom · 2 h')).toBeVisible();
  await press(page, /^Wed 13 Jan, 10:15–11:15/);
  await expect(shown(page, 'New bathroom · 1 h')).toBeVisible();

  await press(page, 'More options');
  await press(page, 'Cancel the whole job');
  await press(page, 'Yes, cancel the job');
  await expect(shown(page, 'Your 2 visits from Wed 13 Jan, 10:15 are cancelled.')).toBeVisible();
  await press(page, 'Close');
  await expectStatus(page, 'Cancelled');
});

test('the week’s gaps take a job or busy time, and next week stays readable offline', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server, DRIVES);
  await newOwnJob(plumber, { ...PARK_ROW, visits: [visitAt('2027-01-11T08:00Z')] });
  await plumber.post('/me/clients', { name: 'Jo Lane' });
  const page = await openApp(plumber, '/bookings');
  await press(page, 'Next week');
  await expect(button(page, 'Free 10:00–17:00')).toBeVisible();

  await newBooking(customer, plumber, { slotStart: '2027-01-11T13:00Z' });
  await press(page, 'Free 10:00–14:00');
  await press(page, 'Add a job');
  await press(page.getByRole('dialog'), /^Jo Lane/);
  await field(page, 'Or in your own words').fill('Bleed radiators');
  await press(page, 'Done');
  await expect(button(page, 'Add for Mon 11 Jan, 10:00')).toBeVisible();
  await press(page, /^Add an address/);
  await chooseRueExemple(page);
  await press(page, 'Add for Mon 11 Jan, 10:30');
  await expect(shown(page, 'Your own client')).toBeVisible();
  await press(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Monday 11 January, 2 jobs, 1 request' })).toBeVisible();
  await press(page, 'Free 15:00–17:00');
  await press(page, 'Add busy time');
  await press(page, 'Block this time');
  await press(page, '15:00–17:00, Busy');
  await press(page, 'Tuesday 12 January');
  await press(page, 'Save');
  await expect(button(page, 'Free 15:00–17:00')).toBeVisible();

  await page.setViewportSize({ width: 1200, height: 800 });
  const tuesday = page.getByRole('group', { name: 'Tuesday 12 January' });
  await expect(button(tuesday, '15:00–17:00, Busy')).toBeVisible();
  await expectAccessible(page);

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('2027-01-12T15:00');
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await press(page, 'Next week');
  await expect(button(tuesday, '15:00–17:00, Busy')).toBeVisible();
  await press(page, /^09:00–10:00, Outside tap/);
  await expect(button(page, 'Call Mrs Patel')).toBeVisible();
});
