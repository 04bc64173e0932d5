import { busyMonday } from '../support/busy-monday';
import { eventAt, uploadCalendar } from '../support/calendar';
import { newBooking, newOwnJob, visitAt } from '../support/people';
import { button, expectStatus, press, tapTwice } from './controls';
import { expect, expectAccessible, shown, test } from './fixtures';

test('a tradesperson runs late and sets off from the dashboard, and reads the day offline', async ({
  server,
  openApp,
}) => {
  const { plumber, visits } = await busyMonday(server);
  const [day, hugo] = await Promise.all([
    openApp(plumber),
    openApp(visits[1].customer, `/booking/${visits[1].id}`),
  ]);
  const journey = '14 min of travel';
  const expectRound = () =>
    expect(day.getByText(/Exemple|of travel/)).toHaveText([
      '4 Rue Exemple · Camille Durand',
      journey,
      'Hugo Lefort · 31 Avenue Exemple',
      journey,
      'Inès Morel · 8 Place Exemple',
    ]);
  await expectRound();

  await button(day, 'I’m running late').click();
  await day.getByRole('radio', { name: '09:30' }).click();
  await expect(day.getByRole('group', { name: 'Who will be told' })).toHaveText(
    /^Camille.*09:30Hugo.*10:54$/,
  );
  await expectAccessible(day);
  await tapTwice(button(day, 'Tell 2 customers'));
  await expect(shown(hugo, 'Marais Plumbing is running late, and expects to arrive at 10:54.')).toBeVisible();
  await expect(shown(day, 'Expected at 10:54')).toBeVisible();

  await button(day, 'Start, Fix a leak, Mon 11 Jan, 09:00').click();
  await expect(shown(day, 'Next · leave by 10:40')).toBeVisible();
  await button(day, 'On my way, Fix a leak, Mon 11 Jan, 10:30').click();
  await button(day, 'Tell the customer').click();
  await expect(shown(hugo, 'Marais Plumbing is on the way, and set off at 08:30.')).toBeVisible();
  await expect(shown(day, 'On the way')).toBeVisible();

  await day.context().setOffline(true);
  await expect(button(day, 'I’m running late')).toBeDisabled();
  await day.context().setOffline(false);

  // A fresh start with the server out of reach has only what it stored, on a device whose clock is days behind.
  await expect.poll(() => day.evaluate(() => JSON.stringify(localStorage))).toContain('T08:30+01:00');
  await day.route(
    (url) => !url.pathname.startsWith('/app'),
    (request) => request.abort(),
  );
  await day.reload();
  await expectRound();

  await plumber.patch(`${visits[1].path}/status`, { status: 'cancelled', reason: 'The van broke down' });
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
  await expect(day.getByRole('button').filter({ hasText: /./ })).toHaveText([
    'Correct their times',
    /Camille Durand$/,
    'Undo start',
    'Complete',
  ]);
  await button(day, 'Correct their times').click();
  await expect(day.getByRole('group', { name: 'Who will be told' })).toHaveText(/^Hugo.*On time$/);
  await button(day, 'Tell 1 customer').click();
  await expect(shown(day, '1 customer has been told.')).toBeVisible();
  await expect(button(day, 'Correct their times')).toBeHidden();
  expect((await second.customer.get(second.path)).localExpected).toBeNull();
});

test('ten requests leave the whole day in sight on a small phone, and say who asks and how far', async ({
  server,
  openApp,
}) => {
  const { plumber, visits } = await busyMonday(server);
  const hugo = visits[1].customer;
  await newOwnJob(plumber, { visits: [visitAt('2027-01-11T17:00Z')] });
  await plumber.post('/me/busy', { ...visitAt('2027-01-11T11:00Z', 30), note: 'Dentist' });
  await uploadCalendar(plumber, eventAt('2027-01-11T16:00Z', 30));
  await newBooking(hugo, plumber, { slotStart: '2027-02-01T14:00Z', status: 'confirmed' });
  for (const date of [11, 12, 13, 14, 15, 18, 19, 20, 21, 22])
    await newBooking(hugo, plumber, { slotStart: `2027-01-${date}T14:00Z`, lat: 48.9 });
  const day = await openApp(plumber, '/', { viewport: { width: 320, height: 640 } });

  await expect(button(day, /^Start.*09:00/)).toBeInViewport();
  await expect(button(day, /10:30.*Hugo/)).toBeInViewport();
  await expect(day.getByText(/Dentist|Inès|From “|Mrs Patel/)).toHaveText([
    'Dentist',
    /^Inès/,
    /^From/,
    'Mrs Patel · Your own client',
  ]);

  await press(day, /Busy, From “/);
  await expect(day.getByRole('dialog', { name: 'Mon 11 Jan, 17:00–17:30' })).toContainText('move the event');
  await press(day, 'Close');

  await press(day, /^10 requests/);
  await expect(button(day, /^Confirm, /)).toHaveCount(10);
  await press(day, /Mon 11 Jan, 15:00.*Hugo Lefort · booked you twice/);
  await expectStatus(day, 'Requested');
  await expect(shown(day, '+28 min driving · 14 min from your 13:00')).toBeVisible();
});
