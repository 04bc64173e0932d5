import type { Page } from '@playwright/test';
import { newBooking, newParties } from '../support/people';
import { button, expectStatus, pick, press, takeOverClock, tapTwice } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

async function answer(page: Page, action: string | RegExp, warning: string | RegExp, yes: string) {
  await press(page, action);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(warning);
  await press(sheet, yes);
  await expect(sheet).toBeHidden();
}

test('a second tap does nothing, and Start and Complete are undone where they were tapped', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const first = await newBooking(customer, plumber);
  const second = await newBooking(customer, plumber, { slotStart: '2027-01-11T10:00Z' });
  const statuses = () =>
    Promise.all([first, second].map(async ({ id }) => (await plumber.get(`/bookings/${id}`)).status));
  await server.travelTo('2027-01-11T08:50Z');
  const day = await openApp(plumber);

  const confirmSecond = button(day, /^Confirm.*11:00/);
  const place = await confirmSecond.boundingBox();
  await tapTwice(button(day, /^Confirm.*10:00/));
  await expect(button(day, /^Start.*10:00/)).toBeVisible();
  expect(await confirmSecond.boundingBox()).toEqual(place);
  expect(await statuses()).toEqual(['confirmed', 'requested']);

  await plumber.patch(`/bookings/${second.id}/status`, { status: 'confirmed' });
  await server.travelTo('2027-01-11T09:10Z');
  await day.reload();
  await tapTwice(button(day, /^Start.*10:00/));
  await expect(button(day, /^Complete.*10:00/)).toBeVisible();
  await answer(day, /^Start.*11:00/, 'is still in progress', 'Start now');
  await press(day, /^Undo.*11:00/);
  await tapTwice(button(day, /^Complete.*10:00/));
  await tapTwice(button(day, /^Undo.*10:00/));
  await expect(button(day, /^Complete.*10:00/)).toBeVisible();
  expect(await statuses()).toEqual(['in_progress', 'confirmed']);

  await press(day, /^10:00/);
  await expect(day.getByRole('listitem')).toContainText([
    /^Requested.*By Camille/,
    /^Started.*By you/,
    /^Completed.*By you/,
    /^Completion undone.*By you/,
  ]);
});

test('each party reports, withdraws and contests, and is told first what will happen', async ({
  server,
  openApp,
}) => {
  const parties = await newParties(server);
  const { id } = await newBooking(...parties, { status: 'confirmed' });
  await server.travelTo('2027-01-11T10:30Z');
  const [customer, plumber] = await Promise.all(parties.map((party) => openApp(party, `/booking/${id}`)));

  await answer(customer, 'They did not turn up', 'dispute it by Wed 13 Jan, 11:30', 'Report it');
  await expect(button(customer, 'Send to someone else')).toBeVisible();
  await expect(button(plumber, 'I was there')).toBeVisible();
  await answer(customer, 'Withdraw report', 'goes back to “Confirmed”', 'Withdraw it');

  await answer(plumber, 'They did not turn up', 'cancelled at once', 'Report it');
  await expect(shown(customer, 'unless you answer by Wed 13 Jan, 11:30')).toBeVisible();
  await expectAccessible(customer);
  await answer(customer, 'The work was done', 'you can review it', 'Yes, it was done');
  await expect(button(customer, 'Leave review')).toBeVisible();
  await expectStatus(plumber, 'Disputed');
});

test('"Nobody came" confirms a job again before its slot, and can be disputed after it', async ({
  server,
  openApp,
}) => {
  const parties = await newParties(server);
  const begun = await newBooking(...parties, { status: 'in_progress' });
  const early = await newBooking(...parties, { status: 'completed', slotStart: '2027-01-18T09:00Z' });
  await server.travelTo('2027-01-11T09:30Z');
  const [customer, plumber] = await Promise.all([
    openApp(parties[0], `/booking/${early.id}`),
    openApp(parties[1], `/booking/${begun.id}`),
  ]);
  await answer(customer, 'Nobody came', 'confirmed again for Mon 18 Jan, 10:00', 'Nobody has come');
  await expectStatus(customer, 'Confirmed');

  await customer.goto(plumber.url());
  await answer(customer, 'Nobody came', 'disputes this by Wed 13 Jan, 11:00', 'Report it');
  await answer(plumber, 'I was there', 'goes back to “In progress”', 'Yes, I was there');
  await expectStatus(customer, 'In progress');
  await expectStatus(customer, 'Disputed');
});

test('bookings that nobody closed are listed apart, offline too, and ask what happened', async ({
  server,
  openApp,
}) => {
  const parties = await newParties(server);
  for (const day of [11, 12, 14])
    await newBooking(...parties, { status: 'confirmed', slotStart: `2027-01-${day}T09:00Z` });
  await server.travelTo('2027-01-13T07:00Z');
  const page = await openApp(parties[1]);
  await press(page, /^1 past booking is still open/);
  await answer(page, /^The work was done/, 'moves to History', 'Mark as completed');
  await expect(button(page, /Completed.*Mon 11 Jan/)).toBeVisible();

  // Tuesday's becomes overdue with no server to say so.
  await page.context().setOffline(true);
  await page.clock.setSystemTime((await takeOverClock(page)) + 4 * 3600_000);
  await press(page, 'Back');
  await pick(page, 'tab', 'Bookings');
  await pick(page, 'tab', 'Upcoming');
  await expect(button(page, /^Fix a leak/)).toHaveText([/Thu 14 Jan/]);
  await press(page, /^1 past booking is still open/);
  await press(page, /^Fix a leak.*Tue 12 Jan/);
  await expect(button(page, 'The work was done')).toBeDisabled();
});

test('a past booking with a price to answer keeps to three labelled buttons', async ({ server, openApp }) => {
  const [customer, plumber] = await newParties(server);
  const { id } = await newBooking(customer, plumber, { status: 'confirmed' });
  await plumber.post(`/bookings/${id}/proposals`, { price: 90 });
  await server.travelTo('2027-01-13T07:00Z');
  const page = await openApp(customer, `/booking/${id}`);
  await expect(button(page, /^Accept, €90/)).toHaveText('');
  await press(page, /^Accept, €90/);
  await press(page, 'Accept');
  await expect(shown(page, '€90 agreed')).toBeVisible();
});
