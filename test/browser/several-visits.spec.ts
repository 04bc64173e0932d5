import type { Page } from '@playwright/test';
import { newBooking, newParties } from '../support/people';
import { complete, newQuotedJob } from '../support/quotes';
import { button, expectStatus, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

async function answer(page: Page, question: string, yes: string) {
  await press(page.getByRole('dialog', { name: question }), yes);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a plumber comes back with a part, and the customer replaces their review', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const { id, jobId } = await newBooking(customer, plumber, { status: 'completed' });
  await server.travelTo('2027-01-11T10:00Z');
  await customer.post('/reviews', { bookingId: id, stars: 2, comment: 'It still drips.' });
  const [home, van] = await Promise.all([customer, plumber].map((party) => openApp(party, `/booking/${id}`)));

  await press(van, 'Needs another visit');
  await press(van, 'Add a visit');
  await press(van, 'Use this time');
  await press(van, 'Send offer');
  await expect(shown(van, 'Waiting for Camille Durand')).toBeVisible();

  await press(home, /^Accept and book/);
  await answer(home, 'Accept this offer?', 'Yes, accept');
  await expect(button(home, 'Book again')).toBeHidden();
  await expectAccessible(home);
  await press(van, /^Tue 12 Jan.*Visit 2 of 2 · Confirmed/);
  await expect(button(van, 'Start')).toBeVisible();

  await press(home, /^Tue 12 Jan.*Visit 2 of 2 · Confirmed/);
  await complete(plumber, (await plumber.get(`/jobs/${jobId}`)).bookings.at(-1)!);
  await press(home, 'Update review');
  await expect(shown(home, 'Your new review replaces this one')).toBeVisible();
  await pick(home, 'radio', /^5 stars/);
  await press(home, 'Submit review');
  await expectStatus(home, 'Completed');
  await expect(button(home, 'Update review')).toBeHidden();
  await expect(shown(van, 'It still drips.')).toBeHidden();
  expect(await customer.get(`/tradespeople/${plumber.id}`)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('three days are one card, from which a day is dropped and the job finished early', async ({
  server,
  openApp,
}) => {
  const [customer, mason] = await newParties(server);
  await newQuotedJob(customer, mason);
  await server.travelTo('2027-03-08T06:45Z');
  const van = await openApp(mason);
  await press(van, /^Start.*Mon 8 Mar/);
  await expect(button(van, /^Complete.*Mon 8 Mar/)).toBeVisible();

  const home = await openApp(customer, '/bookings');
  const card = button(home, /^Garden wall/);
  await expect(card).toHaveText(/Day 1 of 3.*8 Mar.*In progress.*9 Mar.*Confirmed.*10 Mar.*Confirmed/);

  await card.click();
  await press(home, /Day 3 of 3/);
  await press(home, 'Drop this day');
  await answer(home, 'Drop only this day?', 'Yes, cancel it');
  await press(home, 'Back');
  await expect(shown(van, 'Garden wall · day 2 of 2')).toBeVisible();

  await press(van, /^Complete.*Mon 8 Mar/);
  await press(van.getByRole('dialog', { name: 'Is this day’s work done?' }), 'The whole job is finished');
  await answer(van, 'Is the job finished?', 'Yes, it is finished');

  await expect(card).toBeHidden();
  await pick(home, 'tab', 'History');
  await expect(card).toHaveText(/8 Mar.*Completed.*9 Mar.*Cancelled.*10 Mar.*Cancelled/);
  await expect(button(home, 'Leave review')).toBeVisible();
});
