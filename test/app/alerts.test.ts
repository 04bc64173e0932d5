import * as Notifications from 'expo-notifications';
import { phoneAlerts } from '../../app/src/device/phone/alerts';

// As Android 13 behaves: it will not ask for the permission until the app has a channel.
jest.mock('expo-notifications', () => {
  let hasChannel = false;
  let status = 'denied';
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: jest.fn(async (_id, channel) => ((hasChannel = true), channel)),
    getPermissionsAsync: jest.fn(async () => ({ status, canAskAgain: true })),
    requestPermissionsAsync: async () => (status = hasChannel ? 'granted' : 'denied'),
  };
});

test('the channel is made before the permission is asked for', async () => {
  expect(await phoneAlerts.permission()).toBe('askable');
  await phoneAlerts.askPermission();
  expect(await phoneAlerts.permission()).toBe('granted');
});

test('alerts are refused when the app’s switch, or its channel’s, is off in Android’s settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: true,
    canAskAgain: true,
  });
  expect(await phoneAlerts.permission()).toBe('refused');

  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'granted', granted: true });
  Notifications.setNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
  expect(await phoneAlerts.permission()).toBe('refused');
});
