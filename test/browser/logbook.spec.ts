import { newInvoice } from '../support/invoices';
import { MONDAY_TEN, newBooking, newParties } from '../support/people';
import { addPhoto, button, field, pick, press } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('what was done goes from the Dashboard to the logbook, which finds it and books it again', async ({
  server,
  openApp,
}) => {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber, { status: 'completed', addressLine: '8 Avenue Émile, Paris' });
  const { jobId } = await newBooking(customer, plumber, { status: 'in_progress' });
  await server.travelTo(MONDAY_TEN);
  const [van, home] = await Promise.all([openApp(plumber), openApp(customer, '/bookings')]);
  await pick(home, 'tab', 'History');

  await press(van, /^Complete/);
  await press(van, /^Add a note or photos/);
  await field(van, 'Note of the work').fill('The stopcock is behind the fridge.');
  await addPhoto(van);
  await pick(van, 'radio', '1 month');
  await press(van, 'Save');
  await expect(button(van, 'Create invoice')).toBeVisible();

  const cards = button(home, /^Fix a leak Completed/);
  await expect(cards).toHaveText([/stopcock/, /Marais Plumbing/]);
  await expect(button(home, '1 photo')).toBeVisible();
  await expect(button(home, 'Fix a leak is due in February')).toBeVisible();
  await expectAccessible(home);

  // Beside Leave review and Book again, the card has room for one more button.
  await newInvoice(plumber, jobId);
  await expect(button(home, 'Invoice')).toBeVisible();
  await expect(button(home, '1 photo')).toBeHidden();

  await field(home, 'Search past jobs').fill('stopc');
  await expect(cards).toHaveText([/stopcock/]);
  await press(home, 'Address, All addresses');
  await pick(home, 'radio', /^8 Avenue Émile/);
  await expect(shown(home, 'No past job matches.')).toBeVisible();
  await press(home, 'Show all jobs');

  await press(home, 'Book again, Fix a leak');
  await expect(home.getByRole('heading', { name: 'Marais Plumbing' })).toBeVisible();
});
