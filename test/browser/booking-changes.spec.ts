import { readFile } from 'node:fs/promises';
import { eventsIn } from '../support/calendar';
import { newBooking, newParties } from '../support/people';
import { quoteOf } from '../support/quotes';
import { button, pick, press } from './controls';
import { expect, shown, test } from './fixtures';

test('the two agree on another time and on a price, and the customer’s booking shows both', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const { id, jobId, addressLine } = await newBooking(customer, plumber, { status: 'confirmed' });
  const page = await openApp(customer, `/booking/${id}`);

  await test.step('another time', async () => {
    await press(page, 'Propose another time');
    await press(page, /Wednesday 13 January/);
    await pick(page, 'radio', '14:00');
    const [proposed] = await Promise.all([
      page.waitForResponse('**/proposals'),
      press(page, 'Send proposal'),
    ]);
    await expect(shown(page, 'Waiting for Marais Plumbing to answer.')).toBeVisible();
    await plumber.patch(`/bookings/${id}/proposals/${(await proposed.json()).id}`, { status: 'accepted' });
    await expect(page.getByRole('heading', { name: 'Wed 13 Jan, 14:00' })).toBeVisible();
  });

  await test.step('which is saved to a calendar', async () => {
    const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Add to calendar')]);
    expect(eventsIn(await readFile(await file.path(), 'utf8'))).toMatchObject([
      {
        uid: id,
        title: 'Fix a leak · Marais Plumbing',
        start: '2027-01-13T13:00:00Z',
        location: addressLine,
      },
    ]);
  });

  await test.step('a price, before which the screen does not read its job', async () => {
    const fetched = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name),
    );
    expect(fetched.filter((url) => url.includes('/jobs/'))).toEqual([]);
    await plumber.post(`/jobs/${jobId}/quotes`, quoteOf(85.5));
    await expect(shown(page, 'Labour')).toBeVisible();
    await press(page, 'Accept, €85.50');
    await press(page, 'Yes, accept');
    await expect(button(page, /^Quote · €85.50 Accepted/)).toBeVisible();
    await expect(shown(page, '€85.50 agreed')).toBeVisible();
  });

  await expect(page.getByRole('listitem')).toContainText([
    'Requested',
    'Confirmed',
    'Moved to Wed 13 Jan, 14:00',
    'In progress',
  ]);
});
