import { CLIENT_FILES } from '../support/client-files';
import {
  newBooking,
  newOwnJob,
  newParties,
  newTradesperson,
  THURSDAY_NOON,
  visitAt,
} from '../support/people';
import { button, chooseFile, field, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a file is previewed, imported without those unticked, and searched', async ({ server, openApp }) => {
  const plumber = await newTradesperson(server);
  await plumber.post('/me/clients/import', CLIENT_FILES['iCloud, vCard 3.0'], {
    'content-type': 'text/vcard',
  });
  const page = await openApp(plumber, '/business');
  await press(page, /^Clients.*2 people/);
  await press(page, 'Import');
  await chooseFile(page, 'clients.csv', 'Ben Cole;0639980001');
  await expect(shown(page, /No column is headed “Name”/)).toBeVisible();

  await chooseFile(
    page,
    'clients.csv',
    'Name;Phone\nHélène Roy;639980001\nMum\nZoe Leboeuf;0639981234\n;0199000000',
  );
  await pick(page, 'checkbox', 'Mum');
  await expectAccessible(page);
  await press(page, 'Add 1 client');
  for (const text of ['1 client added', 'Left out by you', 'Already among your clients', 'No name'])
    await expect(shown(page, text)).toBeVisible();

  await press(page, 'See your clients');
  await field(page, 'Name, phone or address').fill('06 39 98 00');
  await expect(button(page, /^Zoé/)).toBeHidden();
  await press(page, /^Hélène Roy/);
  await expect(button(page, 'Call Hélène Roy')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'New client');
  await expect(button(page, 'Add client')).toBeVisible();
  await expect(button(page, 'Choose from contacts')).toBeHidden();
});

test('a booking leads to its client, who is noted, trusted, merged or forgotten', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const { id, clientId } = await newBooking(customer, plumber);
  const [done] = (await newOwnJob(plumber, { visits: [visitAt(THURSDAY_NOON)] })).bookings;
  await plumber.patch(`/bookings/${done.id}/status`, { status: 'completed' });
  await plumber.post('/me/clients', { name: 'Mme Durand', addressLine: 'The Mill' });

  const page = await openApp(plumber, `/booking/${id}`);
  await press(page, 'Camille Durand');
  await pick(page, 'switch', /^Trusted/);
  await press(page, /^Add a note/);
  await field(page, 'Notes that only you see').fill('Side gate');
  await press(page, 'Save');
  await expect(button(page, /^Notes, Side gate/)).toBeVisible();
  await customer.patch('/me', { displayName: 'Camille Roy' });
  expect(await plumber.get(`/me/clients/${clientId}`)).toMatchObject({ name: 'Camille Roy', trusted: true });
  await press(page, 'Add a job');
  await press(page, /^Fix a leak/);
  await expect(button(page, /^Client, Camille Roy/)).toBeVisible();

  // Desktop Chromium has no contact picker, so this one answers as the specification says.
  await page.addInitScript(`navigator.contacts = {
    getProperties: async () => ['name', 'tel'],
    select: async () => [{ name: ['Priya'], tel: ['06 39 98 00 42'] }] }`);
  page.on('dialog', (leaving) => leaving.accept());
  await page.goto(`${server.url}/app/pro/clients`);
  await press(page, 'New client');
  await press(page, 'Choose from contacts');
  await expect(field(page, 'Name')).toHaveValue('Priya');
  await press(page, 'Add client');
  await press(page.getByRole('dialog', { name: 'Already a client?' }), /^Mrs Patel/);

  await press(page, 'Remove client');
  await pick(page, 'switch', /^They asked to be forgotten/);
  await press(page, 'Forget this client');
  await expect(button(page, /^Camille Roy/)).toBeVisible();
  await expect(button(page, /^Mrs Patel/)).toBeHidden();
  expect((await plumber.get(`/bookings/${done.id}`)).customer.displayName).toBe('Former customer');

  await press(page, /^Mme Durand/);
  await press(page, 'Merge with another record');
  await press(page.getByRole('dialog'), /^Camille Roy/);
  await expectAccessible(page);
  await press(page, 'Merge');
  await expect(button(page, /^Notes, Side gate\sMme Durand/)).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /The Mill/)).toHaveText(/Camille Roy/);
});
