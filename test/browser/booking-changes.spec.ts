import { newBooking, newCustomer, newParties, newTradesperson } from '../support/people';
import { uploadPhoto } from '../support/photos';
import { button, expectStatus } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

async function confirmedJob(server: { url: string }) {
  const parties = await newParties(server);
  const { id } = await newBooking(...parties, { status: 'confirmed' });
  return { parties, path: `/booking/${id}` };
}

test('the two agree on another time and on a price, and the booking shows both', async ({
  server,
  openApp,
}) => {
  const { parties, path } = await confirmedJob(server);
  const [customer, plumber] = await Promise.all(parties.map((party) => openApp(party, path)));

  await button(customer, 'Propose another time').click();
  await button(customer, /Wednesday 13 January/).click();
  await customer.getByRole('radio', { name: '14:00' }).click();
  await button(customer, 'Send proposal').click();
  await expect(shown(customer, 'Waiting for Marais Plumbing to answer.')).toBeVisible();
  await button(plumber, 'Accept, Wed 13 Jan, 14:00').click();
  await expect(customer.getByRole('heading', { name: 'Wed 13 Jan, 14:00' })).toBeVisible();

  // Until there is a quote, the booking's screen does not read its job.
  const fetched = await customer.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  expect(fetched.filter((url) => url.includes('/jobs/'))).toEqual([]);

  await button(plumber, 'More options').click();
  await button(plumber, 'Send a quote').click();
  await plumber.getByRole('textbox', { name: 'Price in EUR' }).fill('85,50');
  await button(plumber, 'Send quote · €85.50').click();
  await expect(shown(customer, 'Work as described')).toBeVisible();
  await expectAccessible(customer);
  await button(customer, 'Accept, €85.50').click();
  await button(customer, 'Yes, accept').click();
  await expect(button(plumber, /^Quote · €85.50 Accepted/)).toBeVisible();
  await expect(shown(plumber, '€85.50 agreed')).toBeVisible();
  await expect(plumber.getByRole('listitem')).toContainText([
    'Requested',
    'Confirmed',
    'Moved to Wed 13 Jan, 14:00',
    'In progress',
  ]);
});

test('a declined job goes to someone else, with its photo and without retyping', async ({
  server,
  openApp,
}) => {
  const [customer, plumber, other] = await Promise.all([
    newCustomer(server),
    newTradesperson(server),
    newTradesperson(server, { displayName: 'Canal Repairs' }),
  ]);
  const first = await newBooking(customer, plumber, { photoUrls: [await uploadPhoto(customer)], flat: '2B' });
  const [page, dashboard] = await Promise.all([openApp(customer, `/booking/${first.id}`), openApp(plumber)]);
  await button(dashboard, /^Decline/).click();
  await button(dashboard, 'Decline request').click();

  await button(page, 'Send to someone else').click();
  await expect(button(page, /^Canal Repairs/)).toBeVisible();
  await expect(button(page.getByRole('main'), /^Marais Plumbing/)).toHaveCount(0);
  await button(page, /^Canal Repairs/).click();
  await page.getByRole('radio', { name: '15:00' }).click();
  await button(page, 'Request booking').click();
  await expectStatus(page, 'Requested');

  const { addressLine, flat, lat, lon, description, photoUrls } = first;
  expect((await customer.get('/bookings?tab=upcoming')).items).toMatchObject([
    { tradespersonId: other.id, addressLine, flat, lat, lon, description, photoUrls },
  ]);
  expect((await other.send('GET', photoUrls[0])).status).toBe(200);
});
