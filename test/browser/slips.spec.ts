import type { Page } from '@playwright/test';
import { newBooking, newParties } from '../support/people';
import { button, expectStatus, go, pick, press, takeOverClock, tapTwice } from './controls';
import { expect, shown, test } from './fixtures';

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

test('a customer reports, withdraws and contests, and is told first what will happen', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const missed = await newBooking(customer, plumber, { status: 'confirmed' });
  const begun = await newBooking(customer, plumber, {
    status: 'in_progress',
    slotStart: '2027-01-11T10:00Z',
  });
  const early = await newBooking(customer, plumber, { status: 'completed', slotStart: '2027-01-18T09:00Z' });
  const past = await newBooking(customer, plumber, { status: 'confirmed', slotStart: '2027-01-08T09:00Z' });
  await plumber.post(`/bookings/${past.id}/proposals`, { price: 90 });
  await server.travelTo('2027-01-11T10:30Z');
  const page = await openApp(customer, `/booking/${missed.id}`);

  await test.step('their own report, and then the tradesperson’s', async () => {
    await answer(page, 'They did not turn up', 'dispute it by Wed 13 Jan, 11:30', 'Report it');
    await expect(button(page, 'Send to someone else')).toBeVisible();
    await answer(page, 'Withdraw report', 'goes back to “Confirmed”', 'Withdraw it');

    await plumber.post(`/bookings/${missed.id}/no-show`);
    await expect(shown(page, 'unless you answer by Wed 13 Jan, 11:30')).toBeVisible();
    await answer(page, 'The work was done', 'you can review it', 'Yes, it was done');
    await expect(button(page, 'Leave review')).toBeVisible();
    await expectStatus(page, 'Disputed');
  });

  await test.step('“Nobody came” confirms a job again before its slot, and is a report after it', async () => {
    await go(page, `/booking/${early.id}`);
    await answer(page, 'Nobody came', 'confirmed again for Mon 18 Jan, 10:00', 'Nobody has come');
    await expectStatus(page, 'Confirmed');

    await go(page, `/booking/${begun.id}`);
    await answer(page, 'Nobody came', 'disputes this by Wed 13 Jan, 12:00', 'Report it');
    await expectStatus(page, 'Cancelled');
  });

  await test.step('a past booking with a price to answer keeps to three labelled buttons', async () => {
    await go(page, `/booking/${past.id}`);
    await expect(button(page, /^Accept, €90/)).toHaveText('');
    await press(page, /^Accept, €90/);
    await press(page, 'Accept');
    await expect(shown(page, '€90 agreed')).toBeVisible();
  });
});

test('a tradesperson contests and reports, and is told first what will happen', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const missed = await newBooking(customer, plumber, { status: 'confirmed' });
  const begun = await newBooking(customer, plumber, {
    status: 'in_progress',
    slotStart: '2027-01-11T10:00Z',
  });
  await server.travelTo('2027-01-11T10:30Z');
  await customer.post(`/bookings/${begun.id}/no-show`);

  const page = await openApp(plumber, `/booking/${begun.id}`);
  await answer(page, 'I was there', 'goes back to “In progress”', 'Yes, I was there');
  await expectStatus(page, 'In progress');
  await expectStatus(page, 'Disputed');

  await go(page, `/booking/${missed.id}`);
  await expectStatus(page, 'Confirmed');
  await answer(page, 'They did not turn up', 'cancelled at once', 'Report it');
  await expectStatus(page, 'Cancelled');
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
