import { screen, waitFor } from '@testing-library/react-native';
import { client } from '../support/client';
import { localPushChannel } from '../support/local-push-channel';
import { newBooking, newCustomer, newTradesperson, PARIS, PASSWORD } from '../support/people';
import { press, see, type } from './controls';
import { newPhone } from './phone';
import { useServer } from './use-server';

const server = useServer();

async function signIn(email: string) {
  await press('Sign in');
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

test('a guest searches, books and signs up, follows the job offline and by its alerts, and reviews it', async () => {
  const plumber = await newTradesperson(server);
  const phone = newPhone(server.url);
  phone.startApp();
  await press('Look around first');
  await press('Choose a location');
  await type('Search for an address', '12 rue exemple paris');
  await press(/12 Rue Exemple/);
  await press(/^Marais Plumbing/);
  await press('Book');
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
  await waitFor(() => expect(phone.shownAlerts).toMatchObject([{ data: { bookingId: booking.id } }]));
  await waitFor(() => expect(phone.alarms.size).toBe(2));
  await waitFor(() => expect([...phone.storage.items.values()].join()).toContain('"status":"confirmed"'));
  expect([...phone.storage.items.values()].join()).not.toContain(phone.secrets.items.get('token'));

  screen.unmount();
  phone.setOnline(false);
  phone.startApp({ byAlert: phone.shownAlerts[0] });
  await see('Offline');
  await see('The pipe under the kitchen sink drips.');
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();

  await moveTo('in_progress');
  await moveTo('completed');
  phone.setOnline(true);
  await press('Leave review');
  await press('4 stars', 'radio');
  await type('Comment (optional)', 'On time and tidy.');
  await press('Submit review');
  await screen.findByLabelText(/^Review by/);
  expect(await plumber.get(`/tradespeople/${plumber.id}`)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('a tradesperson signs in, hears of a request, confirms it, and signs out offline, which the server hears of later', async () => {
  const LYON = { lat: 45.76, lon: 4.84 };
  const plumber = await newTradesperson(server, { profile: { baseLat: LYON.lat, baseLon: LYON.lon } });
  const phone = newPhone(server.url);
  const channel = localPushChannel();
  phone.startApp({ createPushChannel: channel.create });
  await signIn(plumber.email);
  await see('Your day');

  const { id: bookingId } = await newBooking(await newCustomer(server), plumber, LYON);
  channel.raise({ title: 'New request', body: 'Fix a leak', data: { bookingId } });
  await press(/^Confirm, Fix a leak/);
  await waitFor(() => expect(screen.queryByText('1 request')).toBeNull());
  expect((await plumber.get(`/bookings/${bookingId}`)).status).toBe('confirmed');

  const token = phone.secrets.items.get('token');
  phone.setOnline(false);
  await press('Account', 'tab');
  await press('Sign out');
  await see('Create an account');
  const kept = () => [...phone.storage.items.keys(), ...phone.secrets.items.keys()];
  await waitFor(() => expect(kept()).toEqual([expect.stringMatching(/^signedOut\.[\da-f]{64}$/)]));

  screen.unmount();
  phone.startApp();
  await see('Create an account');
  phone.setOnline(true);
  await waitFor(() => expect(kept()).toEqual([]));
  expect((await client(server.url, token).send('GET', '/me')).status).toBe(401);
});

test('a token that outlived an uninstall is dropped, and the location is asked for only when chosen', async () => {
  const { token, email } = await newCustomer(server);
  const phone = newPhone(server.url);
  phone.secrets.items.set('token', token);
  const locate = jest.fn(async () => PARIS);
  phone.startApp({ location: { locate, geocode: async () => undefined } });
  await see('Create an account');
  expect(phone.secrets.items.size).toBe(0);

  await signIn(email);
  await press('Choose a location');
  await see('Use my location');
  expect(locate).not.toHaveBeenCalled();
  await press('Use my location');
  await see(/12 Rue Exemple/);
});

test('a crash outside every screen offers a way back, and its report waits for a connection', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const phone = newPhone(server.url);
  const createPushChannel = jest.fn(localPushChannel().create).mockImplementationOnce(() => {
    throw new RangeError('Camille Durand');
  });
  phone.keepSignedIn(await newCustomer(server));
  const network = {
    fetch: () => Promise.reject(new Error('No answer.')),
    watchOnline: (tell) => (tell(true), () => {}),
  };
  phone.startApp({ createPushChannel, network });

  await see('This screen stopped working');
  await press('Back to the start');
  await see('What needs fixing?');
  const unsent = phone.storage.items.get('unsentErrors')!;
  expect(JSON.parse(unsent)).toMatchObject([{ kind: 'crashed_screen', type: 'RangeError' }]);
  expect(unsent).not.toContain('Camille');
});
