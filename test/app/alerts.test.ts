import { phoneAlerts } from '../../app/src/device/phone/alerts';

// As Android 13 behaves: it will not ask for the permission until the app has a channel.
jest.mock('expo-notifications', () => {
  let hasChannel = false;
  let status = 'denied';
  return {
    AndroidImportance: {},
    PermissionStatus: { GRANTED: 'granted' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => (hasChannel = true),
    getPermissionsAsync: async () => ({ status, canAskAgain: true }),
    requestPermissionsAsync: async () => (status = hasChannel ? 'granted' : 'denied'),
  };
});

test('the channel is made before the permission is asked for', async () => {
  expect(await phoneAlerts.permission()).toBe('askable');
  await phoneAlerts.askPermission();
  expect(await phoneAlerts.permission()).toBe('granted');
});
