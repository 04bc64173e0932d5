import type { PushService } from '@tradesman/server/adapters/expo-push';

/** Knows no phone, so that alerts fall back to the mailbox and no outside host is contacted. */
export const noPush: PushService = {
  sendPushNotificationsAsync: async (messages) =>
    messages.map(() => ({
      status: 'error',
      message: 'Push is off.',
      details: { error: 'DeviceNotRegistered' },
    })),
  getPushNotificationReceiptsAsync: async () => ({}),
};
