import { readFile } from 'node:fs/promises';
import { calendarOf, event, eventsIn } from '../support/calendar';
import { startCalendarHost } from '../support/calendar-host';
import { newBooking, newParties } from '../support/people';
import { addCalendarFile, button, expectStatus, field, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('the customer saves a booking to a calendar, and the tradesperson follows it in a feed', async ({
  server,
  openApp,
}) => {
  const parties = await newParties(server);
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

test('a tradesperson adds an address and a file, sees what clashes, and removes one', async ({
  server,
  openApp,
}) => {
  const parties = await newParties(server);
  await newBooking(...parties, { status: 'confirmed' });
  const host = await startCalendarHost(Buffer.from('<html>Sign in</html>'));
  const page = await openApp(parties[1], '/pro/availability');

  await press(page, /^Outside calendars/);
  await press(page, 'Add a calendar');
  await field(page, 'Calendar address').fill(host.url);
  await press(page, 'Block its times');
  await expect(shown(page, /We found a web page/)).toBeVisible();
  await expectAccessible(page);
  host.answer = calendarOf('X-WR-CALNAME:Family', event('DTSTART:20270111 | TRANSP:TRANSPARENT'));
  await press(page, 'Block its times');
  await expect(shown(page, 'No busy time ahead')).toBeVisible();
  await pick(page, 'switch', 'All-day events always block');
  await expect(shown(page, '1 booking clashes')).toBeVisible();
  await expect(shown(page, /During busy time/)).toBeVisible();
  host.stop();

  await addCalendarFile(
    page,
    calendarOf(event('DTSTART:20270120 | RRULE:FREQ=WEEKLY;COUNT=3'), event('DTSTART:soon')),
  );
  await expect(shown(page, '3 busy times ahead')).toBeVisible();
  await expect(shown(page, /1 event could not be read/)).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Remove Family');
  await press(page, 'Remove');
  await expect(shown(page, /During busy time/)).toBeHidden();
});
