import {
  newBooking,
  newCustomer,
  newOperator,
  newTradesperson,
  PARIS,
  THURSDAY_NOON,
} from '../support/people';
import { judge, newQualification } from '../support/qualifications';
import { button, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a tradesperson loses a qualification’s check by editing it, and sees it lapse', async ({
  server,
  openApp,
}) => {
  const plumber = await newTradesperson(server);
  const qualification = await newQualification(plumber, { expiresOn: '2027-06-30' });
  const page = await openApp(plumber, '/pro/qualifications');
  await expect(shown(page, 'Self-declared, awaiting a check')).toBeVisible();

  await judge(await newOperator(server), qualification);
  await shown(page, 'Checked on 7 Jan 2027').click();
  await expect(shown(page, 'Saving a change clears the check')).toBeVisible();
  await press(page, /^Expiry date/);
  await press(page, /^Month and year/);
  await pick(page, 'radio', 'February 2027');
  await press(page, /Sunday,? 28 February/);
  await expect(button(page, /Remove photo/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(shown(page, 'Self-declared, awaiting a check')).toBeVisible();

  await server.travelTo('2027-02-10T12:00Z');
  await expect(shown(page, 'It leaves your profile after 28 Feb 2027')).toBeVisible();
  await server.travelTo('2027-03-01T12:00Z');
  await expect(shown(page, 'Customers no longer see it')).toBeVisible();
});

test('a profile shows qualifications and measured reliability, and a service leads to its calendar', async ({
  server,
  openApp,
}) => {
  const customer = await newCustomer(server);
  const plumber = await newTradesperson(server, { profile: { skills: ['Boilers', 'Lead pipes'] } });
  const boiler = await plumber.post('/me/services', {
    name: 'Boiler service',
    priceFrom: 120,
    currency: 'EUR',
    durationMinutes: 90,
  });
  await newQualification(plumber, { kind: 'insurance', title: 'Public liability', issuer: 'Example Mutual' });
  await judge(await newOperator(server), await newQualification(plumber));
  for (const day of [11, 12, 13, 14, 15]) {
    server.clock.stopAt(new Date(THURSDAY_NOON));
    const { id } = await newBooking(customer, plumber, { slotStart: `2027-01-${day}T09:00Z` });
    server.clock.stopAt(new Date('2027-01-07T11:12Z'));
    const moveTo = (status) => plumber.patch(`/bookings/${id}/status`, { status });
    await moveTo('confirmed');
    await moveTo(day === 15 ? 'cancelled' : 'in_progress');
    server.clock.stopAt(new Date(`2027-01-${day}T10:00Z`));
    if (day < 15) await moveTo('completed');
    if (day === 11)
      await customer.post('/reviews', { bookingId: id, stars: 5, comment: 'On time and tidy.' });
  }
  await server.travelTo('2027-01-16T12:00Z');

  const page = await openApp(
    customer,
    `/tradesperson/${plumber.id}?lat=${PARIS.lat + 0.0072}&lon=${PARIS.lon}`,
  );
  await expect(shown(page, 'Plumber · 0.8 km · travels 25 km')).toBeVisible();
  await expect(shown(page, 'Kept 4 of 5 appointments')).toBeVisible();
  await expect(shown(page, 'Usually answers within 12 min · 5 requests')).toBeVisible();
  await expect(shown(page, 'Gas certificate, checked on 7 Jan 2027')).toBeVisible();
  await expect(shown(page, 'Public liability, self-declared')).toBeVisible();

  await page.getByRole('button', { name: 'Boiler service' }).click();
  await expect(page).toHaveURL(new RegExp(`/book/${plumber.id}\\?serviceId=${boiler.id}`));
});
