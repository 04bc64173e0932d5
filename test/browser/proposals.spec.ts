import { newBooking, newCustomer, newParties, newTradesperson } from '../support/people';
import { button, expectStatus, pick, tapTwice } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a tradesperson offers an evening for a request, and accepting it confirms the booking', async ({
  server,
  openApp,
}) => {
  const parties = await newParties(server);
  const { id } = await newBooking(...parties);
  const [customer, plumber] = await Promise.all(parties.map((party) => openApp(party, `/booking/${id}`)));

  await button(plumber, 'Propose another time').click();
  await pick(plumber, 'tab', 'Any time');
  await button(plumber, /^Hour/).click();
  await pick(plumber, 'radio', '19');
  await button(plumber, /^Minute/).click();
  await pick(plumber, 'radio', '30');
  await expect(shown(plumber, 'It falls outside your working hours.')).toBeInViewport();
  await expectAccessible(plumber);
  await button(plumber, 'Send anyway').click();

  const acceptTime = button(customer, 'Accept, Mon 11 Jan, 19:30');
  await expect(acceptTime).toBeVisible();
  await parties[1].post(`/bookings/${id}/proposals`, { price: 90 });
  await expect(button(customer, 'Accept, €90')).toBeVisible();
  await tapTwice(acceptTime);
  await expect(shown(customer, /^Accepted$/)).toBeVisible();
  await expectStatus(plumber, 'Confirmed');
  await button(plumber, 'Withdraw, €90').click();
  await button(plumber, 'Withdraw').click();
  await expect(button(customer, 'Accept, €90')).toBeHidden();
});

test('a proposal whose slot goes says so on an open screen, and cannot be accepted', async ({
  server,
  openApp,
}) => {
  const [customer, rival, plumber] = await Promise.all([
    newCustomer(server),
    newCustomer(server),
    newTradesperson(server),
  ]);
  const { id } = await newBooking(customer, plumber, { status: 'confirmed' });
  const slotStart = '2027-01-13T09:00Z';
  await plumber.post(`/bookings/${id}/proposals`, { slotStart });
  const page = await openApp(customer, `/booking/${id}`);
  await expect(button(page, /^Accept/)).toBeVisible();

  await newBooking(rival, plumber, { slotStart });
  await expect(shown(page, 'That time is no longer free, so the booking keeps its own.')).toBeVisible();
  await expect(button(page, /^Accept/)).toBeHidden();

  await button(page, 'Propose another time').click();
  await expect(button(page, 'Send proposal')).toBeVisible();
  await plumber.patch(`/bookings/${id}/status`, { status: 'cancelled' });
  await expect(button(page, 'Send proposal')).toBeHidden();
  await expectStatus(page, 'Cancelled');
});
