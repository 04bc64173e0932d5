import { newBooking, newParties } from '../support/people';
import { button, field, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('acceptance check 8: after 4 stars the profile shows the review, and Leave review is gone from the booking', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  const booking = await newBooking(customer, plumber, { status: 'completed' });
  const page = await openApp(customer, `/booking/${booking.id}`);
  await press(page, 'Leave review');
  await field(page, 'Comment (optional)').fill('On time and tidy.');
  await press(page, 'Submit review');
  await expect(shown(page, 'Choose from 1 to 5 stars.')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Keep editing');
  await page.context().setOffline(true);
  await expect(button(page, 'Submit review')).toBeDisabled();
  await page.context().setOffline(false);

  await page.getByRole('radio', { name: '3 stars' }).press('ArrowRight');
  await page.keyboard.press('Space');
  await press(page, 'Submit review');
  const review = page.getByRole('group', { name: 'Review by Camille D.' });
  await expect(review).toBeVisible();
  await expect(button(page, 'Book again')).toBeVisible();
  await expect(button(page, 'Leave review')).toHaveCount(0);

  await press(page, /^Marais Plumbing/);
  await expect(page.getByRole('img', { name: '4 stars: 1 review' })).toBeVisible();
  await expect(review).toContainText('Fix a leak · January 2027On time and tidy.');
  await expect(review.getByRole('img', { name: '4 stars' })).toBeVisible();
});

test('a pull brings in a new review, and the tradesperson replies to it', async ({ server, openApp }) => {
  const [customer, plumber] = await newParties(server);
  const booking = await newBooking(customer, plumber, { status: 'completed' });
  const page = await openApp(customer, `/tradesperson/${plumber.id}`);
  await expect(shown(page, 'Only a customer whose job was completed')).toBeVisible();
  await customer.post('/reviews', { bookingId: booking.id, stars: 2 });

  const finger = await page.context().newCDPSession(page);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 100 }] });
  await finger.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y: 300 }] });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByRole('img', { name: '2 stars: 1 review' })).toBeVisible();
  await expect(button(page, 'Reply')).toHaveCount(0);

  const job = await openApp(plumber, `/booking/${booking.id}`);
  await press(job, 'Reply');
  await field(job, 'Your reply').fill('We will put it right.');
  await job.touchscreen.tap(20, 30);
  await expect(button(job, 'Keep editing')).toBeVisible();
  await expectAccessible(job);
  await press(job, 'Keep editing');
  await expectAccessible(job);
  await press(job, 'Publish reply');
  await expect(button(job, 'Edit reply')).toBeVisible();
  await expect(shown(page, 'We will put it right.')).toBeVisible();
});
