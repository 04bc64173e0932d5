import { calendarOf, event, eventsIn } from '../support/calendar';
import { startCalendarHost } from '../support/calendar-host';
import { newBooking, newParties } from '../support/people';
import { addCalendarFile, button, field, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a tradesperson blocks the times of outside calendars, and follows bookings in a feed', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, { status: 'confirmed' });
  const page = await openApp(plumber, '/pro/availability', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });

  await test.step('an address and a file are added, a clash shows, and one is removed', async () => {
    const host = await startCalendarHost(Buffer.from('<html>Sign in</html>'));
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

    await press(page, 'Remove Family');
    await press(page, 'Remove');
    await expect(shown(page, /During busy time/)).toBeHidden();
  });

  await test.step('the feed’s link is copied, replaced and turned off', async () => {
    await press(page, /^Calendar feed/);
    await press(page, 'Create my link');
    await press(page, 'Copy link');
    await expect(shown(page, 'Link copied.')).toBeVisible();
    const link = await page.evaluate<string>('navigator.clipboard.readText()');
    expect(eventsIn(await (await fetch(link)).text())).toMatchObject([{ uid: id }]);

    await press(page, 'Replace the link');
    await press(page, 'Replace it');
    await expect(shown(page, link)).toBeHidden();
    const newLink = await shown(page, /bookings\.ics/).innerText();
    expect([(await fetch(link)).status, (await fetch(newLink)).status]).toEqual([404, 200]);

    await press(page, 'Turn the feed off');
    await press(page, 'Turn it off');
    await expect(button(page, 'Create my link')).toBeVisible();
    expect((await fetch(newLink)).status).toBe(404);
  });
});
