import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { File } from 'expo-file-system';
import { newBooking, newCustomer, newParties } from '../../support/people';
import { press, see } from '../controls';
import { alerts, pushTokens } from '../native/alerts';
import { setOnline } from '../native/network';
import { nativeError } from '../native/stand-in';
import { disk } from '../native/storage';
import { fileSharing } from '../native/system-screens';
import { openApp, startApp } from '../phone';
import { server } from '../server';

const storedKeys = () => [...disk.storage.keys(), ...disk.secrets.keys()];

afterEach(() => void (Constants.expoConfig.extra = undefined));

/** Leaves something in every place that the app writes to, signs out, and expects all but the storage to be empty. */
async function fillThenSignOut({ online }: { online: boolean }) {
  const [customer, plumber] = await newParties(server);
  await newBooking(customer, plumber, { status: 'confirmed' });
  alerts.shown.push({ identifier: 'earlier' });
  openApp(customer, '/account');
  await press(/^Export my data/);
  await waitFor(() => {
    expect(fileSharing.shareAsync).toHaveBeenCalledWith(
      expect.any(String),
      expect.objectContaining({ mimeType: 'application/json' }),
    );
    expect(alerts.scheduled.size).toBe(2);
    expect([...disk.storage.values()].join()).toContain('12 Rue Exemple');
  });
  const exported = new File(fileSharing.shareAsync.mock.lastCall[0]);
  expect(await exported.text()).toContain(customer.email);

  // Only now, or the app would ask Expo for a push token.
  Constants.expoConfig.extra = { eas: { projectId: 'made-up' } };
  setOnline(online);
  await press('Sign out');
  await see('Create an account');
  await waitFor(() => expect([...disk.imageCaches, ...alerts.scheduled, ...alerts.shown]).toEqual([]));
  expect(exported.exists).toBe(false);
  expect(pushTokens.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
  return customer;
}

test('signing out leaves no token, cache, picture, file or alert', async () => {
  const customer = await fillThenSignOut({ online: true });
  await waitFor(() => expect(storedKeys()).toEqual([]));
  expect((await customer.send('GET', '/me')).status).toBe(401);
});

test('offline it does the same, and a later start tells the server and drops the push token', async () => {
  pushTokens.unregisterForNotificationsAsync.mockRejectedValueOnce(nativeError('ERR_UNEXPECTED'));
  const customer = await fillThenSignOut({ online: false });
  await waitFor(() => expect(storedKeys()).toEqual([expect.stringMatching(/^signedOut\.[\da-f]{64}$/)]));

  screen.unmount();
  startApp();
  await waitFor(() => expect(pushTokens.unregisterForNotificationsAsync).toHaveBeenCalledTimes(2));
  setOnline(true);
  await waitFor(() => expect(storedKeys()).toEqual([]));
  expect((await customer.send('GET', '/me')).status).toBe(401);
});

test('a token that outlived an uninstall is dropped', async () => {
  disk.secrets.set('token', (await newCustomer(server)).token);
  startApp();
  await see('Create an account');
  expect(disk.secrets.size).toBe(0);
});
