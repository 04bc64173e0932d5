import { expoModule, isIos, permission, renewed } from './stand-in';

export const alerts = renewed(() => ({
  permission: permission('granted'),
  /** Android's. Once it is made, only the user can change its importance. */
  channel: undefined as { importance: number } | undefined,
  shown: [] as any[],
  scheduled: new Map<string, any>(),
  /** The one whose tap starts the app. */
  tapped: undefined as any,
}));

expoModule('ExpoNotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => alerts.permission,
  async requestPermissionsAsync() {
    // Android 13 does not ask until the app has a channel.
    if (isIos || alerts.channel) alerts.permission = permission('granted');
    return alerts.permission;
  },
}));

expoModule('ExpoNotificationChannelManager', () => ({
  setNotificationChannelAsync: async (_id, channel) => (alerts.channel ??= channel),
}));
expoModule('ExpoNotificationChannelGroupManager', () => ({}));

// On iOS the library says each time that there are no channels.
console.debug = () => {};

expoModule('ExpoNotificationScheduler', () => ({
  async scheduleNotificationAsync(identifier: string, { data, ...words }, trigger) {
    const content = { ...words, ...(isIos ? { data } : { dataString: JSON.stringify(data) }) };
    if (trigger?.type === 'date') alerts.scheduled.set(identifier, { identifier, content, trigger });
    else alerts.shown.push({ identifier, content, trigger });
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...alerts.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => void alerts.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => alerts.scheduled.clear(),
}));

expoModule('ExpoNotificationPresenter', () => ({
  dismissAllNotificationsAsync: async () => void (alerts.shown = []),
}));

expoModule('ExpoNotificationsEmitter', () => ({
  getLastNotificationResponse: () => (alerts.tapped ? { notification: { request: alerts.tapped } } : null),
  clearLastNotificationResponse: () => void (alerts.tapped = undefined),
}));

expoModule('NotificationsServerRegistrationModule', () => ({
  getRegistrationInfoAsync: async () => null,
  setRegistrationInfoAsync: async () => {},
}));

export const pushTokens = expoModule('ExpoPushTokenManager', () => ({
  unregisterForNotificationsAsync: jest.fn(async () => {}),
}));
