import { screen, waitFor, within } from '@testing-library/react-native';
import { localPushChannel } from '../../support/local-push-channel';
import { newBooking, newCustomer, newTradesperson, PASSWORD } from '../../support/people';
import { chooseRueExemple, closest, press, see, type, withControl, withLabelled } from '../controls';
import { alerts } from '../native/alerts';
import { setOnline } from '../native/network';
import { disk } from '../native/storage';
import { openApp, startApp } from '../phone';
import { server } from '../server';
import { sizeOnPhone } from '../yoga';

test('a guest searches, books and signs up, follows the job offline and by its alerts, and reviews it', async () => {
  const plumber = await newTradesperson(server);
  startApp();
  await press('Look around first');
  await press('Choose a location');
  await chooseRueExemple();
  expect((await withLabelled('View', sizeOnPhone)).width).toBeLessThan(110);
  await press(/^Marais Plumbing/);
  await press('Book');
  await withControl(/Monday,? 11 January/, 'button', (day) => {
    const disc = closest(within(day).getByText('11'), (view) => view.type === 'View');
    expect(sizeOnPhone(disc)).toEqual({ width: 44, height: 44 });
  });
  await press(/Monday,? 11 January/);
  await press('10:00', 'radio');
  await type('Describe the job', 'The pipe under the kitchen sink drips.');
  await press('Request booking');
  await type('E-mail', 'camille@example.com');
  await type('Password', PASSWORD);
  await press('Sign up');
  await see('Requested');

  const [booking] = (await plumber.get('/bookings?tab=upcoming')).items;
  const moveTo = (status: string) => plumber.patch(`/bookings/${booking.id}/status`, { status });
  await moveTo('confirmed');
  await waitFor(() => expect(alerts.shown).toHaveLength(1));
  await waitFor(() => expect(alerts.scheduled.size).toBe(2));
  await waitFor(() => expect([...disk.storage.values()].join()).toContain('"status":"confirmed"'));
  expect([...disk.storage.values()].join()).not.toContain(disk.secrets.get('token'));

  screen.unmount();
  setOnline(false);
  alerts.tapped = alerts.shown[0];
  startApp();
  await see('Offline');
  await see('The pipe under the kitchen sink drips.');
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();

  await moveTo('in_progress');
  await moveTo('completed');
  setOnline(true);
  await press('Leave review');
  await press('4 stars', 'radio');
  await type('Comment (optional)', 'On time and tidy.');
  await press('Submit review');
  await screen.findByLabelText(/^Review by/);
  expect(await plumber.get(`/tradespeople/${plumber.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('a tradesperson signs in, hears of a request and confirms it', async () => {
  const LYON = { lat: 45.76, lon: 4.84 };
  const plumber = await newTradesperson(server, { profile: { baseLat: LYON.lat, baseLon: LYON.lon } });
  const channel = localPushChannel();
  startApp({ createPushChannel: channel.create });
  await press('Sign in');
  await type('E-mail', plumber.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await see('Your day');

  const { id: bookingId } = await newBooking(await newCustomer(server), plumber, LYON);
  channel.raise({ title: 'New request', body: 'Fix a leak', data: { bookingId } });
  await press(/^Confirm, Fix a leak/);
  await waitFor(() => expect(screen.queryByText('1 request')).toBeNull());
  expect((await plumber.get(`/bookings/${bookingId}`)).status).toBe('confirmed');
});

test('a crash outside every screen offers a way back, and its report waits for a connection', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const createPushChannel = jest.fn(localPushChannel().create).mockImplementationOnce(() => {
    throw new RangeError('Camille Durand');
  });
  const network = {
    fetch: () => Promise.reject(new Error('No answer.')),
    watchOnline: (tell) => (tell(true), () => {}),
  };
  openApp(await newCustomer(server), '/', { createPushChannel, network });

  await see('This screen stopped working');
  await press('Back to the start');
  await see('What needs fixing?');
  const unsent = disk.storage.get('unsentErrors')!;
  expect(JSON.parse(unsent)).toMatchObject([{ kind: 'crashed_screen', type: 'RangeError' }]);
  expect(unsent).not.toContain('Camille');
});
