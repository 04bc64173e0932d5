import { readFile } from 'node:fs/promises';
import { eventsIn } from '../support/calendar';
import { newBooking, newCustomer, newTradesperson } from '../support/people';
import { button, expectStatus } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('the customer saves a booking to a calendar, and the tradesperson follows it in a feed', async ({
  server,
  openApp,
}) => {
  const parties = await Promise.all([newCustomer(server), newTradesperson(server)]);
  const { id, addressLine } = await newBooking(...parties, { status: 'confirmed' });
  const [customer, plumber] = await Promise.all([
    openApp(parties[0], `/booking/${id}`),
    openApp(parties[1], '/account', { permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);

  const [file] = await Promise.all([
    customer.waitForEvent('download'),
    button(customer, 'Add to calendar').click(),
  ]);
  expect(eventsIn(await readFile(await file.path(), 'utf8'))).toMatchObject([
    { uid: id, title: 'Fix a leak · Marais Plumbing', start: '2027-01-11T09:00:00Z', location: addressLine },
  ]);

  await button(plumber, /^Calendar feed/).click();
  await button(plumber, 'Create my link').click();
  await button(plumber, 'Copy link').click();
  await expect(shown(plumber, 'Link copied.')).toBeVisible();
  const link = await plumber.evaluate<string>('navigator.clipboard.readText()');
  await expectAccessible(plumber);

  await button(customer, 'Cancel booking').click();
  await button(customer, 'Yes, cancel it').click();
  await expectStatus(customer, 'Cancelled');
  expect(eventsIn(await (await fetch(link)).text())).toMatchObject([{ uid: id, status: 'CANCELLED' }]);

  await button(plumber, 'Replace the link').click();
  await button(plumber, 'Replace it').click();
  await expect(shown(plumber, link)).toBeHidden();
  const newLink = await shown(plumber, /bookings\.ics/).innerText();
  expect([(await fetch(link)).status, (await fetch(newLink)).status]).toEqual([404, 200]);

  await button(plumber, 'Turn the feed off').click();
  await button(plumber, 'Turn it off').click();
  await expect(button(plumber, 'Create my link')).toBeVisible();
  expect((await fetch(newLink)).status).toBe(404);
});
