import { Expo } from 'expo-server-sdk';

export type PushService = Pick<Expo, 'sendPushNotificationsAsync' | 'getPushNotificationReceiptsAsync'>;

export function createExpoPush(accessToken: string | undefined): PushService {
  return new Expo({ accessToken });
}
