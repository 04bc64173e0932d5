import { ALERT_CHANNEL_ID, type PushMessage } from '@tradesman/contract/api/notifications';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import type { Alerts } from '../alerts';

// Only a build that belongs to an Expo project can be pushed to.
const hasExpoProject = (): boolean => !!Constants.expoConfig?.extra?.eas?.projectId;

const presentedKeys = new Set<unknown>();

/** Android needs a channel before it will ask for the permission, or show a push that names one. */
async function prepare(): Promise<Notifications.NotificationChannel | null> {
  // Without a handler, nothing shows while the app is in front.
  Notifications.setNotificationHandler({ handleNotification: presentOnce });
  return Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: Constants.expoConfig?.name ?? ALERT_CHANNEL_ID,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// A push can follow the alert that the stream raised, if the server never heard of that.
async function presentOnce({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const key = request.content.data?.alertKey ?? request.identifier;
  const first = !presentedKeys.has(key);
  presentedKeys.add(key);
  return { shouldShowBanner: first, shouldShowList: first, shouldPlaySound: first, shouldSetBadge: false };
}

async function present(identifier: string, message: PushMessage, date?: Date): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { ...message, sound: true },
    trigger: date
      ? { channelId: ALERT_CHANNEL_ID, type: Notifications.SchedulableTriggerInputTypes.DATE, date }
      : { channelId: ALERT_CHANNEL_ID },
  });
}

export const phoneAlerts: Alerts = {
  async permission() {
    const channel = await prepare();
    // On Android, `granted` overlooks the switch in the settings, and the status is "denied" before asking too.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status !== Notifications.PermissionStatus.GRANTED)
      return canAskAgain && !granted ? 'askable' : 'refused';
    // The channel has a switch of its own.
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'refused' : 'granted';
  },
  askPermission: () => Notifications.requestPermissionsAsync(),
  show: present,

  whileClosed: {
    pushToken: async () => (hasExpoProject() ? (await Notifications.getExpoPushTokenAsync()).data : null),
    alarms: {
      pending: async () =>
        (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
      set: present,
      cancel: Notifications.cancelScheduledNotificationAsync,
    },
  },

  onTap(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const data = response?.notification.request.content.data;
      if (!data) return;
      // Or the next sign-in would follow the same tap again.
      Notifications.clearLastNotificationResponse();
      listener(data as PushMessage['data']);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  async forget() {
    presentedKeys.clear();
    await Promise.all([
      Notifications.cancelAllScheduledNotificationsAsync(),
      Notifications.dismissAllNotificationsAsync(),
      hasExpoProject() && stopPushes(),
    ]);
  },
};

async function stopPushes(): Promise<void> {
  // Left on, this would fetch a new token at the next start and tie it to the old one at Expo.
  // The library passes null, which its iOS side may refuse. That must not stop the next step.
  await Notifications.setAutoServerRegistrationEnabledAsync(false).catch(() => {});
  await Notifications.unregisterForNotificationsAsync();
}
