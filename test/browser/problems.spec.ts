import { DAY } from '@tradesman/contract/rules/durations';
import { afterNoon, newBooking, newOperator, newParties } from '../support/people';
import { addPhoto, button, field, press } from './controls';
import { expect, shown, test } from './fixtures';

test('a problem goes from the booking’s menu to the Dashboard, and on to an operator', async ({
  server,
  openApp,
}) => {
  const [[customer, plumber], operator] = await Promise.all([newParties(server), newOperator(server)]);
  const booking = await newBooking(customer, plumber, { status: 'completed' });
  const home = await openApp(customer, `/booking/${booking.id}`);
  await press(home, 'More options');
  await press(home, 'Raise a problem');
  await field(home, 'What is wrong?').fill('The joint drips again.');
  await addPhoto(home);
  await press(home, 'Send');
  await expect(shown(home, 'Problem raised')).toBeVisible();

  await press(home, 'Photo 1 of 1');
  await press(home, 'Delete photo');
  await press(home.getByRole('dialog', { name: 'Delete this photo?' }), 'Delete photo');
  await expect(button(home, 'Photo 1 of 1')).toBeHidden();

  server.clock.stopAt(afterNoon(3 * DAY));
  const van = await openApp(plumber);
  await press(van, /Write to Camille Durand, or offer a return visit/);
  await expect(button(van, 'Offer a return visit')).toBeVisible();
  await press(van, 'Send to an operator');
  await press(van, 'Send');
  await expect(shown(home, 'With an operator')).toBeVisible();

  const desk = await openApp(operator, '/operator/reports');
  await press(desk, 'The job’s timeline');
  await expect(shown(desk, 'Sent to an operator')).toBeVisible();
  await press(desk, 'Close');
  await press(desk, 'Uphold');
  await field(desk, 'Note for both (optional)').fill('It should have held.');
  await press(desk, 'Uphold');
  await expect(shown(home, 'It should have held.')).toBeVisible();
});
