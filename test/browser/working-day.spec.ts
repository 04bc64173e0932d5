import { busyMonday } from '../support/busy-monday';
import { button, expectStatus } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a tradesperson runs late, sets off and cancels from the dashboard, and reads the day offline', async ({
  server,
  openApp,
}) => {
  const { plumber, visits } = await busyMonday(server);
  const [day, hugo] = await Promise.all([
    openApp(plumber),
    openApp(visits[1].customer, `/booking/${visits[1].id}`),
  ]);
  const journey = 'About 14 min to the next job';
  const expectRound = () =>
    expect(day.getByText(/Exemple|to the next job/)).toHaveText([
      '4 Rue Exemple',
      journey,
      '31 Avenue Exemple',
      journey,
      '8 Place Exemple',
    ]);
  await expectRound();

  await button(day, 'I’m running late').click();
  await day.getByRole('radio', { name: '09:30' }).click();
  await expect(day.getByRole('group', { name: 'Who will be told' })).toHaveText(
    /^Camille.*09:30Hugo.*10:54$/,
  );
  await expectAccessible(day);
  await button(day, 'Tell 2 customers').click();
  await expect(shown(hugo, 'Marais Plumbing is running late, and expects to arrive at 10:54.')).toBeVisible();
  await expect(shown(day, 'Expected at 10:54')).toBeVisible();

  await button(day, 'Start, Fix a leak, Mon 11 Jan, 09:00').click();
  await button(day, 'On my way, Fix a leak, Mon 11 Jan, 10:30').click();
  await button(day, 'Tell the customer').click();
  await expect(shown(hugo, 'Marais Plumbing is on the way, and set off at 08:30.')).toBeVisible();
  await expect(shown(day, 'On the way')).toBeVisible();

  await day.context().setOffline(true);
  await expect(button(day, 'I’m running late')).toBeDisabled();
  await day.context().setOffline(false);

  // A fresh start with the server out of reach has only the device's own clock and what it stored.
  await expect.poll(() => day.evaluate(() => JSON.stringify(localStorage))).toContain('T08:30+01:00');
  await day.clock.setSystemTime(server.clock.now());
  await day.route(
    (url) => !url.pathname.startsWith('/app'),
    (request) => request.abort(),
  );
  await day.reload();
  await expectRound();
  await day.unrouteAll();
  await day.reload();

  await button(day, 'Cancel, Fix a leak, Mon 11 Jan, 10:30').click();
  await day.getByRole('textbox', { name: 'Reason' }).fill('The van broke down');
  await button(day, 'Yes, cancel it').click();
  await expectStatus(hugo, 'Cancelled');
  await expect(shown(hugo, /is running late, and/)).toBeHidden();
});

test('starting less late than reported offers to correct the later customers’ times', async ({
  server,
  openApp,
}) => {
  const { plumber, visits } = await busyMonday(server);
  const [first, second] = visits;
  await plumber.put(`${first.path}/delay`, { minutes: 60 });
  await server.travelTo('2027-01-11T08:05Z');
  const day = await openApp(plumber);

  await button(day, 'Start, Fix a leak, Mon 11 Jan, 09:00').click();
  await expect(shown(day, '1 later customer still expects the longer delay.')).toBeVisible();
  await day.getByText('4 Rue Exemple').click();
  await expectStatus(day, 'In progress');
  await button(day, 'Correct their times').click();
  await expect(day.getByRole('group', { name: 'Who will be told' })).toHaveText(/^Hugo.*On time$/);
  await button(day, 'Tell 1 customer').click();
  await expect(shown(day, '1 customer has been told.')).toBeVisible();
  await expect(button(day, 'Correct their times')).toBeHidden();
  expect((await second.customer.get(second.path)).localExpected).toBeNull();
});
