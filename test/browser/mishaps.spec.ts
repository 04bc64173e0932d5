import { newBooking, newParties, newTradesperson } from '../support/people';
import { button, field, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';
import { customerInParis } from './search-scene';

test('a 503 shows a toast and keeps the list, and Retry brings it up to date', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber);
  const page = await openApp(customer, '/bookings');
  const cards = button(page, /^Fix a leak Requested/);
  await expect(cards).toHaveCount(1);

  // As a proxy answers while the server behind it is down.
  await page.route(`${server.url}/bookings?*`, (route) => route.fulfill({ status: 503, body: 'Down' }));
  await newBooking(customer, plumber, { slotStart: '2027-01-12T09:00Z' });
  await pick(page, 'tab', 'Account');
  await pick(page, 'tab', 'Bookings');
  await expect(button(page, 'Retry')).toBeVisible();
  // Once above the list, and once in the toast.
  await expect(page.getByText('The service is unavailable.')).toHaveCount(2);
  await expect(cards).toHaveCount(1);
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Retry').press('Enter');
  await expect(cards).toHaveCount(2);
});

test('a double click counts once, whatever comes under the pointer', async ({ server, openApp }) => {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber);
  const page = await openApp(plumber);
  let changes = 0;
  page.on('request', (request) => request.url().endsWith('/status') && changes++);

  await button(page, /^Confirm, /).dblclick();
  await button(page, /^Start/).dblclick({ delay: 50 });
  await expect(button(page, 'Start now')).toBeVisible();
  expect(changes).toBe(1);
});

test('the browser’s Back and a reload ask before a description is lost', async ({ server, openApp }) => {
  await newTradesperson(server);
  const page = await openApp(await customerInParis(server));
  await press(page, /^Next free/);
  const description = field(page, 'Describe the job');
  await description.fill('The pipe under the kitchen sink drips.');

  // Playwright's own goBack and reload would wait for a page that never comes.
  const toolbar = await page.context().newCDPSession(page);
  async function goBack() {
    const { entries, currentIndex } = await toolbar.send('Page.getNavigationHistory');
    await toolbar.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1]!.id });
  }
  await goBack();
  await press(page, 'Keep editing');
  await Promise.all([
    page.waitForEvent('dialog').then((question) => question.dismiss()),
    toolbar.send('Page.reload'),
  ]);
  await description.click();
  await expect(description).toHaveValue(/kitchen sink/);

  await goBack();
  await press(page, /^Discard/);
  await expect(shown(page, 'What needs fixing?')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});
